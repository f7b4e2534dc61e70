import type { HeightBand } from './bands';
import type { Behaviour, Place } from './observation';
import type { SpeciesRef } from './species/ref';

export type ChosenBand = Omit<HeightBand, 'retired'>;

/** The record form as the user left it. Numbers stay as typed until Save. */
export interface RecordValues {
  speciesText: string;
  /** Set while the text is that of a species the user picked. */
  species: SpeciesRef | null;
  count: string;
  directionDeg: number | null;
  band: ChosenBand | null;
  heightM: string;
  behaviour: Behaviour | null;
  distanceM: string;
  ageSex: string;
  notes: string;
  /** Null until there is one: a record is never put at 0, 0. */
  place: Place | null;
  /** What was wrong with the fix, until the user accepts it or places the bird by hand. */
  fixWarning: 'stale' | 'inaccurate' | null;
}

/** A sighting whose time and place are secured. Its record takes its id. */
export interface Draft {
  id: string;
  surveyId: string;
  /** A correction to a record that is already saved. */
  editing: boolean;
  /** Put aside with Later. One that is not parked reopens after a kill. */
  parked: boolean;
  observedAt: number;
  offsetMin: number;
  values: RecordValues;
}
