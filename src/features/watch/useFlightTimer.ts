import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '../../data/DataProvider';
import { useAction } from '../../data/useAction';
import type { ChosenBand } from '../../domain/draft';
import { ended, MAX_LIVE_FLIGHTS, newFlight, tapped, type Flight } from '../../domain/flight';
import { newId, now } from '../../platform/device';
import { confirmByTouch } from '../../platform/haptics';
import type { Database } from '../../store/database';
import { deleteFlight, markAlive, timeFlight, type DraftedFlight } from '../../store/flights';

const ALIVE_EVERY_MS = 5000;
/** Out of the app for longer than this, the user is asked what became of the bird. */
const AWAY_MS = 30_000;
const UNDO_MS = 15_000;

export interface FlightTimer {
  /** Those being timed on this screen. */
  live: Flight[];
  /** The one that the height buttons belong to. */
  current: Flight | undefined;
  /** One that was running when the app died or was left. Its time is in doubt until the user says. */
  interrupted: Flight | undefined;
  select: (id: string) => void;
  /** Null while four are running. */
  start: (() => void) | null;
  tap: (flight: Flight, band: ChosenBand) => void;
  end: (flight: Flight, at?: number) => void;
  follow: (flight: Flight) => void;
  /** Takes back the last tap, for a short while. */
  undo: (() => void) | null;
}

type Write = (db: Database) => Promise<unknown>;

/** Every tap is stamped from the clock at once, and stored as it is made. */
export function useFlightTimer(surveyId: string, flights: readonly DraftedFlight[]): FlightTimer {
  const db = useDatabase();
  const write = useAction((_db, work: Write) => work(db)).mutate;
  const [followed, setFollowed] = useState<string[]>([]);
  const [selectedId, select] = useState<string>();
  const [slip, setSlip] = useState<{ id: string; reverse: Write } | null>(null);
  const running = flights.filter(({ endedAt }) => endedAt === null);
  const live = running.filter(({ id }) => followed.includes(id));

  const beat = useEffectEvent(() => {
    // A write that fails here is reported by the next tap.
    if (live.length > 0 && AppState.currentState !== 'background')
      markAlive(
        db,
        live.map(({ id }) => id),
        now().at,
      ).catch(() => undefined);
  });
  useEffect(() => {
    let leftAt: number | null = null;
    const timer = setInterval(beat, ALIVE_EVERY_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && leftAt !== null && now().at - leftAt > AWAY_MS) setFollowed([]);
      leftAt = state === 'active' ? null : (leftAt ?? now().at);
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setSlip(null), UNDO_MS);
    return () => clearTimeout(timer);
  }, [slip]);

  function step(flight: Flight, change: (stored: Flight) => Flight, reverse: Write): void {
    write(() => timeFlight(db, flight, change));
    setSlip({ id: flight.id, reverse });
  }

  function follow({ id }: Pick<Flight, 'id'>): void {
    setFollowed((ids) => [...ids, id]);
    select(id);
  }

  function takeBack({ id, reverse }: { id: string; reverse: Write }): void {
    write(reverse);
    select(id);
    setSlip(null);
  }

  function start(): void {
    const flight = newFlight(newId(), surveyId, now());
    follow(flight);
    step(
      flight,
      (same) => same,
      () => deleteFlight(db, flight.id),
    );
  }

  return {
    live,
    current: live.find(({ id }) => id === selectedId) ?? live.at(-1),
    interrupted: running.find(({ id }) => !followed.includes(id)),
    select,
    follow,
    start: running.length < MAX_LIVE_FLIGHTS ? start : null,
    tap(flight, band) {
      const { at } = now();
      const untapped = (stored: Flight): Flight => ({
        ...stored,
        taps: stored.taps.filter((tap) => tap.at !== at),
      });
      step(
        flight,
        (stored) => tapped(stored, band, at),
        () => timeFlight(db, flight, untapped),
      );
    },
    end(flight, at = now().at) {
      confirmByTouch();
      step(
        flight,
        (stored) => ended(stored, at),
        () => timeFlight(db, flight, (stored) => ({ ...stored, endedAt: null, bandTimes: [] })),
      );
    },
    // Once its form has been touched, a flight's end was no slip.
    undo:
      slip && !flights.some(({ id, draft, speciesId }) => id === slip.id && (draft || speciesId))
        ? () => takeBack(slip)
        : null,
  };
}
