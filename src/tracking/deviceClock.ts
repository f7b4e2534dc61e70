import { FRESH_MS, type Fix } from '../domain/track';

/** A track tolerates this much at each end. */
const HARMLESS_MS = FRESH_MS / 2;
const JITTER_MS = 2000;
const STEADY_MS = 5000;

/**
 * Gives the function that puts a batch of fixes, in time order, on the device's clock. Android times them by
 * satellite, so on a phone whose clock is wrong they would fall outside their survey.
 */
export function onDeviceClock(): (batch: readonly Fix[], nowMs: number) => Fix[] {
  let errorMs = 0;
  let steady = { lagMs: 0, since: 0 };
  return (batch, nowMs) => {
    const newestAt = batch.at(-1)?.at ?? nowMs;
    const lagMs = nowMs - newestAt;
    if (Math.abs(lagMs - steady.lagMs) > JITTER_MS) steady = { lagMs, since: newestAt };
    // No fix comes from the future. An old one may only be late, unless fix after fix is equally old.
    if (lagMs < errorMs - JITTER_MS || newestAt - steady.since >= STEADY_MS) errorMs = steady.lagMs;
    if (Math.abs(lagMs) < HARMLESS_MS) errorMs = 0;
    return batch.map((fix) => ({ ...fix, at: fix.at + errorMs }));
  };
}
