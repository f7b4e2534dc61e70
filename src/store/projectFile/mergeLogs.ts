import { sql } from 'drizzle-orm';

import { inBatches } from '../../domain/collections';
import { isDelete, unseenBy, type Change } from '../../domain/log/changes';
import { pass, type Progress } from '../../domain/progress';
import type { Queries } from '../database';
import { appendDecision, readChanges, revive } from '../log/changes';
import { column, listOf } from '../wholeRows';
import { changeColumns } from './backedUp';

/** The changes that this transaction has added to the log. */
export const NEW_CHANGES = sql`main.changes not indexed where rowid > (select last_row from writer)`;

const CHANGES_AT_ONCE = 5000;

/**
 * Adds the changes that only the file has. A project that is restored is in a backup: that file. What is merged into
 * one is not, since no one file then holds the whole.
 */
export async function uniteLogs(tx: Queries, progress: Progress): Promise<number> {
  const unknown = await column<number>(
    tx,
    sql`select rowid from file.changes where id not in (select id from main.changes) order by 1`,
  );
  const columns = changeColumns(sql`project_id not in (select id from main.projects)`);
  const batches = inBatches(unknown, CHANGES_AT_ONCE);
  for (const [index, rows] of batches.entries()) {
    pass(progress, index / batches.length);
    await tx.run(sql`insert into changes select ${columns} from file.changes where rowid in ${listOf(rows)}`);
  }
  // A sighting that was parked here has been completed elsewhere.
  await tx.run(sql`delete from drafts where not editing
    and exists (select 1 from main.changes where record_id = drafts.id and kind = 'save')`);
  return unknown.length;
}

/** A record's log, with whatever the file still has of the saves that are erased here. */
export interface FullLog {
  log: Change[];
  /** Those saves. */
  regained: Change[];
}

export async function readFullLogs(tx: Queries, recordIds: string[]): Promise<FullLog[]> {
  const ours = [...(await readChanges(tx, recordIds))];
  const isErased = ({ kind, record }: Change): boolean => kind === 'save' && !record;
  const wanting = ours.filter(([, log]) => log.some(isErased)).map(([id]) => id);
  const theirs = wanting.length > 0 ? await readChanges(tx, wanting, 'file') : undefined;
  return ours.map(([id, log]) => {
    const inFile = theirs?.get(id);
    if (!inFile) return { log, regained: [] };
    const whole = new Map(inFile.filter(({ record }) => record).map((save) => [save.id, save]));
    const full = log.map((change) => (isErased(change) && whole.get(change.id)) || change);
    return { log: full, regained: full.filter((change, index) => change !== log[index]) };
  });
}

async function reviveDeleted(tx: Queries, recordIds: string[]): Promise<string[]> {
  const revivedIds = [];
  for (const { log } of await readFullLogs(tx, recordIds)) {
    const recordId = log.find(({ record }) => record)?.recordId;
    if (!recordId || unseenBy(isDelete, log).length > 0) continue;
    await revive(tx, recordId, log);
    revivedIds.push(recordId);
  }
  return revivedIds;
}

/** The user's choice, in a preview, of records that would otherwise be or stay deleted. */
export async function bringBack(tx: Queries, recordIds: string[]): Promise<void> {
  for (const id of await reviveDeleted(tx, recordIds)) await appendDecision(tx, id, []);
}

/** The survey that is being recorded here is work that its deleter never saw, though no change shows it yet. */
export async function keepActiveSurvey(tx: Queries): Promise<void> {
  await reviveDeleted(tx, await column<string>(tx, sql`select id from main.surveys where status = 'active'`));
}
