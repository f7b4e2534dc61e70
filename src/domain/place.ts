import { z } from 'zod';

import { fromGrid, type Grid } from './grids';
import { distanceM, isWithin, wrapPosition, type Position } from './geo';
import { numberField } from './numbers';
import type { Place } from './observation';

const MAX_DISTANCE_M = 20_000;

export function placeAtFix({ lat, lon, accuracyM }: Position & { accuracyM: number }): Place {
  return { lat, lon, accuracyM, source: 'gps', observerLat: lat, observerLon: lon };
}

export function observerOf(place: Place | null): Position | null {
  if (place?.observerLat == null || place.observerLon === null) return null;
  return { lat: place.observerLat, lon: place.observerLon };
}

/** The form's values for a bird placed by hand. With no observer, or one on another site, no distance is claimed. */
export function placeByHand(
  bird: Position,
  observer: Position | null,
): { place: Place; distanceM: number | null } {
  const rangeM = observer && Math.round(distanceM(observer, bird));
  return {
    place: {
      ...wrapPosition(bird),
      source: 'manual',
      accuracyM: null,
      observerLat: observer?.lat ?? null,
      observerLon: observer?.lon ?? null,
    },
    distanceM: rangeM !== null && rangeM <= MAX_DISTANCE_M ? rangeM : null,
  };
}

/** `GPS ±4 m`, `manual` */
export function formatSource({ source, accuracyM }: Place): string {
  return source === 'gps' && accuracyM !== null ? `GPS ±${Math.round(accuracyM)} m` : source;
}

/** `56.25°N, 3.50°W`: enough to tell the right hill from the wrong country. */
export function formatRoughly({ lat, lon }: Position): string {
  return `${Math.abs(lat).toFixed(2)}°${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(2)}°${lon < 0 ? 'W' : 'E'}`;
}

export const DISTANCE_RULE = { min: 0, max: MAX_DISTANCE_M, message: 'Distance must be from 0 to 20,000 m.' };

export const coordinatesSchema = z.object({
  lat: numberField({ min: -90, max: 90, message: 'Latitude must be decimal degrees from −90 to 90.' }),
  lon: numberField({ min: -180, max: 180, message: 'Longitude must be decimal degrees from −180 to 180.' }),
});

const METRES = { min: -1e7, max: 2e7, message: 'Give it in metres, with all its digits.' };

export function gridSchema(grid: Grid): z.ZodType<Position, { easting: string; northing: string }> {
  return z
    .object({ easting: numberField(METRES), northing: numberField(METRES) })
    .transform(({ easting, northing }) => fromGrid(grid)([easting, northing]))
    .refine((position) => isWithin(position, grid.area), {
      path: ['northing'],
      message: `That lies outside the ${grid.name}.`,
    });
}

export const sightLineSchema = z.object({
  bearingDeg: numberField({ min: 0, max: 360, message: 'Bearing must be from 0 to 360°.' }),
  rangeM: numberField(DISTANCE_RULE),
});
