import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queries } from './database';

export const sqlName = (key: string): string => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const BATCH_ROWS = 2000;

/** As `select()` gives them, but built by SQLite and the JSON parser, which is many times faster without a JIT. */
export async function wholeRows<Table extends SQLiteTable>(
  q: Queries,
  table: Table,
  where: SQL,
): Promise<Table['$inferSelect'][]> {
  const members = Object.entries(getTableColumns(table)).map(
    ([key, { dataType }]) => `'${key}', ${dataType === 'json' ? `json(${sqlName(key)})` : sqlName(key)}`,
  );
  const rows: Table['$inferSelect'][] = [];
  const [[listed] = ['[]']] = await q.values<[string]>(
    sql`select json_group_array(rowid) from ${table} where ${where}`,
  );
  const rowIds = JSON.parse(listed) as number[];
  for (let start = 0; start < rowIds.length; start += BATCH_ROWS) {
    const batch = JSON.stringify(rowIds.slice(start, start + BATCH_ROWS));
    const [[json] = ['[]']] = await q.values<[string]>(
      sql`select json_group_array(json_object(${sql.raw(members.join())})) from ${table} where rowid in (select value from json_each(${batch}))`,
    );
    rows.push(...(JSON.parse(json) as Table['$inferSelect'][]));
  }
  return rows;
}
