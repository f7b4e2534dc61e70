import { desc, eq, sql } from 'drizzle-orm';

import type { MapFlight } from '../domain/flight';
import type { Position } from '../domain/geo';
import type { MapPoint } from '../domain/observation';
import type { Project } from '../domain/project';
import type { Survey } from '../domain/survey';
import type { Database, Page } from './database';
import { FLIGHT_COLUMNS, POINT_COLUMNS, toFlights, toPoints, type FlightRow, type PointRow } from './mapRows';
import { observations, surveys, tracks } from './schema';

export interface HistoryEntry {
  survey: Survey;
  pointCount: number;
  flightCount: number;
  /** Flights that still need a species or a line. */
  unfinishedCount: number;
  lengthM: number;
  sketch: Position[][];
  /** Enough for a mini map. */
  points: MapPoint[];
  flights: MapFlight[];
}

/** A page of a project's surveys, newest first, in one query that reads no fixes. */
export async function loadHistory(db: Database, project: Project, page: Page): Promise<HistoryEntry[]> {
  const ofSurvey = sql`survey_id = surveys.id`;
  const rows = await db.read((q) =>
    q
      .select({
        survey: surveys,
        track: tracks.summary,
        flightCount: sql<number>`(select count(*) from flights where ${ofSurvey})`,
        unfinishedCount: sql<number>`(select count(*) from flights where ${ofSurvey} and (species_id = '' or line = '[]'))`,
        flights: sql<string>`(select json_group_array(json_array(${FLIGHT_COLUMNS})) from (select * from flights where ${ofSurvey} limit 8))`,
        pointCount: sql<number>`(select count(*) from observations where ${ofSurvey})`,
        points: sql<string>`(select json_group_array(json_array(${POINT_COLUMNS})) from (select * from observations where ${ofSurvey} limit 40))`,
      })
      .from(surveys)
      .leftJoin(tracks, eq(tracks.surveyKey, surveys.key))
      .where(eq(surveys.projectId, project.id))
      .orderBy(desc(surveys.startedAt))
      .limit(page.limit)
      .offset(page.offset),
  );
  return rows.map(({ track, points, flights, ...row }) => ({
    ...row,
    flights: toFlights(JSON.parse(flights) as FlightRow[], project),
    lengthM: row.survey.typedLengthM ?? track?.lengthM ?? 0,
    sketch: track?.sketch ?? [],
    points: toPoints(JSON.parse(points) as PointRow[], project),
  }));
}

/** Where the project was last worked, for opening a map when there is no fix. */
export async function loadLastPlace(db: Database, projectId: string): Promise<Position | null> {
  const [place] = await db.read((q) =>
    q
      .select({ lat: observations.lat, lon: observations.lon })
      .from(surveys)
      .innerJoin(observations, eq(observations.surveyId, surveys.id))
      .where(eq(surveys.projectId, projectId))
      .orderBy(desc(surveys.startedAt))
      .limit(1),
  );
  return place ?? null;
}
