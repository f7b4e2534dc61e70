import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

/** WGS84 degrees. */
export interface Position {
  lat: number;
  lon: number;
}

export const toLonLat = ({ lon, lat }: Position): [number, number] => [lon, lat];

export const fromLonLat = ([lon = NaN, lat = NaN]: readonly number[]): Position => ({ lat, lon });

export type Bounds = [west: number, south: number, east: number, north: number];

export const isOnEarth = ({ lat, lon }: Position): boolean => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

export function isWithin({ lat, lon }: Position, [west, south, east, north]: Bounds): boolean {
  return west <= lon && lon <= east && south <= lat && lat <= north;
}

export function boundsAround(positions: readonly Position[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of positions) {
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

/** The length of a degree of longitude, as a share of one of latitude. */
export const eastScaleAt = (lat: number): number => Math.cos((lat * Math.PI) / 180);

export function distanceM(from: Position, to: Position): number {
  return distance(toLonLat(from), toLonLat(to), { units: 'meters' });
}

/** Whole degrees from true north, 0 to 359. */
export function bearingDeg(from: Position, to: Position): number {
  return (Math.round(bearing(toLonLat(from), toLonLat(to))) + 360) % 360;
}

/** A map can be panned round the world, and a bearing can cross the date line. */
export function wrapPosition({ lat, lon }: Position): Position {
  return { lat, lon: Math.abs(lon) <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180 };
}

export function positionAt(from: Position, towardsDeg: number, rangeM: number): Position {
  const { coordinates } = destination(toLonLat(from), rangeM, towardsDeg, { units: 'meters' }).geometry;
  const [lon, lat] = coordinates as [number, number];
  return wrapPosition({ lat, lon });
}

/** `56.25000, -3.50000`: five decimals are about a metre. */
export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** `850 m`, `2.1 km` */
export function formatLength(lengthM: number): string {
  return Math.round(lengthM) < 1000 ? `${Math.round(lengthM)} m` : `${(lengthM / 1000).toFixed(1)} km`;
}

/** `56.25°N, 3.50°W`: enough to tell the right hill from the wrong country. */
export function formatRoughly({ lat, lon }: Position): string {
  return `${Math.abs(lat).toFixed(2)}°${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(2)}°${lon < 0 ? 'W' : 'E'}`;
}
