import { sql } from 'drizzle-orm';

import { SHARED_TABLES } from '../../domain/log/shared';
import { sumOf } from '../../domain/numbers';
import { partOf, pass, type Progress } from '../../domain/progress';
import type { Database, Queries } from '../database';
import { rehome } from '../log/changes';
import { guessEnds } from '../log/settleSurveys';
import { column, listOf } from '../wholeRows';
import { breaksRule } from './check';
import { bringBack, keepActiveSurvey, NEW_CHANGES, uniteLogs } from './mergeLogs';
import { settleRecords, type Outcome } from './mergeRecords';
import { countNewFixes, mergeTracks } from './mergeTracks';

export interface Merged extends Outcome {
  /** A namesake is another project here, such as one that was set up separately for the same site. */
  projects: { id: string; name: string; isNew: boolean; hasNamesake: boolean }[];
  /** Entries of the log. There can be some where nothing else differs, as for a record made and deleted elsewhere. */
  addedChanges: number;
  addedFixes: number;
  addedDrafts: number;
}

/**
 * They come parked, unless they have been completed or discarded. A half-made correction comes only with a restore,
 * being of no use to a colleague. Gives the survey of each.
 */
async function mergeDrafts(tx: Queries, restoredIds: string[]): Promise<string[]> {
  const restored = sql`survey_id in (select id from main.surveys where project_id in ${listOf(restoredIds)})`;
  const fresh = sql`from file.drafts where survey_id in (select id from main.surveys) and id not in (select id from main.drafts)
    and editing = (id in (select id from main.observations)) and (${restored} or not exists (select 1 from main.changes where record_id = drafts.id and fields is null))`;
  const surveyIds = await column<string>(tx, sql`select survey_id ${fresh}`);
  await tx.run(
    sql`insert into drafts select id, survey_id, editing, 1, observed_at, offset_min, "values" ${fresh}`,
  );
  // Only onto a flight that is as it was when the form was filled in.
  await tx.run(sql`insert or ignore into flight_drafts select * from file.flight_drafts as draft where id in (select id from main.flights)
    and not exists (select 1 from main.changes where record_id = draft.id and id not in (select id from file.changes))`);
  return surveyIds;
}

/** The engine would say so only at the commit, which a preview never reaches. */
async function refuseOrphans(tx: Queries): Promise<void> {
  for (const table of SHARED_TABLES) {
    if ((await tx.values(sql`select 1 from pragma_foreign_key_check(${table}, 'main') limit 1`)).length > 0)
      throw breaksRule(`a row of ${table} belongs to nothing`);
  }
}

/** Does as much as it takes to know the outcome, and gives the way to do the rest. */
async function beginMerge(
  tx: Queries,
  restore: string[],
  progress: Progress,
): Promise<[Merged, finish: (progress: Progress) => Promise<void>]> {
  const rows = await tx.values<[string, string, number, number]>(
    sql`select id, name, id not in (select id from main.projects),
      lower(name) in (select lower(name) from main.projects where id <> theirs.id) from file.projects as theirs order by name`,
  );
  const projects = rows.map(([id, name, isNew, named]) => ({
    id,
    name,
    isNew: !!isNew,
    hasNamesake: !!named,
  }));
  const restoredIds = projects.filter(({ isNew }) => isNew).map(({ id }) => id);

  await tx.run(sql`pragma defer_foreign_keys = on`);
  const addedChanges = await uniteLogs(tx, partOf(progress, 0, 0.2));
  await bringBack(tx, restore);
  await keepActiveSurvey(tx);
  const outcome = await settleRecords(tx, partOf(progress, 0.2, 0.85));
  await refuseOrphans(tx);
  const drafted = await mergeDrafts(tx, restoredIds);
  const newFixes = await countNewFixes(tx, partOf(progress, 0.85, 1));

  async function finish(rest: Progress): Promise<void> {
    const retimed = await column<string>(
      tx,
      sql`select id from main.surveys where end_guessed or id in (select record_id from ${NEW_CHANGES} and table_name = 'surveys')
        or id in (select record_id from main.changes where kind = 'delete')`,
    );
    await mergeTracks(tx, [...new Set([...newFixes.keys(), ...retimed])], rest);
    await tx.run(sql`insert or ignore into species select * from file.species`);
    await guessEnds(tx);
    await rehome(tx, [
      ...retimed,
      ...(await column<string>(tx, sql`select distinct survey_id from ${NEW_CHANGES}`)),
    ]);
    await tx.run(sql`update changes set backed_up = 0
      where record_id in ${listOf([...newFixes.keys(), ...drafted])} and project_id not in ${listOf(restoredIds)}`);
    pass(rest, 1);
  }

  const addedFixes = sumOf([...newFixes.values()], Number);
  return [{ ...outcome, projects, addedChanges, addedFixes, addedDrafts: drafted.length }, finish];
}

/** What the engine refuses in a merge can only have come from the file's log. */
function blameFile(error: Error): never {
  throw /constraint failed/i.test(error.message)
    ? breaksRule(error.message.replace(/^[^]*?(\w+( KEY)? constraint)/, '$1'))
    : error;
}

/** Merges the attached `file`, which has been checked. `restore` names records that are not to be deleted. */
export function mergeFile(db: Database, restore: string[], progress: Progress): Promise<Merged> {
  async function merge(tx: Queries): Promise<Merged> {
    const [merged, finish] = await beginMerge(tx, restore, partOf(progress, 0, 0.7));
    await finish(partOf(progress, 0.7, 0.99));
    return merged;
  }
  return db.write(merge, { unlogged: true }).catch(blameFile);
}

class TakeBack extends Error {
  constructor(readonly merged: Merged) {
    super();
  }
}

/** Says what `mergeFile` would do, by beginning it and taking that back. */
export function previewFile(db: Database, progress: Progress): Promise<Merged> {
  async function attempt(tx: Queries): Promise<never> {
    throw new TakeBack((await beginMerge(tx, [], progress))[0]);
  }
  return db
    .write(attempt, { unlogged: true })
    .catch((error: Error) => (error instanceof TakeBack ? error.merged : blameFile(error)));
}
