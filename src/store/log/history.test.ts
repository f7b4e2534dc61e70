import { describeValue } from '../../domain/log/describe';
import { fieldsOf, SHARED_TABLES } from '../../domain/log/shared';
import { HOUR_MS } from '../../domain/time';
import { T0 } from '../../testing/fixtures';
import { exchange, history, team } from '../../testing/team';
import { changeBird } from '../modelInputs';
import { listSpecies, loadProject } from '../projects';
import { changes } from '../schema';
import { replaceExclusion } from '../surveys';
import { loadDisputes, settleDispute } from './conflicts';

const [KITE, OWL, EAGLE, MERLIN] = ['Kite', 'Owl', 'Eagle', 'Merlin'].map((commonName, key) => ({
  key: key + 1,
  scientificName: '',
  commonName,
}));
const mark = ({ db }, species, listed = true) =>
  listSpecies(db, 'project', { list: 'sensitiveSpecies', species, listed }, T0);

test('every field of every record can be put in words', async () => {
  const [{ db }] = await team();
  const saves = await db.read((q) => q.select().from(changes));
  expect(new Set(saves.map(({ tableName }) => tableName))).toEqual(new Set(SHARED_TABLES));
  const words = saves.flatMap((save) =>
    Object.keys(fieldsOf(save.tableName)).map((field) => describeValue(save, field, {})),
  );
  expect(words.filter((text) => /undefined|NaN|null|[[{]/.test(text))).toEqual([]);
});

test('the history of a list gives only the items that changed', async () => {
  const [a] = await team();
  await mark(a, KITE);
  await mark(a, OWL);
  await mark(a, KITE, false);
  expect((await history(a, 'project')).slice(0, 2)).toEqual([
    'A: Sensitive species: removed Kite',
    'A: Sensitive species: added Owl',
  ]);

  const fog = { span: [T0, T0 + HOUR_MS], reason: 'Fog' };
  await replaceExclusion(a.db, 'watch', { after: fog }, T0);
  await replaceExclusion(a.db, 'watch', { before: fog, after: { ...fog, span: null } }, T0);
  expect((await history(a, 'watch'))[0]).toBe(
    'A: Excluded from analysis: 08:00 – 09:00: Fog → whole survey: Fog',
  );
});

test('two people’s changes to different items of a list can both be used', async () => {
  const [a, b] = await team();
  for (const species of [KITE, OWL]) await mark(a, species);
  await exchange(a, b);
  await mark(a, EAGLE);
  await mark(b, MERLIN);
  await mark(b, KITE, false);
  await exchange(a, b);
  const [dispute] = await loadDisputes(a.db, 'project');
  await settleDispute(a.db, dispute, dispute.united);
  await exchange(a, b);
  expect(new Set((await loadProject(b.db, 'project')).sensitiveSpecies)).toEqual(
    new Set([OWL, EAGLE, MERLIN]),
  );
  expect(await loadDisputes(b.db, 'project')).toEqual([]);
});

test('but not their changes to the same item', async () => {
  const [a, b] = await team();
  await changeBird(a.db, 'project', KITE, { speedMs: 12 }, T0);
  await changeBird(b.db, 'project', KITE, { speedMs: 10 }, T0);
  expect((await exchange(a, b)).disputes).toMatchObject([{ conflict: { field: 'birds' }, united: null }]);
});
