import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BLANK_VALUES } from '../domain/recordForm';
import { columnsOf, SHARED_TABLES } from '../domain/log/shared';
import type { FileStore, PickedFile, SqlConnection } from '../domain/platform';
import { nextWeather } from '../domain/weather';
import { openDatabase, type Database } from '../store/database';
import { saveDraft } from '../store/drafts';
import { saveFlight } from '../store/flights';
import { addObservation } from '../store/observations';
import type { Merged } from '../store/projectFile/merge';
import type { Contents } from '../store/projectFile/write';
import { saveSettings } from '../store/settings';
import { addLayer, saveTurbine } from '../store/site';
import { finishSurvey } from '../store/surveys';
import { addFixes } from '../store/tracks';
import { addToTally, saveWeather } from '../store/watchNotes';
import { applyProjectFile, previewProjectFile, writeProjectFile } from '../transfer/projectFiles';
import { aFlight, anObservation, aWatch, seedSurvey, T0 } from './fixtures';
import { nodeConnection } from './nodeDatabase';
import { aFile, nodeFiles } from './nodeFiles';
import { aFix } from './tracks';

export interface TestDevice {
  db: Database;
  files: FileStore;
  /** Where `files` are kept. */
  folder: string;
  backUp(contents?: Partial<Contents>): Promise<PickedFile>;
  open(file: PickedFile, restore?: string[]): Promise<Merged>;
}

/** A phone of its own, whose clock ticks a second at each write and may be wrong. */
export async function aDevice(
  folder: string,
  name: string,
  { clockErrorMs = 0, connection = nodeConnection() as SqlConnection } = {},
): Promise<TestDevice> {
  let at = T0 + clockErrorMs;
  const db = await openDatabase(connection, {
    now: () => ({ at: (at += 1000), offsetMin: 120 }),
    newId: () => name,
  });
  const files = nodeFiles(folder);
  await saveSettings(db, { author: name });
  return {
    db,
    files,
    folder,
    async backUp(contents) {
      const { path } = await writeProjectFile(db, files, {
        projectIds: ['project'],
        ...contents,
        title: name,
        now: { at, offsetMin: 0 },
      });
      return aFile(path, readFileSync(join(folder, path)));
    },
    async open(file, restore) {
      await previewProjectFile(db, files, file);
      return applyProjectFile(db, files, restore);
    },
  };
}

/** One of everything that a project file carries. */
export async function seedEverything(db: Database): Promise<void> {
  const { speciesId, commonName, scientificName } = anObservation();
  const moment = { at: T0, offsetMin: 120 };
  await seedSurvey(db);
  await addFixes(db, [aFix(0), aFix(10, 20), aFix(20, 40)]);
  await addObservation(db, anObservation({ lat: 56.123456789012344 }));
  await saveDraft(db, {
    id: 'parked',
    surveyId: 'survey',
    editing: false,
    parked: true,
    observedAt: T0,
    offsetMin: 120,
    values: BLANK_VALUES,
  });
  await finishSurvey(db, { id: 'survey', end: { ...moment, at: T0 + 3_600_000 } });
  await seedSurvey(db, aWatch());
  await saveFlight(db, aFlight());
  await addToTally(db, {
    id: 'tally',
    surveyId: 'watch',
    ...moment,
    speciesId,
    speciesKey: null,
    commonName,
    scientificName,
    count: 3,
  });
  await saveWeather(db, { ...nextWeather('weather', 'watch', moment), windBeaufort: 3 });
  await saveTurbine(db, {
    id: 'turbine',
    projectId: 'project',
    name: 'T1',
    lat: 56.255,
    lon: -3.5,
    rotorDiameterM: null,
  });
  await addLayer(db, {
    id: 'layer',
    projectId: 'project',
    name: 'Mast',
    kind: 'other',
    features: [{ name: '', shape: { type: 'Point', coordinates: [-3.5, 56.26] } }],
  });
}

/** All that devices share, in an order that does not depend on how it came. */
export function sharedData(db: Database): Promise<Record<string, unknown[]>> {
  const selects = {
    ...Object.fromEntries(
      SHARED_TABLES.map((table) => [
        table,
        `select ${columnsOf(table).map(toSnakeCase).join()} from ${table} order by id`,
      ]),
    ),
    fixes: 'select id, at, lat, lon, accuracy_m from fixes join surveys on key = survey_key order by id, at',
    lengths:
      "select id, round(summary ->> 'lengthM', 3) from tracks join surveys on key = survey_key where summary ->> 'fixCount' > 0 order by id",
    changes:
      'select id, project_id, record_id, kind, author, at, stamp, fields, saw, record is null from changes order by id',
  };
  return readEach(db, selects);
}

/** Every row of every table. */
export async function everything(db: Database): Promise<Record<string, unknown[]>> {
  const tables = await db.read((q) =>
    q.values<[string]>(sql`select name from sqlite_master where type = 'table'`),
  );
  return readEach(db, Object.fromEntries(tables.map(([name]) => [name, `select * from ${name}`])));
}

function readEach(db: Database, selects: Record<string, string>): Promise<Record<string, unknown[]>> {
  return db.read(async (q) => {
    const rows: Record<string, unknown[]> = {};
    for (const [name, select] of Object.entries(selects)) rows[name] = await q.values(sql.raw(select));
    return rows;
  });
}
