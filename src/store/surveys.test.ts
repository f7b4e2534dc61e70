import { effortMs } from '../domain/survey';
import { anObservation, aProject, seedSurvey, T0 } from '../testing/fixtures';
import { testDatabase } from '../testing/nodeDatabase';
import { aFix } from '../testing/tracks';
import { loadHistory } from './history';
import { addObservation } from './observations';
import { loadLooseEnds } from './looseEnds';
import { continueSurvey, finishSurvey, loadSurvey, startTransect } from './surveys';
import { addFixes } from './tracks';

const after = (minutes) => ({ at: T0 + minutes * 60_000, offsetMin: 120 });
const id = 'survey';
let db;

beforeEach(async () => {
  db = await testDatabase();
  await seedSurvey(db);
});

test('a night between Finish and Continue is not effort, however often Continue is tapped', async () => {
  await finishSurvey(db, { id, end: after(60) });
  await continueSurvey(db, { id, now: after(900) });
  await continueSurvey(db, { id, now: after(901) });
  await finishSurvey(db, { id, end: after(930) });
  expect(effortMs((await loadSurvey(db, id)).periods, after(2000).at)).toBe(90 * 60_000);
});

test('a clock set back gives no negative effort', async () => {
  await finishSurvey(db, { id, end: after(-30) });
  expect(await loadSurvey(db, id)).toMatchObject({ status: 'finished', finishedAt: T0 });
});

test('a second survey starts only as the first ends', async () => {
  const start = { id: 'second', projectId: 'project', now: after(10) };
  await expect(startTransect(db, start)).rejects.toThrow('UNIQUE');
  await startTransect(db, { ...start, after: { id, end: after(10) } });
  expect(
    (await loadHistory(db, aProject(), { offset: 0, limit: 25 })).map(({ survey }) => [
      survey.name,
      survey.status,
    ]),
  ).toEqual([
    ['Transect 2', 'active'],
    ['Transect 1', 'finished'],
  ]);
});

test('R13: the last activity is the last record or movement, not the last fix', async () => {
  await addObservation(db, anObservation({ observedAt: after(5).at }));
  await addFixes(db, [aFix(590), aFix(600, 30), aFix(40_000, 32)]);
  expect((await loadLooseEnds(db, after(20))).idleSince).toBeNull();
  expect((await loadLooseEnds(db, after(14 * 60))).idleSince).toEqual(after(10));
});
