import { calculateSunTimes } from '../../sun/calculateSunTimes';
import { getKoreanMidnight, MINUTE_MS } from '../../time/koreanTime';
import { type HoursRule, MINUTES_PER_DAY, type TimePoint, type TimeSpan } from '../schedule';
import type { CalendarDay } from './calendarDay';
import { matchFilter } from './matchDay';
import { type DayHours, mergePeriods, type OpeningPeriod, subtractPeriod } from './periods';

const MAINLAND_CENTER = { lat: 36.3, lng: 127.8 };

/** `posted` hours run to closing time, and `admission` hours to the last entry. */
export type HoursKind = 'posted' | 'admission';

type Bound = keyof DayHours;

/** Returns the hours that one rule gives on a day for which it holds. */
export function resolveRule(rule: HoursRule, day: CalendarDay, hoursKind: HoursKind): DayHours {
  const resolve = (bound: Bound) => {
    const periods = rule.spans.map((span) => resolveSpan(span, day, bound));
    const admitted =
      hoursKind === 'posted'
        ? periods
        : periods.map((period) => applyLastEntry(period, rule, day, bound));
    return getBreaks(rule, day, bound).reduce(subtractPeriod, mergePeriods(admitted));
  };
  return { certain: resolve('certain'), possible: resolve('possible') };
}

function resolveTime({ anchor, minute }: TimePoint, { date }: CalendarDay): number {
  if (anchor === 'midnight') return minute;
  const sunTime = calculateSunTimes(date, MAINLAND_CENTER)[anchor];
  return Math.round((sunTime - getKoreanMidnight(date)) / MINUTE_MS) + minute;
}

function resolveSpan({ start, end }: TimeSpan, day: CalendarDay, bound: Bound): OpeningPeriod {
  const marginSign = bound === 'possible' ? 1 : -1;
  const startMinute = resolveTime(start, day);
  const endMinute = resolveTime(end, day);
  const isOvernight = start.anchor === 'sunset' && endMinute < startMinute - MINUTES_PER_DAY / 4;
  return {
    openMinute: startMinute - marginSign * start.marginMinutes,
    closeMinute: endMinute + marginSign * end.marginMinutes + (isOvernight ? MINUTES_PER_DAY : 0),
  };
}

function getBreaks(rule: HoursRule, day: CalendarDay, bound: Bound): OpeningPeriod[] {
  return rule.restrictions.flatMap((restriction) => {
    if (restriction.kind !== 'break') return [];
    const match = matchFilter(restriction.filter, day);
    const isCertain = match === 'yes' && !restriction.isUncertain;
    if (match === 'no' || (bound === 'possible' && !isCertain)) return [];
    const gap = resolveSpan(restriction.span, day, bound === 'certain' ? 'possible' : 'certain');
    // A break that runs past midnight also covers the start of this day.
    return [gap, { openMinute: -Infinity, closeMinute: gap.closeMinute - MINUTES_PER_DAY }];
  });
}

function resolveLastEntry(
  time: TimePoint,
  period: OpeningPeriod,
  day: CalendarDay,
  bound: Bound,
): number {
  const { closeMinute } = resolveSpan({ start: time, end: time }, day, bound);
  return closeMinute < period.openMinute ? closeMinute + MINUTES_PER_DAY : closeMinute;
}

function applyLastEntry(
  period: OpeningPeriod,
  rule: HoursRule,
  day: CalendarDay,
  bound: Bound,
): OpeningPeriod {
  const lastEntries = rule.restrictions.flatMap((restriction) => {
    if (restriction.kind === 'break') return [];
    const match = matchFilter(restriction.filter, day);
    const minute =
      restriction.kind === 'lastEntry'
        ? resolveLastEntry(restriction.time, period, day, bound)
        : period.closeMinute - restriction.minutes;
    const isInPeriod = period.openMinute < minute && minute <= period.closeMinute;
    return match !== 'no' && isInPeriod ? [{ minute, match }] : [];
  });
  if (lastEntries.length === 0) return period;

  const minutes = lastEntries.map(({ minute }) => minute);
  if (bound === 'certain') return { ...period, closeMinute: Math.min(...minutes) };
  const isLimited = lastEntries.some(({ match }) => match === 'yes');
  return isLimited ? { ...period, closeMinute: Math.max(...minutes) } : period;
}
