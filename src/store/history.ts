import { desc, eq, sql } from 'drizzle-orm';

import type { Turbine } from '../domain/bands';
import type { Position } from '../domain/geo';
import { zoneOfRecord, type MapPoint } from '../domain/observation';
import type { Survey } from '../domain/survey';
import type { Project } from '../domain/project';
import type { Database } from './database';
import { jsonRows } from './jsonRows';
import { observations, surveys, tracks } from './schema';

export interface HistoryEntry {
  survey: Survey;
  paused: boolean;
  endOffsetMin: number | null;
  pointCount: number;
  lengthM: number;
  sketch: Position[][];
  /** Enough for a mini map. */
  points: MapPoint[];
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
        paused:
          sql`${surveys.status} = 'active' and not exists (select 1 from periods where ${ofSurvey} and ended_at is null)`.mapWith(
            Boolean,
          ),
        endOffsetMin: sql<
          number | null
        >`(select end_offset_min from periods where ${ofSurvey} order by number desc limit 1)`,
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
  return rows.map(({ track, points, ...row }) => ({
    ...row,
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
