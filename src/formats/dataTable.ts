export type Cell = string | number | null;
export type ColumnType = 'string' | 'int' | 'double';

/** A name, a type, and its meaning for the data dictionary. */
export type Heading = readonly [name: string, type: ColumnType, meaning: string];

/** A heading, and how a row gives its cell. */
export type Column<Row> = readonly [...Heading, valueOf: (row: Row) => Cell | undefined];

/** Rows a batch at a time, so that a writer never holds them all. Each call starts again from the first. */
export type Batches<Row> = () => AsyncIterable<readonly Row[]> | Iterable<readonly Row[]>;

export function mapBatches<From, To>(
  batches: Batches<From>,
  convert: (batch: readonly From[]) => readonly To[],
): Batches<To> {
  return async function* () {
    for await (const batch of batches()) yield convert(batch);
  };
}

/** One table, for any writer. A row may hold more cells than there are columns; those are not written. */
export interface DataTable {
  name: string;
  /** What one row is. */
  about: string;
  columns: readonly Heading[];
  rows: Batches<readonly Cell[]>;
}

export const headingsOf = <Row>(columns: readonly Column<Row>[]): Heading[] =>
  columns.map(([name, type, meaning]) => [name, type, meaning]);

export function cellReader<Row>(columns: readonly Column<Row>[]): (row: Row) => Cell[] {
  const readers = columns.map((column) => column[3]);
  return (row) => readers.map((valueOf) => valueOf(row) ?? null);
}

export function dataTable<Row>(
  name: string,
  about: string,
  rows: Batches<Row>,
  columns: readonly Column<Row>[],
): DataTable {
  const cellsOf = cellReader(columns);
  return { name, about, columns: headingsOf(columns), rows: mapBatches(rows, (batch) => batch.map(cellsOf)) };
}
