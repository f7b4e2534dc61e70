import { distanceM, type Position } from './geo';

export interface Fix extends Position {
  at: number;
  accuracyM: number;
}

/** A stored fix, with the number of the period in which it was taken. */
export interface TrackFix extends Fix {
  period: number;
}

export const FRESH_MS = 30_000;
const GOOD_ACCURACY_M = 30;
const USABLE_ACCURACY_M = 50;
const SAMPLE = { ms: 10_000, m: 10 };
const GAP = { ms: 120_000, m: 100 };

/** Judged by the fix's own time, not by when it was delivered. */
export function fixWarning(fix: Fix, nowMs: number): 'stale' | 'inaccurate' | null {
  if (nowMs - fix.at > FRESH_MS) return 'stale';
  return fix.accuracyM > GOOD_ACCURACY_M ? 'inaccurate' : null;
}

/** Stored and drawn faded, but never counted as distance. */
export const isRough = (fix: Fix): boolean => fix.accuracyM > USABLE_ACCURACY_M;

/** Every 10 s or 10 m. The phones' own options cannot say "or", so it is done here. */
export function isDue(previous: TrackFix | undefined, fix: TrackFix): boolean {
  if (previous?.period !== fix.period) return true;
  return fix.at - previous.at >= SAMPLE.ms || distanceM(previous, fix) >= SAMPLE.m;
}

/** After a pause, a kill or lost signal, a straight line would claim ground that was never walked. */
export function startsSegment(previous: TrackFix | null | undefined, fix: TrackFix): boolean {
  if (previous?.period !== fix.period) return true;
  return fix.at - previous.at > GAP.ms && distanceM(previous, fix) > GAP.m;
}

export function toSegments(fixes: readonly TrackFix[]): TrackFix[][] {
  const segments: TrackFix[][] = [];
  fixes.forEach((fix, index) => {
    if (startsSegment(fixes[index - 1], fix)) segments.push([fix]);
    else segments.at(-1)?.push(fix);
  });
  return segments;
}
