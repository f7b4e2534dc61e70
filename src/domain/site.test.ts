import { LAYOUT } from '../testing/siteFiles';
import { positionAt } from './geo';
import { byName, nextName } from './names';
import { tileServerSchema } from './settings';
import { areaKm2, contains } from './shapes';
import { analysisAreaOf, nearestTurbine } from './site';
import { vantagePointSchema, viewshedValues } from './siteForms';
import { viewshedOf, visibleKm2 } from './vantagePoint';

const HERE = { lat: 56.25, lon: -3.5 };

test('ground near two turbines counts once in the buffer', () => {
  const turbines = [HERE, positionAt(HERE, 90, 500)];
  const buffer = analysisAreaOf({ bufferM: 500 }, { turbines, layers: [] });
  // Two discs, each through the other's middle.
  expect(areaKm2(buffer)).toBeCloseTo(0.25 * ((4 * Math.PI) / 3 + Math.sqrt(3) / 2), 2);
  expect([495, 505].map((metres) => contains(buffer, positionAt(HERE, 270, metres)))).toEqual([true, false]);
});

test('the default viewshed is half a disc of 2 km about its bearing', () => {
  const point = vantagePointSchema.parse({
    name: 'VP1',
    position: HERE,
    ...viewshedValues(),
    bearingDeg: '90',
  });
  expect(visibleKm2(point.viewshed)).toBeCloseTo(6.283, 3);
  expect(areaKm2(viewshedOf(point))).toBeCloseTo(6.283, 2);
  expect([5, 175, 185, 355].map((deg) => contains(viewshedOf(point), positionAt(HERE, deg, 1900)))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('a visible area larger than its arc is refused', () => {
  const { error } = vantagePointSchema.safeParse({
    name: 'VP1',
    position: HERE,
    ...viewshedValues(),
    visibleKm2: '320',
  });
  expect(error.issues[0].message).toMatch(/hectares/);
});

test('finds the nearest turbine, and names and orders new ones', () => {
  expect(nearestTurbine(LAYOUT, positionAt(LAYOUT[1], 0, 80))).toEqual({
    name: 'T2',
    distanceM: expect.closeTo(80),
  });
  expect(nextName('T', [{ name: 'T2' }])).toBe('T3');
  expect([{ name: 'T10' }, { name: 't2' }].sort(byName)).toEqual([{ name: 't2' }, { name: 'T10' }]);
});

test.each([
  ['https://maps.example/{z}/{x}/{y}.png?key=1', true],
  ['', true],
  ['https://maps.example/tiles.png', false],
  ['http://maps.example/{z}/{x}/{y}.png', false],
  ['file:///{z}/{x}/{y}', false],
])('tile address %p', (tileAddress, accepted) => {
  expect(tileServerSchema.safeParse({ tileAddress, tileCredit: '' }).success).toBe(accepted);
});
