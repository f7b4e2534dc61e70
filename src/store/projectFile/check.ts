import { getTableName, sql } from 'drizzle-orm';
import type { z } from 'zod';

import { RECORD_RULES, ROW_RULES } from '../../domain/log/rules';
import { SHARED_TABLES } from '../../domain/log/shared';
import type { SqlConnection } from '../../domain/platform';
import { reach, type Progress } from '../../domain/progress';
import { queriesOn, type Queries } from '../database';
import { explainFailure } from '../errors';
import { migrate } from '../migrate';
import { changes, drafts, flightDrafts, species, tracks } from '../schema';
import { column, streamRows } from '../wholeRows';

export class BadFileError extends Error {}

export const damaged = (cause?: unknown): Error =>
  new BadFileError('The project file is cut short or damaged. Ask for a new copy.', { cause });
export const breaksRule = (rule: string): Error =>
  new BadFileError(`The project file breaks a rule of the data: ${rule}.`);

export async function schemaOf(connection: SqlConnection): Promise<string> {
  const rows = await connection.query(
    "select type, name, tbl_name, sql from sqlite_master where not (type = 'table' and name like 'sqlite_stat_') order by name",
    [],
  );
  return JSON.stringify(rows);
}

function obey(rule: z.ZodType, row: unknown, table: string): void {
  const [issue] = rule.safeParse(row).error?.issues ?? [];
  if (issue)
    throw breaksRule(
      `in ${table}, ${issue.code === 'custom' ? issue.message : `${issue.path.join('.')} is not valid`}`,
    );
}

async function checkEngineRules(file: SqlConnection): Promise<void> {
  const [[verdict] = []] = await file.query('pragma integrity_check(1)', []);
  if (/CHECK|NULL/.test(String(verdict))) throw breaksRule(String(verdict));
  if (verdict !== 'ok') throw damaged();
  const [[orphaned] = []] = await file.query('select "table" from pragma_foreign_key_check limit 1', []);
  if (orphaned) throw breaksRule(`a row of ${String(orphaned)} belongs to nothing`);
}

async function checkRows(q: Queries, progress: Progress): Promise<void> {
  const [total = 0] = await column<number>(q, sql`select count(*) from changes`);
  let done = 0;
  for await (const batch of streamRows(q, changes, sql`true`)) {
    for (const change of batch) {
      obey(ROW_RULES.changes, change, 'changes');
      if (change.record === null) continue;
      obey(RECORD_RULES[change.tableName], change.record, change.tableName);
      if (change.record.id !== change.recordId) throw breaksRule('a change names the wrong record');
    }
    await reach(progress, (done += batch.length) / total);
  }
  for (const [table, rule] of [
    [drafts, ROW_RULES.drafts],
    [flightDrafts, ROW_RULES.flightDrafts],
    [species, ROW_RULES.species],
    [tracks, ROW_RULES.tracks],
  ] as const) {
    for await (const batch of streamRows(q, table, sql`true`))
      for (const row of batch) obey(rule, row, getTableName(table));
  }
}

const unlogged = SHARED_TABLES.map(
  (table) =>
    `select 1 from ${table} where id not in (select record_id from changes where table_name = '${table}' and record is not null)`,
);
const rowless = SHARED_TABLES.map(
  (table) => `(table_name = '${table}' and record_id not in (select id from ${table}))`,
);

/** Each finds rows that break the rule. */
const CROSS_RULES = {
  'it holds no project': 'select 1 where not exists (select 1 from projects)',
  'a record has no history': unlogged.join(' union all '),
  'a record is missing, though never deleted': `select 1 from changes where record is not null and (${rowless.join(' or ')})`,
  'a change is blank, though never deleted':
    "select 1 from changes where kind = 'save' and record is null and id not in (select value from changes, json_each(saw) where kind = 'delete')",
  'a project is marked as deleted': "select 1 from changes where kind = 'delete' and table_name = 'projects'",
  'a fix is not made of numbers':
    "select 1 from fixes where typeof(at) <> 'integer' or typeof(period) <> 'integer' or typeof(accuracy_m) <> 'real' or accuracy_m < 0",
};

/**
 * Trusts nothing. `ownSchema` is that of the file's version: only tables and indexes, so a file that matches it has
 * nothing that could run. Leaves the file at the current version.
 */
export async function checkFile(file: SqlConnection, ownSchema: string, progress: Progress): Promise<void> {
  try {
    await file.exec('pragma trusted_schema = off; pragma cell_size_check = on');
    if ((await schemaOf(file)) !== ownSchema)
      throw new BadFileError('The project file has been altered: its tables are not the app’s own.');
    await checkEngineRules(file);
    await migrate(file);
    await checkRows(queriesOn(file), progress);
    for (const [rule, select] of Object.entries(CROSS_RULES)) {
      if ((await file.query(`${select} limit 1`, [])).length > 0) throw breaksRule(rule);
    }
  } catch (error) {
    throw error instanceof BadFileError || progress.signal?.aborted ? error : damaged(explainFailure(error));
  }
}
