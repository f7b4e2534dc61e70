import type { FeatureCollection } from 'geojson';

import { layersIn } from './open';
import { placeLayer, type Placing } from './place';

export { turbineSizeOf } from './attributes';
export { layersIn, type LayerSource } from './open';
export { partsOf } from './parts';
export { OffGridError, placeLayer, type PlacedLayer, type Placing } from './place';
export { firstPair, refuseIfTooLarge, type RawLayer } from './types';

/** Every feature of a KML, KMZ, GeoJSON, GPX, CSV or zipped shapefile, in WGS84. */
export async function readSiteLayer(
  fileName: string,
  bytes: Uint8Array,
  options: Placing & { encoding?: string } = {},
): Promise<FeatureCollection> {
  const layers = [];
  for (const read of layersIn(fileName, bytes).values())
    layers.push(await placeLayer(await read(options), options));
  return { type: 'FeatureCollection', features: layers.flatMap(({ features }) => features) };
}
