import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { inBatches } from '../domain/collections';
import type { Queries } from './database';

/** For `in`: any number of values as one parameter. */
export const listOf = (values: Iterable<string | number>): SQL =>
  sql`(select value from json_each(${JSON.stringify([...values])}))`;

/** The first column of every row. */
export async function column<Value>(q: Queries, select: SQL): Promise<Value[]> {
  const [row] = await q.values<[string]>(
    sql`with found (value) as (${select}) select json_group_array(value) from found`,
  );
  return JSON.parse(row?.[0] ?? '[]') as Value[];
}

/**
 * Rows as `select()` gives them, apart from booleans, which stay 0 or 1. SQLite and the JSON parser build them,
 * which is many times faster without a JIT.
 */
export async function* streamRows<Table extends SQLiteTable>(
  q: Queries,
  table: Table,
  where: SQL,
  schema = 'main',
): AsyncGenerator<Table['$inferSelect'][]> {
  const members = Object.entries(getTableColumns(table)).map(
    ([key, { dataType }]) =>
      `'${key}', ${dataType === 'json' ? `json("${toSnakeCase(key)}")` : `"${toSnakeCase(key)}"`}`,
  );
  const source = sql`${sql.raw(schema)}.${table}`;
  for (const batch of inBatches(await column<number>(q, sql`select rowid from ${source} where ${where}`))) {
    const [row] = await q.values<[string]>(
      sql`select json_group_array(json_object(${sql.raw(members.join())})) from ${source} where rowid in ${listOf(batch)}`,
    );
    yield JSON.parse(row?.[0] ?? '[]') as Table['$inferSelect'][];
  }
}

export async function wholeRows<Table extends SQLiteTable>(
  q: Queries,
  table: Table,
  where: SQL,
  schema?: string,
): Promise<Table['$inferSelect'][]> {
  const batches = [];
  for await (const batch of streamRows(q, table, where, schema)) batches.push(batch);
  return batches.flat();
}
