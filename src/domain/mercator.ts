import { boundsAround, type Position } from './geo';

export interface Camera {
  centre: Position;
  zoom: number;
}

const WORLD_PX = 512;
const EQUATOR_M = 40_075_017;
const RADIANS = Math.PI / 180;
const WALKING_ZOOM = 15;

/** From 0 to 1 across the world, with y downwards. */
export function project({ lat, lon }: Position): [x: number, y: number] {
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI)];
}

export function unproject(x: number, y: number): Position {
  return { lon: (x - 0.5) * 360, lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS };
}

export const worldPx = (zoom: number): number => WORLD_PX * 2 ** zoom;

export function metresPerPixel(lat: number, zoom: number): number {
  return (EQUATOR_M * Math.cos(lat * RADIANS)) / worldPx(zoom);
}

/** The camera that shows them all within this many pixels, no closer than suits a walk. */
export function fit(positions: readonly Position[], widthPx: number, heightPx = widthPx): Camera | null {
  if (positions.length === 0) return null;
  const [west, south, east, north] = boundsAround(positions);
  const [left, top] = project({ lon: west, lat: north });
  const [right, bottom] = project({ lon: east, lat: south });
  const zoom = Math.log2(Math.min(widthPx / (right - left), heightPx / (bottom - top)) / WORLD_PX);
  return {
    centre: unproject((left + right) / 2, (top + bottom) / 2),
    zoom: Math.max(0, Math.min(WALKING_ZOOM, zoom)),
  };
}
