import { z } from 'zod';

import { periodHolding, type Period } from './survey';
import { DAY_MS, formatClock, formatDay, MINUTE_MS, wallClock, type Moment } from './time';
import { clockField, dateField, nextShowing } from './typedTime';

/** One period as typed. Breaks are the gaps between them. */
export interface Stretch {
  date: string;
  from: string;
  to: string;
  /** How many midnights it runs through. */
  nights: number;
  /** What it was, so that a time left alone keeps its milliseconds and its UTC offset. */
  stored: Period | null;
}

/** The device's UTC offset when its clock showed this, given as if it were UTC. */
export type OffsetAt = (wallMs: number) => number;

const dayNumber = (moment: Moment): number => Math.floor(wallClock(moment).getTime() / DAY_MS);

function endsOf({ startedAt, startOffsetMin, endedAt, endOffsetMin }: Period): [Moment, Moment] {
  return [
    { at: startedAt, offsetMin: startOffsetMin },
    { at: endedAt ?? startedAt, offsetMin: endOffsetMin ?? startOffsetMin },
  ];
}

export const clockText = (moment: Moment): string =>
  formatClock(moment, { seconds: true }).replace(/:00$/, '');

export function toStretch(stored: Period): Stretch {
  const [start, end] = endsOf(stored);
  return {
    date: formatDay(start),
    from: clockText(start),
    to: clockText(end),
    nights: dayNumber(end) - dayNumber(start),
    stored,
  };
}

function momentOf(wallMs: number, before: Moment | undefined, offsetAt: OffsetAt): Moment {
  if (before && Math.floor(wallClock(before).getTime() / 1000) * 1000 === wallMs) return before;
  // A report author may be in another time zone than the surveyor was.
  const offsetMin =
    before && dayNumber(before) === Math.floor(wallMs / DAY_MS) ? before.offsetMin : offsetAt(wallMs);
  return { at: wallMs - offsetMin * MINUTE_MS, offsetMin };
}

export function stretchesSchema(nowMs: number, offsetAt: OffsetAt): z.ZodType<Period[], Stretch[]> {
  const stretch = z
    .object({
      date: dateField,
      from: clockField,
      to: clockField,
      nights: z.number(),
      stored: z.custom<Period | null>(),
    })
    .transform(({ date, from, to, nights, stored }) => {
      const [oldStart, oldEnd] = stored ? endsOf(stored) : [];
      const start = momentOf(date + from, oldStart, offsetAt);
      const end = momentOf(date + nights * DAY_MS + to, oldEnd, offsetAt);
      return {
        startedAt: start.at,
        startOffsetMin: start.offsetMin,
        endedAt: end.at,
        endOffsetMin: end.offsetMin,
      };
    })
    .refine(({ startedAt, endedAt }) => endedAt > startedAt, {
      path: ['to'],
      message: 'The end must be after the start.',
    })
    .refine(({ endedAt }) => endedAt <= nowMs + MINUTE_MS, {
      path: ['date'],
      message: 'That is in the future.',
    });

  return z
    .array(stretch)
    .min(1)
    .superRefine((periods, context) => {
      periods.forEach(({ startedAt }, index) => {
        if (startedAt < (periods[index - 1]?.endedAt ?? -Infinity))
          context.addIssue({
            code: 'custom',
            path: [index, 'from'],
            message: 'This starts before the one above ends.',
          });
      });
    });
}

/** The moment within a survey's effort at which the clock showed this time. */
export function momentWithin(periods: readonly Period[], clockMs: number): Moment | undefined {
  return periods
    .map((period) => nextShowing(clockMs, endsOf(period)[0]))
    .find(({ at }) => periodHolding(periods, at));
}

export const OUTSIDE_EFFORT = 'That is outside the watch, or in a break.';
