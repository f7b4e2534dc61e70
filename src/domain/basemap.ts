import { distanceM, formatRoughly, type Bounds } from './geo';
import { formatBytes } from './numbers';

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

function describeCoverage([west, south, east, north]: Bounds): string {
  if (east - west > 350) return 'The whole world';
  if (east - west > 10)
    return `${formatRoughly({ lat: south, lon: west })} to ${formatRoughly({ lat: north, lon: east })}`;
  const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const spanKm = (edge: object): number =>
    Math.max(1, Math.round((2 * distanceM(middle, { ...middle, ...edge })) / 1000));
  return `${spanKm({ lon: east })} × ${spanKm({ lat: north })} km at ${formatRoughly(middle)}`;
}

export function describeBasemap({
  sizeBytes,
  vectorLayers,
  minZoom,
  maxZoom,
  bounds,
  attribution,
}: Basemap): string {
  const levels = minZoom === maxZoom ? `${minZoom} only` : `${minZoom}–${maxZoom}`;
  return [
    `${formatBytes(sizeBytes)} · ${vectorLayers ? 'vector' : 'raster'} · zoom ${levels}`,
    describeCoverage(bounds),
    attribution,
  ]
    .join('\n')
    .trim();
}
