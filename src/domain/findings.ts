import type { Flight } from './flight';
import type { Project } from './project';
import type { Site } from './site';
import type { Survey } from './survey';
import type { Tally } from './tally';
import type { Weather } from './weather';

export interface WatchRecords {
  flights: Flight[];
  tallies: Tally[];
  weather: Weather[];
}

export interface CountedSurvey extends Survey {
  pointCount: number;
  flightCount: number;
  /** The length of its track, if it has one. */
  trackM: number | null;
}

/** All that is known of a project or one of its surveys, apart from its points and fixes, which are many. */
export interface Findings extends WatchRecords {
  project: Project;
  site: Site;
  /** Oldest first. */
  surveys: CountedSurvey[];
}
