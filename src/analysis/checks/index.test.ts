import { birdInputsOf } from '../../domain/modelInputs';
import { sector } from '../../domain/shapes';
import { MINUTE_MS } from '../../domain/time';
import { nextWeather } from '../../domain/weather';
import { aFlight, anObservation, aSurvey, aVantagePoint, aWatch, T0 } from '../../testing/fixtures';
import { resultsFor } from '../../testing/results';
import { allChecks, findChecks } from '.';

const at = (minutes) => T0 + minutes * MINUTE_MS;
const note = (minutes, changes) => ({
  ...nextWeather(`note-${minutes}`, 'watch', { at: at(minutes), offsetMin: 120 }),
  visibilityKm: 10,
  ...changes,
});
const transect = (changes) =>
  aSurvey({ status: 'finished', finishedAt: at(60), weather: 'Dry', trackM: 3000, ...changes });
const excluding = (from, to) => ({ exclusions: [{ span: [at(from), at(to)], reason: 'Fog' }] });
const across = (lat) => [-3.51, -3.49].map((lon) => ({ lat, lon }));

/** A watch and a transect with nothing wrong. */
const SOUND = {
  surveys: [aWatch(), transect()],
  flights: [aFlight()],
  points: [anObservation()],
  weather: [note(0), note(60), note(125)],
  coverage: [{ surveyId: 'survey', fixCount: 400, lastFixAt: at(60), pieceCount: 1 }],
};

async function checksOf(changes, projectChanges, find = findChecks) {
  const results = await resultsFor({ ...SOUND, ...changes }, projectChanges);
  return find(results, results.project);
}
const found = async (...given) => (await checksOf(...given)).map(({ kind, detail }) => `${kind}: ${detail}`);

const flight = (changes) => ({ flights: [aFlight(changes)] });
const point = (changes) => ({ points: [anObservation(changes)] });
const watch = (changes) => ({ surveys: [aWatch(changes), transect()] });
const walk = (changes) => ({ surveys: [aWatch(), transect(changes)], coverage: [] });
const track = (changes) => ({ coverage: [{ ...SOUND.coverage[0], ...changes }] });
const secondPoint = (changes) => ({ points: [anObservation(), anObservation({ id: 'other', ...changes })] });
const secondFlight = (changes) => ({ flights: [aFlight(), aFlight({ id: 'other', ...changes })] });
const secondView = (changes) => ({
  vantagePoints: [aVantagePoint(), aVantagePoint({ id: 'other', name: 'VP2', ...changes })],
});
const TYPED = { speciesId: 'name:bop', scientificName: '', commonName: 'BOP' };
const HARRIER = { key: 2, scientificName: 'Circus cyaneus', commonName: 'Hen Harrier' };

