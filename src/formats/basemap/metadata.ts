import { z } from 'zod';

import type { Bounds } from '../../domain/geo';

export const damaged = (cause?: unknown): Error =>
  new Error('The map file is cut short or damaged. Copy or export it again.', { cause });

/** Attribution is often HTML. It is only ever shown as text. */
export function plainCredit(html: unknown): string {
  if (typeof html !== 'string') return '';
  return html
    .slice(0, 2000)
    .replace(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
    .replace(/(&nbsp;|\s)+/g, ' ')
    .trim()
    .slice(0, 200);
}

const layersSchema = z.object({ vector_layers: z.array(z.object({ id: z.string() })).min(1) });

export function vectorLayersOf(metadata: unknown): string[] {
  const layers = layersSchema.safeParse(metadata).data?.vector_layers;
  if (!layers)
    throw new Error('The file holds vector tiles but does not list their layers, so it cannot be drawn.');
  return [...new Set(layers.map(({ id }) => id))];
}

const MERCATOR_LAT = 85.0511;

export function checkedExtent(
  bounds: number[],
  minZoom: number,
  maxZoom: number,
): { bounds: Bounds; minZoom: number; maxZoom: number } {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = bounds;
  const sound = west <= east && south <= north && bounds.every((degrees) => Math.abs(degrees) <= 181);
  if (!sound || !(minZoom >= 0 && minZoom <= maxZoom && maxZoom <= 30))
    throw new Error('The map file gives impossible bounds or zoom levels. Export it again.');
  return {
    bounds: [
      Math.max(west, -180),
      Math.max(south, -MERCATOR_LAT),
      Math.min(east, 180),
      Math.min(north, MERCATOR_LAT),
    ],
    minZoom,
    maxZoom,
  };
}
