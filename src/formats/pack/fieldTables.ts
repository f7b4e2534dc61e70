import type { Position } from '../../domain/geo';
import { roundTo } from '../../domain/numbers';
import { formatIso } from '../../domain/time';
import { TIME } from '../columns';
import { dataTable, mapBatches, type DataTable } from '../dataTable';
import { effortTable } from '../effortTable';
import type { FieldData } from '../fieldData';
import { layersOf, pointLayer, type Layer } from '../gis/layers';
import { flightBandTable, surveyColumns, tallyTable, weatherTable } from '../watchTables';
import type { BareRecord, Edition } from './edition';

/** So that a table's totals are still those of the results. */
function endingWith(table: DataTable, records: readonly BareRecord[]): DataTable {
  const names = table.columns.map(([name]) => name);
  return {
    ...table,
    about:
      records.length > 0
        ? `${table.about}. Withheld ones come last, with no survey, time or place`
        : table.about,
    async *rows() {
      yield* table.rows();
      yield records.map((record) => names.map((name) => record[name] ?? null));
    },
  };
}

function placeTable({ name, about, columns, features }: Layer): DataTable {
  return {
    name,
    about,
    columns: [...columns, ['lat', 'double', 'WGS84 degrees'], ['lon', 'double', 'WGS84 degrees']],
    rows: mapBatches(features, (batch) =>
      batch.map(({ cells, coordinates }) => {
        const { lat, lon } = coordinates as Position;
        return [...cells, roundTo(lat, 7), roundTo(lon, 7)];
      }),
    ),
  };
}

function exclusionTable(data: FieldData): DataTable {
  const rows = data.surveys.flatMap(({ id, offsetMin, exclusions }) =>
    exclusions.map(({ span, reason }) => ({
      surveyId: id,
      reason,
      span: span?.map((at) => formatIso({ at, offsetMin })),
    })),
  );
  return dataTable(
    'exclusions',
    'One survey, or stretch of one, that is left out of the analysis',
    () => [rows],
    [
      ...surveyColumns(data),
      ['from', 'string', `Blank for the whole survey. ${TIME}`, ({ span }) => span?.[0]],
      ['to', 'string', `Blank for the whole survey. ${TIME}`, ({ span }) => span?.[1]],
      ['reason', 'string', 'As given', ({ reason }) => reason],
    ],
  );
}

/** What was recorded, whether or not it counts. */
export function fieldTables({ data, withheld, made }: Edition): DataTable[] {
  const points = pointLayer(data);
  const { turbines, vantagePoints } = data.site;
  const places = [turbines.length > 0 && 'turbines', vantagePoints.length > 0 && 'vantage_points'];
  return [
    effortTable(data, made.at),
    exclusionTable(data),
    endingWith(
      { ...points, rows: mapBatches(points.features, (batch) => batch.map(({ cells }) => cells)) },
      withheld.points,
    ),
    ...(data.surveys.some(({ kind }) => kind === 'watch')
      ? [
          endingWith(flightBandTable(data), withheld.flights),
          endingWith(tallyTable(data), withheld.tallies),
          weatherTable(data),
        ]
      : []),
    ...layersOf(data)
      .filter(({ name }) => places.includes(name))
      .map(placeTable),
  ];
}
