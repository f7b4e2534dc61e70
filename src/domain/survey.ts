import { formatClock, formatDay, type Moment } from './time';

export const TRAVEL_MODES = ['walked', 'driven'] as const;
type Travel = (typeof TRAVEL_MODES)[number];

export interface Survey {
  id: string;
  /** This device's short name for the survey, which its many fixes carry in place of the id. */
  key: number;
  projectId: string;
  kind: 'transect';
  status: 'active' | 'finished';
  name: string;
  observer: string;
  route: string;
  travel: Travel;
  weather: string;
  windDirDeg: number | null;
  windSpeedMs: number | null;
  startedAt: number;
  /** The UTC offset at the start. */
  offsetMin: number;
  finishedAt: number | null;
  updatedAt: number;
}

/** A stretch of effort. Start, Continue and Resume open one; Finish and Pause close it. */
export interface Period {
  surveyId: string;
  number: number;
  startedAt: number;
  startOffsetMin: number;
  endedAt: number | null;
  endOffsetMin: number | null;
}

export function effortMs(periods: readonly Period[], nowMs: number): number {
  return periods.reduce(
    (sum, { startedAt, endedAt }) => sum + Math.max(0, (endedAt ?? nowMs) - startedAt),
    0,
  );
}

export interface TimedSurvey extends Survey {
  periods: Period[];
}

export function stateOf({
  status,
  periods,
}: Pick<Survey, 'status'> & { periods: readonly Pick<Period, 'endedAt'>[] }): Survey['status'] | 'paused' {
  return status === 'active' && periods.every(({ endedAt }) => endedAt !== null) ? 'paused' : status;
}

/** `Today 06:40 – now`, `12 May 05:30 – 08:30` */
export function formatSpan(
  { startedAt, offsetMin, finishedAt }: Survey,
  endOffsetMin: number | null,
  present: Moment,
): string {
  const start = { at: startedAt, offsetMin };
  const from = `${formatDay(start, present)} ${formatClock(start)}`;
  if (finishedAt === null) return `${from} – now`;
  const end = { at: finishedAt, offsetMin: endOffsetMin ?? offsetMin };
  return `${from} – ${formatDay(end) === formatDay(start) ? '' : `${formatDay(end, present)} `}${formatClock(end)}`;
}
