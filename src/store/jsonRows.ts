import { sql, type SQL } from 'drizzle-orm';

import type { Queries } from './database';

/** Many rows as one JSON text, which crosses from SQLite in under half the time of row by row. */
export async function jsonRows<Row extends unknown[]>(q: Queries, columns: SQL, select: SQL): Promise<Row[]> {
  const [row] = await q.values<[string]>(
    sql`select json_group_array(json_array(${columns})) from (${select})`,
  );
  return JSON.parse(row?.[0] ?? '[]') as Row[];
}
