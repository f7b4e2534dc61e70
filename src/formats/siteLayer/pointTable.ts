import type { Feature, Point } from 'geojson';

import { gridOf } from '../../domain/grids';
import { LEAD_ROWS, readTable, wordsOf, type Row } from '../table';
import { parseDegrees, parseMetres } from './coordinates';
import { frameOf, inDegrees, type RawLayer } from './types';

/** The pairs of headings that give a position, the surest first. */
const AXES = [
  {
    x: /\b(lon|long|lng|longitude|longitud|lange|langengrad|dlugosc|xlong)\b/,
    y: /\b(lat|latitude|latitud|breite|breitengrad|szerokosc|ylat)\b/,
    degrees: true,
    parse: (text: string) => parseDegrees(text) ?? parseMetres(text, { mayBeDegrees: false }),
  },
  {
    x: /\b(eastings?|east|rechtswert|ostwert|ost|este)\b|^e$/,
    y: /\b(northings?|north|hochwert|nordwert|nord|norte)\b|^n$/,
    degrees: false,
    parse: (text: string) => parseMetres(text, { mayBeDegrees: false }),
  },
  {
    x: /\b(x|xcoord|xutm|utmx)\b/,
    y: /\b(y|ycoord|yutm|utmy)\b/,
    degrees: false,
    parse: (text: string) => parseMetres(text, { mayBeDegrees: true }),
  },
];

function findHeader(rows: Row[]): { at: number; axes: (typeof AXES)[number]; columns: number[] } {
  const found = rows.slice(0, LEAD_ROWS).flatMap(({ cells }, at) => {
    const headings = cells.map(wordsOf);
    return AXES.flatMap((axes) => {
      const columns = [axes.x, axes.y].map((name) => headings.findIndex((heading) => name.test(heading)));
      return columns.includes(-1) || columns[0] === columns[1] ? [] : [{ at, axes, columns }];
    });
  });
  const [first] = found;
  if (!first)
    throw new Error(
      'No columns hold positions. Head two “Latitude” and “Longitude”, or “Easting” and “Northing”.',
    );
  // A sheet may have both pairs, and leave one empty.
  const isFilled = ({ at, columns }: typeof first): boolean =>
    rows.slice(at + 1).some(({ cells }) => columns.every((column) => cells[column]));
  return found.filter(({ at }) => at === first.at).find(isFilled) ?? first;
}

/** The grid is known only if the title or header gives one EPSG code. */
function inMetres(features: RawLayer['features'], lead: Row[]): RawLayer {
  const words = lead.flatMap(({ cells }) => cells).join(' ');
  const codes = new Set(words.match(/EPSG\W{0,2}\d{4,5}/gi)?.map((code) => Number(code.replace(/\D/g, ''))));
  const named = codes.size === 1 ? gridOf([...codes][0]) : undefined;
  return {
    features,
    frame: named
      ? frameOf(named)
      : 'The file has eastings and northings, but does not say which grid they are in.',
  };
}

const TOTAL = /^(total|sum|summe|mean|average)\W*$/i;
const OLDER_DATUM = /ED.?50|OSGB|NAD.?27|DHDN|NTF|EPSG\W{0,2}(?!4326|4258)\d+/i;

export function readPointTable(bytes: Uint8Array, encoding: string): RawLayer {
  const rows = readTable(bytes, encoding);
  const { at, axes, columns } = findHeader(rows);
  const header = rows[at]?.cells ?? [];

  function toFeature({ number, cells }: Row): Feature<Point | null> {
    const properties = Object.fromEntries(header.map((heading, index) => [heading, cells[index] ?? '']));
    const texts = columns.map((column) => cells[column] ?? '');
    if (texts.every((text) => !text)) return { type: 'Feature', properties, geometry: null };
    // Unquoted decimal commas split a number in two, and each half would pass for a coordinate.
    if (cells.slice(header.length).some(Boolean))
      throw new Error(
        `Row ${number} has more cells than the header. Look for a comma inside a number or name.`,
      );
    const coordinates = texts.map((text, axis) => {
      const value = axes.parse(text);
      if (value !== null) return value;
      throw new Error(
        `Row ${number} has “${text.slice(0, 40)}” for ${header[columns[axis] ?? 0]}, which is not a coordinate.`,
      );
    });
    return { type: 'Feature', properties, geometry: { type: 'Point', coordinates } };
  }

  const body = rows
    .slice(at + 1)
    .filter(({ cells }) => cells.join() !== header.join() && !TOTAL.test(cells[0] ?? ''));
  const features = body.map(toFeature);
  if (!axes.degrees) return inMetres(features, rows.slice(0, at + 1));
  const older = OLDER_DATUM.exec(columns.map((column) => header[column]).join(' '))?.[0];
  return older
    ? { features, frame: `The file’s latitudes are on ${older}, not WGS84.` }
    : inDegrees(features);
}
