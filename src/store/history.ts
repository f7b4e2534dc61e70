import { desc, eq, sql } from 'drizzle-orm';

import type { Turbine } from '../domain/bands';
import { toMapFlight, type Flight, type MapFlight } from '../domain/flight';
import type { Position } from '../domain/geo';
import { zoneOfRecord, type MapPoint } from '../domain/observation';
import type { Survey } from '../domain/survey';
import type { Project } from '../domain/project';
import type { Database } from './database';
import { jsonRows } from './jsonRows';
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

export const HISTORY_PAGE = 30;

type PointRow = [
  id: string,
  lat: number,
  lon: number,
  directionDeg: number | null,
  bandMinM: number | null,
  bandMaxM: number | null,
];
const POINT_COLUMNS = sql`id, lat, lon, direction_deg, band_min_m, band_max_m`;

function toPoints(rows: PointRow[], turbine: Turbine): MapPoint[] {
  return rows.map(([id, lat, lon, directionDeg, bandMinM, bandMaxM]) => ({
    id,
    lat,
    lon,
    directionDeg,
    zone: zoneOfRecord({ bandMinM, bandMaxM }, turbine),
  }));
}

type FlightRow = [id: string, line: Flight['line'], bandTimes: Flight['bandTimes']];
const FLIGHT_COLUMNS = sql`id, json(line), json(band_times)`;

const toFlights = (rows: FlightRow[], turbine: Turbine): MapFlight[] =>
  rows.map(([id, line, bandTimes]) => toMapFlight({ id, line, bandTimes }, turbine));

export async function loadMapFlights(db: Database, project: Project): Promise<MapFlight[]> {
  const select = sql`select * from flights where survey_id in (select id from surveys where project_id = ${project.id})`;
  return toFlights(await db.read((q) => jsonRows<FlightRow>(q, FLIGHT_COLUMNS, select)), project);
}

/** The points of a project, or of one of its surveys. */
export async function loadMapPoints(db: Database, project: Project, surveyId?: string): Promise<MapPoint[]> {
  const scope = surveyId ? sql`${surveyId}` : sql`select id from surveys where project_id = ${project.id}`;
  return toPoints(
    await db.read((q) =>
      jsonRows<PointRow>(q, POINT_COLUMNS, sql`select * from ${observations} where survey_id in (${scope})`),
    ),
    project,
  );
}

/** A page of a project's surveys, newest first, in one query that reads no fixes. */
export async function loadHistory(db: Database, project: Project, offset: number): Promise<HistoryEntry[]> {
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
      .limit(HISTORY_PAGE)
      .offset(offset),
  );
  return rows.map(({ track, points, flights, ...row }) => ({
    ...row,
    flights: toFlights(JSON.parse(flights) as FlightRow[], project),
    lengthM: track?.lengthM ?? 0,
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
