import { groupBy } from '../../domain/collections';
import { groupDigits } from '../../domain/numbers';
import { formatExcluded, nameSurvey, TRAVEL_MODES } from '../../domain/survey';
import { nameOfMonth } from '../calendar';
import { effortOf, nameOfRoute, routeMonths, transectsIn, watchesIn } from '../effort';
import type { Stint } from '../ledger';
import type { Results, Summary } from '../results';
import { formatHours, NONE, type Table } from './table';

export interface SeasonHours {
  name: string;
  /** Each list has one figure for each vantage point. */
  hours: number[];
  byMonth: { month: number; hours: number[] }[];
}

/** From the first season watched to the last. */
export function watchedSeasons({ stints, views, years }: Summary): SeasonHours[] {
  const watches = watchesIn(stints);
  const byMonth = groupBy(watches, ({ month }) => month);
  function hoursIn(months: number[]): number[] {
    const byView = groupBy(
      months.flatMap((month) => byMonth.get(month) ?? []),
      ({ view }) => view,
    );
    return views.map((view) => effortOf(byView.get(view) ?? []).hours);
  }
  const [first = Infinity, last = -Infinity] = [watches[0]?.month, watches.at(-1)?.month];
  return years
    .flatMap(({ seasons }) => seasons)
    .filter(({ months }) => months.some((month) => first <= month && month <= last))
    .map(({ name, months }) => ({
      name,
      hours: hoursIn(months),
      byMonth: months.map((month) => ({ month, hours: hoursIn([month]) })),
    }));
}

/** Rounded down, so that a target that was missed never reads as met. */
export const againstTarget = (hours: number, targetHours: number): string =>
  formatHours(hours < targetHours ? Math.min(hours, targetHours - 0.1) : hours);

export function watchHoursTable(results: Results): Table {
  const { targetHours } = results.project;
  return {
    title: 'Hours watched',
    columns: ['Period', ...results.views.map(({ point }) => point.name), 'Target'],
    rows: watchedSeasons(results).flatMap(({ name, hours, byMonth }) => [
      ...byMonth.map((each) => ({
        cells: [nameOfMonth(each.month), ...each.hours.map((some) => (some ? formatHours(some) : NONE)), ''],
      })),
      {
        strong: true,
        cells: [name, ...hours.map((some) => againstTarget(some, targetHours)), String(targetHours)],
      },
    ]),
    note: 'A dash is a month not surveyed. The target is for each vantage point.',
  };
}

export function effortCells(stints: readonly Stint[]): string[] {
  const { hours, km } = effortOf(stints);
  return [formatHours(hours), km === null ? NONE : groupDigits(km.toFixed(1))];
}

/** A strong row for each route, over a row for each of its months. */
export function routeRows(stints: readonly Stint[], cellsOf: (some: Stint[]) => string[]): Table['rows'] {
  const routes = groupBy(routeMonths(stints), ({ route, travel }) => `${route.toLowerCase()}\n${travel}`);
  return [...routes.values()].flatMap((months) => [
    ...months.slice(0, 1).map(({ route, travel }) => ({
      strong: true,
      cells: [`${nameOfRoute(route)}, ${travel}`, ...cellsOf(months.flatMap((each) => each.stints))],
    })),
    ...months.map((each) => ({ cells: [nameOfMonth(each.month), ...cellsOf(each.stints)] })),
  ]);
}

export function transectEffortTable({ stints }: Summary): Table {
  const cellsOf = (some: Stint[]): string[] => [
    groupDigits(effortOf(some).surveyCount),
    ...effortCells(some),
  ];
  const totals = TRAVEL_MODES.flatMap((travel) => {
    const all = transectsIn(stints, travel);
    return all.length > 0 ? { strong: true, cells: [`All ${travel}`, ...cellsOf(all)] } : [];
  });
  return {
    title: 'Transect effort',
    columns: ['Route and month', 'Visits', 'Hours', 'km'],
    rows: [...routeRows(stints, cellsOf), ...totals],
  };
}

/** Whatever is in no figure, and why. */
export function leftOutTable({ evidence }: Summary): Table {
  return {
    title: 'Left out of the analysis',
    columns: ['Survey', 'Part', 'Reason'],
    wordColumns: 3,
    rows: evidence.surveys.flatMap((survey) =>
      (survey.status === 'active' ? [{ span: null, reason: 'Not finished yet' }] : survey.exclusions).map(
        (exclusion) => ({
          cells: [nameSurvey(survey), formatExcluded(exclusion, survey), exclusion.reason],
        }),
      ),
    ),
  };
}
