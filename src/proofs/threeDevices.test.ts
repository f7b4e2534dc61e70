import { eq } from 'drizzle-orm';

import { seeded } from '../domain/random';
import { draftToEdit } from '../domain/recordForm';
import { DAY_MS } from '../domain/time';
import { discardDraft, saveDraft } from '../store/drafts';
import { deleteFlight, saveFlight } from '../store/flights';
import { loadDisputes, settleDispute } from '../store/log/conflicts';
import { undoDelete } from '../store/log/undo';
import { changeBird } from '../store/modelInputs';
import { addObservation, correctObservation, deleteObservation } from '../store/observations';
import { changeProject, saveProject } from '../store/projects';
import {
  changes,
  drafts,
  flights,
  observations,
  projects,
  surveys,
  turbines,
  vantagePoints,
} from '../store/schema';
import { deleteTurbine, saveTurbine, saveVantagePoint } from '../store/site';
import { deleteSurvey, finishSurvey, saveSurveyDetails, startTransect, startWatch } from '../store/surveys';
import { combineVantagePoints, moveSurveys } from '../store/teams';
import { addFixes } from '../store/tracks';
import { aDevice, seedEverything, sharedData } from '../testing/devices';
import { aFlight, anObservation, aProject, aVantagePoint, T0 } from '../testing/fixtures';
import { scratchFolders } from '../testing/nodeFiles';
import { aFix } from '../testing/tracks';
import { applyProjectFile, previewProjectFile } from '../transfer/projectFiles';

const newFolder = scratchFolders();
const RUNS = 20;
const STEPS = 100;
const BOTH = { projectIds: ['project', 'other'] };
const KITE = { key: 1, scientificName: 'Milvus milvus', commonName: 'Red Kite' };

/** A table, one of its fields, and how the app writes a value into that. */
const EDITS = [
  [observations, 'notes', (db, row, notes) => correctObservation(db, { ...row, notes })],
  [observations, 'ageSex', (db, row, ageSex) => correctObservation(db, { ...row, ageSex })],
  [flights, 'notes', (db, row, notes) => saveFlight(db, { ...row, notes })],
  [surveys, 'name', (db, { id }, name) => saveSurveyDetails(db, id, { name }, T0)],
  [
    surveys,
    'exclusions',
    (db, { id }, reason) => saveSurveyDetails(db, id, { exclusions: [{ span: null, reason }] }, T0),
  ],
  [vantagePoints, 'name', (db, row, name) => saveVantagePoint(db, { ...row, name })],
  [turbines, 'name', (db, row, name) => saveTurbine(db, { ...row, name })],
  [
    projects,
    'seasons',
    (db, { id }, name) => changeProject(db, id, { seasons: [{ id, name, firstMonth: 0 }], updatedAt: T0 }),
  ],
  [projects, 'birds', (db, { id }, sizeSource) => changeBird(db, id, KITE, { sizeSource }, T0)],
];

/**
 * Every value written is unique. It may go only by the hand of someone whose device had it: who wrote over it,
 * decided against it, or deleted its record. Any other must end up in use, or listed as a conflict.
 */
function newLedger() {
  const owed = new Map();
  let serial = 0;
  return {
    owed,
    mint(id) {
      const value = `<value ${serial++}>`;
      owed.set(value, id);
      return value;
    },
    /** Of one field of a record; or with none, of the record and all that it holds. */
    async release(db, id, field) {
      for (const change of await db.read((q) => q.select().from(changes))) {
        if (change.recordId !== id && (field || change.surveyId !== id)) continue;
        for (const value of JSON.stringify((field ? change.record?.[field] : change.record) ?? '').match(
          /<value \d+>/g,
        ) ?? [])
          if (owed.get(value) === change.recordId) owed.delete(value);
      }
    },
  };
}

