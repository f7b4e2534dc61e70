import type { Findings } from '../domain/findings';
import type { Observation } from '../domain/observation';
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

/** The field data that results and checks rest on. The project's settings come apart, as they change more often. */
export interface Evidence extends Omit<Findings, 'project'> {
  points: Point[];
  /** By survey id, for the few transects whose length must be shared out between parts. */
  fixes: Map<string, TrackFix[]>;
}
