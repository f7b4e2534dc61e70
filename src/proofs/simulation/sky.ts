// The truth that the model is held to: birds on a flat site, in metres and seconds. It uses none of the app's maths.
import type { Random } from '../../domain/random';

// Jest's sandbox makes each look-up of a global slow.
const { PI, acos, asin, cos, log, min, sin, sqrt } = Math;

export const LATITUDE_DEG = 57;
export const SPEED_MS = 12;
export const ROTOR = { hubM: 100, radiusM: 70 };
const ROWS_M = [-600, -200, 200, 600];
export const TURBINES = ROWS_M.flatMap((x) => ROWS_M.map((y) => ({ x, y })));

export interface Spell {
  fromS: number;
  toS: number;
}

/** A straight, level part of a flight. It starts `x` east and `y` north, along the unit vector `dx`, `dy`. */
export interface Leg extends Spell {
  x: number;
  y: number;
  dx: number;
  dy: number;
  heightM: number;
}

export interface Flock {
  size: number;
  legs: Leg[];
}

export interface Traffic {
  flocksPerHour: number;
  flockSize: (random: Random) => number;
}

const MOOR = { x: 0, y: 0, radiusM: 2300 };
/** Busy, and in view, but outside the analysis area. Its birds never meet a rotor. */
const LOCH = { x: -1520, y: 400, radiusM: 350 };
const LOCH_SHARE = 0.3;

const exponential = (random: Random, mean: number): number => -mean * log(1 - random());

/** A quarter hug the ground. The rest are spread evenly, to well above the rotors. */
const aHeightM = (random: Random): number => random() * (random() < 0.25 ? 20 : 250);

/** In at the edge, turning at random until it is out again. Entering by the cosine law fills a disc evenly. */
function cross(random: Random, disc: typeof MOOR, startS: number): Leg[] {
  const side = 2 * PI * random();
  let heading = side + PI + asin(2 * random() - 1);
  let x = disc.radiusM * cos(side);
  let y = disc.radiusM * sin(side);
  let heightM = aHeightM(random);
  const legs: Leg[] = [];
  for (let fromS = startS; ;) {
    const dx = cos(heading);
    const dy = sin(heading);
    const outward = x * dx + y * dy;
    const toEdgeM = sqrt(outward ** 2 + disc.radiusM ** 2 - x ** 2 - y ** 2) - outward;
    const lengthM = min(toEdgeM, exponential(random, 600));
    const toS = fromS + lengthM / SPEED_MS;
    legs.push({ fromS, toS, x: disc.x + x, y: disc.y + y, dx, dy, heightM });
    if (lengthM === toEdgeM) return legs;
    fromS = toS;
    x += dx * lengthM;
    y += dy * lengthM;
    heading += 2 * random() - 1;
    if (random() < 0.3) heightM = aHeightM(random);
  }
}

/** The flocks that arrive in a spell, each independently of the others. */
export function fly(random: Random, { flocksPerHour, flockSize }: Traffic, { fromS, toS }: Spell): Flock[] {
  const gapS = (): number => exponential(random, 3600 / flocksPerHour);
  const flocks: Flock[] = [];
  for (let atS = fromS + gapS(); atS < toS; atS += gapS())
    flocks.push({ size: flockSize(random), legs: cross(random, random() < LOCH_SHARE ? LOCH : MOOR, atS) });
  return flocks;
}

/** Each rotor faces the bird, so the bird meets its plane where it passes closest to the tower. */
export function countCrossings(all: readonly Flock[]): { flocks: number; birds: number } {
  const count = { flocks: 0, birds: 0 };
  for (const { size, legs } of all) {
    for (const { x, y, dx, dy, heightM, fromS, toS } of legs) {
      for (const tower of TURBINES) {
        const aheadM = (tower.x - x) * dx + (tower.y - y) * dy;
        const asideM = (tower.x - x) * dy - (tower.y - y) * dx;
        if (aheadM < 0 || aheadM >= (toS - fromS) * SPEED_MS) continue;
        if (asideM ** 2 + (heightM - ROTOR.hubM) ** 2 >= ROTOR.radiusM ** 2) continue;
        count.flocks++;
        count.birds += size;
      }
    }
  }
  return count;
}

/** Sunrise to sunset, from the sun's place by the Astronomical Almanac's short formula. The model uses another. */
function daylightOn(noonMs: number): Spell {
  const degree = PI / 180;
  const days = (noonMs - Date.UTC(2000, 0, 1, 12)) / 86_400_000;
  const anomaly = (357.528 + 0.9856003 * days) * degree;
  const longitude = (280.46 + 0.9856474 * days + 1.915 * sin(anomaly)) * degree;
  const sun = asin(sin(23.439 * degree) * sin(longitude));
  const site = LATITUDE_DEG * degree;
  const halfS = (43_200 / PI) * acos((sin(-0.833 * degree) - sin(site) * sin(sun)) / (cos(site) * cos(sun)));
  return { fromS: noonMs / 1000 - halfS, toS: noonMs / 1000 + halfS };
}

/** The daylight of each day from April to August. No bird flies at night. */
export const SEASON: Spell[] = Array.from({ length: 153 }, (_, day) =>
  daylightOn(Date.UTC(2026, 3, 1 + day, 12)),
);
