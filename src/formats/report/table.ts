import type { Table } from '../../analysis/present/table';
import { escape } from '../xml';
import { markup, type Markup } from './markup';

/** A table this short is never split between pages. */
const SHORT_ROWS = 14;

/** How many columns of figures fit across a page. A heading breaks between its words, and a figure nowhere. */
function columnsThatFit({ columns, wordColumns = 1, rows }: Table): number {
  const letters = [
    ...columns.slice(wordColumns).flatMap((heading) => heading.split(' ')),
    ...rows.flatMap(({ cells }) => cells.slice(wordColumns)),
  ].reduce((most, { length }) => Math.max(most, length), 0);
  return Math.max(3, Math.min(8, Math.floor(84 / (letters + 2))));
}

/** Such a word may be broken, or it would push the table off the page. */
const LONG_WORD = /\S{20}/;

function classOf(cell: string, isFigure: boolean): string {
  if (LONG_WORD.test(cell)) return isFigure ? ' class="n long"' : ' class="long"';
  return isFigure ? ' class="n"' : '';
}

/** One that is too wide goes on beneath itself, with its words repeated. */
export function tableMarkup(table: Table, label?: string): Markup {
  const { title, columns, wordColumns = 1, rows, note } = table;
  const figureCount = columns.length - wordColumns;
  const length = Math.ceil(figureCount / columnsThatFit(table));
  if (length <= 1) return partMarkup(table, label);
  const width = Math.ceil(figureCount / length);
  return markup`${Array.from({ length }, (_, part) => {
    const cut = (cells: string[]): string[] =>
      cells.filter(
        (_cell, index) => index < wordColumns || Math.floor((index - wordColumns) / width) === part,
      );
    return partMarkup(
      {
        title: part > 0 ? `${title}, continued` : title,
        columns: cut(columns),
        wordColumns,
        rows: rows.map((row) => ({ ...row, cells: cut(row.cells) })),
        note: part === length - 1 ? note : undefined,
      },
      label,
    );
  })}`;
}

function partMarkup({ title, columns, wordColumns = 1, rows, note }: Table, label?: string): Markup {
  const line = (tag: string, cells: string[]): string =>
    cells
      .map((cell, index) => `<${tag}${classOf(cell, index >= wordColumns)}>${escape(cell)}</${tag}>`)
      .join('');
  const body = rows.map(
    ({ cells, strong }) => `<tr${strong ? ' class="total"' : ''}>${line('td', cells)}</tr>\n`,
  );
  return markup`<div class="table${rows.length <= SHORT_ROWS && ' whole'}"><table>
<caption>${label && markup`<b>${label}</b> `}${title}</caption>
<thead><tr>${{ markup: line('th', columns) }}</tr></thead>
<tbody>${{ markup: body.join('') }}</tbody></table>${note && markup`<p class="note">${note}</p>`}</div>\n`;
}
