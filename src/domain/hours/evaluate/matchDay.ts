import type { DayFilter, DayPattern, LunarHoliday, Season } from '../schedule';
import { addDays, type CalendarDay } from './calendarDay';
import { type Match, matchAll, matchAny, negateMatch, toMatch, weakenMatch } from './match';

const MAX_MONTH_DAY = 12_31;

/** The months that every provider counts in a season, and those that only some do. */
const SEASON_MONTHS: Record<Season, { certain: number[]; possible: number[] }> = {
  warm: { certain: [5, 6, 7, 8, 9], possible: [3, 4, 10, 11] },
  cold: { certain: [12, 1, 2], possible: [10, 11, 3, 4] },
  summer: { certain: [7, 8], possible: [4, 5, 6, 9, 10] },
  spring: { certain: [4], possible: [3, 5, 6] },
  autumn: { certain: [10], possible: [9, 11] },
  semester: { certain: [3, 4, 5, 9, 10, 11], possible: [2, 6, 7, 8, 12] },
  vacation: { certain: [], possible: [12, 1, 2, 6, 7, 8] },
  undefined: { certain: [], possible: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] },
};

const LUNAR_HOLIDAY_MONTHS: Record<LunarHoliday, number[]> = { 설날: [1, 2], 추석: [9, 10] };

export function matchHoliday({ holidayNames }: CalendarDay): Match {
  return holidayNames ? toMatch(holidayNames.length > 0) : 'maybe';
}

export function matchFilter({ seasons, days, exceptions }: DayFilter, day: CalendarDay): Match {
  const matchList = (patterns: DayPattern[]) =>
    matchAny(patterns.map((pattern) => matchPattern(pattern, day)));
  return matchAll([
    seasons.length > 0 ? matchList(seasons) : 'yes',
    days.length > 0 ? matchList(days) : 'yes',
    negateMatch(matchList(exceptions)),
  ]);
}

export function matchPattern(pattern: DayPattern, day: CalendarDay): Match {
  return weakenMatch(matchLiterally(pattern, day), pattern.isUncertain);
}

function matchLiterally(pattern: DayPattern, day: CalendarDay): Match {
  switch (pattern.kind) {
    case 'weekdays':
      return toMatch(pattern.weekdays.includes(day.weekday));
    case 'nthWeekdays':
      return toMatch(pattern.weekdays.includes(day.weekday) && hasOrdinal(day, pattern.ordinals));
    case 'workday':
      return negateMatch(matchWeekend(day));
    case 'weekend':
      return matchWeekend(day);
    case 'holiday':
      return matchHoliday(day);
    case 'workdayHoliday':
      return isWeekend(day) ? 'no' : matchHoliday(day);
    case 'dayAfterHoliday':
      // Providers usually waive this closure on a weekend or on another holiday.
      return weakenMatch(matchHoliday(addDays(day, -1)), matchWeekend(day) !== 'no');
    case 'namedHoliday':
      return day.holidayNames
        ? toMatch(day.holidayNames.some((name) => name.includes(pattern.name)))
        : 'maybe';
    case 'lunarHoliday':
      return matchLunarHoliday(pattern.name, addDays(day, -pattern.dayOffset));
    case 'dayOfMonth':
      return toMatch(day.dayOfMonth === pattern.day);
    case 'dates':
      return toMatch(isInDateRange(day, pattern.from, pattern.to));
    case 'season': {
      const { certain, possible } = SEASON_MONTHS[pattern.season];
      return possible.includes(day.month) ? 'maybe' : toMatch(certain.includes(day.month));
    }
  }
}

function isWeekend({ weekday }: CalendarDay): boolean {
  return weekday === 0 || weekday === 6;
}

/** Some providers count a public holiday with the weekend, and some do not. */
function matchWeekend(day: CalendarDay): Match {
  return isWeekend(day) ? 'yes' : weakenMatch(matchHoliday(day), true);
}

function hasOrdinal(day: CalendarDay, ordinals: number[]): boolean {
  const isLast = addDays(day, 7).month !== day.month;
  return ordinals.includes(Math.ceil(day.dayOfMonth / 7)) || (isLast && ordinals.includes(-1));
}

function matchLunarHoliday(name: LunarHoliday, day: CalendarDay): Match {
  if (day.holidayNames) return toMatch(day.holidayNames.includes(name));
  return LUNAR_HOLIDAY_MONTHS[name].includes(day.month) ? 'maybe' : 'no';
}

function isInDateRange(day: CalendarDay, from: number, to: number): boolean {
  const yearPart = from > MAX_MONTH_DAY ? day.year * 10_000 : 0;
  const date = yearPart + day.month * 100 + day.dayOfMonth;
  return from <= to ? from <= date && date <= to : yearPart === 0 && (from <= date || date <= to);
}
