import { array, assert, integer, property, record } from 'fast-check';

import { distanceM, positionAt } from '../domain/geo';
import { contains, sector } from '../domain/shapes';
import { clipperFor } from './clip';

const CENTRE = { lat: 56.25, lon: -3.5 };
const [[disc], [hole], [island]] = [
  sector(CENTRE, 0, 360, 1000),
  sector(CENTRE, 0, 360, 250),
  sector(positionAt(CENTRE, 45, 1700), 90, 200, 400),
].map(({ coordinates }) => coordinates[0]);
const ground = { type: 'MultiPolygon', coordinates: [[disc, hole], [island]] };
const shareOf = clipperFor(ground);

test.each([0, 90, 135])(
  'counts what lies inside the outline and outside its holes, on a bearing of %d°',
  (deg) => {
    expect(shareOf([positionAt(CENTRE, deg, 2000), positionAt(CENTRE, deg + 180, 2000)])).toBeCloseTo(
      1500 / 4000,
      3,
    );
  },
);

test('counts a line wholly inside as exactly one, and one on no ground as nothing', () => {
  const line = [10, 10, 40, 80].map((deg) => positionAt(CENTRE, deg, 600));
  expect([shareOf(line), shareOf(line.slice(0, 2))]).toEqual([1, 1]);
  expect(clipperFor({ type: 'MultiPolygon', coordinates: [] })(line)).toBe(0);
});

test('agrees with sampling each line in small steps', () => {
  const position = record({ deg: integer({ min: 0, max: 359 }), m: integer({ min: 1, max: 2500 }) }).map(
    ({ deg, m }) => positionAt(CENTRE, deg, m),
  );
  assert(
    property(array(position, { minLength: 1, maxLength: 4 }), (rest) => {
      const line = [CENTRE, ...rest];
      let [inside, all] = [0, 0];
      rest.forEach((to, index) => {
        const from = line[index];
        const stepM = distanceM(from, to) / 400;
        for (let along = 0.5 / 400; along < 1; along += 1 / 400) {
          all += stepM;
          if (
            contains(ground, {
              lat: from.lat + (to.lat - from.lat) * along,
              lon: from.lon + (to.lon - from.lon) * along,
            })
          )
            inside += stepM;
        }
      });
      expect(shareOf(line)).toBeCloseTo(inside / all, 2);
    }),
    { seed: 7, numRuns: 40 },
  );
});
