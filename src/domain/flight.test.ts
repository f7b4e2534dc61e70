import * as fc from 'fast-check';

import { aFlight, aProject, aWatch, T0 } from '../testing/fixtures';
import { finerBands } from './bands';
import { durationS, ended, gapsIn, newFlight, stillFollowed, tapped, zoneOfFlight } from './flight';
import { flightSchema, flightValues, latestEndOf, lostAtSchema } from './flightForm';
import { bandChoices } from './recordForm';

const { bands } = aProject();
const [above, rotor, below] = bandChoices(bands);
const START = newFlight('flight', 'watch', { at: T0, offsetMin: 120 });
const flown = (taps, endMs) =>
  ended(
    taps.reduce((flight, [ms, band]) => tapped(flight, band, T0 + ms), START),
    T0 + endMs,
  );

test('the time before the first tap belongs to the first band chosen', () => {
  const flight = flown(
    [
      [4000, below],
      [30_000, rotor],
      [90_000, below],
    ],
    100_000,
  );
  expect(flight.bandTimes).toEqual([
    { band: below, seconds: 40 },
    { band: rotor, seconds: 60 },
  ]);
  expect(zoneOfFlight(flight, aProject())).toBe('rotor');
});

test('band seconds always sum to the duration, even if the clock jumps back', () => {
  const ms = fc.integer({ min: -60_000, max: 900_000 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(ms, fc.constantFrom(above, rotor, below)), { maxLength: 40 }),
      ms,
      fc.boolean(),
      (taps, endMs, inOrder) => {
        const flight = flown(inOrder ? taps.sort(([a], [b]) => a - b) : taps, endMs);
        expect(durationS(flight)).toBe(Math.round((flight.endedAt - flight.startedAt) / 1000));
        expect(flight.bandTimes.every(({ seconds }) => Number.isInteger(seconds) && seconds >= 0)).toBe(true);
      },
    ),
    { seed: 5, numRuns: 1000 },
  );
});

test('a clock set back by an hour in mid-flight takes no seconds away', () => {
  const back = T0 - 3_600_000;
  const before = stillFollowed(tapped(START, below, T0 + 2000), T0 + 30_000);
  const after = tapped(stillFollowed(before, back + 30_000), rotor, back + 40_000);
  expect(ended(after, back + 100_000)).toMatchObject({
    startedAt: back,
    bandTimes: [{ seconds: 40 }, { seconds: 60 }],
  });
});

test('a flight ended with no height keeps its time, and says what it lacks', () => {
  expect(flown([], 12_000).bandTimes).toEqual([{ band: null, seconds: 12 }]);
  expect(gapsIn(flown([], 12_000))).toEqual(['species', 'height', 'line']);
});

test('finer bands part at the rotor’s tips, and cover every height', () => {
  expect(finerBands(aProject()).map(({ label }) => label)).toEqual([
    '0–20 m',
    '20–40 m',
    '40–100 m',
    '100–160 m',
    '160–210 m',
    '210+ m',
  ]);
  expect(finerBands({ hubHeightM: 59, rotorDiameterM: 82 }).map(({ minM }) => minM)).toEqual([
    0, 18, 45, 75, 100, 150,
  ]);
});

describe('the flight form', () => {
  const flight = aFlight({ startedAt: T0 + 600_400 });
  const periods = [
    { ...aWatch().periods[0], endedAt: T0 + 3_600_000 },
    { ...aWatch().periods[0], startedAt: T0 + 5_400_000 },
  ];
  const submit = (changes, seconds = ['', '60', '']) =>
    flightSchema(flight, periods, null).safeParse({
      ...flightValues(flight, bands),
      times: [above, rotor, below].map((band, index) => ({ band, seconds: seconds[index] })),
      ...changes,
    });

  test('leaves untouched times as they were taken', () => expect(submit({}).data).toEqual(flight));

  test('takes the species of a flight whose height is not known', () => {
    const unplaced = { ...flight, bandTimes: [{ band: null, seconds: 60 }] };
    expect(flightSchema(unplaced, periods, null).parse(flightValues(unplaced, bands))).toEqual(unplaced);
  });

  test('moves the end with corrected seconds', () => {
    expect(submit({ start: '0945' }, ['', '45', '30']).data).toMatchObject({
      startedAt: T0 + 105 * 60_000,
      endedAt: T0 + 105 * 60_000 + 75_000,
    });
  });

  test.each([
    [{ start: '09:15' }, undefined, /outside the watch, or in a break/],
    [{ start: '08:59:30' }, undefined, /into a break/],
    [{}, ['', '', ''], /at least one band/],
    [{}, ['', '2.5', ''], /whole seconds/],
  ])('refuses %j %j', (changes, seconds, cause) =>
    expect(submit(changes, seconds).error.issues[0].message).toMatch(cause),
  );
});

test('an interrupted flight can end only between its last tap and now', () => {
  const schema = lostAtSchema(tapped(START, rotor, T0 + 20_000), T0 + 300_000);
  expect(['080010', '08:01', '0806'].map((time) => schema.safeParse({ time }).data?.time)).toEqual([
    undefined,
    T0 + 60_000,
    undefined,
  ]);
});

test('a day after the battery died, a time just before the last tap does not make a flight of 24 hours', () => {
  const flight = tapped(START, rotor, T0 + 20_000);
  const [period] = aWatch().periods;
  const latestMs = latestEndOf(flight, [{ ...period, endedAt: null }], T0 + 30 * 3_600_000);
  expect(lostAtSchema(flight, latestMs).safeParse({ time: '0800' }).error.issues[0].message).toBe(
    'It must be between 08:00:20 and 09:00:20.',
  );
  expect(latestEndOf(flight, [{ ...period, endedAt: T0 + 90_000 }], T0 + 300_000)).toBe(T0 + 90_000);
});
