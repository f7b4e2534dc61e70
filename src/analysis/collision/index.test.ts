// The figures in cases.json were computed with stochLAB 1.1.2. Its inputs are invented, and are no species' measurements.
import { estimateCollisions } from '.';
import reference from './cases.json';
import { daylightHours } from './daylight';

function expectWithin(tolerance, found, expected) {
  const [ours, theirs] = [[found].flat(), [expected].flat()];
  expect(ours).toHaveLength(theirs.length);
  theirs.forEach((value, index) =>
    expect(Math.abs(ours[index] - value)).toBeLessThanOrEqual(tolerance * value),
  );
}

const { inputs: harrier } = reference.cases[0];

test.each([
  ...reference.cases.map((each) => ({ ...each, tolerance: 1e-9 })),
  ...reference.publishedExamples.map((each) => ({ ...each, tolerance: 1e-6 })),
])('matches the reference for $label', ({ inputs, outputs, tolerance }) => {
  const found = estimateCollisions(inputs);
  for (const [name, expected] of Object.entries(outputs)) expectWithin(tolerance, found[name], expected);
});

test.each(reference.dayLength)('has the daylight of latitude $latitudeDeg', ({ latitudeDeg, dayHours }) => {
  daylightHours(latitudeDeg).forEach((hours, month) => {
    expect(hours).toBeGreaterThanOrEqual(0);
    if (dayHours[month] !== null) expectWithin(1e-9, hours, dayHours[month]);
  });
});

test('has polar night and midnight sun at 70° N', () => {
  const { dayHours, nightHours, collisionsByMonth, collisionsPerYear } = estimateCollisions({
    ...harrier,
    latitudeDeg: 70,
  });
  expect([dayHours[11], collisionsByMonth[11], dayHours[5], nightHours[5]]).toEqual([0, 0, 720, 0]);
  expect(collisionsPerYear).toBeGreaterThan(0);
});

test.each([
  [{ rotorRpm: undefined }, 'rotorRpm'],
  [{ avoidanceRate: 98 }, 'avoidanceRate'],
  [{ flightSpeedMs: NaN }, 'flightSpeedMs'],
  [{ densityPerKm2: [1, 2] }, 'densityPerKm2'],
  [{ largeArrayCorrection: true, windFarmWidthKm: undefined }, 'windFarmWidthKm'],
])('names the input that it cannot use: %o', (changes, name) => {
  expect(() => estimateCollisions({ ...harrier, ...changes })).toThrow(name);
});
