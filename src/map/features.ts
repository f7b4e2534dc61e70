import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import type { MapFlight } from '../domain/flight';
import { bearingDeg, toLonLat, type Position } from '../domain/geo';
import type { MapPoint } from '../domain/observation';
import { isRough, toSegments, type Fix, type TrackFix } from '../domain/track';
import { MAX_ZOOM } from './styling';
import { metresPerPixel } from '../domain/mercator';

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
