import type { FeatureCollection } from 'geojson';

import { layersIn } from './open';
import { placeLayer, type Placing } from './place';

export { turbineSizeOf } from './attributes';
export { layersIn } from './open';
export { OffGridError, placeLayer, type PlacedLayer, type Placing } from './place';
export { GridNeededError, refuseIfTooLarge, type RawLayer } from './types';

/** Every feature of a KML, KMZ, GeoJSON, GPX, CSV or zipped shapefile, in WGS84. */
export async function readSiteLayer(
  fileName: string,
  bytes: Uint8Array,
  options: Placing & { encoding?: string } = {},
): Promise<FeatureCollection> {
  const layers = [];
  for (const read of layersIn(fileName, bytes).values())
    layers.push(await placeLayer(read(options.encoding), options));
  return { type: 'FeatureCollection', features: layers.flatMap(({ features }) => features) };
}
