import { sql, type SQL } from 'drizzle-orm';

import { inBatches } from '../../domain/collections';
import { isDelete, isOwnDelete, recordOf, unseenBy, type Change } from '../../domain/log/changes';
import { titleOfRecord } from '../../domain/log/describe';
import { isOfSurvey, SHARED_TABLES, type SharedTable } from '../../domain/log/shared';
import { sumOf } from '../../domain/numbers';
import { pass, type Progress } from '../../domain/progress';
import type { Queries } from '../database';
import { refill, writeRecords } from '../log/changes';
import { disputesIn, markDisputed, type Dispute } from '../log/conflicts';
import { ERASE } from '../log/triggers';
import { column, listOf } from '../wholeRows';
import { groupOf, noCounts, type Counts } from './backedUp';
import { breaksRule } from './check';
import { NEW_CHANGES, readFullLogs } from './mergeLogs';

/** A record that is deleted once the file is merged, but whose contents one side still has. */
export interface Lost {
  id: string;
  title: string;
  /** It is the file that deletes it. Otherwise it was deleted here already. */
  isHere: boolean;
}

export interface Outcome {
  added: Counts;
  changed: Counts;
  deleted: Counts;
  disputes: Dispute[];
  /** A survey stands for its records too. */
  lost: Lost[];
}

/** Surveys decide the fate of their records, and then of vantage points. */
const ORDER: SharedTable[] = [
  ...SHARED_TABLES.filter((table) => table !== 'vantage_points'),
  'vantage_points',
];

/** The ids that outlive a delete because a record, parked sighting or watch that it never saw depends on them. */
const NEEDED: Partial<Record<SharedTable, (ids: SQL) => SQL>> = {
  surveys: (
    ids,
  ) => sql`select survey_id from main.changes as save where survey_id in ${ids} and record is not null
    and not exists (select 1 from main.changes, json_each(saw) where record_id = save.record_id and kind = 'delete' and value = save.id)
    union select survey_id from (select id, survey_id from main.drafts union select id, survey_id from file.drafts)
      where id not in (select record_id from main.changes)`,
  vantage_points: (ids) => sql`select vantage_point_id from main.surveys where vantage_point_id in ${ids}`,
};

/**
 * Which of these records, all of whose saves a delete saw, live on. A survey that is kept keeps the records that went
 * only with it, or it would count as effort that found no birds.
 */
async function findSpared(tx: Queries, table: SharedTable, logs: Change[][]): Promise<Set<string>> {
  const candidates = logs.flatMap((log) =>
    (isOfSurvey(table) ? unseenBy(isOwnDelete, log) : log).slice(0, 1),
  );
  const ids = listOf(candidates.map(({ recordId }) => recordId));
  const select = isOfSurvey(table)
    ? sql`select record_id from main.changes where record_id in ${ids} and +survey_id in (select id from main.surveys)`
    : NEEDED[table]?.(ids);
  return new Set(select && candidates.length > 0 ? await column<string>(tx, select) : []);
}

/** The records of one table that must be looked at. */
interface Work {
  table: SharedTable;
  ids: string[];
  /** Those with changes that are new here. */
  news: Set<string>;
  /** Those that had a row before the merge. */
  present: Set<string>;
}

async function idsByTable(tx: Queries, from: SQL): Promise<Map<string, string[]>> {
  const rows = await tx.values<[string, string]>(
    sql`select table_name, json_group_array(distinct record_id) from ${from} group by table_name`,
  );
  return new Map(rows.map(([table, ids]) => [table, JSON.parse(ids) as string[]]));
}

