import { z } from 'zod';

import { periodHolding, type Period } from './survey';
import { DAY_MS, formatClock, formatDay, midnightsBetween, MINUTE_MS, wallClock, type Moment } from './time';
import { clockField, dateField, dateText, nextShowing } from './typedTime';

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
    nights: midnightsBetween(start, end),
    stored,
  };
}

/** A blank one, on the day on which the last ends. */
export function stretchAfter({ date, nights, stored }: Stretch): Stretch {
  const midnight = dateField.safeParse(date).data;
  const day = midnight === undefined ? date : dateText(midnight + nights * DAY_MS);
  return { date: day, from: '', to: '', nights: 0, stored };
}

function momentOf(wallMs: number, before: Moment | undefined, offsetAt: OffsetAt): Moment {
  if (before && Math.floor(wallClock(before).getTime() / 1000) * 1000 === wallMs) return before;
  // A report author's device may be in another time zone than the surveyor was, and then has no say.
  const elsewhere = before && offsetAt(wallClock(before).getTime()) !== before.offsetMin;
  const offsetMin = elsewhere ? before.offsetMin : offsetAt(wallMs);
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

/**
 * The moment within a survey's effort at which the clock showed this time. Over two days, or as the clocks go back,
 * there can be two: it is then the nearer to `nearMs`. Close an open period first, or tomorrow would be within it.
 */
export function momentWithin(
  periods: readonly Period[],
  clockMs: number,
  nearMs: number,
): Moment | undefined {
  return periods
    .flatMap((period) =>
      endsOf(period).map(({ offsetMin }) => nextShowing(clockMs, { at: period.startedAt, offsetMin })),
    )
    .filter(({ at }) => periodHolding(periods, at))
    .sort((a, b) => Math.abs(a.at - nearMs) - Math.abs(b.at - nearMs))[0];
}

export function outsideEffort(periods: readonly Period[], kind = 'watch'): string {
  const spans = periods.map((period) => endsOf(period).map(clockText).join('–'));
  return `That is outside the ${kind}, or in a break. It ran ${spans.join(', ')}.`;
}
