import { groupBy } from '../../domain/collections';
import { countOf, groupDigits } from '../../domain/numbers';
import type { Context } from './context';
import { markup, paragraphs, type Markup } from './markup';

const MAX_OF_A_KIND = 20;

export function* openChecks({ checks, table }: Context): Generator<Markup> {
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
  });
  for (const [title, some] of kinds) {
    const messages = some.flatMap(({ message }) => message || []);
    const [more, withheld] = [messages.length - MAX_OF_A_KIND, some.length - messages.length];
    const lines = [
      ...messages.slice(0, MAX_OF_A_KIND),
      more > 0 && `And ${groupDigits(more)} more, in the pack’s table of checks.`,
      withheld > 0 && `${countOf(withheld, 'is', 'are')} named only in the confidential copy.`,
    ];
    yield markup`<h3 class="check">${title}</h3><ul class="checks">${lines.map((line) => line && markup`<li>${line}</li>`)}</ul>`;
  }
}
