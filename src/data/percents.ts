const EVERY_MS = 250;

/** An `onProgress` that shows whole percents a few times a second. More renders would slow the work itself. */
export function percentsTo(show: (percent: number) => void): (share: number) => void {
  let shownAt = -Infinity;
  return (share) => {
    if (performance.now() - shownAt < EVERY_MS) return;
    shownAt = performance.now();
    show(Math.floor(share * 100));
  };
}
