import { useEffect, useState } from 'react';

import { useAction } from '../../data/useAction';
import type { ChosenBand } from '../../domain/draft';
import { ended, MAX_LIVE_FLIGHTS, newFlight, stillFollowed, tapped, type Flight } from '../../domain/flight';
import { sameBand } from '../../domain/recordForm';
import { toColumns, type SpeciesRef } from '../../domain/species/ref';
import { newId, now } from '../../platform/device';
import { confirmByTouch, tick } from '../../platform/haptics';
import type { Database } from '../../store/database';
import { deleteFlight, timeFlight } from '../../store/flights';
import { hideToast } from '../../ui/overlays';
import { useFollowing, type Following } from './useFollowing';

const UNDO_MS = 15_000;

export interface FlightTimer extends Following {
  /** The one that the height buttons belong to. */
  current: Flight | undefined;
  select: (id: string) => void;
  /** Null while four are running. */
  start: (() => void) | null;
  tap: (flight: Flight, band: ChosenBand) => void;
  name: (flight: Flight, species: SpeciesRef) => void;
  end: (flight: Flight) => void;
  /** For one that was interrupted. */
  endAt: (flight: Flight, at: number) => void;
  /** Takes back the last tap, for a short while. */
  undo: (() => void) | null;
  /** The user has moved on, so the last tap was no slip. */
  settle: () => void;
}

interface Slip {
  id: string;
  isEnd?: boolean;
  reverse: () => void;
}

const isIn = (flight: Flight, band: ChosenBand): boolean => sameBand(band, flight.taps.at(-1)?.band ?? null);

/** Every tap is stamped from the clock at once, and stored as it is made. */
export function useFlightTimer(surveyId: string, flights: readonly Flight[]): FlightTimer {
  const write = useAction((db, work: (db: Database) => Promise<unknown>) => work(db)).mutate;
  const following = useFollowing(flights);
  const { live, interrupted } = following;
  const [selectedId, select] = useState<string>();
  const [slips, setSlips] = useState<Slip[]>([]);
  const slip = slips.at(-1);

  useEffect(() => {
    const timer = slip && setTimeout(() => setSlips([]), UNDO_MS);
    return () => clearTimeout(timer);
  }, [slip]);

  function change(flight: Flight, step: (stored: Flight) => Flight): void {
    write((db) => timeFlight(db, flight, step));
  }

  function follow(id: string): void {
    // It would cover the lowest height, and take its taps.
    hideToast();
    following.follow(id);
    select(id);
  }

  function start(): void {
    const flight = newFlight(newId(), surveyId, now());
    tick();
    follow(flight.id);
    change(flight, (same) => same);
    setSlips([{ id: flight.id, reverse: () => write((db) => deleteFlight(db, flight.id)) }]);
  }

  function tap(flight: Flight, band: ChosenBand): void {
    const { at } = now();
    change(flight, (stored) => tapped(stillFollowed(stored, at), band, at));
    const untapped = (stored: Flight): Flight =>
      isIn(stored, band) ? { ...stored, taps: stored.taps.slice(0, -1) } : stored;
    if (!isIn(flight, band)) setSlips([{ id: flight.id, reverse: () => change(flight, untapped) }]);
  }

  function name(flight: Flight, species: SpeciesRef): void {
    const { id, speciesId, speciesKey, scientificName, commonName } = flight;
    const before = { speciesId, speciesKey, scientificName, commonName };
    change(flight, (stored) => ({ ...stored, ...toColumns(species) }));
    setSlips([{ id, reverse: () => change(flight, (stored) => ({ ...stored, ...before })) }]);
  }

  function close(flight: Flight, step: (stored: Flight) => Flight): void {
    confirmByTouch();
    change(flight, step);
    const reverse = (): void => change(flight, (stored) => ({ ...stored, endedAt: null, bandTimes: [] }));
    // A glove that bounces ends the next flight as well, so a run of ends can all be taken back.
    setSlips((earlier) => [...earlier.filter(({ isEnd }) => isEnd), { id: flight.id, isEnd: true, reverse }]);
  }

  function takeBack({ id, reverse }: Slip): void {
    reverse();
    select(id);
    setSlips(slips.filter((other) => other.id !== id));
  }

  return {
    live,
    interrupted,
    current: live.find(({ id }) => id === selectedId) ?? live.at(-1),
    select,
    follow,
    start: live.length + interrupted.length < MAX_LIVE_FLIGHTS ? start : null,
    tap,
    name,
    end(flight) {
      const { at } = now();
      close(flight, (stored) => ended(stillFollowed(stored, at), at));
    },
    endAt: (flight, at) => close(flight, (stored) => ended(stored, at)),
    undo: slip ? () => takeBack(slip) : null,
    settle: () => setSlips([]),
  };
}
