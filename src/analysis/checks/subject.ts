import { groupBy } from '../../domain/collections';
import type { CountedSurvey } from '../../domain/findings';
import type { Flight } from '../../domain/flight';
import { titleOf } from '../../domain/observation';
import { startOf, type Survey } from '../../domain/survey';
import { formatClock } from '../../domain/time';
import type { Weather } from '../../domain/weather';
import type { Point } from '../evidence';
import type { Ledger } from '../ledger';
import { countedSpans, isExcludedAt, type Span } from '../spans';
import type { CheckKind } from './kinds';

/** Where a check is mended. In a survey, `open` is a record's id or the name of a sheet. */
export type Remedy =
  | { in: Survey['kind']; id: string; open: string }
  | { in: Survey['kind']; id: string; draft: string }
  | { in: 'vantagePoint' | 'typedName' | 'birdInputs' | 'conflict'; id: string };

/** What a rule reports. */
export interface Finding {
  kind: CheckKind;
  /** Unique within its kind. It holds the facts in doubt, so that an acceptance lapses when they change. */
  key: string;
  survey: Survey | undefined;
  /** Where that is not the survey. */
  heading?: string;
  /** Never a position or a note. */
  detail: string;
  remedy: Remedy;
}

/** A survey that counts, with what is not excluded from it. */
export interface Subject {
  survey: CountedSurvey;
  spans: Span[];
  /** Unlike a stint's, these include the flights that are too faulty to count. */
  flights: Flight[];
  weather: Weather[];
}

export function subjectsOf({ evidence }: Ledger): Subject[] {
  const flights = groupBy(evidence.flights, ({ surveyId }) => surveyId);
  const weather = groupBy(evidence.weather, ({ surveyId }) => surveyId);
  return evidence.surveys.flatMap((survey) => {
    const spans = countedSpans(survey);
    if (survey.status === 'active' || (spans.length === 0 && survey.exclusions.length > 0)) return [];
    const counts = ({ startedAt, endedAt }: Flight): boolean =>
      !isExcludedAt(survey, startedAt) || !isExcludedAt(survey, endedAt ?? startedAt);
    return {
      survey,
      spans,
      flights: flights.get(survey.id)?.filter(counts) ?? [],
      weather: weather.get(survey.id) ?? [],
    };
  });
}

/** One that is mended on its survey's own screen. */
export function inSurvey(kind: CheckKind, survey: Survey, open: string, detail: string, key = open): Finding {
  return { kind, key, survey, detail, remedy: { in: survey.kind, id: survey.id, open } };
}

export const nameFlight = (flight: Flight): string =>
  `${flight.speciesId ? titleOf(flight) : 'Flight'} at ${formatClock(startOf(flight))}`;

export const namePoint = (point: Point): string =>
  `${titleOf(point)} at ${formatClock({ at: point.observedAt, offsetMin: point.offsetMin })}`;
