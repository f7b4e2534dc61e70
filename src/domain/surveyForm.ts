import { z } from 'zod';

import type { SpeciesRef } from './species/ref';
import { TRAVEL_MODES } from './survey';
import { numberField, optionalNumberField } from './typedNumber';

export const DEFAULT_WATCH_H = 3;

export const watchName = (pointName = ''): string => `${pointName} watch`;

const named = z.object({
  name: z.string().trim().min(1, 'Give the survey a name.'),
  observer: z.string().trim(),
});
const plannedMin = numberField({
  min: 0.05,
  max: 24,
  message: 'A watch can be planned for up to 24 hours.',
}).transform((hours) => Math.round(hours * 60));

export const transectDetailsSchema = named.extend({
  route: z.string().trim(),
  travel: z.enum(TRAVEL_MODES),
  weather: z.string().trim(),
  windDirDeg: optionalNumberField({
    min: 0,
    max: 359,
    whole: true,
    message: 'Wind direction must be 0 to 359°.',
  }),
  windSpeedMs: optionalNumberField({ min: 0, max: 60, message: 'Wind speed must be 0 to 60 m/s.' }),
  /** It is typed in km. */
  typedLengthM: optionalNumberField({
    min: 0.01,
    max: 500,
    message: 'The length is in km, from 0.01 to 500.',
  }).transform((km) => km && Math.round(km * 1000)),
});

/** The planned length is typed in hours. */
export const watchPlanSchema = z.object({
  vantagePointId: z.string().min(1, 'Choose the vantage point.'),
  observer: z.string().trim(),
  plannedMin,
});

export const watchDetailsSchema = named.extend({
  ...watchPlanSchema.shape,
  targetSpecies: z.custom<SpeciesRef[]>(),
});

export type WatchPlan = z.output<typeof watchPlanSchema>;
export type SurveyDetails = z.output<typeof transectDetailsSchema> | z.output<typeof watchDetailsSchema>;
