import { byId } from '../domain/collections';
import type { CountedSurvey } from '../domain/findings';
import { roundTo, sumOf } from '../domain/numbers';
import { speciesName } from '../domain/species/ref';
import { effortMs, endOf, formatExcluded, startOf } from '../domain/survey';
import { formatIso } from '../domain/time';
import { visibleKm2 } from '../domain/vantagePoint';
import { TIME } from './columns';
import { dataTable, type Column, type DataTable } from './dataTable';
import type { FieldData } from './fieldData';
import { surveyColumns } from './watchTables';

function effortVerdicts({ counted }: FieldData): Column<CountedSurvey>[] {
  if (!counted) return [];
  return [
    [
      'counted_hours',
      'double',
      'The effort that is in the results',
      ({ id }) => roundTo(counted.effort.get(id)?.hours ?? 0, 8),
    ],
    [
      'counted_km',
      'double',
      'The length that is in the results',
      ({ id }) => roundTo(counted.effort.get(id)?.km ?? 0, 6) || null,
    ],
  ];
}

/** A survey that is still running counts up to `nowMs`. */
export function effortTable(data: FieldData, nowMs: number): DataTable {
  const pointOf = byId(data.site.vantagePoints);
  const rows = data.surveys.map((survey) => ({
    ...survey,
    surveyId: survey.id,
    end: endOf(survey),
    point: pointOf.get(survey.vantagePointId),
  }));
  const effortS = ({ periods }: CountedSurvey): number => Math.round(effortMs(periods, nowMs) / 1000);
  return dataTable('effort', 'One survey, whether or not it found birds', () => [rows], [
    ...surveyColumns(data),
    ['kind', 'string', 'transect or watch', (row) => row.kind],
    ['started_at', 'string', TIME, (row) => formatIso(startOf(row))],
    ['finished_at', 'string', 'Blank while it is active', ({ end }) => end && formatIso(end)],
    ['effort_s', 'int', 'Seconds of survey, without breaks', effortS],
    [
      'break_s',
      'int',
      'Seconds of pauses and breaks',
      (row) =>
        Math.round(
          sumOf(
            row.periods.map(
              ({ startedAt }, index) => startedAt - (row.periods[index - 1]?.endedAt ?? startedAt),
            ),
            Number,
          ) / 1000,
        ),
    ],
    ['route', 'string', 'Of a transect', (row) => row.route],
    ['travel', 'string', 'Of a transect: walked or driven', (row) => (row.point ? null : row.travel)],
    [
      'length_m',
      'int',
      'Of a transect: as typed, or else of its track',
      (row) => Math.round(row.typedLengthM ?? row.trackM ?? 0) || null,
    ],
    [
      'viewshed_km2',
      'double',
      'Of a watch: the ground in view',
      ({ point }) => point && roundTo(visibleKm2(point.viewshed), 4),
    ],
    [
      'target_species',
      'string',
      'Of a watch: those it was timing',
      (row) => row.point && (row.targetSpecies.map(speciesName).join('; ') || 'all'),
    ],
    ['points', 'int', 'Point records', (row) => row.pointCount],
    ['flights', 'int', 'Timed flights', (row) => row.flightCount],
    ['weather', 'string', 'Of a transect, as noted', (row) => row.weather],
    ['wind_from_deg', 'int', 'Of a transect', (row) => row.windDirDeg],
    ['wind_ms', 'double', 'Of a transect, in metres a second', (row) => row.windSpeedMs],
    [
      'excluded',
      'string',
      'Each part that is left out of the analysis, and why',
      (row) => row.exclusions.map((each) => `${formatExcluded(each, row)}: ${each.reason}`).join('; '),
    ],
    ...effortVerdicts(data),
  ]);
}
