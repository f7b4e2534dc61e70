import { z } from 'zod';

import { refuse } from './refuse';
import { DAY_MS, formatDay, MINUTE_MS, MONTHS, type Moment } from './time';

/** `6:30`, `06.30`, `0630`, `6h30` or `06:30:15`, as milliseconds after midnight. */
export const clockField = z.string().transform((text, context) => {
  const [hours = NaN, minutes = NaN, seconds = 0] =
    /^(\d{1,2})[:.,h]?(\d\d)(?:[:.,]?(\d\d))?$/i
      .exec(text.trim())
      ?.slice(1)
      .map((part) => Number(part ?? 0)) ?? [];
  if (hours < 24 && minutes < 60 && seconds < 60) return ((hours * 60 + minutes) * 60 + seconds) * 1000;
  return refuse(context, 'Give a 24-hour time, such as 06:30.');
});

function yearMonthDay(text: string): number[] | 'ambiguous' {
  const [, first = '', mark, middle = '', last = ''] =
    /^(\d{1,4})([-./ ]) ?([a-z]+|\d{1,2})[-./ ] ?(\d{1,4})$/i.exec(text.trim()) ?? [];
  const month =
    Number(middle) || MONTHS.findIndex((name) => middle.toLowerCase().startsWith(name.toLowerCase())) + 1;
  if (first.length === 4) return [Number(first), month, Number(last)];
  // With dots the day is always first; with other marks it depends on the country.
  const eitherWay = mark !== '.' && Number(middle) > 0 && Number(first) <= 12 && Number(first) !== month;
  return eitherWay ? 'ambiguous' : [Number(last), month, Number(first)];
}

/** `12 May 2027`, `2027-05-12` or `12.5.2027`, as the UTC milliseconds of that date's midnight. */
export const dateField = z.string().transform((text, context) => {
  const parts = yearMonthDay(text);
  const [year = 0, month = 0, day = 0] = parts === 'ambiguous' ? [] : parts;
  const date = new Date(Date.UTC(year, month - 1, day));
  if (year >= 1970 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day) return date.getTime();
  const message =
    parts === 'ambiguous'
      ? 'That can be read two ways. Name the month, as in 12 May 2027.'
      : 'Give a date, such as 12 May 2027.';
  return refuse(context, message);
});

/** The first moment from `earliest` on at which the clock showed this time, in the same offset. */
export function nextShowing(clockMs: number, earliest: Moment): Moment {
  const wallMs = Math.floor(earliest.at / 1000) * 1000 + earliest.offsetMin * MINUTE_MS;
  const aheadMs = (((clockMs - wallMs) % DAY_MS) + DAY_MS) % DAY_MS;
  return { ...earliest, at: wallMs + aheadMs - earliest.offsetMin * MINUTE_MS };
}

export const optionalDateField = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(dateField.nullable());

/** What a date field shows for a stored date. */
export const dateText = (date: number | null): string =>
  date === null ? '' : formatDay({ at: date, offsetMin: 0 });
