import type { FeatureCollection } from 'geojson';
import { useState } from 'react';

import type { TrackFix } from '../domain/track';
import { trackFeatures } from './features';

const TAIL_FIXES = 50;
const RECENT_FIXES = 40 * TAIL_FIXES;

/** From one fix to another, both included. A late fix among them moves the last, and so is noticed. */
function useStretch(track: readonly TrackFix[], from: number, to: number): FeatureCollection {
  const key = `${from} ${to} ${track[from]?.at} ${track[to]?.at}`;
  const draw = () => ({ key, features: trackFeatures(track.slice(from, to + 1)) });
  const [drawn, setDrawn] = useState(draw);
  if (drawn.key !== key) setDrawn(draw());
  return drawn.features;
}

/** A map takes a source whole or not at all. So the track is three, and each fix changes only the shortest. */
export function useTrackParts(
  track: readonly TrackFix[],
): Record<'track' | 'recent' | 'tail', FeatureCollection> {
  const last = Math.max(0, track.length - 1);
  const [recentFrom, tailFrom] = [last - (last % RECENT_FIXES), last - (last % TAIL_FIXES)];
  return {
    track: useStretch(track, 0, recentFrom),
    recent: useStretch(track, recentFrom, tailFrom),
    tail: useStretch(track, tailFrom, last),
  };
}
