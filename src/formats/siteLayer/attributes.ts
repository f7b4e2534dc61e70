import type { Feature, GeoJsonProperties } from 'geojson';

import { parseDecimal } from '../../domain/numbers';
import { wordsOf } from '../table';

const NAME = /\b(name|title|label|id|turbine|wtg|wea|ref|no|nr|number|nom|nombre|nazwa|bezeichnung)\b/;
const HUB = /\b(hub|hubheight|nabenhohe|nabenhoehe|moyeu|buje|hh)\b/;
const ROTOR = /\b(rotordurchmesser|rotordiam\w*|diam\w*|dia|rd)\b|^rotor( m)?$/;
const NOT_METRES = /\b(ft|feet|radius|elevation|asl|aod)\b/;

const textOf = (value: unknown): string =>
  typeof value === 'string' || Number.isFinite(value) ? String(value).replace(/\s+/g, ' ').trim() : '';

const keysOf = (all: GeoJsonProperties[]): string[] => [
  ...new Set(all.flatMap((each) => Object.keys(each ?? {}))),
];

/** From the attribute that best tells the features apart: one called Name, or else a short one that is never repeated. */
export function namesOf(features: readonly Feature[]): string[] {
  const all = features.map(({ properties }) => properties);
  const columns = keysOf(all).map((key) => ({
    heading: wordsOf(key),
    values: all.map((each) => textOf(each?.[key])),
  }));
  const distinct = columns.filter(({ values }) => new Set(values.filter(Boolean)).size === values.length);
  const worded = distinct.filter(({ values }) =>
    values.every((value) => value.length <= 40 && /^[a-z]/i.test(value)),
  );
  const named = (some: typeof columns): typeof columns => some.filter(({ heading }) => NAME.test(heading));
  const best =
    columns.find(({ heading, values }) => heading === 'name' && values.some(Boolean)) ??
    named(worded).sort((a, b) => a.values.join().length - b.values.join().length)[0] ??
    named(distinct)[0] ??
    worded.find(({ heading }) => !/style|colou?r|stroke|fill|icon/.test(heading));
  return best?.values ?? all.map(() => '');
}

function metres(properties: GeoJsonProperties, heading: RegExp): number | null {
  const [, value] =
    Object.entries(properties ?? {}).find(
      ([key]) => heading.test(wordsOf(key)) && !NOT_METRES.test(wordsOf(key)),
    ) ?? [];
  const size = parseDecimal(textOf(value).replace(/\s*m$/, ''));
  return size !== null && size >= 1 && size <= 500 ? size : null;
}

export function turbineSizeOf({ properties }: Feature): {
  hubHeightM: number | null;
  rotorDiameterM: number | null;
} {
  return { hubHeightM: metres(properties, HUB), rotorDiameterM: metres(properties, ROTOR) };
}
