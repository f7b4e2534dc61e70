import { formatRange, zoneOf, type Turbine, type Zone } from './bands';
import type { ChosenBand } from './draft';
import { bearingDeg, type Position } from './geo';
import { sumOf } from './numbers';
import { titleOf, type Behaviour } from './observation';
import { sameBand } from './recordForm';
import { speciesName, type SpeciesColumns } from './species/ref';

export const MAX_LIVE_FLIGHTS = 4;

interface Tap {
  at: number;
  band: ChosenBand;
}

export interface BandTime {
  /** Null where the flight ended before any height was given. */
  band: ChosenBand | null;
  seconds: number;
}

/** A timed flight. Its species is blank until the user gives it. */
export interface Flight extends SpeciesColumns {
  id: string;
  surveyId: string;
  count: number;
  behaviour: Behaviour | null;
  ageSex: string;
  notes: string;
  startedAt: number;
  offsetMin: number;
  /** Null while it is being timed. */
  endedAt: number | null;
  /** As they were made. A correction changes `bandTimes`, never these. */
  taps: Tap[];
  /** Whole seconds, which sum to its duration. Empty while it is being timed. */
  bandTimes: BandTime[];
  line: Position[];
  /** When the app was last known to be timing it. */
  aliveAt: number;
}

export interface MapFlight extends Pick<Flight, 'id' | 'line'> {
  zone: Zone | null;
}

export function newFlight(
  id: string,
  surveyId: string,
  { at, offsetMin }: { at: number; offsetMin: number },
): Flight {
  const blank = {
    speciesId: '',
    speciesKey: null,
    scientificName: '',
    commonName: '',
    count: 1,
    behaviour: null,
    ageSex: '',
    notes: '',
  };
  return {
    id,
    surveyId,
    ...blank,
    startedAt: at,
    offsetMin,
    endedAt: null,
    taps: [],
    bandTimes: [],
    line: [],
    aliveAt: at,
  };
}

/**
 * The time before the first tap belongs to the first band chosen. It is the moments that are rounded, not the
 * stretches between them, so that the bands always sum to the duration.
 */
export function timeByBand(
  { startedAt, taps }: Pick<Flight, 'startedAt' | 'taps'>,
  endAt: number,
): BandTime[] {
  const secondAt = (at: number): number =>
    Math.round((Math.max(startedAt, Math.min(at, endAt)) - startedAt) / 1000);
  if (taps.length === 0) return [{ band: null, seconds: secondAt(endAt) }];
  const times: { band: ChosenBand; seconds: number }[] = [];
  let counted = 0;
  taps.forEach(({ band }, index) => {
    const seconds = Math.max(0, secondAt(taps[index + 1]?.at ?? endAt) - counted);
    const known = times.find((time) => sameBand(time.band, band));
    if (known) known.seconds += seconds;
    else times.push({ band, seconds });
    counted += seconds;
  });
  return times.sort((a, b) => a.band.minM - b.band.minM);
}

export function shifted(flight: Flight, byMs: number): Flight {
  return {
    ...flight,
    startedAt: flight.startedAt + byMs,
    endedAt: flight.endedAt === null ? null : flight.endedAt + byMs,
    aliveAt: flight.aliveAt + byMs,
    taps: flight.taps.map((tap) => ({ ...tap, at: tap.at + byMs })),
  };
}

/** It is still being timed. If the clock has been set back its times go back too, so that its seconds stand. */
export function stillFollowed(flight: Flight, nowMs: number): Flight {
  return flight.endedAt === null
    ? { ...shifted(flight, Math.min(0, nowMs - flight.aliveAt)), aliveAt: nowMs }
    : flight;
}

export function tapped(flight: Flight, band: ChosenBand, at: number): Flight {
  const unchanged = flight.endedAt !== null || sameBand(band, flight.taps.at(-1)?.band ?? null);
  return unchanged ? flight : { ...flight, taps: [...flight.taps, { at, band }], aliveAt: at };
}

export function ended(flight: Flight, at: number): Flight {
  return flight.endedAt === null
    ? { ...flight, endedAt: Math.max(at, flight.startedAt), bandTimes: timeByBand(flight, at) }
    : flight;
}

export const durationS = ({ bandTimes }: Pick<Flight, 'bandTimes'>): number =>
  sumOf(bandTimes, ({ seconds }) => seconds);

/** From the start of its line to the end. */
export function directionOf({ line }: Pick<Flight, 'line'>): number | null {
  const [first, last] = [line[0], line.at(-1)];
  return first && last && line.length > 1 ? bearingDeg(first, last) : null;
}

/** What it still needs. */
export function gapsIn(
  flight: Pick<Flight, 'speciesId' | 'bandTimes' | 'line'>,
): ('species' | 'height' | 'line')[] {
  return [
    ...(flight.speciesId ? [] : ['species' as const]),
    ...(flight.bandTimes.some(({ band }) => !band) ? ['height' as const] : []),
    ...(flight.line.length < 2 ? ['line' as const] : []),
  ];
}

/** For its colour: rotor if it spent any time there, and otherwise where it spent longest. */
export function zoneOfFlight({ bandTimes }: Pick<Flight, 'bandTimes'>, turbine: Turbine): Zone | null {
  const zones = [...bandTimes]
    .sort((a, b) => b.seconds - a.seconds)
    .flatMap(({ band, seconds }) => (band && seconds > 0 ? [zoneOf(band, turbine)] : []));
  return zones.includes('rotor') ? 'rotor' : (zones[0] ?? null);
}

export function toMapFlight(flight: Pick<Flight, 'id' | 'line' | 'bandTimes'>, turbine: Turbine): MapFlight {
  return { id: flight.id, line: flight.line, zone: zoneOfFlight(flight, turbine) };
}

/** `all` are its watch's flights, in order. */
export function numberOfFlight(flight: Flight, all: readonly Flight[]): number {
  return all.findIndex(({ id }) => id === flight.id) + 1;
}

/** `Red Kite ×2`, or `Flight 7` until it has a species. */
export function nameOfFlight(flight: Flight, all: readonly Flight[]): string {
  return speciesName(flight) ? titleOf(flight) : `Flight ${numberOfFlight(flight, all)}`;
}

/** `0–40 m: 30 s, 40–160 m: 72 s` */
export function formatBandTimes(bandTimes: readonly BandTime[]): string {
  return bandTimes
    .map(({ band, seconds }) => `${band ? formatRange(band) : 'no height'}: ${seconds} s`)
    .join(', ');
}
