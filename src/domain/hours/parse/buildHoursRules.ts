import { type HoursRule, MINUTES_PER_DAY } from '../schedule';
import { applyRestriction, type SourcedRule } from './applyRestriction';
import { createHoursRule } from './createHoursRule';
import { createFilter, EVERY_DAY } from './dayFilter';
import { readStatements, type Statement } from './readStatements';
import { WHOLE_DAY } from './timeLexemes';
import { hasToken, isTimeToken, type Token } from './token';

const EARLIEST_CHECK_IN_MINUTE = 12 * 60;
const EARLIEST_CHECK_OUT_MINUTE = MINUTES_PER_DAY + 10 * 60;

/** Builds the rules for the tokenised lines of an opening-hours text. */
export function buildHoursRules(lines: Token[][]): HoursRule[] {
  const entries: SourcedRule[] = [];
  for (const statement of readStatements(lines)) {
    if (isLodging(statement) || applyRestriction(statement, entries)) continue;
    const previous = entries.findLast(({ rule }) => !rule.isUncertain);
    const rule = createHoursRule(statement, previous);
    if (!rule) continue;
    if (previous && continuesRule(rule, previous.rule)) {
      previous.rule.spans.push(...rule.spans);
    } else if (previous && followsEntryHours({ rule, statement }, previous)) {
      for (const { end } of previous.rule.spans) {
        rule.restrictions.push({ kind: 'lastEntry', filter: EVERY_DAY, time: end });
      }
      entries[entries.indexOf(previous)] = { rule, statement };
    } else {
      entries.push({ rule, statement });
    }
  }
  return [...entries.map(({ rule }) => rule), ...lines.flatMap(createVaryingRules)];
}

/** A facility whose hours "vary", as in "공연장 : 공연마다 다름", may be open at any time. */
function createVaryingRules(line: Token[], lineIndex: number, lines: Token[][]): HoursRule[] {
  if (!hasToken(line, 'varies') || hasToken(line, '※', 'proviso') || line.some(isTimeToken))
    return [];
  const previousLine = lines[lineIndex - 1] ?? [];
  const labelledTokens = previousLine.at(-1)?.kind === ']' ? [...previousLine, ...line] : line;
  if (!hasToken(labelledTokens, ':', '[')) return [];
  return [
    {
      facility: `line ${lineIndex}`,
      filter: createFilter(labelledTokens),
      spans: [WHOLE_DAY],
      restrictions: [],
      isAlwaysOpen: false,
      isUncertain: true,
    },
  ];
}

/** Check-in and check-out times do not admit someone who is driving by. */
function isLodging({ time, context }: Statement): boolean {
  if (time.kind === 'time') return hasToken(context, 'lodging');
  if (time.kind !== 'span') return false;
  const isCheckIn = time.span.start.minute >= EARLIEST_CHECK_IN_MINUTE;
  const isCheckOut = time.span.end.minute >= EARLIEST_CHECK_OUT_MINUTE;
  return hasToken(context, 'lodging') ? isCheckIn || isCheckOut : isCheckIn && isCheckOut;
}

function hasSameDays(rule: HoursRule, other: HoursRule): boolean {
  return JSON.stringify(rule.filter) === JSON.stringify(other.filter);
}

/** "10:00~12:00 / 14:00~16:00" is one rule with two spans. */
function continuesRule(rule: HoursRule, previous: HoursRule): boolean {
  const previousEnd = previous.spans.at(-1)?.end;
  return (
    !rule.isUncertain &&
    rule.facility === previous.facility &&
    hasSameDays(rule, previous) &&
    previousEnd?.anchor === 'midnight' &&
    rule.spans.every(({ start }) => start.minute >= previousEnd.minute)
  );
}

/** "입장 09:00~17:00 / 관람 09:00~18:00" is one rule with a last entry. */
function followsEntryHours(current: SourcedRule, previous: SourcedRule): boolean {
  return (
    hasToken(previous.statement.subject, 'entry') &&
    !hasToken(current.statement.subject, 'entry') &&
    !current.rule.isUncertain &&
    current.rule.facility === previous.rule.facility &&
    hasSameDays(current.rule, previous.rule)
  );
}
