import { watchHeadingAsync } from 'expo-location';

import { trueHeadingDeg } from '../domain/direction';

/** Reports the heading from true north. Returns the way to stop. A phone with no compass reports nothing. */
export function watchHeading(report: (deg: number | null) => void): () => void {
  const watch = watchHeadingAsync(({ trueHeading }) => report(trueHeadingDeg(trueHeading))).catch(() => null);
  return () => void watch.then((subscription) => subscription?.remove());
}
