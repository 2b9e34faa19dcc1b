import { getDistanceM } from '../geo/distance';
import { type EpochMs, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/koreanTime';
import { MAX_GAP_MS } from '../trips/track';
import type { RadarPosition, RadarState } from './radarState';
import { getReportedSpeedKmh, getTravelDistanceM, MIN_DRIVING_SPEED_KMH } from './speed';
import { detectStep, getMinStepM, type Step } from './step';
import type { LocationFix } from './types';

/** A parked phone can deliver no fixes, so a gap that ends this near is only a stop. */
const STOP_RADIUS_M = 200;

const DISPLAY_SMOOTHING_MS = 3 * SECOND_MS;
/** The cruise speed is smoothed over distance, so that braking for a light weighs little. */
const CRUISE_SMOOTHING_M = 400;
const MAX_SAMPLE_DURATION_MS = 20 * SECOND_MS;
/** The longest wait at a traffic light. */
const CRUISE_HOLD_MS = 3 * MINUTE_MS;
const SPEED_TRUST_MS = 30 * SECOND_MS;
const PARKED_AFTER_MS = MINUTE_MS;
const IDLE_AFTER_MS = 6 * HOUR_MS;

type Motion = Pick<
  RadarState,
  'anchor' | 'cruiseSpeedKmh' | 'speedReportedAt' | 'lastDrivingAt'
> & {
  position: RadarPosition;
};

/** Tells whether the car travelled unobserved for too long to join `fix` to the position. */
export function isAfterLongGap({ position }: RadarState, fix: LocationFix): boolean {
  return (
    position !== null &&
    fix.at - position.at > MAX_GAP_MS &&
    getDistanceM(position, fix) > STOP_RADIUS_M
  );
}

/** Tells whether the user has been parked or walking for the last minute. */
export function isParked({ lastDrivingAt }: RadarState, at: EpochMs): boolean {
  return at - lastDrivingAt >= PARKED_AFTER_MS;
}

/** Tells whether the trip has gone so long without driving that location updates should stop. */
export function isTripIdle({ lastDrivingAt }: RadarState, now: EpochMs): boolean {
  return now - lastDrivingAt >= IDLE_AFTER_MS;
}

/** Updates position, speed and heading. `step` is null until the car has clearly moved. */
export function advanceMotion(
  state: RadarState,
  fix: LocationFix,
): { motion: Motion; step: Step | null } {
  const { position, anchor } = state;
  if (!position || !anchor) return { motion: startMotion(state, fix), step: null };

  const { lat, lng, at } = fix;
  const elapsedMs = at - position.at;
  const step = detectStep(anchor, position, fix);
  const reportedKmh = getReportedSpeedKmh(fix);
  const sampleKmh =
    reportedKmh ??
    step?.speedKmh ??
    (isReportedStop(state, fix) ? 0 : inferSpeedKmh(position, anchor.at, fix));
  const isDriving = sampleKmh >= MIN_DRIVING_SPEED_KMH;
  // Walking to the car gives no heading, and so no lookahead and no card.
  const hasNewHeading = step !== null && (isDriving || position.headingDeg !== null);

  const motion = {
    position: {
      lat,
      lng,
      at,
      speedKmh: smoothSpeed(position.speedKmh, sampleKmh, elapsedMs / DISPLAY_SMOOTHING_MS),
      headingDeg: hasNewHeading ? step.headingDeg : position.headingDeg,
    },
    anchor: step ? { lat, lng, at, isRecorded: true } : anchor,
    cruiseSpeedKmh: getCruiseSpeedKmh(state, sampleKmh, at, elapsedMs),
    speedReportedAt: reportedKmh === null ? state.speedReportedAt : at,
    lastDrivingAt: isDriving ? at : state.lastDrivingAt,
  };
  return { motion, step };
}

function startMotion({ lastDrivingAt }: RadarState, fix: LocationFix): Motion {
  const { lat, lng, at } = fix;
  return {
    position: { lat, lng, at, speedKmh: getReportedSpeedKmh(fix) ?? 0, headingDeg: null },
    anchor: { lat, lng, at, isRecorded: false },
    cruiseSpeedKmh: 0,
    speedReportedAt: null,
    lastDrivingAt,
  };
}

/** A speed of zero is believed from a phone that was reporting real speeds just before. */
function isReportedStop({ speedReportedAt }: RadarState, { speedMps, at }: LocationFix): boolean {
  return speedMps === 0 && speedReportedAt !== null && at - speedReportedAt <= SPEED_TRUST_MS;
}

/** Between steps the car keeps its speed, until that speed would have made two more of them. */
function inferSpeedKmh(position: RadarPosition, lastStepAt: EpochMs, fix: LocationFix): number {
  const expectedM = getTravelDistanceM(position.speedKmh, fix.at - lastStepAt);
  return expectedM > 2 * getMinStepM(position, fix) ? 0 : position.speedKmh;
}

function getCruiseSpeedKmh(
  { cruiseSpeedKmh, lastDrivingAt }: RadarState,
  sampleKmh: number,
  at: EpochMs,
  elapsedMs: number,
): number {
  if (sampleKmh < MIN_DRIVING_SPEED_KMH) {
    return at - lastDrivingAt < CRUISE_HOLD_MS ? cruiseSpeedKmh : 0;
  }
  // One sample after a silent stop or a tunnel says little about the whole interval.
  const sampleM = getTravelDistanceM(sampleKmh, Math.min(elapsedMs, MAX_SAMPLE_DURATION_MS));
  return smoothSpeed(cruiseSpeedKmh, sampleKmh, sampleM / CRUISE_SMOOTHING_M);
}

/** An exponential moving average, which a standstill resets. `weight` is in smoothing constants. */
function smoothSpeed(averageKmh: number, sampleKmh: number, weight: number): number {
  if (averageKmh < MIN_DRIVING_SPEED_KMH || sampleKmh === 0) return sampleKmh;
  return sampleKmh + (averageKmh - sampleKmh) * Math.exp(-weight);
}
