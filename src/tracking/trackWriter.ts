import { isOnEarth } from '../domain/geo';
import type { Fix } from '../domain/track';
import type { Database } from '../store/database';
import { addFixes } from '../store/tracks';

/** Ten hours at one a second. */
const MAX_WAITING = 36_000;

export function isPossible({ at, lat, lon, accuracyM }: Fix): boolean {
  return Number.isFinite(at) && isOnEarth({ lat, lon }) && accuracyM >= 0;
}

/**
 * Gives the function that stores a batch of fixes, and says whether a track is being recorded.
 * A batch that cannot be written waits, and goes with the next.
 */
export function trackWriter(open: () => Promise<Database>): (batch: readonly Fix[]) => Promise<boolean> {
  let waiting: Fix[] = [];
  return async (batch) => {
    const due = [...waiting, ...batch];
    waiting = [];
    try {
      return await addFixes(await open(), due);
    } catch (error) {
      waiting = [...due, ...waiting].slice(-MAX_WAITING);
      throw error;
    }
  };
}
