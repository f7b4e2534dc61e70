import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const folder = process.env.SAMPLES_DIR;

/** For checks on outside files, which are not part of the project. */
export const describeSamples = folder ? describe : describe.skip;
export const samplePath = (path: string): string => join(folder ?? '', 'samples', path);
export const readSample = (path: string): Buffer => readFileSync(samplePath(path));
