import { sql } from 'drizzle-orm';

import { SHARED_TABLES } from '../../domain/log/shared';
import { sumOf } from '../../domain/numbers';
import { reach, type Progress } from '../../domain/progress';
import type { Queries } from '../database';
import { rehome } from '../log/changes';
import { guessEnds } from '../log/settleSurveys';
import { rebuildSummary } from '../tracks';
import { column, listOf } from '../wholeRows';
import { breaksRule } from './check';
import { bringBack, findLost, settleRecords, uniteLogs, type Lost, type Outcome } from './mergeRecords';

export interface Merged extends Outcome {
  projects: { id: string; name: string; isNew: boolean }[];
  addedFixes: number;
  addedDrafts: number;
  lost: Lost[];
}

const PAIRED = sql`file.surveys as theirs join main.surveys as ours using (id)`;

/** By union. A summary is worked out again only where the file's own cannot serve. */
async function mergeTracks(tx: Queries, retimed: string[]): Promise<number> {
  const countOf = (schema: string, side: string) =>
    sql.raw(`(select count(*) from ${schema}.fixes where survey_key = ${side}.key)`);
  const total = async (): Promise<number> =>
    (await column<number>(tx, sql`select count(*) from main.fixes`))[0] ?? 0;
  const lacking = await column<string>(
    tx,
    sql`select id from ${PAIRED} where exists (select 1 from file.fixes as fix where survey_key = theirs.key
      and not exists (select 1 from main.fixes where survey_key = ours.key and at = fix.at))`,
  );
  const before = await total();
  await tx.run(sql`insert or ignore into fixes select ours.key, at, period, lat, lon, accuracy_m
    from ${PAIRED} cross join file.fixes on survey_key = theirs.key where id in ${listOf(lacking)}`);

  const stale = [...new Set([...lacking, ...retimed])];
  const alike = sql`ours.periods = theirs.periods and ${countOf('main', 'ours')} = ${countOf('file', 'theirs')}`;
  const copied = sql`${PAIRED} join file.tracks on survey_key = theirs.key where id in ${listOf(stale)} and ${alike}`;
  await tx.run(sql`insert or replace into tracks select ours.key, summary from ${copied}`);
  const rest = sql`select key from main.surveys as survey where id in ${listOf(stale)} and id not in (select id from ${copied}) and ${countOf('main', 'survey')} > 0`;
  for (const key of await column<number>(tx, rest)) await rebuildSummary(tx, key);
  return (await total()) - before;
}

/** They come parked. Half-made corrections are left with the device that is making them. */
async function mergeDrafts(tx: Queries): Promise<number> {
  const fresh = sql`from file.drafts where not editing and survey_id in (select id from main.surveys)
    and id not in (select id from main.drafts) and id not in (select record_id from main.changes)`;
  const [count = 0] = await column<number>(tx, sql`select count(*) ${fresh}`);
  await tx.run(
    sql`insert into drafts select id, survey_id, 0, 1, observed_at, offset_min, "values" ${fresh}`,
  );
  // Only onto a flight that is as it was when the form was filled in.
  await tx.run(sql`insert or ignore into flight_drafts select * from file.flight_drafts as draft where id in (select id from main.flights)
    and not exists (select 1 from main.changes where record_id = draft.id and id not in (select id from file.changes))`);
  return count;
}

/** Merges the attached `file`, which has been checked. `restore` names deleted records to bring back. */
export async function mergeFile(tx: Queries, restore: string[], progress: Progress): Promise<Merged> {
  await tx.run(sql`pragma defer_foreign_keys = on`);
  const projects = await tx.values<[string, string, number]>(
    sql`select id, name, id not in (select id from main.projects) from file.projects order by name`,
  );
  const touched = await uniteLogs(tx);
  await bringBack(tx, restore, touched);

  const total = sumOf([...touched.values()], (ids) => ids.length) + 1;
  let done = 0;
  const outcome = await settleRecords(tx, touched, (size) =>
    reach(progress, 0.8 * Math.min(1, (done += size) / total)),
  );
  const guessed = await column<string>(tx, sql`select id from main.surveys where end_guessed`);
  const addedFixes = await mergeTracks(tx, [...(touched.get('surveys') ?? []), ...guessed]);
  await reach(progress, 0.95);
  const addedDrafts = await mergeDrafts(tx);
  await tx.run(sql`insert or ignore into species select * from file.species`);
  await guessEnds(tx);
  await rehome(tx);
  // The engine would say so only at the commit, which a preview never reaches.
  for (const table of SHARED_TABLES) {
    if ((await tx.values(sql`select 1 from pragma_foreign_key_check(${table}, 'main') limit 1`)).length > 0)
      throw breaksRule(`a row of ${table} belongs to nothing`);
  }
  return {
    ...outcome,
    addedFixes,
    addedDrafts,
    projects: projects.map(([id, name, isNew]) => ({ id, name, isNew: !!isNew })),
    lost: await findLost(tx),
  };
}

/** What the engine refuses in a merge can only have come from the file's log. */
export function blameFile(error: Error): never {
  throw /constraint failed/i.test(error.message)
    ? breaksRule(error.message.replace(/^[^]*?(\w+( KEY)? constraint)/, '$1'))
    : error;
}
