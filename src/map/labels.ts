import type { Position } from '../domain/geo';
import { project, worldPx, type Camera } from '../domain/mercator';
import { LABEL_DROP_PX } from './types';

const MAX_LABELS = 60;
const REACH_PX = 900;
const LETTER_PX = 7.5;
const LINE_PX = 18;

/** Those near the middle of the map that neither run into each other nor hide another landmark. */
export function labelsInView<Label extends Position & { name: string }>(
  labels: readonly Label[],
  { centre, zoom }: Camera,
): Label[] {
  const [midX, midY] = project(centre);
  const near = labels
    .map((label) => {
      const [across, down] = project(label);
      const [x, y] = [(across - midX) * worldPx(zoom), (down - midY) * worldPx(zoom)];
      return { label, x, y, halfWidth: (Math.min(label.name.length, 18) * LETTER_PX + 6) / 2 };
    })
    .filter(({ x, y }) => Math.hypot(x, y) < REACH_PX);
  const nearest = new Set(
    [...near].sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y)).slice(0, MAX_LABELS),
  );
  const kept: typeof near = [];
  for (const each of near.filter((candidate) => nearest.has(candidate))) {
    const { x, y, halfWidth } = each;
    const clashes = kept.some(
      (other) => Math.abs(other.x - x) < other.halfWidth + halfWidth && Math.abs(other.y - y) < LINE_PX,
    );
    const hides = near.some(
      (other) =>
        Math.abs(other.x - x) < halfWidth &&
        Math.abs(other.y - y - LABEL_DROP_PX - LINE_PX / 2) < LINE_PX / 2,
    );
    if (!clashes && !hides) kept.push(each);
  }
  return kept.map(({ label }) => label);
}
