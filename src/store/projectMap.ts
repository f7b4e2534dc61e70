import { eq, sql, type SQL } from 'drizzle-orm';

import { inBatches } from '../domain/collections';
import type { MapFlight } from '../domain/flight';
import type { Position } from '../domain/geo';
import { titleOf, type MapPoint } from '../domain/observation';
import { pass } from '../domain/progress';
import type { Project } from '../domain/project';
import { speciesName } from '../domain/species/ref';
import type { Survey } from '../domain/survey';
import { DAY_MS } from '../domain/time';
import type { Database, Queries } from './database';
import { jsonRows } from './jsonRows';
import { readMapFlights, readMapPoints } from './mapRows';
import { flights, observations, surveys } from './schema';
import { column, listOf } from './wholeRows';

export interface MapScope {
  speciesId?: string;
  /** Otherwise the twelve months that end with the latest survey. */
  allYears: boolean;
}

export interface ProjectMarks {
  points: MapPoint[];
  /** Those that have a line. */
  flights: MapFlight[];
  /** The outlines of the tracks. */
  sketch: Position[][];
  hasEarlierYears: boolean;
}

/** Few enough rows that neither the screen nor a write waits long for a batch. */
const BATCH_ROWS = { observations: 3000, flights: 700, tracks: 200 };

async function readSketches(q: Queries, where: SQL): Promise<Position[][]> {
  const rows = await jsonRows<[Position[][]]>(
    q,
    sql`summary -> 'sketch'`,
    sql`select * from tracks where ${where}`,
  );
  return rows.flat(2);
}

export async function loadProjectMarks(
  db: Database,
  project: Project,
  { speciesId, allYears }: MapScope,
  signal?: AbortSignal,
): Promise<ProjectMarks> {
  const all = await db.read((q) =>
    jsonRows<[id: string, key: number, startedAt: number]>(
      q,
      sql`id, key, started_at`,
      sql`select id, key, started_at from surveys where project_id = ${project.id} order by started_at desc`,
    ),
  );
  const yearAgo = (all[0]?.[2] ?? 0) - 365 * DAY_MS;
  const latest = all.filter(([, , startedAt]) => startedAt > yearAgo);
  const wanted = allYears ? all : latest;

  async function read<Mark>(
    table: keyof typeof BATCH_ROWS,
    where: SQL,
    readBatch: (q: Queries, batch: SQL) => Promise<Mark[]>,
  ): Promise<Mark[]> {
    const rows = await db.read((q) =>
      column<number>(q, sql`select rowid from ${sql.raw(table)} where ${where}`),
    );
    const batches = [];
    for (const batch of inBatches(rows, BATCH_ROWS[table])) {
      pass({ signal }, 0);
      batches.push(await db.read((q) => readBatch(q, sql`rowid in ${listOf(batch)}`)));
    }
    return batches.flat();
  }

  const birds = sql`survey_id in ${listOf(wanted.map(([id]) => id))}`;
  if (speciesId) birds.append(sql` and species_id = ${speciesId}`);
  return {
    points: await read('observations', birds, (q, batch) => readMapPoints(q, project, batch)),
    flights: await read('flights', birds, (q, batch) =>
      readMapFlights(q, project, sql`${batch} and json_array_length(line) > 1`),
    ),
    sketch: await read('tracks', sql`survey_key in ${listOf(wanted.map(([, key]) => key))}`, readSketches),
    hasEarlierYears: latest.length < all.length,
  };
}

/** What a point or a flight on the map is, and where it was recorded. Null for anything else. */
export function loadMark(db: Database, id: string): Promise<{ title: string; survey: Survey } | null> {
  return db.read(async (q) => {
    for (const table of [observations, flights]) {
      const { commonName, scientificName, count } = table;
      const [found] = await q
        .select({ commonName, scientificName, count, survey: surveys })
        .from(table)
        .innerJoin(surveys, eq(surveys.id, table.surveyId))
        .where(eq(table.id, id));
      if (found) return { title: speciesName(found) ? titleOf(found) : 'Flight', survey: found.survey };
    }
    return null;
  });
}
