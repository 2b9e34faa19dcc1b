import { getTimes } from 'suncalc';

import type { Coordinate } from '../geo/types';
import { getKoreanMidnight, HOUR_MS, type KoreanDate } from '../time/koreanTime';
import type { SunTimes } from './sunTimes';

/** Calculates sea-level sunrise and sunset, whatever the device's time zone. */
export function calculateSunTimes(
  date: KoreanDate,
  { lat, lng }: Coordinate,
): Pick<SunTimes, 'sunrise' | 'sunset'> {
  // suncalc answers for the solar day that contains the instant, and noon is farthest from its ends.
  const koreanNoon = new Date(getKoreanMidnight(date) + 12 * HOUR_MS);
  const { sunrise, sunset } = getTimes(koreanNoon, lat, lng);
  if (sunrise === null || sunset === null) {
    throw new RangeError(`No sunrise or sunset exists on date ${date} at lat ${lat}`);
  }
  return { sunrise: sunrise.getTime(), sunset: sunset.getTime() };
}
