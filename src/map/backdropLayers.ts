import type { Backdrop } from './backdrop';
import type { MapLayer } from './styling';

/** By what a layer's name suggests. Each is light then dark. */
const VECTOR_COLOURS: [RegExp, string, string][] = [
  [/water|river|stream|lake|ocean|sea/i, '#5b9bd0', '#4f83ad'],
  [/wood|forest|land|park|natural|veg/i, '#74a565', '#5a8a55'],
  [/contour|elev/i, '#b08a5a', '#9a7c55'],
  [/./, '#6f7873', '#929c96'],
];

function vectorLayers(name: string, dark: boolean): MapLayer[] {
  const colour = VECTOR_COLOURS.find(([pattern]) => pattern.test(name))?.[dark ? 2 : 1] ?? '#6f7873';
  const of = (shape: string) => ({ id: `tiles-${shape}-${name}`, source: 'tiles', 'source-layer': name });
  return [
    {
      ...of('areas'),
      type: 'fill',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': colour, 'fill-opacity': 0.25 },
    },
    {
      ...of('lines'),
      type: 'line',
      filter: ['!=', ['geometry-type'], 'Point'],
      paint: { 'line-color': colour, 'line-width': 1.25 },
    },
    {
      ...of('points'),
      type: 'circle',
      filter: ['==', ['geometry-type'], 'Point'],
      paint: { 'circle-color': colour, 'circle-radius': 3.5 },
    },
  ];
}

export function backdropLayers(backdrop: Backdrop, dark: boolean): MapLayer[] {
  const paint = {
    'raster-brightness-max': dark ? 0.45 : 1,
    'raster-saturation': -0.3,
    'raster-fade-duration': 0,
  };
  return (
    backdrop.vectorLayers?.flatMap((name) => vectorLayers(name, dark)) ?? [
      { id: 'tiles', source: 'tiles', type: 'raster', paint },
    ]
  );
}
