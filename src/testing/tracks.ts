import { positionAt } from '../domain/geo';
import type { Fix } from '../domain/track';
import { T0 } from './fixtures';

/** A fix so many seconds after the start, and so many metres north of it. */
export function aFix(seconds: number, northM = 0, accuracyM = 4): Fix {
  return { at: T0 + seconds * 1000, ...positionAt({ lat: 56.25, lon: -3.5 }, 0, northM), accuracyM };
}
