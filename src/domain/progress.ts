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
