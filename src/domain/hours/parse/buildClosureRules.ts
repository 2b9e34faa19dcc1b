import type { ClosureRule, DayFilter, DayPattern } from '../schedule';
import { createFilter, EVERY_DAY, getPatterns, isEveryDay } from './dayFilter';
import { applyHolidayProviso, isHolidayProviso } from './holidayProviso';
import { type Clause, splitClauses } from './splitClauses';
import { hasToken, isTimeToken, type Token } from './token';

const RECURRING_KINDS: DayPattern['kind'][] = ['weekdays', 'nthWeekdays', 'dayOfMonth'];

const NO_DAY: DayFilter = { ...EVERY_DAY, days: [{ kind: 'weekdays', weekdays: [] }] };

/** Builds the rules for the tokenised lines of a closed-day text. */
export function buildClosureRules(lines: Token[][]): ClosureRule[] {
  const rules: ClosureRule[] = [];
  let previousItemRule: ClosureRule | null = null;
  for (const clause of splitClauses(lines)) {
    const { tokens, kind, facility } = clause;
    const recurringRules = rules.filter((rule) => rule.facility === facility && isRecurring(rule));
    // The calendar does not know a place's market days, on which its closure moves.
    if (hasToken(tokens, 'marketDay') && kind !== 'item') {
      for (const rule of recurringRules) rule.isUncertain = true;
    }

    if (isHolidayProviso(tokens)) {
      applyHolidayProviso(tokens, recurringRules);
      for (const rule of recurringRules) addExceptions(rule, getPatterns(tokens, 'seasons'));
    } else if (isException(clause, rules)) {
      const targets =
        kind === 'parenthesis' && previousItemRule ? [previousItemRule] : recurringRules;
      for (const rule of targets) addExceptions(rule, readExceptions(tokens));
    } else {
      const rule = createRule(clause);
      if (rule) rules.push(rule);
      if (kind === 'item') previousItemRule = rule;
    }
  }
  return rules;
}

function isRecurring({ filter }: ClosureRule): boolean {
  return filter.days.some((pattern) => RECURRING_KINDS.includes(pattern.kind));
}

/** "(7~8월 제외)", "※ 성수기 정상 운영" */
function isException({ tokens, kind }: Clause, earlierRules: ClosureRule[]): boolean {
  if (!hasToken(tokens, 'days', 'seasons') || hasToken(tokens, 'only')) return false;
  if (hasToken(tokens, 'open', 'neverClosed')) return true;
  if (kind === 'item' || hasToken(tokens, 'closed') || earlierRules.length === 0) return false;
  return hasToken(tokens, 'except', 'varies', 'word', 'condition');
}

function readExceptions(tokens: Token[]): DayPattern[] {
  const exceptIndex = tokens.findIndex(({ kind }) => kind === 'except');
  const named = getPatterns(exceptIndex === -1 ? tokens : tokens.slice(0, exceptIndex));
  // In "7~8월은 월요일도 개관" the weekday only repeats the closure.
  const otherDays = named.filter(({ kind }) => kind !== 'weekdays');
  const patterns = otherDays.length > 0 ? otherDays : named;
  const isVague = hasToken(tokens, 'varies', 'word');
  return isVague ? patterns.map((pattern) => ({ ...pattern, isUncertain: true })) : patterns;
}

function addExceptions(rule: ClosureRule, patterns: DayPattern[]): void {
  // "공휴일(일요일 제외)" says that a Sunday as such is open, not that a holiday on one is.
  const isHolidayRule = rule.filter.days.some(({ kind }) => kind === 'holiday');
  const exceptions = patterns.map((pattern) =>
    isHolidayRule && pattern.kind === 'weekdays' ? { ...pattern, isUncertain: true } : pattern,
  );
  rule.filter = { ...rule.filter, exceptions: [...rule.filter.exceptions, ...exceptions] };
}

function createRule(clause: Clause): ClosureRule | null {
  const filter = readClosedDays(clause);
  if (!filter) return null;
  const rule: ClosureRule = {
    facility: clause.facility,
    filter: { ...filter, exceptions: [] },
    holidayPolicy: 'closed',
    isUncertain: isUncertainClosure(clause, filter),
  };
  addExceptions(rule, filter.exceptions);
  return rule;
}

function readClosedDays({ tokens, kind }: Clause): DayFilter | null {
  if (hasToken(tokens, 'suspended')) return EVERY_DAY;
  if (hasToken(tokens, 'only')) return { ...EVERY_DAY, exceptions: getPatterns(tokens) };
  if (hasToken(tokens, 'neverClosed', 'alwaysOpen')) return NO_DAY;
  const filter = createFilter(tokens);
  if (!isEveryDay(filter)) return filter;
  // "개장 기간 외" closes the place on days that the text does not give.
  const lastToken = tokens.findLast((token) => token.kind !== 'closed');
  return kind === 'item' && lastToken?.kind === 'except' ? EVERY_DAY : null;
}

function isUncertainClosure({ tokens, kind }: Clause, filter: DayFilter): boolean {
  // Other words may limit the closure to one facility, one part of the day or one condition.
  if (hasToken(tokens, 'word', 'varies', 'condition', 'lodging', 'notVisiting')) return true;
  if (tokens.some(isTimeToken)) return true;
  if (isEveryDay(filter)) return !hasToken(tokens, 'suspended');
  // In "기념관(매주 월요일)" the closure is that of one facility, unlike in "개관 기념일(4월 2일)".
  if (kind === 'parenthesis' && !hasToken(tokens, 'closed', 'only')) {
    return filter.seasons.length > 0 || filter.days.some((pattern) => pattern.kind !== 'dates');
  }
  // "하계 휴무" is a few days of the summer, whereas "동절기 휴무" is the whole winter.
  return (
    filter.days.length === 0 &&
    filter.seasons.some((pattern) => pattern.kind === 'season' && pattern.season !== 'cold')
  );
}
