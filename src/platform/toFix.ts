import type { Fix } from '../domain/track';

/** A fix that does not state its accuracy is treated as a very poor one. */
const UNKNOWN_ACCURACY_M = 9999;

interface Reading {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number | null };
}

export function toFix({ timestamp, coords }: Reading): Fix {
  const accuracyM = Math.round((coords.accuracy ?? UNKNOWN_ACCURACY_M) * 10) / 10;
  return { at: Math.round(timestamp), lat: coords.latitude, lon: coords.longitude, accuracyM };
}
