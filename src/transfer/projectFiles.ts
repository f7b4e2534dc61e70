import type { FileStore, PickedFile } from '../domain/platform';
import { partOf, pass, type Progress } from '../domain/progress';
import type { Moment } from '../domain/time';
import { fileName } from '../formats/fileName';
import { readSqliteHeader, SQLITE_HEADER_BYTES } from '../formats/sqliteHeader';
import type { Database } from '../store/database';
import { migrate, MIGRATIONS } from '../store/migrate';
import { checkFile, countRows, damaged, schemaOf } from '../store/projectFile/check';
import { mergeFile, previewFile, type Merged } from '../store/projectFile/merge';
import { fillFile, type Contents } from '../store/projectFile/write';
import { piecesOf, refuseAbove, withSqlFile } from './incoming';
import { writeFile } from './writeFile';

/** "BIRD" */
const APPLICATION_ID = 0x42495244;
/** Each holds one file at a time. */
export const OUTGOING = 'outgoing';
export const INCOMING = 'incoming';
const OPENED = `${INCOMING}/project`;

function attached<T>(db: Database, files: FileStore, path: string, work: () => Promise<T>): Promise<T> {
  return db.withFile(async (connection) => {
    const detach = await files.attachSql(connection, path);
    return (succeeded) => detach({ save: succeeded && path !== OPENED });
  }, work);
}

export interface Backup {
  path: string;
  /** To be marked once the file has left the app. */
  freshChangeIds: string[];
}

/** Writes the file, then reads it back as another device would. */
export async function writeProjectFile(
  db: Database,
  files: FileStore,
  request: Contents & Progress & { title: string; now: Moment },
): Promise<Backup> {
  const path = `${OUTGOING}/${fileName(request.title, request.now, 'birdsurvey', [], request.setUpOnly ? 'set-up' : undefined)}`;
  await files.remove(OUTGOING);
  try {
    const schema = await withSqlFile(
      files,
      path,
      async (file) => {
        await file.exec(`pragma synchronous = off; pragma application_id = ${APPLICATION_ID}`);
        await migrate(file);
        return schemaOf(file);
      },
      { save: true },
    );
    const { rowCount, freshChangeIds } = await attached(db, files, path, () =>
      fillFile(db, request, files.limits.sqlBytes, partOf(request, 0, 0.4)),
    );
    await withSqlFile(files, path, async (file) => {
      await checkFile(file, schema, partOf(request, 0.4, 1));
      if ((await countRows(file)) !== rowCount) throw new Error('The file did not read back whole.');
    });
    pass(request, 1);
    return { path, freshChangeIds: request.setUpOnly ? [] : freshChangeIds };
  } catch (error) {
    await files.remove(OUTGOING);
    throw error;
  }
}

const schemas: string[] = [];

/** As the engine states it, which takes building a blank database. */
async function schemaAt(files: FileStore, version: number): Promise<string> {
  return (schemas[version] ??= await withSqlFile(files, `${INCOMING}/blank`, async (blank) => {
    await migrate(blank, MIGRATIONS.slice(0, version));
    return schemaOf(blank);
  }));
}

async function takeIn(files: FileStore, picked: PickedFile, progress: Progress): Promise<void> {
  refuseAbove(files.limits.sqlBytes, picked);
  const header = readSqliteHeader(await picked.read(0, SQLITE_HEADER_BYTES), picked.sizeBytes);
  if (header?.cutShort) throw damaged();
  if (header?.applicationId !== APPLICATION_ID)
    throw new Error('This is not a project file. Those end in .birdsurvey, and are made by Back up.');
  if (header.userVersion > MIGRATIONS.length)
    throw new Error('The project file is from a newer version of the app. Update the app to open it.');

  const ownSchema = await schemaAt(files, header.userVersion);
  await writeFile(files, OPENED, piecesOf(picked, partOf(progress, 0, 0.2)));
  await withSqlFile(files, OPENED, (file) => checkFile(file, ownSchema, partOf(progress, 0.2, 1)), {
    save: header.userVersion < MIGRATIONS.length,
  });
}

/** Checks the file, and says what opening it would do. Close it afterwards. */
export async function previewProjectFile(
  db: Database,
  files: FileStore,
  picked: PickedFile,
  progress: Progress = {},
): Promise<Merged> {
  await closeProjectFile(files);
  try {
    await takeIn(files, picked, partOf(progress, 0, 0.5));
    return await attached(db, files, OPENED, () => previewFile(db, partOf(progress, 0.5, 1)));
  } catch (error) {
    await closeProjectFile(files);
    throw error;
  }
}

/** Merges the file that was previewed: all of it, or none. `restore` names records that are not to be deleted. */
export function applyProjectFile(
  db: Database,
  files: FileStore,
  restore: string[] = [],
  progress: Progress = {},
): Promise<Merged> {
  return attached(db, files, OPENED, () => mergeFile(db, restore, progress));
}

export const closeProjectFile = (files: FileStore): Promise<void> => files.remove(INCOMING);
