import { getTableName, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Change } from '../../domain/log/changes';
import { breachOf, RECORD_RULES, ROW_RULES } from '../../domain/log/rules';
import { fieldsOf, isOfSurvey, SET_UP_TABLES, SHARED_TABLES } from '../../domain/log/shared';
import type { SqlConnection } from '../../domain/platform';
import { partOf, pass, type Progress } from '../../domain/progress';
import { queriesOn, type Queries } from '../database';
import { explainFailure } from '../errors';
import { migrate } from '../migrate';
import { changes, drafts, flightDrafts, species, tracks } from '../schema';
import { column, streamRows } from '../wholeRows';

class BadFileError extends Error {}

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

export async function countRows(file: SqlConnection): Promise<number> {
  const tables = await file.query(
    "select name from sqlite_master where type = 'table' and name not like 'sqlite%'",
    [],
  );
  const counts = tables.map(([name]) => `(select count(*) from ${String(name)})`);
  return Number((await file.query(`select ${counts.join(' + ')}`, []))[0]?.[0]);
}

const compiled = new Map<z.ZodType, z.ZodType>();

/** Compiling a rule takes a moment, which pays only over the many rows of a file. */
function obey(rule: z.ZodType, row: unknown, table: string): void {
  if (!compiled.has(rule)) compiled.set(rule, z.compile(rule));
  const breach = breachOf(compiled.get(rule) ?? rule, row, table);
  if (breach) throw breaksRule(breach);
}

function isFiledRightly({ tableName, recordId, surveyId, projectId, record }: Change): boolean {
  if (record && record.id !== recordId) return false;
  if (!SET_UP_TABLES.includes(tableName))
    return (
      surveyId !== null && surveyId === (isOfSurvey(tableName) ? (record?.surveyId ?? surveyId) : recordId)
    );
  return (
    surveyId === null &&
    projectId === (tableName === 'projects' ? recordId : (record?.projectId ?? projectId))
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
      if (change.record !== null) obey(RECORD_RULES[change.tableName], change.record, change.tableName);
      if (!isFiledRightly(change)) throw breaksRule('a change names the wrong record');
      if (change.fields?.some((field) => !Object.hasOwn(fieldsOf(change.tableName), field)))
        throw breaksRule('a change names a field that its record does not have');
    }
    pass(progress, (done += batch.length) / total);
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

const rowCounts = SHARED_TABLES.map((table) => `(select count(*) from ${table})`);
const rowless = SHARED_TABLES.map(
  (table) => `(table_name = '${table}' and record_id not in (select id from ${table}))`,
);

/** Each finds rows that break the rule. */
const CROSS_RULES = Object.entries({
  'it holds no project': 'select 1 where not exists (select 1 from projects)',
  'a record is missing, though never deleted': `select 1 from changes where record is not null and (${rowless.join(' or ')})`,
  // Given the rule above, any row more than the log has records is one that it does not know.
  'a record has no history': `select 1 where ${rowCounts.join(' + ')} <> (select count(distinct record_id || ' ' || table_name) from changes where record is not null)`,
  'a change is blank, though never deleted':
    "select 1 from changes where kind = 'save' and record is null and record_id || ' ' || id not in (select record_id || ' ' || value from changes, json_each(saw) where kind = 'delete')",
  'a project is marked as deleted': "select 1 from changes where kind = 'delete' and table_name = 'projects'",
  'a fix is not made of numbers':
    'select 1 from fixes where not (at between -864e5 and 2e14 and at = at | 0 and period = period | 0 and accuracy_m between 0 and 1e300)',
});

/**
 * Trusts nothing. `ownSchema` is that of the file's version: only tables and indexes, so a file that matches it has
 * nothing that could run. Leaves the file at the current version.
 */
export async function checkFile(file: SqlConnection, ownSchema: string, progress: Progress): Promise<void> {
  try {
    await file.exec(
      'pragma trusted_schema = off; pragma cell_size_check = on; pragma temp_store = memory; pragma cache_size = -32000',
    );
    if ((await schemaOf(file)) !== ownSchema)
      throw new BadFileError('The project file has been altered: its tables are not the app’s own.');
    await checkEngineRules(file);
    await migrate(file);
    await checkRows(queriesOn(file), partOf(progress, 0.2, 0.85));
    for (const [index, [rule, select]] of CROSS_RULES.entries()) {
      pass(partOf(progress, 0.85, 1), index / CROSS_RULES.length);
      if ((await file.query(`${select} limit 1`, [])).length > 0) throw breaksRule(rule);
    }
  } catch (error) {
    throw error instanceof BadFileError || progress.signal?.aborted ? error : damaged(explainFailure(error));
  }
}
