import { Compression, PMTiles, TileType } from 'pmtiles';

import type { TileSet } from '../../domain/basemap';
import type { PickedFile } from '../../domain/platform';
import { checkedExtent, damaged, plainCredit, vectorLayersOf } from './metadata';

const DRAWABLE = [TileType.Mvt, TileType.Png, TileType.Jpeg, TileType.Webp];
const MAX_PART_BYTES = 20_000_000;

/** Reads only the header, the root directory and the metadata. */
export async function describePmtiles(file: PickedFile): Promise<TileSet> {
  const archive = new PMTiles({
    getKey: () => file.name,
    async getBytes(offset, length) {
      if (offset > file.sizeBytes || length > MAX_PART_BYTES) throw damaged();
      return { data: (await file.read(offset, length)).slice().buffer };
    },
  });
  const [header, metadata] = await Promise.all([archive.getHeader(), archive.getMetadata()]).catch(
    (error: Error) => {
      throw /compression/i.test(error.message)
        ? new Error('The map file is packed in a way that cannot be read. Use gzip.')
        : damaged(error);
    },
  );
  if (header.tileDataOffset + (header.tileDataLength ?? 0) > file.sizeBytes) throw damaged();
  if (!header.tileDataLength) throw new Error('The map file holds no tiles.');
  if (!DRAWABLE.includes(header.tileType) || header.tileCompression > Compression.Gzip)
    throw new Error(
      'The file’s tiles cannot be drawn. Use PNG, JPEG, WebP or vector tiles, packed with gzip or not at all.',
    );
  return {
    format: 'pmtiles',
    ...checkedExtent(
      [header.minLon, header.minLat, header.maxLon, header.maxLat],
      header.minZoom,
      header.maxZoom,
    ),
    attribution: plainCredit((metadata as { attribution?: unknown } | null)?.attribution),
    vectorLayers: header.tileType === TileType.Mvt ? vectorLayersOf(metadata) : null,
  };
}
