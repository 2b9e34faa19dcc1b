import { toKoreanTime, type EpochMs } from '../domain/time/koreanTime';

/** "0.9", "12" or "1,204": one decimal place below 10, and none from there. */
export function formatKm(km: number): string {
  if (km > 0 && km < 9.95) return km.toFixed(1);
  return String(Math.round(km)).replace(/\B(?=(\d{3})+$)/g, ',');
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

/** "09:30". Midnight at the end of the day is "24:00", and later minutes are the next day's. */
export function formatMinuteOfDay(minute: number): string {
  const hour = Math.floor(minute / 60);
  const parts = [minute > 24 * 60 ? hour - 24 : hour, minute % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
