import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Basemap } from '../domain/basemap';
import type { Settings } from '../domain/settings';
import { tilesOf } from './basemapTiles';

/** The picture of the ground: a file, a tile server, or nothing. */
export interface Backdrop {
  /** Changes whenever the style must. */
  key: string;
  style: StyleSpecification;
  vectorLayers: string[] | null;
  credit: string;
  /** Zoomed out further than this, a basemap has no level to show. */
  fromZoom?: number;
}

const OPENSTREETMAP = {
  address: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  credit: '© OpenStreetMap contributors',
};

/** Inline, so that nothing is fetched for it. */
const styleOf = (tiles?: SourceSpecification): StyleSpecification => ({
  version: 8,
  sources: tiles ? { tiles } : {},
  layers: [],
});

/** A project that shows its own basemap has no online source at all. */
export function backdropOf(
  basemap: Basemap | undefined,
  { onlineTiles, tileAddress, tileCredit }: Pick<Settings, 'onlineTiles' | 'tileAddress' | 'tileCredit'>,
): Backdrop {
  if (basemap) {
    const { id, minZoom, maxZoom, bounds, vectorLayers, attribution } = basemap;
    // With its last level named, the map enlarges that level when zoomed in further.
    const source = { ...tilesOf(basemap), minzoom: minZoom, maxzoom: maxZoom, bounds };
    const style = styleOf(
      vectorLayers ? { type: 'vector', ...source } : { type: 'raster', tileSize: 256, ...source },
    );
    // The map counts levels in tiles of 512 pixels, and rounds to the nearest for a raster.
    return {
      key: id,
      style,
      vectorLayers,
      credit: attribution,
      fromZoom: vectorLayers ? minZoom : minZoom - 1.5,
    };
  }
  if (!onlineTiles) return { key: 'none', style: styleOf(), vectorLayers: [], credit: '' };
  const { address, credit } = tileAddress ? { address: tileAddress, credit: tileCredit } : OPENSTREETMAP;
  return {
    key: address,
    style: styleOf({ type: 'raster', tiles: [address], tileSize: 256, maxzoom: 19 }),
    vectorLayers: null,
    credit,
  };
}
