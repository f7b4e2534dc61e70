import type { Feature, Geometry } from 'geojson';

import { isOnEarth, isWithin } from '../../domain/geo';
import { gridOf } from '../../domain/grids';
import { roundTo } from '../../domain/numbers';
import { mapInSlices, partOf, type Progress } from '../../domain/progress';
import type { Shape } from '../../domain/shapes';
import { parseDecimal } from '../../domain/typedNumber';
import { namesOf } from './attributes';
import { frameOf, type Frame, type RawFeature, type RawLayer } from './types';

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

function toNumber(value: unknown): number {
  const number = typeof value === 'string' ? parseDecimal(value) : value;
  if (!Number.isFinite(number)) throw new RangeError();
  return number as number;
}

/** A checked copy, without heights and with its rings closed. Each of its pairs is added to `pairs` too. */
function copyOf(part: unknown, levels: number[], pairs: number[][], depth = 0): unknown[] {
  if (!Array.isArray(part)) throw new RangeError();
  const fewest = levels[depth];
  if (fewest === undefined) {
    const pair = [toNumber(part[0]), toNumber(part[1])];
    pairs.push(pair);
    return pair;
  }
  const members = part.map((member) => copyOf(member, levels, pairs, depth + 1));
  const isRing = fewest === 4;
  if (isRing && String(members[0]) !== String(members.at(-1))) members.push(copyOf(members[0], [], pairs));
  if (members.length < fewest) throw new RangeError();
  return members;
}

function shapesOf(geometry: Geometry | null | undefined, pairs: number[][]): Shape[] {
  if (!geometry) return [];
  if (geometry.type === 'GeometryCollection')
    return geometry.geometries.flatMap((each) => shapesOf(each, pairs));
  const { type, coordinates } = geometry;
  if (!Object.hasOwn(LEVELS, type)) throw new RangeError();
  return coordinates.length === 0
    ? []
    : [{ type, coordinates: copyOf(coordinates, LEVELS[type], pairs) } as Shape];
}

function frameFor({ frame }: RawLayer, epsg: number | undefined): Frame {
  if (typeof frame !== 'string') return frame;
  if (epsg === undefined) throw new Error(`${frame} Choose the grid.`);
  const grid = gridOf(epsg);
  if (!grid) throw new Error(`EPSG:${epsg} is not a grid that the app can convert.`);
  return frameOf(grid);
}

/** Converts to WGS84, to the centimetre, and gives every feature a `name`. */
export async function placeLayer(
  raw: RawLayer,
  { epsg, swap, ...progress }: Placing & Progress,
): Promise<PlacedLayer> {
  if (raw.features.length === 0) throw new Error('The file has no features.');
  const { unproject, area } = frameFor(raw, epsg);
  const pairs: number[][] = [];

  function check(feature: RawFeature): { feature: RawFeature; shapes: Shape[] } {
    try {
      return { feature, shapes: shapesOf(feature?.geometry, pairs) };
    } catch (cause) {
      throw new Error(
        `Feature ${raw.features.indexOf(feature) + 1} has coordinates that are damaged or missing.`,
        { cause },
      );
    }
  }

  function move(pair: number[]): void {
    const position = unproject(swap ? [...pair].reverse() : pair);
    if (!isOnEarth(position) || (area && !isWithin(position, area)))
      throw new OffGridError(
        `The position ${pair.join(', ')} lies outside its grid. The grid may be wrong, or the coordinates swapped.`,
      );
    pair[0] = roundTo(position.lon, 7);
    pair[1] = roundTo(position.lat, 7);
  }

  const checked = await mapInSlices(raw.features, check, partOf(progress, 0, 0.2));
  const placed = checked.filter(({ shapes }) => shapes.length > 0);
  if (placed.length === 0) throw new Error('The file has no features with a position.');
  // Pair by pair, since one outline can hold nearly all of them.
  await mapInSlices(pairs, move, partOf(progress, 0.2, 1));
  const names = namesOf(placed.map(({ feature }) => feature.properties));
  return {
    features: placed.flatMap(({ feature, shapes }, index) =>
      shapes.map((geometry) => ({
        type: 'Feature',
        properties: { ...feature.properties, name: names[index] },
        geometry,
      })),
    ),
    skippedCount: checked.length - placed.length,
  };
}
