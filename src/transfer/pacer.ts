import { reach, type Progress } from '../domain/progress';

const TURN_MS = 25;

interface Pacer {
  /** The weight of all the work, once that is known. */
  total: number;
  /** Counts some as done. Now and then it reports, lets the screen draw, and throws if the work was cancelled. */
  step: (weight: number) => Promise<void>;
}

/** For work of many small steps, which would crawl if it paused after each. */
export function pacerOf(progress: Progress): Pacer {
  let [done, pausedAt] = [0, 0];
  const pacer: Pacer = {
    total: 0,
    async step(weight) {
      done += weight;
      if (Math.abs(Date.now() - pausedAt) < TURN_MS && !progress.signal?.aborted) return;
      await reach(progress, Math.min(1, done / Math.max(1, pacer.total)));
      pausedAt = Date.now();
    },
  };
  return pacer;
}
