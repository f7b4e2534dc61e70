import { sql } from 'drizzle-orm';

import { closed, finishedTiming } from '../../domain/survey';
import type { Queries } from '../database';
import { readLastActivity } from '../looseEnds';
import { surveys } from '../schema';
import { changeSurvey } from '../surveys';
import { trimTrack } from '../tracks';

/** A survey that is active on another device is shown as ended at its last activity. That is derived, and never logged. */
export async function guessEnds(tx: Queries): Promise<void> {
  for (const survey of await tx
    .select()
    .from(surveys)
    .where(sql`end_guessed and status = 'finished'`)) {
    const end = {
      at: await readLastActivity(tx, survey),
      offsetMin: survey.periods.at(-1)?.startOffsetMin ?? survey.offsetMin,
    };
    await changeSurvey(tx, survey.id, finishedTiming(closed(survey.periods, end)));
    await trimTrack(tx, survey.key, end.at);
  }
}
