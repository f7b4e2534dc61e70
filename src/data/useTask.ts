import { useEffect, useRef, useState } from 'react';

import type { Progress } from '../domain/progress';
import type { Database } from '../store/database';
import { showBanner } from '../ui/overlays';
import { useDatabase } from './DataProvider';
import { percentsTo } from './percents';

export interface Task {
  /** Ignored while one is running. If it fails, the banner gives `failure` and the cause. */
  run: (failure: string, work: (db: Database, progress: Progress) => Promise<void>) => void;
  cancel: () => void;
  /** Null unless it is running. */
  percent: number | null;
}

/** Long work, with progress. Leaving the screen cancels it. */
export function useTask(): Task {
  const db = useDatabase();
  const running = useRef<AbortController>(null);
  const [percent, setPercent] = useState<number | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  return {
    percent,
    cancel: () => running.current?.abort(),
    run(failure, work) {
      if (running.current) return;
      const { signal } = (running.current = new AbortController());
      showBanner(null);
      setPercent(0);
      work(db, { signal, onProgress: percentsTo(setPercent) })
        .catch((error: Error) => signal.aborted || showBanner(`${failure} ${error.message}`))
        .finally(() => {
          running.current = null;
          setPercent(null);
        });
    },
  };
}
