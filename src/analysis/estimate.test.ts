import { positionAt } from '../domain/geo';
import { birdInputsOf } from '../domain/modelInputs';
import { HOUR_MS, MINUTE_MS } from '../domain/time';
import { aFlight, aVantagePoint, aWatch } from '../testing/fixtures';
import { aScenario, resultsFor } from '../testing/results';
import { collisionsOf } from './estimate';
import { monthlyChart } from './present/charts';
import { avoidanceRow, cautionsOf, headlineOf, periodTable, sideBySideTable } from './present/estimate';
import { workingOf } from './present/working';

const KITE = { key: null, scientificName: 'Milvus milvus', commonName: 'Red Kite' };
const RAVEN = { key: null, scientificName: 'Corvus corax', commonName: 'Raven' };
const CONDUCT = { avoidancePercent: 99, nightPercent: 0, flightType: 'flapping', source: 'Invented' };
const BIRD = { ...birdInputsOf([], KITE), lengthM: 0.48, wingspanM: 1.1, speedMs: 9.1, conduct: CONDUCT };
const HERE = { lat: 57.5, lon: -4 };

const point = (id, visibleKm2) =>
  aVantagePoint({
    id,
    name: id,
    ...HERE,
    viewshed: { bearingDeg: 0, widthDeg: 180, reachM: 2000, visibleKm2 },
  });
const north = (...ranges) => ranges.map((rangeM) => positionAt(HERE, 0, rangeM));
function watch(date, hours = 1, changes = {}) {
  const startedAt = Date.parse(`${date}T03:00+02:00`);
  return aWatch({ id: date, startedAt, finishedAt: startedAt + hours * HOUR_MS, ...changes });
}
function flight({ id, startedAt }, bands, changes = {}) {
  const bandTimes = bands.map(([minM, maxM, seconds]) => ({
    band: minM === null ? null : { id: '', label: '', minM, maxM },
    seconds,
  }));
  return aFlight({
    surveyId: id,
    startedAt: startedAt + 10 * MINUTE_MS,
    bandTimes,
    line: north(500, 900),
    ...changes,
  });
}
const inRotor = (survey, seconds, changes) => flight(survey, [[32, 168, seconds]], changes);

async function estimateFor(given, { bird, ...project } = {}) {
  const results = await resultsFor(
    { vantagePoints: [point('vp', 1)], ...given },
    { scenarios: [aScenario()], birds: [{ ...BIRD, ...bird }], ...project },
  );
  const [species] = results.collisions;
  const [estimate] = species.estimates;
  return { results, species, estimate, step: estimate.years?.[0].seasons[0].step };
}

test('gives the worked example', async () => {
  const surveys = [
    watch('2026-04-10', 18),
    watch('2026-06-10', 18),
    watch('2026-08-10', 18, { vantagePointId: 'vp2' }),
  ];
  const { species, estimate, step } = await estimateFor({
    surveys,
    vantagePoints: [point('vp', 3.2), point('vp2', 1.1)],
    flights: [
      flight(
        surveys[0],
        [
          [0, 32, 195],
          [32, 168, 105],
        ],
        { count: 3 },
      ),
      flight(surveys[2], [[168, null, 150]]),
    ],
  });
  expect(step.perKm2).toBeCloseTo(0.00216049, 8);
  expect(step.rotorShare).toEqual([0.3, 0.3]);
  expect(step.count[0]).toBeCloseTo(50.821287, 6);
  expect(estimate.unit.pSingleTransit).toBeCloseTo(0.06994865, 8);
  expect(collisionsOf(estimate, estimate.mean.transits.count, 99)[0]).toBeCloseTo(0.03021648, 8);
  expect(headlineOf(species, estimate)).toEqual({
    figure: '0.030',
    meaning: 'estimated collisions in Apr – Aug',
    detail: 'Too few watches for an interval (1 of 10) · avoidance 99%',
  });
});

const may = watch('2026-05-10');

test('tells a month with no birds from one with no watch', async () => {
  const { species, estimate } = await estimateFor({
    surveys: [may, watch('2026-06-10')],
    flights: [inRotor(may, 36)],
  });
  const collisions = Object.fromEntries(
    periodTable(species, estimate).rows.map(({ cells }) => [cells[0], cells[2]]),
  );
  expect(collisions).toMatchObject({
    'Apr 2026': 'not surveyed',
    'Jun 2026': '0',
    'Non-breeding 2026–27': 'not surveyed',
    'Year 2026–27 (Apr – Aug only)': '0.23',
  });
  expect(cautionsOf(species, estimate)).toEqual([expect.stringMatching(/^Not surveyed.*: Apr, Jul – Aug /)]);
});

