import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const TAG = 'survey';
let holders = 0;
let queue = Promise.resolve();

/**
 * Always lets go first. On Android, Expo keeps a tag whose window was closed, and while it has one it sets no flag on
 * the next window. A browser drops the lock when its tab is hidden, and may refuse it.
 */
function renew(by = 0): void {
  holders += by;
  queue = queue.then(async () => {
    await deactivateKeepAwake(TAG).catch(() => undefined);
    if (holders > 0) await activateKeepAwakeAsync(TAG).catch(() => undefined);
  });
}

/** For as long as it is mounted. */
export function KeepAwake(): null {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && renew());
    renew(1);
    return () => {
      subscription.remove();
      renew(-1);
    };
  }, []);
  return null;
}
