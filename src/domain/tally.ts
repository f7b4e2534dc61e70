import type { SpeciesColumns } from './species/ref';
import type { Period } from './survey';
import { MINUTE_MS, type Moment } from './time';

export const TALLY_MS = 5 * MINUTE_MS;

/** The birds of one species in five minutes, which start at `at`. They are not timed, and give no density. */
export interface Tally extends SpeciesColumns, Moment {
  id: string;
  surveyId: string;
  count: number;
}

/** The start of each five minutes of effort so far. The count restarts after a break. */
export function tallyBlocks(periods: readonly Period[], nowMs: number): Moment[] {
  return periods.flatMap(({ startedAt, startOffsetMin, endedAt }) => {
    const length = Math.max(1, Math.ceil(((endedAt ?? nowMs + 1) - startedAt) / TALLY_MS));
    return Array.from({ length }, (_, index) => ({
      at: startedAt + index * TALLY_MS,
      offsetMin: startOffsetMin,
    }));
  });
}

/** By nearness, since correcting a watch's start moves its blocks and not its tallies. */
export function blockOf({ at }: Moment, blocks: readonly Moment[]): number {
  const gaps = blocks.map((block) => Math.abs(block.at - at));
  return gaps.indexOf(Math.min(...gaps));
}
