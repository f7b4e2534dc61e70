import { sumOf } from './numbers';
import type { SpeciesRef } from './species/ref';
import { formatClock, formatDay, formatMoment, type Moment } from './time';

export const TRAVEL_MODES = ['walked', 'driven'] as const;
type Travel = (typeof TRAVEL_MODES)[number];

/** A stretch of effort. Start, Continue and Resume open one; Finish, Pause and Break close it. */
export interface Period {
  startedAt: number;
  startOffsetMin: number;
  endedAt: number | null;
  endOffsetMin: number | null;
}

/** A survey's periods, with what follows from them. */
export interface Timing {
  /** In order, never overlapping, and only the last can be open. */
  periods: Period[];
  startedAt: number;
  /** The UTC offset at the start. */
  offsetMin: number;
  finishedAt: number | null;
}

/** Keeps a survey, or a stretch of it, out of every figure. The report lists it. */
export interface Exclusion {
  /** Null for the whole survey. */
  span: [fromMs: number, toMs: number] | null;
  reason: string;
}

export interface Survey extends Timing {
  id: string;
  /** This device's short name for the survey, which its many fixes carry in place of the id. */
  key: number;
  projectId: string;
  kind: 'transect' | 'watch';
  status: 'active' | 'finished';
  name: string;
  observer: string;
  route: string;
  travel: Travel;
  weather: string;
  windDirDeg: number | null;
  windSpeedMs: number | null;
  /** Replaces the length of a transect's track. */
  typedLengthM: number | null;
  exclusions: Exclusion[];
  /** The ids of the checks that the user has found to be right as they stand. */
  acceptedChecks: string[];
  /** These three are a watch's. */
  vantagePointId: string | null;
  plannedMin: number | null;
  /** The species that it was timing. None listed means all. */
  targetSpecies: SpeciesRef[];
  /** It came in a file while still active, so its end is only its last known activity. */
  endGuessed: boolean;
  updatedAt: number;
}

/** What a survey has until it is given more. */
export const BLANK_SURVEY = {
  route: '',
  travel: 'walked',
  weather: '',
  windDirDeg: null,
  windSpeedMs: null,
  typedLengthM: null,
  exclusions: [],
  acceptedChecks: [],
  vantagePointId: null,
  plannedMin: null,
  endGuessed: false,
  targetSpecies: [],
} satisfies Partial<Survey>;

export function effortMs(periods: readonly Period[], nowMs: number): number {
  return sumOf(periods, ({ startedAt, endedAt }) => Math.max(0, (endedAt ?? nowMs) - startedAt));
}

/** The period that holds all of this span, give or take a margin. */
export function periodHolding(
  periods: readonly Period[],
  fromMs: number,
  toMs = fromMs,
  marginMs = 1000,
): Period | undefined {
  return periods.find(
    ({ startedAt, endedAt }) => startedAt - marginMs <= fromMs && toMs <= (endedAt ?? Infinity) + marginMs,
  );
}

/** A clock that was set back cannot make periods overlap, or effort negative. */
export function opened(periods: readonly Period[], { at, offsetMin }: Moment): Period[] {
  const last = periods.at(-1);
  if (last?.endedAt === null) return [...periods];
  return [
    ...periods,
    {
      startedAt: Math.max(at, last?.endedAt ?? at),
      startOffsetMin: offsetMin,
      endedAt: null,
      endOffsetMin: null,
    },
  ];
}

export function closed(periods: readonly Period[], { at, offsetMin }: Moment): Period[] {
  return periods.map((period) =>
    period.endedAt === null
      ? { ...period, endedAt: Math.max(at, period.startedAt), endOffsetMin: offsetMin }
      : period,
  );
}

export function finishedTiming(periods: Period[]): Timing {
  const { startedAt = 0, startOffsetMin = 0 } = periods[0] ?? {};
  return { periods, startedAt, offsetMin: startOffsetMin, finishedAt: periods.at(-1)?.endedAt ?? startedAt };
}

export function stateOf({
  status,
  periods,
}: Pick<Survey, 'status' | 'periods'>): Survey['status'] | 'paused' {
  return status === 'active' && periods.at(-1)?.endedAt !== null ? 'paused' : status;
}

export const startOf = ({ startedAt, offsetMin }: Pick<Timing, 'startedAt' | 'offsetMin'>): Moment => ({
  at: startedAt,
  offsetMin,
});

export function endOf({ finishedAt, periods, offsetMin }: Timing): Moment | null {
  return finishedAt === null
    ? null
    : { at: finishedAt, offsetMin: periods.at(-1)?.endOffsetMin ?? offsetMin };
}

/** `Today 06:40 – now`, `12 May 05:30 – 08:30` */
export function formatSpan(timing: Timing, present?: Moment): string {
  const [start, end] = [startOf(timing), endOf(timing)];
  const from = formatMoment(start, present);
  if (!end) return `${from} – now`;
  return `${from} – ${formatDay(end) === formatDay(start) ? '' : `${formatDay(end, present)} `}${formatClock(end)}`;
}

/** An instant of a survey, by the clock of its period. */
export function momentIn({ periods, offsetMin }: Timing, at: number): Moment {
  return { at, offsetMin: periodHolding(periods, at)?.startOffsetMin ?? offsetMin };
}

/** `whole survey`, `06:10 – 06:40` */
export function formatExcluded({ span }: Exclusion, timing: Timing): string {
  return span ? span.map((at) => formatClock(momentIn(timing, at))).join(' – ') : 'whole survey';
}

export function exclusionMark({
  exclusions,
}: Pick<Survey, 'exclusions'>): 'excluded' | 'part excluded' | null {
  if (exclusions.length === 0) return null;
  return exclusions.some(({ span }) => !span) ? 'excluded' : 'part excluded';
}

/** Of a transect. A watch has notes instead. */
export const hasWeather = ({ weather, windDirDeg, windSpeedMs }: Survey): boolean =>
  weather !== '' || windDirDeg !== null || windSpeedMs !== null;

export const nameSurvey = (survey: Survey): string => `${survey.name}, ${formatDay(startOf(survey))}`;
