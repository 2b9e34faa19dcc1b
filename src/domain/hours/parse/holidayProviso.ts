import type { ClosureRule, DayPattern, HolidayPolicy } from '../schedule';
import { getPatterns } from './dayFilter';
import { hasToken, type Token } from './token';

/** "월요일이 공휴일인 경우 다음날 휴관" */
export function isHolidayProviso(tokens: Token[]): boolean {
  const namesHoliday = getPatterns(tokens).some(({ kind }) => kind === 'holiday');
  return namesHoliday && hasToken(tokens, 'condition', 'nextDay', 'nextWorkday');
}

/** Sets the holiday policy of those of the weekly or monthly `rules` that the proviso is about. */
export function applyHolidayProviso(tokens: Token[], rules: ClosureRule[]): void {
  const conditionEndIndex = tokens.findIndex(({ kind }) => kind === 'condition') + 1;
  const namedWeekdays = listWeekdays(getPatterns(tokens.slice(0, conditionEndIndex)));
  for (const rule of rules) {
    const closedWeekdays = listWeekdays(rule.filter.days);
    const isNamed = namedWeekdays.some((weekday) => closedWeekdays.includes(weekday));
    if (namedWeekdays.length > 0 && closedWeekdays.length > 0 && !isNamed) continue;
    rule.holidayPolicy = readHolidayPolicy(tokens.slice(conditionEndIndex), closedWeekdays);
  }
}

function readHolidayPolicy(consequence: Token[], closedWeekdays: number[]): HolidayPolicy {
  const namedDays = getPatterns(consequence);
  const namesNextDay =
    namedDays.some(({ kind }) => kind === 'dayAfterHoliday') ||
    listWeekdays(namedDays).some((weekday) => closedWeekdays.includes((weekday + 6) % 7));
  if (hasToken(consequence, 'nextWorkday')) return 'nextWorkday';
  if (hasToken(consequence, 'nextDay') || namesNextDay) return 'nextDay';
  if (namedDays.length > 0 && hasToken(consequence, 'closed')) return 'unknown';
  if (hasToken(consequence, 'open', 'except', 'neverClosed')) return 'open';
  if (hasToken(consequence, 'word')) return 'unknown';
  // "운영" and "개방" are filler words, so "공휴일이면 개방" has an empty consequence.
  return hasToken(consequence, 'closed') ? 'closed' : 'open';
}

function listWeekdays(patterns: DayPattern[]): number[] {
  return patterns.flatMap((pattern) => ('weekdays' in pattern ? pattern.weekdays : []));
}
