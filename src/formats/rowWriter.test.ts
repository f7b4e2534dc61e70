import * as fc from 'fast-check';

import { Blocks } from './blocks';
import { rowText, rowWriters } from './rowWriter';

const textOf = (value) => (value === null ? null : `${typeof value} ${value}`);
const FIRST = [0, 1, 2].map((index) => ({ index, before: `«${index}`, after: '»' }));
const SECOND = [{ index: 2 }, { index: 0, after: '\n' }];

test('rows come out as their plain text, whether values repeat or not, across many blocks', () => {
  const common = fc.constantFrom(null, '', 0, '0', 'Grünspecht 🦅');
  const rare = fc.oneof(
    fc.double(),
    fc.string({ unit: 'grapheme' }),
    fc.string({ maxLength: 200, size: 'max' }),
  );
  const rows = fc.sample(fc.tuple(common, rare, fc.oneof(common, rare)), { seed: 1, numRuns: 4000 });
  rows.push(['longer than a block '.repeat(20_000), 1, 2], [null, null, null]);

  const out = new Blocks();
  const writers = [FIRST, SECOND].map(rowWriters(textOf));
  const blocks = rows.flatMap((row) => {
    for (const write of writers) out.add(write(row));
    return out.takeFilled().map((block) => block.slice());
  });
  expect(blocks.length).toBeGreaterThan(1);
  expect(Buffer.concat([...blocks, out.takeAll()]).toString()).toBe(
    rows.map((row) => rowText(textOf, [...FIRST, ...SECOND], row)).join(''),
  );
});
