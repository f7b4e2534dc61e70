import { inkOf, markLayer, TRUE_RADIUS, type MapLayer, type SourceId } from './styling';

const ROTOR_ZOOM = 13;
/** Smaller from afar, where a whole wind farm must fit a phone. */
const LANDMARK_SIZE = ['interpolate', ['linear'], ['zoom'], 10, 0.12, 13, 0.28];

/** Each kind has its own dash or weight as well as its colour. */
export function siteLayers(dark: boolean): MapLayer[] {
  const green = dark ? '#7fd6a6' : '#175c3c';
  const grey = dark ? '#aab7af' : '#4d5a53';
  const line = (
    source: SourceId,
    kind: string,
    colour: string,
    width: number,
    dash?: number[],
  ): MapLayer => ({
    id: `${kind}-line`,
    source,
    type: 'line',
    filter: ['==', ['get', 'kind'], kind],
    paint: { 'line-color': colour, 'line-width': width, ...(dash && { 'line-dasharray': dash }) },
  });
  const landmarks = markLayer('landmarks', 'site', ['get', 'kind'], ['has', 'id']);
  return [
    {
      id: 'viewshed',
      source: 'outlines',
      type: 'fill',
      filter: ['==', ['get', 'kind'], 'viewshed'],
      paint: { 'fill-color': green, 'fill-opacity': 0.12 },
    },
    line('outlines', 'viewshed', green, 1.5, [3, 2]),
    line('outlines', 'coverage', grey, 1, [6, 4]),
    line('site', 'analysis', dark ? '#e8c35a' : '#8a6400', 2, [1, 1.5]),
    line('site', 'other', grey, 1.5),
    line('site', 'boundary', dark ? '#ff8a80' : '#b3261e', 2.5),
    line('site', 'route', inkOf(dark), 2, [2, 2]),
    {
      id: 'layer-points',
      source: 'site',
      type: 'circle',
      filter: ['all', ['==', ['geometry-type'], 'Point'], ['!', ['has', 'id']]],
      paint: {
        'circle-color': grey,
        'circle-radius': 4.5,
        'circle-stroke-color': '#ffffff',
        'circle-stroke-width': 1.5,
      },
    },
    {
      id: 'rotors',
      source: 'site',
      type: 'circle',
      minzoom: ROTOR_ZOOM,
      filter: ['has', 'radiusPx'],
      paint: {
        'circle-radius': TRUE_RADIUS,
        'circle-color': inkOf(dark),
        'circle-opacity': 0.08,
        'circle-stroke-color': inkOf(dark),
        'circle-stroke-width': 1,
      },
    },
    { ...landmarks, layout: { ...landmarks.layout, 'icon-size': LANDMARK_SIZE } } as MapLayer,
  ];
}
