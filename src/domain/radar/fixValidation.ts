import { getDistanceM } from '../geo/distance';
import { type EpochMs, MINUTE_MS } from '../time/koreanTime';
import type { RadarState, TimedCoordinate } from './radarState';
import { getSpeedKmh, MAX_SPEED_KMH } from './speed';
import type { LocationFix } from './types';

const MAX_ACCURACY_M = 100;
const MAX_CLOCK_LEAD_MS = MINUTE_MS;
const AGREEING_FIX_COUNT = 3;

type FixVerdict =
  | { kind: 'accepted' }
  | { kind: 'dropped' }
  /** The fix is too far from the position; `fixes` are the rejected ones that agree so far. */
  | { kind: 'rejected'; fixes: LocationFix[] }
  /** Enough rejected fixes agree: they are right, and the position was wrong. */
  | { kind: 'relocated'; fixes: LocationFix[] };

export function validateFix(state: RadarState, fix: LocationFix, now: EpochMs): FixVerdict {
  const { position, rejectedFixes } = state;
  if (!isUsableFix(fix, now) || (position && fix.at <= position.at)) return { kind: 'dropped' };
  if (!position || isReachable(position, fix)) return { kind: 'accepted' };

  const lastRejectedFix = rejectedFixes.at(-1);
  if (lastRejectedFix && fix.at <= lastRejectedFix.at) return { kind: 'dropped' };
  const fixes =
    lastRejectedFix && isReachable(lastRejectedFix, fix) ? [...rejectedFixes, fix] : [fix];
  return { kind: fixes.length < AGREEING_FIX_COUNT ? 'rejected' : 'relocated', fixes };
}

/** Each comparison is false for NaN. */
function isUsableFix({ lat, lng, at, accuracyM }: LocationFix, now: EpochMs): boolean {
  return (
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180 &&
    (accuracyM ?? 0) <= MAX_ACCURACY_M &&
    at <= now + MAX_CLOCK_LEAD_MS
  );
}

function isReachable(from: TimedCoordinate, to: TimedCoordinate): boolean {
  return getSpeedKmh(getDistanceM(from, to), to.at - from.at) <= MAX_SPEED_KMH;
}
