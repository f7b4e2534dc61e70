import { groupBy } from '../domain/collections';
import { sumOf } from '../domain/numbers';
import type { Flying, Sample } from './density';
import { rotorOverlap, type Sweep } from './heights';
import { intervalOf, pooled, type Range, type Terms } from './interval';

/** Flights through the rotors. Low and high differ where the rotor reaches into an open-ended band. */
export interface Transits {
  count: Range;
  /** Null with too few watches, and for a typed density. */
  interval: Range | null;
  /** The watches that had the species at rotor height. */
  hitCount: number;
  terms: readonly [low: Terms[], high: Terms[]];
}

/** Those of a month or season, with what they were worked from. */
export interface Step extends Transits {
  perKm2: number;
  /** Null where no bird flew. */
  rotorShare: Range | null;
  /** Null for a typed density. */
  sample: Sample | null;
}

function fromTerms(count: Range, low: Terms[], high: Terms[]): Transits {
  const upper = intervalOf(high);
  // Where too few watches surely had it at rotor height, the lower end may be nothing.
  const lower = count[0] === count[1] ? upper : intervalOf(low);
  return {
    count,
    interval: upper && [lower?.[0] ?? 0, upper[1]],
    hitCount: pooled(high).hitCount,
    terms: [low, high],
  };
}

/** `perDensity` is the transits that one bird per km² would make in the period, all at rotor height. */
export function stepOf(sample: Sample, sweep: Sweep, perDensity: number): Step {
  const withHeight = sumOf(sample.bands, ({ amount }) => amount);
  /** Seconds with no height are taken to be spread as the others are; with no others, they are unclear too. */
  function atRotor({ total, bands }: Flying, unclear: number): number {
    if (withHeight === 0) return total * unclear;
    let seconds = 0;
    for (const band of bands) seconds += band.amount * (rotorOverlap(band, sweep) ?? unclear);
    return (seconds * sample.total) / withHeight;
  }
  const termsIf = (unclear: number): Terms[] =>
    sample.views.map(({ view, watchCount, sightings }) => {
      const terms = { pointId: view.point.id, watchCount, hitCount: 0, sum: 0, sumOfSquares: 0 };
      for (const flying of sightings) {
        const term = (atRotor(flying, unclear) * perDensity) / sample.km2Seconds;
        if (term > 0) terms.hitCount++;
        terms.sum += term;
        terms.sumOfSquares += term * term;
      }
      return terms;
    });

  const [least, most] = [atRotor(sample, 0), atRotor(sample, 1)];
  const low = termsIf(0);
  const high = least === most ? low : termsIf(1);
  return {
    ...fromTerms([pooled(low).sum, pooled(high).sum], low, high),
    sample,
    perKm2: sample.perKm2,
    rotorShare: sample.total > 0 ? [least / sample.total, most / sample.total] : null,
  };
}

export function typedStep(perKm2: number, share: number, perDensity: number): Step {
  const count = perKm2 * share * perDensity;
  return { ...fromTerms([count, count], [], []), sample: null, perKm2, rotorShare: [share, share] };
}

/**
 * A year's worth: the sum of the seasons, each the mean of the years in which it was surveyed. So a year that is
 * half done neither doubles nor halves the result. Null if none was surveyed.
 */
export function yearOf(seasons: readonly { seasonId: string; step: Step | null }[]): Transits | null {
  const surveyed = seasons.flatMap(({ seasonId, step }) => (step ? [{ seasonId, step }] : []));
  if (surveyed.length === 0) return null;
  const parts = [...groupBy(surveyed, ({ seasonId }) => seasonId).values()].flatMap((same) =>
    same.map(({ step }) => ({ step, weight: 1 / same.length })),
  );
  const countAt = (end: 0 | 1): number => sumOf(parts, ({ step, weight }) => step.count[end] * weight);
  const termsAt = (end: 0 | 1): Terms[] =>
    parts.flatMap(({ step, weight }) =>
      step.terms[end].map((terms) => ({
        ...terms,
        sum: terms.sum * weight,
        sumOfSquares: terms.sumOfSquares * weight ** 2,
      })),
    );
  return fromTerms([countAt(0), countAt(1)], termsAt(0), termsAt(1));
}
