import { sql, type SQL } from 'drizzle-orm';

import { inBatches } from '../../domain/collections';
import { pass, type Progress } from '../../domain/progress';
import type { Queries } from '../database';
import { rebuildSummary } from '../tracks';
import { column, listOf } from '../wholeRows';

const PAIRED = sql`file.surveys as theirs join main.surveys as ours using (id)`;
const TRACKS_AT_ONCE = 25;

async function eachBatch(
  ids: string[],
  progress: Progress,
  work: (ids: SQL) => Promise<void>,
): Promise<void> {
  const batches = inBatches(ids, TRACKS_AT_ONCE);
  for (const [index, batch] of batches.entries()) {
    pass(progress, index / batches.length);
    await work(listOf(batch));
  }
}

/** How many fixes only the file has, for each survey that has any. */
export async function countNewFixes(tx: Queries, progress: Progress): Promise<Map<string, number>> {
  const counts = new Map<string, number>();
  const tracked = sql`select id from ${PAIRED} where exists (select 1 from file.fixes where survey_key = theirs.key) order by ours.key`;
  await eachBatch(await column<string>(tx, tracked), progress, async (ids) => {
    const rows = await tx.values<[string, number]>(sql`select id, (select count(*) from (
        select at from file.fixes where survey_key = theirs.key except select at from main.fixes where survey_key = ours.key order by at))
      from ${PAIRED} where id in ${ids} order by ours.key`);
    for (const [id, count] of rows) if (count > 0) counts.set(id, count);
  });
  return counts;
}

/** By union. A summary is worked out again only where the file's own cannot serve. */
export function mergeTracks(tx: Queries, surveyIds: string[], progress: Progress): Promise<void> {
  const countOf = (schema: string, side: string): SQL =>
    sql.raw(`(select count(*) from ${schema}.fixes where survey_key = ${side}.key)`);
  const alike = sql`ours.periods = theirs.periods and ${countOf('main', 'ours')} = ${countOf('file', 'theirs')}`;
  return eachBatch(surveyIds, progress, async (ids) => {
    await tx.run(sql`insert or ignore into fixes select ours.key, at, period, lat, lon, accuracy_m
      from ${PAIRED} cross join file.fixes on survey_key = theirs.key where id in ${ids}`);
    const summaries = sql`${PAIRED} join file.tracks on survey_key = theirs.key`;
    const copied = listOf(
      await column<string>(tx, sql`select id from ${summaries} where id in ${ids} and ${alike}`),
    );
    await tx.run(
      sql`insert or replace into tracks select ours.key, summary from ${summaries} where id in ${copied}`,
    );
    const rest = sql`select key from main.surveys as survey where id in ${ids} and id not in ${copied} and ${countOf('main', 'survey')} > 0`;
    for (const key of await column<number>(tx, rest)) await rebuildSummary(tx, key);
  });
}
