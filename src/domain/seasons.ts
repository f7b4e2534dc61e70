import { z } from 'zod';

import { MONTHS } from './time';
import { numberField } from './typedNumber';

/** It runs until the next one starts, so every month is in exactly one season. January is 0. */
export interface Season {
  id: string;
  name: string;
  firstMonth: number;
}

export const DEFAULT_SEASONS: Season[] = [
  { id: 'breeding', name: 'Breeding', firstMonth: 3 },
  { id: 'non-breeding', name: 'Non-breeding', firstMonth: 8 },
];

export const DEFAULT_TARGET_HOURS = 36;

/** In order, through the new year if need be. */
export function monthsOf({ firstMonth }: Season, all: readonly Season[]): number[] {
  const length = Math.min(...all.map((other) => ((other.firstMonth - firstMonth + 11) % 12) + 1));
  return Array.from({ length }, (_, index) => (firstMonth + index) % 12);
}

/** `Apr – Aug`, `Apr, Jun – Aug` */
export function formatMonths(months: readonly number[]): string {
  const runs: [first: number, last: number][] = [];
  for (const month of months) {
    const run = runs.at(-1);
    if (run && (run[1] + 1) % 12 === month % 12) run[1] = month;
    else runs.push([month, month]);
  }
  return runs.map((run) => [...new Set(run)].map((month) => MONTHS[month % 12]).join(' – ')).join(', ');
}

export const seasonsSchema = z.object({
  targetHours: numberField({ min: 1, max: 5000, message: 'The target must be 1 to 5,000 hours.' }),
  seasons: z
    .array(
      z.object({
        id: z.string(),
        name: z.string().trim().min(1, 'Give the season a name.'),
        firstMonth: z.number(),
      }),
    )
    .superRefine((seasons, context) =>
      seasons.forEach((season, index) => {
        for (const [field, message] of [
          ['name', 'Another season has this name.'],
          ['firstMonth', 'Another season starts in this month.'],
        ] as const) {
          if (seasons.slice(0, index).some((other) => other[field] === season[field]))
            context.addIssue({ code: 'custom', path: [index, field], message });
        }
      }),
    )
    .transform((seasons) => seasons.sort((a, b) => a.firstMonth - b.firstMonth)),
});
