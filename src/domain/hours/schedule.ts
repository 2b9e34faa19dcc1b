/** What the parser produces and the evaluator reads. */

export const MINUTES_PER_DAY = 24 * 60;

export type Season =
  'warm' | 'cold' | 'summer' | 'spring' | 'autumn' | 'semester' | 'vacation' | 'undefined';

export type LunarHoliday = '설날' | '추석';

/** A set of days. Weekdays are 0 for Sunday to 6 for Saturday. */
export type DayPattern = (
  | { kind: 'weekdays'; weekdays: number[] }
  /** `ordinals` count occurrences in the month from 1, and -1 is the last. */
  | { kind: 'nthWeekdays'; weekdays: number[]; ordinals: number[] }
  | { kind: 'workday' | 'weekend' | 'holiday' | 'workdayHoliday' | 'dayAfterHoliday' }
  | { kind: 'namedHoliday'; name: string }
  | { kind: 'lunarHoliday'; name: LunarHoliday; dayOffset: number }
  | { kind: 'dayOfMonth'; day: number }
  /** Inclusive, as MMDD in every year or as YYYYMMDD. An MMDD range may cross New Year. */
  | { kind: 'dates'; from: number; to: number }
  | { kind: 'season'; season: Season }
) & {
  /** The text may or may not mean these days. */
  isUncertain?: boolean;
};

/** Days in any of `seasons` and any of `days`, less `exceptions`. An empty list does not restrict. */
export interface DayFilter {
  seasons: DayPattern[];
  days: DayPattern[];
  exceptions: DayPattern[];
}

/** `minute` minutes after `anchor`, give or take `marginMinutes`. */
export interface TimePoint {
  anchor: 'midnight' | 'sunrise' | 'sunset';
  minute: number;
  marginMinutes: number;
}

export interface TimeSpan {
  start: TimePoint;
  end: TimePoint;
}

/** A time within the opening hours at which visitors are not admitted. */
export type Restriction = { filter: DayFilter } & (
  | { kind: 'break'; span: TimeSpan; isUncertain: boolean }
  | { kind: 'lastEntry'; time: TimePoint }
  | { kind: 'lastEntryBeforeClose'; minutes: number }
);

export interface HoursRule {
  /** Rules of one facility replace each other; rules of different facilities add up. */
  facility: string;
  filter: DayFilter;
  spans: TimeSpan[];
  restrictions: Restriction[];
  /** The text says "always open" instead of giving times. */
  isAlwaysOpen: boolean;
  /** The text may or may not mean that visitors are admitted in `spans`. */
  isUncertain: boolean;
}

/** What a weekly or monthly closure does when it falls on a public holiday. */
export type HolidayPolicy = 'closed' | 'open' | 'nextDay' | 'nextWorkday' | 'unknown';

export interface ClosureRule {
  /** Empty when the rule is for the whole place. */
  facility: string;
  filter: DayFilter;
  holidayPolicy: HolidayPolicy;
  isUncertain: boolean;
}

export interface Schedule {
  hoursRules: HoursRule[];
  closureRules: ClosureRule[];
  /** The closed-day text names closed days or says there are none, so other days are not closed. */
  listsClosedDays: boolean;
}
