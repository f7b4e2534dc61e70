import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { labelsInView } from './labels';
import { mapLayers } from './layers';
import { SOURCE_IDS } from './styling';

const layers = mapLayers({ vectorLayers: ['water'] }, false);

test('the layers make a valid style', () => {
  const sources = Object.fromEntries(SOURCE_IDS.map((id) => [id, { type: 'geojson', data: '' }]));
  expect(
    validateStyleMin({ version: 8, sources: { ...sources, tiles: { type: 'vector' } }, layers }),
  ).toEqual([]);
});

// On iOS a filter passes through NSPredicate, which knows only expressions.
test('no filter is in the legacy form', () => {
  expect(JSON.stringify(layers.map(({ filter }) => filter))).not.toMatch(
    /\$type|"!(has|in)"|"none",|"[=!<>]=?","/,
  );
});

test('a name that would hide another turbine is left out until the map is closer', () => {
  const turbines = [
    { name: 'T1', lat: 56.254, lon: -3.5 },
    { name: 'T2', lat: 56.25, lon: -3.5 },
  ];
  const namesAt = (zoom) => labelsInView(turbines, { centre: turbines[0], zoom }).map(({ name }) => name);
  expect([namesAt(11), namesAt(13)]).toEqual([['T2'], ['T1', 'T2']]);
});
