import { z } from 'zod';

import { isWithin, type Position } from './geo';
import { fromGrid, type Grid } from './grids';
import { MAX_DISTANCE_M } from './place';
import { numberField } from './typedNumber';

export const DISTANCE_RULE = { min: 0, max: MAX_DISTANCE_M, message: 'Distance must be from 0 to 20,000 m.' };

export const coordinatesSchema = z.object({
  lat: numberField({ min: -90, max: 90, message: 'Latitude must be decimal degrees from −90 to 90.' }),
  lon: numberField({ min: -180, max: 180, message: 'Longitude must be decimal degrees from −180 to 180.' }),
});

const METRES = { min: -1e7, max: 2e7, message: 'Give it in metres, with all its digits.' };

export function gridSchema(grid: Grid): z.ZodType<Position, { easting: string; northing: string }> {
  return z
    .object({ easting: numberField(METRES), northing: numberField(METRES) })
    .transform(({ easting, northing }) => fromGrid(grid)([easting, northing]))
    .refine((position) => isWithin(position, grid.area), {
      path: ['northing'],
      message: `That lies outside the ${grid.name}.`,
    });
}

export const sightLineSchema = z.object({
  bearingDeg: numberField({ min: 0, max: 360, message: 'Bearing must be from 0 to 360°.' }),
  rangeM: numberField(DISTANCE_RULE),
});
