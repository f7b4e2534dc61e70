import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { aFix } from '../testing/tracks';
import { NOTHING, trackFeatures } from './features';
import { BASE_STYLE, mapLayers, SOURCE_IDS } from './layers';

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

test('the layers make a valid style', () => {
  const sources = Object.fromEntries(SOURCE_IDS.map((id) => [id, { type: 'geojson', data: NOTHING }]));
  expect(
    validateStyleMin({
      ...BASE_STYLE,
      sources: { ...BASE_STYLE.sources, ...sources },
      layers: mapLayers({ dark: false, tiles: true }),
    }),
  ).toEqual([]);
});
