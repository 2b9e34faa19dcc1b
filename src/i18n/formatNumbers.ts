import { MINUTES_PER_DAY } from '../domain/hours/schedule';
import { toKoreanTime, type EpochMs } from '../domain/time/koreanTime';

/** "2,000". */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "0.9", "12" or "1,204": one decimal place below 10, and none from there. */
export function formatKm(km: number): string {
  if (km > 0 && km < 9.95) return km.toFixed(1);
  return formatCount(Math.round(km));
}

/** "400 m" or "1.2 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000 ? `${roundedM} m` : `${formatKm(distanceM / 1000)} km`;
}

/** "17:48", in Korean time, to the nearest minute. */
export function formatClockTime(at: EpochMs): string {
  return toKoreanTime(at).add(30, 'second').format('HH:mm');
}

/** "3:05". */
export function formatHours(durationMin: number): string {
  return `${Math.floor(durationMin / 60)}:${String(durationMin % 60).padStart(2, '0')}`;
}

/** "09:30". Midnight at the end of the day is "24:00", and later minutes are the next day's. */
export function formatMinuteOfDay(minute: number): string {
  return formatHours(minute > MINUTES_PER_DAY ? minute - MINUTES_PER_DAY : minute).padStart(5, '0');
}
