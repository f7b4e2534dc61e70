import { box, outline, words, type Mark } from '../../analysis/present/figure';
import type { Position } from '../../domain/geo';
import { fit, metresPerPixel, project, unproject, worldPx } from '../../domain/mercator';
import { roundStep } from '../../domain/numbers';
import { PRINT } from './svg';

export type Pixel = [x: number, y: number];

/** A piece of ground on the page, north up. */
export interface Frame {
  width: number;
  height: number;
  metresPerPx: number;
  pixelOf: (position: Position) => Pixel;
  positionAt: (x: number, y: number) => Position;
}

export const GROUND = '#f8f9f5';
const MARGIN_PX = 22;

function cornersOf(groups: readonly (readonly Position[])[]): Position[] {
  const [least, most] = [
    { lat: Infinity, lon: Infinity },
    { lat: -Infinity, lon: -Infinity },
  ];
  function widen({ lat, lon }: Position): void {
    if (lat < least.lat) least.lat = lat;
    if (lon < least.lon) least.lon = lon;
    if (lat > most.lat) most.lat = lat;
    if (lon > most.lon) most.lon = lon;
  }
  for (const group of groups) group.forEach(widen);
  return least.lat <= most.lat ? [least, most] : [];
}

/** Null if there is nothing to show. */
export function frameAround(
  groups: readonly (readonly Position[])[],
  width: number,
  height: number,
): Frame | null {
  const camera = fit(cornersOf(groups), width - 2 * MARGIN_PX, height - 2 * MARGIN_PX);
  if (!camera) return null;
  const scale = worldPx(camera.zoom);
  const [middleX, middleY] = project(camera.centre);
  const [left, top] = [middleX - width / 2 / scale, middleY - height / 2 / scale];
  return {
    width,
    height,
    metresPerPx: metresPerPixel(camera.centre.lat, camera.zoom),
    pixelOf(position) {
      const world = project(position);
      return [(world[0] - left) * scale, (world[1] - top) * scale];
    },
    positionAt: (x, y) => unproject(left + x / scale, top + y / scale),
  };
}

export function smallWords(...given: Parameters<typeof words>): Mark {
  const mark = words(...given);
  return { ...mark, attributes: { ...mark.attributes, fontSize: 10 } };
}

/** Lines of latitude and longitude, by which a reader can find the place. */
export function graticule({ width, height, pixelOf, positionAt }: Frame): Mark[] {
  // The corners are kept for the scale bar and the north arrow.
  const [from, to] = [positionAt(30, height - 44), positionAt(width - 60, 30)];
  function ticks(low: number, high: number, sides: string): { deg: number; label: string }[] {
    const step = roundStep((high - low) / (width > 400 ? 2.5 : 1.5));
    const first = Math.ceil(low / step);
    return Array.from({ length: Math.floor(high / step) - first + 1 }, (_, index) => {
      const deg = (first + index) * step;
      const decimals = Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));
      return { deg, label: `${Math.abs(deg).toFixed(decimals)}° ${sides[Number(deg < 0)]}` };
    });
  }
  const rule = { stroke: '#dfe4dc', strokeWidth: 0.6 };
  return [
    ...ticks(from.lon, to.lon, 'EW').flatMap(({ deg, label }) => {
      const [x] = pixelOf({ lat: from.lat, lon: deg });
      return [
        outline(
          [
            [x, 16],
            [x, height],
          ],
          rule,
        ),
        smallWords(label, x, 12, PRINT.muted),
      ];
    }),
    ...ticks(from.lat, to.lat, 'NS').flatMap(({ deg, label }) => {
      const [, y] = pixelOf({ lat: deg, lon: from.lon });
      return [
        outline(
          [
            [0, y],
            [width, y],
          ],
          rule,
        ),
        smallWords(label, 4, y - 3, PRINT.muted, 'start'),
      ];
    }),
  ];
}

export function scaleBar({ width, height, metresPerPx }: Frame): Mark[] {
  const lengthM = roundStep((metresPerPx * width) / 4);
  const [left, top, length] = [12, height - 17, lengthM / metresPerPx];
  return [
    box(4, top - 7, length + 50, 19, GROUND, { fillOpacity: 0.85 }),
    box(left, top, length, 5, '#fff', { stroke: PRINT.ink, strokeWidth: 0.8 }),
    box(left, top, length / 2, 5, PRINT.ink),
    smallWords(
      lengthM < 1000 ? `${lengthM} m` : `${lengthM / 1000} km`,
      left + length + 6,
      top + 6,
      PRINT.ink,
      'start',
    ),
  ];
}

export function northArrow({ width }: Frame): Mark[] {
  const x = width - 18;
  return [
    smallWords('N', x, 17, PRINT.ink),
    outline(
      [
        [x, 21],
        [x + 6, 42],
        [x, 37],
        [x - 6, 42],
      ],
      { fill: PRINT.ink },
    ),
  ];
}
