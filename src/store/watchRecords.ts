import { sql } from 'drizzle-orm';

import type { HeightRange } from '../domain/bands';
import { inBatches } from '../domain/collections';
import type { WatchRecords } from '../domain/findings';
import type { Database } from './database';
import { flights, tallies, weather } from './schema';
import { inScope, type Scope } from './scope';
import { column, listOf, wholeRows } from './wholeRows';

/** Each in time order. */
export function loadWatchRecords(db: Database, scope: Scope): Promise<WatchRecords> {
  return db.read(async (q) => ({
    flights: (await wholeRows(q, flights, inScope(scope))).sort((a, b) => a.startedAt - b.startedAt),
    tallies: (await wholeRows(q, tallies, inScope(scope))).sort((a, b) => a.at - b.at),
    weather: (await wholeRows(q, weather, inScope(scope))).sort((a, b) => a.at - b.at),
  }));
}

const BATCH_ROWS = 200;

/** In time order. Each batch takes its own turn at the database. */
export async function* streamWatchRecords<Table extends typeof flights | typeof tallies | typeof weather>(
  db: Database,
  table: Table,
  scope: Scope,
): AsyncGenerator<Table['$inferSelect'][]> {
  const [time, key] = 'at' in table ? (['at', 'at'] as const) : (['started_at', 'startedAt'] as const);
  const timeOf = (row: object): number => (row as Record<typeof key, number>)[key];
  const rowIds = await db.read((q) =>
    column<number>(
      q,
      sql`select rowid from ${table} where ${inScope(scope)} order by ${sql.raw(time)}, rowid`,
    ),
  );
  for (const batch of inBatches(rowIds, BATCH_ROWS)) {
    const rows = await db.read((q) => wholeRows(q, table, sql`rowid in ${listOf(batch)}`));
    yield rows.sort((a, b) => timeOf(a) - timeOf(b));
  }
}

/** The bands in which flights were timed, lowest first. */
export async function loadFlightBands(db: Database, scope: Scope): Promise<HeightRange[]> {
  const rows = await db.read((q) =>
    q.values<
      [number, number | null]
    >(sql`select distinct value ->> '$.band.minM' as min_m, value ->> '$.band.maxM' as max_m
      from flights, json_each(band_times) where ${inScope(scope)} and min_m is not null order by min_m, max_m nulls last`),
  );
  return rows.map(([minM, maxM]) => ({ minM, maxM }));
}
