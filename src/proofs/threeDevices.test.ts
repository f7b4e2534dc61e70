import { sql } from 'drizzle-orm';

import { seeded } from '../domain/random';
import { DAY_MS } from '../domain/time';
import { loadDisputes, loadLog, settleDispute } from '../store/log/conflicts';
import { undoDelete } from '../store/log/undo';
import { addObservation, correctObservation, deleteObservation } from '../store/observations';
import { observations, surveys } from '../store/schema';
import { deleteSurvey, finishSurvey, startTransect } from '../store/surveys';
import { addFixes } from '../store/tracks';
import { aDevice, seedEverything, sharedData } from '../testing/devices';
import { anObservation, T0 } from '../testing/fixtures';
import { scratchFolders } from '../testing/nodeFiles';
import { aFix } from '../testing/tracks';

const newFolder = scratchFolders();
const FIELDS = ['notes', 'ageSex'];
const RUNS = 25;
const STEPS = 60;

/**
 * Every value written is unique. It may go only by the hand of someone whose device had it: who wrote over it,
 * decided against it, or deleted its record. Any other must end up in use, or listed as a conflict.
 */
async function run(seed) {
  const random = seeded(seed);
  const devices = [];
  for (const [name, days] of [
    ['A', 0],
    ['B', -400],
    ['C', 3],
  ])
    devices.push(await aDevice(newFolder(), name, { clockErrorMs: days * DAY_MS }));
  await seedEverything(devices[0].db);
  const sent = [await devices[0].backUp()];
  for (const device of devices) await device.open(sent[0]);

  const owed = new Map();
  const write = (id, field) => {
    const value = `value-${seed}-${random.below(1e9)}`;
    owed.set(value, { id, field });
    return value;
  };
  async function release(db, id, fields) {
    for (const { record } of await loadLog(db, id)) for (const field of fields) owed.delete(record?.[field]);
  }

  for (let step = 0; step < STEPS; step++) {
    const device = random.pick(devices);
    const { db } = device;
    const record = random.pick(await db.read((q) => q.select().from(observations)));
    const survey = random.pick(await db.read((q) => q.select().from(surveys)));
    const roll = random();
    if (roll < 0.06 || !survey) {
      const now = { at: T0 + step * 60_000, offsetMin: 120 };
      await startTransect(db, { id: `s${step}`, projectId: 'project', now });
      await addFixes(db, [aFix(step * 60), aFix(step * 60 + 20, 50)]);
      await finishSurvey(db, { id: `s${step}`, end: { ...now, at: now.at + 30_000 } });
    } else if (roll < 0.18 || !record) {
      await addObservation(
        db,
        anObservation({ id: `r${step}`, surveyId: survey.id, notes: write(`r${step}`, 'notes') }),
      );
    } else if (roll < 0.5) {
      const field = random.pick(FIELDS);
      await release(db, record.id, [field]);
      await correctObservation(db, { ...record, [field]: write(record.id, field) });
    } else if (roll < 0.55) {
      await release(db, record.id, FIELDS);
      await deleteObservation(db, record, T0);
    } else if (roll < 0.58) {
      await undoDelete(db, await deleteObservation(db, record, T0));
    } else if (roll < 0.61) {
      for (const [id] of await db.read((q) =>
        q.values(sql`select id from observations where survey_id = ${survey.id}`),
      ))
        await release(db, id, FIELDS);
      await deleteSurvey(db, survey.id);
    } else if (roll < 0.66) {
      const dispute = random.pick(await loadDisputes(db, 'project'));
      if (dispute?.conflict.field) await release(db, dispute.recordId, [dispute.conflict.field]);
      if (dispute) await settleDispute(db, dispute, random.pick(dispute.conflict.rivals ?? []));
    } else if (roll < 0.82) sent.push(await device.backUp());
    else await device.open(random.pick(sent.slice(-4)));
  }

  for (let round = 0; round < 2; round++) {
    const files = [];
    for (const device of devices) files.push(await device.backUp());
    for (const device of devices)
      for (const file of random() < 0.5 ? files : [...files].reverse()) await device.open(file);
  }
  return { devices, owed, sent };
}

test.each(Array.from({ length: RUNS }, (_, seed) => seed))(
  'three devices end with the same data, and no value is lost unlisted (seed %i)',
  async (seed) => {
    const { devices, owed, sent } = await run(seed);
    const data = await sharedData(devices[0].db);
    for (const device of devices) {
      await device.open(sent.at(-1));
      expect(await sharedData(device.db)).toEqual(data);
      const inSight = JSON.stringify([
        data.observations,
        (await loadDisputes(device.db, 'project')).map(({ conflict: { field, rivals } }) =>
          rivals?.map(({ record }) => record[field]),
        ),
      ]);
      expect([...owed.keys()].filter((value) => !inSight.includes(value))).toEqual([]);
    }
  },
);
