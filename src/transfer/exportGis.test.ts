import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { STANDARD_CSV } from '../formats/csv';
import { loadExports } from '../store/exports';
import { saveFlight } from '../store/flights';
import { addObservation } from '../store/observations';
import { saveTurbine } from '../store/site';
import { addFixes } from '../store/tracks';
import { aFlight, anObservation, aProject, aWatch, seedSurvey, T0 } from '../testing/fixtures';
import { gdalCounts, gdalFeatures, quietly, validateGeoPackage } from '../testing/gdal';
import { testDatabase } from '../testing/nodeDatabase';
import { nodeFiles, scratchFolders } from '../testing/nodeFiles';
import { aFix } from '../testing/tracks';
import { exportSurveys } from './exportSurveys';

const newFolder = scratchFolders();
const NOTES = `two,\n"close" '); drop table points; -- \\ 🦅`;
let db, folder;

beforeEach(async () => {
  [db, folder] = [await testDatabase(), newFolder()];
  await seedSurvey(db);
  await seedSurvey(db, aWatch());
  await addFixes(db, [aFix(0), aFix(10, 20), aFix(1200, 900), aFix(1210, 920), aFix(3000, 2000)]);
  await addObservation(db, anObservation({ count: 3, notes: NOTES, ageSex: '007' }));
  await addObservation(db, anObservation({ id: 'far', lat: 56.3, lon: -3.4, observedAt: T0 + 1 }));
  await saveFlight(db, aFlight({ id: 'no-line', startedAt: T0 + 900_000, line: [] }));
  await saveFlight(db, aFlight());
  await saveTurbine(db, {
    id: 't',
    projectId: 'project',
    name: 'T1',
    lat: 56.26,
    lon: -3.5,
    rotorDiameterM: null,
  });
});

async function exported(format, request = {}) {
  const [{ filePath, sizeBytes }] = await exportSurveys(db, nodeFiles(folder), {
    project: aProject(),
    formats: [format],
    dialect: STANDARD_CSV,
    now: { at: T0, offsetMin: 0 },
    newId: randomUUID,
    ...request,
  });
  const path = join(folder, filePath);
  expect(statSync(path).size).toBe(sizeBytes);
  return path;
}

const COUNTS = { points: 2, flights: 2, tracks: 1, vantage_points: 1, viewsheds: 1, turbines: 1 };

test('GDAL finds the GeoPackage valid, with the right counts, even where layers are empty', async () => {
  const [whole, watch] = [await exported('gpkg'), await exported('gpkg', { surveyId: 'watch' })];
  expect([whole, watch].map(validateGeoPackage)).toEqual(['', '']);
  expect(gdalCounts(whole)).toEqual(COUNTS);
  expect(gdalCounts(watch)).toEqual({ ...COUNTS, points: 0, tracks: 0 });
});

test('the GeoPackage has typed columns, and knows its extent', async () => {
  const info = quietly('ogrinfo', '-ro', await exported('gpkg'), 'points');
  expect(info).toContain('Extent: (-3.500000, 56.250000) - (-3.400000, 56.300000)');
  expect(info).toContain('ID["EPSG",4326]');
  for (const cell of ['count (Integer) = 3', 'accuracy_m (Real) = 4', 'age_sex (String) = 007'])
    expect(info).toContain(cell);
});

test('the GeoJSON holds the records, and the GeoPackage the same features', async () => {
  const [geoJson, geoPackage] = [await exported('geojson'), await exported('gpkg')];
  const { features } = JSON.parse(readFileSync(geoJson, 'utf8'));
  expect(gdalFeatures(geoJson)).toHaveLength(8);
  expect(features).toMatchObject([
    {
      geometry: { coordinates: [-3.5, 56.25] },
      properties: { point_id: 'kite', survey_id: 'survey', notes: NOTES },
    },
    { properties: { point_id: 'far', notes: null } },
    { geometry: { type: 'LineString' }, properties: { flight_id: 'flight', s_40_160: 60 } },
    { geometry: null, properties: { flight_id: 'no-line' } },
    { geometry: { coordinates: [{ length: 2 }, { length: 2 }] }, properties: { layer: 'tracks' } },
    { properties: { vantage_point: 'VP1', viewshed_km2: 6.2832 } },
    { geometry: { type: 'MultiPolygon' } },
    { properties: { turbine: 'T1', rotor_diameter_m: 120 } },
  ]);

  const toCentimetres = (_, value) => (typeof value === 'number' ? Number(value.toFixed(7)) : value);
  const packaged = Object.keys(COUNTS).flatMap((layer) =>
    gdalFeatures(geoPackage, layer).map((feature) => ({
      ...feature,
      properties: { layer, ...feature.properties },
    })),
  );
  expect(JSON.parse(JSON.stringify(packaged, toCentimetres))).toEqual(features);
});

test('no flight or fix is lost or out of order between batches', async () => {
  await addFixes(
    db,
    Array.from({ length: 4100 }, (_, index) => aFix(3010 + index * 10, 2000)),
  );
  for (let count = 250; count > 0; count--)
    await saveFlight(db, aFlight({ id: `f${count}`, count, startedAt: T0 + count }));
  const { features } = JSON.parse(readFileSync(await exported('geojson'), 'utf8'));
  const inLayer = (name) => features.filter(({ properties }) => properties.layer === name);
  expect(inLayer('flights').map(({ properties }) => properties.count)).toEqual([
    ...Array.from({ length: 250 }, (_, index) => index + 1),
    1,
    1,
  ]);
  expect(inLayer('tracks')[0].geometry.coordinates.map(({ length }) => length)).toEqual([2, 2, 4101]);
});

test('a cancelled GeoPackage leaves no file and no entry', async () => {
  await expect(exported('gpkg', { signal: AbortSignal.abort() })).rejects.toThrow('cancelled');
  expect(readdirSync(join(folder, 'exports/project'))).toEqual([]);
  expect(await loadExports(db, 'project')).toEqual([]);
});
