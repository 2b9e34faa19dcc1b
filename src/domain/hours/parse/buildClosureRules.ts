import type { ClosureRule, DayFilter, DayPattern, HolidayPolicy } from '../schedule';
import { createFilter, EVERY_DAY, getPatterns, isEveryDay } from './dayFilter';
import { type Clause, splitClauses } from './splitClauses';
import { hasToken, isTimeToken, type Token } from './token';

const RECURRING_KINDS: DayPattern['kind'][] = ['weekdays', 'nthWeekdays', 'dayOfMonth'];

/** Builds the rules for the tokenised lines of a closed-day text. */
export function buildClosureRules(lines: Token[][]): ClosureRule[] {
  const rules: ClosureRule[] = [];
  let previousRules: ClosureRule[] = [];
  for (const clause of splitClauses(lines)) {
    const { tokens, kind, facility } = clause;
    const facilityRules = rules.filter((rule) => rule.facility === facility);
    const recurringRules = facilityRules.filter(isRecurring);
    const amendedRules = kind === 'parenthesis' ? previousRules : recurringRules;

    if (isHolidayProviso(tokens)) {
      applyHolidayProviso(
        tokens,
        kind === 'note' || previousRules.some(isRecurring) ? recurringRules : recurringRules,
      );
    } else if (isException(clause)) {
      addExceptions(tokens, amendedRules);
    } else if (kind === 'parenthesis' && isSeasonList(tokens) && previousRules.length > 0) {
      // "매주 월요일(11월~3월)" and "동절기(12월~2월)"
      for (const rule of previousRules)
        rule.filter = { ...rule.filter, seasons: getPatterns(tokens) };
    } else {
      const newRules = createRules(clause);
      rules.push(...newRules);
      if (kind === 'item') previousRules = newRules;
    }
  }
  return rules;
}

function isRecurring({ filter }: ClosureRule): boolean {
  return filter.days.some((pattern) => RECURRING_KINDS.includes(pattern.kind));
}

function isSeasonList(tokens: Token[]): boolean {
  return (
    hasToken(tokens, 'seasons') &&
    tokens.every(({ kind }) => kind === 'seasons' || kind === 'separator')
  );
}

function isHolidayProviso(tokens: Token[]): boolean {
  const patterns = getPatterns(tokens);
  const namesHoliday = patterns.some(
    ({ kind }) => kind === 'holiday' || kind === 'dayAfterHoliday',
  );
  return namesHoliday && hasToken(tokens, 'condition', 'nextDay', 'nextWorkday');
}

function applyHolidayProviso(tokens: Token[], rules: ClosureRule[]): void {
  const holidayPolicy = readHolidayPolicy(tokens);
  for (const rule of rules) {
    rule.holidayPolicy = holidayPolicy;
    // "공휴일이거나 성수기인 경우 정상 운영"
    if (holidayPolicy === 'open')
      addExceptions(
        tokens.filter(({ kind }) => kind === 'seasons'),
        [rule],
      );
  }
}

function readHolidayPolicy(tokens: Token[]): HolidayPolicy {
  const consequence = tokens.slice(tokens.findIndex(({ kind }) => kind === 'condition') + 1);
  const namedDays = getPatterns(consequence);
  if (hasToken(consequence, 'nextWorkday')) return 'nextWorkday';
  if (hasToken(consequence, 'nextDay')) return 'nextDay';
  if (namedDays.some(({ kind }) => kind === 'dayAfterHoliday')) return 'nextDay';
  if (namesFollowingWeekday(tokens)) return 'nextDay';
  if (namedDays.length > 0 && hasToken(consequence, 'closed')) return 'unknown';
  if (hasToken(consequence, 'open', 'except', 'neverClosed')) return 'open';
  // "운영" and "개방" are filler words, so "공휴일이면 개방" has an empty consequence.
  if (consequence.length === 0) return 'open';
  return hasToken(consequence, 'closed') && !hasToken(consequence, 'word') ? 'closed' : 'unknown';
}

