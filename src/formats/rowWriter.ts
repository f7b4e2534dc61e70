import type { Blocks } from './blocks';
import { toBytes } from './chunks';
import type { Cell } from './dataTable';

/** One cell of a row, by its place there, and what is written round it. */
export interface Field {
  index: number;
  before?: string;
  after?: string;
}

/** Null leaves the whole field out. */
type TextOf = (value: Cell) => string | null;
type RowWriter = (row: readonly Cell[]) => void;

const framed = ({ before = '', after = '' }: Field, text: string | null): string =>
  text === null ? '' : before + text + after;

export const rowText = (textOf: TextOf, fields: readonly Field[], row: readonly Cell[]): string =>
  fields.map((field) => framed(field, textOf(row[field.index] ?? null))).join('');

/** Enough for every species, band and behaviour. */
const NUMBERED_VALUES = 300;
const UNNUMBERED = -1;

/** Numbers the first values of a column, so that their bytes can be used again. */
class Values {
  value: Cell | undefined = undefined;
  number = UNNUMBERED;
  /** Of a value with no number, once a writer has asked for it. */
  text: string | null = null;
  private numbers: Map<Cell, number> | null = new Map();
  private repeats = 0;

  moveTo(value: Cell): void {
    const { numbers } = this;
    this.value = value;
    this.text = null;
    if (!numbers) return;
    this.number = numbers.get(value) ?? UNNUMBERED;
    if (this.number !== UNNUMBERED) this.repeats++;
    else if (numbers.size < NUMBERED_VALUES) numbers.set(value, (this.number = numbers.size));
    // Times and positions seldom repeat, and are not worth looking up.
    else if (--this.repeats < 0) this.numbers = null;
  }
}

/** Gives the way to make writers of the same rows. They look each value up once between them. */
export function rowWriters(out: Blocks, textOf: TextOf): (fields: readonly Field[]) => RowWriter {
  const columns: Values[] = [];
  return (fields) => {
    const parts = fields.map((field) => ({
      field,
      index: field.index,
      column: (columns[field.index] ??= new Values()),
      start: toBytes(field.before ?? ''),
      end: toBytes(field.after ?? ''),
      known: [] as Uint8Array[],
    }));
    return (row) => {
      for (const part of parts) {
        const { column } = part;
        const value = row[part.index] ?? null;
        if (value !== column.value) column.moveTo(value);
        if (column.number !== UNNUMBERED) {
          out.bytes((part.known[column.number] ??= toBytes(framed(part.field, textOf(value)))));
          continue;
        }
        const text = (column.text ??= textOf(value));
        if (text === null) continue;
        out.bytes(part.start);
        out.text(text);
        out.bytes(part.end);
      }
    };
  };
}
