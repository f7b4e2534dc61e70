import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import type { MapFlight } from '../domain/flight';
import { bearingDeg, toLonLat, type Position } from '../domain/geo';
import type { MapPoint } from '../domain/observation';
import { isRough, toSegments, type Fix, type TrackFix } from '../domain/track';
import { MAX_ZOOM } from './styling';
import { metresPerPixel, project, unproject, worldPx, type Camera } from '../domain/mercator';

export const collection = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export const point = (position: Position, properties: GeoJsonProperties): Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: toLonLat(position) },
});

export const line = (positions: Position[], properties: GeoJsonProperties = {}): Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates: positions.map(toLonLat) },
});

export const NOTHING = collection([]);

/** For layers drawn with `TRUE_RADIUS`. */
export const trueRadius = ({ lat }: Position, radiusM: number): { radiusPx: number } => ({
  radiusPx: radiusM / metresPerPixel(lat, MAX_ZOOM),
});

export function pointFeatures(points: readonly MapPoint[]): FeatureCollection {
  return collection(
    points.map((bird) =>
      point(bird, {
        id: bird.id,
        zone: bird.zone ?? 'none',
        ...(bird.directionDeg !== null && { directionDeg: bird.directionDeg }),
      }),
    ),
  );
}

export function positionFeatures(fix: (Position & Partial<Fix>) | null): FeatureCollection {
  return fix ? collection([point(fix, trueRadius(fix, fix.accuracyM ?? 0))]) : NOTHING;
}

/** A line for each run of good or of rough steps. No line crosses from one segment to the next. */
export function trackFeatures(fixes: readonly TrackFix[]): FeatureCollection {
  const runs: { rough: boolean; fixes: Fix[] }[] = [];
  for (const segment of toSegments(fixes)) {
    segment.reduce((from, to) => {
      const rough = isRough(from) || isRough(to);
      const run = runs.at(-1);
      if (run?.rough === rough && run.fixes.at(-1) === from) run.fixes.push(to);
      else runs.push({ rough, fixes: [from, to] });
      return to;
    });
  }
  return collection(runs.map((run) => line(run.fixes, { rough: run.rough })));
}

const GRID_PX = 48;
/** Lines each side of the centre: more than one drag can uncover. */
const GRID_REACH = 40;

/** The grid is drawn again only when the map has moved this many squares. */
const GRID_STRIDE = 8;

/** The size of a square, and the one at the grid's middle. */
export function gridAt({ centre, zoom }: Camera): [step: number, x: number, y: number] {
  const step = GRID_PX / worldPx(Math.floor(zoom));
  const [x = 0, y = 0] = project(centre).map((value) => Math.round(value / step / GRID_STRIDE) * GRID_STRIDE);
  return [step, x, y];
}

/** Fixed to the ground, so that moving over it can be seen. */
export function gridFeatures(step: number, x: number, y: number): FeatureCollection {
  const at = (across: number, down: number): Position => unproject((x + across) * step, (y + down) * step);
  const offsets = Array.from({ length: 2 * GRID_REACH + 1 }, (_, index) => index - GRID_REACH);
  return collection(
    offsets.flatMap((n) => [
      line([at(n, -GRID_REACH), at(n, GRID_REACH)]),
      line([at(-GRID_REACH, n), at(GRID_REACH, n)]),
    ]),
  );
}

/** A line for each, with its arrowhead on the last point. */
export function flightFeatures(flights: readonly MapFlight[]): FeatureCollection {
  return collection(
    flights.flatMap(({ id, line: positions, zone }) => {
      const [before, last] = [positions.at(-2), positions.at(-1)];
      const properties = { id, zone: zone ?? 'none' };
      return before && last
        ? [
            line(positions, properties),
            point(last, { ...properties, directionDeg: bearingDeg(before, last) }),
          ]
        : [];
    }),
  );
}
