export const TRAVEL_MODES = ['walked', 'driven'] as const;
export type Travel = (typeof TRAVEL_MODES)[number];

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
