export type Cell = string | number | null;
export type ColumnType = 'string' | 'int' | 'double';

/** A name, a type, its meaning for the data dictionary, and how a row gives it. */
export type Column<Row> = [
  name: string,
  type: ColumnType,
  meaning: string,
  valueOf: (row: Row) => Cell | undefined,
];

/** One table, for any writer. */
export interface DataTable {
  name: string;
  columns: readonly (readonly [name: string, type: ColumnType, meaning: string])[];
  rows: Cell[][];
}

export function dataTable<Row>(
  name: string,
  rows: readonly Row[],
  columns: readonly Column<Row>[],
): DataTable {
  const readers = columns.map((column) => column[3]);
  return {
    name,
    columns: columns.map(([heading, type, meaning]) => [heading, type, meaning]),
    rows: rows.map((row) => readers.map((valueOf) => valueOf(row) ?? null)),
  };
}
