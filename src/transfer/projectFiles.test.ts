import { draftToEdit } from '../domain/recordForm';
import { effortMs } from '../domain/survey';
import { DAY_MS } from '../domain/time';
import { loadDrafts, saveDraft } from '../store/drafts';
import { loadFlights, saveFlight } from '../store/flights';
import { insertRows } from '../store/insertRows';
import { deleteDisputed, loadDisputes } from '../store/log/conflicts';
import { addObservation, deleteObservation, loadObservation, loadObservations } from '../store/observations';
import { deleteProject, loadProjects } from '../store/projects';
import { observations } from '../store/schema';
import { saveVantagePoint } from '../store/site';
import { importSpecies, loadSpeciesList } from '../store/species';
import { deleteSurvey, finishSurvey, loadSurvey } from '../store/surveys';
import { combineVantagePoints } from '../store/teams';
import { addFixes, isRecording } from '../store/tracks';
import { everything, seedEverything, sharedData } from '../testing/devices';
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
import { bytesOf, device, editKite, exchange, NONE, removeKite, team, writeBackup } from '../testing/team';
import { aFix } from '../testing/tracks';
import { applyProjectFile, previewProjectFile } from './projectFiles';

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
    await editKite(b, { notes: 'Secret nest' });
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
    await editKite(a, {
      notes: '"\\u0041" \0 \u2028 🦅',
      ageSex: '{"a":1}',
      lon: -1e-7,
      distanceM: 0.1 + 0.2,
    });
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
      writeBackup({ ...a, files: { ...a.files, limits: { sqlBytes } } }, { onProgress });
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
          Array.from({ length: 1800 }, (_, index) => anObservation({ id: id + index, surveyId: id })),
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
        editKite(a, { count: 2 }),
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
    await editKite(b, { count: 2 });
    await seedSurvey(a.db, aSurvey({ id: 'walk', key: 9 }));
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
