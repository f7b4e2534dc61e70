import * as fc from 'fast-check';

import { formatIso } from '../domain/time';
import { degrees, plainNumber } from './columns';

const SEEDED = { seed: 1, numRuns: 2000 };

test('a coordinate has its seven decimals, with no zero at the end', () => {
  const units = fc.tuple(fc.integer({ min: -1.8e9, max: 1.8e9 }), fc.constantFrom(1, 10, 1000, 1e7));
  fc.assert(
    fc.property(units, ([count, step]) => {
      const value = (count - (count % step)) / 1e7;
      const expected = value.toFixed(7).replace(/\.?0+$/, '');
      expect([plainNumber(value), degrees(value + 3e-8), degrees(value - 3e-8)]).toEqual([
        expected,
        expected,
        expected,
      ]);
    }),
    SEEDED,
  );
});

test('other numbers keep their digits, and have no exponent', () => {
  expect([0, 1234.5, 0.123456789, -2.5e-9, 1e-7].map(plainNumber).join(' ')).toBe(
    '0 1234.5 0.123456789 -0.0000000025 0.0000001',
  );
});

test('a time reads back as its second, whatever was written before it', () => {
  const moments = fc.record({
    at: fc.integer({ min: -4e6, max: 4e6 }).map((ms) => Date.UTC(2027, 0) + ms),
    offsetMin: fc.constantFrom(0, 30, 345, -210),
  });
  fc.assert(
    fc.property(moments, (moment) => {
      expect(Date.parse(formatIso(moment))).toBe(moment.at - (moment.at % 1000));
    }),
    SEEDED,
  );
});
