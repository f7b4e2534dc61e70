import { distanceM, type Position } from './geo';
import { isRough, startsSegment, type Fix, type TrackFix } from './track';

export interface TrackSummary {
  fixCount: number;
  lengthM: number;
  lastMovedAt: number | null;
  last: TrackFix | null;
  /** The last fix that counted towards the length. */
  anchor: Fix | null;
  /** An outline for mini maps, of bounded size however long the track. */
  sketch: Position[][];
  sketchStepM: number;
}

const MIN_STEP_M = 15;
const SKETCH_POINTS = 80;

export const EMPTY_TRACK: TrackSummary = {
  fixCount: 0,
  lengthM: 0,
  lastMovedAt: null,
  last: null,
  anchor: null,
  sketch: [],
  sketchStepM: MIN_STEP_M,
};

function sketched(
  { sketch, sketchStepM }: TrackSummary,
  { lat, lon }: Fix,
  newLine: boolean,
): Partial<TrackSummary> {
  const line = newLine ? [] : (sketch.at(-1) ?? []);
  const end = line.at(-1);
  if (end && distanceM(end, { lat, lon }) < sketchStepM) return {};
  const grown = [...(newLine ? sketch : sketch.slice(0, -1)), [...line, { lat, lon }]];
  if (grown.flat().length <= SKETCH_POINTS) return { sketch: grown };
  const halved = grown.map((points) => points.filter((_, index) => (points.length - index) % 2 === 1));
  return {
    sketch: halved.filter((points, index) => points.length > 1 || index === grown.length - 1),
    sketchStepM: sketchStepM * 2,
  };
}

/** A step counts only once it is longer than the GPS could wander, so standing still adds nothing. */
export function extendTrack(summary: TrackSummary, fix: TrackFix): TrackSummary {
  const anchor = startsSegment(summary.last, fix) ? null : summary.anchor;
  const next = { ...summary, fixCount: summary.fixCount + 1, last: fix, anchor };
  if (isRough(fix)) return next;
  if (!anchor) return { ...next, anchor: fix, ...sketched(summary, fix, true) };
  const stepM = distanceM(anchor, fix);
  if (stepM < Math.max(MIN_STEP_M, anchor.accuracyM + fix.accuracyM)) return next;
  return {
    ...next,
    anchor: fix,
    lengthM: summary.lengthM + stepM,
    lastMovedAt: fix.at,
    ...sketched(summary, fix, false),
  };
}
