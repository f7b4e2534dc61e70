import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';

import { historyOf } from '../domain/log/history';
import { effortMs } from '../domain/survey';
import { DAY_MS } from '../domain/time';
import { loadDrafts } from '../store/drafts';
import { loadFlights, saveFlight } from '../store/flights';
import { deleteDisputed, loadDisputes, loadLog, settleDispute } from '../store/log/conflicts';
import { undoDelete } from '../store/log/undo';
import {
  addObservation,
  correctObservation,
  deleteObservation,
  loadObservation,
  loadObservations,
} from '../store/observations';
import { countNotBackedUp, markBackedUp } from '../store/projectFile/write';
import { deleteProject, loadProject, loadProjects, saveProject } from '../store/projects';
import { deleteVantagePoint, loadSite, saveVantagePoint } from '../store/site';
import { importSpecies, loadSpeciesList } from '../store/species';
import { deleteSurvey, finishSurvey, loadSurvey, startTransect } from '../store/surveys';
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

  test('counts what is in no backup', async () => {
    const [a, b] = await team();
    expect(await countNotBackedUp(b.db, 'project')).toEqual(NONE);
    const { freshChangeIds } = await writeProjectFile(a.db, a.files, {
      projectIds: ['project'],
      title: 'A',
      now: { at: T0, offsetMin: 0 },
    });
    await edit(a, { count: 2 });
    expect(await countNotBackedUp(a.db, 'project')).toEqual({ surveys: 2, records: 4, setUp: 4 });
    await markBackedUp(a.db, freshChangeIds);
    expect(await countNotBackedUp(a.db, 'project')).toEqual({ ...NONE, records: 1 });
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
      'position',
      'bands',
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
    const [dispute] = await loadDisputes(b.db, 'project');
    expect(dispute.conflict.deletion.author).toBe('A');
    await deleteDisputed(b.db, dispute);
    await exchange(a, b);
    expect([await loadObservation(a.db, 'kite'), await loadDisputes(a.db, 'project')]).toEqual([null, []]);
  });

  test('an unseen flight revives its deleted watch, and that its vantage point', async () => {
    const [a, b] = await team();
    await deleteSurvey(a.db, 'watch');
    await deleteVantagePoint(a.db, 'vp');
    await saveFlight(b.db, aFlight({ id: 'late' }));
    expect((await exchange(a, b)).disputes.map(({ tableName }) => tableName)).toEqual([
      'surveys',
      'vantage_points',
    ]);
    expect((await loadFlights(a.db, 'watch')).map(({ id }) => id)).toEqual(['late']);
  });

  test('a colleague’s delete does not stop the transect that is being walked', async () => {
    const [a, b] = await team();
    await startTransect(a.db, { id: 'walk', projectId: 'project', now: { at: T0, offsetMin: 120 } });
    await b.open(await a.backUp());
    await deleteSurvey(b.db, 'walk');
    await a.open(await b.backUp());
    expect(await isRecording(a.db)).toBe(true);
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
