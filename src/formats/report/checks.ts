import { groupBy } from '../../domain/findings';
import { groupDigits } from '../../domain/numbers';
import type { Context } from './context';
import { markup, paragraphs, type Markup } from './markup';

const MAX_OF_A_KIND = 20;

export function* openChecks({ checks, copy, table }: Context): Generator<Markup> {
  const kinds = [...groupBy(checks, ({ title }) => title)];
  yield paragraphs([
    'The records were checked by program for gaps, contradictions and likely slips. ',
    checks.length > 0
      ? 'These had been neither mended nor accepted when the report was made, and may bear on its figures.'
      : 'None is open.',
  ]);
  yield table({
    title: 'Open checks',
    columns: ['Check', 'Number'],
    rows: kinds.map(([title, { length }]) => ({ cells: [title, groupDigits(length)] })),
    note:
      copy === 'public' ? 'The surveys and records concerned are named in the confidential copy.' : undefined,
  });
  if (copy === 'public') return;
  for (const [title, some] of kinds) {
    const lines = some.slice(0, MAX_OF_A_KIND).map(({ message }) => message);
    if (some.length > lines.length)
      lines.push(`And ${groupDigits(some.length - lines.length)} more, in the pack’s table of checks.`);
    yield markup`<h4>${title}</h4><ul class="checks">${lines.map((line) => markup`<li>${line}</li>`)}</ul>`;
  }
}
