import { getBearingDeg, getDistanceM } from '../geo/distance';
import { type EpochMs, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/koreanTime';
import type { RadarState, TimedCoordinate } from './radarState';
import {
  getSpeedKmh,
  getTravelDistanceM,
  KMH_PER_MPS,
  MAX_SPEED_KMH,
  MIN_DRIVING_SPEED_KMH,
} from './speed';
import type { LocationFix } from './types';

/** The scatter of a parked car's fixes stays within this multiple of their accuracy. */
const STEP_ACCURACY_FACTOR = 6;
const MIN_STEP_M = 30;
const MAX_STEP_M = 150;
const DEFAULT_ACCURACY_M = 10;

const MAX_GAP_MS = 10 * MINUTE_MS;
/** A parked phone can deliver no fixes, so a gap that ends this near is only a stop. */
const STOP_RADIUS_M = 200;

const DISPLAY_SMOOTHING_MS = 3 * SECOND_MS;
const CRUISE_SMOOTHING_MS = 20 * SECOND_MS;
/** The longest wait at a traffic light. */
const CRUISE_HOLD_MS = 3 * MINUTE_MS;
const PARKED_AFTER_MS = MINUTE_MS;
const IDLE_AFTER_MS = 6 * HOUR_MS;

/** A displacement that is too long to be location noise. */
export interface Step {
  from: TimedCoordinate;
  to: TimedCoordinate;
  distanceM: number;
  headingDeg: number;
  accuracyM: number;
}

type Motion = Pick<RadarState, 'position' | 'anchor' | 'cruiseSpeedKmh' | 'lastDrivingAt'>;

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
  previous: Motion,
  fix: LocationFix,
): { motion: Motion; step: Step | null } {
  const { position, anchor } = previous;
  if (!position || !anchor) return { motion: startMotion(previous, fix), step: null };

  const { lat, lng, at } = fix;
  const reportedKmh = getReportedSpeedKmh(fix);
  const accuracyM = fix.accuracyM ?? DEFAULT_ACCURACY_M;
  const isSettingOff = position.headingDeg === null && (reportedKmh ?? 0) >= MIN_DRIVING_SPEED_KMH;
  // The reported speed rules out a parked car, so the first heading need not wait as long.
  const minStepM = getMinStepM(accuracyM) / (isSettingOff ? 2 : 1);
  const distanceM = getDistanceM(anchor, fix);
  const step =
    distanceM >= minStepM
      ? {
          from: { lat: anchor.lat, lng: anchor.lng, at: anchor.at },
          to: { lat, lng, at },
          distanceM,
          headingDeg: getBearingDeg(anchor, fix),
          accuracyM,
        }
      : null;

  const stepDurationMs = at - anchor.at;
  const isStepOverdue = getTravelDistanceM(position.speedKmh, stepDurationMs) > 2 * minStepM;
  const sampleKmh =
    reportedKmh ??
    (step ? getSpeedKmh(distanceM, stepDurationMs) : isStepOverdue ? 0 : position.speedKmh);
  const isDriving = sampleKmh >= MIN_DRIVING_SPEED_KMH;
  const hasNewHeading = step !== null && (isDriving || position.headingDeg !== null);

  const motion = {
    position: {
      lat,
      lng,
      at,
      speedKmh: smoothSpeed(position.speedKmh, sampleKmh, at - position.at, DISPLAY_SMOOTHING_MS),
      headingDeg: hasNewHeading ? step.headingDeg : position.headingDeg,
    },
    anchor: step ? { lat, lng, at, isRecorded: true } : anchor,
    cruiseSpeedKmh: getCruiseSpeedKmh(previous, sampleKmh, at, at - position.at),
    lastDrivingAt: isDriving ? at : previous.lastDrivingAt,
  };
  return { motion, step };
}

function startMotion({ lastDrivingAt }: Motion, fix: LocationFix): Motion {
  const { lat, lng, at } = fix;
  return {
    position: { lat, lng, at, speedKmh: getReportedSpeedKmh(fix) ?? 0, headingDeg: null },
    anchor: { lat, lng, at, isRecorded: false },
    cruiseSpeedKmh: 0,
    lastDrivingAt,
  };
}

/** Some phones report 0 or -1 when they have no speed, so only a positive one is believed. */
function getReportedSpeedKmh({ speedMps }: LocationFix): number | null {
  const speedKmh = (speedMps ?? 0) * KMH_PER_MPS;
  return speedKmh > 0 && speedKmh <= MAX_SPEED_KMH ? speedKmh : null;
}

function getMinStepM(accuracyM: number): number {
  return Math.min(Math.max(STEP_ACCURACY_FACTOR * accuracyM, MIN_STEP_M), MAX_STEP_M);
}

function getCruiseSpeedKmh(
  { cruiseSpeedKmh, lastDrivingAt }: Motion,
  sampleKmh: number,
  at: EpochMs,
  elapsedMs: number,
): number {
  if (sampleKmh < MIN_DRIVING_SPEED_KMH) {
    return at - lastDrivingAt < CRUISE_HOLD_MS ? cruiseSpeedKmh : 0;
  }
  // One sample after a silent stop or a tunnel says little about the whole interval.
  const sampleDurationMs = Math.min(elapsedMs, CRUISE_SMOOTHING_MS);
  return smoothSpeed(cruiseSpeedKmh, sampleKmh, sampleDurationMs, CRUISE_SMOOTHING_MS);
}

/** An exponential moving average, which starts afresh from a standstill. */
function smoothSpeed(
  averageKmh: number,
  sampleKmh: number,
  elapsedMs: number,
  timeConstantMs: number,
): number {
  if (averageKmh < MIN_DRIVING_SPEED_KMH) return sampleKmh;
  return sampleKmh + (averageKmh - sampleKmh) * Math.exp(-elapsedMs / timeConstantMs);
}
