import type { Feature, Geometry } from 'geojson';

import { isOnEarth, isWithin } from '../../domain/geo';
import { gridOf } from '../../domain/grids';
import { roundTo } from '../../domain/numbers';
import { mapInSlices } from '../../domain/slices';
import type { Shape } from '../../domain/shapes';
import { namesOf } from './attributes';
import { frameOf, GridNeededError, type Frame, type RawLayer } from './types';

export interface Placing {
  /** For a file that does not say which grid it uses. */
  epsg?: number;
  /** Reads each pair the other way round. */
  swap?: boolean;
}

export interface PlacedLayer {
  features: Feature<Shape>[];
  /** Rows and features that had no position. */
  skippedCount: number;
}

export class OffGridError extends Error {}

/** The fewest members of each level of a shape's coordinates, outermost first. */
const LEVELS: Record<Shape['type'], number[]> = {
  Point: [],
  MultiPoint: [1],
  LineString: [2],
  MultiLineString: [1, 2],
  Polygon: [1, 4],
  MultiPolygon: [1, 1, 4],
};

const malformed = (): Error => new Error('The file has a shape whose coordinates are damaged or missing.');

function shapesOf(geometry: Geometry | null | undefined): Shape[] {
  if (!geometry) return [];
  if (geometry.type === 'GeometryCollection' && Array.isArray(geometry.geometries))
    return geometry.geometries.flatMap(shapesOf);
  if (!Object.hasOwn(LEVELS, geometry.type) || !('coordinates' in geometry)) throw malformed();
  return geometry.coordinates?.length === 0 ? [] : [geometry];
}

function convert(part: unknown, [fewest, ...inner]: number[], move: (pair: number[]) => number[]): unknown {
  if (!Array.isArray(part)) throw malformed();
  if (fewest === undefined) {
    if (!Number.isFinite(part[0]) || !Number.isFinite(part[1])) throw malformed();
    return move(part as number[]);
  }
  const members = part.map((member) => convert(member, inner, move));
  const isRing = fewest === 4;
  if (isRing && String(members[0]) !== String(members.at(-1))) members.push(members[0]);
  if (members.length < fewest) throw malformed();
  return members;
}

function frameFor({ frame }: RawLayer, epsg: number | undefined): Frame {
  if (typeof frame !== 'string') return frame;
  if (epsg === undefined) throw new GridNeededError(`${frame} Choose the grid.`);
  const grid = gridOf(epsg);
  if (!grid) throw new GridNeededError(`EPSG:${epsg} is not a grid that the app can convert.`);
  return frameOf(grid);
}

/** Converts to WGS84, to the centimetre, and gives every feature a `name`. */
export async function placeLayer(raw: RawLayer, { epsg, swap }: Placing): Promise<PlacedLayer> {
  if (raw.features.length === 0) throw new Error('The file has no features.');
  const { unproject, area } = frameFor(raw, epsg);

  function move([x = 0, y = 0]: number[]): number[] {
    const position = unproject(swap ? [y, x] : [x, y]);
    if (isOnEarth(position) && (!area || isWithin(position, area)))
      return [roundTo(position.lon, 7), roundTo(position.lat, 7)];
    throw new OffGridError(
      `The position ${x}, ${y} lies outside its grid. The grid may be wrong, or the coordinates swapped.`,
    );
  }

  const groups = await mapInSlices(raw.features, (feature) =>
    shapesOf(feature?.geometry).map(({ type, coordinates }): Feature<Shape> => ({
      type: 'Feature',
      properties: typeof feature.properties === 'object' ? feature.properties : {},
      geometry: { type, coordinates: convert(coordinates, LEVELS[type], move) } as Shape,
    })),
  );
  const features = groups.flat();
  if (features.length === 0) throw new Error('The file has no features with a position.');
  const names = namesOf(features);
  return {
    features: features.map((feature, index) => ({
      ...feature,
      properties: { ...feature.properties, name: names[index] },
    })),
    skippedCount: groups.filter((group) => group.length === 0).length,
  };
}
