import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { groupBy } from '../../domain/collections';
import { liveSaves, recordOf, revived, type Change, type Values } from '../../domain/log/changes';
import { columnsOf, type SharedTable } from '../../domain/log/shared';
import type { Flight } from '../../domain/flight';
import type { Queries } from '../database';
import { changes } from '../schema';
import { listOf, wholeRows } from '../wholeRows';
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

export async function readLog(q: Queries, recordId: string): Promise<Change[]> {
  return (await readChanges(q, [recordId])).get(recordId) ?? [];
}

/** Logs a decision: these fields are to have these values. With no fields, that the record is to be kept. */
export async function appendDecision(
  tx: Queries,
  recordId: string,
  fields: string[],
  values: Values = {},
): Promise<void> {
  const log = await readLog(tx, recordId);
  const { projectId, surveyId, tableName } = liveSaves(log).at(-1) ?? {};
  if (!tableName) throw new Error('The record has been deleted.');
  const given = {
    projectId,
    surveyId,
    tableName,
    recordId,
    kind: 'save',
    fields,
    record: { ...recordOf(log), ...values },
  };
  const fromGiven = Object.fromEntries(
    Object.keys(given).map((key) => [key, `(select json ->> '${key}' from given)`]),
  );
  const [next = '', insert = ''] = appendSql(fromGiven as Parameters<typeof appendSql>[0]);
  await tx.run(sql.raw(next));
  await tx.run(sql`with given (json) as (select ${JSON.stringify(given)}) ${sql.raw(insert)}`);
}

/** Puts back what was erased of these changes. */
export async function refill(tx: Queries, whole: readonly Change[]): Promise<void> {
  const cells = whole.flatMap(({ id, author, fields, record }) =>
    record ? [[id, author, fields, record]] : [],
  );
  if (cells.length === 0) return;
  await tx.run(sql`update changes set author = value ->> 1, fields = value ->> 2, record = value ->> 3, backed_up = 0
    from json_each(${JSON.stringify(cells)}) where changes.id = value ->> 0 and kind = 'save' and record is null`);
}

/** Gives a deleted record new life. `before` is its log from before it was erased. */
export async function revive(tx: Queries, recordId: string, before: readonly Change[]): Promise<void> {
  await refill(tx, before);
  for (const copy of revived(before, await readLog(tx, recordId)))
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
    const record = recordOf(log) ?? {};
    return Object.assign({}, record, localColumns(table, record, liveSaves(log).at(-1)?.at ?? 0));
  });
  if (!rows[0]) return;
  const keys = [...new Set([...columnsOf(table), ...Object.keys(localColumns(table, rows[0], 0))])];
  const updates = keys.slice(1).map((key) => {
    const name = toSnakeCase(key);
    if (key === 'aliveAt') return `${name} = max(${name}, excluded.${name})`;
    return `${name} = ${table === 'surveys' && RUNNING.includes(key) ? `iif(status = 'active', ${name}, excluded.${name})` : `excluded.${name}`}`;
  });
  const cells = JSON.stringify(rows.map((row) => keys.map((key) => row[key])));
  // Materialized, or each row's text would be built and parsed again for every column.
  await tx.run(sql`insert into ${sql.raw(table)} (${sql.raw(keys.map(toSnakeCase).join())})
    with given (value) as materialized (select jsonb(value) from json_each(${cells}))
    select ${sql.raw(keys.map((_, index) => `value ->> ${index}`).join())} from given where true
    on conflict (id) do update set ${sql.raw(updates.join())}`);
}

/** A survey's log, and its records', follow it to the project that it is in, or was deleted from. */
export async function rehome(tx: Queries, surveyIds: Iterable<string>): Promise<void> {
  await tx.run(sql`update changes set project_id = home from (
      select value as survey, coalesce(
        (select project_id from surveys where surveys.id = value),
        (select project_id from changes where record_id = value order by stamp desc, id desc)) as home
      from ${listOf(surveyIds)} group by value)
    where survey_id = survey and project_id <> home`);
  await tx.run(
    sql`update disputes set project_id = (select project_id from changes where changes.record_id = disputes.record_id)`,
  );
}
