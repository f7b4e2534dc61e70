import { distanceM, wrapPosition, type Position } from './geo';
import type { Place } from './observation';

export const MAX_DISTANCE_M = 20_000;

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
