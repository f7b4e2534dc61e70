import { unzipSync } from 'fflate';

import { readGeoJson, readXml } from './documents';
import { readPointTable } from './pointTable';
import { readShapefile } from './shapefile';
import { orDamaged, refuseIfTooLarge, type RawLayer } from './types';

type Reader = (bytes: Uint8Array, encoding: string) => RawLayer;

const READERS = new Map<string, Reader>([
  ['kml', readXml],
  ['gpx', readXml],
  ['geojson', readGeoJson],
  ['json', readGeoJson],
  ['csv', readPointTable],
  ['tsv', readPointTable],
  ['txt', readPointTable],
]);
const IN_ARCHIVE = /\.(shp|dbf|prj|cpg|kml|gpx|geojson|csv)$/i;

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

/** The layers in a file, by name: one, unless it is a zip of several. Each is read only when asked for. */
export function layersIn(fileName: string, bytes: Uint8Array): Map<string, (encoding?: string) => RawLayer> {
  refuseIfTooLarge(bytes.length);
  if (bytes.length === 0) throw new Error('The file is empty.');
  const extension = extensionOf(fileName);
  if (extension === 'shp')
    throw new Error(
      'A shapefile is several files. Zip the .shp, .dbf and .prj together, and import the zip.',
    );
  const isArchive = extension === 'zip' || extension === 'kmz';
  if (!isArchive && !READERS.has(extension))
    throw new Error(
      'This type of file cannot be read. Use KML, KMZ, GeoJSON, GPX, CSV or a zipped shapefile.',
    );

  const entries = isArchive ? unpack(bytes) : new Map([[fileName, bytes]]);
  const layers = new Map<string, (encoding?: string) => RawLayer>();
  for (const [name, contents] of entries) {
    const read = READERS.get(extensionOf(name));
    const part = (other: string): Uint8Array | undefined =>
      [...entries].find(([each]) => each.toLowerCase() === name.slice(0, -3).toLowerCase() + other)?.[1];
    if (read) layers.set(name, (encoding = 'utf-8') => read(contents, encoding));
    else if (extensionOf(name) === 'shp') layers.set(name, (encoding) => readShapefile(part, encoding));
  }
  if (layers.size === 0) throw new Error('The zip file holds no shapefile, KML, GeoJSON, GPX or CSV.');
  return layers;
}
