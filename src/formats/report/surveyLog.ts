import { nameOfRoute } from '../../analysis/effort';
import { effortCells } from '../../analysis/present/effort';
import { NONE, type Table } from '../../analysis/present/table';
import { byId, groupBy } from '../../domain/collections';
import { compassPoint } from '../../domain/direction';
import { formatSpan, type Survey } from '../../domain/survey';
import { describeWeather } from '../../domain/weather';
import type { Context } from './context';
import { markup, type Markup } from './markup';

function transectWeather({ weather, windDirDeg, windSpeedMs }: Survey): string {
  const wind = [windDirDeg !== null && compassPoint(windDirDeg), windSpeedMs !== null && `${windSpeedMs} m/s`]
    .filter(Boolean)
    .join(' ');
  return [wind && `wind ${wind}`, weather].filter(Boolean).join(' · ');
}

/** Every survey, with the effort of it that counts. */
export function* surveyLog({ results: { evidence, stints }, table }: Context): Generator<Markup> {
  const stintsOf = groupBy(stints, ({ survey }) => survey.id);
  const notesOf = groupBy(evidence.weather, ({ surveyId }) => surveyId);
  const pointOf = byId(evidence.site.vantagePoints);
  const rowsOf = (
    kind: Survey['kind'],
    cellsOf: (survey: Survey, effort: string[]) => string[],
  ): Table['rows'] =>
    evidence.surveys
      .filter((survey) => survey.kind === kind)
      .map((survey) => ({
        cells: [formatSpan(survey), ...cellsOf(survey, effortCells(stintsOf.get(survey.id) ?? []))].map(
          (cell) => cell || NONE,
        ),
      }));
  const log = (given: Table): Markup =>
    markup`<div class="log small">${table({ ...given, wordColumns: 4, note: 'Effort is what counts: without breaks, and without whatever was left out.' })}</div>`;

  yield log({
    title: 'Watches',
    columns: ['Date and time', 'From', 'Observer', 'First weather note', 'Hours'],
    rows: rowsOf('watch', ({ id, vantagePointId, observer }, [hours = '']) => [
      pointOf.get(vantagePointId)?.name ?? '',
      observer,
      (notesOf.get(id) ?? []).slice(0, 1).map(describeWeather).join(),
      hours,
    ]),
  });
  yield log({
    title: 'Transects',
    columns: ['Date and time', 'Route', 'Observer', 'Weather', 'Hours', 'km'],
    rows: rowsOf('transect', (survey, counted) => [
      `${nameOfRoute(survey.route)}, ${survey.travel}`,
      survey.observer,
      transectWeather(survey),
      ...counted,
    ]),
  });
}