/** "월요일이 공휴일인 경우 화요일 휴관" */
function namesFollowingWeekday(tokens: Token[]): boolean {
  const weekdays = getPatterns(tokens).flatMap((pattern) =>
    pattern.kind === 'weekdays' ? [pattern.weekdays] : [],
  );
  const [closedWeekday] = weekdays[0] ?? [];
  return closedWeekday !== undefined && weekdays.at(-1)?.[0] === (closedWeekday + 1) % 7;
}

function isException({ tokens, kind }: Clause): boolean {
  if (!hasToken(tokens, 'days', 'seasons') || hasToken(tokens, 'only')) return false;
  if (kind === 'item') return hasToken(tokens, 'open');
  if (hasToken(tokens, 'closed')) return false;
  return kind === 'note' || hasToken(tokens, 'except', 'open', 'neverClosed', 'varies', 'word');
}

function addExceptions(tokens: Token[], rules: ClosureRule[]): void {
  const isVague = hasToken(tokens, 'varies', 'word');
  for (const rule of rules) {
    // "공휴일(일요일 제외)" says that a Sunday as such is open, not that a holiday on one is.
    const isHolidayRule = rule.filter.days.some(({ kind }) => kind === 'holiday');
    const exceptions = getPatterns(tokens).map((pattern) =>
      isVague || (isHolidayRule && pattern.kind === 'weekdays')
        ? { ...pattern, isUncertain: true }
        : pattern,
    );
    rule.filter = { ...rule.filter, exceptions: [...rule.filter.exceptions, ...exceptions] };
  }
}

function createRules({ tokens, facility, kind }: Clause): ClosureRule[] {
  const createRule = (filter: DayFilter, isUncertain: boolean): ClosureRule[] => [
    { facility, filter, holidayPolicy: 'closed', isUncertain },
  ];
  // Other words may limit the closure to one facility, one part of the day or one condition.
  const isQualified =
    hasToken(tokens, 'word', 'varies', 'condition', 'lodging') || tokens.some(isTimeToken);

  if (hasToken(tokens, 'suspended')) return createRule(EVERY_DAY, isQualified);
  if (hasToken(tokens, 'only')) {
    return createRule(
      { ...EVERY_DAY, exceptions: getPatterns(tokens) },
      isQualified || !hasToken(tokens, 'days', 'seasons'),
    );
  }
  if (hasToken(tokens, 'neverClosed', 'alwaysOpen')) {
    const filter = createFilter(tokens);
    const isPlain = facility !== '' && isEveryDay(filter);
    return isPlain ? createRule({ ...EVERY_DAY, exceptions: [ALL_WEEKDAYS] }, false) : [];
  }

  const filter = createFilter(tokens);
  if (isEveryDay(filter)) {
    // "개장 기간 외" closes the place on days that the text does not give.
    const closesUnknownDays =
      kind === 'item' && hasToken(tokens, 'except') && !hasToken(tokens.slice(0, 1), 'except');
    return closesUnknownDays ? createRule(EVERY_DAY, true) : [];
  }
  // "하계 휴무" is a few days of the summer, whereas "동절기 휴무" is the whole winter.
  const isPartOfSeason =
    filter.days.length === 0 &&
    filter.seasons.some((pattern) => pattern.kind === 'season' && pattern.season !== 'cold');
  const exceptions = filter.days.some(({ kind }) => kind === 'holiday')
    ? filter.exceptions.map((pattern) => ({ ...pattern, isUncertain: pattern.kind === 'weekdays' }))
    : filter.exceptions;
  return createRule({ ...filter, exceptions }, isQualified || isPartOfSeason);
}

const ALL_WEEKDAYS: DayPattern = { kind: 'weekdays', weekdays: [0, 1, 2, 3, 4, 5, 6] };
