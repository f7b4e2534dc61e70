import type { Position } from '../domain/geo';
import { project, worldPx, type Camera } from '../domain/mercator';

const MAX_LABELS = 60;
const REACH_PX = 900;
const LETTER_PX = 7.5;
const LINE_PX = 18;

/** Those near the middle of the map that do not run into each other. */
export function labelsInView<Label extends Position & { name: string }>(
  labels: readonly Label[],
  { centre, zoom }: Camera,
): Label[] {
  const [midX, midY] = project(centre);
  const kept: { label: Label; x: number; y: number; halfWidth: number }[] = [];
  for (const label of labels) {
    const [across, down] = project(label);
    const [x, y] = [(across - midX) * worldPx(zoom), (down - midY) * worldPx(zoom)];
    const halfWidth = (Math.min(label.name.length, 18) * LETTER_PX + 6) / 2;
    const clashes = kept.some(
      (other) => Math.abs(other.x - x) < other.halfWidth + halfWidth && Math.abs(other.y - y) < LINE_PX,
    );
    if (Math.hypot(x, y) < REACH_PX && !clashes) kept.push({ label, x, y, halfWidth });
  }
  const nearest = new Set(
    [...kept].sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y)).slice(0, MAX_LABELS),
  );
  return kept.filter((each) => nearest.has(each)).map(({ label }) => label);
}
