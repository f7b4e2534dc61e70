import { z } from 'zod';

import type { Position } from './geo';
import type { Area } from './shapes';
import { LAYER_KINDS } from './site';
import { numberField, numberText, optionalNumberField } from './typedNumber';
import { arcKm2, isArc, type Arc, type Viewshed } from './vantagePoint';

const DEFAULT_ARC: Arc = { bearingDeg: 0, widthDeg: 180, reachM: 2000, visibleKm2: null };

export const landmarkSchema = z.object({
  name: z.string().trim().min(1, 'Give it a name.'),
  position: z.custom<Position | null>().pipe(z.custom<Position>(Boolean, 'Give it a position.')),
});

export const turbineSchema = landmarkSchema.extend({
  rotorDiameterM: optionalNumberField({ min: 1, max: 500, message: 'Give 1 to 500 m, or leave it blank.' }),
});

export const layerSchema = z.object({ name: landmarkSchema.shape.name, kind: z.enum(LAYER_KINDS) });

export const vantagePointSchema = landmarkSchema
  .extend({
    polygon: z.custom<Area | null>(),
    bearingDeg: numberField({ min: 0, max: 360, message: 'Bearing must be 0 to 360°.' }),
    widthDeg: numberField({ min: 1, max: 360, message: 'Width must be 1 to 360°.' }),
    reachM: numberField({ min: 50, max: 10_000, message: 'Reach must be 50 to 10,000 m.' }),
    visibleKm2: optionalNumberField({
      min: 0.001,
      max: 10_000,
      message: 'Give an area above 0, or leave it blank.',
    }),
  })
  // The margin lets in the arc's own area, rounded up.
  .refine((arc) => (arc.visibleKm2 ?? 0) <= arcKm2(arc) + 0.05, {
    path: ['visibleKm2'],
    message: 'That is more than the whole arc. Is it in hectares? 100 ha are 1 km².',
  })
  .transform(({ name, position: { lat, lon }, polygon, ...arc }) => ({
    name,
    lat,
    lon,
    viewshed: polygon ?? arc,
  }));

export function viewshedValues(
  viewshed: Viewshed = DEFAULT_ARC,
): Omit<z.input<typeof vantagePointSchema>, 'name' | 'position'> {
  const arc = isArc(viewshed) ? viewshed : DEFAULT_ARC;
  return {
    polygon: isArc(viewshed) ? null : viewshed,
    bearingDeg: String(arc.bearingDeg),
    widthDeg: String(arc.widthDeg),
    reachM: String(arc.reachM),
    visibleKm2: numberText(arc.visibleKm2),
  };
}

export const bufferSchema = z.object({
  bufferM: numberField({ min: 10, max: 20_000, message: 'The buffer must be 10 to 20,000 m.' }),
});