test('takes the mean of each season over the years that surveyed it, and keeps a winter whole', async () => {
  const surveys = ['2025-12-10', '2026-02-10', '2026-05-10', '2026-10-10'].map((date) => watch(date));
  const { estimate } = await estimateFor({
    surveys,
    flights: [100, 20, 50, 10].map((seconds, index) => inRotor(surveys[index], seconds)),
  });
  const [[winter, summer], [nextWinter, nextSummer]] = estimate.years.map(({ seasons }) => seasons);
  expect([winter.name, summer.name, nextSummer.step]).toEqual([
    'Non-breeding 2025–26',
    'Breeding 2026',
    null,
  ]);
  expect(winter.step.perKm2).toBeCloseTo(120 / 7200, 12);
  expect(estimate.mean.transits.count[0]).toBeCloseTo(
    (winter.step.count[0] + nextWinter.step.count[0]) / 2 + summer.step.count[0],
    9,
  );
});

test('works the headline out from the seasons', async () => {
  const surveys = ['2026-05-10', '2026-10-10', '2027-05-10'].map((date) => watch(date));
  const { results, species, estimate } = await estimateFor({
    surveys,
    flights: [10, 50, 30].map((seconds, index) => inRotor(surveys[index], seconds)),
  });
  const [[, total, sum], , [, collisions]] = workingOf(results, species, estimate)
    .at(-1)
    .rows.map(({ cells }) => cells.map((cell) => cell.replaceAll(',', '')));
  const [, first, second, winter] = /^\((.+) \+ (.+)\) ÷ 2 \+ (.+)$/.exec(sum).map(Number);
  expect(second / first).toBeCloseTo(3, 5);
  expect((first + second) / 2 + winter).toBeCloseTo(Number(total), 2);
  expect(Number(collisions).toPrecision(2)).toBe(headlineOf(species, estimate).figure);
});

test('clips birds and area to the same ground', async () => {
  const { step, species } = await estimateFor(
    {
      surveys: [may],
      vantagePoints: [point('vp', null)],
      turbines: [{ name: 'T1', ...north(1000)[0] }],
      flights: [
        inRotor(may, 100, { line: north(1000, 3000) }),
        inRotor(may, 7, { line: [] }),
        inRotor(may, 500, { behaviour: 'perched' }),
      ],
    },
    { analysisArea: { bufferM: 500 } },
  );
  expect(step.sample.total).toBeCloseTo(25 + 7, 2);
  expect(step.sample.views[0].view.km2).toBeCloseTo(Math.PI / 4, 3);
  expect(species.exposure.linelessCount).toBe(1);
});

test('calls an estimate on a bare arc provisional', async () => {
  const { species, estimate } = await estimateFor({
    surveys: [may],
    vantagePoints: [point('vp', null)],
    flights: [inRotor(may, 9)],
  });
  expect(cautionsOf(species, estimate)[0]).toMatch(/^Provisional/);
});

test('says which months were filled in, and that a vantage point facing away is left out', async () => {
  const away = { ...point('away', 1), viewshed: { ...point('away', 1).viewshed, bearingDeg: 180 } };
  const june = watch('2026-06-10', 1, { vantagePointId: 'away' });
  const { species, estimate } = await estimateFor(
    {
      surveys: [may, june, watch('2026-09-10')],
      vantagePoints: [point('vp', 1), away],
      turbines: [{ name: 'T1', ...north(1000)[0] }],
      flights: [inRotor(may, 9), inRotor(june, 9)],
    },
    { analysisArea: { bufferM: 500 } },
  );
  expect(cautionsOf(species, estimate)).toEqual([
    '1 vantage point sees none of the analysis area, so the hours and flights there are left out.',
    expect.stringContaining(': Apr, Jun – Aug (Breeding 2026); Oct – Mar (Non-breeding 2026–27).'),
  ]);
  expect(sideBySideTable(species).note).toBeUndefined();
});

test('draws every year to one scale', async () => {
  const next = watch('2027-05-10');
  const { estimate } = await estimateFor({
    surveys: [may, next],
    flights: [inRotor(may, 10), inRotor(next, 100)],
  });
  const [low, high] = estimate.years.map(
    (year) =>
      monthlyChart(estimate, year, 99, { action: 'column' }).marks.find(
        ({ attributes }) => attributes.fill === 'column',
      ).attributes.height,
  );
  expect(low / high).toBeCloseTo(0.1, 2);
});

