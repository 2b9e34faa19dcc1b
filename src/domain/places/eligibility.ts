import { getOpeningStatus, hasOpeningInfo } from '../hours/openingStatus';
import {
  DAY_MS,
  type EpochMs,
  getKoreanDate,
  getKoreanMidnight,
  MINUTE_MS,
} from '../time/koreanTime';
import { isMarketDay } from './marketDays';
import { type Category, getCategory, type Place, type Reason } from './place';

const SUNSET_WINDOW_MS = 40 * MINUTE_MS;

/** Tells whether `place` has a reason at some times, and so can outrank an ordinary place. */
export function isTimeLimited(place: Place): boolean {
  return hasSunsetView(place) || isPeriodicMarket(place) || place.source === 'festival';
}

/** Returns why `place` is only possible for someone who arrives at `at`, if it is. */
export function getReason(place: Place, at: EpochMs, sunset: EpochMs): Reason | null {
  if (place.source === 'festival') return getFestivalReason(place, at);
  if (isPeriodicMarket(place)) return getMarketReason(place, at);
  if (hasSunsetView(place) && sunset - SUNSET_WINDOW_MS <= at && at <= sunset) {
    return { kind: 'sunset', minutesToSunset: getMinutesToSunset(at, sunset) };
  }
  return null;
}

export function getMinutesToSunset(at: EpochMs, sunset: EpochMs): number {
  return Math.round((sunset - at) / MINUTE_MS);
}

/** Tells whether `place` may be announced to someone who arrives at `at`. */
export function isEligible(
  place: Place,
  at: EpochMs,
  sunset: EpochMs,
  enabledCategories: readonly Category[],
): boolean {
  if (place.photoUrl.trim() === '') return false;
  const reason = getReason(place, at, sunset);
  const isOrdinaryNow =
    place.source === 'tourism' && place.hasSunsetView ? at < sunset : !isTimeLimited(place);
  return (
    (reason !== null || isOrdinaryNow) &&
    enabledCategories.includes(getCategory(place, reason)) &&
    hasOpeningInfo(place) &&
    getOpeningStatus(place, at) !== 'closed'
  );
}

function hasSunsetView(place: Place): boolean {
  return place.source === 'viewpoint' || (place.source === 'tourism' && !!place.hasSunsetView);
}

function isPeriodicMarket({ source, marketDays }: Place): boolean {
  return source === 'market' && marketDays !== undefined && marketDays.length > 0;
}

function getMarketReason({ marketDays = [] }: Place, at: EpochMs): Reason | null {
  const dayOfMonth = Number(getKoreanDate(at).slice(-2));
  return isMarketDay(marketDays, dayOfMonth) ? { kind: 'marketDay' } : null;
}

function getFestivalReason({ festivalStart, festivalEnd }: Place, at: EpochMs): Reason | null {
  const today = getKoreanDate(at);
  if (!festivalStart || !festivalEnd || today < festivalStart || festivalEnd < today) return null;

  const daysToEnd = (getKoreanMidnight(festivalEnd) - getKoreanMidnight(today)) / DAY_MS;
  // A date with no time parses as midnight UTC.
  const weekday = new Date(today).getUTCDay();
  const daysToSunday = (7 - weekday) % 7;
  if (daysToEnd > daysToSunday) return null;
  return {
    kind: 'festivalEnding',
    endWeekday: (weekday + daysToEnd) % 7,
    endsToday: daysToEnd === 0,
  };
}
