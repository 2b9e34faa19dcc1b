import type { ClosureRule } from '../schedule';
import { addDays, type CalendarDay } from './calendarDay';
import { type Match, matchAll, matchAny, negateMatch, weakenMatch } from './match';
import { matchFilter, matchHoliday } from './matchDay';

/** The longest run of public holidays that can postpone a closure. */
const MAX_POSTPONED_DAYS = 6;

/** Returns whether `rules`, which may name several facilities, close the whole place on `day`. */
export function matchPlaceClosure(rules: ClosureRule[], day: CalendarDay): Match {
  const facilities = new Set(rules.map((rule) => rule.facility).filter((name) => name !== ''));
  const matches = [...facilities].map((facility) => matchFacilityClosure(rules, facility, day));
  // One closed facility does not close the place, but it may be the one that the hours are for.
  const areAllClosed = matches.length > 1 && matchAll(matches) === 'yes';
  return matchAny([
    matchFacilityClosure(rules, '', day),
    weakenMatch(matchAny(matches), !areAllClosed),
  ]);
}

export function matchFacilityClosure(
  rules: ClosureRule[],
  facility: string,
  day: CalendarDay,
): Match {
  return matchAny(
    rules.filter((rule) => rule.facility === facility).map((rule) => matchRule(rule, day)),
  );
}

function matchRule(rule: ClosureRule, day: CalendarDay): Match {
  const isScheduled = matchFilter(rule.filter, day);
  if (rule.holidayPolicy === 'closed') return weakenMatch(isScheduled, rule.isUncertain);
  const isOrdinaryDay = negateMatch(matchHoliday(day));
  const isKept =
    rule.holidayPolicy === 'unknown' ? matchAny([isOrdinaryDay, 'maybe']) : isOrdinaryDay;
  const isPostponed = rule.holidayPolicy === 'open' ? 'no' : matchPostponed(rule, day);
  return weakenMatch(matchAny([matchAll([isScheduled, isKept]), isPostponed]), rule.isUncertain);
}

/** Returns whether a closure in the run of public holidays just before `day` moves to `day`. */
function matchPostponed({ filter, holidayPolicy }: ClosureRule, day: CalendarDay): Match {
  const isOrdinaryDay = negateMatch(matchHoliday(day));
  const matches: Match[] = [];
  for (let dayCount = 1; dayCount <= MAX_POSTPONED_DAYS; dayCount += 1) {
    const earlierDay = addDays(day, -dayCount);
    const wasHoliday = matchHoliday(earlierDay);
    const wasSkipped = matchAll([wasHoliday, matchFilter(filter, earlierDay)]);
    if (holidayPolicy === 'nextWorkday') {
      matches.push(matchAll([wasSkipped, isOrdinaryDay]));
    } else {
      // When "the next day" is a holiday too, some places close on it and some after it.
      const isPlainNextDay =
        holidayPolicy === 'nextDay' && dayCount === 1 && isOrdinaryDay === 'yes';
      matches.push(weakenMatch(wasSkipped, !isPlainNextDay));
    }
    if (wasHoliday !== 'yes') break;
  }
  return matchAny(matches);
}
