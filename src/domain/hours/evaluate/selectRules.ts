import type { DayPattern, HoursRule } from '../schedule';
import type { CalendarDay } from './calendarDay';
import { type Match, weakenMatch } from './match';
import { matchFilter, matchPattern } from './matchDay';

interface Candidate {
  rule: HoursRule;
  match: Match;
  /** The sizes of the sets of seasons and of days by which the rule matches. */
  seasonSize: number;
  daySize: number;
}

export interface RuleSelection {
  /** Each is a possible reading of the text for the day. */
  rules: HoursRule[];
  /** One of `rules` holds for certain. */
  isExhaustive: boolean;
}

/** Selects the rules of one facility that may hold on `day`; a narrower rule replaces a wider one. */
export function selectRules(rules: HoursRule[], day: CalendarDay): RuleSelection {
  const candidates = rules
    .map((rule) => ({
      rule,
      match: weakenMatch(matchFilter(rule.filter, day), rule.isUncertain),
      seasonSize: measureMatch(rule.filter.seasons, day),
      daySize: measureMatch(rule.filter.days, day),
    }))
    .filter(({ match }) => match !== 'no');
  const selected = candidates.filter(
    (wider) => !candidates.some((other) => replaces(other, wider)),
  );
  // With summer and winter hours, a day in October has one or the other.
  const alternativeCount = selected.filter(({ rule }) => !rule.isUncertain).length;
  return {
    rules: selected.map(({ rule }) => rule),
    isExhaustive: alternativeCount > 1 || selected.some(({ match }) => match === 'yes'),
  };
}

function replaces(narrower: Candidate, wider: Candidate): boolean {
  if (narrower.match !== 'yes' || wider.rule.isUncertain) return false;
  if (narrower.seasonSize === wider.seasonSize && narrower.daySize === wider.daySize) {
    return wider.rule.isAlwaysOpen && !narrower.rule.isAlwaysOpen;
  }
  return (
    narrower.seasonSize <= wider.seasonSize &&
    narrower.daySize <= wider.daySize &&
    !startsAfterClosing(narrower.rule, wider.rule)
  );
}

/** "토요일 18:00~21:00" after "10:00~18:00" may be extra hours instead of Saturday's only ones. */
function startsAfterClosing(rule: HoursRule, other: HoursRule): boolean {
  const start = rule.spans[0]?.start;
  const end = other.spans.at(-1)?.end;
  return end?.anchor === 'midnight' && start !== undefined && start.minute >= end.minute;
}

function measureMatch(patterns: DayPattern[], day: CalendarDay): number {
  const matching = patterns.filter((pattern) => matchPattern(pattern, day) !== 'no');
  return Math.min(...matching.map(estimateDaysPerYear));
}

/** Only the order of the results matters. */
function estimateDaysPerYear(pattern: DayPattern): number {
  switch (pattern.kind) {
    case 'lunarHoliday':
    case 'namedHoliday':
      return 1;
    case 'nthWeekdays':
    case 'dayOfMonth':
      return 12;
    case 'holiday':
    case 'workdayHoliday':
    case 'dayAfterHoliday':
      return 20;
    case 'weekdays':
      return pattern.weekdays.length * 52;
    case 'weekend':
      return 2 * 52;
    case 'workday':
      return 5 * 52;
    case 'season':
      return 365;
    case 'dates':
      return 1 + ((toDayOfYear(pattern.to) - toDayOfYear(pattern.from) + 12 * 31) % (12 * 31));
  }
}

function toDayOfYear(date: number): number {
  return (Math.floor(date / 100) % 100) * 31 + (date % 100);
}
