import { gzipSync } from 'node:zlib';

import { breachOf, RECORD_RULES } from '../domain/log/rules';
import { seeded } from '../domain/random';
import { unionOf } from '../domain/shapes';
import { readSpeciesList } from '../formats/speciesList';
import { aDevice, everything, seedEverything } from '../testing/devices';
import { aFile, scratchFolders } from '../testing/nodeFiles';
import {
  anMbtiles,
  aPmtiles,
  aShapefile,
  BOUNDARY,
  converted,
  LAYOUT,
  LAYOUT_CSV,
  layoutAs,
  zipped,
} from '../testing/siteFiles';
import { deleteBasemap, importBasemap } from '../transfer/basemaps';
import { layerReader } from '../transfer/layerReader';
import { previewProjectFile } from '../transfer/projectFiles';

const newFolder = scratchFolders();
const COPIES = 1000;

/** Cut short, with a piece missing, repeated or zeroed, or with bytes changed. */
function damage(original, random) {
  const bytes = Buffer.from(original);
  const [at, length] = [random.below(bytes.length), 1 + random.below(40)];
  const kind = random.below(6);
  if (kind === 0) return bytes.subarray(0, at);
  if (kind === 1) return Buffer.concat([bytes.subarray(0, at), bytes.subarray(at + length)]);
  if (kind === 2) return Buffer.concat([bytes.subarray(0, at + length), bytes.subarray(at)]);
  if (kind === 3) return bytes.fill(random.pick([0, 255]), at, Math.min(bytes.length, at + length));
  // Most of a small database is empty space, where damage would prove nothing.
  const inUse = (index = random.below(bytes.length)) => (bytes[index] ? index : inUse());
  for (let count = random.below(3); count >= 0; count--)
    bytes[kind === 4 ? inUse() : random.below(bytes.length)] = random.pick([
      random.below(256),
      random.pick(bytes),
    ]);
  return bytes;
}

/** Ours are sentences; an engine's or a library's are of another class, or have no full stop. */
const isClear = (error) =>
  !['TypeError', 'RangeError', 'SyntaxError'].includes(error?.name) &&
  /^[A-Z][^]{10,}\.$/.test(error?.message);

async function expectResultOrClearError(read, spoil) {
  const random = seeded(6);
  const unclear = [];
  let refused = 0;
  for (let copy = 0; copy < COPIES; copy++) {
    await read(spoil(random)).catch((error) =>
      isClear(error) ? refused++ : unclear.push(`${copy}: ${error?.stack?.slice(0, 300) ?? error}`),
    );
  }
  expect(unclear).toEqual([]);
  expect(refused).toBeGreaterThan(COPIES / 20);
}

const only = (files) => Object.values(files)[0];

/** As the Site tab does, for a layer or a viewshed. What it offers to import must be fit to store. */
async function importLayer(name, bytes) {
  const { plan, fault } = await layerReader(aFile(name, bytes))({ epsg: 27700 }, LAYOUT[0]);
  if (fault) throw new Error(fault);
  const layer = { id: 'layer', projectId: 'project', name, kind: 'other', features: plan.features };
  expect(breachOf(RECORD_RULES.layers, layer, 'layers')).toBeNull();
  unionOf(plan.features.map(({ shape }) => shape));
}

test.each([
  ['points.csv', () => LAYOUT_CSV],
  ['grid.tsv', () => 'Turbine\tEasting\tNorthing\nT1\t307000\t707700\nT2\t307350,5\t707900\n'],
  ['points.kml', () => only(layoutAs('a.kml', '-f', 'KML'))],
  ['polygon.kml', () => only(converted(BOUNDARY, 'a.kml', '-f', 'KML'))],
  ['points.kmz', () => zipped({ 'doc.kml': only(layoutAs('a.kml', '-f', 'KML')) })],
  ['points.gpx', () => only(layoutAs('a.gpx'))],
  ['track.gpx', () => only(converted(BOUNDARY, 'a.gpx', '-nlt', 'MULTILINESTRING'))],
  ['polygon.geojson', () => BOUNDARY],
  ['grid.geojson', () => only(layoutAs('a.geojson', '-t_srs', 'EPSG:32630'))],
  ['points.zip', () => zipped(aShapefile())],
])('the layer reader, on %s', async (name, make) => {
  const original = make();
  await importLayer(name, original);
  await expectResultOrClearError(
    (bytes) => importLayer(name, bytes),
    (random) => damage(original, random),
  );
});

test.each([
  ['points', aShapefile],
  ['a polygon', () => converted(BOUNDARY, 'layout.shp', '-lco', 'ENCODING=UTF-8')],
])('the layer reader, on a sound zip of a damaged shapefile of %s', async (_kind, make) => {
  const parts = make();
  await expectResultOrClearError(
    (bytes) => importLayer('a.zip', bytes),
    (random) => {
      const name = random.pick(['layout.shp', 'layout.dbf', 'layout.prj', 'layout.cpg']);
      return zipped({ ...parts, [name]: damage(parts[name], random) });
    },
  );
});

test.each(['utf-8', 'utf-16le'])('the species list reader, on %s', async (encoding) => {
  const text =
    '\ufeffCommon name;Scientific name;Code\r\n"Mäusebussard";Buteo buteo;BZ\r\nRed Kite;Milvus milvus;KT\r\n';
  const original = Buffer.from(text, encoding);
  const read = (bytes) => readSpeciesList(bytes, { encoding });
  expect((await read(original)).species).toHaveLength(2);
  await expectResultOrClearError(read, (random) => damage(original, random));
});

test.each([
  ['MBTiles', anMbtiles],
  ['PMTiles', aPmtiles],
  ['PMTiles packed with gzip', () => aPmtiles(gzipSync)],
])('the %s reader', async (_kind, make) => {
  const [{ db, files }, original] = [await aDevice(newFolder(), 'A'), make()];
  await seedEverything(db);
  await expectResultOrClearError(
    async (bytes) =>
      deleteBasemap(
        db,
        files,
        await importBasemap(db, files, { id: 'map', projectId: 'project', file: aFile('a', bytes) }),
      ),
    (random) => damage(original, random),
  );
});

test('the project file reader; and what it accepts can be merged, and backed up again', async () => {
  const [a, b] = [await aDevice(newFolder(), 'A'), await aDevice(newFolder(), 'B')];
  await seedEverything(a.db);
  const [original, before] = [await (await a.backUp()).read(), await everything(b.db)];
  const accepted = [];
  await expectResultOrClearError(
    (bytes) => previewProjectFile(b.db, b.files, aFile('a', bytes)).then(() => accepted.push(bytes)),
    (random) => damage(original, random),
  );
  expect(await everything(b.db)).toEqual(before);

  const touchesData = (bytes) => original.some((byte, index) => byte !== 0 && byte !== bytes[index]);
  for (const bytes of accepted.filter(touchesData)) {
    const c = await aDevice(newFolder(), 'C');
    await c.open(aFile('a', bytes));
    await c.backUp();
  }
}, 240_000);
