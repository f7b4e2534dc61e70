/** What long work is given, so that it can be watched and stopped. */
export interface Progress {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/**
 * Reports, and stops the work if the user has cancelled it. For work that awaits the database or a file, which lets
 * the screen draw. It sets no timer: Android stops those when the screen locks, and would leave a transaction open.
 */
export function pass({ signal, onProgress }: Progress, share: number): void {
  onProgress?.(share);
  if (signal?.aborted) throw new Error('It was cancelled.');
}

/** The same for work that awaits nothing else, and so must let the screen draw. */
export async function reach({ signal, onProgress }: Progress, share: number): Promise<void> {
  if (onProgress) {
    onProgress(share);
    await new Promise((resolve) => setTimeout(resolve));
  }
  pass({ signal }, share);
}

/** For one stage of the work, whose own 0 to 1 covers this part of the whole. */
export function partOf({ signal, onProgress }: Progress, from: number, to: number): Progress {
  return { signal, onProgress: onProgress && ((share) => onProgress(from + share * (to - from))) };
}

/** How long work may hold the screen still. */
const TURN_MS = 25;

/** A clock that is set back ends the turn too. */
const isTurnOver = (startedAt: number): boolean => Math.abs(Date.now() - startedAt) >= TURN_MS;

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
      if (!isTurnOver(pausedAt) && !progress.signal?.aborted) return;
      await reach(progress, Math.min(1, done / Math.max(1, pacer.total)));
      pausedAt = Date.now();
    },
  };
  return pacer;
}

/** The same for a loop whose steps are too small to await. It lets the screen draw even if nobody is watching. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
  { signal, onProgress = () => undefined }: Progress = {},
): Promise<Result[]> {
  const results: Result[] = [];
  let pausedAt = Date.now();
  for (const item of items) {
    if (isTurnOver(pausedAt)) {
      await reach({ signal, onProgress }, results.length / items.length);
      pausedAt = Date.now();
    }
    results.push(convert(item));
  }
  return results;
}
