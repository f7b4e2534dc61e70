import { DAY_MS } from '../domain/time';
import { aFlight, anObservation, aProject, aSurvey, aWatch, seedSurvey, T0 } from '../testing/fixtures';
import { testDatabase } from '../testing/nodeDatabase';
import { aFix } from '../testing/tracks';
import { insertRows } from './insertRows';
import { loadProjectMarks } from './projectMap';
import { flights, observations } from './schema';
import { addFixes } from './tracks';

let db;

beforeAll(async () => {
  db = await testDatabase();
  await seedSurvey(db);
  await seedSurvey(db, aWatch({ startedAt: T0 - 400 * DAY_MS }));
  const elsewhere = { id: 'elsewhere', key: 3, projectId: 'other', status: 'finished', finishedAt: T0 + 1 };
  await seedSurvey(db, aSurvey(elsewhere), aProject({ id: 'other' }));
  await addFixes(db, [aFix(0), aFix(60, 60)]);
  const kites = Array.from({ length: 3001 }, (_, index) => anObservation({ id: `kite-${index}` }));
  await db.write(
    async (tx) => {
      await insertRows(tx, observations, [
        ...kites,
        anObservation({ id: 'raven', speciesId: 'name:raven' }),
        anObservation({ id: 'stranger', surveyId: 'elsewhere' }),
      ]);
      await insertRows(tx, flights, [aFlight(), aFlight({ id: 'undrawn', line: [] })]);
    },
    { unlogged: true },
  );
});

test.each([
  ['the latest twelve months', { allYears: false }, 3002, 0],
  ['all years', { allYears: true }, 3002, 1],
  ['one species', { allYears: true, speciesId: 'name:raven' }, 1, 0],
])('maps %s of this project alone', async (_name, scope, pointCount, lineCount) => {
  const marks = await loadProjectMarks(db, aProject(), scope);
  expect(marks.points).toHaveLength(pointCount);
  expect(marks.flights).toHaveLength(lineCount);
  expect(marks).toMatchObject({ sketch: [[{ lat: expect.closeTo(56.25) }, {}]], hasEarlierYears: true });
});
