import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { installPackages } from './install.mjs';
import { run } from './run.mjs';

const LAST_BUILT = 'dist/sw.js';
const inputs = [
  'index.ts',
  'app.json',
  'package-lock.json',
  ...['src', 'assets', 'public'].flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((name) => join(folder, name)),
  ),
];
const changedAt = (path) => statSync(path).mtimeMs;

installPackages();
if (!existsSync(LAST_BUILT) || inputs.some((path) => changedAt(path) > changedAt(LAST_BUILT)))
  run('npm', ['run', 'build']);
await import('../bin/serve.mjs');
