import type { Feature, GeoJSON, Geometry } from 'geojson';

import { gridOf, WGS84 } from '../../domain/grids';
import { decode } from '../text';
import { frameOf, inDegrees, orDamaged, type RawLayer } from './types';

function frameNamed(crs: unknown): RawLayer['frame'] {
  const { name, code } = (crs as { properties?: { name?: unknown; code?: unknown } }).properties ?? {};
  const named = String(name ?? code ?? 'unnamed');
  // A system with heights names two codes, the horizontal one first.
  const grid = /CRS:?84/i.test(named) ? WGS84 : gridOf(Number(/\d{4,}/.exec(named)?.[0]));
  return grid
    ? frameOf(grid)
    : `The file’s grid, ${named.slice(0, 60)}, is not one that the app can convert.`;
}

export function readGeoJson(bytes: Uint8Array, encoding: string): RawLayer {
  const text = decode(bytes, encoding);
  const json = orDamaged('GeoJSON', () => JSON.parse(text) as GeoJSON | null);
  if (typeof json?.type !== 'string' || String(json.type) === 'Topology')
    throw new Error('The file is JSON, but not GeoJSON.');
  const features: Feature<Geometry | null>[] =
    json.type === 'FeatureCollection'
      ? json.features
      : [json.type === 'Feature' ? json : { type: 'Feature', properties: {}, geometry: json }];
  if (!Array.isArray(features)) throw new Error('The GeoJSON has no list of features.');
  // PostGIS names the system on each geometry. GeoJSON that names none is WGS84 by its standard.
  const crs = [json, features[0], features[0]?.geometry]
    .map((each) => (each as { crs?: unknown })?.crs)
    .find(Boolean);
  return crs ? { features, frame: frameNamed(crs) } : inDegrees(features);
}
