import { loadDrafts, saveDraft } from '../drafts';
import { countNotBackedUp, markBackedUp } from './backedUp';
import { addFixes } from '../tracks';
import { aSurvey, seedSurvey } from '../../testing/fixtures';
import { editKite, NONE, team, writeBackup } from '../../testing/team';
import { aFix } from '../../testing/tracks';

const waiting = ({ db }) => countNotBackedUp(db, 'project');
const backUpSafely = async (device) => markBackedUp(device.db, (await writeBackup(device)).freshChangeIds);

describe('what is in no backup', () => {
  test('is counted until the file is safe, and an edit made since then stays so', async () => {
    const [a] = await team();
    const { freshChangeIds } = await writeBackup(a);
    await editKite(a, { count: 2 });
    expect(await waiting(a)).toEqual({ surveys: 2, records: 4, setUp: 4 });
    await markBackedUp(a.db, freshChangeIds);
    expect(await waiting(a)).toEqual({ ...NONE, records: 1 });
    expect((await writeBackup(a, { setUpOnly: true })).freshChangeIds).toEqual([]);
  });

  test('includes what was merged, but not what was restored', async () => {
    const [a, b] = await team();
    expect(await waiting(b)).toEqual(NONE);
    await editKite(a, { count: 2 });
    await b.open(await a.backUp());
    expect(await waiting(b)).toEqual({ ...NONE, records: 1 });
  });

  test('includes a survey that is still active, or has gained track or a parked sighting', async () => {
    const [a, b] = await team();
    await seedSurvey(a.db, aSurvey({ id: 'walk', key: 9 }));
    await b.open(await a.backUp());
    for (const each of [a, b]) await backUpSafely(each);
    expect([await waiting(a), await waiting(b)]).toEqual([{ ...NONE, surveys: 1 }, NONE]);

    await addFixes(a.db, [aFix(5)]);
    await b.open(await a.backUp());
    const [parked] = await loadDrafts(b.db, 'survey');
    await saveDraft(b.db, { ...parked, values: { ...parked.values, notes: 'more' } });
    expect(await waiting(b)).toEqual({ ...NONE, surveys: 2 });
  });
});
