import type {
  DataDrivenPropertyValueSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

export type MapLayer = LayerSpecification;

/** The parts that change with each fix, or each stroke of a finger, have small sources of their own. */
export const SOURCE_IDS = [
  'grid',
  'site',
  'outlines',
  'sketches',
  'track',
  'recent',
  'tail',
  'position',
  'flights',
  'drawing',
  'points',
  'selected',
] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

/** How far a source's tiles overlap. With the default of 128, each would hold over twice its own ground. */
export const TILE_BUFFER_PX = 16;

export const PRESSABLE_LAYERS = ['points', 'flights', 'landmarks'];
export const MAX_ZOOM = 20;

/** A size on the ground, from a feature's `radiusPx` at the closest zoom. */
export const TRUE_RADIUS: DataDrivenPropertyValueSpecification<number> = [
  'interpolate',
  ['exponential', 2],
  ['zoom'],
  0,
  0,
  MAX_ZOOM,
  ['get', 'radiusPx'],
];

export const inkOf = (dark: boolean): string => (dark ? '#edf2ed' : '#14201a');

export function markLayer(
  id: string,
  source: SourceId,
  image: unknown,
  filter: unknown,
  rotate: unknown = 0,
): MapLayer {
  const layout = {
    'icon-image': image,
    'icon-rotate': rotate,
    'icon-size': 1 / 3,
    'icon-allow-overlap': true,
    'icon-ignore-placement': true,
  };
  return { id, source, type: 'symbol', filter, layout } as MapLayer;
}
