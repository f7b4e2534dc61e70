import { NO_ZONE_COLOUR, ZONE_COLOURS, type Turbine, type Zone } from '../domain/bands';
import { zoneOfFlight } from '../domain/flight';
import type { Position } from '../domain/geo';
import { titleOf, zoneOfRecord } from '../domain/observation';
import { COLUMNS, degrees, plainNumber, POINT, POINT_CELLS, type PointRow } from './columns';
import { cellReader, headingsOf, type Heading } from './dataTable';
import { sharedCells, type FieldData } from './fieldData';
import { rowWriter } from './rowWriter';
import { flightLineColumns } from './watchTables';
import { escape } from './xml';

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

function schema(id: string, columns: readonly Heading[]): string {
  const fields = columns.map(([name, type]) => `<SimpleField name="${name}" type="${type}"/>`);
  return `<Schema name="${id}" id="${id}">${fields.join('')}</Schema>\n`;
}

/** A row's cells twice over: as HTML for the balloon, where escaping `>` also keeps `]]>` out, and as attributes. */
function fieldWriters(columns: readonly Heading[]) {
  const between = (starts: string[], end: string) =>
    rowWriter(columns.length, (value, index) =>
      value === null || value === ''
        ? ''
        : starts[index] + (typeof value === 'number' ? plainNumber(value) : escape(value)) + end,
    );
  return {
    description: between(
      columns.map(([name]) => `${name}: `),
      '<br>',
    ),
    attributes: between(
      columns.map(([name]) => `<SimpleData name="${name}">`),
      '</SimpleData>',
    ),
  };
}

function placemark(
  name: string,
  zone: Zone | null,
  schemaId: string,
  description: string,
  attributes: string,
  geometry: string,
): string {
  return `<Placemark><name>${escape(name)}</name><description><![CDATA[${description}]]></description><styleUrl>#${zone ?? 'none'}</styleUrl><ExtendedData><SchemaData schemaUrl="#${schemaId}">${attributes}</SchemaData></ExtendedData>${geometry}</Placemark>\n`;
}

const lineString = (line: readonly Position[]): string =>
  `<LineString><tessellate>1</tessellate><coordinates>${line.map(({ lon, lat }) => `${degrees(lon)},${degrees(lat)}`).join(' ')}</coordinates></LineString>`;

export const zoneOfRow = (row: PointRow, turbine: Turbine): Zone | null =>
  zoneOfRecord({ bandMinM: row[POINT.bandMinM], bandMaxM: row[POINT.bandMaxM] }, turbine);

async function* surveyFolders(data: FieldData): AsyncGenerator<string> {
  const [shared, own] = [
    fieldWriters(COLUMNS.slice(0, -POINT_CELLS)),
    fieldWriters(COLUMNS.slice(-POINT_CELLS)),
  ];
  for (const survey of data.surveys) {
    if (survey.kind === 'watch' && survey.pointCount === 0) continue;
    const cells = sharedCells(data, survey);
    const [description, attributes] = [shared.description(cells), shared.attributes(cells)];
    const mark = (row: PointRow): string =>
      placemark(
        titleOf({
          scientificName: row[POINT.scientificName],
          commonName: row[POINT.commonName],
          count: row[POINT.count],
        }),
        zoneOfRow(row, data.project),
        'points',
        description + own.description(row),
        attributes + own.attributes(row),
        `<Point><coordinates>${plainNumber(row[POINT.lon])},${plainNumber(row[POINT.lat])}</coordinates></Point>`,
      );
    yield `<Folder><name>${escape(survey.name)}</name>\n`;
    for await (const rows of data.points(survey)) yield rows.map(mark).join('');
    for (const [index, line] of (await data.track(survey)).entries())
      yield `<Placemark><name>Track segment ${index + 1}</name><styleUrl>#track</styleUrl>${lineString(line)}</Placemark>\n`;
    yield '</Folder>\n';
  }
}

/** A folder for each survey, with its points and track, and one for all the flights. */
export async function* writeKml(data: FieldData, title = data.project.name): AsyncGenerator<string> {
  const { project, surveys } = data;
  const hasFlights = surveys.some(({ flightCount }) => flightCount > 0);
  const columns = flightLineColumns(data);
  yield `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${escape(title)}</name>\n${STYLES}${schema('points', COLUMNS)}${hasFlights ? schema('flights', headingsOf(columns)) : ''}`;
  yield* surveyFolders(data);
  if (hasFlights) {
    const [cellsOf, { description, attributes }] = [cellReader(columns), fieldWriters(headingsOf(columns))];
    yield '<Folder><name>Flights</name>\n';
    for await (const flights of data.flights()) {
      const marks = flights.map((flight) => {
        const cells = cellsOf(flight);
        return placemark(
          flight.speciesId ? titleOf(flight) : 'Flight',
          zoneOfFlight(flight, project),
          'flights',
          description(cells),
          attributes(cells),
          flight.line.length > 1 ? lineString(flight.line) : '',
        );
      });
      yield marks.join('');
    }
    yield '</Folder>\n';
  }
  yield '</Document></kml>\n';
}
