import { HOUR_MS } from '../domain/time';
import { T0 } from '../testing/fixtures';
import { onDeviceClock } from './deviceClock';

/** Each delivery is the second at which it comes, then the seconds of its fixes. */
function secondsOf(deliveries, clockErrorMs = 0) {
  const convert = onDeviceClock();
  const start = T0 + clockErrorMs;
  return deliveries
    .flatMap(([now, ...taken]) =>
      convert(
        taken.map((second) => ({ at: T0 + second * 1000 })),
        start + now * 1000,
      ),
    )
    .map(({ at }) => (at - start) / 1000);
}

const live = (...seconds) => seconds.map((second) => [second, second]);

test('with a right clock, fixes keep their times, however late or often they come', () => {
  const deliveries = [
    [0, -600],
    [10, -600],
    [11, 10],
    [300, 20, 30],
    [300, 40],
    [301, 50],
    [302, 301],
  ];
  expect(secondsOf(deliveries)).toEqual([-600, -600, 10, 20, 30, 40, 50, 301]);
});

test('a slow clock is allowed for at once, in a late batch too', () => {
  expect(secondsOf([...live(0, 1), [300, 20, 30], ...live(301)], -HOUR_MS)).toEqual([0, 1, 20, 30, 301]);
});

test('a fast clock is allowed for once the fixes have kept pace with it', () => {
  expect(secondsOf([...live(0, 5, 6), [300, 20]], HOUR_MS)).toEqual([-3600, 5, 6, 20]);
});

test('a clock that is put right is followed', () => {
  expect(secondsOf([[-3600, 0], ...live(1)])).toEqual([-3600, 1]);
});
