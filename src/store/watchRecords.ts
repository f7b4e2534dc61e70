import { sql, type SQL } from 'drizzle-orm';

import type { WatchRecords } from '../domain/findings';
import type { Database } from './database';
import type { Scope } from './exports';
import { flights, tallies, weather } from './schema';
import { wholeRows } from './wholeRows';

export function inScope({ projectId, surveyId }: Scope): SQL {
  return surveyId
    ? sql`survey_id = ${surveyId}`
    : sql`survey_id in (select id from surveys where project_id = ${projectId})`;
}

/** Each in time order. */
export function loadWatchRecords(db: Database, scope: Scope): Promise<WatchRecords> {
  return db.read(async (q) => ({
    flights: (await wholeRows(q, flights, inScope(scope))).sort((a, b) => a.startedAt - b.startedAt),
    tallies: (await wholeRows(q, tallies, inScope(scope))).sort((a, b) => a.at - b.at),
    weather: (await wholeRows(q, weather, inScope(scope))).sort((a, b) => a.at - b.at),
  }));
}
