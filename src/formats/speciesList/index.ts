import { mapInSlices } from '../../domain/progress';
import type { SpeciesNames } from '../../domain/species/listed';
import { findBody, guessColumns, type Columns } from './layout';
import { isFurniture, MAX_ROWS, readTable, tooManyRows, type Row } from '../table';

export type { Columns } from './layout';
export { refuseIfTooLarge } from '../table';

export interface SpeciesList {
  species: SpeciesNames[];
  skipped: {
    row: number;
    reason: 'above the list' | 'heading or total' | 'no name' | 'repeat of an earlier row';
  }[];
  columns: Columns;
  /** Each column's heading, or else its first value. */
  columnNames: string[];
}

export interface ReadOptions {
  /** UTF-8 unless given. */
  encoding?: string;
  columns?: Columns;
}

const MAX_NAME = 200;
/** A rule of dashes or a number is no name. */
const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/;
/** What people and programs write in a cell that has no value. */
const BLANK = /^([-–—?]+|#?n\/a|null)$/i;

function namesIn({ number, cells }: Row, columns: Columns): SpeciesNames {
  // Two stray quotation marks swallow the rows between them into one cell.
  const cell = (index: number | null): string => {
    const text = cells[index ?? -1] ?? '';
    if (text.length > MAX_NAME || /[\r\n][^]*[,;\t\r\n]/.test(text))
      throw new Error(
        `Row ${number} holds something too long for a name. Look for a quotation mark that is not closed.`,
      );
    return BLANK.test(text) ? '' : text.replace(/\s+/g, ' ');
  };
  return {
    // R's word for a blank. As a code it may be real.
    scientificName: cell(columns.scientificName).replace(/^NA$/, ''),
    commonName: cell(columns.commonName),
    code: cell(columns.code),
  };
}

/** Reads a list as people keep them: any separator and column order, with a header or without. */
export async function readSpeciesList(
  bytes: Uint8Array,
  { encoding = 'utf-8', columns: chosen }: ReadOptions = {},
): Promise<SpeciesList> {
  const rows = readTable(bytes, encoding);
  const { header, start } = findBody(rows);
  const body = rows.slice(start);
  if (body.length > MAX_ROWS) throw tooManyRows();
  if (body.length === 0) throw new Error('The file has no rows of species.');

  const columns = chosen ?? guessColumns(header, body);
  const titles = rows.slice(0, header.length > 0 ? start - 1 : start);
  const list: SpeciesList = {
    species: [],
    skipped: titles.map(({ number }) => ({ row: number, reason: 'above the list' })),
    columns,
    columnNames: Array.from(
      { length: Math.max(header.length, body[0]?.cells.length ?? 0) },
      (_, index) => header[index] || body[0]?.cells[index] || `Column ${index + 1}`,
    ),
  };

  const seen = new Set<string>();
  await mapInSlices(body, (row) => {
    const names = namesIn(row, columns);
    const identity = (names.scientificName || names.commonName).toLowerCase();
    if (isFurniture(row, header)) list.skipped.push({ row: row.number, reason: 'heading or total' });
    else if (!LETTER.test(identity)) list.skipped.push({ row: row.number, reason: 'no name' });
    else if (seen.has(identity)) list.skipped.push({ row: row.number, reason: 'repeat of an earlier row' });
    else list.species.push(names);
    seen.add(identity);
  });
  if (!chosen && list.species.length === 0)
    throw new Error('No column holds species names. Head one “Common name” or “Scientific name”.');
  return list;
}
