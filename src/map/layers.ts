import type { DataDrivenPropertyValueSpecification } from '@maplibre/maplibre-gl-style-spec';

import { NO_ZONE_COLOUR, ZONE_COLOURS } from '../domain/bands';
import type { Backdrop } from './backdrop';
import { backdropLayers } from './backdropLayers';
import { siteLayers } from './siteLayers';
import { inkOf, markLayer, TRUE_RADIUS, type MapLayer, type SourceId } from './styling';

const POSITION_BLUE = '#1a73e8';
const ROUNDED = { 'line-cap': 'round', 'line-join': 'round' } as const;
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

function flightLayers(source: SourceId): MapLayer[] {
  return [
    {
      id: `${source}-edge`,
      source,
      type: 'line',
      layout: ROUNDED,
      paint: { 'line-color': '#ffffff', 'line-width': 5 },
    },
    { id: source, source, type: 'line', layout: ROUNDED, paint: { 'line-color': BY_ZONE, 'line-width': 3 } },
    markLayer(
      `${source}-heads`,
      source,
      ['concat', 'head-', ['get', 'zone']],
      ['has', 'directionDeg'],
      ['get', 'directionDeg'],
    ),
  ];
}

/** Bottom first. The grid lies under the tiles, so it shows wherever one is missing. */
export function mapLayers(backdrop: Backdrop, dark: boolean): MapLayer[] {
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
    trackLayer('track', dark),
    trackLayer('tail', dark),
    ...flightLayers('flights'),
    ...flightLayers('drawing'),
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
    markLayer(
      'arrows',
      'points',
      ['concat', 'arrow-', ['get', 'zone']],
      ['has', 'directionDeg'],
      ['get', 'directionDeg'],
    ),
    {
      id: 'points',
      source: 'points',
      type: 'circle',
      paint: { ...RING, 'circle-radius': 8, 'circle-color': BY_ZONE },
    },
    // Colour is never the only signal: each zone has its mark too.
    markLayer('zones', 'points', ['get', 'zone'], ['!=', ['get', 'zone'], 'none']),
  ];
}
