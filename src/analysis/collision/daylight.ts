import { sumOf } from '../../domain/numbers';

export const MONTH_DAYS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const RADIANS = Math.PI / 180;
/** The day ends when the sun's upper rim sets, as seen through the air. */
const HORIZON = Math.sin(0.8333 * RADIANS);

/** Forsythe and others (1995). The clamp gives polar day and night. */
function hoursOn(dayOfYear: number, latitude: number): number {
  const orbit = 0.2163108 + 2 * Math.atan(0.9671396 * Math.tan(0.0086 * (dayOfYear - 186)));
  const declination = Math.asin(0.39795 * Math.cos(orbit));
  const height =
    (HORIZON + Math.sin(latitude) * Math.sin(declination)) / (Math.cos(latitude) * Math.cos(declination));
  return 24 - (24 / Math.PI) * Math.acos(Math.max(-1, Math.min(1, height)));
}

/** Every species of a site asks for the same latitude. */
let last: { latitudeDeg: number; hours: number[] } | undefined;

/** For each month of a 365-day year. */
export function daylightHours(latitudeDeg: number): number[] {
  if (last?.latitudeDeg !== latitudeDeg) {
    let day = 0;
    const hours = MONTH_DAYS.map((length) =>
      sumOf(Array.from({ length }), () => hoursOn(++day, latitudeDeg * RADIANS)),
    );
    last = { latitudeDeg, hours };
  }
  return [...last.hours];
}
