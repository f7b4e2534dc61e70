import { NO_ZONE_COLOUR, ZONE_COLOURS, type Zone } from '../domain/bands';
import { zoneOfFlight, type Flight } from '../domain/flight';
import type { Position } from '../domain/geo';
import { titleOf, zoneOfRecord } from '../domain/observation';
import { Blocks } from './blocks';
import type { Bytes } from './chunks';
import { COLUMNS, degrees, plainNumber, POINT, POINT_CELLS, type PointRow } from './columns';
import { cellReader, headingsOf, type Cell, type Column, type Heading } from './dataTable';
import { sharedCells, type FieldData } from './fieldData';
import { rowText, rowWriters, type Field } from './rowWriter';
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

const textOf = (value: Cell): string | null =>
  typeof value === 'number' ? plainNumber(value) : value ? escape(value) : null;

/** HTML for the balloon, where escaping `>` also keeps `]]>` out. */
const descriptionOf = (columns: readonly Heading[]): Field[] =>
  columns.map(([name], index) => ({ index, before: `${name}: `, after: '<br>' }));

const attributesOf = (columns: readonly Heading[]): Field[] =>
  columns.map(([name], index) => ({ index, before: `<SimpleData name="${name}">`, after: '</SimpleData>' }));

/** What stands before a placemark's own fields, in its description and among its attributes. */
type Lead = [string, string];

function leadOf(schemaId: string, shared: readonly Heading[] = [], cells: Cell[] = []): Lead {
  return [
    `<description><![CDATA[${rowText(textOf, descriptionOf(shared), cells)}`,
    `<ExtendedData><SchemaData schemaUrl="#${schemaId}">${rowText(textOf, attributesOf(shared), cells)}`,
  ];
}

const END = '</Placemark>\n';

/** A placemark's name must not be blank. */
function placemarkWriter(
  out: Blocks,
  columns: readonly Heading[],
  writerOf = rowWriters(textOf),
): (name: string, zone: Zone | null, lead: Lead, cells: readonly Cell[], geometry: string) => void {
  const lookWriter = rowWriters(textOf);
  const title = lookWriter([{ index: 0, before: '<Placemark><name>', after: '</name>' }]);
  const style = lookWriter([{ index: 1, before: ']]></description><styleUrl>#', after: '</styleUrl>' }]);
  const [description, attributes] = [writerOf(descriptionOf(columns)), writerOf(attributesOf(columns))];
  return (name, zone, lead, cells, geometry) => {
    const looks = [name, zone ?? 'none'];
    // Apart, since its × would make the encoder take twice as long over the rest.
    out.add(title(looks));
    out.add(
      `${lead[0]}${description(cells)}${style(looks)}${lead[1]}${attributes(cells)}</SchemaData></ExtendedData>${geometry}${END}`,
    );
  };
}

const lineString = (line: readonly Position[]): string =>
  `<LineString><tessellate>1</tessellate><coordinates>${line.map(({ lon, lat }) => `${degrees(lon)},${degrees(lat)}`).join(' ')}</coordinates></LineString>`;

async function* surveyFolders(out: Blocks, data: FieldData): AsyncGenerator<Bytes> {
  const writerOf = rowWriters(textOf);
  const placemark = placemarkWriter(out, COLUMNS.slice(-POINT_CELLS), writerOf);
  const place = writerOf([
    { index: POINT.lon, before: '<Point><coordinates>' },
    { index: POINT.lat, before: ',', after: '</coordinates></Point>' },
  ]);
  for (const survey of data.surveys) {
    if (survey.kind === 'watch' && survey.pointCount === 0) continue;
    const lead = leadOf('points', COLUMNS.slice(0, -POINT_CELLS), sharedCells(data, survey));
    const write = (row: PointRow): void => {
      const bird = {
        scientificName: row[POINT.scientificName],
        commonName: row[POINT.commonName],
        count: row[POINT.count],
      };
      const band = { bandMinM: row[POINT.bandMinM], bandMaxM: row[POINT.bandMaxM] };
      placemark(titleOf(bird), zoneOfRecord(band, data.project), lead, row, place(row));
    };
    out.add(`<Folder><name>${escape(survey.name)}</name>\n`);
    for await (const rows of data.points(survey)) {
      rows.forEach(write);
      yield* out.takeFilled();
    }
    for (const [index, line] of (await data.track(survey)).entries())
      out.add(
        `<Placemark><name>Track segment ${index + 1}</name><styleUrl>#track</styleUrl>${lineString(line)}${END}`,
      );
    out.add('</Folder>\n');
    yield* out.takeFilled();
  }
}

async function* flightFolder(out: Blocks, data: FieldData, columns: Column<Flight>[]): AsyncGenerator<Bytes> {
  const [cellsOf, lead] = [cellReader(columns), leadOf('flights')];
  const placemark = placemarkWriter(out, headingsOf(columns));
  out.add('<Folder><name>Flights</name>\n');
  for await (const flights of data.flights()) {
    for (const flight of flights) {
      placemark(
        flight.speciesId ? titleOf(flight) : 'Flight',
        zoneOfFlight(flight, data.project),
        lead,
        cellsOf(flight),
        flight.line.length > 1 ? lineString(flight.line) : '',
      );
    }
    yield* out.takeFilled();
  }
  out.add('</Folder>\n');
}

/** A folder for each survey, with its points and track, and one for all the flights. */
export async function* writeKml(data: FieldData, title = data.project.name): AsyncGenerator<Bytes> {
  const hasFlights = data.surveys.some(({ flightCount }) => flightCount > 0);
  const [out, columns] = [new Blocks(), flightLineColumns(data)];
  out.add(
    `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${escape(title)}</name>\n${STYLES}${schema('points', COLUMNS)}${hasFlights ? schema('flights', headingsOf(columns)) : ''}`,
  );
  yield* surveyFolders(out, data);
  if (hasFlights) yield* flightFolder(out, data, columns);
  out.add('</Document></kml>\n');
  yield out.takeAll();
}
