import { sql, type SQL } from 'drizzle-orm';

import { combine, liveSaves, seenByDeletes, type Change } from '../../domain/log/changes';
import { titleOfRecord } from '../../domain/log/history';
import { isOfSurvey, SHARED_TABLES, type SharedTable } from '../../domain/log/shared';
import type { Queries } from '../database';
import { appendDecision, readChanges, readLog, revive, writeRecords } from '../log/changes';
import { disputesIn, type Dispute } from '../log/conflicts';
import { ERASE } from '../log/triggers';
import { disputes } from '../schema';
import { column, inBatches, listOf } from '../wholeRows';
import { breaksRule } from './check';
import type { Counts } from './write';

export interface Outcome {
  added: Counts;
  changed: Counts;
  deleted: Counts;
  disputes: Dispute[];
}

const RECORD_TABLES = SHARED_TABLES.filter(isOfSurvey);
const groupOf = (table: SharedTable): keyof Counts =>
  table === 'surveys' ? table : isOfSurvey(table) ? 'records' : 'setUp';

/** The ids that something else depends on. Such a record outlives a delete, so that nobody's work goes with it. */
const NEEDED: Partial<Record<SharedTable, SQL>> = {
  surveys: sql.raw(
    `${RECORD_TABLES.map((table) => `select survey_id from main.${table}`).join(' union ')}
      union select survey_id from main.drafts where not editing union select id from main.surveys where status = 'active'`,
  ),
  vantage_points: sql`select distinct vantage_point_id from main.surveys where vantage_point_id is not null`,
};

/** Adds the file's changes to the log, and gives the records that they touch, by table. */
export async function uniteLogs(tx: Queries): Promise<Map<SharedTable, string[]>> {
  const unknown = sql`from file.changes where id not in (select id from main.changes)`;
  const touched = new Map<SharedTable, string[]>();
  for (const [table, ids] of await tx.values<[SharedTable, string]>(
    sql`select table_name, json_group_array(distinct record_id) ${unknown} group by table_name`,
  ))
    touched.set(table, JSON.parse(ids) as string[]);
  await tx.run(
    sql`insert into changes select id, project_id, survey_id, table_name, record_id, kind, author, at, offset_min, stamp, 1, fields, saw, record ${unknown}`,
  );
  // A sighting that was parked here has been completed elsewhere.
  await tx.run(sql`delete from drafts where not editing and id in (select record_id from main.changes)`);
  return touched;
}

export interface Lost {
  id: string;
  tableName: SharedTable;
  title: string;
}

const inFileButNotHere = (table: SharedTable): string =>
  `select id from file.${table} where id not in (select id from main.${table})`;

/** What the file still holds, though it has been deleted. A survey stands for its records too. */
export async function findLost(tx: Queries): Promise<Lost[]> {
  const selects = SHARED_TABLES.map(
    (table) =>
      inFileButNotHere(table) + (isOfSurvey(table) ? ' and survey_id in (select id from main.surveys)' : ''),
  );
  const logs = await readChanges(tx, await column<string>(tx, sql.raw(selects.join(' union all '))), 'file');
  return [...logs].flatMap(([id, log]) =>
    log.slice(0, 1).map(({ tableName }) => ({
      id,
      tableName,
      title: titleOfRecord(tableName, combine(liveSaves(log)) ?? {}),
    })),
  );
}

/** Adds them to `touched`. */
export async function bringBack(
  tx: Queries,
  ids: string[],
  touched: Map<SharedTable, string[]>,
): Promise<void> {
  const asked = sql`select distinct record_id from file.changes where record is not null and (record_id in ${listOf(ids)} or survey_id in ${listOf(ids)})`;
  for (const [id, contents] of await readChanges(
    tx,
    ids.length > 0 ? await column<string>(tx, asked) : [],
    'file',
  )) {
    const table = contents[0]?.tableName;
    if (!table || liveSaves(await readLog(tx, id)).length > 0) continue;
    await revive(tx, id, contents);
    await appendDecision(tx, id, []);
    touched.set(table, [...(touched.get(table) ?? []), id]);
  }
}

async function settleBatch(
  tx: Queries,
  table: SharedTable,
  ids: string[],
  needed: Set<string>,
  outcome: Outcome,
  news: Set<string>,
): Promise<void> {
  const name = sql.raw(table);
  const present = new Set(
    await column<string>(tx, sql`select id from main.${name} where id in ${listOf(ids)}`),
  );
  const [living, dead, erased]: [Change[][], string[], string[]] = [[], [], []];
  const group = groupOf(table);

  for (let [id, log] of await readChanges(tx, ids)) {
    if (log.some(({ tableName }) => tableName !== table))
      throw breaksRule('one id names two kinds of record');
    const seen = seenByDeletes(log);
    let alive = log.some((change) => change.record && !seen.has(change.id));
    if (!alive && needed.has(id)) {
      await revive(tx, id, [...log, ...(await readLog(tx, id, 'file'))]);
      [log, alive] = [await readLog(tx, id), true];
    }
    erased.push(...seen);
    if (alive) living.push(log);
    else dead.push(id);
    if (alive && !present.has(id)) outcome.added[group]++;
    else if (present.has(id) && news.has(id)) outcome[alive ? 'changed' : 'deleted'][group]++;

    const found = log.length > 1 && (news.has(id) || !present.has(id)) ? disputesIn(log) : [];
    outcome.disputes.push(...found);
    if (found.length > 0)
      await tx
        .insert(disputes)
        .values({ recordId: id, projectId: log[0]?.projectId ?? '' })
        .onConflictDoNothing();
  }

  await writeRecords(tx, table, living);
  await tx.run(sql`delete from ${name} where id in ${listOf(dead)}`);
  await tx.run(sql`delete from drafts where id in ${listOf(dead)}`);
  await tx.run(sql`${sql.raw(ERASE)} and id in ${listOf(erased)}`);
}

/** Makes every touched row agree with the log. Children go first, since their fate decides their parents'. */
export async function settleRecords(
  tx: Queries,
  touched: Map<SharedTable, string[]>,
  onBatch: (size: number) => Promise<void>,
): Promise<Outcome> {
  const none = (): Counts => ({ surveys: 0, records: 0, setUp: 0 });
  const outcome: Outcome = { added: none(), changed: none(), deleted: none(), disputes: [] };
  for (const table of [...SHARED_TABLES].reverse()) {
    const news = new Set(touched.get(table));
    const needs = NEEDED[table];
    const needed = new Set(needs && (await column<string>(tx, needs)));
    const missing = await column<string>(
      tx,
      sql`select value from ${listOf(needed)} where value not in (select id from main.${sql.raw(table)})`,
    );
    // A guessed end is guessed again, since more may have come.
    const guessed =
      table === 'surveys' ? await column<string>(tx, sql`select id from main.surveys where end_guessed`) : [];
    for (const ids of inBatches([...new Set([...news, ...missing, ...guessed])])) {
      await settleBatch(tx, table, ids, needed, outcome, news);
      await onBatch(ids.length);
    }
  }
  return outcome;
}
