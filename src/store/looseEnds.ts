import { and, eq, sql } from 'drizzle-orm';

import { effortMs, type Survey } from '../domain/survey';
import { HOUR_MS, MINUTE_MS, type Moment } from '../domain/time';
import type { Database, Queries } from './database';
import { drafts, surveys } from './schema';
import { readSummary } from './tracks';

/** With nothing happening for this long, the surveyor has probably forgotten to finish. */
const FORGOTTEN_MS = HOUR_MS;

export interface Loose {
  survey: Survey;
  draftCount: number;
  /** The last activity, when that is long ago. */
  idleSince: Moment | null;
}

/** When anything was last recorded, or the surveyor last moved. */
export async function readLastActivity(q: Queries, { id, key }: Pick<Survey, 'id' | 'key'>): Promise<number> {
  const [latest] = await q.values<[number | null]>(sql`select max(at) from (
    select max(observed_at) as at from observations where survey_id = ${id}
    union all select max(observed_at) from drafts where survey_id = ${id} and not editing
    union all select max(coalesce(ended_at, alive_at)) from flights where survey_id = ${id}
    union all select max(at) from tallies where survey_id = ${id}
    union all select max(at) from weather where survey_id = ${id})`);
  return Math.max(latest?.[0] ?? 0, (await readSummary(q, key)).lastMovedAt ?? 0);
}

/** The active survey, with what should be raised before it is finished. */
export function loadLooseEnds(db: Database, now: Moment): Promise<Loose | null> {
  return db.read(async (q) => {
    const [survey] = await q
      .select()
      .from(surveys)
      .where(sql`status = 'active'`);
    if (!survey) return null;
    const draftCount = await q.$count(drafts, and(eq(drafts.surveyId, survey.id), eq(drafts.editing, false)));
    const period = survey.periods.at(-1);
    if (period?.endedAt !== null) return { survey, draftCount, idleSince: null };
    // An empty sky is still being watched, so a watch is not idle before its planned end.
    const plannedEnd = survey.plannedMin
      ? now.at + survey.plannedMin * MINUTE_MS - effortMs(survey.periods, now.at)
      : 0;
    const at = Math.max(period.startedAt, plannedEnd, await readLastActivity(q, survey));
    return {
      survey,
      draftCount,
      idleSince: now.at - at > FORGOTTEN_MS ? { at, offsetMin: period.startOffsetMin } : null,
    };
  });
}
