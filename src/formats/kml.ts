import { NO_ZONE_COLOUR, ZONE_COLOURS, type Turbine } from '../domain/bands';
import { zoneOfFlight, type Flight } from '../domain/flight';
import type { Position } from '../domain/geo';
import { titleOf, zoneOfRecord } from '../domain/observation';
import { COLUMNS, plainNumber, POINT_CELLS, type PointRow, type TransectTable } from './columns';
import type { Cell, DataTable } from './dataTable';
import { escape } from './xml';

export interface MappedTransect extends TransectTable {
  segments: () => Promise<Position[][]>;
}

const lonLat = ({ lon, lat }: Position): string =>
  `${plainNumber(Number(lon.toFixed(7)))},${plainNumber(Number(lat.toFixed(7)))}`;

/** KML writes a colour as alpha, blue, green, red. */
const kmlColour = (hex: string): string =>
  `ff${hex.slice(5)}${hex.slice(3, 5)}${hex.slice(1, 3)}`.toLowerCase();

/** The balloon shows only the description: its default heading would read a name as HTML. */
const STYLES =
  Object.entries({ ...ZONE_COLOURS, none: NO_ZONE_COLOUR })
    .map(
      ([id, hex]) =>
        `<Style id="${id}"><IconStyle><color>${kmlColour(hex)}</color></IconStyle><LineStyle><color>${kmlColour(hex)}</color><width>3</width></LineStyle><BalloonStyle><text>$[description]</text></BalloonStyle></Style>\n`,
    )
    .join('') + '<Style id="track"><LineStyle><color>ff00d4ff</color><width>3</width></LineStyle></Style>\n';

function schemaOf(id: string, columns: readonly (readonly string[])[]) {
  return {
    xml: `<Schema name="${id}" id="${id}">${columns.map(([name, type]) => `<SimpleField name="${name}" type="${type}"/>`).join('')}</Schema>\n`,
    lineStarts: columns.map(([name]) => `${name}: `),
    dataStarts: columns.map(([name]) => `<SimpleData name="${name}">`),
  };
}

const POINTS = schemaOf('points', COLUMNS);

interface Fields {
  /** HTML inside CDATA, where escaping `>` also keeps `]]>` out. */
  description: string;
  data: string;
}

const NO_FIELDS: Fields = { description: '', data: '' };

function withCells(
  { lineStarts, dataStarts }: typeof POINTS,
  { description, data }: Fields,
  cells: readonly Cell[],
  firstColumn: number,
  count: number,
): Fields {
  for (let index = 0; index < count; index++) {
    const value = cells[index];
    if (value === null || value === undefined || value === '') continue;
    const text = typeof value === 'number' ? plainNumber(value) : escape(value);
    description += `${lineStarts[firstColumn + index]}${text}<br>`;
    data += `${dataStarts[firstColumn + index]}${text}</SimpleData>`;
  }
  return { description, data };
}

function placemark(
  name: string,
  style: string,
  schema: string,
  { description, data }: Fields,
  geometry: string,
): string {
  return `<Placemark><name>${escape(name)}</name><description><![CDATA[${description}]]></description><styleUrl>#${style}</styleUrl><ExtendedData><SchemaData schemaUrl="#${schema}">${data}</SchemaData></ExtendedData>${geometry}</Placemark>\n`;
}

const lineString = (line: readonly Position[]): string =>
  `<LineString><tessellate>1</tessellate><coordinates>${line.map(lonLat).join(' ')}</coordinates></LineString>`;

function pointMark(row: PointRow, shared: Fields, turbine: Turbine): string {
  const [, scientificName, commonName, count, lat, lon] = row;
  const fields = withCells(POINTS, shared, row, COLUMNS.length - POINT_CELLS, POINT_CELLS);
  const zone = zoneOfRecord({ bandMinM: row[15], bandMaxM: row[16] }, turbine) ?? 'none';
  return placemark(
    titleOf({ commonName, scientificName, count }),
    zone,
    'points',
    fields,
    `<Point><coordinates>${plainNumber(lon)},${plainNumber(lat)}</coordinates></Point>`,
  );
}

/** A folder for each survey, with its points and track, and one for all the flights. `table` has a row for each of those. */
export async function* writeKml(
  project: Turbine & { name: string },
  transects: AsyncIterable<MappedTransect>,
  flights: readonly Flight[],
  table: DataTable,
): AsyncGenerator<string> {
  const flightSchema = schemaOf('flights', table.columns);
  yield `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${escape(project.name)}</name>\n${STYLES}${POINTS.xml}${flights.length > 0 ? flightSchema.xml : ''}`;
  for await (const { cells, points, segments } of transects) {
    yield `<Folder><name>${escape(cells[2])}</name>\n`;
    const shared = withCells(POINTS, NO_FIELDS, cells, 0, cells.length);
    for await (const rows of points) yield rows.map((row) => pointMark(row, shared, project)).join('');
    const lines = (await segments()).filter((segment) => segment.length > 1);
    for (const [index, line] of lines.entries()) {
      yield `<Placemark><name>Track segment ${index + 1}</name><styleUrl>#track</styleUrl>${lineString(line)}</Placemark>\n`;
    }
    yield '</Folder>\n';
  }
  if (flights.length > 0) {
    const marks = flights.map((flight, index) => {
      const fields = withCells(flightSchema, NO_FIELDS, table.rows[index] ?? [], 0, table.columns.length);
      const name = flight.speciesId ? titleOf(flight) : 'Flight';
      return placemark(
        name,
        zoneOfFlight(flight, project) ?? 'none',
        'flights',
        fields,
        flight.line.length > 1 ? lineString(flight.line) : '',
      );
    });
    yield `<Folder><name>Flights</name>\n${marks.join('')}</Folder>\n`;
  }
  yield '</Document></kml>\n';
}
