import type { Feature, FeatureCollection } from 'geojson';

import { fromLonLat, type Bounds, type Position } from '../domain/geo';
import type { Area, Shape } from '../domain/shapes';
import { extentOf, type Site, type SiteLayer } from '../domain/site';
import { viewshedOf, type VantagePoint } from '../domain/vantagePoint';
import { collection, line, point, trueRadius } from './features';
import type { Scene } from './types';

const shaped = (kind: string, geometry: Shape): Feature => ({
  type: 'Feature',
  properties: { kind },
  geometry,
});

const MAX_NAMED_POINTS = 200;

/** Masts, gates and nests have their names shown; a layer of every tree does not. */
function namedPoints({ id, features }: SiteLayer): Scene['labels'] {
  if (features.length > MAX_NAMED_POINTS) return [];
  return features.flatMap(({ name, shape }, index) =>
    name && shape.type === 'Point' ? { id: `${id}-${index}`, name, ...fromLonLat(shape.coordinates) } : [],
  );
}

export function drawSite(
  site: Site,
  rotorDiameterM: number | null,
  analysisArea: Area | null,
): Omit<Scene, 'backdrop'> {
  const turbines = site.turbines.map((turbine) => {
    const diameterM = turbine.rotorDiameterM ?? rotorDiameterM;
    return point(turbine, {
      id: turbine.id,
      kind: 'turbine',
      ...(diameterM && trueRadius(turbine, diameterM / 2)),
    });
  });
  return {
    site: collection([
      ...site.layers.flatMap(({ kind, features }) => features.map(({ shape }) => shaped(kind, shape))),
      ...(analysisArea ? [shaped('analysis', analysisArea)] : []),
      ...turbines,
      ...site.vantagePoints.map((each) => point(each, { id: each.id, kind: 'vantage' })),
    ]),
    labels: [...site.vantagePoints, ...site.turbines, ...site.layers.flatMap(namedPoints)],
    extent: extentOf(site),
  };
}

export function cornersOf([west, south, east, north]: Bounds): Position[] {
  return [
    { lon: west, lat: south },
    { lon: east, lat: south },
    { lon: east, lat: north },
    { lon: west, lat: north },
    { lon: west, lat: south },
  ];
}

/** Viewsheds, and the edge of a basemap, which would otherwise be lost when zoomed out past its first level. */
export function outlineFeatures(
  views: readonly Pick<VantagePoint, 'lat' | 'lon' | 'viewshed'>[],
  coverage?: Bounds,
): FeatureCollection {
  return collection([
    ...views.map((view) => shaped('viewshed', viewshedOf(view))),
    ...(coverage ? [line(cornersOf(coverage), { kind: 'coverage' })] : []),
  ]);
}
