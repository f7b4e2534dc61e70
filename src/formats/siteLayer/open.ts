import { unzipSync } from 'fflate';

import { partOf, type Progress } from '../../domain/progress';
import { stemOf } from '../fileName';
import { startsWith } from '../sqliteHeader';
import { readGeoJson } from './geoJson';
import { readPointTable } from './pointTable';
import { readShapefile } from './shapefile';
import { inDegrees, orDamaged, refuseIfTooLarge, type RawLayer } from './types';
import { readXml } from './xml';

type Reader = (bytes: Uint8Array, encoding: string, progress: Progress) => RawLayer | Promise<RawLayer>;
export type LayerSource = (options?: Progress & { encoding?: string }) => Promise<RawLayer>;

const READERS = new Map<string, Reader>([
  ['kml', readGoogleEarth],
  ['kmz', readGoogleEarth],
  ['gpx', readXml],
  ['geojson', readGeoJson],
  ['json', readGeoJson],
  ['csv', readPointTable],
  ['tsv', readPointTable],
  ['txt', readPointTable],
]);
const IN_ARCHIVE = /\.(shp|dbf|prj|cpg|kml|kmz|gpx|geojson|csv)$/i;

const extensionOf = (name: string): string => name.slice(name.lastIndexOf('.') + 1).toLowerCase();

/** Sizes are summed before anything is unpacked, so a small file cannot swell past the limit. */
function unpack(bytes: Uint8Array): Map<string, Uint8Array> {
  const wanted = (name: string): boolean => IN_ARCHIVE.test(name) && !/(^|\/)(__MACOSX\/|\.)/.test(name);
  let sizeBytes = 0;
  orDamaged('zip file', () =>
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        if (wanted(name)) sizeBytes += originalSize;
        return false;
      },
    }),
  );
  refuseIfTooLarge(sizeBytes);
  return new Map(
    Object.entries(orDamaged('zip file', () => unzipSync(bytes, { filter: ({ name }) => wanted(name) }))),
  );
}

/** One document, though GDAL and QGIS write each of its folders as a file of its own. */
async function readKmz(bytes: Uint8Array, encoding: string, progress: Progress): Promise<RawLayer> {
  const documents = [...unpack(bytes)].filter(([name]) => extensionOf(name) === 'kml');
  if (documents.length === 0) throw new Error('The KMZ holds no KML.');
  const groups = [];
  for (const [index, [name, contents]] of documents.entries()) {
    const share = partOf(progress, index / documents.length, (index + 1) / documents.length);
    const { features } = await readXml(contents, encoding, share);
    groups.push(features.map((feature) => ({ ...feature, folder: feature.folder || stemOf(name) })));
  }
  return inDegrees(groups.flat());
}

/** People rename one as the other, since Google Earth opens both. */
function readGoogleEarth(bytes: Uint8Array, encoding: string, progress: Progress): Promise<RawLayer> {
  return (startsWith(bytes, 'PK') ? readKmz : readXml)(bytes, encoding, progress);
}

/** The layers in a file, by name: one, unless it is a zip of several. Each is read only when asked for. */
export function layersIn(fileName: string, bytes: Uint8Array): Map<string, LayerSource> {
  refuseIfTooLarge(bytes.length);
  if (bytes.length === 0) throw new Error('The file is empty.');
  const extension = extensionOf(fileName);
  if (/^(shp|shx|dbf|prj)$/.test(extension))
    throw new Error(
      'A shapefile is several files. Zip the .shp, .dbf and .prj together, and import the zip.',
    );
  if (extension !== 'zip' && !READERS.has(extension))
    throw new Error(
      'This type of file cannot be read. Use KML, KMZ, GeoJSON, GPX, CSV or a zipped shapefile for a layer, and MBTiles or PMTiles for a basemap.',
    );

  const entries = extension === 'zip' ? unpack(bytes) : new Map([[fileName, bytes]]);
  const layers = new Map<string, LayerSource>();
  for (const [name, contents] of entries) {
    const read = READERS.get(extensionOf(name));
    const part = (other: string): Uint8Array | undefined =>
      [...entries].find(([each]) => each.toLowerCase() === name.slice(0, -3).toLowerCase() + other)?.[1];
    if (read) layers.set(name, async (options = {}) => read(contents, options.encoding ?? 'utf-8', options));
    else if (extensionOf(name) === 'shp')
      layers.set(name, async (options) => readShapefile(part, options?.encoding));
  }
  if (layers.size === 0) throw new Error('The zip file holds no shapefile, KML, GeoJSON, GPX or CSV.');
  return layers;
}
