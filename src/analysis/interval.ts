import { groupBy } from '../domain/collections';

export type Range = readonly [low: number, high: number];

/** With effort held fixed an estimate is a sum of one term per watch. These are the terms of one vantage point. */
export interface Terms {
  pointId: string;
  watchCount: number;
  /** The watches that had the species at rotor height. */
  hitCount: number;
  sum: number;
  sumOfSquares: number;
}

/** With fewer watches that had the species at rotor height, no interval is given. */
export const MIN_HITS = 10;

const Z = 1.959964;
const FEW_DEGREES = [4.302653, 3.182446, 2.776445, 2.570582, 2.446912];
/** Abramowitz and Stegun, 26.7.5. */
const SERIES = [
  Z,
  (Z ** 3 + Z) / 4,
  (5 * Z ** 5 + 16 * Z ** 3 + 3 * Z) / 96,
  (3 * Z ** 7 + 19 * Z ** 5 + 17 * Z ** 3 - 15 * Z) / 384,
  (79 * Z ** 9 + 776 * Z ** 7 + 1482 * Z ** 5 - 1920 * Z ** 3 - 945 * Z) / 92160,
];

/** Student's 97.5% point, from 2 degrees of freedom up. */
export function studentT(degrees: number): number {
  return FEW_DEGREES[degrees - 2] ?? SERIES.reduce((sum, term, power) => sum + term / degrees ** power, 0);
}

export function pooled(parts: readonly Terms[]): Terms {
  const all = { pointId: '', watchCount: 0, hitCount: 0, sum: 0, sumOfSquares: 0 };
  for (const part of parts) {
    all.watchCount += part.watchCount;
    all.hitCount += part.hitCount;
    all.sum += part.sum;
    all.sumOfSquares += part.sumOfSquares;
  }
  return all;
}

/** The 95% interval for sampling alone, or null where there are too few watches. */
export function intervalOf(terms: readonly Terms[]): Range | null {
  const { sum, hitCount } = pooled(terms);
  if (hitCount < MIN_HITS) return null;
  const points = [...groupBy(terms, ({ pointId }) => pointId).values()]
    .map(pooled)
    .sort((a, b) => a.watchCount - b.watchCount);
  // Those with one watch have no variance of their own, and are pooled. A lone one joins the next smallest.
  const singles = points.filter(({ watchCount }) => watchCount === 1).length;
  const cut = singles === 1 ? 2 : singles;
  let variance = 0;
  for (const stratum of cut > 0 ? [pooled(points.slice(0, cut)), ...points.slice(cut)] : points)
    variance +=
      Math.max(0, stratum.watchCount * stratum.sumOfSquares - stratum.sum ** 2) / (stratum.watchCount - 1);
  const factor = Math.exp((studentT(Math.max(2, hitCount - points.length)) * Math.sqrt(variance)) / sum);
  return [sum / factor, sum * factor];
}
