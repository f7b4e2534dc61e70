import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import type { Feature, GeoJSON, Geometry } from 'geojson';

import { gridOf, WGS84 } from '../../domain/grids';
import { decode } from '../text';
import { frameOf, inDegrees, orDamaged, type RawLayer } from './types';

/** Exporters often use these prefixes without declaring them. */
const xmlns = {
  gx: 'http://www.google.com/kml/ext/2.2',
  atom: 'http://www.w3.org/2005/Atom',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};

const NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;

/** The converter drops a tuple that it cannot read, and reads `12,5,54,6` as 12° E, 5° N. */
function checkTuples(text: string): void {
  for (const tuple of text
    .replace(/\s*,\s*/g, ',')
    .split(/\s+/)
    .filter(Boolean)) {
    const numbers = tuple.replace(/,$/, '').split(',');
    if (numbers.length < 2 || numbers.length > 3 || !numbers.every((number) => NUMBER.test(number)))
      throw new Error(`The KML has coordinates that are not longitude,latitude: “${tuple.slice(0, 40)}”.`);
  }
}

export function readXml(bytes: Uint8Array, encoding: string): RawLayer {
  const text = decode(bytes, encoding).trim();
  if (!/<(\w+:)?(kml|gpx)[\s>]/.test(text.slice(0, 5000)))
    throw new Error('The file holds neither KML nor GPX.');
  const document = orDamaged('file', () =>
    new DOMParser({ xmlns, onError: () => undefined }).parseFromString(text, 'text/xml'),
  );
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    checkTuples(element.textContent ?? '');
    element.textContent = element.textContent?.replace(/\s*,\s*/g, ',') ?? '';
  }
  const convert = document.documentElement?.localName === 'gpx' ? gpx : kml;
  const { features } = orDamaged('file', () => convert(document));
  return inDegrees(features.filter(({ properties }) => properties?.['@geometry-type'] !== 'groundoverlay'));
}

function frameNamed(crs: unknown): RawLayer['frame'] {
  const { name, code } = (crs as { properties?: { name?: unknown; code?: unknown } }).properties ?? {};
  const named = String(name ?? code ?? 'unnamed');
  const grid = /CRS:?84$/i.test(named) ? WGS84 : gridOf(Number(/\d+$/.exec(named)?.[0]));
  return grid
    ? frameOf(grid)
    : `The file’s grid, ${named.slice(0, 60)}, is not one that the app can convert.`;
}

export function readGeoJson(bytes: Uint8Array, encoding: string): RawLayer {
  const text = decode(bytes, encoding);
  const json = orDamaged('GeoJSON', () => JSON.parse(text) as (GeoJSON & { crs?: unknown }) | null);
  if (typeof json?.type !== 'string') throw new Error('The file is JSON, but not GeoJSON.');
  const features: Feature<Geometry | null>[] =
    json.type === 'FeatureCollection'
      ? json.features
      : [json.type === 'Feature' ? json : { type: 'Feature', properties: {}, geometry: json }];
  if (!Array.isArray(features)) throw new Error('The GeoJSON has no list of features.');
  // GeoJSON that names no system is WGS84 by its standard.
  return json.crs ? { features, frame: frameNamed(json.crs) } : inDegrees(features);
}
