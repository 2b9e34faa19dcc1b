import type { HoursRule, Restriction, TimeSpan } from '../schedule';
import type { SourcedRule } from './applyRestriction';
import { isEveryDay } from './dayFilter';
import type { Statement } from './readStatements';
import { createClockTime, WHOLE_DAY } from './timeLexemes';
import { hasToken, type TimeToken } from './token';

type LoneTime = Extract<TimeToken, { kind: 'time' }>;

/** How many minutes before and after a lone time, such as that of a show, a place may be open. */
const LONE_TIME_REACH: Record<LoneTime['relation'], [number, number]> = {
  at: [30, 120],
  until: [360, 0],
  after: [0, 360],
};

/** Returns the rule that `statement` gives, or null when it adds no hours. */
export function createHoursRule(
  statement: Statement,
  previous: SourcedRule | undefined,
): HoursRule | null {
  const { time, subject, filter, label, isAside } = statement;
  const rule = {
    facility: getFacility(statement, previous),
    filter,
    restrictions: isAside ? inheritBreaks(previous?.rule) : [],
    isAlwaysOpen: time.kind === 'alwaysOpen',
    // Hours of an office, and named hours in a remark, say nothing certain about a visit.
    isUncertain: hasToken(subject, 'notVisiting') || (isAside && label !== '' && !!previous),
  };
  if (time.kind === 'alwaysOpen') return { ...rule, spans: [WHOLE_DAY] };
  if (time.kind === 'span') return { ...rule, spans: [time.span] };
  if (time.kind === 'beforeClose') return null;
  if (time.kind === 'extension') {
    const spans = (previous?.rule.spans ?? []).map(({ start, end }) => ({
      start,
      end: { ...end, minute: end.minute + time.minutes },
    }));
    return { ...rule, facility: `line ${statement.lineIndex}`, spans, isUncertain: true };
  }

  const amendedSpan = amendSpan(time, statement, previous?.rule);
  if (amendedSpan) return { ...rule, spans: [amendedSpan] };
  if (time.time.anchor !== 'midnight' || isWithinRule(time, previous?.rule)) return null;
  const [before, after] = LONE_TIME_REACH[time.relation];
  const { minute } = time.time;
  const span = { start: createClockTime(minute - before), end: createClockTime(minute + after) };
  return { ...rule, facility: `time ${minute}`, spans: [span], isUncertain: true };
}

/** Hours in a remark, such as shorter winter hours, may keep the break of the main ones. */
function inheritBreaks(previous: HoursRule | undefined): Restriction[] {
  return (previous?.restrictions ?? [])
    .filter(({ kind }) => kind === 'break')
    .map((restriction) => ({ ...restriction, isUncertain: true }));
}

/** "(동절기 17:00까지)" and "※ 일요일은 13:00부터" each change one end of the hours before them. */
function amendSpan(
  { time, relation }: LoneTime,
  { ownFilter, subject, isAside, label }: Statement,
  previous: HoursRule | undefined,
): TimeSpan | null {
  const start = previous?.spans[0]?.start;
  const end = previous?.spans.at(-1)?.end;
  if (!start || !end || isEveryDay(ownFilter)) return null;
  if (relation === 'until' || hasToken(subject, 'deadline')) return { start, end: time };
  if (relation === 'after' || hasToken(subject, 'open')) return { start: time, end };
  // A bare "(동절기 17:00)" replaces the nearer end.
  if (!isAside || label !== '' || ownFilter.seasons.length === 0) return null;
  return time.minute < (start.minute + end.minute) / 2
    ? { start: time, end }
    : { start, end: time };
}

function isWithinRule({ time }: LoneTime, rule: HoursRule | undefined): boolean {
  const spans = rule?.spans ?? [];
  return spans.some(({ start, end }) => start.minute <= time.minute && time.minute < end.minute);
}

function getFacility(statement: Statement, previous: SourcedRule | undefined): string {
  const { headingLabel, label, ownFilter, isAside, blockIndex, subject } = statement;
  if (hasToken(subject, 'notVisiting')) return `line ${statement.lineIndex}`;
  // "※ 동절기에는 안전을 위해 09:00~16:00" amends the hours above it, whatever its other words.
  const isAmendment = isAside && !isEveryDay(ownFilter);
  const isUnlabelled = label === '' && previous?.statement.blockIndex === blockIndex;
  return previous && (isAmendment || isUnlabelled) ? previous.rule.facility : headingLabel + label;
}
