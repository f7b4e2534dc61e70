import { byCommonName, byScientificName } from '../../domain/species/catalogue';
import { LEAD_ROWS, wordsOf, type Row } from '../table';

/** Which column holds what, counted from 0. */
export type Columns = Record<'commonName' | 'scientificName' | 'code', number | null>;

const SCIENTIFIC =
  /\b(scientifi\w+|sci|sc|sciname|latin\w*|lateinisch\w*|wissenschaftl\w*|wiss|cientifico|naukowa|lacinska|binomial)\b/;
const CODE = /\b(codes?|codigo|kod|kurzel|artcode|abbr\w*|skrot|alpha)\b/;
const COMMON =
  /^common$|\b(common ?name|vernacula\w+|english|deutsch\w*|trivialname|commun|francais|comun|vulgar|espanol|castellano|polska|zwyczajowa)\b/;
const ANY_NAME =
  /^birds?$|\b(names?|nom|nombre|nazwa|species|art|artname|vogelart|especes?|especies?|gatunek|taxon)\b/;
const BINOMIAL =
  /^[A-Z][a-z]+(a|us|um|is|es|x|o|er|on|ps|as|e) [a-z]+(a|us|um|is|es|x|o|i|er|or|ns|ps|os|ae)( [a-z]+)?$/;
const SAMPLE_ROWS = 200;

const isBird = (cell: string): boolean => !!(byCommonName(cell) ?? byScientificName(cell));
const isHeading = (cell: string): boolean =>
  [SCIENTIFIC, CODE, COMMON, ANY_NAME].some((pattern) => pattern.test(wordsOf(cell)));
const filled = ({ cells }: Row): number => cells.filter(Boolean).length;

/** The header is the row with the most headings above the first known bird. Above it lies only a title. */
export function findBody(rows: readonly Row[]): { header: string[]; start: number } {
  const lead = rows.slice(0, LEAD_ROWS);
  const firstBird = lead.findIndex(({ cells }) => cells.some(isBird));
  const scores = (firstBird < 0 ? lead : lead.slice(0, firstBird)).map(
    ({ cells }) => cells.filter(isHeading).length,
  );
  const best = Math.max(0, ...scores);
  const at = scores.lastIndexOf(best);
  if (best > 0) return { header: rows[at]?.cells ?? [], start: at + 1 };
  // With no header, a title is a lone cell above rows that have several.
  return {
    header: [],
    start: Math.max(
      0,
      lead.findIndex(
        (row, index) => filled(row) > 1 || (index === firstBird && lead.some((other) => filled(other) > 1)),
      ),
    ),
  };
}

/** By their headings where those tell, and otherwise by what they hold. */
export function guessColumns(header: readonly string[], body: readonly Row[]): Columns {
  const sample = body.slice(0, SAMPLE_ROWS);
  const width = Math.max(header.length, ...sample.map(({ cells }) => cells.length));
  let free = Array.from({ length: width }, (_, index) => ({
    index,
    heading: wordsOf(header[index] ?? ''),
    values: sample.map(({ cells }) => cells[index] ?? '').filter(Boolean),
  }));
  type Column = (typeof free)[number];

  const mostly =
    (test: (value: string) => unknown) =>
    ({ values }: Column) =>
      values.filter(test).length > values.length / 2;
  const headed =
    (pattern: RegExp) =>
    ({ heading }: Column) =>
      pattern.test(heading);
  const isText = mostly((value) => /[^\d\s.,:/-]{3}/.test(value));
  // A column of status flags can be headed "Code" too; a species' code is its own.
  const isUnique = ({ values }: Column): boolean => new Set(values).size > sample.length / 2;

  function take(...tests: ((column: Column) => boolean)[]): number | null {
    const found = tests.map((test) => free.find(test)).find(Boolean);
    free = free.filter((column) => column !== found);
    return found?.index ?? null;
  }

  const scientificName = take(
    headed(SCIENTIFIC),
    mostly(byScientificName),
    (column) =>
      mostly((value) => BINOMIAL.test(value))(column) &&
      !headed(COMMON)(column) &&
      !column.values.some(byCommonName),
  );
  const code = take(
    (column) =>
      isUnique(column) &&
      (header.length > 0
        ? headed(CODE)(column)
        : mostly((value) => /^[A-Z][A-Z\d.]{1,6}$/.test(value) && !isBird(value))(column)),
  );
  const commonName = take(
    headed(COMMON),
    mostly(byCommonName),
    (column) => headed(ANY_NAME)(column) && isText(column),
    (column) => header.length === 0 && isText(column),
  );
  return { commonName, scientificName, code };
}
