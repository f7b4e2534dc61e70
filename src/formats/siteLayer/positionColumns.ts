import type { Geometry } from 'geojson';

import { wordsOf, type Row } from '../table';
import { parseDegrees, parseGridReference, parseMetres, parseWellKnownText } from './coordinates';

/** One way in which a table gives its positions. */
export interface Locator {
  columns: number[];
  system: 'degrees' | 'british' | 'unstated';
  read(row: Row): Geometry;
}

type Axis = 0 | 1;

const LONGITUDE = /\b(lon|long|lng|longitude|longitud|lange|laenge|langengrad|dlugosc|xlong)\b/;
const LATITUDE = /\b(lat|latitude|latitud|breite|breitengrad|szerokosc|ylat)\b/;
const EASTING = /\b(eastings?|east|rechtswert|ostwert|ost|este)\b|^e( m)?$/;
const NORTHING = /\b(northings?|north|hochwert|nordwert|nord|norte)\b|^n( m)?$/;
/** The headings of columns that carry on the angle before them. */
const CONTINUED =
  /\b(min|minutes?|minuten|sec|seconds?|sek\w*|n ?s|e ?w|hemi\w*)\b|^(lat|lon)\w* (dir\w*|ref)$/;
const NEGATIVE = [/\b(w|west)\b/, /\b(s|south)\b/] as const;
const POSITIVE = [/\b(e|east)\b/, /\b(n|north|d m s)\b/] as const;
const OTHER_AXIS = [/^[NS]|[NS]$/, /^[EW]|[EW]$/] as const;

/** Every way that this header offers, the surest first. */
export function locatorsIn(header: string[]): Locator[] {
  const headings = header.map(wordsOf);

  function refuse({ number, cells }: Row, column: number, why = 'is not a coordinate'): never {
    const text = cells[column]?.slice(0, 40);
    throw new Error(
      text
        ? `Row ${number} has “${text}” for ${header[column]}, which ${why}.`
        : `Row ${number} has nothing for ${header[column]}.`,
    );
  }

  function degreesAt(row: Row, column: number, axis: Axis): number | null {
    const heading = headings[column] ?? '';
    let text = row.cells[column] ?? '';
    const other = axis === 0 ? LATITUDE : LONGITUDE;
    for (
      let next = column + 1;
      CONTINUED.test(headings[next] ?? '') && !other.test(headings[next] ?? '');
      next++
    )
      text = `${text} ${row.cells[next] ?? ''}`.trim();
    if (/^O|O$/.test(text)) {
      // Ost in German, but Ouest or Oeste elsewhere.
      if (!/la?e?nge/.test(heading)) refuse(row, column, 'could be east or west. Write E or W');
      text = text.replace('O', 'E');
    }
    const value = parseDegrees(text);
    if (value === null) return parseMetres(text, { mayBeDegrees: false });
    if (OTHER_AXIS[axis].test(text)) refuse(row, column, 'belongs in the other column');
    const headedNegative = NEGATIVE[axis].test(heading) && !POSITIVE[axis].test(heading);
    return headedNegative && !/[NE]/i.test(text) ? -Math.abs(value) : value;
  }

  const metresAt = (mayBeDegrees: boolean) => (row: Row, column: number) =>
    parseMetres(row.cells[column] ?? '', { mayBeDegrees });
  const columnOf = (name: RegExp): number => headings.findIndex((heading) => name.test(heading));

  function pair(names: RegExp[], system: Locator['system'], valueAt: typeof degreesAt): Locator {
    const columns = names.map(columnOf);
    return {
      columns,
      system,
      read: (row) => ({
        type: 'Point',
        coordinates: columns.map((column, axis) => valueAt(row, column, axis as Axis) ?? refuse(row, column)),
      }),
    };
  }

  function single(
    name: RegExp,
    system: Locator['system'],
    what: string,
    parse: (text: string) => Geometry | null,
  ): Locator {
    const column = columnOf(name);
    return {
      columns: [column],
      system,
      read: (row) => parse(row.cells[column] ?? '') ?? refuse(row, column, `is not ${what}`),
    };
  }

  return [
    pair([LONGITUDE, LATITUDE], 'degrees', degreesAt),
    pair([EASTING, NORTHING], 'unstated', metresAt(false)),
    pair([/\b(x|xcoord|xutm|utmx)\b/, /\b(y|ycoord|yutm|utmy)\b/], 'unstated', metresAt(true)),
    single(/^(wkt|wkt geom|geometry)$/, 'unstated', 'a shape in well-known text', parseWellKnownText),
    single(/\b(grid ?ref\w*|ngr|osgr)\b/, 'british', 'a British grid reference', (text) => {
      const coordinates = parseGridReference(text);
      return coordinates && { type: 'Point', coordinates };
    }),
  ].filter(({ columns }) => !columns.includes(-1) && columns[0] !== columns[1]);
}
