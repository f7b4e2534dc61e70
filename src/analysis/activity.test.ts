import { HOUR_MS, MINUTE_MS } from '../domain/time';
import { aFlight, anObservation, aSurvey, aWatch, T0 } from '../testing/fixtures';
import { resultsFor } from '../testing/results';
import { aFix } from '../testing/tracks';
import { hoursByTimeOfDay } from './effort';
import { filterStints, NO_FILTER } from './filter';
import { sharesByZone } from './heights';
import { heightSamples, routeTable } from './present/activity';
import { leftOutTable, transectEffortTable, watchHoursTable } from './present/effort';

function transect(id, changes = {}) {
  const { startedAt = T0 } = changes;
  return aSurvey({
    id,
    status: 'finished',
    route: 'North',
    finishedAt: startedAt + HOUR_MS,
    trackM: 2000,
    ...changes,
  });
}
const cellsOf = ({ rows }) => rows.map(({ cells }) => cells.join('|'));

test('counts empty surveys as effort, never pools walked with driven, and rates per km only what has a length', async () => {
  const results = await resultsFor({
    surveys: [
      transect('a'),
      transect('empty', { typedLengthM: 3000, route: 'South' }),
      transect('lost', { trackM: null }),
      transect('car', { travel: 'driven', trackM: 40_000 }),
    ],
    points: [
      ['a', 10],
      ['lost', 5],
      ['car', 8],
    ].map(([surveyId, count]) => anObservation({ surveyId, count })),
  });
  expect(results.activity[0].passages).toEqual({
    walked: { records: 2, birds: 15, perHour: 5, perKm: 2 },
    driven: { records: 1, birds: 8, perHour: 8, perKm: 0.2 },
  });
  expect(cellsOf(routeTable(results.activity[0], results.stints))).toEqual([
    'North, driven|1|40.0|8|8.0|0.20',
    'May 2027|1|40.0|8|8.0|0.20',
    'North, walked|2|2.0|15|7.5|5.0',
    'May 2027|2|2.0|15|7.5|5.0',
    'South, walked|1|3.0|0|0|0',
    'May 2027|1|3.0|0|0|0',
  ]);
  expect(cellsOf(transectEffortTable(results))).toContain('All walked|3|3|5.0');
});

test('takes the time, the birds and the track of an excluded stretch out together', async () => {
  const exclusions = [{ span: [T0 + 15 * MINUTE_MS, T0 + 45 * MINUTE_MS], reason: 'Off the route' }];
  const results = await resultsFor({
    surveys: [transect('survey', { exclusions })],
    fixes: new Map([
      [
        'survey',
        [0, 100, 1000, 1800, 2000].flatMap((northM, quarter) =>
          [0, 1].map((step) => ({ ...aFix(quarter * 800 + step * 60, northM + step * 50), period: 1 })),
        ),
      ],
    ]),
    points: [5, 30].map((minutes) => anObservation({ observedAt: T0 + minutes * MINUTE_MS })),
  });
  // 150 m before the stretch, and 50 m after it.
  expect(results.activity[0].passages.walked).toEqual({
    records: 1,
    birds: 1,
    perHour: 2,
    perKm: expect.closeTo(5),
  });
  expect(cellsOf(leftOutTable(results))).toEqual(['Transect 1, 12 May 2027|08:15 – 08:45|Off the route']);
});

test('leaves perched birds out of the heights, and circling and hovering ones out of the rose', async () => {
  const { activity } = await resultsFor({
    surveys: [transect('survey'), aWatch()],
    points: ['soaring', 'circling', 'hunting/hovering', 'perched'].map((behaviour) =>
      anObservation({ behaviour, count: 2 }),
    ),
    flights: [aFlight({ count: 3 })],
  });
  expect(heightSamples(activity[0]).map(({ caption }) => caption)).toEqual([
    '180 bird-seconds in 1 timed flight',
    '6 birds in 3 point records',
  ]);
  expect(activity[0].rose.join('')).toBe('0000100000001000');
});

test('splits a watch at the surveyor’s midnight, and never rounds a missed target up', async () => {
  const startedAt = Date.parse('2027-05-31T22:30+02:00');
  const results = await resultsFor(
    { surveys: [aWatch({ startedAt, finishedAt: startedAt + 179 * MINUTE_MS })] },
    { targetHours: 3 },
  );
  expect(cellsOf(watchHoursTable(results))).toEqual([
    'Apr 2027|–|',
    'May 2027|1.5|',
    'Jun 2027|1.5|',
    'Jul 2027|–|',
    'Aug 2027|–|',
    'Breeding 2027|2.9|3',
  ]);
  expect(
    hoursByTimeOfDay(results.stints).flatMap((hours, hour) =>
      hours ? `${hour}: ${Math.round(hours * 60)}` : [],
    ),
  ).toEqual(['0: 60', '1: 29', '22: 30', '23: 60']);
});

test('filters by date, route and survey', async () => {
  const { stints } = await resultsFor({
    surveys: [
      transect('a'),
      transect('b', { route: 'south' }),
      transect('c', { route: 'South', startedAt: T0 + 24 * HOUR_MS }),
    ],
  });
  const ids = (filter) =>
    filterStints(stints, { ...NO_FILTER, ...filter })
      .map(({ survey }) => survey.id)
      .join('');
  expect([
    ids({}),
    ids({ to: Date.parse('2027-05-12') }),
    ids({ from: Date.parse('2027-05-13') }),
    ids({ place: 'route:south' }),
    ids({ surveyId: 'b' }),
  ]).toEqual(['abc', 'ab', 'c', 'bc', 'b']);
});

test('shares a band between the zones that it spans', () => {
  const bands = [
    { minM: 0, maxM: 200, amount: 80 },
    { minM: 150, maxM: null, amount: 20 },
  ];
  expect(Object.values(sharesByZone(bands, { minM: 50, maxM: 175 }))).toEqual(
    [0.2, 0.5, 0.2, 0.1].map((share) => expect.closeTo(share)),
  );
});
