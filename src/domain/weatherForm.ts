import { z } from 'zod';

import type { Period } from './survey';
import { clockText, momentWithin, outsideEffort } from './timesForm';
import { optionalNumberField } from './typedNumber';
import { clockField } from './typedTime';
import { describeWeather, RAINS, WINDS, type Weather } from './weather';

const fields = z.object({
  time: clockField,
  windFrom: z.enum(WINDS).nullable(),
  windBeaufort: z.number().nullable(),
  cloudOktas: z.number().nullable(),
  rain: z.enum(RAINS).nullable(),
  visibilityKm: optionalNumberField({ min: 0, max: 100, message: 'Visibility is in km, from 0 to 100.' }),
  temperatureC: optionalNumberField({ min: -60, max: 60, message: 'Temperature must be −60 to 60 °C.' }),
});

type WeatherValues = z.input<typeof fields>;

/** For a form that is left in a hurry: whatever can be read from it. Null if that is nothing. */
export function salvageWeather(note: Weather, values: WeatherValues): Weather | null {
  const { time: _time, visibilityKm, temperatureC, ...chosen } = values;
  const kept = {
    ...note,
    ...chosen,
    visibilityKm: fields.shape.visibilityKm.catch(null).parse(visibilityKm),
    temperatureC: fields.shape.temperatureC.catch(null).parse(temperatureC),
  };
  return describeWeather(kept) ? kept : null;
}

export function weatherSchema(note: Weather, periods: readonly Period[]): z.ZodType<Weather, WeatherValues> {
  return fields.transform(({ time, ...conditions }, context) => {
    const moment = time === clockField.parse(clockText(note)) ? note : momentWithin(periods, time, note.at);
    if (!moment) context.addIssue({ code: 'custom', path: ['time'], message: outsideEffort(periods) });
    if (Object.values(conditions).every((value) => value === null))
      context.addIssue({ code: 'custom', message: 'Give at least one reading.' });
    return { ...note, ...moment, ...conditions };
  });
}
