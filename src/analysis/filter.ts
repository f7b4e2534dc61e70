import { z } from 'zod';

import { byName } from '../domain/site';
import { dateText, optionalDateField } from '../domain/typedTime';
import { nameOfRoute } from './effort';
import type { Stint } from './ledger';

/** Both dates are included. A place is a vantage point's id, or a route's name in lower case. */
export const filterSchema = z
  .object({
    from: optionalDateField,
    to: optionalDateField,
    place: z.string().nullable(),
    surveyId: z.string().nullable(),
  })
  .refine(({ from, to }) => (from ?? -Infinity) <= (to ?? Infinity), {
    path: ['to'],
    message: 'That is before the first date.',
  });

export type Filter = z.output<typeof filterSchema>;

export const NO_FILTER: Filter = { from: null, to: null, place: null, surveyId: null };

const placeOf = ({ survey }: Stint): string => survey.vantagePointId ?? survey.route.toLowerCase();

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
