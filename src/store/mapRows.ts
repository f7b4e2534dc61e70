import { sql, type SQL } from 'drizzle-orm';

import type { Turbine } from '../domain/bands';
import { toMapFlight, type Flight, type MapFlight } from '../domain/flight';
import { zoneOfRecord, type MapPoint } from '../domain/observation';
import type { Database, Queries } from './database';
import { jsonRows } from './jsonRows';

export type PointRow = [
  id: string,
  lat: number,
  lon: number,
  directionDeg: number | null,
  bandMinM: number | null,
  bandMaxM: number | null,
];
export const POINT_COLUMNS = sql`id, lat, lon, direction_deg, band_min_m, band_max_m`;

export function toPoints(rows: PointRow[], turbine: Turbine): MapPoint[] {
  return rows.map(([id, lat, lon, directionDeg, bandMinM, bandMaxM]) => ({
    id,
    lat,
    lon,
    directionDeg,
    zone: zoneOfRecord({ bandMinM, bandMaxM }, turbine),
  }));
}

export type FlightRow = [id: string, line: Flight['line'], bandTimes: Flight['bandTimes']];
export const FLIGHT_COLUMNS = sql`id, json(line), json(band_times)`;

export const toFlights = (rows: FlightRow[], turbine: Turbine): MapFlight[] =>
  rows.map(([id, line, bandTimes]) => toMapFlight({ id, line, bandTimes }, turbine));

export async function readMapPoints(q: Queries, turbine: Turbine, where: SQL): Promise<MapPoint[]> {
  return toPoints(await jsonRows(q, POINT_COLUMNS, sql`select * from observations where ${where}`), turbine);
}

export async function readMapFlights(q: Queries, turbine: Turbine, where: SQL): Promise<MapFlight[]> {
  return toFlights(await jsonRows(q, FLIGHT_COLUMNS, sql`select * from flights where ${where}`), turbine);
}

export function loadMapPoints(db: Database, turbine: Turbine, surveyId: string): Promise<MapPoint[]> {
  return db.read((q) => readMapPoints(q, turbine, sql`survey_id = ${surveyId}`));
}
