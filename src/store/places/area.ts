import type { Place } from '../../domain/places/place';
import type { SunTimes } from '../../domain/sun/sunTimes';
import {
  DAY_MS,
  getKoreanDate,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type EpochMs,
} from '../../domain/time/koreanTime';

const MAX_AGE_MS = DAY_MS;
const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const SUN_RETRY_DELAY_MS = HOUR_MS;

export interface CachedArea {
  places: Place[];
  /** Null while the area has never been fetched. */
  fetchedAt: EpochMs | null;
  sunTimes: SunTimes | null;
}

export interface Area extends CachedArea {
  /** A place request has neither answered nor timed out. */
  isLoading: boolean;
  /** Failures and timeouts since the last answer. */
  failureCount: number;
  /** The start of the backoff; null when there is none. */
  failedAt: EpochMs | null;
  sunRequestedAt: EpochMs | null;
}

export function createArea(cachedArea: CachedArea): Area {
  return { ...cachedArea, isLoading: false, failureCount: 0, failedAt: null, sunRequestedAt: null };
}

/** A time in the future is not recent: the clock has been set back since. */
function isRecent(at: EpochMs | null, maxAgeMs: number, now: EpochMs): boolean {
  return at !== null && at <= now && now - at < maxAgeMs;
}

export function arePlacesDue(area: Area, now: EpochMs): boolean {
  const { isLoading, fetchedAt, failureCount, failedAt } = area;
  if (isLoading) return false;
  if (failureCount === 0) return !isRecent(fetchedAt, MAX_AGE_MS, now);
  const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return !isRecent(failedAt, retryDelayMs, now);
}

export function areSunTimesDue({ sunTimes, sunRequestedAt }: Area, now: EpochMs): boolean {
  return (
    sunTimes?.date !== getKoreanDate(now) && !isRecent(sunRequestedAt, SUN_RETRY_DELAY_MS, now)
  );
}