test.each([
  ['conflict: Its details', { undecided: [{ id: 'watch', surveyId: 'watch', title: '' }] }],
  ['conflict: Turbine T1', { undecided: [{ id: 't1', surveyId: null, title: 'Turbine T1' }] }],
  [
    'draft: Sighting at 08:05',
    { unsaved: [{ id: 'parked', surveyId: 'survey', at: at(5), offsetMin: 120, form: 'sighting' }] },
  ],
  [
    'draft: Changes to the flight at 08:10',
    {
      ...flight({ line: [] }),
      unsaved: [{ id: 'flight', surveyId: 'watch', at: at(10), offsetMin: 120, form: 'flight' }],
    },
  ],
  ['no-end: Red Kite ×1 at 08:10', flight({ endedAt: null, bandTimes: [], line: [] })],
  ['no-species: Flight at 08:10', flight({ speciesId: '', scientificName: '', commonName: '' })],
  ['no-height: Red Kite ×1 at 08:10', flight({ bandTimes: [{ band: null, seconds: 9 }] })],
  ['no-line: Red Kite ×1 at 08:10', flight({ line: [] })],
  ['outside-watch: Red Kite ×1 at 07:50', flight({ startedAt: at(-10) })],
  ['outside-watch: Red Kite ×1 at 10:59', flight({ startedAt: at(179.5) })],
  ['outside-viewshed: Red Kite ×1 at 08:10 has 100% of its line outside', flight({ line: across(56.24) })],
  [
    'outside-viewshed: Red Kite ×1 at 08:10 has 75% of its line outside',
    flight({ line: [56.235, 56.255].map((lat) => ({ lat, lon: -3.501 })) }),
  ],
  ['off-list: Red Kite, 1 flight', watch({ targetSpecies: [HARRIER] })],
  ['height: Red Kite ×1 at 08:00 is at 160 m, in the band 40–160 m', point({ heightM: 160 })],
  ['typed-name: “BOP”, 1 record', point(TYPED)],
  [
    'typed-name: “BOP”, 2 records',
    {
      ...flight(TYPED),
      tallies: [
        { ...TYPED, speciesKey: null, id: 'tally', surveyId: 'watch', at: T0, offsetMin: 120, count: 2 },
      ],
    },
  ],
  ['duplicate: Red Kite ×1 at 08:00 was saved twice', secondPoint({ observedAt: T0 + 4000 })],
  [
    'duplicate: Red Kite ×1 at 08:00 is also in Transect 1',
    secondPoint({ surveyId: 'watch', observedAt: T0 + 40_000, lat: 56.2505, directionDeg: 90 }),
  ],
  ['duplicate: Red Kite ×1 at 08:10 was timed twice', secondFlight({ startedAt: at(10) + 300 })],
  [
    'two-places: Its observer was also on VP1 watch for 1:00 h',
    { surveys: [aWatch({ observer: 'A. B' }), transect({ observer: 'a b' })] },
  ],
  ['length: It lasted under 13 minutes', watch({ finishedAt: at(12) })],
  ['length: It ran 3:00 h with no break', watch({ plannedMin: 60 })],
  ['length: It lasted 14:00 h', walk({ finishedAt: at(840) })],
  ['length: 30.0 km walked in 1:00 h', walk({ trackM: 30_000 })],
  ['length: 300.0 km driven in 1:00 h', walk({ travel: 'driven', typedLengthM: 300_000 })],
  ['length: It was still active when its file was made, so 3:00 h is a guess', watch({ endGuessed: true })],
  ['track: It has no track', walk({ trackM: null })],
  ['track: Its track stops 0:25 h before its end', track({ lastFixAt: at(35) })],
  ['track: Its track has 2 gaps', track({ pieceCount: 3 })],
  ['track: Its track has few fixes for its time', track({ fixCount: 100 })],
  [
    'visibility: Visibility at 09:00 was 500 m of 2.0 km',
    { weather: [note(0), note(60, { visibilityKm: 0.5 }), note(120)] },
  ],
  ['weather: No weather was noted', { weather: [] }],
  ['weather: No weather was noted for 2:00 h', { weather: [note(0), note(120)] }],
  ['weather: No weather was noted', walk({ weather: '' })],
  ['twin: VP1 and VP2 have the same place', secondView({ lat: 56.2503 })],
  ['twin: VP1 and vp 1 have the same name', secondView({ name: 'vp 1', lat: 56.3 })],
])('finds %s, and nothing else', async (expected, changes) =>
  expect(await found(changes)).toEqual([expected]),
);

