import type { HeightRange, Zone } from '../domain/bands';
import { sumOf } from '../domain/numbers';

export type Sweep = { minM: number; maxM: number };

/** Birds or bird-seconds in one band. Bands are told apart by their limits, as they were when recorded. */
export interface BandAmount extends HeightRange {
  amount: number;
}

export function addToBand(amounts: BandAmount[], minM: number, maxM: number | null, amount: number): void {
  for (const band of amounts) {
    if (band.minM !== minM || band.maxM !== maxM) continue;
    band.amount += amount;
    return;
  }
  amounts.push({ minM, maxM, amount });
}

/** The share of a band that the rotor overlaps. Null where it reaches into an open-ended one: from none to all. */
export function rotorOverlap({ minM, maxM }: HeightRange, sweep: Sweep): number | null {
  if (maxM === null) return minM < sweep.maxM ? null : 0;
  return Math.max(0, Math.min(maxM, sweep.maxM) - Math.max(minM, sweep.minM)) / (maxM - minM);
}

/** A band that the rotor cuts is shared out by height. `unclear` is an open-ended band that the rotor reaches. */
export function sharesByZone(amounts: readonly BandAmount[], sweep: Sweep): Record<Zone | 'unclear', number> {
  const total = sumOf(amounts, ({ amount }) => amount);
  const shares = { below: 0, rotor: 0, unclear: 0, above: 0 };
  for (const band of amounts) {
    const [share, rotor] = [band.amount / total || 0, rotorOverlap(band, sweep)];
    const below = rotorOverlap(band, { minM: 0, maxM: sweep.minM }) ?? 0;
    if (rotor === null) shares.unclear += share;
    else {
      shares.below += share * below;
      shares.rotor += share * rotor;
      shares.above += share * (1 - below - rotor);
    }
  }
  return shares;
}
