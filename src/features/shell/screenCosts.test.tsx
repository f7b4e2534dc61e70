import { sql } from 'drizzle-orm';
import * as Location from 'expo-location';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';

import { HOUR_MS } from '../../domain/time';
import { FittedMap } from '../../map/FittedMap';
import * as canvas from '../../map/MapCanvas';
import { SOURCE_IDS } from '../../map/styling';
import { database } from '../../platform/database';
import { loadDrafts } from '../../store/drafts';
import { saveFlight } from '../../store/flights';
import { insertRows } from '../../store/insertRows';
import { flights, observations, surveys } from '../../store/schema';
import { finishSurvey } from '../../store/surveys';
import { rebuildSummary } from '../../store/tracks';
import { aFlight, anObservation, aSurvey, aWatch, seedSurvey, T0 } from '../../testing/fixtures';
import { press, renderApp } from '../../testing/renderApp';
import { watchedDatabase } from '../../testing/statements';
import * as frame from '../../ui/Screen';
import '../location/receiveFixes';
// Compiled here, and not in the time of the first test.
import '../projects';
import '../transect';

const [[, backgroundTask]] = defineTask.mock.calls;
const [screenRenders, mapRenders] = [jest.spyOn(frame, 'Screen'), jest.spyOn(canvas, 'MapCanvas')];
const NOW = T0 + 11 * HOUR_MS;
const STEP_DEG = 1 / 10_000;
const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const sources = () => SOURCE_IDS.map((id) => screen.getByTestId(`source-${id}`).props.data);
let db, workOf;

/** Each answer from the store may start another read. */
async function settle() {
  for (let turn = 0; turn < 8; turn++) await act(() => jest.advanceTimersByTimeAsync(1));
}

const costOf = (action) =>
  workOf(async () => {
    await action();
    await settle();
  });

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  ({ db, workOf } = await watchedDatabase());
  database.mockResolvedValue(db);
  await seedSurvey(db);
});

describe('in a project of 300 surveys and 1,500 records', () => {
  beforeEach(async () => {
    await seedSurvey(db, aWatch({ startedAt: T0 - 4 * HOUR_MS }));
    const earlier = times(298, (index) => {
      const startedAt = T0 - (index + 5) * HOUR_MS;
      return aSurvey({
        id: `s${index}`,
        key: index + 3,
        status: 'finished',
        startedAt,
        finishedAt: startedAt + 1,
      });
    });
    const points = times(1499, (index) =>
      anObservation({ id: `p${index}`, surveyId: index < 200 ? 's0' : `s${1 + (index % 297)}` }),
    );
    await db.write(async (tx) => {
      await insertRows(tx, surveys, earlier);
      await insertRows(tx, observations, points);
      await insertRows(tx, flights, [aFlight({ startedAt: T0 - 3 * HOUR_MS })]);
    });
  });

  test.each([
    ['/', 'Carn Ridge', 5, 1000],
    ['/project/project', 'Start transect', 12, 16_000],
    ['/transect/survey', 'Add point', 24, 2000],
    ['/watch/watch', 'Type in a flight', 38, 4000],
    ['/project/project/map', 'Showing 1,499 points, 1 flight line', 20, 90_000],
  ])('%s shows “%s” within %i queries and %i characters', async (path, text, queries, characters) => {
    const work = await costOf(() => renderApp(path));
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(work.scans).toEqual([]);
    expect(work.statements).toBeLessThanOrEqual(queries);
    expect(work.characters).toBeLessThanOrEqual(characters);
  });

  test('a record list reads one page, and draws one screenful', async () => {
    await costOf(() => renderApp('/transect/s0'));
    const work = await costOf(() => press('button', 'Record list'));
    expect(work.statements).toBe(1);
    expect(work.characters).toBeLessThan(6000);
    expect(screen.getAllByText('Red Kite ×1')).toHaveLength(10);
  });

  test('a save reads nothing again for the screens underneath', async () => {
    await costOf(() => renderApp('/'));
    for (const path of ['/project/project', '/project/project/map', '/transect/s1?open=p297'])
      await costOf(() => act(() => router.push(path)));
    await costOf(() => press('button', 'Edit'));
    const work = await costOf(() => press('button', 'Save'));
    expect(screen.getByText('Red Kite ×1 saved')).toBeOnTheScreen();
    expect(work.plan).not.toContain('surveys_by_project');
    expect(work.statements).toBeLessThanOrEqual(28);
  });
});

test.each([
  ['in the first minute', 20],
  ['after ten hours', 36_020],
])('a fix %s redraws only the position and the end of the track', async (_when, fixCount) => {
  await db.write(async (tx) => {
    await tx.run(sql`with recursive n (i) as (select 0 union all select i + 1 from n where i + 1 < ${fixCount})
      insert into fixes (survey_key, at, period, lat, lon, accuracy_m)
      select 1, ${NOW} - (${fixCount} - i) * 1000, 1, 56.25 - (${fixCount} - i) * ${STEP_DEG}, -3.5, 4 from n`);
    await rebuildSummary(tx, 1);
  });
  function step(index) {
    const coords = { latitude: 56.25 + index * STEP_DEG, longitude: -3.5, accuracy: 4 };
    return act(() => backgroundTask({ data: { locations: [{ timestamp: NOW + index * 1000, coords }] } }));
  }
  await costOf(() => renderApp('/transect/survey'));
  await costOf(() => step(0));

  const before = sources();
  expect(screenRenders).toHaveBeenCalled();
  for (const renders of [screenRenders, mapRenders]) renders.mockClear();
  const work = await costOf(() => step(1));
  const after = sources();
  expect(SOURCE_IDS.filter((_id, index) => after[index] !== before[index]).sort()).toEqual([
    'position',
    'tail',
  ]);
  expect(screen.getByTestId('source-tail').props.data.features[0].geometry.coordinates).toHaveLength(22);
  expect(screenRenders).not.toHaveBeenCalled();
  expect(mapRenders).toHaveBeenCalledTimes(2);
  expect(work).toMatchObject({ statements: 7, scans: [] });
  expect(work.characters).toBeLessThan(8000);
});

test('a keystroke in the record form is stored, and renders nothing behind it', async () => {
  await costOf(() => renderApp('/transect/survey'));
  await costOf(() => press('button', 'Add point'));
  for (const renders of [screenRenders, mapRenders]) renders.mockClear();
  await costOf(() => act(async () => fireEvent.changeText(screen.getByLabelText('Notes'), 'low')));
  expect(await loadDrafts(db, 'survey')).toMatchObject([{ values: { notes: 'low' } }]);
  for (const renders of [screenRenders, mapRenders]) expect(renders).not.toHaveBeenCalled();
});

test('timing a flight sends the map nothing', async () => {
  await finishSurvey(db, { id: 'survey', end: { at: T0 + 1, offsetMin: 0 } });
  await seedSurvey(db, aWatch({ status: 'active', startedAt: NOW - HOUR_MS / 2, finishedAt: null }));
  await saveFlight(db, aFlight({ startedAt: NOW - HOUR_MS / 4 }));
  await costOf(() => renderApp('/watch/watch'));
  const layout = { width: 360, height: 400 };
  fireEvent(screen.UNSAFE_getByType(FittedMap).children[0], 'layout', { nativeEvent: { layout } });
  const before = sources();
  const work = await costOf(() => press('button', 'Start flight'));
  expect(screen.getByText('Lost or landed')).toBeOnTheScreen();
  expect(work.scans).toEqual([]);
  expect(sources().filter((source, index) => source !== before[index])).toEqual([]);
});
