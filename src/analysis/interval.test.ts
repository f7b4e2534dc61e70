import { intervalOf, studentT } from './interval';

const termsOf = (pointId, values) => ({
  pointId,
  watchCount: values.length,
  hitCount: values.filter(Boolean).length,
  sum: values.reduce((sum, value) => sum + value, 0),
  sumOfSquares: values.reduce((sum, value) => sum + value ** 2, 0),
});
const around = (sum, variance, t) =>
  [-1, 1].map((side) => expect.closeTo(sum * Math.exp((side * t * Math.sqrt(variance)) / sum), 2));

test.each([
  [2, 4.303],
  [6, 2.447],
  [7, 2.365],
  [10, 2.228],
  [30, 2.042],
  [1000, 1.962],
])("has Student's point for %d degrees of freedom", (degrees, t) =>
  expect(studentT(degrees)).toBeCloseTo(t, 3),
);

test('sums n s² over the vantage points, counting empty watches', () => {
  // 6 × 3.5 and 8 × 8/7; ten watches had the species, at two vantage points.
  expect(
    intervalOf([termsOf('a', [1, 2, 3, 4, 5, 6]), termsOf('b', [2, 2, 2, 2]), termsOf('b', [0, 0, 0, 0])]),
  ).toEqual(around(29, 21 + 64 / 7, 2.306));
});

test('pools the vantage points that have one watch', () => {
  const steady = termsOf('a', Array(10).fill(1));
  expect(intervalOf([steady, termsOf('b', [1]), termsOf('c', [3])])).toEqual(around(14, 4, 2.262));
  expect(intervalOf([steady, termsOf('b', [3])])).toEqual(around(13, 4, 2.262));
});

test('gives none for nine watches with the species', () => {
  expect(intervalOf([termsOf('a', [...Array(9).fill(1), 0, 0])])).toBeNull();
});