async function findWork(tx: Queries): Promise<Work[]> {
  const hasContents = (schema: string): SQL =>
    sql.raw(
      `exists (select 1 from ${schema}.changes where record_id = deletion.record_id and record is not null)`,
    );
  const changed = await idsByTable(tx, NEW_CHANGES);
  // Their fate may hang on other records, so it is worked out at every merge.
  const contested = await idsByTable(
    tx,
    sql`main.changes as deletion where kind = 'delete' and (${hasContents('main')} or ${hasContents('file')})`,
  );
  // A guessed end is guessed again, since more may have come.
  const guessed = await column<string>(tx, sql`select id from main.surveys where end_guessed`);

  const all = [];
  for (const table of ORDER) {
    const news = new Set(changed.get(table));
    const ids = [
      ...new Set([...news, ...(contested.get(table) ?? []), ...(table === 'surveys' ? guessed : [])]),
    ];
    const here = sql`select id from main.${sql.raw(table)} where id in ${listOf(ids)}`;
    if (ids.length > 0) all.push({ table, ids, news, present: new Set(await column<string>(tx, here)) });
  }
  return all;
}

/** A record's changes are copied to a file together, so they must agree on where it belongs. */
function requireOneOwner([first, ...rest]: Change[]): void {
  const ownerOf = ({ tableName, surveyId, projectId }: Change): string =>
    `${tableName} ${surveyId ?? projectId}`;
  if (first && rest.some((change) => ownerOf(change) !== ownerOf(first)))
    throw breaksRule('one id names two records');
}

async function settleBatch(
  tx: Queries,
  { table, ids, news, present }: Work,
  outcome: Outcome,
): Promise<void> {
  const records = await readFullLogs(tx, ids);
  const doomed = new Set(
    records.map(({ log }) => log).filter((log) => log.some(isDelete) && unseenBy(isDelete, log).length === 0),
  );
  const spared = await findSpared(tx, table, [...doomed]);
  const [living, regains, dead, disputed]: [Change[][], Change[], string[], string[]] = [[], [], [], []];
  const group = groupOf(table);

  for (const { log, regained } of records) {
    requireOneOwner(log);
    const id = log.find(({ record }) => record)?.recordId;
    if (!id) continue;
    const isHere = present.has(id);
    if (doomed.has(log) && !spared.has(id)) {
      dead.push(id);
      if (isHere) outcome.deleted[group]++;
      outcome.lost.push({ id, isHere, title: titleOfRecord(table, recordOf(log) ?? {}) });
      continue;
    }
    living.push(log);
    regains.push(...regained);
    if (isHere && !news.has(id) && regained.length === 0) continue;
    outcome[isHere ? 'changed' : 'added'][group]++;
    const found = disputesIn(log);
    outcome.disputes.push(...found);
    if (found.length > 0) disputed.push(id);
  }

  await refill(tx, regains);
  await writeRecords(tx, table, living);
  await markDisputed(tx, disputed);
  if (dead.length === 0) return;
  await tx.run(sql`delete from ${sql.raw(table)} where id in ${listOf(dead)}`);
  await tx.run(sql`delete from drafts where id in ${listOf(dead)}`);
  await tx.run(sql`${sql.raw(ERASE)} and record_id in ${listOf(dead)}`);
}

/** Makes every row agree with the united log. */
export async function settleRecords(tx: Queries, progress: Progress): Promise<Outcome> {
  const outcome: Outcome = {
    added: noCounts(),
    changed: noCounts(),
    deleted: noCounts(),
    disputes: [],
    lost: [],
  };
  const all = await findWork(tx);
  const total = sumOf(all, ({ ids }) => ids.length);
  let done = 0;
  for (const work of all) {
    for (const ids of inBatches(work.ids)) {
      await settleBatch(tx, { ...work, ids }, outcome);
      pass(progress, (done += ids.length) / total);
    }
  }
  const withSurvey = new Set(
    await column<string>(
      tx,
      sql`select record_id from main.changes where record_id in ${listOf(outcome.lost.map(({ id }) => id))}
        and record_id <> survey_id and survey_id not in (select id from main.surveys)`,
    ),
  );
  return { ...outcome, lost: outcome.lost.filter(({ id }) => !withSurvey.has(id)) };
}
