import type { DataDrivenPropertyValueSpecification } from '@maplibre/maplibre-gl-style-spec';

import { NO_ZONE_COLOUR, ZONE_COLOURS } from '../domain/bands';
import type { Backdrop } from './backdrop';
import { backdropLayers } from './backdropLayers';
import { siteLayers } from './siteLayers';
import { inkOf, markLayer, TRUE_RADIUS, type MapLayer, type SourceId } from './styling';

const POSITION_BLUE = '#1a73e8';
const SKETCH_GREY = '#76827b';
const ROUNDED = { 'line-cap': 'round', 'line-join': 'round' } as const;
/** Takes a fraction of the triangles, and looks the same on a thin line. */
const PLAIN = { 'line-cap': 'butt', 'line-join': 'miter' } as const;
const RING = { 'circle-stroke-color': '#ffffff', 'circle-stroke-width': 2 };
const BY_ZONE: DataDrivenPropertyValueSpecification<string> = [
  'match',
  ['get', 'zone'],
  'below',
  ZONE_COLOURS.below,
  'rotor',
  ZONE_COLOURS.rotor,
  'above',
  ZONE_COLOURS.above,
  NO_ZONE_COLOUR,
];

/** On a crowded map, birds have their full size, arrows and marks only from this zoom. */
const DETAIL_ZOOM = 15;

function size(fullPx: number, farPx: number, crowded: boolean): DataDrivenPropertyValueSpecification<number> {
  return crowded
    ? ['interpolate', ['exponential', 2], ['zoom'], DETAIL_ZOOM - 4, farPx, DETAIL_ZOOM, fullPx]
    : fullPx;
}

const detail = (layer: MapLayer, crowded: boolean): MapLayer => ({
  ...layer,
  minzoom: crowded ? DETAIL_ZOOM : 0,
});

function trackLayer(source: SourceId, dark: boolean): MapLayer {
  const paint = { 'line-color': inkOf(dark), 'line-width': 3.5 };
  return {
    id: source,
    source,
    type: 'line',
    layout: ROUNDED,
    paint: { ...paint, 'line-opacity': ['case', ['get', 'rough'], 0.3, 1] },
  };
}

function flightLayers(source: SourceId, crowded: boolean): MapLayer[] {
  const line = { source, type: 'line', layout: ROUNDED } as const;
  const heads = markLayer(
    `${source}-heads`,
    source,
    ['concat', 'head-', ['get', 'zone']],
    ['has', 'directionDeg'],
    ['get', 'directionDeg'],
  );
  return [
    detail({ ...line, id: `${source}-edge`, paint: { 'line-color': '#ffffff', 'line-width': 5 } }, crowded),
    {
      ...line,
      id: source,
      layout: crowded ? PLAIN : ROUNDED,
      paint: { 'line-color': BY_ZONE, 'line-width': size(3, 0.75, crowded) },
    },
    detail(heads, crowded),
  ];
}

function pointLayers(crowded: boolean): MapLayer[] {
  const arrows = markLayer(
    'arrows',
    'points',
    ['concat', 'arrow-', ['get', 'zone']],
    ['has', 'directionDeg'],
    ['get', 'directionDeg'],
  );
  const sizes = { 'circle-radius': size(8, 2, crowded), 'circle-stroke-width': size(2, 0.25, crowded) };
  return [
    detail(arrows, crowded),
    { id: 'points', source: 'points', type: 'circle', paint: { ...RING, ...sizes, 'circle-color': BY_ZONE } },
    // Colour is never the only signal: each zone has its mark too.
    detail(markLayer('zones', 'points', ['get', 'zone'], ['!=', ['get', 'zone'], 'none']), crowded),
  ];
}

/** Bottom first. The grid lies under the tiles, so it shows wherever one is missing. */
export function mapLayers(backdrop: Backdrop, dark: boolean, crowded: boolean): MapLayer[] {
  return [
    { id: 'ground', type: 'background', paint: { 'background-color': dark ? '#222725' : '#e4e6e3' } },
    { id: 'grid', source: 'grid', type: 'line', paint: { 'line-color': dark ? '#3a413e' : '#c6cac5' } },
    ...backdropLayers(backdrop, dark),
    ...siteLayers(dark),
    {
      id: 'accuracy',
      source: 'position',
      type: 'circle',
      paint: { 'circle-color': POSITION_BLUE, 'circle-opacity': 0.18, 'circle-radius': TRUE_RADIUS },
    },
    {
      id: 'sketches',
      source: 'sketches',
      type: 'line',
      // Many tracks merge into one patch, which must not hide the birds.
      paint: {
        'line-color': !crowded ? SKETCH_GREY : dark ? '#4d5752' : '#aab3ad',
        'line-width': size(2, 1, crowded),
      },
    },
    ...(['track', 'recent', 'tail'] as const).map((source) => trackLayer(source, dark)),
    ...flightLayers('flights', crowded),
    ...flightLayers('drawing', false),
    {
      id: 'position',
      source: 'position',
      type: 'circle',
      paint: { ...RING, 'circle-color': POSITION_BLUE, 'circle-radius': 6 },
    },
    {
      id: 'selected',
      source: 'selected',
      type: 'circle',
      paint: { 'circle-color': '#ffd84d', 'circle-radius': 16 },
    },
    ...pointLayers(crowded),
  ];
}
