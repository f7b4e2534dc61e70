import type { Stint } from '../../analysis/ledger';
import type { Figure } from '../../analysis/present/figure';
import type { Table } from '../../analysis/present/table';
import type { Edition } from '../pack/edition';
import type { Atlas } from './maps';
import type { Markup } from './markup';

/** What each section of the report is written from. */
export interface Context extends Edition {
  /** Those that count. */
  watches: Stint[];
  transects: Stint[];
  maps: Record<'large' | 'small', Atlas | null>;
  /** These two number what they are given, so they are called in the order of the page. */
  table: (table: Table) => Markup;
  figure: (figure: Figure, note?: string) => Markup;
}

export interface Section {
  title: string;
  /** Whether it starts a page. */
  newPage?: boolean;
  /** In pieces small enough for the screen to draw between them. */
  write: (context: Context) => Iterable<Markup>;
}

/** `A, B and C` */
export function listed(names: readonly string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : (names[0] ?? '');
}

/** The same table or figure, said to be of one species. */
export function about<Titled extends { title: string }>(name: string, titled: Titled): Titled {
  return { ...titled, title: `${name}: ${titled.title.charAt(0).toLowerCase()}${titled.title.slice(1)}` };
}
