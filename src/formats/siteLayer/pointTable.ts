import { mapInSlices, type Progress } from '../../domain/progress';
import { isFurniture, LEAD_ROWS, readTable, type Row } from '../table';
import { locatorsIn, type Locator } from './positionColumns';
import { statedFrame } from './statedFrame';
import { inDegrees, type RawFeature, type RawLayer } from './types';

const UNIT = /^\W*(m|met(re|er)s?|dd|deg\w*|wgs ?84|[-°][NE]?)\W*$/i;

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

  const isEntry = (row: Row, index: number): boolean =>
    !isFurniture(row, header) && !(index === 0 && positionIn(row.cells).every((text) => UNIT.test(text)));
  const body = rows.slice(at + 1).filter(isEntry);
  const features = await mapInSlices(body, toFeature, progress);
  const frame = statedFrame({ titles: rows.slice(0, at), header, body }, locator);
  return frame ? { features, frame } : inDegrees(features);
}