test.each([
  ['sound surveys', {}],
  ['a height on its band’s lower limit', point({ heightM: 40 })],
  ['a height in the open top band', point({ heightM: 900, bandMinM: 160, bandMaxM: null })],
  ['Same again, half a minute on', secondPoint({ observedAt: T0 + 30_000 })],
  ['two birds at once that fly different ways', secondPoint({ directionDeg: 90 })],
  ['two flocks at once of different sizes', secondFlight({ count: 4 })],
  [
    'one observer going straight on to the next survey',
    {
      surveys: [
        aWatch({ observer: 'A' }),
        transect({ observer: 'A', startedAt: at(179.5), finishedAt: at(240) }),
      ],
      coverage: [],
    },
  ],
  ['a drive of 30 km in an hour', walk({ trackM: 30_000, travel: 'driven' })],
  ['a typed length in place of a track', walk({ trackM: null, typedLengthM: 3000 })],
  ['a transect with only a calm noted', walk({ weather: '', windSpeedMs: 0 })],
  ['vantage points back to back', secondView({ viewshed: { ...aVantagePoint().viewshed, bearingDeg: 180 } })],
  [
    'a survey that is still running',
    { ...watch({ status: 'active', finishedAt: null }), ...flight({ endedAt: null }) },
  ],
  [
    'an excluded survey',
    { ...watch({ exclusions: [{ span: null, reason: 'Fog' }] }), ...flight({ line: [] }), weather: [] },
  ],
  [
    'an excluded stretch',
    {
      ...watch(excluding(0, 100)),
      ...flight({ line: [] }),
      weather: [note(0, { visibilityKm: 0.2 }), note(120)],
    },
  ],
])('finds nothing in %s', async (_case, changes) => expect(await found(changes)).toEqual([]));

test('a flight in the viewshed that misses the analysis area is in order', async () => {
  const turbines = [
    { id: 't1', projectId: 'project', name: 'T1', lat: 56.265, lon: -3.5, rotorDiameterM: null },
  ];
  const project = { analysisArea: { bufferM: 200 } };
  expect(await found({ turbines }, project)).toEqual([]);
  expect(await checksOf({ turbines, ...flight({ line: across(56.24) }) }, project)).toMatchObject([
    { kind: 'outside-viewshed' },
  ]);
});

test('an imported viewshed reaches as far as its farthest corner', async () => {
  const seeing = (reachM) => ({
    vantagePoints: [aVantagePoint({ viewshed: sector(aVantagePoint(), 0, 180, reachM) })],
    weather: [note(0, { visibilityKm: 2 }), note(60), note(120)],
  });
  expect(await found(seeing(2030))).toEqual([]);
  expect(await found(seeing(3000))).toEqual(['visibility: Visibility at 08:00 was 2.0 km of 3.0 km']);
});

test('saying since when a species was watched for puts it on the list', async () => {
  const kite = { key: null, scientificName: 'Milvus milvus', commonName: 'Red Kite' };
  const birds = [{ ...birdInputsOf([], kite), watchedSince: Date.UTC(2027, 4, 1) }];
  expect(await found(watch({ targetSpecies: [HARRIER] }), { birds })).toEqual([]);
});

test('a watch typed in twice is a duplicate, not an observer in two places', async () => {
  const surveys = ['watch', 'again'].map((id) => aWatch({ id, observer: 'A' }));
  expect(await found({ surveys, points: [] })).toEqual([
    'duplicate: It shares its vantage point with VP1 watch for 3:00 h',
    'weather: No weather was noted',
  ]);
});

test('a check names its survey, date and record, and leads to that record', async () => {
  const checks = await checksOf({
    weather: [],
    flights: [aFlight({ line: [], notes: 'Nest' }), aFlight({ id: 'late', startedAt: at(30), line: [] })],
  });
  expect(checks[0]).toMatchObject({
    title: 'Flight with no line',
    message: 'VP1 watch, 12 May 2027: Red Kite ×1 at 08:10',
    remedy: { in: 'watch', id: 'watch', open: 'flight' },
  });
  expect(checks.map(({ kind }) => kind)).toEqual(['no-line', 'no-line', 'weather']);
});

test('an acceptance holds until the facts change', async () => {
  const [{ id, surveyId }] = await checksOf(point({ heightM: 170 }));
  expect(surveyId).toBe('survey');
  const accepted = { ...walk({ acceptedChecks: [id] }), ...point({ heightM: 170 }) };
  expect(await checksOf(accepted)).toEqual([]);
  expect(await checksOf(accepted, {}, allChecks)).toMatchObject([{ id, accepted: true }]);
  expect(await checksOf({ ...accepted, ...point({ heightM: 1700 }) })).toHaveLength(1);
});
