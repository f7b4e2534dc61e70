import { eastScaleAt, type Position } from '../domain/geo';
import type { Area } from '../domain/shapes';

interface Edge {
  x: number;
  y: number;
  endY: number;
  dx: number;
  dy: number;
  west: number;
  east: number;
}

/**
 * Gives the way to find what share of a line's length lies on this ground. The outline's edges are filed in strips
 * of latitude, so a viewshed traced from a raster costs a flight little more than an arc does.
 */
export function clipperFor({ coordinates }: Area): (line: readonly Position[]) => number {
  const edges = coordinates.flat().flatMap((ring) =>
    ring.slice(1).map(([endX = 0, endY = 0], index): Edge => {
      const [x = 0, y = 0] = ring[index] ?? [];
      return { x, y, endY, dx: endX - x, dy: endY - y, west: Math.min(x, endX), east: Math.max(x, endX) };
    }),
  );
  const south = edges.reduce((least, { y }) => Math.min(least, y), 90);
  const north = edges.reduce((most, { y }) => Math.max(most, y), -90);
  const strips = Array.from({ length: 2 + Math.floor(Math.sqrt(edges.length) * 2) }, (): Edge[] => []);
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
    const west = dx > 0 ? lon : lon + dx;
    const east = dx > 0 ? lon + dx : lon;
    const last = stripOf(dy > 0 ? lat + dy : lat);
    for (let strip = stripOf(dy > 0 ? lat : lat + dy); strip <= last; strip++) {
      const near = strips[strip] ?? [];
      // By index, which is faster than an iterator without a JIT.
      for (let index = 0, edge; (edge = near[index]); index++) {
        if (edge.east < west || edge.west > east) continue;
        const cross = dx * edge.dy - dy * edge.dx;
        const alongEdge = ((edge.x - lon) * dy - (edge.y - lat) * dx) / cross;
        if (!(alongEdge >= -1e-9 && alongEdge <= 1 + 1e-9)) continue;
        const along = ((edge.x - lon) * edge.dy - (edge.y - lat) * edge.dx) / cross;
        if (along >= -1e-9 && along <= 1 + 1e-9) found.push(Math.max(0, Math.min(1, along)));
      }
    }
    return found.length > 1 ? found.sort((a, b) => a - b) : found;
  }

  return (line) => {
    let from = line[0];
    if (!from) return 0;
    const eastScale = eastScaleAt(from.lat);
    let length = 0;
    let inside = 0;
    /** Known while the line keeps clear of the outline. */
    let within: boolean | undefined;
    for (const to of line) {
      const dx = to.lon - from.lon;
      const dy = to.lat - from.lat;
      const step = Math.sqrt(dx * dx * eastScale * eastScale + dy * dy);
      if (step === 0) continue;
      const ends = crossings(from, dx, dy);
      within = ends.length > 0 ? undefined : (within ?? holds(to.lon, to.lat));
      if (within) inside += step;
      else if (within === undefined) {
        let start = 0;
        for (const end of [...ends, 1]) {
          const middle = (start + end) / 2;
          if (holds(from.lon + middle * dx, from.lat + middle * dy)) inside += step * (end - start);
          start = end;
        }
      }
      length += step;
      from = to;
    }
    return length > 0 ? Math.min(1, inside / length) : Number(holds(from.lon, from.lat));
  };
}
