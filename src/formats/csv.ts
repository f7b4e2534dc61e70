import { COLUMNS, plainNumber, POINT_CELLS } from './columns';
import type { Cell, DataTable, Heading } from './dataTable';
import { sharedCells, type FieldData } from './fieldData';
import { rowWriter } from './rowWriter';

export interface CsvDialect {
  byteOrderMark: boolean;
  decimalComma: boolean;
}

export const STANDARD_CSV: CsvDialect = { byteOrderMark: false, decimalComma: false };

/** A spreadsheet would run such a cell as a formula. A leading apostrophe keeps it text. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;
const NEEDS_QUOTES = /[",;\r\n]/;

function textCell(text: string): string {
  const safe = FORMULA.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(safe) ? `"${safe.replaceAll('"', '""')}"` : safe;
}

/** RFC 4180. Where the comma is the decimal mark, Excel expects semicolons between cells. */
function styleOf({ byteOrderMark, decimalComma }: CsvDialect) {
  const separator = decimalComma ? ';' : ',';
  const numberCell = decimalComma ? (value: number) => plainNumber(value).replace('.', ',') : plainNumber;
  const cell = (value: Cell): string =>
    typeof value === 'number' ? numberCell(value) : value ? textCell(value) : '';
  return {
    header: (columns: readonly Heading[]): string =>
      `${byteOrderMark ? '\uFEFF' : ''}${columns.map(([name]) => name).join(separator)}\r\n`,
    cells: (count: number, first = 0) =>
      rowWriter(count, (value, index) => (first + index > 0 ? separator : '') + cell(value)),
  };
}

export async function* writeCsvTable(
  { columns, rows }: DataTable,
  dialect: CsvDialect,
): AsyncGenerator<string> {
  const { header, cells } = styleOf(dialect);
  const line = cells(columns.length);
  yield header(columns);
  for await (const batch of rows()) yield batch.map((row) => `${line(row)}\r\n`).join('');
}

/** The table of points, with its fixed columns. */
export async function* writeCsv(data: FieldData, dialect: CsvDialect): AsyncGenerator<string> {
  const { header, cells } = styleOf(dialect);
  const sharedCount = COLUMNS.length - POINT_CELLS;
  const [shared, own] = [cells(sharedCount), cells(POINT_CELLS, sharedCount)];
  yield header(COLUMNS);
  for (const survey of data.surveys) {
    const lead = shared(sharedCells(data, survey));
    for await (const rows of data.points(survey)) yield rows.map((row) => `${lead}${own(row)}\r\n`).join('');
  }
}
