import { groupBy } from '../domain/collections';
import { sumOf } from '../domain/numbers';
import type { Survey } from '../domain/survey';
import { HOUR_MS, MINUTE_MS } from '../domain/time';
import type { Stint } from './ledger';
import { overlapMs } from './spans';

export interface Effort {
  surveyCount: number;
  hours: number;
  /** Null if none of them has a length. */
  km: number | null;
}

export function effortOf(stints: readonly Stint[]): Effort {
  return {
    surveyCount: new Set(stints.map(({ survey }) => survey)).size,
    hours: sumOf(stints, ({ seconds }) => seconds) / 3600,
    km: sumOf(stints, ({ km }) => km ?? 0) || null,
  };
}

export const watchesIn = (stints: readonly Stint[]): Stint[] =>
  stints.filter(({ survey }) => survey.kind === 'watch');

export const transectsIn = (stints: readonly Stint[], travel?: Survey['travel']): Stint[] =>
  stints.filter(({ survey }) => survey.kind === 'transect' && (!travel || survey.travel === travel));

/** Hours of effort in each of the 24 hours of the surveyor's clock. */
export function hoursByTimeOfDay(stints: readonly Stint[]): number[] {
  const hours = new Array<number>(24).fill(0);
  for (const span of stints.flatMap(({ spans }) => spans)) {
    const midnight = span.date - span.offsetMin * MINUTE_MS;
    for (
      let hour = Math.floor((span.fromMs - midnight) / HOUR_MS);
      midnight + hour * HOUR_MS < span.toMs;
      hour++
    ) {
      const fromMs = midnight + hour * HOUR_MS;
      hours[hour] = (hours[hour] ?? 0) + overlapMs([span], fromMs, fromMs + HOUR_MS) / HOUR_MS;
    }
  }
  return hours;
}

export const nameOfRoute = (route: string): string => route || 'No route';

export interface RouteMonth extends Pick<Survey, 'route' | 'travel'> {
  month: number;
  stints: Stint[];
}

/** Transects by route and month. Walked and driven ones are never pooled. */
export function routeMonths(stints: readonly Stint[]): RouteMonth[] {
  const groups = groupBy(
    transectsIn(stints),
    ({ survey, month }) => `${survey.route.toLowerCase()}\n${survey.travel}\n${month}`,
  );
  return [...groups]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, some]) =>
      some
        .slice(0, 1)
        .map(({ survey: { route, travel }, month }) => ({ route, travel, month, stints: some })),
    );
}
