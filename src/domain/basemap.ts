import { z } from 'zod';

import type { Bounds } from './geo';

/** What a tile file says of itself, once checked. */
export interface TileSet {
  format: 'mbtiles' | 'pmtiles';
  minZoom: number;
  maxZoom: number;
  bounds: Bounds;
  attribution: string;
  /** Null for a raster. */
  vectorLayers: string[] | null;
}

export interface Basemap extends TileSet {
  id: string;
  projectId: string;
  name: string;
  /** Relative, and new for each import: the phones' map engine caches by path. */
  filePath: string;
  sizeBytes: number;
  /** At most one of a project's is. */
  shown: boolean;
}

const TILE_ADDRESS = /^(https:\/\/[\w.-]+|http:\/\/(127\.0\.0\.1|localhost))(:\d+)?\/\S*$/;

export const tileServerSchema = z.object({
  tileAddress: z
    .string()
    .trim()
    .refine(
      (address) => !address || TILE_ADDRESS.test(address),
      'The address must start with https:// and a server’s name.',
    )
    .refine(
      (address) => !address || ['{z}', '{x}', '{y}'].every((part) => address.includes(part)),
      'The address must hold {z}, {x} and {y}.',
    ),
  tileCredit: z.string().trim(),
});
