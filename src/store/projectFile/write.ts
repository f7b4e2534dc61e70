import { sql, type SQL } from 'drizzle-orm';

import { RECORD_TABLES, SET_UP_TABLES } from '../../domain/log/shared';
import { pass, type Progress } from '../../domain/progress';
import { speciesId } from '../../domain/species/ref';
import type { Database, Queries } from '../database';
import { projects } from '../schema';
import { column, listOf } from '../wholeRows';
import { changeColumns } from './backedUp';
import { planTurns, refuseOutgrown } from './size';

export interface Contents {
  projectIds: string[];
  /** No surveys or records, nor their history. */
  setUpOnly?: boolean;
}

export interface Written {
  /** In all its tables. */
  rowCount: number;
  /** The changes that were in no backup before. */
  freshChangeIds: string[];
}

/** Which rows of each table to take. A table that no selection names never leaves the device. */
type Selection = Record<string, SQL>;

const ofProjects = (projectIds: string[]): SQL => sql`project_id in ${listOf(projectIds)}`;
const notYetTaken = (table: string): SQL => sql.raw(`id not in (select id from file.${table})`);

async function setUpOf(q: Queries, projectIds: string[]): Promise<Selection> {
  const chosen = sql`id in ${listOf(projectIds)}`;
  const named = (await q.select().from(projects).where(chosen)).flatMap((project) => [
    ...project.targetSpecies,
    ...project.sensitiveSpecies,
    ...project.birds.map(({ species }) => species),
  ]);
  return {
    ...Object.fromEntries(SET_UP_TABLES.map((table) => [table, ofProjects(projectIds)])),
    projects: chosen,
    changes: sql`survey_id is null and ${ofProjects(projectIds)}`,
    species: sql`id in ${listOf(named.map(speciesId))}`,
  };
}

/** Any that was made, and given to one of these watches, after the set-up was copied. */
async function latePointsOf(q: Queries, surveyIds: string[]): Promise<Selection> {
  const ids = await column<string>(
    q,
    sql`select id from main.vantage_points where ${notYetTaken('vantage_points')}
      and id in (select vantage_point_id from main.surveys where id in ${listOf(surveyIds)})`,
  );
  if (ids.length === 0) return {};
  return {
    vantage_points: sql`id in ${listOf(ids)}`,
    changes: sql`record_id in ${listOf(ids)} and ${notYetTaken('changes')}`,
  };
}

function allOf(surveyIds: string[]): Selection {
  const ids = listOf(surveyIds);
  const ofSurvey = sql`survey_id in ${ids}`;
  const ofTrack = sql`survey_key in (select key from main.surveys where id in ${ids})`;
  const recorded = ['observations', 'flights', 'tallies'].map(
    (table) => sql`select species_id from main.${sql.raw(table)} where ${ofSurvey}`,
  );
  return {
    surveys: sql`id in ${ids}`,
    ...Object.fromEntries([...RECORD_TABLES, 'changes', 'drafts'].map((table) => [table, ofSurvey])),
    fixes: ofTrack,
    tracks: ofTrack,
    flight_drafts: sql`id in (select id from main.flights where ${ofSurvey})`,
    species: sql`id in (${sql.join(recorded, sql` union `)}) and ${notYetTaken('species')}`,
  };
}

async function rowsWritten(q: Queries): Promise<number> {
  return (await q.values<[number]>(sql`select total_changes()`))[0]?.[0] ?? 0;
}

async function copy(tx: Queries, selection: Selection, written: Written): Promise<void> {
  if (Object.keys(selection).length === 0) return;
  const before = await rowsWritten(tx);
  for (const [table, where] of Object.entries(selection)) {
    const [name, columns] = [sql.raw(table), table === 'changes' ? changeColumns(sql`1`) : sql`*`];
    await tx.run(sql`insert into file.${name} select ${columns} from main.${name} where ${where}`);
  }
  written.rowCount += (await rowsWritten(tx)) - before;
  // The active survey goes on gaining track and effort, so no backup has all of it.
  const fresh = sql`select id from main.changes where ${selection.changes} and not backed_up
    and record_id not in (select id from main.surveys where status = 'active')`;
  for (const id of await column<string>(tx, fresh)) written.freshChangeIds.push(id);
}

async function copySurveys(
  tx: Queries,
  planned: string[],
  projectIds: string[],
  written: Written,
): Promise<void> {
  if ((await tx.$count(projects, sql`id in ${listOf(projectIds)}`)) < projectIds.length)
    throw new Error('The project has been deleted.');
  const stillHere = await column<string>(
    tx,
    sql`select value from ${listOf(planned)} where exists (select 1 from main.changes where survey_id = value and ${ofProjects(projectIds)})`,
  );
  await copy(tx, await latePointsOf(tx, stillHere), written);
  await copy(tx, allOf(stillHere), written);
}

/**
 * Fills the attached, empty `file` in short turns, between which a Save or a fix goes first. Each survey is copied
 * within one turn, so it is whole, and no older than the start of the backup.
 */
export async function fillFile(
  db: Database,
  { projectIds, setUpOnly }: Contents,
  limitBytes: number,
  progress: Progress,
): Promise<Written> {
  const written: Written = { rowCount: 0, freshChangeIds: [] };
  const takeTurn = (work: (tx: Queries) => Promise<void>): Promise<void> =>
    db.write(
      async (tx) => {
        await work(tx);
        await refuseOutgrown(tx, limitBytes);
      },
      { unlogged: true },
    );

  // A file that is cut off half way is thrown away, so its commits need not wait for the disk.
  await db.read(async (q) => {
    await q.run(sql`pragma file.synchronous = off`);
    await q.run(sql`pragma file.journal_mode = memory`);
    await q.run(sql`pragma file.cache_size = -32000`);
  });
  const turns = setUpOnly ? [] : await db.read((q) => planTurns(q, projectIds, limitBytes));
  await takeTurn(async (tx) => copy(tx, await setUpOf(tx, projectIds), written));
  for (const [index, surveyIds] of turns.entries()) {
    pass(progress, index / turns.length);
    await takeTurn((tx) => copySurveys(tx, surveyIds, projectIds, written));
  }
  return written;
}
