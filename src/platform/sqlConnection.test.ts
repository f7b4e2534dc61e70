import { toConnection } from './sqlConnection';

/** Notes what is asked of it. A statement answers with its values, and fails on "full". */
function connect(keptStatements) {
  const [prepared, finalized] = [[], []];
  const handle = {
    async prepareAsync(sql) {
      prepared.push(sql);
      let bound;
      return {
        async executeForRawResultAsync(params) {
          if ((bound = params).includes('full')) throw new Error('disk is full');
          return { getAllAsync: async () => [bound] };
        },
        async finalizeAsync() {
          finalized.push(sql);
          if (bound.includes('full')) throw new Error('Error finalizing statement');
        },
      };
    },
  };
  return { query: toConnection(handle, keptStatements).query, prepared, finalized };
}

test('keeps the statements that were used last', async () => {
  const { query, prepared, finalized } = connect(2);
  for (const name of 'abaca') expect(await query(`select ${name}`, [name])).toEqual([[name]]);
  expect(prepared).toEqual(['select a', 'select b', 'select c']);
  expect(finalized).toEqual(['select b']);
});

test.each([
  ['a pragma', 2, 'pragma foreign_keys = on', []],
  ['one that holds a long text', 2, 'insert ?', ['x'.repeat(50_000)]],
  ['any, unless asked to', undefined, 'select 1', []],
])('does not keep %s', async (_name, keptStatements, sql, params) => {
  const { query, finalized } = connect(keptStatements);
  await query(sql, params);
  expect(finalized).toEqual([sql]);
});

test('a statement that fails gives its own error, and is prepared afresh', async () => {
  const { query, prepared } = connect(2);
  await query('insert ?', [1]);
  await expect(query('insert ?', ['full'])).rejects.toThrow('disk is full');
  await query('insert ?', [2]);
  expect(prepared).toHaveLength(2);
});

test('two queries at once never share a statement', async () => {
  const { query, finalized } = connect(2);
  await query('select ?', [0]);
  expect(await Promise.all([query('select ?', [1]), query('select ?', [2])])).toEqual([[[1]], [[2]]]);
  expect(finalized).toHaveLength(1);
});
