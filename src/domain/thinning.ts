import { eastScaleAt } from './geo';
import { mapInSlices, type Progress } from './progress';
import { isPoints, linesOf, type Shape } from './shapes';

const METRES_PER_DEGREE = 111_320;
/** A long line is thinned in pieces, which bounds the method's worst case. */
const PIECE = 500;

/** Douglas and Peucker's method. A ring too small to survive it stays as it is. */
function thinLine(line: number[][], toleranceM: number): number[][] {
  const squeeze = eastScaleAt(line[0]?.[1] ?? 0);
  const xs = line.map((pair) => (pair[0] ?? 0) * squeeze * METRES_PER_DEGREE);
  const ys = line.map((pair) => (pair[1] ?? 0) * METRES_PER_DEGREE);
  const kept = new Set([0, line.length - 1]);
  const spans: [number, number][] = [[0, line.length - 1]];
  for (const [first, last] of spans) {
    const [x0 = 0, y0 = 0, x1 = 0, y1 = 0] = [xs[first], ys[first], xs[last], ys[last]];
    const [dx, dy] = [x1 - x0, y1 - y0];
    let [furthest, worst] = [0, toleranceM ** 2];
    for (let at = first + 1; at < last; at++) {
      const x = (xs[at] ?? 0) - x0;
      const y = (ys[at] ?? 0) - y0;
      const along = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
      const away = (x - along * dx) ** 2 + (y - along * dy) ** 2;
      if (away <= worst) continue;
      furthest = at;
      worst = away;
    }
    if (!furthest) continue;
    kept.add(furthest);
    spans.push([first, furthest], [furthest, last]);
  }
  const isRing = String(line[0]) === String(line.at(-1));
  return isRing && kept.size < 4 ? line : line.filter((_, at) => kept.has(at));
}

function piecesOf(line: number[][]): number[][][] {
  return Array.from({ length: Math.ceil((line.length - 1) / PIECE) }, (_, at) =>
    line.slice(at * PIECE, (at + 1) * PIECE + 1),
  );
}

/** Drops, in place, the corners that move no line or outline by more than the tolerance. */
export async function thin(shapes: readonly Shape[], toleranceM: number, progress?: Progress): Promise<void> {
  const lines = shapes.filter((shape) => !isPoints(shape)).flatMap(linesOf);
  const pieces = lines.flatMap((line) => piecesOf(line).map((piece) => ({ line, piece })));
  for (const line of lines) line.length = 1;
  await mapInSlices(
    pieces,
    ({ line, piece }) => line.push(...thinLine(piece, toleranceM).slice(1)),
    progress,
  );
}
