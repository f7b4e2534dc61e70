import { csvParse } from 'd3-dsv';
import { unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { Project } from '../domain/project';
import type { Site } from '../domain/site';
import { STANDARD_CSV } from '../formats/csv';
import type { Database } from '../store/database';
import { addExample, type WholeSurvey } from '../store/example';
import { exportPack, type PackRequest } from '../transfer/exportPack';
import { T0 } from './fixtures';
import { testDatabase } from './nodeDatabase';
import { nodeFiles } from './nodeFiles';

export async function databaseWith(
  project: Project,
  site: Partial<Site>,
  surveys: (Partial<WholeSurvey> & Pick<WholeSurvey, 'survey'>)[],
): Promise<Database> {
  const db = await testDatabase();
  const nothing = { observations: [], flights: [], tallies: [], weather: [], fixes: [] };
  const whole = surveys.map((each, index) => ({
    ...nothing,
    ...each,
    survey: { ...each.survey, key: index + 1 },
  }));
  await addExample(db, project, { turbines: [], layers: [], vantagePoints: [], ...site }, whole);
  return db;
}

export function aPackRequest(project: Project, changes?: Partial<PackRequest>): PackRequest {
  const now = { at: T0, offsetMin: 0 };
  return { project, now, dialect: STANDARD_CSV, newId: randomUUID, slowEngine: false, ...changes };
}

interface Pack {
  name: string;
  /** By path. */
  files: Record<string, Buffer>;
  /** These find the one file whose path ends so. */
  text: (ending: string) => string;
  extract: (ending: string) => string;
  rows: (table: string) => Record<string, string>[];
}

/** Writes a report pack in the folder, and opens it. */
export async function packIn(folder: string, db: Database, request: PackRequest): Promise<Pack> {
  const [{ filePath = '' } = {}] = await exportPack(db, nodeFiles(folder), request);
  const entries = Object.entries(unzipSync(readFileSync(join(folder, filePath)))).map(
    ([path, bytes]) => [path, Buffer.from(bytes)] as const,
  );
  function find(ending: string): Buffer {
    const [found, other] = entries.filter(([path]) => `/${path.replace(/[A-Z]+_/g, '')}`.endsWith(ending));
    if (!found || other) throw new Error(`The pack has ${found ? 'several' : 'no'} ${ending}.`);
    return found[1];
  }
  return {
    name: basename(filePath),
    files: Object.fromEntries(entries),
    text: (ending) => find(ending).toString(),
    rows: (table) => [...csvParse(find(`/${table}.csv`).toString())],
    extract(ending) {
      const path = join(folder, `extracted${ending}`);
      writeFileSync(path, find(ending));
      return path;
    },
  };
}

/** The cells of the report's table that has this title, heading first, as a reader sees them. */
export function reportTable(html: string, title: string): string[][] | undefined {
  const table = html.split('<table>').find((part) => part.includes(`</b> ${title}</caption>`));
  return table
    ?.split('</table>')[0]
    ?.split(/<tr[^>]*>/)
    .slice(1)
    .map((row) =>
      [...row.matchAll(/<t[dh](?: [^>]*)?>([^<]*)/g)].map(([, cell = '']) =>
        cell.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&'),
      ),
    );
}
