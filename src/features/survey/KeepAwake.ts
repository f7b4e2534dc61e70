import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** For as long as it is mounted. A browser drops the lock when its tab is hidden, and may refuse it. */
export function KeepAwake(): null {
  const tag = useId();
  useEffect(() => {
    const hold = (): void => void activateKeepAwakeAsync(tag).catch(() => undefined);
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && hold());
    hold();
    return () => {
      subscription.remove();
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  }, [tag]);
  return null;
}
