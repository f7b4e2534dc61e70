import { NO_ZONE_COLOUR, ZONE_COLOURS, type Turbine } from '../domain/bands';
import type { Position } from '../domain/geo';
import { titleOf, zoneOfRecord } from '../domain/observation';
import { COLUMNS, plainNumber, POINT_CELLS, type PointRow, type TransectTable } from './columns';

export interface MappedTransect extends TransectTable {
  segments: () => Promise<Position[][]>;
}

/** Markup, and the characters that XML forbids outright: one of those makes the whole file unreadable. */
const SPECIAL = /[&<>\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/;
const EVERY_SPECIAL = new RegExp(SPECIAL, 'g');
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

function escape(text: string): string {
  return SPECIAL.test(text) ? text.replace(EVERY_SPECIAL, (character) => ENTITIES[character] ?? ' ') : text;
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
        `<Style id="${id}"><IconStyle><color>${kmlColour(hex)}</color></IconStyle><BalloonStyle><text>$[description]</text></BalloonStyle></Style>\n`,
    )
    .join('') + '<Style id="track"><LineStyle><color>ff00d4ff</color><width>3</width></LineStyle></Style>\n';

const SCHEMA = `<Schema name="points" id="points">${COLUMNS.map(([name, type]) => `<SimpleField name="${name}" type="${type}"/>`).join('')}</Schema>\n`;
const LINE_STARTS = COLUMNS.map(([name]) => `${name}: `);
const DATA_STARTS = COLUMNS.map(([name]) => `<SimpleData name="${name}">`);

interface Fields {
  /** HTML inside CDATA, where escaping `>` also keeps `]]>` out. */
  description: string;
  data: string;
}

function withCells(
  { description, data }: Fields,
  cells: readonly (string | number | null)[],
  firstColumn: number,
  count: number,
): Fields {
  for (let index = 0; index < count; index++) {
    const value = cells[index];
    if (value === null || value === undefined || value === '') continue;
    const text = typeof value === 'number' ? plainNumber(value) : escape(value);
    description += `${LINE_STARTS[firstColumn + index]}${text}<br>`;
    data += `${DATA_STARTS[firstColumn + index]}${text}</SimpleData>`;
  }
  return { description, data };
}

function placemark(row: PointRow, shared: Fields, turbine: Turbine): string {
  const [, scientificName, commonName, count, lat, lon] = row;
  const { description, data } = withCells(shared, row, COLUMNS.length - POINT_CELLS, POINT_CELLS);
  const zone = zoneOfRecord({ bandMinM: row[15], bandMaxM: row[16] }, turbine) ?? 'none';
  return `<Placemark><name>${escape(titleOf({ commonName, scientificName, count }))}</name><description><![CDATA[${description}]]></description><styleUrl>#${zone}</styleUrl><ExtendedData><SchemaData schemaUrl="#points">${data}</SchemaData></ExtendedData><Point><coordinates>${plainNumber(lon)},${plainNumber(lat)}</coordinates></Point></Placemark>\n`;
}

/** A folder for each transect, with a line for each segment and a placemark for each point. */
export async function* writeKml(
  project: Turbine & { name: string },
  transects: AsyncIterable<MappedTransect>,
): AsyncGenerator<string> {
  yield `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${escape(project.name)}</name>\n${STYLES}${SCHEMA}`;
  for await (const { cells, points, segments } of transects) {
    yield `<Folder><name>${escape(cells[2])}</name>\n`;
    const shared = withCells({ description: '', data: '' }, cells, 0, cells.length);
    for await (const rows of points) yield rows.map((row) => placemark(row, shared, project)).join('');
    const lines = (await segments()).filter((segment) => segment.length > 1);
    for (const [index, line] of lines.entries()) {
      yield `<Placemark><name>Track segment ${index + 1}</name><styleUrl>#track</styleUrl><LineString><tessellate>1</tessellate><coordinates>${line.map(lonLat).join(' ')}</coordinates></LineString></Placemark>\n`;
    }
    yield '</Folder>\n';
  }
  yield '</Document></kml>\n';
}
