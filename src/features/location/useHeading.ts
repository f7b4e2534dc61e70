import { useEffect } from 'react';
import { create } from 'zustand';

import { watchHeading } from '../../platform/compass';

const useCompass = create<number | null>(() => null);
let users = 0;
let stop: (() => void) | undefined;

/** Degrees from true north, or null with no compass. All users share one watch, as the phones keep only one. */
export function useHeading(): number | null {
  useEffect(() => {
    if (users++ === 0) stop = watchHeading((deg) => useCompass.setState(deg, true));
    return () => {
      if (--users > 0) return;
      stop?.();
      useCompass.setState(null, true);
    };
  }, []);
  return useCompass();
}
