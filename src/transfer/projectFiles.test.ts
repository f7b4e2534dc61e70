import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';

import { historyOf } from '../domain/log/history';
import { draftToEdit } from '../domain/recordForm';
import { effortMs } from '../domain/survey';
import { DAY_MS } from '../domain/time';
import { discardDraft, loadDrafts, saveDraft } from '../store/drafts';
import { loadFlights, saveFlight } from '../store/flights';
import { insertRows } from '../store/insertRows';
import { deleteDisputed, loadDisputes, loadLog, loadNames, settleDispute } from '../store/log/conflicts';
import { undoDelete } from '../store/log/undo';
import {
  addObservation,
  correctObservation,
  deleteObservation,
  loadObservation,
  loadObservations,
} from '../store/observations';
import { countNotBackedUp, markBackedUp } from '../store/projectFile/backedUp';
import { deleteProject, loadProject, loadProjects, saveProject } from '../store/projects';
import { observations } from '../store/schema';
import { deleteVantagePoint, loadSite, saveVantagePoint } from '../store/site';
import { importSpecies, loadSpeciesList } from '../store/species';
import { deleteSurvey, finishSurvey, loadSurvey, saveSurveyDetails, startTransect } from '../store/surveys';
import { combineVantagePoints, moveSurveys } from '../store/teams';
import { addFixes, isRecording } from '../store/tracks';
import { aDevice, everything, seedEverything, sharedData } from '../testing/devices';
import {
  aFlight,
  anObservation,
  aProject,
  aSurvey,
  aVantagePoint,
  aWatch,
  seedSurvey,
  T0,
} from '../testing/fixtures';
import { aFile, scratchFolders } from '../testing/nodeFiles';
import { aFix } from '../testing/tracks';
import { applyProjectFile, previewProjectFile, writeProjectFile } from './projectFiles';

const newFolder = scratchFolders();
const NONE = { surveys: 0, records: 0, setUp: 0 };
const device = (name, options) => aDevice(newFolder(), name, options);
const bytesOf = async (file) => Buffer.from(await file.read());

/** Two devices with the same project. */
async function team(options) {
  const [a, b] = [await device('A'), await device('B', options)];
  await seedEverything(a.db);
  await b.open(await a.backUp());
  return [a, b];
}

async function exchange(a, b) {
  const [fromA, fromB] = [await a.backUp(), await b.backUp()];
  const outcome = await a.open(fromB);
  await b.open(fromA);
  expect(await sharedData(b.db)).toEqual(await sharedData(a.db));
  return outcome;
}

const edit = async ({ db }, changes) =>
  correctObservation(db, { ...(await loadObservation(db, 'kite')), ...changes });
const removeKite = ({ db }) => deleteObservation(db, anObservation(), T0);
const backUp = ({ db, files }, request) =>
  writeProjectFile(db, files, {
    projectIds: ['project'],
    title: 'A',
    now: { at: T0, offsetMin: 0 },
    ...request,
  });
const backUpSafely = async (device) => markBackedUp(device.db, (await backUp(device)).freshChangeIds);
const waiting = ({ db }) => countNotBackedUp(db, 'project');
const walk = ({ db }) =>
  startTransect(db, { id: 'walk', projectId: 'project', now: { at: T0, offsetMin: 120 } });
const history = async ({ db }, id = 'kite') =>
  historyOf(await loadLog(db, id)).map(({ signature, lines }) => `${signature.split(',')[0]}: ${lines}`);

