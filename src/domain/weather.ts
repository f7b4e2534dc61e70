import type { Period, Timing } from './survey';
import { HOUR_MS, type Moment } from './time';

export const WINDS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW', 'variable'] as const;
export const RAINS = ['none', 'drizzle', 'showers', 'rain', 'heavy rain', 'snow'] as const;

/** A note made this near to a time counts for it. */
export const WEATHER_SLACK_MS = HOUR_MS / 2;

/** Whatever was not noted is null. */
export interface Weather extends Moment {
  id: string;
  surveyId: string;
  windFrom: (typeof WINDS)[number] | null;
  windBeaufort: number | null;
  cloudOktas: number | null;
  rain: (typeof RAINS)[number] | null;
  visibilityKm: number | null;
  temperatureC: number | null;
}

const UNKNOWN = {
  windFrom: null,
  windBeaufort: null,
  cloudOktas: null,
  rain: null,
  visibilityKm: null,
  temperatureC: null,
};

/** A new note starts as a copy of the last. */
export function nextWeather(
  id: string,
  surveyId: string,
  { at, offsetMin }: Moment,
  last?: Weather,
): Weather {
  return { ...UNKNOWN, ...last, id, surveyId, at, offsetMin };
}

/** At the start, and then each hour. */
export function isWeatherDue(last: Weather | undefined, nowMs: number): boolean {
  return !last || nowMs - last.at >= HOUR_MS;
}

/** When a note that is typed in afterwards was due: the first hour that has none, as near as there was effort. */
export function whenWeatherWasDue(periods: readonly Period[], notes: readonly Weather[]): Moment {
  function withinEffort(dueAt: number): Moment {
    const period = periods.find(({ endedAt }) => dueAt <= (endedAt ?? Infinity)) ?? periods.at(-1);
    const { startedAt = dueAt, endedAt = null, startOffsetMin = 0 } = period ?? {};
    return { at: Math.min(Math.max(dueAt, startedAt), endedAt ?? Infinity), offsetMin: startOffsetMin };
  }
  return notes.reduce(
    (due, { at }) => (at <= due.at + WEATHER_SLACK_MS ? withinEffort(at + HOUR_MS) : due),
    withinEffort(0),
  );
}

/** A note stands until the next. The first also stands for the start, if it was made on time. */
export function spanOfWeather(
  note: Weather,
  notes: readonly Weather[],
  watch: Timing,
): [fromMs: number, toMs: number] {
  const opens = note.id === notes[0]?.id && note.at <= watch.startedAt + WEATHER_SLACK_MS;
  return [
    opens ? watch.startedAt : note.at,
    notes.find(({ at }) => at > note.at)?.at ?? watch.finishedAt ?? note.at,
  ];
}

export function describeWeather({
  windFrom,
  windBeaufort,
  cloudOktas,
  rain,
  visibilityKm,
  temperatureC,
}: Weather): string {
  const wind = [windFrom, windBeaufort === null ? null : `force ${windBeaufort}`].filter(Boolean).join(' ');
  return [
    wind && `wind ${wind}`,
    cloudOktas !== null && `cloud ${cloudOktas}/8`,
    rain === 'none' ? 'dry' : rain,
    visibilityKm !== null && `visibility ${visibilityKm} km`,
    temperatureC !== null && `${temperatureC} °C`,
  ]
    .filter(Boolean)
    .join(' · ');
}
