import { parseDecimal } from '../../domain/numbers';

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
