import { getDistanceM } from '../../domain/geo/distance';
import type { LocationFix } from '../../domain/radar/types';

const MIN_INTERVAL_MS = 5_000;
const MIN_DISTANCE_M = 50;
/** A larger step back in time is a corrected clock, not a late delivery. */
const MAX_DELIVERY_DELAY_MS = 60_000;

function isDue(fix: LocationFix, previousFix: LocationFix): boolean {
  const elapsedMs = fix.at - previousFix.at;
  if (elapsedMs <= 0) return elapsedMs < -MAX_DELIVERY_DELAY_MS;
  return elapsedMs >= MIN_INTERVAL_MS || getDistanceM(previousFix, fix) >= MIN_DISTANCE_M;
}

/**
 * Returns a filter that keeps one fix every 5 s or 50 m. Neither platform can be asked for that:
 * iOS ignores the interval, and Android requires both the interval and the distance.
 */
export function createFixThinner(): (fix: LocationFix) => boolean {
  let previousFix: LocationFix | null = null;
  return (fix) => {
    if (previousFix && !isDue(fix, previousFix)) return false;
    previousFix = fix;
    return true;
  };
}
