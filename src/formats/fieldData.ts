import type { Effort } from '../analysis/effort';
import type { CountedFlight } from '../analysis/ledger';
import type { HeightRange } from '../domain/bands';
import type { CountedSurvey, Findings } from '../domain/findings';
import type { Flight } from '../domain/flight';
import type { Position } from '../domain/geo';
import type { Tally } from '../domain/tally';
import type { Weather } from '../domain/weather';
import type { PointRow } from './columns';
import type { Batches } from './dataTable';

/** What the analysis counted. */
export interface Counted {
  /** Of points and tallies. */
  ids: ReadonlySet<string>;
  flights: ReadonlyMap<string, CountedFlight>;
  /** By survey id. */
  effort: ReadonlyMap<string, Effort>;
}

/** All that a writer can see of a project or one of its surveys. Records come in time order. */
export interface FieldData extends Pick<Findings, 'project' | 'site' | 'surveys'> {
  /** The bands in which flights were timed, lowest first. */
  flightBands: HeightRange[];
  points: (survey: CountedSurvey) => ReturnType<Batches<PointRow>>;
  /** The segments that have two fixes or more. */
  track: (survey: CountedSurvey) => Promise<Position[][]>;
  flights: Batches<Flight>;
  tallies: Batches<Tally>;
  weather: Batches<Weather>;
  /** Where the analysis has been run, its verdicts become columns. */
  counted?: Counted;
}

/** The first four columns of the points table. */
export function sharedCells({ project }: FieldData, { name, observer }: CountedSurvey): string[] {
  return [project.name, project.site, name, observer];
}