/** What a user can do, each with how often. One that finds nothing to act on does nothing. */
function movesOf({ device, random, ledger: { mint, release }, sent, step }) {
  const { db, files } = device;
  const [id, now] = [`made-${step}`, { at: T0 + step * 60_000, offsetMin: 120 }];
  const all = (table, where) => db.read((q) => q.select().from(table).where(where));
  const withOne = (table, act, where) => async () => {
    const row = random.pick(await all(table, where));
    if (row) await act(row);
  };
  const removing = (table, remove) => withOne(table, (row) => release(db, row.id).then(() => remove(row)));
  const finish = withOne(
    surveys,
    (survey) => finishSurvey(db, { id: survey.id, end: now }),
    eq(surveys.status, 'active'),
  );
  const sighting = (id, surveyId) => anObservation({ id, surveyId, notes: mint(id) });
  const [table, field, edit] = random.pick(EDITS);

  async function open(bringsBack) {
    const { lost } = await previewProjectFile(db, files, random.pick(sent.slice(-4)));
    await applyProjectFile(db, files, bringsBack && lost.length > 0 ? [random.pick(lost).id] : []);
  }
  async function combine(gone) {
    const kept = (await all(vantagePoints)).find(
      (other) => other.id !== gone.id && other.projectId === gone.projectId,
    );
    if (kept) await release(db, gone.id).then(() => combineVantagePoints(db, gone.id, kept.id));
  }
  async function watchFrom({ id: vantagePointId, projectId }) {
    await finish();
    await startWatch(db, { id, projectId, now, plan: { vantagePointId, observer: '', plannedMin: 60 } });
  }

  return {
    edit: [34, withOne(table, (row) => release(db, row.id, field).then(() => edit(db, row, mint(row.id))))],
    startTransect: [3, () => finish().then(() => startTransect(db, { id, projectId: 'project', now }))],
    startWatch: [2, withOne(vantagePoints, watchFrom)],
    walk: [4, () => addFixes(db, [aFix(step * 60, step), aFix(step * 60 + 20, step + 50)])],
    finish: [2, finish],
    record: [5, withOne(surveys, (survey) => addObservation(db, sighting(id, survey.id)))],
    fly: [
      2,
      withOne(
        surveys,
        (watch) => saveFlight(db, aFlight({ id, surveyId: watch.id })),
        eq(surveys.kind, 'watch'),
      ),
    ],
    park: [
      2,
      withOne(surveys, (survey) =>
        saveDraft(db, { ...draftToEdit(anObservation({ id, surveyId: survey.id })), editing: false }),
      ),
    ],
    complete: [2, withOne(drafts, (draft) => addObservation(db, sighting(draft.id, draft.surveyId)))],
    discard: [1, withOne(drafts, (draft) => discardDraft(db, draft.id))],
    addPoint: [2, () => saveVantagePoint(db, aVantagePoint({ id }))],
    combine: [2, withOne(vantagePoints, combine)],
    move: [
      2,
      withOne(surveys, (survey) => moveSurveys(db, { surveyId: survey.id }, random.pick(BOTH.projectIds))),
    ],
    deleteRecord: [3, removing(observations, (row) => deleteObservation(db, row, T0))],
    deleteFlight: [1, removing(flights, (row) => deleteFlight(db, row.id))],
    deleteTurbine: [1, removing(turbines, (row) => deleteTurbine(db, row.id))],
    deleteSurvey: [3, removing(surveys, (row) => deleteSurvey(db, row.id))],
    undo: [2, withOne(observations, async (row) => undoDelete(db, await deleteObservation(db, row, T0)))],
    decide: [
      5,
      async () => {
        const dispute = random.pick(await loadDisputes(db, random.pick(BOTH.projectIds)));
        if (!dispute) return;
        const { field, rivals = [] } = dispute.conflict;
        if (field) await release(db, dispute.recordId, field);
        await settleDispute(db, dispute, random.pick(rivals)).catch(({ message }) =>
          expect(message).toMatch(/no longer on this device/),
        );
      },
    ],
    send: [
      8,
      async () =>
        sent.push(
          await device.backUp(random() < 0.5 ? BOTH : { projectIds: [random.pick(BOTH.projectIds)] }),
        ),
    ],
    open: [10, () => open(false)],
    bringBack: [2, () => open(true)],
  };
}

async function run(seed) {
  const [random, ledger, devices] = [seeded(seed), newLedger(), []];
  for (const [name, days] of Object.entries({ A: 0, B: -400, C: 3 }))
    devices.push(await aDevice(newFolder(), name, { clockErrorMs: days * DAY_MS }));
  await seedEverything(devices[0].db);
  await saveProject(devices[0].db, 'other', aProject({ id: 'other' }), T0);
  const sent = [await devices[0].backUp(BOTH)];
  for (const device of devices.slice(1)) await device.open(sent[0]);

  for (let step = 0; step < STEPS; step++) {
    const moves = Object.values(movesOf({ device: random.pick(devices), random, ledger, sent, step }));
    await random.pick(moves.flatMap(([often, move]) => Array(often).fill(move)))();
  }
  for (const device of devices) await movesOf({ device, random, ledger, step: STEPS }).finish[1]();

  const last = await Promise.all(devices.map((device) => device.backUp(BOTH)));
  for (const [index, device] of devices.entries()) {
    const others = last.filter((_, other) => other !== index);
    if (random() < 0.5) others.reverse();
    // What one file's delete erased, another may show to be wanted; it then comes back from a file that has it.
    for (const file of [...others, others[0], last[index]]) await device.open(file);
  }
  return { devices, owed: [...ledger.owed], repeated: random.pick(last) };
}

async function rivalsOn({ db }) {
  const disputes = await Promise.all(BOTH.projectIds.map((id) => loadDisputes(db, id)));
  return disputes
    .flat()
    .map(({ recordId, conflict: { field, rivals } }) =>
      JSON.stringify([recordId, rivals?.map(({ record }) => record[field])]),
    )
    .sort();
}

test.each(Array.from({ length: RUNS }, (_, seed) => seed))(
  'three devices end with the same data and conflicts, and no value is lost unlisted (seed %i)',
  async (seed) => {
    const { devices, owed, repeated } = await run(seed);
    const [data, rivals] = [await sharedData(devices[0].db), await rivalsOn(devices[0])];
    await devices[0].open(repeated);
    for (const device of devices) {
      expect(await sharedData(device.db)).toEqual(data);
      expect(await rivalsOn(device)).toEqual(rivals);
    }
    const inSight = [
      ...Object.values(data)
        .flat()
        .map((row) => JSON.stringify(row)),
      ...rivals,
    ];
    expect(owed.length).toBeGreaterThan(10);
    expect(
      owed.filter(([value, id]) => !inSight.some((row) => row.startsWith(`["${id}"`) && row.includes(value))),
    ).toEqual([]);
  },
);
