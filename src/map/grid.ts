import type { FeatureCollection } from 'geojson';

import type { Position } from '../domain/geo';
import { project, unproject, worldPx, type Camera } from '../domain/mercator';
import { collection, line } from './features';

const GRID_PX = 48;
/** Lines each side of the centre: more than one drag can uncover. */
const GRID_REACH = 40;

/** The grid is drawn again only when the map has moved this many squares. */
const GRID_STRIDE = 8;

/** The size of a square, and the one at the grid's middle. */
export function gridAt({ centre, zoom }: Camera): [step: number, x: number, y: number] {
  const step = GRID_PX / worldPx(Math.floor(zoom));
  const [x = 0, y = 0] = project(centre).map((value) => Math.round(value / step / GRID_STRIDE) * GRID_STRIDE);
  return [step, x, y];
}

/** Fixed to the ground, so that moving over it can be seen. */
export function gridFeatures(step: number, x: number, y: number): FeatureCollection {
  const at = (across: number, down: number): Position => unproject((x + across) * step, (y + down) * step);
  const offsets = Array.from({ length: 2 * GRID_REACH + 1 }, (_, index) => index - GRID_REACH);
  return collection(
    offsets.flatMap((n) => [
      line([at(n, -GRID_REACH), at(n, GRID_REACH)]),
      line([at(-GRID_REACH, n), at(GRID_REACH, n)]),
    ]),
  );
}
