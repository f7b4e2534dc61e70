import { sql, type SQL } from 'drizzle-orm';

import type { HeightRange } from '../domain/bands';
import { inBatches } from '../domain/collections';
import type { WatchRecords } from '../domain/findings';
import type { SpeciesRef } from '../domain/species/ref';
import type { Database } from './database';
import type { Scope } from './exports';
import { flights, observations, tallies, weather } from './schema';
import { column, listOf, wholeRows } from './wholeRows';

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

/** Of points, flights and tallies alike. */
export async function loadSpeciesInScope(db: Database, scope: Scope): Promise<SpeciesRef[]> {
  const selects = [observations, flights, tallies].map(
    (table) => sql`select species_key, scientific_name, common_name from ${table} where ${inScope(scope)}`,
  );
  const rows = await db.read((q) =>
    q.values<[number | null, string, string]>(sql.join(selects, sql` union `)),
  );
  return rows.map(([key, scientificName, commonName]) => ({ key, scientificName, commonName }));
}
