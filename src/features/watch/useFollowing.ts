import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '../../data/DataProvider';
import type { Flight } from '../../domain/flight';
import { now } from '../../platform/device';
import { markAlive } from '../../store/flights';

const ALIVE_EVERY_MS = 5000;
/** Out of the app for longer than this, the user is asked what became of the bird. */
const AWAY_MS = 30_000;

export interface Following {
  /** Those being timed on this screen. */
  live: Flight[];
  /** Those that were running when the app died or was left. Their time is in doubt until the user says. */
  interrupted: Flight[];
  follow: (id: string) => void;
}

/** Which unended flights the user has had in sight all along. */
export function useFollowing(flights: readonly Flight[]): Following {
  const db = useDatabase();
  const [followed, setFollowed] = useState<string[]>([]);
  const running = flights.filter(({ endedAt }) => endedAt === null);
  const live = running.filter(({ id }) => followed.includes(id));

  const beat = useEffectEvent(() => {
    const ids = live.map(({ id }) => id);
    // A write that fails here is reported by the next tap.
    if (ids.length > 0) markAlive(db, ids, now().at).catch(() => undefined);
  });
  useEffect(() => {
    let leftAt: number | null = null;
    let timer = setInterval(beat, ALIVE_EVERY_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      // Stopped meanwhile, or an overdue beat could vouch for the time away before the question is put.
      clearInterval(timer);
      if (state === 'active') {
        if (leftAt !== null && Math.abs(now().at - leftAt) > AWAY_MS) setFollowed([]);
        leftAt = null;
        timer = setInterval(beat, ALIVE_EVERY_MS);
      } else if (leftAt === null) {
        leftAt = now().at;
        beat();
      }
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return {
    live,
    interrupted: running.filter(({ id }) => !followed.includes(id)),
    follow: (id) => setFollowed((ids) => [...ids, id]),
  };
}
