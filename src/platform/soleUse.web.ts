/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

/** Holds a lock for the life of the tab, since the browser lets only one open the database. */
export function claimSoleUse(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('surveys.db', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new Error('The app is open in another tab. Close that tab, or carry on there.')));
  });
}
