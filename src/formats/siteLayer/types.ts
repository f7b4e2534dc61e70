import type { Feature, Geometry } from 'geojson';

import type { Shape } from '../../domain/shapes';
import type { Bounds } from '../../domain/geo';
import { fromGrid, WGS84, type Grid, type Unproject } from '../../domain/grids';

const MAX_LAYER_BYTES = 25_000_000;

export interface Frame {
  unproject: Unproject;
  area?: Bounds;
}

export const frameOf = (grid: Grid): Frame => ({ unproject: fromGrid(grid), area: grid.area });

export type RawFeature = Feature<Geometry | null> & { folder?: string };

/** Features in the coordinates of their file. */
export interface RawLayer {
  features: RawFeature[];
  /** Or else why it is not known, in words for the user. */
  frame: Frame | string;
}

export function firstPair(features: readonly RawFeature[]): number[] {
  const shape = features.find((feature) => feature?.geometry)?.geometry as Shape | undefined;
  let part: unknown = shape?.coordinates;
  while (Array.isArray(part) && Array.isArray(part[0])) part = part[0];
  return Array.isArray(part) ? part.slice(0, 2).map(Number) : [];
}

/** For a file that should be in degrees. Many are not: GIS tools write metres under any heading. */
export function inDegrees(features: RawLayer['features']): RawLayer {
  const [x = 0, y = 0] = firstPair(features);
  const frame =
    Math.hypot(x, y) > 1000
      ? 'The file’s coordinates are not degrees, and it does not say which grid they are in.'
      : frameOf(WGS84);
  return { features, frame };
}

export function refuseIfTooLarge(sizeBytes: number): void {
  if (sizeBytes > MAX_LAYER_BYTES)
    throw new Error('The file is over the limit of 25 MB, unpacked, for a layer.');
}

/** A library's own complaint would mean nothing to a surveyor. */
export function orDamaged<T>(what: string, read: () => T): T {
  try {
    return read();
  } catch (cause) {
    throw new Error(`The ${what} is cut short or damaged. Ask for a new copy.`, { cause });
  }
}