describe('a project file', () => {
  test('restores the whole project, and the preview changes nothing', async () => {
    const [a, b] = [await device('A'), await device('B')];
    await seedEverything(a.db);
    const listed = (id) => ({ id, key: null, scientificName: '', commonName: id, code: 'X' });
    await importSpecies(a.db, [listed('name:milvus milvus'), listed('unused')], T0);
    const empty = await everything(b.db);
    expect(await previewProjectFile(b.db, b.files, await a.backUp())).toMatchObject({
      added: { surveys: 2, records: 4, setUp: 4 },
      changed: NONE,
      addedFixes: 3,
      addedDrafts: 1,
      projects: [{ isNew: true }],
    });
    expect(await everything(b.db)).toEqual(empty);
    await applyProjectFile(b.db, b.files);
    expect(await sharedData(b.db)).toEqual(await sharedData(a.db));
    expect(await loadDrafts(b.db, 'survey')).toEqual(await loadDrafts(a.db, 'survey'));
    expect(await loadSpeciesList(b.db)).toEqual([listed('name:milvus milvus')]);
  });

  test('holds nothing of other projects or deleted records; a set-up file holds no findings', async () => {
    const a = await device('A');
    await seedEverything(a.db);
    await seedSurvey(
      a.db,
      aSurvey({ id: 'other', key: 9, projectId: 'elsewhere', name: 'Secret walk' }),
      aProject({ id: 'elsewhere', name: 'Secret glen' }),
    );
    await addObservation(a.db, anObservation({ id: 'nest', notes: 'Secret nest' }));
    await deleteObservation(a.db, anObservation({ id: 'nest' }), T0);
    const whole = await bytesOf(await a.backUp());
    expect([whole.includes('Red Kite'), whole.includes('Secret')]).toEqual([true, false]);
    const setUp = await bytesOf(await a.backUp({ setUpOnly: true }));
    expect([setUp.includes('VP1'), setUp.includes('Red Kite'), setUp.includes('Transect 1')]).toEqual([
      true,
      false,
      false,
    ]);

    const b = await device('B');
    await b.open(await a.backUp({ projectIds: ['project', 'elsewhere'] }));
    expect(await loadProjects(b.db)).toHaveLength(2);
  });

  test('I5: 533 transects come back, and the second time adds none', async () => {
    const [a, b] = [await device('A'), await device('B')];
    for (let key = 1; key <= 533; key++)
      await seedSurvey(a.db, aSurvey({ id: `t${key}`, key, status: 'finished', finishedAt: T0 + 1000 }));
    const file = await a.backUp();
    expect((await b.open(file)).added.surveys).toBe(533);
    const once = await everything(b.db);
    expect(await b.open(file)).toMatchObject({ added: NONE, changed: NONE, deleted: NONE });
    expect({ ...(await everything(b.db)), sqlite_sequence: null }).toEqual({
      ...once,
      sqlite_sequence: null,
    });
  });

  test('I7: taken mid-transect it has all 50 saves, and elsewhere the transect ends at its last activity', async () => {
    const [a, b] = [await device('A'), await device('B')];
    await seedSurvey(a.db);
    for (let index = 1; index <= 50; index++)
      void addObservation(a.db, anObservation({ id: `r${index}`, observedAt: T0 + index * 1000 }));
    await b.open(await a.backUp());
    expect(await loadObservations(b.db, 'survey')).toHaveLength(50);
    expect(await loadSurvey(b.db, 'survey')).toMatchObject({
      status: 'finished',
      finishedAt: T0 + 50_000,
      endGuessed: true,
    });
    expect(await isRecording(b.db)).toBe(false);

    await addFixes(a.db, [aFix(60), aFix(90, 100)]);
    await b.open(await a.backUp());
    expect(effortMs((await loadSurvey(b.db, 'survey')).periods, 0)).toBe(90_000);
    await a.open(await b.backUp());
    expect(await isRecording(a.db)).toBe(true);
    await finishSurvey(a.db, { id: 'survey', end: { at: T0 + 200_000, offsetMin: 120 } });
    expect((await exchange(b, a)).disputes).toEqual([]);
  });

  test('holds nothing of a record that a colleague deleted, or that was deleted in a conflict', async () => {
    const [a, b] = await team();
    await edit(b, { notes: 'Secret nest' });
    await saveFlight(b.db, aFlight({ notes: 'Secret roost' }));
    await removeKite(a);
    await exchange(a, b);
    await saveDraft(a.db, draftToEdit(await loadObservation(a.db, 'kite')));
    await deleteDisputed(a.db, (await loadDisputes(a.db, 'project'))[0]);
    await deleteSurvey(a.db, 'watch');
    await exchange(a, b);
    for (const each of [a, b]) expect((await bytesOf(await each.backUp())).includes('Secret')).toBe(false);
  });

  test('restores odd text, a half-made correction, and a watch on a clock that was reset', async () => {
    const [a, b] = [await device('A', { clockErrorMs: -T0 }), await device('B')];
    await seedEverything(a.db);
    await edit(a, { notes: '"\\u0041" \0 \u2028 🦅', ageSex: '{"a":1}', lon: -1e-7, distanceM: 0.1 + 0.2 });
    await saveDraft(a.db, draftToEdit(anObservation({ count: 8 })));
    await seedSurvey(a.db, aWatch({ id: 'early', key: 9, startedAt: -1_800_000 }));
    await b.open(await a.backUp());
    expect(await sharedData(b.db)).toEqual(await sharedData(a.db));
    expect(await loadDrafts(b.db, 'survey')).toContainEqual({
      ...draftToEdit(anObservation({ count: 8 })),
      parked: true,
    });
  });

  test('can always be made, since what it would refuse cannot be stored', async () => {
    const [a, b] = await team();
    const line = [{ lat: 56, lon: 181 }];
    await expect(saveFlight(a.db, aFlight({ line }))).rejects.toThrow(/line.0.lon is not valid/);
    await expect(saveFlight(a.db, aFlight({ endedAt: T0 + DAY_MS }))).rejects.toThrow(/do not sum/);
    await expect(saveDraft(a.db, draftToEdit(anObservation(line[0])))).rejects.toThrow(/place.lon/);
    expect(await b.open(await a.backUp())).toMatchObject({ addedChanges: 0 });
  });

  test('is refused if this device could not open it again, and at once if it is far too large', async () => {
    const [a] = await team();
    const within = (sqlBytes, onProgress) =>
      backUp({ ...a, files: { ...a.files, limits: { sqlBytes } } }, { onProgress });
    const [{ sizeBytes }, onProgress] = [await a.backUp(), jest.fn()];
    await within(sizeBytes);
    await expect(within(sizeBytes - 1)).rejects.toThrow(/limit/);
    await expect(within(50_000, onProgress)).rejects.toThrow(/limit of 50 kB/);
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('work goes on', () => {
  /** Backs up two surveys that are each too large to share a turn, and calls `meanwhile` between them. */
  async function backUpAround(a, meanwhile) {
    await a.db.write(async (tx) => {
      for (const id of ['survey', 'watch'])
        await insertRows(
          tx,
          observations,
          Array.from({ length: 900 }, (_, index) => anObservation({ id: id + index, surveyId: id })),
        );
    });
    let acted;
    const onProgress = (share) => share > 0 && (acted ??= meanwhile());
    return a.backUp({ onProgress });
  }

  test('during a backup, which stays sound', async () => {
    const [a, b] = await team();
    const file = await backUpAround(a, () =>
      Promise.all([
        saveFlight(a.db, aFlight({ count: 7 })),
        saveVantagePoint(a.db, aVantagePoint({ id: 'new' })),
        combineVantagePoints(a.db, 'vp', 'new'),
        edit(a, { count: 2 }),
      ]),
    );
    await b.open(file);
    expect(await loadFlights(b.db, 'watch')).toMatchObject([{ count: 7 }]);
    expect(await loadSurvey(b.db, 'watch')).toMatchObject({ vantagePointId: 'new' });
    expect(await loadObservation(b.db, 'kite')).toMatchObject({ count: 1 });
  });

  test('but half a project is never offered as its backup', async () => {
    const [a] = await team();
    await expect(backUpAround(a, () => deleteProject(a.db, 'project'))).rejects.toThrow(/has been deleted/);
  });

  test('when the screen locks in a merge, which stops timers, and a fix that comes meanwhile is kept', async () => {
    const [a, b] = await team();
    await edit(b, { count: 2 });
    await walk(a);
    await previewProjectFile(a.db, a.files, await b.backUp());
    const timer = jest.spyOn(globalThis, 'setTimeout');
    let stored;
    await applyProjectFile(a.db, a.files, [], { onProgress: () => (stored ??= addFixes(a.db, [aFix(5)])) });
    expect(timer).not.toHaveBeenCalled();
    timer.mockRestore();
    await stored;
    expect((await sharedData(a.db)).fixes.filter(([id]) => id === 'walk')).toHaveLength(1);
  });
});

describe('what is in no backup', () => {
  test('is counted until the file is safe, and an edit made since then stays so', async () => {
    const [a] = await team();
    const { freshChangeIds } = await backUp(a);
    await edit(a, { count: 2 });
    expect(await waiting(a)).toEqual({ surveys: 2, records: 4, setUp: 4 });
    await markBackedUp(a.db, freshChangeIds);
    expect(await waiting(a)).toEqual({ ...NONE, records: 1 });
    expect((await backUp(a, { setUpOnly: true })).freshChangeIds).toEqual([]);
  });

  test('includes what was merged, but not what was restored', async () => {
    const [a, b] = await team();
    expect(await waiting(b)).toEqual(NONE);
    await edit(a, { count: 2 });
    await b.open(await a.backUp());
    expect(await waiting(b)).toEqual({ ...NONE, records: 1 });
  });

  test('includes a survey that is still active, or has gained track or a parked sighting', async () => {
    const [a, b] = await team();
    await walk(a);
    await b.open(await a.backUp());
    for (const each of [a, b]) await backUpSafely(each);
    expect([await waiting(a), await waiting(b)]).toEqual([{ ...NONE, surveys: 1 }, NONE]);

    await addFixes(a.db, [aFix(5)]);
    await b.open(await a.backUp());
    const [parked] = await loadDrafts(b.db, 'survey');
    await saveDraft(b.db, { ...parked, values: { ...parked.values, notes: 'more' } });
    expect(await waiting(b)).toEqual({ ...NONE, surveys: 2 });
  });
});

describe('merging', () => {
  test('edits to different fields both survive, and the history says who changed what', async () => {
    const [a, b] = await team();
    await edit(a, { count: 2 });
    await edit(b, { notes: 'ringed' });
    expect(await exchange(a, b)).toMatchObject({ changed: { ...NONE, records: 1 }, disputes: [] });
    expect(await loadObservation(a.db, 'kite')).toMatchObject({ count: 2, notes: 'ringed' });
    expect((await history(b)).sort()).toEqual(['A: Count: 1 → 2', 'A: Recorded', 'B: Notes: blank → ringed']);
  });

  test('for the same field the losing value is listed until someone decides', async () => {
    const [a, b] = await team({ clockErrorMs: DAY_MS });
    await edit(a, { count: 2 });
    await edit(b, { count: 3 });
    await exchange(a, b);
    const [dispute] = await loadDisputes(a.db, 'project');
    expect(dispute.conflict.rivals.map(({ record }) => record.count)).toEqual([3, 2]);
    await settleDispute(a.db, dispute, dispute.conflict.rivals[1]);
    await exchange(a, b);
    expect([(await loadObservation(b.db, 'kite')).count, await loadDisputes(b.db, 'project')]).toEqual([
      2,
      [],
    ]);
    expect(await history(b)).toContain('B: Count: 1 → 3');
  });

  test('a correction made on a phone that is a year slow still outranks what it corrected', async () => {
    const [a, b] = await team({ clockErrorMs: -365 * DAY_MS });
    await edit(b, { count: 7 });
    expect((await exchange(a, b)).disputes).toEqual([]);
    expect((await loadObservation(a.db, 'kite')).count).toBe(7);
  });

  test('a position is never one person’s latitude with another’s longitude, and bands never overlap', async () => {
    const [a, b] = await team();
    await edit(a, { lat: 57 });
    await edit(b, { lon: -4 });
    const parted = (atM) => ({
      ...aProject(),
      bands: aProject()
        .bands.slice(0, 2)
        .map((band, index) => ({ ...band, ...(index ? { minM: atM } : { maxM: atM }) })),
    });
    await saveProject(a.db, 'project', parted(30), T0);
    await saveProject(b.db, 'project', parted(60), T0);
    expect((await exchange(a, b)).disputes.map(({ conflict }) => conflict.field)).toEqual([
      'bands',
      'position',
    ]);
    expect(await loadObservation(a.db, 'kite')).toMatchObject({ lat: 57, lon: -3.5 });
    expect((await loadProject(b.db, 'project')).bands).toEqual(parted(30).bands);
  });

  test('a delete spreads, and can be reversed from an older file', async () => {
    const [a, b] = await team();
    const older = await a.backUp();
    await removeKite(a);
    await deleteSurvey(a.db, 'watch');
    expect((await exchange(b, a)).deleted).toEqual({ ...NONE, surveys: 1, records: 4 });
    const { lost, added } = await previewProjectFile(b.db, b.files, older);
    expect([added, lost.map(({ title }) => title).sort()]).toEqual([
      NONE,
      ['Red Kite ×1, 12 May 2027 08:00:00', 'VP1 watch, 12 May 2027'],
    ]);
    await applyProjectFile(b.db, b.files, ['watch']);
    expect((await exchange(a, b)).disputes).toEqual([]);
    expect([await loadFlights(a.db, 'watch'), await loadObservation(a.db, 'kite')]).toMatchObject([
      [{ id: 'flight' }],
      null,
    ]);
  });

  test('a record deleted on one side and edited on the other is kept, and flagged until someone decides', async () => {
    const [a, b] = await team();
    await removeKite(a);
    await edit(b, { notes: 'ringed' });
    await exchange(a, b);
    expect((await loadObservation(a.db, 'kite')).notes).toBe('ringed');
    expect((await history(a)).sort()).toEqual(['A: Deleted', 'A: Recorded', 'B: Notes: blank → ringed']);
    const [dispute] = await loadDisputes(b.db, 'project');
    expect(dispute.conflict.deletion.author).toBe('A');
    await deleteDisputed(b.db, dispute);
    await exchange(a, b);
    expect([await loadObservation(a.db, 'kite'), await loadDisputes(a.db, 'project')]).toEqual([null, []]);
  });

  test('an unseen flight revives its deleted watch whole, and that its vantage point', async () => {
    const [a, b] = await team();
    await deleteSurvey(a.db, 'watch');
    await deleteVantagePoint(a.db, 'vp');
    await saveFlight(b.db, aFlight({ id: 'late' }));
    expect((await exchange(a, b)).disputes.map(({ tableName }) => tableName)).toEqual([
      'surveys',
      'vantage_points',
    ]);
    expect((await loadFlights(a.db, 'watch')).map(({ id }) => id)).toEqual(['flight', 'late']);
  });

  test('a colleague’s delete does not stop the transect that is being walked', async () => {
    const [a, b] = await team();
    await walk(a);
    await addObservation(a.db, anObservation({ id: 'seen', surveyId: 'walk' }));
    await b.open(await a.backUp());
    await deleteSurvey(b.db, 'walk');
    await a.open(await b.backUp());
    expect(await isRecording(a.db)).toBe(true);
    expect(await loadObservations(a.db, 'walk')).toHaveLength(1);
  });

  test('a survey that is kept against a delete keeps its birds, apart from those deleted one by one', async () => {
    const [a, b] = await team();
    await addObservation(a.db, anObservation({ id: 'slip' }));
    await b.open(await a.backUp());
    await deleteObservation(a.db, anObservation({ id: 'slip' }), T0);
    await deleteSurvey(a.db, 'survey');
    await saveSurveyDetails(b.db, 'survey', { name: 'Renamed' }, T0);
    expect((await exchange(a, b)).disputes).toMatchObject([{ recordId: 'survey' }]);
    expect(await loadObservations(a.db, 'survey')).toMatchObject([{ id: 'kite' }]);
    expect(await history(a)).toEqual(['A: Deleted with its survey', 'A: Recorded']);
  });

  test('a survey that was kept for a record goes with it, in whichever order the files come', async () => {
    for (const order of [
      [0, 1],
      [1, 0],
    ]) {
      const [a, b] = await team();
      await deleteSurvey(a.db, 'survey');
      await addObservation(b.db, anObservation({ id: 'late' }));
      const files = [await b.backUp()];
      await deleteObservation(b.db, anObservation({ id: 'late' }), T0);
      files.push(await b.backUp());
      for (const index of order) await a.open(files[index]);
      expect(await loadSurvey(a.db, 'survey')).toBeNull();
    }
  });

  test('the preview names what a file deletes, and that can be kept', async () => {
    const [a, b] = await team();
    await deleteSurvey(b.db, 'survey');
    const { lost } = await previewProjectFile(a.db, a.files, await b.backUp());
    expect(lost).toEqual([{ id: 'survey', title: 'Transect 1, 12 May 2027', isHere: true }]);
    await applyProjectFile(a.db, a.files, ['survey']);
    expect(await exchange(b, a)).toMatchObject({
      added: { surveys: 1, records: 1 },
      addedFixes: 3,
      addedDrafts: 1,
      disputes: [],
    });
  });

  test('a discarded sighting does not come back, and one that the deleter never had keeps its survey', async () => {
    const [a, b] = await team();
    const [parked] = await loadDrafts(b.db, 'survey');
    await discardDraft(a.db, 'parked');
    expect(await exchange(a, b)).toMatchObject({ addedDrafts: 0 });
    expect(await loadDrafts(b.db, 'survey')).toEqual([parked]);

    await saveDraft(b.db, { ...parked, id: 'unseen' });
    await deleteSurvey(a.db, 'survey');
    await b.open(await a.backUp());
    await exchange(a, b);
    expect(await loadDrafts(a.db, 'survey')).toMatchObject([{ id: 'unseen' }]);
  });

  test('a survey that was moved and then deleted leaves both projects fit to back up', async () => {
    const [a, b] = await team();
    await saveProject(a.db, 'lead', aProject({ id: 'lead' }), T0);
    await moveSurveys(a.db, { surveyId: 'watch' }, 'lead');
    await deleteSurvey(a.db, 'watch');
    await b.open(await a.backUp({ projectIds: ['lead'] }));
    expect(await loadSurvey(b.db, 'watch')).toBeNull();
    for (const id of ['project', 'lead'])
      expect(await a.open(await b.backUp({ projectIds: [id] }))).toMatchObject({ addedChanges: 0 });
  });

  test('a watch that is moved back finds its own vantage point, and its history names the places', async () => {
    const [a] = await team();
    await saveProject(a.db, 'lead', aProject({ id: 'lead', name: 'Lead' }), T0);
    for (const id of ['lead', 'project']) await moveSurveys(a.db, { surveyId: 'watch' }, id);
    expect((await loadSite(a.db, 'project')).vantagePoints).toMatchObject([{ id: 'vp' }]);
    expect(historyOf(await loadLog(a.db, 'watch'), await loadNames(a.db))[0].lines).toEqual([
      'Project or vantage point: Lead, VP1 → Carn Ridge, VP1',
    ]);
  });

  test('Undo brings the history back, and does not overrule a colleague’s edit', async () => {
    const [a, b] = await team();
    await edit(a, { count: 2 });
    await edit(b, { notes: 'ringed' });
    await undoDelete(a.db, await removeKite(a));
    expect(await history(a)).toEqual([
      'A: Kept after a delete',
      'A: Deleted',
      'A: Count: 1 → 2',
      'A: Recorded',
    ]);
    expect((await exchange(a, b)).disputes).toEqual([]);
    expect(await loadObservation(b.db, 'kite')).toMatchObject({ count: 2, notes: 'ringed' });
  });

  test('a deleted project leaves no trace, and comes back whole', async () => {
    const [a, b] = await team();
    await deleteProject(a.db, 'project');
    expect(Object.values(await sharedData(a.db)).flat()).toEqual([]);
    await a.open(await b.backUp());
    expect(await sharedData(a.db)).toEqual(await sharedData(b.db));
  });

  test('a team that set up separately is joined, and later edits follow the moved surveys', async () => {
    const [a, b] = await team();
    await seedSurvey(
      a.db,
      aWatch({ id: 'own', key: 9, projectId: 'lead', vantagePointId: 'hill' }),
      aProject({ id: 'lead' }),
    );
    await moveSurveys(a.db, { projectId: 'project' }, 'lead');
    await combineVantagePoints(a.db, 'vp~lead', 'hill');
    await edit(b, { notes: 'ringed' });
    await a.open(await b.backUp());
    await deleteProject(a.db, 'project');

    const c = await device('C');
    await c.open(await a.backUp({ projectIds: ['lead'] }));
    expect(await loadProjects(c.db)).toMatchObject([{ id: 'lead', transectCount: 1, watchCount: 2 }]);
    expect((await loadSite(c.db, 'lead')).vantagePoints).toHaveLength(1);
    expect(await history(c)).toEqual(['B: Notes: blank → ringed', 'A: Recorded']);
  });
});

describe('a file that cannot be trusted is refused, and nothing changes', () => {
  const altered = (statement) => (bytes) => {
    const copy = new Sqlite(bytes);
    copy.unsafeMode().exec(`pragma foreign_keys = off; pragma ignore_check_constraints = on; ${statement}`);
    return copy.serialize();
  };
  const inLog = (id, path, value) =>
    altered(`update changes set record = json_set(record, '${path}', ${value}) where record_id = '${id}'`);

  test.each([
    ['I6: cut short', (bytes) => bytes.subarray(0, bytes.length - 4096), /cut short/],
    ['of another kind', () => 'Name,Lat,Lon', /not a project file/],
    ['another app’s database', altered('pragma application_id = 0'), /not a project file/],
    ['from a newer version', altered('pragma user_version = 99'), /newer version/],
    [
      'with a trigger',
      altered('create trigger t after insert on settings begin delete from fixes; end'),
      /altered/,
    ],
    ['with a view for a table', altered('drop table species; create view species as select 1'), /altered/],
    ['with a count of none', altered('update observations set count = 0'), /observation_count|observations/],
    ['with an orphan', altered("delete from surveys where id = 'survey'"), /belongs to nothing/],
    ['with a record outside the log', altered("delete from changes where record_id = 'kite'"), /no history/],
    ['with a row removed by hand', altered('delete from observations'), /missing, though never deleted/],
    ['with overlapping bands', inLog('project', '$.bands[0].maxM', 90), /bands overlap/],
    ['with seconds that do not add up', inLog('flight', '$.bandTimes[0].seconds', 61), /do not sum/],
    [
      'with a path for an id',
      altered("update changes set record_id = '../x' where record_id = 'kite'"),
      /recordId is not valid/,
    ],
    [
      'with a change filed under another survey',
      altered("update changes set survey_id = 'watch' where record_id = 'kite'"),
      /wrong record/,
    ],
    ['with words for a fix', altered("update fixes set accuracy_m = 'good'"), /not made of numbers/],
    ['with a record of no survey', inLog('kite', '$.surveyId', "'gone'"), /breaks a rule/],
  ])('%s', async (_how, spoil, cause) => {
    const [a, folder] = [await device('A'), newFolder()];
    const b = await aDevice(folder, 'B');
    await seedEverything(a.db);
    await saveVantagePoint(a.db, aVantagePoint({ name: 'Renamed' }));
    const before = await everything(b.db);
    await expect(
      previewProjectFile(b.db, b.files, aFile('x', spoil(await bytesOf(await a.backUp())))),
    ).rejects.toThrow(cause);
    expect(await everything(b.db)).toEqual(before);
    expect(existsSync(`${folder}/incoming`)).toBe(false);
  });

  test('over the limit, or cancelled half way', async () => {
    const [a, b] = await team();
    await edit(a, { count: 2 });
    const [file, before, stop] = [await a.backUp(), await everything(b.db), new AbortController()];
    await expect(b.open({ ...file, sizeBytes: 5e9 })).rejects.toThrow(/limit of 4 GB/);
    await previewProjectFile(b.db, b.files, file);
    await expect(
      applyProjectFile(b.db, b.files, [], {
        signal: stop.signal,
        onProgress: (share) => share > 0.9 && stop.abort(),
      }),
    ).rejects.toThrow(/cancelled/);
    expect(await everything(b.db)).toEqual(before);
  });
});
