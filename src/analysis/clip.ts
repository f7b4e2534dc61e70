import type { Position } from '../domain/geo';
import type { Area } from '../domain/shapes';

interface Edge {
  x: number;
  y: number;
  endY: number;
  dx: number;
  dy: number;
}

/**
 * Gives the way to find what share of a line's length lies on this ground. The outline's edges are filed in strips
 * of latitude, so a viewshed traced from a raster costs a flight little more than an arc does.
 */
export function clipperFor({ coordinates }: Area): (line: readonly Position[]) => number {
  const edges = coordinates.flat().flatMap((ring) =>
    ring.slice(1).map(([endX = 0, endY = 0], index): Edge => {
      const [x = 0, y = 0] = ring[index] ?? [];
      return { x, y, endY, dx: endX - x, dy: endY - y };
    }),
  );
  const south = edges.reduce((least, { y }) => Math.min(least, y), 90);
  const north = edges.reduce((most, { y }) => Math.max(most, y), -90);
  const strips = Array.from({ length: Math.min(1024, edges.length + 1) }, (): Edge[] => []);
  const perDegree = (strips.length - 1) / (north - south || 1);
  const stripOf = (lat: number): number =>
    (((lat < south ? south : lat > north ? north : lat) - south) * perDegree) | 0;
  for (const edge of edges) {
    const [from, to] = [stripOf(edge.y), stripOf(edge.endY)];
    for (let strip = Math.min(from, to); strip <= Math.max(from, to); strip++) strips[strip]?.push(edge);
  }

  function holds(lon: number, lat: number): boolean {
    let inside = false;
    for (const edge of strips[stripOf(lat)] ?? []) {
      if (edge.y > lat !== edge.endY > lat && lon < edge.x + (edge.dx * (lat - edge.y)) / edge.dy)
        inside = !inside;
    }
    return inside;
  }

  /** How far along a step it meets the outline. An edge in several strips repeats, which adds no length. */
  function crossings({ lon, lat }: Position, dx: number, dy: number): number[] {
    const found = [];
    const last = stripOf(dy > 0 ? lat + dy : lat);
    for (let strip = stripOf(dy > 0 ? lat : lat + dy); strip <= last; strip++) {
      for (const edge of strips[strip] ?? []) {
        const cross = dx * edge.dy - dy * edge.dx;
        const alongEdge = ((edge.x - lon) * dy - (edge.y - lat) * dx) / cross;
        if (!(alongEdge >= -1e-9 && alongEdge <= 1 + 1e-9)) continue;
        const along = ((edge.x - lon) * edge.dy - (edge.y - lat) * edge.dx) / cross;
        if (along > 0 && along < 1) found.push(along);
      }
    }
    return found.length > 1 ? found.sort((a, b) => a - b) : found;
  }

  return (line) => {
    let from = line[0];
    if (!from) return 0;
    const eastScale = Math.cos((from.lat * Math.PI) / 180);
    let length = 0;
    let inside = 0;
    for (const to of line) {
      const dx = to.lon - from.lon;
      const dy = to.lat - from.lat;
      const step = Math.sqrt((dx * eastScale) ** 2 + dy * dy);
      if (step === 0) continue;
      const ends = crossings(from, dx, dy);
      ends.push(1);
      let start = 0;
      for (const end of ends) {
        const middle = (start + end) / 2;
        if (holds(from.lon + middle * dx, from.lat + middle * dy)) inside += step * (end - start);
        start = end;
      }
      length += step;
      from = to;
    }
    return length > 0 ? Math.min(1, inside / length) : Number(holds(from.lon, from.lat));
  };
}
