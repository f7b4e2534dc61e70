import type { Geometry } from 'geojson';

import { parseDecimal } from '../../domain/typedNumber';

const SEXAGESIMAL =
  /^(\d{1,3})\s*[°º:d\s]\s*(\d{1,2}(?:[.,]\d+)?)\s*['′’:m]?\s*(?:(\d{1,2}(?:[.,]\d+)?)\s*(?:["″”]|'')?)?$/;

/** `-2.3064`, `2,3064 W`, `N 55° 54′ 09″`, `55 54.15 N`. Null for anything else. */
export function parseDegrees(text: string): number | null {
  const [, before = '', sign, digits = '', after = ''] =
    /^([NSEW]?)\s*([-−–+]?)\s*(.*?)\s*([NSEW]?)$/i.exec(text.replace(/^'/, '')) ?? [];
  const direction = /[SW]/i.test(before + after) || (sign && sign !== '+') ? -1 : 1;
  const decimal = parseDecimal(digits.replace(/\s*[°º]$/, ''));
  if (decimal !== null) return direction * decimal;
  const [degrees, minutes = 0, seconds = 0] =
    SEXAGESIMAL.exec(digits)
      ?.slice(1)
      .map((part) => parseDecimal(part ?? '0') ?? 0) ?? [];
  if (degrees === undefined || minutes >= 60 || seconds > 60) return null;
  return direction * (degrees + minutes / 60 + seconds / 3600);
}

/**
 * `412345.6`, `412 345,6`, `5.412.345`. A lone `412,345` is in thousands too, since no site lies 412 m from a
 * grid's origin, unless the column may hold degrees.
 */
export function parseMetres(text: string, { mayBeDegrees }: { mayBeDegrees: boolean }): number | null {
  const plain = text.replace(/[\s'’]|m$/g, '');
  if (/^[-+]?\d(\.\d+)?e\+?\d+$/i.test(plain)) return Number(plain);
  const decimal = parseDecimal(plain);
  if (mayBeDegrees && decimal !== null && Math.abs(decimal) <= 180) return decimal;
  const mark = /^-?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/.exec(plain)?.[1];
  return mark ? parseDecimal(plain.replaceAll(mark, '')) : decimal;
}

const SQUARE_LETTERS = 'ABCDEFGHJKLMNOPQRSTUVWXYZ';

/** `NO 07100 07700` or `NO071077`, as metres in the British National Grid. */
export function parseGridReference(text: string): number[] | null {
  const [, letters, digits = ''] =
    /^([HNOST][A-HJ-Z])((?:\d\d){3,5})$/.exec(text.replace(/\s/g, '').toUpperCase()) ?? [];
  const [east = '', north = east] = text.match(/\d+/g) ?? [];
  if (!letters || east.length !== north.length) return null;
  const [large = 0, small = 0] = [...letters].map((letter) => SQUARE_LETTERS.indexOf(letter));
  const within = (part: string): number => Number(part.padEnd(5, '0'));
  // Both letters run in rows of five from the north-west, and the origin is the corner of SV.
  return [
    ((large % 5) - 2) * 500_000 + (small % 5) * 100_000 + within(digits.slice(0, digits.length / 2)),
    (3 - Math.floor(large / 5)) * 500_000 +
      (4 - Math.floor(small / 5)) * 100_000 +
      within(digits.slice(digits.length / 2)),
  ];
}

const SHAPE_TYPES = ['Point', 'MultiPoint', 'LineString', 'MultiLineString', 'Polygon', 'MultiPolygon'];

/** `POINT Z (-3.5 56.25 312)`, and the other simple shapes. */
export function parseWellKnownText(text: string): Geometry | null {
  const [, word = '', brackets = ''] = /^([a-z]+?)\s*Z?M?\s*(\(.*\))$/i.exec(text) ?? [];
  const type = SHAPE_TYPES.find((each) => each.toUpperCase() === word.toUpperCase());
  const json = brackets
    .replace(/[^(),\s][^(),]*/g, (tuple) => JSON.stringify(tuple.trim().split(/\s+/).map(Number)))
    .replaceAll('(', '[')
    .replaceAll(')', ']');
  try {
    const members = JSON.parse(json) as unknown[][];
    const coordinates =
      type === 'Point' ? members[0] : type === 'MultiPoint' ? members.map((each) => each.flat()) : members;
    return type ? ({ type, coordinates } as Geometry) : null;
  } catch {
    return null;
  }
}