test('drops both the time and the birds of what is excluded or still running', async () => {
  const cut = {
    ...may,
    exclusions: [{ span: [may.startedAt + 11 * MINUTE_MS, may.startedAt + 41 * MINUTE_MS], reason: 'Fog' }],
  };
  const out = watch('2026-05-11', 1, { exclusions: [{ span: null, reason: 'Training' }] });
  const running = watch('2026-05-12', 1, { status: 'active', finishedAt: null });
  const surveys = [cut, out, running];
  const { step } = await estimateFor({ surveys, flights: surveys.map((survey) => inRotor(survey, 240)) });
  expect(step.sample).toMatchObject({ total: 60, km2Seconds: 1800 });
});

test('counts only the watches that were timing the species, and asks about one timed off the list', async () => {
  const surveys = [[RAVEN], [RAVEN], [KITE], []].map((targetSpecies, day) =>
    watch(`2026-05-1${day}`, 1, { targetSpecies }),
  );
  expect((await estimateFor({ surveys, flights: [inRotor(surveys[2], 60)] })).step.sample.km2Seconds).toBe(
    7200,
  );

  const flights = surveys.map((survey) => inRotor(survey, 60));
  expect((await estimateFor({ surveys, flights })).estimate).toBe('watchedSince');
  const { step } = await estimateFor(
    { surveys, flights },
    { bird: { watchedSince: Date.parse('2026-05-11') } },
  );
  expect(step.sample).toMatchObject({ total: 180, km2Seconds: 10_800 });
});

test('shares out a band that the rotor cuts, and gives a range for an open one', async () => {
  const { species, estimate, step } = await estimateFor({
    surveys: [may],
    flights: [
      flight(may, [
        [0, 40, 50],
        [40, 160, 30],
        [160, null, 20],
      ]),
    ],
  });
  expect(step.rotorShare).toEqual([expect.closeTo(0.4, 12), expect.closeTo(0.6, 12)]);
  expect(headlineOf(species, estimate).figure).toBe('0.52 – 0.78');
  expect(cautionsOf(species, estimate).join()).toMatch(/open-ended band 160\+ m.*cuts 0–40 m/);
  expect(sideBySideTable(species).note).toMatch(/^A range is not an interval/);
});

test('keeps seconds with no height in the density', async () => {
  const heightless = flight(may, [[null, null, 100]]);
  const { step } = await estimateFor({
    surveys: [may],
    flights: [
      heightless,
      flight(may, [
        [0, 32, 60],
        [32, 168, 20],
      ]),
    ],
  });
  expect(step).toMatchObject({ perKm2: 180 / 3600, rotorShare: [0.25, 0.25] });
  expect((await estimateFor({ surveys: [may], flights: [heightless] })).step.rotorShare).toEqual([0, 1]);
});

test('asks for what is missing, and gives no headline until conduct is confirmed', async () => {
  const given = { surveys: [may], flights: [inRotor(may, 18)] };
  expect((await estimateFor(given, { scenarios: [] })).estimate).toBe('scenario');
  expect((await estimateFor(given, { bird: { speedMs: null } })).estimate).toBe('measurements');
  const { species, estimate } = await estimateFor(given, { bird: { conduct: null } });
  expect(headlineOf(species, estimate)).toBeNull();
  expect(avoidanceRow(species, estimate).map(({ rate, figure }) => `${rate} ${figure}`)).toEqual([
    '95% 1.2',
    '98% 0.47',
    '99% 0.23',
    '99.5% 0.12',
    '99.8% 0.047',
  ]);
});

test('takes a typed density, with no survey at all', async () => {
  const density = { perKm2: { breeding: 1050 / 486_000 }, rotorPercent: { s: 30 }, source: 'Invented' };
  const { estimate } = await estimateFor({}, { bird: { density } });
  expect(estimate.mean).toMatchObject({ months: [3, 4, 5, 6, 7], transits: { interval: null } });
  expect(estimate.mean.transits.count[0]).toBeCloseTo(50.821287, 6);
  expect((await estimateFor({ vantagePoints: [] }, { bird: { density } })).estimate).toBe('latitude');
  expect((await estimateFor({}, { bird: { density: { ...density, rotorPercent: {} } } })).estimate).toBe(
    'rotorShare',
  );
});

test('gives no density to a species that was only tallied', async () => {
  const tallies = [{ ...inRotor(may, 1), at: may.startedAt }];
  const { collisions, activity } = await resultsFor(
    { surveys: [may], tallies },
    { scenarios: [aScenario()], birds: [BIRD] },
  );
  expect([collisions.length, activity[0].passages.tallied.birds]).toEqual([0, 1]);
});
