import type { Findings } from '../domain/findings';
import type { Observation } from '../domain/observation';
import type { Moment } from '../domain/time';
import type { TrackFix } from '../domain/track';

export const POINT_FIELDS = [
  'id',
  'surveyId',
  'speciesId',
  'speciesKey',
  'scientificName',
  'commonName',
  'count',
  'lat',
  'lon',
  'directionDeg',
  'bandMinM',
  'bandMaxM',
  'heightM',
  'behaviour',
  'observedAt',
  'offsetMin',
] as const;

/** A record without its notes, which can be long. */
export type Point = Pick<Observation, (typeof POINT_FIELDS)[number]>;

/** A form that was left unsaved. It has its record's id. */
export interface Unsaved extends Moment {
  id: string;
  surveyId: string;
  form: 'sighting' | 'correction' | 'flight';
}

/** A record that a merge left in conflict. */
export interface Undecided {
  id: string;
  surveyId: string | null;
  title: string;
}

/** How whole a transect's track is, as far as can be told without reading its fixes. */
export interface Coverage {
  surveyId: string;
  fixCount: number;
  lastFixAt: number;
  pieceCount: number;
}

/** What only the checks read. No figure rests on it. */
export interface Doubts {
  unsaved: Unsaved[];
  undecided: Undecided[];
  coverage: Coverage[];
}

/** The field data that results and checks rest on. The project's settings come apart, as they change more often. */
export interface Evidence extends Omit<Findings, 'project'>, Partial<Doubts> {
  points: Point[];
  /** By survey id, for the few transects whose length must be shared out between parts. */
  fixes: Map<string, TrackFix[]>;
}
