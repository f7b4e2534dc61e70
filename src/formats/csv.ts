import { Blocks } from './blocks';
import type { Bytes } from './chunks';
import { COLUMNS, plainNumber, POINT_CELLS } from './columns';
import type { Cell, DataTable, Heading } from './dataTable';
import { sharedCells, type FieldData } from './fieldData';
import { rowText, rowWriters, type Field } from './rowWriter';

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
function layoutOf(
  columns: readonly Heading[],
  { byteOrderMark, decimalComma }: CsvDialect,
): { header: string; fields: Field[]; textOf: (value: Cell) => string } {
  const separator = decimalComma ? ';' : ',';
  const numberCell = decimalComma ? (value: number) => plainNumber(value).replace('.', ',') : plainNumber;
  const textOf = (value: Cell): string =>
    typeof value === 'number' ? numberCell(value) : value ? textCell(value) : '';
  return {
    textOf,
    header: `${byteOrderMark ? '\uFEFF' : ''}${columns.map(([name]) => name).join(separator)}\r\n`,
    fields: columns.map((_, index) => ({
      index,
      before: index > 0 ? separator : '',
      after: index < columns.length - 1 ? '' : '\r\n',
    })),
  };
}

export async function* writeCsvTable(
  { columns, rows }: DataTable,
  dialect: CsvDialect,
): AsyncGenerator<Bytes> {
  const [out, { header, fields, textOf }] = [new Blocks(), layoutOf(columns, dialect)];
  const write = rowWriters(textOf)(fields);
  out.add(header);
  for await (const batch of rows()) {
    out.add(batch.reduce((text, row) => text + write(row), ''));
    yield* out.takeFilled();
  }
  yield out.takeAll();
}

/** The table of points, with its fixed columns. */
export async function* writeCsv(data: FieldData, dialect: CsvDialect): AsyncGenerator<Bytes> {
  const [out, { header, fields, textOf }] = [new Blocks(), layoutOf(COLUMNS, dialect)];
  const write = rowWriters(textOf)(fields.slice(-POINT_CELLS).map((field, index) => ({ ...field, index })));
  out.add(header);
  for (const survey of data.surveys) {
    const lead = rowText(textOf, fields.slice(0, -POINT_CELLS), sharedCells(data, survey));
    for await (const rows of data.points(survey)) {
      out.add(rows.reduce((text, row) => text + lead + write(row), ''));
      yield* out.takeFilled();
    }
  }
  yield out.takeAll();
}
