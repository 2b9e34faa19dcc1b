import { getBearingDeg, getDistanceM } from '../geo/distance';
import { SECOND_MS } from '../time/koreanTime';
import type { RadarPosition, TimedCoordinate } from './radarState';
import { getReportedSpeedKmh, getSpeedKmh, MIN_DRIVING_SPEED_KMH } from './speed';
import type { LocationFix } from './types';

/** The scatter of a parked car's fixes stays within this multiple of their accuracy. */
const STEP_ACCURACY_FACTOR = 6;
const MIN_STEP_M = 30;
const MAX_STEP_M = 300;
const MAX_DRIVING_STEP_M = 150;
const DEFAULT_ACCURACY_M = 10;

/** After this long with no step, one distant fix is more likely an outlier than a departure. */
const STANDSTILL_MS = 20 * SECOND_MS;

/** A displacement that is too long to be location noise. Only a step moves the car on the road. */
export interface Step {
  from: TimedCoordinate;
  to: TimedCoordinate;
  distanceM: number;
  headingDeg: number;
  /** Derived from the positions. */
  speedKmh: number;
  accuracyM: number;
}

/** Returns the step from `anchor` to `fix`, or null while the car has not clearly moved. */
export function detectStep(
  anchor: TimedCoordinate,
  position: RadarPosition,
  fix: LocationFix,
): Step | null {
  const minStepM = getMinStepM(position, fix);
  const distanceM = getDistanceM(anchor, fix);
  if (distanceM < minStepM) return null;

  const wasStanding = position.at - anchor.at >= STANDSTILL_MS;
  if (wasStanding && !isReportedDriving(fix) && getDistanceM(anchor, position) < minStepM) {
    return null;
  }

  // The time since the anchor can include a stop, so the last two fixes serve when they suffice.
  const speedOrigin = getDistanceM(position, fix) >= minStepM ? position : anchor;
  return {
    from: { lat: anchor.lat, lng: anchor.lng, at: anchor.at },
    to: { lat: fix.lat, lng: fix.lng, at: fix.at },
    distanceM,
    headingDeg: getBearingDeg(anchor, fix),
    speedKmh: getSpeedKmh(getDistanceM(speedOrigin, fix), fix.at - speedOrigin.at),
    accuracyM: fix.accuracyM ?? DEFAULT_ACCURACY_M,
  };
}

export function getMinStepM({ headingDeg }: RadarPosition, fix: LocationFix): number {
  const scatterM = Math.max(
    STEP_ACCURACY_FACTOR * (fix.accuracyM ?? DEFAULT_ACCURACY_M),
    MIN_STEP_M,
  );
  if (!isReportedDriving(fix)) return Math.min(scatterM, MAX_STEP_M);
  // The reported speed rules out a parked car, so the first heading need not wait as long.
  return Math.min(headingDeg === null ? scatterM / 2 : scatterM, MAX_DRIVING_STEP_M);
}

function isReportedDriving(fix: LocationFix): boolean {
  return (getReportedSpeedKmh(fix) ?? 0) >= MIN_DRIVING_SPEED_KMH;
}
