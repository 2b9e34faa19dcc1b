import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** Milliseconds since the Unix epoch. */
export type EpochMs = number;

/** A Korean calendar date, `YYYY-MM-DD`. */
export type KoreanDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea has no daylight saving time, and the dayjs timezone plugin is unreliable on Hermes.
const KOREAN_OFFSET_MS = 9 * HOUR_MS;

/** Returns a value whose calendar and clock fields are Korean time. Do not read its epoch value. */
export function toKoreanTime(at: EpochMs): Dayjs {
  return dayjs.utc(at + KOREAN_OFFSET_MS);
}

export function getKoreanDate(at: EpochMs): KoreanDate {
  return new Date(at + KOREAN_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns 00:00 Korean time on `date`. */
export function getKoreanMidnight(date: KoreanDate): EpochMs {
  return Date.parse(date) - KOREAN_OFFSET_MS;
}
