import { discardDraft, loadDrafts, saveDraft } from '../drafts';
import { loadFlights, saveFlight } from '../flights';
import { deleteDisputed, loadDisputes } from '../log/conflicts';
import { undoDelete } from '../log/undo';
import { addObservation, deleteObservation, loadObservation, loadObservations } from '../observations';
import { deleteProject } from '../projects';
import { deleteVantagePoint } from '../site';
import { deleteSurvey, loadSurvey, saveSurveyDetails } from '../surveys';
import { isRecording } from '../tracks';
import { sharedData } from '../../testing/devices';
import { aFlight, anObservation, aSurvey, seedSurvey, T0 } from '../../testing/fixtures';
import { editKite, exchange, history, NONE, removeKite, team } from '../../testing/team';
import { applyProjectFile, previewProjectFile } from '../../transfer/projectFiles';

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
  await editKite(b, { notes: 'ringed' });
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
  await seedSurvey(a.db, aSurvey({ id: 'walk', key: 9 }));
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

test('Undo brings the history back, and does not overrule a colleague’s edit', async () => {
  const [a, b] = await team();
  await editKite(a, { count: 2 });
  await editKite(b, { notes: 'ringed' });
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
