import { nearestPoint } from '../domain/direction';
import { directionOf } from '../domain/flight';
import type { Behaviour } from '../domain/observation';
import { speciesName, type SpeciesRef } from '../domain/species/ref';
import { TRAVEL_MODES } from '../domain/survey';
import { effortOf, transectsIn, watchesIn, type Effort } from './effort';
import type { Point } from './evidence';
import { addToBand, type BandAmount } from './heights';
import type { CountedFlight, Ledger, Stint } from './ledger';
import { wasTiming, type WatchedSince } from './targets';

/** The ways in which a bird can be recorded. Their rates are never pooled. */
export const METHODS = [...TRAVEL_MODES, 'timed', 'watchPoints', 'tallied'] as const;
export type Method = (typeof METHODS)[number];

export interface Passage {
  records: number;
  birds: number;
  /** Null where the method gives no rate, or has no effort. */
  perHour: number | null;
  perKm: number | null;
}

interface Count extends Pick<Passage, 'records' | 'birds'> {
  /** Those of surveys whose hours count for the species, and of surveys that have a length. */
  timedBirds: number;
  measuredBirds: number;
}

/** Flying birds only. */
export interface Heights {
  recordCount: number;
  bands: BandAmount[];
}

export interface Activity extends Pick<Passage, 'records' | 'birds'> {
  id: string;
  species: SpeciesRef;
  passages: Partial<Record<Method, Passage>>;
  /** In bird-seconds, wherever the flights went. */
  flightHeights: Heights;
  /** In birds. */
  pointHeights: Heights;
  /** Records towards each of the 16 compass points. */
  rose: number[];
}

interface Sums extends Pick<Activity, 'flightHeights' | 'pointHeights' | 'rose'> {
  counts: Partial<Record<Method, Count>>;
}

function addBirds({ counts }: Sums, method: Method, birds: number, timed: boolean, measured: boolean): void {
  const count = (counts[method] ??= { records: 0, birds: 0, timedBirds: 0, measuredBirds: 0 });
  count.records++;
  count.birds += birds;
  if (timed) count.timedBirds += birds;
  if (measured) count.measuredBirds += birds;
}

function addDirection({ rose }: Sums, directionDeg: number | null, behaviour: Behaviour | null): void {
  if (directionDeg === null || behaviour === 'circling' || behaviour === 'hunting/hovering') return;
  const point = nearestPoint(directionDeg);
  rose[point] = (rose[point] ?? 0) + 1;
}

function addPoint(sums: Sums, point: Point, { survey, km }: Stint): void {
  addBirds(sums, survey.kind === 'watch' ? 'watchPoints' : survey.travel, point.count, true, km !== null);
  if (point.behaviour === 'perched') return;
  addDirection(sums, point.directionDeg, point.behaviour);
  if (point.bandMinM === null) return;
  sums.pointHeights.recordCount++;
  addToBand(sums.pointHeights.bands, point.bandMinM, point.bandMaxM, point.count);
}

function addFlight(sums: Sums, { flight, timeShare }: CountedFlight, timed: boolean): void {
  addBirds(sums, 'timed', flight.count, timed, false);
  if (flight.behaviour === 'perched') return;
  addDirection(sums, directionOf(flight), flight.behaviour);
  if (flight.bandTimes[0]?.band) sums.flightHeights.recordCount++;
  for (const { band, seconds } of flight.bandTimes)
    if (band && seconds > 0)
      addToBand(sums.flightHeights.bands, band.minM, band.maxM, flight.count * seconds * timeShare);
}

function passageOf(
  { records, birds, timedBirds, measuredBirds }: Count,
  effort?: Omit<Effort, 'surveyCount'>,
): Passage {
  return {
    records,
    birds,
    perHour: effort?.hours ? timedBirds / effort.hours : null,
    perKm: effort?.km ? measuredBirds / effort.km : null,
  };
}

/** Each species seen in these stints, the most recorded first. */
export function activityOf(
  stints: readonly Stint[],
  names: Ledger['species'],
  since: WatchedSince,
): Activity[] {
  const all = new Map<string, Sums>();
  function sumsOf(id: string): Sums {
    let sums = all.get(id);
    if (!sums) {
      const [flightHeights, pointHeights] = [
        { recordCount: 0, bands: [] },
        { recordCount: 0, bands: [] },
      ];
      all.set(id, (sums = { counts: {}, flightHeights, pointHeights, rose: new Array<number>(16).fill(0) }));
    }
    return sums;
  }
  for (const stint of stints) {
    for (const point of stint.points) addPoint(sumsOf(point.speciesId), point, stint);
    for (const tally of stint.tallies)
      addBirds(sumsOf(tally.speciesId), 'tallied', tally.count, false, false);
    for (const counted of stint.flights) {
      const id = counted.flight.speciesId;
      addFlight(sumsOf(id), counted, wasTiming(stint.survey, id, since));
    }
  }

  const watches = watchesIn(stints);
  const transects = {
    walked: effortOf(transectsIn(stints, 'walked')),
    driven: effortOf(transectsIn(stints, 'driven')),
  };
  const activities = [...names].flatMap(([id, species]) => {
    const sums = all.get(id);
    if (!sums) return [];
    const { counts, ...shapes } = sums;
    const timed = counts.timed && effortOf(watches.filter(({ survey }) => wasTiming(survey, id, since)));
    const efforts: Partial<Record<Method, Effort>> = { ...transects, timed };
    const activity: Activity = { id, species, records: 0, birds: 0, passages: {}, ...shapes };
    for (const method of METHODS) {
      const count = counts[method];
      if (!count) continue;
      activity.passages[method] = passageOf(count, efforts[method]);
      activity.records += count.records;
      activity.birds += count.birds;
    }
    return activity;
  });
  return activities.sort(
    (a, b) => b.records - a.records || (speciesName(a.species) < speciesName(b.species) ? -1 : 1),
  );
}
