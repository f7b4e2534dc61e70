import { DAY_MS } from '../../domain/time';
import { loadDisputes, settleDispute } from '../log/conflicts';
import { loadObservation } from '../observations';
import { loadProject, saveProject } from '../projects';
import { aProject, T0 } from '../../testing/fixtures';
import { editKite, exchange, history, NONE, team } from '../../testing/team';

test('edits to different fields both survive, and the history says who changed what', async () => {
  const [a, b] = await team();
  await editKite(a, { count: 2 });
  await editKite(b, { notes: 'ringed' });
  expect(await exchange(a, b)).toMatchObject({ changed: { ...NONE, records: 1 }, disputes: [] });
  expect(await loadObservation(a.db, 'kite')).toMatchObject({ count: 2, notes: 'ringed' });
  expect((await history(b)).sort()).toEqual(['A: Count: 1 → 2', 'A: Recorded', 'B: Notes: blank → ringed']);
});

test('for the same field the losing value is listed until someone decides', async () => {
  const [a, b] = await team({ clockErrorMs: DAY_MS });
  await editKite(a, { count: 2 });
  await editKite(b, { count: 3 });
  await exchange(a, b);
  const [dispute] = await loadDisputes(a.db, 'project');
  expect(dispute.conflict.rivals.map(({ record }) => record.count)).toEqual([3, 2]);
  await settleDispute(a.db, dispute, dispute.conflict.rivals[1]);
  await exchange(a, b);
  expect([(await loadObservation(b.db, 'kite')).count, await loadDisputes(b.db, 'project')]).toEqual([2, []]);
  expect(await history(b)).toContain('B: Count: 1 → 3');
});

test('a correction made on a phone that is a year slow still outranks what it corrected', async () => {
  const [a, b] = await team({ clockErrorMs: -365 * DAY_MS });
  await editKite(b, { count: 7 });
  expect((await exchange(a, b)).disputes).toEqual([]);
  expect((await loadObservation(a.db, 'kite')).count).toBe(7);
});

test('a position is never one person’s latitude with another’s longitude, and bands never overlap', async () => {
  const [a, b] = await team();
  await editKite(a, { lat: 57 });
  await editKite(b, { lon: -4 });
  const parted = (atM) => ({
    ...aProject(),
    bands: aProject()
      .bands.slice(0, 2)
      .map((band, index) => ({ ...band, ...(index ? { minM: atM } : { maxM: atM }) })),
  });
  await saveProject(a.db, 'project', parted(30), T0);
  await saveProject(b.db, 'project', parted(60), T0);
  expect((await exchange(a, b)).disputes.map(({ conflict }) => conflict.field)).toEqual([
    'bands',
    'position',
  ]);
  expect(await loadObservation(a.db, 'kite')).toMatchObject({ lat: 57, lon: -3.5 });
  expect((await loadProject(b.db, 'project')).bands).toEqual(parted(30).bands);
});
