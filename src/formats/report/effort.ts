import { timeOfDayChart } from '../../analysis/present/charts';
import { leftOutTable, transectEffortTable, watchHoursTable } from '../../analysis/present/effort';
import type { Context } from './context';
import { markup, paragraphs, type Markup } from './markup';
import { PRINT } from './svg';

export function* effort({ results, watches, transects, table, figure }: Context): Generator<Markup> {
  yield table(watchHoursTable(results));
  const charts = [
    watches.length > 0 && figure(timeOfDayChart('Hours watched, by time of day', watches, PRINT)),
    transects.length > 0 && figure(timeOfDayChart('Transect hours, by time of day', transects, PRINT)),
  ];
  yield table(transectEffortTable(results));
  yield markup`<div class="pair">${charts}</div>`;
  const leftOut = leftOutTable(results);
  yield leftOut.rows.length > 0 ? table(leftOut) : paragraphs('No survey was left out of the analysis.');
}
