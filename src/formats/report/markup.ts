import type { Table } from '../../analysis/present/table';
import { escape } from '../xml';

/** Text that is safe to put in a page as it stands. */
export interface Markup {
  markup: string;
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (typeof content === 'string' || typeof content === 'number') return escape(String(content));
  if (!content) return '';
  return 'markup' in content ? content.markup : content.map(render).join('');
}

/** Escapes whatever is put in, unless it is markup already. Users' text goes between tags, never in an attribute. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { markup: parts.map((part, index) => part + render(contents[index])).join('') };
}

export const paragraphs = (...texts: Content[]): Markup =>
  markup`${texts.map((text) => text && markup`<p>${text}</p>\n`)}`;

export const sideBySide = (left: Content, right: Content): Markup =>
  markup`<div class="pair"><div>${left}</div><div>${right}</div></div>`;

/** A table this short is never split between pages. */
const SHORT_ROWS = 14;

export function tableMarkup({ title, columns, wordColumns = 1, rows, note }: Table, label?: string): Markup {
  const line = (tag: string, cells: string[]): string =>
    cells
      .map((cell, index) => `<${tag}${index < wordColumns ? '' : ' class="n"'}>${escape(cell)}</${tag}>`)
      .join('');
  const body = rows.map(
    ({ cells, strong }) => `<tr${strong ? ' class="total"' : ''}>${line('td', cells)}</tr>\n`,
  );
  return markup`<div class="table${rows.length <= SHORT_ROWS && ' whole'}"><table>
<caption>${label && markup`<b>${label}</b> `}${title}</caption>
<thead><tr>${{ markup: line('th', columns) }}</tr></thead>
<tbody>${{ markup: body.join('') }}</tbody></table>${note && markup`<p class="note">${note}</p>`}</div>\n`;
}
