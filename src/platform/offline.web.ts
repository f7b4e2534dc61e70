/** Keeps the app for use with no network, and asks the browser never to clear its data to make room. */
export function prepareForOffline(): void {
  if (__DEV__ || !window.isSecureContext) return;
  // Either can be refused, and the app then works as an ordinary page.
  void Promise.allSettled([navigator.storage.persist(), navigator.serviceWorker?.register('/sw.js')]);
}

export const worksOffline = (): boolean => Boolean(navigator.serviceWorker?.controller);
