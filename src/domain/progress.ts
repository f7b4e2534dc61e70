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
