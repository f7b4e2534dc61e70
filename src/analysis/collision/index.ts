// The Band (2012) basic collision risk model, option 1.
import { z } from 'zod';

import { FLIGHT_TYPES } from '../../domain/modelInputs';
import { sumOf } from '../../domain/numbers';
import { daylightHours, MONTH_DAYS } from './daylight';
import { strikeChance } from './transit';

const size = z.number().positive();
const share = z.number().min(0).max(1);

const inputsSchema = z
  .object({
    bodyLengthM: size,
    wingspanM: size,
    flightSpeedMs: size,
    flightType: z.enum(FLIGHT_TYPES),
    nocturnalActivity: share,
    avoidanceRate: share,
    propUpwind: share,
    propAtRotorHeight: share,
    /** Flying birds by day, at all heights, from January to December. */
    densityPerKm2: z.array(z.number().min(0)).length(12),
    rotorRadiusM: size,
    rotorRpm: size,
    maxChordM: size,
    pitchDeg: z.number().min(-90).max(90),
    nBlades: size,
    nTurbines: size,
    propOperational: z.array(share).length(12),
    latitudeDeg: z.number().min(-90).max(90),
    largeArrayCorrection: z.boolean().optional(),
    windFarmWidthKm: z.number().min(0).optional(),
  })
  .refine(({ largeArrayCorrection, windFarmWidthKm }) => !largeArrayCorrection || windFarmWidthKm, {
    path: ['windFarmWidthKm'],
    message: 'The large-array correction needs it',
  });

export type CollisionInputs = z.infer<typeof inputsSchema>;

/** Each list runs from January to December. */
export interface Collisions {
  pUpwind: number;
  pDownwind: number;
  pSingleTransit: number;
  dayHours: number[];
  nightHours: number[];
  /** Transits, were all flights at rotor height. */
  fluxFactor: number[];
  rotorTransits: number[];
  largeArrayFactor: number;
  collisionsByMonth: number[];
  collisionsPerYear: number;
}

/** A bird that one row of turbines has killed cannot meet the next. */
function arrayFactor(inputs: CollisionInputs, pSingleTransit: number): number {
  const { nTurbines, rotorRadiusM, windFarmWidthKm, propOperational, avoidanceRate } = inputs;
  if (!inputs.largeArrayCorrection || !windFarmWidthKm) return 1;
  const rows = Math.sqrt(nTurbines);
  const swept = (nTurbines * Math.PI * rotorRadiusM) / (2000 * windFarmWidthKm);
  const risk = swept * pSingleTransit * (sumOf(propOperational, Number) / 12) * (1 - avoidanceRate);
  return 1 - ((rows - 1) * risk) / (2 * rows) + ((rows - 1) * (rows - 2) * risk ** 2) / (6 * rows ** 2);
}

export function estimateCollisions(inputs: CollisionInputs): Collisions {
  const [issue] = inputsSchema.safeParse(inputs).error?.issues ?? [];
  if (issue) throw new Error(`The input ${issue.path.join('.')} is not valid. ${issue.message}.`);
  const { propUpwind, flightSpeedMs, rotorRadiusM, nTurbines, nocturnalActivity, avoidanceRate } = inputs;

  const [pUpwind, pDownwind] = [strikeChance(inputs, 'upwind'), strikeChance(inputs, 'downwind')];
  const pSingleTransit = propUpwind * pUpwind + (1 - propUpwind) * pDownwind;
  const largeArrayFactor = arrayFactor(inputs, pSingleTransit);

  const dayHours = daylightHours(inputs.latitudeDeg);
  const nightHours = MONTH_DAYS.map((days, month) => days * 24 - (dayHours[month] ?? 0));
  const perHour = (flightSpeedMs / 1e6 / (2 * rotorRadiusM)) * nTurbines * Math.PI * rotorRadiusM ** 2 * 3600;
  const fluxFactor = inputs.densityPerKm2.map(
    (density, month) =>
      density * perHour * ((dayHours[month] ?? 0) + nocturnalActivity * (nightHours[month] ?? 0)),
  );
  const rotorTransits = fluxFactor.map((flux) => flux * inputs.propAtRotorHeight);
  const collisionsByMonth = inputs.propOperational.map(
    (operating, month) =>
      (rotorTransits[month] ?? 0) * pSingleTransit * operating * (1 - avoidanceRate) * largeArrayFactor,
  );
  return {
    pUpwind,
    pDownwind,
    pSingleTransit,
    dayHours,
    nightHours,
    fluxFactor,
    rotorTransits,
    largeArrayFactor,
    collisionsByMonth,
    collisionsPerYear: sumOf(collisionsByMonth, Number),
  };
}
