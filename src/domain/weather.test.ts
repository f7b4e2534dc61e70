import { aWatch, T0 } from '../testing/fixtures';
import { HOUR_MS } from './time';
import { nextWeather, whenWeatherWasDue } from './weather';
import { salvageWeather } from './weatherForm';

const noteAt = (hours) => nextWeather('note', 'watch', { at: T0 + hours * HOUR_MS, offsetMin: 120 });

test('a note from paper is offered the first hour that has none, never in a break or past the end', () => {
  const [whole] = aWatch().periods;
  const periods = [
    { ...whole, endedAt: T0 + 1.5 * HOUR_MS },
    { ...whole, startedAt: T0 + 2.25 * HOUR_MS },
  ];
  const offered = [[], [0], [0, 1], [0, 1, 2.25], [1], [0, 2.25]].map((hours) =>
    whenWeatherWasDue(periods, hours.map(noteAt)),
  );
  expect(offered.map(({ at }) => (at - T0) / HOUR_MS)).toEqual([0, 1, 2.25, 3, 0, 1]);
});

test('a form left for a bird keeps every reading but the half-typed one', () => {
  const blank = {
    time: '08:00',
    windFrom: null,
    windBeaufort: null,
    cloudOktas: null,
    rain: null,
    visibilityKm: '',
    temperatureC: '-',
  };
  expect(salvageWeather(noteAt(0), blank)).toBeNull();
  expect(salvageWeather(noteAt(0), { ...blank, windBeaufort: 0, visibilityKm: '2,5' })).toEqual({
    ...noteAt(0),
    windBeaufort: 0,
    visibilityKm: 2.5,
  });
});
