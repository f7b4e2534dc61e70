import { distanceM, fromLonLat, positionAt, toLonLat } from '../domain/geo';
import { areaKm2 } from '../domain/shapes';
import { loadProject } from '../store/projects';
import { importTurbines, loadSite } from '../store/site';
import { seedSurvey, T0 } from '../testing/fixtures';
import { testDatabase } from '../testing/nodeDatabase';
import { aFile } from '../testing/nodeFiles';
import { LAYOUT, LAYOUT_CSV, zipped } from '../testing/siteFiles';
import { layerReader } from './layerReader';

const outcomeOf = (text, reference = null, reading = {}, name = 'a.csv') =>
  layerReader(aFile(name, text))(reading, reference);
const plan = async (...given) => (await outcomeOf(...given)).plan;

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
  expect((await outcomeOf('X,Y\n5400000,3510000', null, { epsg: 31467 })).fault).toMatch(/look swapped/);
});

test('points out the one turbine that has lost its minus sign', async () => {
  expect((await plan(LAYOUT_CSV.replace('-3.497', '3.497'), LAYOUT[0])).warnings).toEqual([
    expect.stringMatching(/^T2 lies 43\d\.\d km from the others/),
  ]);
});

test('I3: the grid that would fit the project is suggested, but not assumed', async () => {
  const outcome = await outcomeOf('X,Y\n307100,707700', LAYOUT[0]);
  expect(outcome.plan).toBeUndefined();
  expect(outcome.likelyGrids.map(({ epsg }) => epsg)).toEqual([27700]);
});

test('one unreadable file in a zip does not hide the others', async () => {
  const read = layerReader(
    aFile('a.zip', zipped({ 'notes.csv': Buffer.from('a,b'), 'layout.csv': Buffer.from(LAYOUT_CSV) })),
  );
  expect(await read({}, null)).toMatchObject({
    entries: ['notes.csv', 'layout.csv'],
    fault: expect.stringMatching(/No columns/),
  });
  expect((await read({ entry: 'layout.csv' }, null)).plan.turbines).toMatchObject(LAYOUT);
});

test('a dense outline round the project is not far away, and is simplified no more than it says', async () => {
  const ring = Array.from({ length: 25_000 }, (_, step) =>
    toLonLat(positionAt(LAYOUT[0], (step * 360) / 25_000, 60_000)),
  );
  const {
    features: [{ shape }],
    warnings,
  } = await plan(JSON.stringify({ type: 'Polygon', coordinates: [ring] }), LAYOUT[0], {}, 'a.geojson');
  expect(warnings).toEqual([expect.stringMatching(/at most 1 m/)]);
  const [kept] = shape.coordinates;
  expect(kept.length).toBeLessThan(1500);
  expect(kept.at(-1)).toEqual(kept[0]);
  const middles = kept
    .slice(1)
    .map(([x, y], at) => fromLonLat([(x + kept[at][0]) / 2, (y + kept[at][1]) / 2]));
  expect(Math.min(...middles.map((middle) => distanceM(middle, LAYOUT[0])))).toBeGreaterThan(59_999);
  expect(areaKm2(shape) / (Math.PI * 3600)).toBeCloseTo(1, 3);
});

test('a layout’s turbine size moves the project’s default bands, a new layout can replace the old, and none counts twice', async () => {
  const db = await testDatabase();
  await seedSurvey(db);
  const { turbines, commonSize } = await plan(LAYOUT_CSV);
  const layout = (prefix) => ({
    projectId: 'project',
    size: commonSize,
    turbines: turbines.map((each, index) => ({ ...each, id: prefix + index, projectId: 'project' })),
  });
  await importTurbines(db, { ...layout('a'), replace: false }, T0);
  await importTurbines(db, { ...layout('b'), replace: true }, T0);
  expect(await importTurbines(db, { ...layout('c'), replace: false }, T0)).toBe(0);
  expect((await loadSite(db, 'project')).turbines).toEqual(layout('b').turbines);
  expect(await loadProject(db, 'project')).toMatchObject({
    hubHeightM: 90,
    bands: [{ maxM: 25 }, { maxM: 155 }, { maxM: null }],
  });
});
