import { eq, sql } from 'drizzle-orm';

import type { MapFlight } from '../domain/flight';
import type { Position } from '../domain/geo';
import { titleOf, type MapPoint } from '../domain/observation';
import type { Project } from '../domain/project';
import { speciesName } from '../domain/species/ref';
import type { Survey } from '../domain/survey';
import { DAY_MS } from '../domain/time';
import type { Database } from './database';
import { jsonRows } from './jsonRows';
import { readMapFlights, readMapPoints } from './mapRows';
import { flights, observations, surveys } from './schema';
import { listOf } from './wholeRows';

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

/** Few enough that neither the screen nor a write waits long for a batch. */
const BATCH_SURVEYS = 25;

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

  const marks: ProjectMarks = {
    points: [],
    flights: [],
    sketch: [],
    hasEarlierYears: latest.length < all.length,
  };
  for (let start = 0; start < wanted.length; start += BATCH_SURVEYS) {
    if (signal?.aborted) throw new Error('It was cancelled.');
    const batch = wanted.slice(start, start + BATCH_SURVEYS);
    const where = sql`survey_id in ${listOf(batch.map(([id]) => id))}`;
    if (speciesId) where.append(sql` and species_id = ${speciesId}`);
    await db.read(async (q) => {
      const sketches = await jsonRows<[Position[][]]>(
        q,
        sql`summary -> 'sketch'`,
        sql`select * from tracks where survey_key in ${listOf(batch.map(([, key]) => key))}`,
      );
      marks.sketch.push(...sketches.flat(2));
      marks.points = marks.points.concat(await readMapPoints(q, project, where));
      marks.flights.push(
        ...(await readMapFlights(q, project, sql`${where} and json_array_length(line) > 1`)),
      );
    });
  }
  return marks;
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
