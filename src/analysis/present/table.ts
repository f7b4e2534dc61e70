import { groupDigits } from '../../domain/numbers';
import type { Range } from '../interval';

/** Finished text, so that the screens and the report cannot disagree. */
export interface Table {
  title: string;
  columns: string[];
  /** How many columns, from the first, hold words. The rest hold figures. One unless given. */
  wordColumns?: number;
  /** A strong row is a total. */
  rows: { cells: string[]; strong?: boolean }[];
  note?: string;
}

export const NONE = '–';
export const NOT_SURVEYED = 'not surveyed';

/** To this many significant digits, but never losing a whole one, and never in exponent form. */
export function significant(value: number, digits = 2): string {
  if (value === 0) return '0';
  const decimals = digits - 1 - Math.floor(Math.log10(Number(value.toPrecision(digits))));
  return groupDigits(value.toFixed(Math.max(0, Math.min(20, decimals))));
}

/** Under an hour, tenths are too coarse to work a rate out from. */
export function formatHours(hours: number): string {
  const parts = hours < 1 ? 100 : 10;
  return hours > 0 && hours < 0.005 ? '<0.01' : groupDigits(String(Math.round(hours * parts) / parts));
}

export const formatShare = (share: number): string =>
  share > 0 && share < 0.005 ? '<1%' : `${Math.round(share * 100)}%`;

/** One figure where both ends read the same. */
export function formatEnds(range: Range, format: (value: number) => string = significant): string {
  return [...new Set(range.map((end) => format(end)))].join(' – ');
}
