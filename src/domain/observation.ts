import { zoneOf, type Turbine, type Zone } from './bands';
import type { Position } from './geo';
import { speciesName, type SpeciesColumns } from './species/ref';

export const BEHAVIOURS = [
  'direct flight',
  'soaring',
  'circling',
  'hunting/hovering',
  'display',
  'foraging',
  'perched',
] as const;
export type Behaviour = (typeof BEHAVIOURS)[number];

export const MAX_COUNT = 10_000;
export const MAX_HEIGHT_M = 2000;

/** Where the bird was, as far as known, with the observer's own position beside it. */
export interface Place extends Position {
  source: 'gps' | 'manual';
  /** Null for a manual point: the GPS says nothing of how well it was placed. */
  accuracyM: number | null;
  observerLat: number | null;
  observerLon: number | null;
}

/** It keeps its own copy of the species' names and the band, so editing a list never rewrites history. */
export interface Observation extends Place, SpeciesColumns {
  id: string;
  surveyId: string;
  count: number;
  directionDeg: number | null;
  bandId: string | null;
  bandLabel: string | null;
  bandMinM: number | null;
  bandMaxM: number | null;
  heightM: number | null;
  behaviour: Behaviour | null;
  distanceM: number | null;
  ageSex: string;
  notes: string;
  observedAt: number;
  offsetMin: number;
  updatedAt: number;
}

export interface MapPoint extends Position {
  id: string;
  zone: Zone | null;
  directionDeg: number | null;
}

export function zoneOfRecord(
  { bandMinM, bandMaxM }: Pick<Observation, 'bandMinM' | 'bandMaxM'>,
  turbine: Turbine,
): Zone | null {
  return bandMinM === null ? null : zoneOf({ minM: bandMinM, maxM: bandMaxM }, turbine);
}

/** `Red Kite ×2` */
export function titleOf(record: Pick<Observation, 'commonName' | 'scientificName' | 'count'>): string {
  return `${speciesName(record)} ×${record.count}`;
}
