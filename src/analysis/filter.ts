import { z } from 'zod';

import { byName } from '../domain/names';
import { dateText, optionalDateField } from '../domain/typedTime';
import { nameOfRoute } from './effort';
import type { Stint } from './ledger';

const chosen = z.string().transform((text) => text || null);

/** Both dates are included. Whatever is blank or left out sets no limit. */
export const filterSchema = z
  .object({
    from: optionalDateField.prefault(''),
    to: optionalDateField.prefault(''),
    place: chosen.prefault(''),
    surveyId: chosen.prefault(''),
  })
  .refine(({ from, to }) => (from ?? -Infinity) <= (to ?? Infinity), {
    path: ['to'],
    message: 'That is before the first date.',
  });

export type Filter = z.output<typeof filterSchema>;

export const NO_FILTER: Filter = { from: null, to: null, place: null, surveyId: null };

export function filterValues({ from, to, place, surveyId }: Filter): Record<keyof Filter, string> {
  return { from: dateText(from), to: dateText(to), place: place ?? '', surveyId: surveyId ?? '' };
}

const placeOf = ({ survey }: Stint): string => survey.vantagePointId ?? `route:${survey.route.toLowerCase()}`;

/** Each place, with its name. */
export function placesOf(stints: readonly Stint[]): Map<string, string> {
  const places = new Map(
    stints.map((stint) => [placeOf(stint), stint.view?.point.name ?? nameOfRoute(stint.survey.route)]),
  );
  return new Map([...places].sort(([, a], [, b]) => byName({ name: a }, { name: b })));
}

export function filterStints(stints: readonly Stint[], { from, to, place, surveyId }: Filter): Stint[] {
  return stints.filter(
    (stint) =>
      stint.date >= (from ?? -Infinity) &&
      stint.date <= (to ?? Infinity) &&
      (place === null || placeOf(stint) === place) &&
      (surveyId === null || stint.survey.id === surveyId),
  );
}

export function describeFilter({ from, to, place, surveyId }: Filter, stints: readonly Stint[]): string {
  const chosen = stints.find(({ survey }) => survey.id === surveyId);
  const parts = [
    place !== null && placesOf(stints).get(place),
    chosen && `${chosen.survey.name}, ${dateText(chosen.date)}`,
    from && `from ${dateText(from)}`,
    to && `to ${dateText(to)}`,
  ];
  return parts.filter(Boolean).join(' · ') || 'All surveys';
}
