import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { aFix } from '../testing/tracks';
import { NOTHING, trackFeatures } from './features';
import { mapLayers } from './layers';
import { SOURCE_IDS } from './styling';

test('rough steps are faded, and no line crosses a gap', () => {
  const fixes = [aFix(0), aFix(10, 20), aFix(20, 40, 80), aFix(30, 60), aFix(900, 900), aFix(910, 920)].map(
    (fix) => ({ ...fix, period: 1 }),
  );
  expect(
    trackFeatures(fixes).features.map(({ properties, geometry }) => [
      properties.rough,
      geometry.coordinates.length,
    ]),
  ).toEqual([
    [false, 2],
    [true, 3],
    [false, 2],
  ]);
});

test.each([
  ['raster', null, false],
  ['vector', ['water', 'roads'], true],
])('the layers make a valid style over %s tiles', (type, vectorLayers, crowded) => {
  const sources = Object.fromEntries(SOURCE_IDS.map((id) => [id, { type: 'geojson', data: NOTHING }]));
  expect(
    validateStyleMin({
      version: 8,
      sources: { tiles: { type, tiles: ['basemap://hill'] }, ...sources },
      layers: mapLayers({ vectorLayers }, false, crowded),
    }),
  ).toEqual([]);
});
