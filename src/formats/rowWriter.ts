import type { Cell } from './dataTable';

/** Joins the texts of a row's first cells. Most cells repeat the one above, whose text is then used again. */
export function rowWriter(
  count: number,
  textOf: (value: Cell, index: number) => string,
): (row: readonly Cell[]) => string {
  const above = new Array<Cell | undefined>(count).fill(undefined);
  const texts = new Array<string>(count).fill('');
  return (row) => {
    let line = '';
    for (let index = 0; index < count; index++) {
      const value = row[index] ?? null;
      if (value !== above[index]) {
        above[index] = value;
        texts[index] = textOf(value, index);
      }
      line += texts[index];
    }
    return line;
  };
}
