import { COLUMNS, plainNumber, POINT_CELLS, type TransectTable } from './columns';
import type { Cell, DataTable } from './dataTable';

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
  return {
    separator,
    cell: (value: Cell | undefined): string =>
      typeof value === 'number' ? numberCell(value) : value ? textCell(value) : '',
    header: (columns: readonly (readonly string[])[]): string =>
      `${byteOrderMark ? '\uFEFF' : ''}${columns.map(([name]) => name).join(separator)}\r\n`,
  };
}

const CHUNK_ROWS = 1000;

export function* writeCsvTable({ columns, rows }: DataTable, dialect: CsvDialect): Generator<string> {
  const { separator, cell, header } = styleOf(dialect);
  yield header(columns);
  for (let start = 0; start < rows.length; start += CHUNK_ROWS)
    yield rows
      .slice(start, start + CHUNK_ROWS)
      .map((row) => `${row.map(cell).join(separator)}\r\n`)
      .join('');
}

/** The table of points, which can be too long to hold. */
export async function* writeCsv(
  transects: AsyncIterable<TransectTable>,
  dialect: CsvDialect,
): AsyncGenerator<string> {
  const { separator, cell, header } = styleOf(dialect);
  yield header(COLUMNS);

  for await (const { cells, points } of transects) {
    const lead = cells.map(textCell).join(separator);
    for await (const rows of points) {
      let chunk = '';
      for (const row of rows) {
        chunk += lead;
        for (let index = 0; index < POINT_CELLS; index++) chunk += separator + cell(row[index]);
        chunk += '\r\n';
      }
      yield chunk;
    }
  }
}
