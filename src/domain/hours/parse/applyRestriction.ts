import type { HoursRule, Restriction, TimeSpan } from '../schedule';
import { isEveryDay } from './dayFilter';
import type { Statement } from './readStatements';
import { WHOLE_DAY } from './timeLexemes';
import { hasToken } from './token';

export interface SourcedRule {
  rule: HoursRule;
  statement: Statement;
}

const MAX_BREAK_MINUTES = 3 * 60;
/** A last entry on a line of its own is not for hours that end much later. */
const MAX_SHARED_ENTRY_LEAD_MINUTES = 2 * 60;

const BEFORE_SUNRISE: TimeSpan = {
  start: WHOLE_DAY.start,
  end: { anchor: 'sunrise', minute: 0, marginMinutes: 0 },
};

/**
 * Adds a break, a last entry or a ban to the earlier rules that it is for.
 * Returns false when `statement` is none of those.
 */
export function applyRestriction(statement: Statement, entries: SourcedRule[]): boolean {
  const certainEntries = entries.filter(({ rule }) => !rule.isUncertain);
  const restrictions = createRestrictions(statement, certainEntries);
  for (const restriction of restrictions) {
    for (const { rule } of selectTargets(restriction, statement, certainEntries)) {
      rule.restrictions.push(restriction);
    }
  }
  return restrictions.length > 0;
}

function createRestrictions(statement: Statement, entries: SourcedRule[]): Restriction[] {
  const { time, context, subject, ownFilter: filter, label } = statement;
  const isBan = hasToken(subject, 'closed');
  const isAboutEntry = hasToken(context, 'entry', 'deadline');
  const createBreak = (span: TimeSpan, isUncertain: boolean): Restriction => ({
    kind: 'break',
    filter,
    span,
    isUncertain,
  });

  switch (time.kind) {
    case 'alwaysOpen':
    case 'extension':
      return [];
    case 'beforeClose':
      return isAboutEntry ? [{ kind: 'lastEntryBeforeClose', filter, minutes: time.minutes }] : [];
    case 'span': {
      const { start, end } = time.span;
      const isShort = end.anchor === 'midnight' && end.minute - start.minute <= MAX_BREAK_MINUTES;
      const isBreak = hasToken(context, 'break') || hasToken(subject, 'except');
      if (isShort && isBreak) return [createBreak(time.span, false)];
      if (isBan) return [createBreak(time.span, !isShort || label !== '')];
      return isAboutEntry && isEntrySpan(time.span, statement, entries)
        ? [{ kind: 'lastEntry', filter, time: end }]
        : [];
    }
    case 'time': {
      // A ban is often for one part of the place, such as a trail or a hall.
      if (isBan && time.relation !== 'until') {
        const evening = { start: time.time, end: WHOLE_DAY.end };
        return [createBreak(evening, true), createBreak(BEFORE_SUNRISE, true)];
      }
      const isLastEntry = hasToken(context, 'deadline')
        ? hasToken(context, 'entry') || isEveryDay(filter)
        : hasToken(context, 'entry') && time.relation === 'until';
      return isLastEntry ? [{ kind: 'lastEntry', filter, time: time.time }] : [];
    }
  }
}

/** "입장 가능 09:00~17:00" after "09:00~18:00" gives the last entry. */
function isEntrySpan(span: TimeSpan, statement: Statement, entries: SourcedRule[]): boolean {
  const previous = entries.at(-1);
  const previousEnd = previous?.rule.spans.at(-1)?.end;
  return (
    previous?.statement.blockIndex === statement.blockIndex &&
    statement.label === '' &&
    isEveryDay(statement.ownFilter) &&
    !hasToken(previous.statement.context, 'entry') &&
    span.end.anchor === 'midnight' &&
    span.end.minute <= (previousEnd?.minute ?? 0)
  );
}

function selectTargets(
  restriction: Restriction,
  statement: Statement,
  entries: SourcedRule[],
): SourcedRule[] {
  const last = entries.at(-1);
  if (!last) return [];
  if (last.statement.lineIndex === statement.lineIndex) return [last];

  const isInScope = ({ statement: { blockIndex } }: SourcedRule) =>
    statement.isAside ||
    blockIndex === statement.blockIndex ||
    last.statement.blockIndex !== statement.blockIndex;
  // An earlier rule that already has this kind of restriction was given its own.
  const isUnrestricted = (entry: SourcedRule) =>
    entry === last ||
    !isEveryDay(restriction.filter) ||
    entry.rule.restrictions.every(({ kind }) => kind !== restriction.kind);
  const candidates = entries.filter(isInScope).filter(isUnrestricted);

  if (restriction.kind === 'break') {
    return candidates.filter(({ rule }) => rule.facility === last.rule.facility);
  }
  return candidates.filter(({ rule }) => {
    const closeMinute = rule.spans.at(-1)?.end.minute ?? 0;
    if (rule.isAlwaysOpen) return false;
    return (
      restriction.kind === 'lastEntryBeforeClose' ||
      candidates.length === 1 ||
      restriction.time.anchor !== 'midnight' ||
      closeMinute - restriction.time.minute <= MAX_SHARED_ENTRY_LEAD_MINUTES
    );
  });
}
