// Two devices that share a project, for the tests of backing up and merging.
import { historyOf } from '../domain/log/history';
import type { Observation } from '../domain/observation';
import type { PickedFile } from '../domain/platform';
import { loadLog } from '../store/log/conflicts';
import type { Deleted } from '../store/log/undo';
import { correctObservation, deleteObservation, loadObservation } from '../store/observations';
import type { Merged } from '../store/projectFile/merge';
import { writeProjectFile, type Backup } from '../transfer/projectFiles';
import { aDevice, seedEverything, sharedData, type TestDevice } from './devices';
import { anObservation, T0 } from './fixtures';
import { scratchFolders } from './nodeFiles';

type Options = Parameters<typeof aDevice>[2];

const newFolder = scratchFolders();

export const NONE = { surveys: 0, records: 0, setUp: 0 };

export const device = (name: string, options?: Options): Promise<TestDevice> =>
  aDevice(newFolder(), name, options);

export const bytesOf = async (file: PickedFile): Promise<Buffer> => Buffer.from(await file.read());

/** `options` are the second device's. */
export async function team(options?: Options): Promise<[TestDevice, TestDevice]> {
  const [a, b] = [await device('A'), await device('B', options)];
  await seedEverything(a.db);
  await b.open(await a.backUp());
  return [a, b];
}

/** Each opens the other's file, after which they must agree. Gives what happened on the first. */
export async function exchange(a: TestDevice, b: TestDevice): Promise<Merged> {
  const [fromA, fromB] = [await a.backUp(), await b.backUp()];
  const outcome = await a.open(fromB);
  await b.open(fromA);
  expect(await sharedData(b.db)).toEqual(await sharedData(a.db));
  return outcome;
}

export async function editKite({ db }: TestDevice, changes: Partial<Observation>): Promise<void> {
  await correctObservation(db, anObservation({ ...(await loadObservation(db, 'kite')), ...changes }));
}

export const removeKite = ({ db }: TestDevice): Promise<Deleted> =>
  deleteObservation(db, anObservation(), T0);

export function writeBackup(
  { db, files }: TestDevice,
  request?: Partial<Parameters<typeof writeProjectFile>[2]>,
): Promise<Backup> {
  const now = { at: T0, offsetMin: 0 };
  return writeProjectFile(db, files, { projectIds: ['project'], title: 'A', now, ...request });
}

/** Such as `A: Count: 1 → 2`, newest first. */
export async function history({ db }: TestDevice, id = 'kite'): Promise<string[]> {
  return historyOf(await loadLog(db, id)).map(
    ({ signature, lines }) => `${signature.split(',')[0]}: ${lines}`,
  );
}
