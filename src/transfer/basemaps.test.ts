import { readdirSync } from 'node:fs';

import { loadBasemaps } from '../store/basemaps';
import { seedSurvey } from '../testing/fixtures';
import { testDatabase } from '../testing/nodeDatabase';
import { aFile, nodeFiles, scratchFolders } from '../testing/nodeFiles';
import { describeSamples, readSample } from '../testing/samples';
import { anMbtiles, aPmtiles } from '../testing/siteFiles';
import { deleteBasemap, importBasemap } from './basemaps';
import { withSqlFile } from './incoming';

const newFolder = scratchFolders();

async function device() {
  const [db, folder] = [await testDatabase(), newFolder()];
  await seedSurvey(db);
  let count = 0;
  return {
    db,
    files: nodeFiles(folder),
    bring: (file, progress) =>
      importBasemap(db, nodeFiles(folder), { ...progress, id: `map-${++count}`, projectId: 'project', file }),
    stored: () => readdirSync(`${folder}/basemaps/project`),
  };
}

test('describes both kinds, shows the newest, and falls back on the other', async () => {
  const { db, files, bring, stored } = await device();
  expect(await bring(aFile('hill.mbtiles', anMbtiles()))).toMatchObject({
    name: 'hill',
    attribution: '© Hill Maps',
    maxZoom: 0,
    vectorLayers: null,
    bounds: [-180, -85.0511, 180, 85.0511],
  });
  const second = await bring(aFile('glen.pmtiles', aPmtiles()));
  expect((await loadBasemaps(db, 'project')).map(({ shown }) => shown)).toEqual([false, true]);
  await deleteBasemap(db, files, second);
  expect(await loadBasemaps(db, 'project')).toMatchObject([{ name: 'hill', shown: true }]);
  expect(stored()).toEqual(['map-1.mbtiles']);
});

test.each([
  ['cut short', () => anMbtiles().subarray(0, 1024), /cut short/],
  ['cut short in its tiles', () => aPmtiles().subarray(0, -5), /cut short/],
  ['of another kind', () => 'hello', /neither MBTiles nor PMTiles/],
  [
    'another database',
    () => Buffer.from(anMbtiles().toString('latin1').replaceAll('tiles', 'birds'), 'latin1'),
    /not MBTiles/,
  ],
  ['with impossible bounds', () => anMbtiles({ bounds: '1,2,3' }), /impossible bounds/],
])('I4: a map file %s is refused, and the good one stays', async (_how, contents, cause) => {
  const { db, bring, stored } = await device();
  const good = await bring(aFile('hill.mbtiles', anMbtiles()));
  await expect(bring(aFile('hill.mbtiles', contents()))).rejects.toThrow(cause);
  expect(await loadBasemaps(db, 'project')).toEqual([good]);
  expect(stored()).toEqual(['map-1.mbtiles']);
});

test('a phone’s map engine is left no wrong levels to read', async () => {
  const { files, bring } = await device();
  const basemap = await bring(
    aFile('hill.mbtiles', anMbtiles({ name: 'hill', minzoom: 'low', maxzoom: '18' })),
  );
  expect(basemap).toMatchObject({ minZoom: 0, maxZoom: 0 });
  expect(
    await withSqlFile(files, basemap.filePath, (file) => file.query('select name from metadata', [])),
  ).toEqual([['name']]);
});

test('a large file is read in pieces, can be cancelled, and past the limit is refused from its header', async () => {
  const { bring, stored } = await device();
  const file = aFile('big.pmtiles', Buffer.concat([aPmtiles(), Buffer.alloc(10_000_000)]));
  const read = jest.spyOn(file, 'read');
  const stop = new AbortController();
  await expect(
    bring(file, { signal: stop.signal, onProgress: (share) => share > 0.5 && stop.abort() }),
  ).rejects.toThrow(/cancelled/);
  expect(stored()).toEqual([]);
  expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBe(4_000_000);

  read.mockClear();
  await expect(bring({ ...file, sizeBytes: 5e9 })).rejects.toThrow(
    'The file is 5 GB, over this device’s limit of 4 GB.',
  );
  expect(read.mock.calls).toEqual([[0, 100]]);
});

describeSamples('real tile files', () => {
  test.each([
    ['plain_1.mbtiles', 4, false],
    ['geography-class-png.mbtiles', 1, false],
    ['world_cities.mbtiles', 6, true],
    ['stamen_toner_z3.pmtiles', 3, false],
    ['bboxes.pmtiles', expect.any(Number), true],
  ])('%s', async (name, maxZoom, vector) => {
    const basemap = await (await device()).bring(aFile(name, readSample(`tiles/${name}`)));
    expect([basemap.maxZoom, basemap.vectorLayers !== null]).toEqual([maxZoom, vector]);
  });
});
