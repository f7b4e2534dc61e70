/** What long work is given, so that it can be watched and stopped. */
export interface Progress {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Reports, lets the screen draw, and stops the work if the user has cancelled it. */
export async function reach({ signal, onProgress }: Progress, share: number): Promise<void> {
  if (onProgress) {
    onProgress(share);
    await new Promise((resolve) => setTimeout(resolve));
  }
  if (signal?.aborted) throw new Error('It was cancelled.');
}

/** For one stage of the work, whose own 0 to 1 covers this part of the whole. */
export function partOf({ signal, onProgress }: Progress, from: number, to: number): Progress {
  return { signal, onProgress: onProgress && ((share) => onProgress(from + share * (to - from))) };
}
