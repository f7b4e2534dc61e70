import { layersIn } from '../formats/siteLayer';
import { loadProject } from '../store/projects';
import { importTurbines, loadSite } from '../store/site';
import { seedSurvey, T0 } from '../testing/fixtures';
import { testDatabase } from '../testing/nodeDatabase';
import { LAYOUT, LAYOUT_CSV } from '../testing/siteFiles';
import { planLayer } from './layerPlan';

const plan = (text, reference = null, placing = {}) =>
  planLayer(layersIn('a.csv', Buffer.from(text)).get('a.csv')(), placing, reference);

test('points out a layer that is far away, swapped or incomplete', async () => {
  expect((await plan(LAYOUT_CSV, LAYOUT[0])).warnings).toEqual([]);
  expect((await plan(LAYOUT_CSV, { lat: 54, lon: -3.5 })).warnings).toEqual([
    expect.stringMatching(/lands 250\.\d km from/),
  ]);
  const swapped = LAYOUT_CSV.replace('Latitude,Longitude', 'Longitude,Latitude');
  expect((await plan(swapped, LAYOUT[0])).warnings).toEqual([expect.stringMatching(/look swapped/)]);
  expect((await plan(swapped, LAYOUT[0], { swap: true })).turbines).toMatchObject(LAYOUT);
  expect((await plan(`${LAYOUT_CSV}T4,,,90,130`)).warnings).toEqual([
    '1 entry with no position will be left out.',
  ]);
});

test('Gauss-Krüger with X as northing is seen to be swapped, even in an empty project', async () => {
  await expect(plan('X,Y\n5400000,3510000', null, { epsg: 31467 })).rejects.toThrow(/look swapped/);
});

test('a layout’s turbine size moves the project’s default bands, and a new layout can replace the old', async () => {
  const db = await testDatabase();
  await seedSurvey(db);
  const { turbines, commonSize } = await plan(LAYOUT_CSV);
  const layout = (prefix) => ({
    projectId: 'project',
    size: commonSize,
    turbines: turbines.map((each) => ({ ...each, id: prefix + each.name, projectId: 'project' })),
  });
  await importTurbines(db, { ...layout('a'), replace: false }, T0);
  await importTurbines(db, { ...layout('b'), replace: true }, T0);
  expect((await loadSite(db, 'project')).turbines).toEqual(layout('b').turbines);
  expect(await loadProject(db, 'project')).toMatchObject({
    hubHeightM: 90,
    bands: [{ maxM: 25 }, { maxM: 155 }, { maxM: null }],
  });
});
