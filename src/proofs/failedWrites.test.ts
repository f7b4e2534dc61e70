import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { StorageFullError } from '../store/errors';
import { addObservation } from '../store/observations';
import { aDevice, everything } from '../testing/devices';
import { anObservation } from '../testing/fixtures';
import { fillDisk, nodeConnection } from '../testing/nodeDatabase';
import { scratchFolders } from '../testing/nodeFiles';
import { ACTIONS, makeBusy } from './storeActions';

const newFolder = scratchFolders();
const failureOf = (work) =>
  work.then(
    () => null,
    (error) => error,
  );

test('every action of the store is tried here', () => {
  const sources = readdirSync('src/store', { recursive: true }).filter((name) => /(?<!test)\.ts$/.test(name));
  const actions = sources
    .flatMap((name) => [
      ...readFileSync(`src/store/${name}`, 'utf8').matchAll(
        /^export (?:async )?function (\w+)\(\s*db: Database/gm,
      ),
    ])
    .map(([, name]) => name)
    // These leave the database as it is.
    .filter((name) => !/^(load|count|has|is|fillFile|previewFile)/.test(name));
  expect(Object.keys(ACTIONS).sort()).toEqual(actions.sort());
});

/** What the engine says, and what the user is to be told. */
const FAULTS = [
  ['disk I/O error', 'disk I/O error'],
  ['database or disk is full', new StorageFullError().message],
];

/** The bytes of the busy device's database: as it is, and with no room left in its pages for even a small record. */
const images = {};
let folder, inHand;

beforeAll(async () => {
  const path = join((folder = newFolder()), 'surveys.db');
  const connection = nodeConnection(path);
  const device = await aDevice(folder, 'A', { connection });
  // With no log beside it, the one file is the whole database.
  await connection.exec('pragma journal_mode = memory; pragma synchronous = off');
  inHand = await makeBusy(device, await aDevice(newFolder(), 'B'));
  images.roomy = readFileSync(path);

  await fillDisk(device.db);
  const fill = (index) =>
    addObservation(device.db, anObservation({ id: `filler-${index}`, surveyId: 'running' }));
  for (let index = 0; !(await failureOf(fill(index))); index++);
  images.full = readFileSync(path);
});

/** A fresh copy of the busy device, whose connection can be told to fail. */
async function setUp(image = images.roomy) {
  const real = nodeConnection(image);
  const fault = { countdown: 0, message: '' };
  const failing = (run) => async (text, params) => {
    if (/^(ROLLBACK|detach)/.test(text) || --fault.countdown !== 0) return run(text, params);
    // On a full disk the engine ends the transaction itself.
    if (/full/.test(fault.message)) await real.exec('ROLLBACK').catch(() => undefined);
    throw new Error(fault.message);
  };
  const connection = { exec: failing(real.exec), query: failing(real.query) };
  return { ...(await aDevice(folder, 'Copy', { connection })), ...inHand, fault };
}

/** Fails each statement in turn, in each way, until the action gets through. */
async function failAtEachStatement(device, act, expectNoTrace) {
  for (let statement = 1; ; statement++) {
    for (const [message, told] of FAULTS) {
      Object.assign(device.fault, { countdown: statement, message });
      const failure = await failureOf(act(device));
      if (device.fault.countdown > 0) {
        device.fault.countdown = 0;
        expect(failure).toBeNull();
        expect(statement).toBeGreaterThan(3);
        return;
      }
      expect(failure?.message).toBe(told);
      await expectNoTrace();
    }
  }
}

test.each(Object.keys(ACTIONS))(
  '%s is whole or absent, and reports it, whichever statement fails',
  async (name) => {
    const device = await setUp();
    const contents = async () => JSON.stringify(await everything(device.db));
    const before = await contents();
    await failAtEachStatement(device, ACTIONS[name], async () => expect(await contents()).toBe(before));
    expect(await contents()).not.toBe(before);
  },
);

test('a backup leaves no file, and reports it, whichever statement fails', async () => {
  const device = await setUp();
  await failAtEachStatement(
    device,
    () => device.backUp(),
    () => expect(readdirSync(device.folder)).not.toContain('outgoing'),
  );
});

test.each(Object.keys(ACTIONS))(
  '%s is whole or absent on a full disk, and works once there is room',
  async (name) => {
    const [device, roomy] = [await setUp(images.full), await setUp(images.full)];
    const freeSpace = await fillDisk(device.db);
    const before = await everything(device.db);

    const failure = await failureOf(ACTIONS[name](device));
    if (failure) {
      expect(failure).toBeInstanceOf(StorageFullError);
      expect(await everything(device.db)).toEqual(before);
      await freeSpace();
      await ACTIONS[name](device);
    }
    await ACTIONS[name](roomy);
    const shape = async ({ db }) =>
      Object.entries(await everything(db)).map(([table, rows]) => [table, rows.length]);
    expect(await shape(device)).toEqual(await shape(roomy));
  },
);
