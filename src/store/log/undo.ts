import { sql } from 'drizzle-orm';

import type { Change } from '../../domain/log/changes';
import type { SharedTable } from '../../domain/log/shared';
import type { Database, Queries } from '../database';
import { appendDecision, readLog, revive, writeRecords } from './changes';

/** A deleted record's history. It is erased from the database, and held only in memory for Undo. */
export type Deleted = Change[];

export async function deleteRecord(tx: Queries, table: SharedTable, id: string): Promise<Deleted> {
  const log = await readLog(tx, id);
  await tx.run(sql`delete from ${sql.raw(table)} where id = ${id}`);
  return log;
}

/** The delete stays in the log, since a file may have carried it away already. */
export function undoDelete(db: Database, deleted: Deleted): Promise<void> {
  return db.write(
    async (tx) => {
      for (const { recordId, tableName } of deleted.slice(0, 1)) {
        await revive(tx, recordId, deleted);
        await appendDecision(tx, recordId, []);
        await writeRecords(tx, tableName, [await readLog(tx, recordId)]);
      }
    },
    { unlogged: true },
  );
}
