import { z } from 'zod';

import { optionalNumberField } from './numbers';
import { TRAVEL_MODES } from './survey';

export const surveyDetailsSchema = z.object({
  name: z.string().trim().min(1, 'Give the transect a name.'),
  observer: z.string().trim(),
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
});

export type SurveyDetails = z.output<typeof surveyDetailsSchema>;
