import { z } from 'zod';

import type { HeightBand } from './bands';
import type { ChosenBand, RecordValues } from './draft';
import { durationS, type BandTime, type Flight } from './flight';
import type { Position } from './geo';
import type { Behaviour } from './observation';
import { bandChoices, countField, NO_SPECIES, sameBand } from './recordForm';
import { refuse } from './refuse';
import { fromColumns, speciesName, toColumns, type SpeciesRef } from './species/ref';
import { periodHolding, startOf, type Period } from './survey';
import { formatClock, HOUR_MS } from './time';
import { clockText, momentWithin, outsideEffort } from './timesForm';
import { optionalNumberField } from './typedNumber';
import { clockField, nextShowing } from './typedTime';

/** The flight form as the user left it. */
export interface FlightValues extends Pick<
  RecordValues,
  'speciesText' | 'species' | 'count' | 'behaviour' | 'ageSex' | 'notes'
> {
  start: string;
  /** Highest first. */
  times: { band: ChosenBand; seconds: string }[];
  line: Position[];
}

export function flightValues(flight: Flight, bands: readonly HeightBand[]): FlightValues {
  const { bandTimes, behaviour, ageSex, notes, line } = flight;
  return {
    speciesText: speciesName(flight),
    species: flight.speciesId ? fromColumns(flight) : null,
    count: String(flight.count),
    behaviour,
    ageSex,
    notes,
    line,
    start: flight.endedAt === null ? '' : clockText(startOf(flight)),
    times: bandChoices(bands, ...bandTimes.map(({ band }) => band)).map((band) => ({
      band,
      seconds: String(bandTimes.find((time) => sameBand(band, time.band))?.seconds || ''),
    })),
  };
}

/** As far as they can be read while the user types. */
export function typedBandTimes({ times }: FlightValues): BandTime[] {
  return times.map(({ band, seconds }) => ({ band, seconds: Number(seconds) || 0 }));
}

const fields = z.object({
  speciesText: z.string().trim().min(1, NO_SPECIES),
  species: z.custom<SpeciesRef | null>(),
  count: countField,
  behaviour: z.custom<Behaviour | null>(),
  ageSex: z.string().trim(),
  notes: z.string().trim(),
  start: clockField,
  times: z.array(
    z.object({
      band: z.custom<ChosenBand>(),
      seconds: optionalNumberField({ min: 0, max: 86_400, whole: true, message: 'Give whole seconds.' }),
    }),
  ),
  line: z.custom<Position[]>(),
});

/** Gives the flight as corrected. Times that the user left alone stay exactly as they were taken. */
export function flightSchema(
  flight: Flight,
  periods: readonly Period[],
  resolve: (text: string) => SpeciesRef,
): z.ZodType<Flight, FlightValues> {
  return fields.transform(({ speciesText, species, start, times, ...details }, context) => {
    const typed = times.flatMap(({ band, seconds }) => (seconds ? [{ band, seconds }] : [])).reverse();
    // Nobody should have to make up a height in order to save the species.
    const bandTimes = typed.length > 0 ? typed : flight.bandTimes.filter(({ band }) => !band);
    const seconds = durationS({ bandTimes });
    if (bandTimes.length === 0)
      return refuse(context, 'Give the seconds that it spent in at least one band.', 'times');
    const described = { ...flight, ...details, ...toColumns(species ?? resolve(speciesText)), bandTimes };
    const sameStart = flight.endedAt !== null && start === clockField.parse(clockText(startOf(flight)));
    if (sameStart && seconds === durationS(flight)) return described;

    const moment = sameStart ? startOf(flight) : momentWithin(periods, start, flight.startedAt);
    if (!moment) return refuse(context, outsideEffort(periods), 'start');
    const endedAt = moment.at + seconds * 1000;
    if (!periodHolding(periods, moment.at, endedAt))
      return refuse(context, 'These seconds run past the end of the watch, or into a break.', 'times');
    return { ...described, startedAt: moment.at, offsetMin: moment.offsetMin, endedAt };
  });
}

/** Longer than this after the app stopped, a bird is not still being followed: the time is a slip. */
const LONGEST_UNTIMED_MS = HOUR_MS;

/** The latest that an interrupted flight can have ended. It can still be in the air only if that is not past. */
export function latestEndOf(flight: Flight, periods: readonly Period[], nowMs: number): number {
  const effortEnd = periodHolding(periods, flight.startedAt)?.endedAt;
  // A clock that was set back cannot take away seconds that were timed.
  return Math.min(effortEnd ?? Math.max(nowMs, flight.aliveAt), flight.aliveAt + LONGEST_UNTIMED_MS);
}

/** When an interrupted flight ended: after its last tap, and no later than `latestMs`. */
export function lostAtSchema(
  flight: Flight,
  latestMs: number,
): z.ZodType<{ time: number }, { time: string }> {
  const lastTap = { at: flight.taps.at(-1)?.at ?? flight.startedAt, offsetMin: flight.offsetMin };
  const range = [lastTap, { ...lastTap, at: latestMs }].map((moment) =>
    formatClock(moment, { seconds: true }),
  );
  return z.object({
    time: clockField
      .transform((clockMs) => nextShowing(clockMs, lastTap).at)
      .refine((at) => at <= latestMs, `It must be between ${range.join(' and ')}.`),
  });
}
