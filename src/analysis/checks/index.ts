import { byId } from '../../domain/findings';
import type { Project } from '../../domain/project';
import { startOf } from '../../domain/survey';
import { formatClock, formatDay } from '../../domain/time';
import type { Ledger } from '../ledger';

/** Something in the data that a person should look at. */
export interface Check {
  id: string;
  /** What is wrong, in a few words, the same for all of its kind. */
  title: string;
  /** Which survey and record. It never holds a position or a note. */
  message: string;
}

export function findChecks({ evidence }: Ledger, _project: Project): Check[] {
  const surveyOf = byId(evidence.surveys);
  return evidence.flights
    .filter(({ line }) => line.length < 2)
    .map((flight) => ({
      id: `no-line:${flight.id}`,
      title: 'Flight with no line',
      message: `${surveyOf.get(flight.surveyId)?.name}, ${formatDay(startOf(flight))} ${formatClock(startOf(flight))}`,
    }));
}
