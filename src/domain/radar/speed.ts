import { HOUR_MS, MINUTE_MS } from '../time/koreanTime';
import type { LocationFix } from './types';

export const KMH_PER_MPS = 3.6;

/** A fix that implies or reports more than this is faulty. */
export const MAX_SPEED_KMH = 200;

/** Below this the user is parked or walking. */
export const MIN_DRIVING_SPEED_KMH = 7;

const MIN_ETA_SPEED_KMH = 30;

/** Some phones report 0 or -1 when they have no speed, so only a positive one is believed. */
export function getReportedSpeedKmh({ speedMps }: LocationFix): number | null {
  const speedKmh = (speedMps ?? 0) * KMH_PER_MPS;
  return speedKmh > 0 && speedKmh <= MAX_SPEED_KMH ? speedKmh : null;
}

export function getSpeedKmh(distanceM: number, durationMs: number): number {
  return distanceM / 1000 / (durationMs / HOUR_MS);
}

export function getTravelDistanceM(speedKmh: number, durationMs: number): number {
  return speedKmh * 1000 * (durationMs / HOUR_MS);
}

/** Returns the distance that one minute of ETA stands for. */
export function getMetresPerEtaMinute(cruiseSpeedKmh: number): number {
  return getTravelDistanceM(Math.max(cruiseSpeedKmh, MIN_ETA_SPEED_KMH), MINUTE_MS);
}
