import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { inBatches } from '../../domain/collections';
import { isOfSurvey, type SharedTable } from '../../domain/log/shared';
import type { Database } from '../database';
import { changes } from '../schema';
import { listOf } from '../wholeRows';

export type Counts = Record<'surveys' | 'records' | 'setUp', number>;

export const noCounts = (): Counts => ({ surveys: 0, records: 0, setUp: 0 });
export const groupOf = (table: SharedTable): keyof Counts =>
  table === 'surveys' ? table : isOfSurvey(table) ? 'records' : 'setUp';

/** The columns of `changes`, for copying it, with this in place of `backed_up`. */
export function changeColumns(backedUp: SQL): SQL {
  const columns = Object.keys(getTableColumns(changes));
  return sql.join(
    columns.map((key) => (key === 'backedUp' ? backedUp : sql.raw(toSnakeCase(key)))),
    sql`, `,
  );
}

const MARKED_AT_ONCE = 5000;

/** In several writes, so that a Save need not wait for all. If one fails, the reminder only says too much. */
export async function markBackedUp(db: Database, changeIds: string[]): Promise<void> {
  for (const ids of inBatches(changeIds, MARKED_AT_ONCE))
    await db.write((tx) =>
      tx
        .update(changes)
        .set({ backedUp: true })
        .where(sql`id in ${listOf(ids)}`),
    );
}

/** What has been made, changed or deleted since the last backup. */
export async function countNotBackedUp(db: Database, projectId: string): Promise<Counts> {
  const rows = await db.read((q) =>
    q.values<[SharedTable, number]>(sql`select table_name, count(distinct record_id) from changes
      where project_id = ${projectId} and backed_up = 0 group by table_name`),
  );
  const counts = noCounts();
  for (const [table, count] of rows) counts[groupOf(table)] += count;
  return counts;
}
