import { getTableColumns, sql, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Queries } from './database';

/** As one JSON text, since the query builder is slow for many values. The first row names the columns. */
export async function insertRows<Into extends Table>(
  tx: Queries,
  table: Into,
  rows: Into['$inferInsert'][] = [],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const keys = Object.keys(getTableColumns(table)).filter((key) => key in first);
  const cells = JSON.stringify(rows.map((row: Record<string, unknown>) => keys.map((key) => row[key])));
  await tx.run(sql`insert into ${table} (${sql.raw(keys.map(toSnakeCase).join())})
    select ${sql.raw(keys.map((_, index) => `value ->> ${index}`).join())} from json_each(${cells})`);
}
