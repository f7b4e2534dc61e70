import { fromLonLat, type Position } from '../../domain/geo';
import { roundTo } from '../../domain/numbers';
import type { SiteTurbine } from '../../domain/site';
import { startOf } from '../../domain/survey';
import { formatIso } from '../../domain/time';
import { isArc, viewshedOf, visibleKm2, type Arc, type VantagePoint } from '../../domain/vantagePoint';
import { COLUMNS, POINT, TIME } from '../columns';
import {
  cellReader,
  headingsOf,
  mapBatches,
  type Batches,
  type Cell,
  type Column,
  type DataTable,
} from '../dataTable';
import { sharedCells, type FieldData } from '../fieldData';
import { COUNTED, flightLineColumns, surveyColumns } from '../watchTables';

export type GeometryType = 'Point' | 'LineString' | 'MultiLineString' | 'MultiPolygon';

/** Positions, nested as deep as GeoJSON nests them for the layer's type. */
export type Coordinates = Position | Coordinates[];

export interface Feature {
  cells: readonly Cell[];
  coordinates: Coordinates | null;
}

/** A table whose rows have a place. */
export interface Layer extends Omit<DataTable, 'rows'> {
  type: GeometryType;
  features: Batches<Feature>;
}

function layer<Row>(
  heading: Pick<Layer, 'name' | 'type' | 'about'>,
  rows: Batches<Row>,
  placeOf: (row: Row) => Coordinates | null,
  columns: readonly Column<Row>[],
): Layer {
  const cellsOf = cellReader(columns);
  return {
    ...heading,
    columns: headingsOf(columns),
    features: mapBatches(rows, (batch) =>
      batch.map((row) => ({ cells: cellsOf(row), coordinates: placeOf(row) })),
    ),
  };
}

export function pointLayer(data: FieldData): Layer {
  const { counted } = data;
  return {
    name: 'points',
    type: 'Point',
    about: 'One bird or flock recorded at a point',
    columns: [
      ...COLUMNS,
      ['band_min_m', 'double', 'The band’s bottom, when it was chosen'],
      ['band_max_m', 'double', 'The band’s top. Blank if it had none'],
      ['point_id', 'string', 'Joins the tables and map layers'],
      ['survey_id', 'string', 'Joins the tables'],
      ...(counted ? [COUNTED] : []),
    ],
    async *features() {
      for (const survey of data.surveys) {
        const shared: Cell[] = sharedCells(data, survey);
        for await (const rows of data.points(survey))
          yield rows.map((row) => ({
            cells: shared.concat(row.slice(0, POINT.id + 1), [
              survey.id,
              counted ? Number(counted.ids.has(row[POINT.id])) : null,
            ]),
            coordinates: { lat: row[POINT.lat], lon: row[POINT.lon] },
          }));
      }
    },
  };
}

function trackLayer(data: FieldData): Layer {
  async function* tracks() {
    for (const survey of data.surveys) {
      const lines = await data.track(survey);
      if (lines.length > 0) yield [{ ...survey, surveyId: survey.id, lines }];
    }
  }
  return layer(
    {
      name: 'tracks',
      type: 'MultiLineString',
      about: 'The track of one transect, with a line for each segment',
    },
    tracks,
    ({ lines }) => lines,
    [
      ...surveyColumns(data).filter(([name]) => name !== 'vantage_point'),
      ['started_at', 'string', TIME, (row) => formatIso(startOf(row))],
      ['route', 'string', 'As named', (row) => row.route],
      ['travel', 'string', 'walked or driven', (row) => row.travel],
      [
        'track_m',
        'int',
        'The track’s length, without the wander of the GPS',
        (row) => Math.round(row.trackM ?? 0),
      ],
    ],
  );
}

const arcOf = ({ viewshed }: VantagePoint): Arc | undefined => (isArc(viewshed) ? viewshed : undefined);

const VANTAGE_COLUMNS: Column<VantagePoint>[] = [
  ['vantage_point_id', 'string', 'Joins the map layers', ({ id }) => id],
  ['vantage_point', 'string', 'Its name', ({ name }) => name],
  ['viewshed_km2', 'double', 'The ground in view', ({ viewshed }) => roundTo(visibleKm2(viewshed), 4)],
  [
    'bearing_deg',
    'double',
    'The middle of its arc. Blank for an imported viewshed',
    (point) => arcOf(point)?.bearingDeg,
  ],
  ['width_deg', 'double', 'Of its arc', (point) => arcOf(point)?.widthDeg],
  ['reach_m', 'double', 'Of its arc', (point) => arcOf(point)?.reachM],
];

export function layersOf(data: FieldData): Layer[] {
  const { project, site } = data;
  const itself = (position: Position): Position => position;
  return [
    pointLayer(data),
    layer(
      {
        name: 'flights',
        type: 'LineString',
        about: 'One timed flight. It has no geometry if no line was drawn',
      },
      data.flights,
      ({ line }) => (line.length > 1 ? line : null),
      flightLineColumns(data),
    ),
    trackLayer(data),
    layer(
      { name: 'vantage_points', type: 'Point', about: 'One vantage point' },
      () => [site.vantagePoints],
      itself,
      VANTAGE_COLUMNS,
    ),
    layer(
      { name: 'viewsheds', type: 'MultiPolygon', about: 'The arc or viewshed of one vantage point' },
      () => [site.vantagePoints],
      (point) => viewshedOf(point).coordinates.map((rings) => rings.map((ring) => ring.map(fromLonLat))),
      VANTAGE_COLUMNS,
    ),
    layer<SiteTurbine>(
      { name: 'turbines', type: 'Point', about: 'One turbine' },
      () => [site.turbines],
      itself,
      [
        ['turbine_id', 'string', 'Its id', ({ id }) => id],
        ['turbine', 'string', 'Its name', ({ name }) => name],
        ['hub_height_m', 'double', 'The project’s', () => project.hubHeightM],
        [
          'rotor_diameter_m',
          'double',
          'Its own, or else the project’s',
          (row) => row.rotorDiameterM ?? project.rotorDiameterM,
        ],
      ],
    ),
  ];
}
