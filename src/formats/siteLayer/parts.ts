import type { Geometry } from 'geojson';

import { groupBy } from '../../domain/collections';
import type { RawFeature, RawLayer } from './types';

const MAX_PARTS = 30;

/** An area that comes with a point for its label is an area. */
function classOf(geometry: Geometry): string {
  const members = geometry.type === 'GeometryCollection' ? [geometry.geometries].flat() : [geometry];
  const types = members.map((member) => member?.type).join();
  return types.includes('Polygon') ? 'Areas' : types.includes('Line') ? 'Lines' : 'Points';
}

/**
 * A developer's one file often holds turbines, masts, tracks and boundary. They are told apart by KML folder, then
 * as points, lines and areas. A file of one kind is a single part, with no name.
 */
export function partsOf(raw: RawLayer): Map<string, RawLayer> {
  const byClass = (some: RawFeature[]) => [...groupBy(some, ({ geometry }) => classOf(geometry as Geometry))];
  const placed = raw.features.filter((feature) => feature?.geometry);
  const folders = [...groupBy(placed, ({ folder }) => String(folder || 'Other'))];
  const byFolder = folders.flatMap(([folder, members]) =>
    byClass(members).map(
      ([name, features], _index, all) =>
        [all.length > 1 ? `${folder} (${name.toLowerCase()})` : folder, features] as const,
    ),
  );
  const parts = folders.length > 1 && byFolder.length <= MAX_PARTS ? byFolder : byClass(placed);
  return new Map(
    parts.length > 1 ? parts.map(([name, features]) => [name, { ...raw, features }]) : [['', raw]],
  );
}
