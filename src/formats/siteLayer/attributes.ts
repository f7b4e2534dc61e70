import type { Feature, GeoJsonProperties } from 'geojson';

import { parseDecimal } from '../../domain/typedNumber';
import { wordsOf } from '../table';

const NAME = /\b(name|title|label|id|turbine|wtg|wea|vp|ref|no|nr|number|nom|nombre|nazwa|bezeichnung)\b/;
const NOT_NAME =
  /style|colou?r|stroke|fill|icon|\b(type?|model\w*|status|wkt|geom\w*|grid|ngr|lat\w*|lon\w*)\b/;
const MAX_NAME_LENGTH = 80;

/** The surest heading first. */
const HUB = [/\bhub ?(height|hei\w*|h?g?t|h)\b|nabenh(o|oe)he|moyeu|buje/, /^(hub|nh)( m)?$|\bhh\b/];
const ROTOR = [
  /rotor ?d(ia\w*|urch\w*)?\b|\bdiam\w* (\w+ )?rotor|^rot dia/,
  /^(rotor|dia|diam\w*)( m)?$|\brd\b/,
];
const NOT_METRES = /\b(ft|feet|radius|elevation|asl|amsl|aod)\b/;

const textOf = (value: unknown): string =>
  typeof value === 'string' || Number.isFinite(value)
    ? String(value)
        .slice(0, MAX_NAME_LENGTH)
        .replace(/[\s\x00-\x1f]+/g, ' ')
        .trim()
    : '';

/** Null as soon as one is blank or repeated. */
function distinctValues(all: readonly GeoJsonProperties[], key: string): string[] | null {
  const seen = new Set<string>();
  const isDistinct = all.every((each, index) => !seen.add(textOf(each?.[key])).has('') && seen.size > index);
  return isDistinct ? [...seen] : null;
}

/** The attribute that best tells the features apart: a short one that is never repeated. */
function likeliestNames(all: readonly GeoJsonProperties[]): string[] {
  const distinct = Object.keys(all[0] ?? {}).flatMap((key) => {
    const values = !NOT_NAME.test(wordsOf(key)) && distinctValues(all, key);
    return values ? [{ isNamed: NAME.test(wordsOf(key)), values }] : [];
  });
  const worded = distinct.filter(({ values }) =>
    values.every((value) => value.length <= 40 && /^[a-z]/i.test(value)),
  );
  const best =
    worded
      .filter(({ isNamed }) => isNamed)
      .sort((a, b) => a.values.join().length - b.values.join().length)[0] ??
    distinct.find(({ isNamed }) => isNamed) ??
    worded[0];
  return best?.values ?? [];
}

/** An attribute called Name, and for features that have none, the likeliest other. */
export function namesOf(all: readonly GeoJsonProperties[]): string[] {
  const given = all.map((each) => textOf(each?.name) || textOf(each?.Name) || textOf(each?.NAME));
  const others = likeliestNames(all.filter((_, index) => !given[index])).reverse();
  return given.map((name) => name || (others.pop() ?? ''));
}

export function turbineSizeOf({ properties }: Feature): {
  hubHeightM: number | null;
  rotorDiameterM: number | null;
} {
  const sizes = Object.entries(properties ?? {}).flatMap(([key, value]) => {
    const size = parseDecimal(textOf(value).replace(/\s*m$/, '')) ?? 0;
    return size >= 1 && size <= 500 && !NOT_METRES.test(wordsOf(key))
      ? [{ heading: wordsOf(key), size }]
      : [];
  });
  const under = (headings: RegExp[]): number | null =>
    headings.flatMap((pattern) => sizes.filter(({ heading }) => pattern.test(heading)))[0]?.size ?? null;
  return { hubHeightM: under(HUB), rotorDiameterM: under(ROTOR) };
}
