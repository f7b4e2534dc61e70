import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Geometry, MultiPolygon } from 'geojson';
import clipping from 'polygon-clipping';

import { boundsAround, distanceM, fromLonLat, positionAt, toLonLat, type Bounds, type Position } from './geo';

/** Any piece of ground. */
export type Area = MultiPolygon;
export type Shape = Exclude<Geometry, { type: 'GeometryCollection' }>;

type Rings = clipping.MultiPolygon;
const toArea = (coordinates: number[][][][]): Area => ({ type: 'MultiPolygon', coordinates });

/** Its rings or lines. Points count as one line. */
export function linesOf(shape: Shape): number[][][] {
  if (shape.type === 'Point') return [[shape.coordinates]];
  if (shape.type === 'MultiPoint' || shape.type === 'LineString') return [shape.coordinates];
  return shape.type === 'MultiPolygon' ? shape.coordinates.flat() : shape.coordinates;
}

export const positionsOf = (shape: Shape): Position[] => linesOf(shape).flat().map(fromLonLat);

export const boundsOf = (shapes: readonly Shape[]): Bounds => boundsAround(shapes.flatMap(positionsOf));

/** Zero within them. */
export function distanceToBoundsM(from: Position, [west, south, east, north]: Bounds): number {
  return distanceM(from, {
    lon: Math.max(west, Math.min(east, from.lon)),
    lat: Math.max(south, Math.min(north, from.lat)),
  });
}

export const isArea = ({ type }: Shape): boolean => type.endsWith('Polygon');

export const isPoints = ({ type }: Shape): boolean => type.endsWith('Point');

/** Where they overlap, the ground counts once. Points and lines add nothing. */
export function unionOf(shapes: readonly Shape[]): Area | null {
  const [first, ...rest] = shapes.filter(isArea).map(({ coordinates }) => coordinates as Rings);
  return first ? toArea(clipping.union(first, ...rest)) : null;
}

export function overlapOf(a: Area, b: Area): Area {
  return toArea(clipping.intersection(a.coordinates as Rings, b.coordinates as Rings));
}

/** Fine enough that the polygon's area is within 0.05% of the circle's. */
const STEP_DEG = 3;

/** A slice of a disc about a bearing; at 360° the whole disc. */
export function sector(centre: Position, bearingDeg: number, widthDeg: number, reachM: number): Area {
  const steps = Math.ceil(widthDeg / STEP_DEG);
  const rim = Array.from({ length: steps + 1 }, (_, step) =>
    toLonLat(positionAt(centre, bearingDeg + widthDeg * (0.5 - step / steps), reachM)),
  );
  const ring = widthDeg < 360 ? [toLonLat(centre), ...rim] : rim.slice(1);
  return toArea([[[...ring, ...ring.slice(0, 1)]]]);
}

export const areaKm2 = (ground: Area): number => area(ground) / 1e6;

export const contains = (ground: Area, position: Position): boolean =>
  booleanPointInPolygon(toLonLat(position), ground);

export const formatArea = (km2: number): string => `${km2.toFixed(2)} km²`;
