import { dsvFormat } from 'd3-dsv';

import { normaliseName } from '../domain/species/ref';
import { decode, EncodingError } from './text';

const MAX_BYTES = 50_000_000;
export const MAX_ROWS = 100_000;
/** The rows in which a title and a header are looked for. */
export const LEAD_ROWS = 20;
const SAMPLE_CHARACTERS = 20_000;
const LINE_BREAK = /[\r\n]/;
const TOTAL = /^((grand |sub)?totals?|sum|summe|gesamt|mean|average)(\W*$|\s*[:=]| species\b)/i;

export interface Row {
  /** As a spreadsheet would number it. */
  number: number;
  cells: string[];
}

/** A heading as lower-case words: `HubHeight_[m]` is `hub height m`. */
export const wordsOf = (heading: string): string =>
  normaliseName(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[[\]:]/g, ' '));

export function refuseIfTooLarge(sizeBytes: number): void {
  if (sizeBytes > MAX_BYTES) throw new Error('The file is over the limit of 50 MB.');
}

export const tooManyRows = (): Error => new Error('The list is over the limit of 100,000 rows.');

function parse(text: string, separator: string): Row[] {
  let kept = 0;
  return dsvFormat(separator).parseRows(text, (raw, index) => {
    const cells = raw.map((cell) => cell.trim());
    if (!cells.some(Boolean)) return null;
    if (++kept > MAX_ROWS + LEAD_ROWS) throw tooManyRows();
    return { number: index + 1, cells };
  });
}

/** The one that splits the most rows. A list of single names has none, though a name may hold a comma. */
function findSeparator(sample: string): string {
  const scored = ['\t', ';', ','].map((separator) => {
    const rows = parse(sample, separator);
    return { separator, share: rows.filter(({ cells }) => cells.length > 1).length / rows.length };
  });
  return scored.filter(({ share }) => share >= 0.5).sort((a, b) => b.share - a.share)[0]?.separator ?? '\t';
}

/** The parser would silently take the rows after it for part of one cell. */
function refuseOpenQuote(text: string, separator: string): void {
  const quoted = new RegExp(
    `(?:^|[${separator}\r\n])"([^"]*(?:""[^"]*)*)("(?= *(?:[${separator}\r\n]|$)))?`,
    'g',
  );
  for (const { index, 1: cell = '', 2: closing } of text.matchAll(quoted)) {
    if (closing || !LINE_BREAK.test(cell.trim())) continue;
    const number = dsvFormat(separator).parseRows(text.slice(0, index + 2)).length;
    throw new Error(`Row ${number} has a quotation mark that is not closed.`);
  }
}

/** The rows that are not empty. */
export function readTable(bytes: Uint8Array, encoding: string): Row[] {
  refuseIfTooLarge(bytes.length);
  const text = decode(bytes, encoding);
  if (text.includes('\0'))
    throw new EncodingError(
      `The file is not ${encoding.toUpperCase()} text. Save a workbook as CSV first, or choose the UTF-16 encoding.`,
    );
  const separator = findSeparator(text.slice(0, SAMPLE_CHARACTERS));
  const rows = parse(text, separator);
  if (rows.some(({ cells }) => cells.some((cell) => LINE_BREAK.test(cell)))) refuseOpenQuote(text, separator);
  return rows;
}

/** A total, or the header again at the top of another page. */
export function isFurniture({ cells }: Row, header: readonly string[]): boolean {
  return TOTAL.test(cells.find(Boolean) ?? '') || cells.every((cell, column) => cell === header[column]);
}
