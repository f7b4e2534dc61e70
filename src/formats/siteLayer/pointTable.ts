import { BRITISH_GRID, gridOf } from '../../domain/grids';
import type { Progress } from '../../domain/progress';
import { mapInSlices } from '../../domain/slices';
import { LEAD_ROWS, readTable, type Row } from '../table';
import { locatorsIn, type Locator } from './positionColumns';
import { frameOf, inDegrees, type RawFeature, type RawLayer } from './types';

const TOTAL = /^(total|sum|summe|mean|average)\W*$/i;
const UNIT = /^\W*(m|met(re|er)s?|dd|deg\w*|wgs ?84|[-°][NE]?)\W*$/i;
const OLDER_DATUM = /\bED.?50|OSGB|NAD.?27|DHDN|\bNTF\b|EPSG\W{0,2}(?!4326|4258)\d+/i;

function findHeader(rows: Row[]): { at: number; locator: Locator } {
  const found = rows
    .slice(0, LEAD_ROWS)
    .flatMap(({ cells }, at) => locatorsIn(cells).map((locator) => ({ at, locator })));
  // A sheet may offer two ways and leave one empty, and a title may mention one.
  const isFilled = ({ at, locator: { columns } }: (typeof found)[number]): boolean =>
    rows
      .slice(at + 1, at + LEAD_ROWS)
      .some(({ cells }) => columns.every((column) => /\d.*\d/.test(cells[column] ?? '')));
  const header =
    found.find((each) => (rows[each.at]?.cells.filter(Boolean).length ?? 0) > 1 && isFilled(each)) ??
    found[0];
  if (header) return header;
  throw new Error(
    'No columns hold positions. Head two “Latitude” and “Longitude”, or “Easting” and “Northing”.',
  );
}

/** The grid is known only if the title or header gives one EPSG code. */
function statedFrame(lead: Row[]): RawLayer['frame'] {
  const words = lead.flatMap(({ cells }) => cells).join(' ');
  const codes = new Set(words.match(/EPSG\W{0,2}\d{4,5}/gi)?.map((code) => Number(code.replace(/\D/g, ''))));
  const named = codes.size === 1 ? gridOf([...codes][0]) : undefined;
  return named ? frameOf(named) : 'The file does not say which grid its coordinates are in.';
}

export async function readPointTable(
  bytes: Uint8Array,
  encoding: string,
  progress: Progress,
): Promise<RawLayer> {
  const rows = readTable(bytes, encoding);
  const { at, locator } = findHeader(rows);
  const header = rows[at]?.cells ?? [];
  const positionIn = (cells: string[]): string[] => locator.columns.map((column) => cells[column] ?? '');

  function toFeature(row: Row): RawFeature {
    const { number, cells } = row;
    const properties = Object.fromEntries(header.map((heading, index) => [heading, cells[index] ?? '']));
    const texts = positionIn(cells);
    // Blank, “tbc”, or the 0, 0 that a formula gives for blanks.
    if (!texts.some((text) => /[1-9]/.test(text))) return { type: 'Feature', properties, geometry: null };
    // Unquoted decimal commas split a number in two, and each half would pass for a coordinate.
    const areWhole = texts.every((text) => /^-?\d+$/.test(text)) && locator.system === 'degrees';
    if (cells.some((cell, index) => cell && (areWhole ? !header[index] : index >= header.length)))
      throw new Error(
        `Row ${number} has more cells than the header. Look for a comma inside a number or name.`,
      );
    return { type: 'Feature', properties, geometry: locator.read(row) };
  }

  const isEntry = ({ cells }: Row, index: number): boolean =>
    cells.some((cell, column) => cell !== header[column]) &&
    !TOTAL.test(cells[0] ?? '') &&
    !(index === 0 && positionIn(cells).every((text) => UNIT.test(text)));
  const features = await mapInSlices(rows.slice(at + 1).filter(isEntry), toFeature, progress);
  if (locator.system === 'british') return { features, frame: frameOf(BRITISH_GRID) };
  if (locator.system === 'unstated') return { features, frame: statedFrame(rows.slice(0, at + 1)) };
  const older = OLDER_DATUM.exec(positionIn(header).join(' ').replaceAll('_', ' '))?.[0];
  return older
    ? { features, frame: `The file’s latitudes are on ${older}, not WGS84.` }
    : inDegrees(features);
}
