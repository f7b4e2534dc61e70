/** An instant in UTC milliseconds, with the UTC offset in force where it was recorded. */
export interface Moment {
  at: number;
  offsetMin: number;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const pad = (value: number): string => String(value).padStart(2, '0');

/** Read with the UTC getters, this is what the surveyor's watch showed, wherever the device is now. */
export const wallClock = ({ at, offsetMin }: Moment): Date => new Date(at + offsetMin * MINUTE_MS);

/** `+02:00` */
function formatOffset(offsetMin: number): string {
  const size = Math.abs(offsetMin);
  return `${offsetMin < 0 ? '-' : '+'}${pad(Math.floor(size / 60))}:${pad(size % 60)}`;
}

const SIXTIETHS = Array.from({ length: 60 }, (_, value) => pad(value));
/** An export writes thousands of times in order, and most share all but their minutes and seconds with the last. */
let lastHour = { hour: NaN, offsetMin: NaN, start: '', end: '' };

/** `2027-05-12T08:00:00+02:00` */
export function formatIso(moment: Moment): string {
  const { at, offsetMin } = moment;
  const seconds = Math.floor(at / 1000) + offsetMin * 60;
  const hour = Math.floor(seconds / 3600);
  if (hour !== lastHour.hour || offsetMin !== lastHour.offsetMin)
    lastHour = {
      hour,
      offsetMin,
      start: wallClock(moment).toISOString().slice(0, 14),
      end: formatOffset(offsetMin),
    };
  const rest = seconds - hour * 3600;
  return `${lastHour.start}${SIXTIETHS[Math.floor(rest / 60)]}:${SIXTIETHS[rest % 60]}${lastHour.end}`;
}

/** `08:00`, or `08:00:14` with seconds. */
export function formatClock(moment: Moment, { seconds = false } = {}): string {
  return formatIso(moment).slice(11, seconds ? 19 : 16);
}

/** `12 May 2027`; given the present, `Today` or `12 May` where that is enough. */
export function formatDay(moment: Moment, present?: Moment): string {
  const date = wallClock(moment);
  const dayAndMonth = `${date.getUTCDate()} ${MONTHS[date.getUTCMonth()]}`;
  if (!present || wallClock(present).getUTCFullYear() !== date.getUTCFullYear()) {
    return `${dayAndMonth} ${date.getUTCFullYear()}`;
  }
  return formatIso(present).slice(0, 10) === formatIso(moment).slice(0, 10) ? 'Today' : dayAndMonth;
}

/** `12 May 2027 08:00`; given the present, as short as `Today 08:00`. */
export function formatMoment(moment: Moment, present?: Moment): string {
  return `${formatDay(moment, present)} ${formatClock(moment)}`;
}

/** `1:12:08` */
export function formatElapsed(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(seconds / 3600)}:${pad(Math.floor(seconds / 60) % 60)}:${pad(seconds % 60)}`;
}

/** `3:00`: hours and minutes, or minutes and seconds. */
export function formatSixtieths(count: number): string {
  const whole = Math.max(0, Math.floor(count));
  return `${Math.floor(whole / 60)}:${pad(whole % 60)}`;
}

/** `3:00 h` */
export const formatDuration = (durationMs: number): string => `${formatSixtieths(durationMs / MINUTE_MS)} h`;

/** The date by the surveyor's clock, as the UTC milliseconds of its midnight. */
export const dateOf = (at: number, offsetMin: number): number =>
  Math.floor((at + offsetMin * MINUTE_MS) / DAY_MS) * DAY_MS;

export const midnightsBetween = (from: Moment, to: Moment): number =>
  (dateOf(to.at, to.offsetMin) - dateOf(from.at, from.offsetMin)) / DAY_MS;
