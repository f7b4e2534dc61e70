import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { NO_ZONE_COLOUR, ZONE_COLOURS } from '../domain/bands';

export type MapLayer = LayerSpecification;

/** The parts that change with each fix have small sources of their own. */
export const SOURCE_IDS = ['grid', 'track', 'tail', 'position', 'points', 'selected'] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

const TILE_SOURCE = { tiles: ['https://tile.openstreetmap.org/{z}/{x}/{y}.png'], tileSize: 256, maxzoom: 19 };

/** Inline and constant: nothing is fetched for it, and a phone reloads the map if it changes. */
export const BASE_STYLE = {
  version: 8 as const,
  sources: { tiles: { type: 'raster' as const, ...TILE_SOURCE } },
  layers: [],
};

export const MAX_ZOOM = 20;
const POSITION_BLUE = '#1a73e8';

function trackLayer(source: SourceId, dark: boolean): MapLayer {
  return {
    id: source,
    source,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': dark ? '#edf2ed' : '#14201a',
      'line-width': 3.5,
      'line-opacity': ['case', ['get', 'rough'], 0.3, 1],
    },
  };
}

function markLayer(id: string, image: unknown, filter: unknown, rotate: unknown = 0): MapLayer {
  const layout = {
    'icon-image': image,
    'icon-rotate': rotate,
    'icon-size': 1 / 3,
    'icon-allow-overlap': true,
    'icon-ignore-placement': true,
  };
  return { id, source: 'points', type: 'symbol', filter, layout } as MapLayer;
}

/** Bottom first. The grid lies under the tiles, so it shows wherever one is missing. */
export function mapLayers({ dark, tiles }: { dark: boolean; tiles: boolean }): MapLayer[] {
  const ring = { 'circle-stroke-color': '#ffffff', 'circle-stroke-width': 2 };
  return [
    { id: 'ground', type: 'background', paint: { 'background-color': dark ? '#222725' : '#e4e6e3' } },
    { id: 'grid', source: 'grid', type: 'line', paint: { 'line-color': dark ? '#3a413e' : '#c6cac5' } },
    {
      id: 'tiles',
      source: 'tiles',
      type: 'raster',
      layout: { visibility: tiles ? 'visible' : 'none' },
      paint: { 'raster-brightness-max': dark ? 0.45 : 1, 'raster-saturation': -0.3 },
    },
    {
      id: 'accuracy',
      source: 'position',
      type: 'circle',
      paint: {
        'circle-color': POSITION_BLUE,
        'circle-opacity': 0.18,
        'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], 0, 0, MAX_ZOOM, ['get', 'radiusPx']],
      },
    },
    trackLayer('track', dark),
    trackLayer('tail', dark),
    {
      id: 'position',
      source: 'position',
      type: 'circle',
      paint: { ...ring, 'circle-color': POSITION_BLUE, 'circle-radius': 6 },
    },
    {
      id: 'selected',
      source: 'selected',
      type: 'circle',
      paint: { 'circle-color': '#ffd84d', 'circle-radius': 16 },
    },
    markLayer(
      'arrows',
      ['concat', 'arrow-', ['get', 'zone']],
      ['has', 'directionDeg'],
      ['get', 'directionDeg'],
    ),
    {
      id: 'points',
      source: 'points',
      type: 'circle',
      paint: {
        ...ring,
        'circle-radius': 8,
        'circle-color': [
          'match',
          ['get', 'zone'],
          'below',
          ZONE_COLOURS.below,
          'rotor',
          ZONE_COLOURS.rotor,
          'above',
          ZONE_COLOURS.above,
          NO_ZONE_COLOUR,
        ],
      },
    },
    // Colour is never the only signal: each zone has its mark too.
    markLayer('zones', ['get', 'zone'], ['!=', ['get', 'zone'], 'none']),
  ];
}
