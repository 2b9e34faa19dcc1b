import { type HoursRule, MINUTES_PER_DAY, type TimeSpan } from '../schedule';
import { applyRestriction, type SourcedRule } from './applyRestriction';
import { isEveryDay } from './dayFilter';
import { readStatements, type Statement } from './readStatements';
import { createClockTime, WHOLE_DAY } from './timeLexemes';
import { hasToken, type Token } from './token';

/** A lone time, such as that of a show, may admit visitors from this long before it to after it. */
const SESSION_LEAD_MINUTES = 30;
const SESSION_DURATION_MINUTES = 120;

/** Builds the rules for the tokenised lines of an opening-hours text. */
export function buildHoursRules(lines: Token[][]): HoursRule[] {
  const entries: SourcedRule[] = [];
  for (const statement of readStatements(lines)) {
    if (isLodging(statement) || applyRestriction(statement, entries)) continue;
    const previous = entries.findLast(({ rule }) => !rule.isUncertain);
    const rule = createRule(statement, previous);
    if (!rule) continue;
    if (previous && continuesRule(rule, previous.rule)) previous.rule.spans.push(...rule.spans);
    else entries.push({ rule, statement });
  }
  return entries.map(({ rule }) => rule);
}

/** Check-in and check-out times do not admit someone who is driving by. */
function isLodging({ time, context }: Statement): boolean {
  const isOvernight = time.kind === 'span' && time.span.end.minute > MINUTES_PER_DAY;
  return hasToken(context, 'lodging') && (isOvernight || time.kind === 'time');
}

function createRule(statement: Statement, previous: SourcedRule | undefined): HoursRule | null {
  const { time, context, filter, ownFilter, label, isAside } = statement;
  const rule = {
    facility: getFacility(statement, previous),
    filter,
    restrictions: [],
    isAlwaysOpen: time.kind === 'alwaysOpen',
    isUncertain:
      (hasToken(context, 'notVisiting') && statement.headingLabel + label !== '' && !isAside) ||
      (isAside && label !== '' && previous !== undefined),
  };
  if (time.kind === 'alwaysOpen') return { ...rule, spans: [WHOLE_DAY] };
  if (time.kind === 'span') return { ...rule, spans: [time.span] };
  if (time.kind === 'beforeClose') return null;

  // "09:00~19:00 (동절기 18:00까지)" changes only the closing time.
  const previousStart = previous?.rule.spans[0]?.start;
  const isClosingTime = time.relation === 'until' || hasToken(context, 'deadline');
  if (isClosingTime && previousStart && !isEveryDay(ownFilter)) {
    return { ...rule, spans: [{ start: previousStart, end: time.time }] };
  }
  if (time.time.anchor !== 'midnight') return null;
  const span = createSessionSpan(time.time.minute, time.relation);
  return { ...rule, facility: `session ${time.time.minute}`, spans: [span], isUncertain: true };
}

function createSessionSpan(minute: number, relation: 'at' | 'until' | 'after'): TimeSpan {
  const start = Math.max(0, minute - SESSION_LEAD_MINUTES);
  if (relation === 'after') return { start: createClockTime(start), end: WHOLE_DAY.end };
  const end = relation === 'at' ? minute + SESSION_DURATION_MINUTES : minute;
  const lead = relation === 'until' ? Math.max(0, minute - 3 * SESSION_DURATION_MINUTES) : start;
  return { start: createClockTime(lead), end: createClockTime(end) };
}

function getFacility(statement: Statement, previous: SourcedRule | undefined): string {
  const { headingLabel, label, ownFilter, isAside, blockIndex } = statement;
  // "※ 동절기에는 안전을 위해 09:00~16:00" amends the hours above it, whatever its other words.
  const isAmendment = isAside && !isEveryDay(ownFilter);
  const isUnlabelled = label === '' && previous?.statement.blockIndex === blockIndex;
  return previous && (isAmendment || isUnlabelled)
    ? previous.rule.facility
    : `${headingLabel}/${label}`;
}

/** "10:00~12:00 / 14:00~16:00" is one rule with two spans. */
function continuesRule(rule: HoursRule, previous: HoursRule): boolean {
  const previousEnd = previous.spans.at(-1)?.end;
  return (
    !rule.isUncertain &&
    rule.facility === previous.facility &&
    JSON.stringify(rule.filter) === JSON.stringify(previous.filter) &&
    previousEnd?.anchor === 'midnight' &&
    rule.spans.every(({ start }) => start.minute >= previousEnd.minute)
  );
}
