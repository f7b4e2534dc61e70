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
