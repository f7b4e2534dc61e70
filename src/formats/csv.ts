import { COLUMNS, plainNumber, POINT_CELLS, type TransectTable } from './columns';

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
export async function* writeCsv(
  transects: AsyncIterable<TransectTable>,
  { byteOrderMark, decimalComma }: CsvDialect,
): AsyncGenerator<string> {
  const separator = decimalComma ? ';' : ',';
  const numberCell = decimalComma ? (value: number) => plainNumber(value).replace('.', ',') : plainNumber;
  yield `${byteOrderMark ? '\uFEFF' : ''}${COLUMNS.map(([name]) => name).join(separator)}\r\n`;

  for await (const { cells, points } of transects) {
    const lead = cells.map(textCell).join(separator);
    for await (const rows of points) {
      let chunk = '';
      for (const row of rows) {
        chunk += lead;
        for (let index = 0; index < POINT_CELLS; index++) {
          const value = row[index];
          chunk += separator + (typeof value === 'number' ? numberCell(value) : value ? textCell(value) : '');
        }
        chunk += '\r\n';
      }
      yield chunk;
    }
  }
}
