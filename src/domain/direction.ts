const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const STEP_DEG = 360 / COMPASS_POINTS.length;

/** From 0 for north to 15. */
export const nearestPoint = (deg: number): number => ((Math.round(deg / STEP_DEG) % 16) + 16) % 16;

/** The nearest of the 16 compass points, in whole degrees; north is 0. `steps` moves it on clockwise. */
export function snapDirection(deg: number, steps = 0): number {
  return Math.round(nearestPoint(deg + steps * STEP_DEG) * STEP_DEG);
}

export function compassPoint(deg: number): string {
  return COMPASS_POINTS[nearestPoint(deg)] ?? '';
}

/** `W 270°` */
export function formatDirection(deg: number): string {
  return `${compassPoint(deg)} ${deg}°`;
}

/** Android's true heading is magnetic plus declination, unwrapped; exactly -1 means that it is unknown. */
export function trueHeadingDeg(reported: number): number | null {
  return reported === -1 ? null : (Math.round(reported) + 360) % 360;
}
