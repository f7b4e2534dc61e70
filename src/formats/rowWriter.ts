import type { Cell } from './dataTable';

/** One cell of a row, by its place there, and what is written round it. */
export interface Field {
  index: number;
  before?: string;
  after?: string;
}

/** Null leaves the whole field out. */
type TextOf = (value: Cell) => string | null;
type RowWriter = (row: readonly Cell[]) => string;

/** `join` makes one flat string, which is quicker to copy each time that it is used. */
const framed = ({ before = '', after = '' }: Field, text: string | null): string =>
  text === null ? '' : [before, text, after].join('');

export const rowText = (textOf: TextOf, fields: readonly Field[], row: readonly Cell[]): string =>
  fields.map((field) => framed(field, textOf(row[field.index] ?? null))).join('');

/** Enough for every species, band and behaviour. */
const NUMBERED_VALUES = 300;
const UNNUMBERED = -1;

/** Numbers the first values of a column, so that their text can be used again. */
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
export function rowWriters(textOf: TextOf): (fields: readonly Field[]) => RowWriter {
  const columns: Values[] = [];
  return (fields) => {
    const parts = fields.map(({ index, before = '', after = '' }) => ({
      index,
      before,
      after,
      column: (columns[index] ??= new Values()),
      known: [] as string[],
    }));
    return (row) => {
      let text = '';
      for (const part of parts) {
        const { column } = part;
        const value = row[part.index] ?? null;
        if (value !== column.value) column.moveTo(value);
        if (column.number !== UNNUMBERED) text += part.known[column.number] ??= framed(part, textOf(value));
        else if ((column.text ??= textOf(value)) !== null) text += part.before + column.text + part.after;
      }
      return text;
    };
  };
}
