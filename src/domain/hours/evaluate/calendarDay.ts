import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';

import { DAY_MS, getKoreanDate, getKoreanMidnight, type KoreanDate } from '../../time/koreanTime';

export interface CalendarDay {
  date: KoreanDate;
  year: number;
  month: number;
  dayOfMonth: number;
  /** 0 for Sunday to 6 for Saturday. */
  weekday: number;
  /** Null in a year whose public holidays the library does not list. */
  holidayNames: readonly string[] | null;
}

// The package's main entry is asynchronous; its `all` entry exports one table a year, as `y2027`.
const HOLIDAY_TABLES: Partial<Record<string, Partial<Record<KoreanDate, readonly string[]>>>> =
  holidaysByYear;

export function getCalendarDay(date: KoreanDate): CalendarDay {
  const utcDate = new Date(date);
  const year = utcDate.getUTCFullYear();
  const holidays = HOLIDAY_TABLES[`y${year}`];
  return {
    date,
    year,
    month: utcDate.getUTCMonth() + 1,
    dayOfMonth: utcDate.getUTCDate(),
    weekday: utcDate.getUTCDay(),
    holidayNames: holidays ? (holidays[date] ?? []) : null,
  };
}

export function addDays(day: CalendarDay, dayCount: number): CalendarDay {
  return getCalendarDay(getKoreanDate(getKoreanMidnight(day.date) + dayCount * DAY_MS));
}
