import { sql } from 'drizzle-orm';

import { groupBy } from '../../domain/findings';
import { combine, liveSaves, revived, type Change, type Values } from '../../domain/log/changes';
import { columnsOf, type SharedTable } from '../../domain/log/shared';
import type { Flight } from '../../domain/flight';
import type { Queries } from '../database';
import { changes } from '../schema';
import { listOf, sqlName, wholeRows } from '../wholeRows';
import { appendSql } from './triggers';

/** By record. */
export async function readChanges(
  q: Queries,
  recordIds: Iterable<string>,
  schema?: 'file',
): Promise<Map<string, Change[]>> {
  return groupBy(
    await wholeRows(q, changes, sql`record_id in ${listOf(recordIds)}`, schema),
    ({ recordId }) => recordId,
  );
}

export async function readLog(q: Queries, recordId: string, schema?: 'file'): Promise<Change[]> {
  return (await readChanges(q, [recordId], schema)).get(recordId) ?? [];
}

/** Logs a decision: these fields are to have these values. With no fields, that the record is to be kept. */
export async function appendDecision(
  tx: Queries,
  recordId: string,
  fields: string[],
  values: Values = {},
): Promise<void> {
  const saves = liveSaves(await readLog(tx, recordId));
  const { projectId, surveyId, tableName } = saves.at(-1) ?? {};
  if (!tableName) throw new Error('The record has been deleted.');
  const given = {
    projectId,
    surveyId,
    tableName,
    recordId,
    kind: 'save',
    fields,
    record: { ...combine(saves), ...values },
  };
  const fromGiven = Object.fromEntries(
    Object.keys(given).map((key) => [key, `(select json ->> '${key}' from given)`]),
  );
  const [next = '', insert = ''] = appendSql(fromGiven as Parameters<typeof appendSql>[0]);
  await tx.run(sql.raw(next));
  await tx.run(sql`with given (json) as (select ${JSON.stringify(given)}) ${sql.raw(insert)}`);
}

/** Gives a deleted record's saves new life, from `contents`, which no delete had erased. */
export async function revive(tx: Queries, recordId: string, contents: readonly Change[]): Promise<void> {
  for (const copy of revived(contents, await readLog(tx, recordId)))
    await tx
      .insert(changes)
      .values({ ...copy, backedUp: false })
      .onConflictDoNothing();
}

/** The columns that are this device's own, for a record that comes from the log. */
function localColumns(table: SharedTable, record: Values, updatedAt: number): Values {
  if (table === 'flights')
    return { aliveAt: (record as unknown as Flight).taps.at(-1)?.at ?? record.startedAt };
  if (table === 'surveys')
    return {
      updatedAt,
      status: 'finished',
      endGuessed: record.finishedAt === null,
      finishedAt: record.finishedAt ?? record.startedAt,
    };
  return table === 'projects' || table === 'observations' ? { updatedAt } : {};
}

/** What the survey being recorded here keeps, whatever another device says of it. */
const RUNNING = ['status', 'endGuessed', 'periods', 'startedAt', 'offsetMin', 'finishedAt'];

/** Makes the rows of these living records agree with their logs. */
export async function writeRecords(
  tx: Queries,
  table: SharedTable,
  logs: readonly Change[][],
): Promise<void> {
  const rows = logs.map((log) => {
    const saves = liveSaves(log);
    const record = combine(saves) ?? {};
    return Object.assign({}, record, localColumns(table, record, saves.at(-1)?.at ?? 0));
  });
  if (!rows[0]) return;
  const keys = [...new Set([...columnsOf(table), ...Object.keys(localColumns(table, rows[0], 0))])];
  const updates = keys.slice(1).map((key) => {
    const name = sqlName(key);
    if (key === 'aliveAt') return `${name} = max(${name}, excluded.${name})`;
    return `${name} = ${table === 'surveys' && RUNNING.includes(key) ? `iif(status = 'active', ${name}, excluded.${name})` : `excluded.${name}`}`;
  });
  const cells = JSON.stringify(rows.map((row) => keys.map((key) => row[key])));
  await tx.run(sql`insert into ${sql.raw(table)} (${sql.raw(keys.map(sqlName).join())})
    select ${sql.raw(keys.map((_, index) => `value ->> ${index}`).join())} from json_each(${cells}) where true
    on conflict (id) do update set ${sql.raw(updates.join())}`);
}

/** A survey's log, and its records', follow it to the project that it is in. */
export async function rehome(tx: Queries): Promise<void> {
  await tx.run(
    sql`update changes set project_id = surveys.project_id from surveys where surveys.id = survey_id and surveys.project_id <> changes.project_id`,
  );
  await tx.run(
    sql`update disputes set project_id = (select project_id from changes where changes.record_id = disputes.record_id)`,
  );
}
