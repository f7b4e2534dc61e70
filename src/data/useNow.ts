import { useEffect, useState } from 'react';

import { now } from '../platform/device';

/** The clock, read again at each tick. Nothing is counted from the ticks, which stop when the screen does. */
export function useNow(everyMs = 1000): number {
  const [nowMs, setNowMs] = useState(() => now().at);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(now().at), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return nowMs;
}
