import { BRITISH_GRID, gridOf } from '../../domain/grids';
import { wordsOf, type Row } from '../table';
import type { Locator } from './positionColumns';
import { frameOf, type RawLayer } from './types';

interface Table {
  titles: Row[];
  header: string[];
  body: Row[];
}

const OLDER_DATUM = /\bED.?50|OSGB|NAD.?27|DHDN|\bNTF\b|EPSG\W{0,2}(?!4326|4258)\d+/i;
const MODERN_DATUM = /WGS.?84|ETRS|EPSG\W{0,2}(4326|4258)/i;

/** The different things written in the columns with such a heading. */
function valuesUnder({ header, body }: Table, heading: RegExp): string[] {
  const values = header.flatMap((text, column) =>
    heading.test(wordsOf(text)) ? body.map(({ cells }) => cells[column] ?? '') : [],
  );
  return [...new Set(values)].filter(Boolean);
}

/** A site on the edge of a UTM zone is sometimes given in both, and half of it would land 400 km away. */
function refuseSeveral(what: string, numbers: number[]): void {
  const distinct = [...new Set(numbers)];
  if (distinct.length > 1)
    throw new Error(
      `The rows are in more than one grid: ${what} ${distinct.slice(0, 2).join(' and ')}. Make a file for each.`,
    );
}

const codesIn = (text: string): number[] =>
  [...text.matchAll(/EPSG\W{0,2}(\d{4,5})/gi)].map(([, code]) => Number(code));

/** What a table says of its grid, in its title, its header or a column. Null for plain WGS84 degrees. */
export function statedFrame(table: Table, { system, columns }: Locator): RawLayer['frame'] | null {
  if (system === 'british') return frameOf(BRITISH_GRID);
  const title = table.titles.flatMap(({ cells }) => cells).join(' ');
  const inRows = valuesUnder(table, /\b(epsg|crs|srs|srid)\b/)
    .map((value) => value.replace(/^\d{4,5}$/, 'EPSG:$&'))
    .concat(valuesUnder(table, /\bdatum\b/))
    .join(' ');

  if (system === 'degrees') {
    const headings = columns.map((column) => table.header[column]).join(' ');
    // The nearest word counts, since a title may speak of eastings in other columns.
    for (const words of [headings, inRows, MODERN_DATUM.test(title) ? '' : title].map((each) =>
      each.replaceAll('_', ' '),
    )) {
      const older = OLDER_DATUM.exec(words)?.[0];
      if (older) return `The file names ${older}, so its latitudes may not be WGS84.`;
      if (MODERN_DATUM.test(words)) break;
    }
    return null;
  }

  refuseSeveral('EPSG', codesIn(inRows));
  const zones = valuesUnder(table, /^(utm ?)?zone( utm)?$/).map((zone) => parseInt(zone, 10));
  // Low numbers are more likely the developer's own zones.
  if (zones.every((zone) => zone >= 10)) refuseSeveral('UTM zones', zones);
  const codes = new Set(codesIn([title, ...table.header, inRows].join(' ')));
  const named = codes.size === 1 ? gridOf([...codes][0]) : undefined;
  return named ? frameOf(named) : 'The file does not say which grid its coordinates are in.';
}
