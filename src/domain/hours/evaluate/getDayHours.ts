import { type HoursRule, MINUTES_PER_DAY, type Schedule } from '../schedule';
import type { CalendarDay } from './calendarDay';
import { weakenMatch } from './match';
import { matchClosure } from './matchClosure';
import { type DayHours, intersectPeriods, mergePeriods } from './periods';
import { type HoursKind, resolveRule } from './resolveRule';
import { selectRules } from './selectRules';

const CLOSED: DayHours = { certain: [], possible: [] };
const UNKNOWN: DayHours = {
  certain: [],
  possible: [{ openMinute: 0, closeMinute: MINUTES_PER_DAY }],
};

/** Returns the hours that start on `day`. A place is open when any of its facilities is. */
export function getDayHours(schedule: Schedule, day: CalendarDay, hoursKind: HoursKind): DayHours {
  const closure = weakenMatch(
    matchClosure(schedule.closureRules, day),
    hasOpenGrounds(schedule.hoursRules),
  );
  if (closure === 'yes') return CLOSED;
  const hours = combineFacilities(schedule, day, hoursKind);
  return closure === 'maybe' ? { ...hours, certain: [] } : hours;
}

/** The closed days of a park that has a museum in it may be those of the museum alone. */
function hasOpenGrounds(rules: HoursRule[]): boolean {
  const grounds = rules.find((rule) => rule.isAlwaysOpen);
  return grounds !== undefined && rules.some((rule) => rule.facility !== grounds.facility);
}

function combineFacilities(schedule: Schedule, day: CalendarDay, hoursKind: HoursKind): DayHours {
  const facilities = new Set(schedule.hoursRules.map((rule) => rule.facility));
  const selections = [...facilities].map((facility) =>
    selectRules(
      schedule.hoursRules.filter((rule) => rule.facility === facility),
      day,
    ),
  );
  if (!selections.some(({ isExhaustive }) => isExhaustive)) {
    const isUnlisted = selections.every(({ rules }) => rules.length === 0);
    return isUnlisted && listsOpenWeekdays(schedule) ? CLOSED : UNKNOWN;
  }

  const facilityHours = selections.map(({ rules, isExhaustive }): DayHours => {
    const readings = rules.map((rule) => resolveRule(rule, day, hoursKind));
    return {
      certain: isExhaustive ? readings.map(({ certain }) => certain).reduce(intersectPeriods) : [],
      possible: readings.flatMap(({ possible }) => possible),
    };
  });
  return {
    certain: mergePeriods(facilityHours.flatMap(({ certain }) => certain)),
    possible: mergePeriods(facilityHours.flatMap(({ possible }) => possible)),
  };
}

/** "월~금 09:00~18:00" closes the weekend, unless the closed-day text says something else. */
function listsOpenWeekdays({ hoursRules, listsClosedDays }: Schedule): boolean {
  const isWeekly = ({ filter, isUncertain, facility }: HoursRule) =>
    !isUncertain &&
    facility === '/' &&
    filter.seasons.length === 0 &&
    filter.days.every(
      ({ kind }) => kind === 'weekdays' || kind === 'workday' || kind === 'weekend',
    );
  return !listsClosedDays && hoursRules.length > 0 && hoursRules.every(isWeekly);
}
