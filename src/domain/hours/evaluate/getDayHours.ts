import { type HoursRule, MINUTES_PER_DAY, type Schedule } from '../schedule';
import type { CalendarDay } from './calendarDay';
import { type Match, weakenMatch } from './match';
import { matchFacilityClosure, matchPlaceClosure } from './matchClosure';
import { type DayHours, intersectPeriods, mergePeriods } from './periods';
import { type HoursKind, resolveRule } from './resolveRule';
import { type RuleSelection, selectRules } from './selectRules';

const CLOSED: DayHours = { certain: [], possible: [] };
const UNKNOWN: DayHours = {
  certain: [],
  possible: [{ openMinute: 0, closeMinute: MINUTES_PER_DAY }],
};

/** Returns the hours that start on `day`. A place is open when any of its facilities is. */
export function getDayHours(schedule: Schedule, day: CalendarDay, hoursKind: HoursKind): DayHours {
  const { hoursRules, closureRules } = schedule;
  const facilities = [...new Set(hoursRules.map((rule) => rule.facility))];
  // When both texts name the same facilities, each one has its own closed days.
  const isPerFacility =
    facilities.length > 0 &&
    facilities.every(
      (facility) => facility !== '' && closureRules.some((rule) => rule.facility === facility),
    );
  const placeRules = closureRules.filter(
    (rule) => !isPerFacility || !facilities.includes(rule.facility),
  );
  const placeClosure = weakenMatch(matchPlaceClosure(placeRules, day), hasOpenGrounds(hoursRules));

  const selections = facilities.map((facility) => ({
    ...selectRules(
      hoursRules.filter((rule) => rule.facility === facility),
      day,
    ),
    closure: isPerFacility ? matchFacilityClosure(closureRules, facility, day) : 'no',
  }));
  if (!selections.some(({ isExhaustive }) => isExhaustive)) {
    const isUnlisted = selections.every(({ rules }) => rules.length === 0);
    return applyClosure(isUnlisted && listsOpenWeekdays(schedule) ? CLOSED : UNKNOWN, placeClosure);
  }

  const facilityHours = selections.map((selection) =>
    applyClosure(combineReadings(selection, day, hoursKind), selection.closure),
  );
  const placeHours = {
    certain: mergePeriods(facilityHours.flatMap(({ certain }) => certain)),
    possible: mergePeriods(facilityHours.flatMap(({ possible }) => possible)),
  };
  return applyClosure(placeHours, placeClosure);
}

function combineReadings(
  { rules, isExhaustive }: RuleSelection,
  day: CalendarDay,
  hoursKind: HoursKind,
): DayHours {
  const readings = rules.map((rule) => resolveRule(rule, day, hoursKind));
  return {
    certain: isExhaustive ? readings.map(({ certain }) => certain).reduce(intersectPeriods) : [],
    possible: readings.flatMap(({ possible }) => possible),
  };
}

function applyClosure(hours: DayHours, closure: Match): DayHours {
  if (closure === 'yes') return CLOSED;
  return closure === 'maybe' ? { ...hours, certain: [] } : hours;
}

/** The closed days of a park that has a museum in it may be those of the museum alone. */
function hasOpenGrounds(rules: HoursRule[]): boolean {
  const grounds = rules.find((rule) => rule.isAlwaysOpen);
  return grounds !== undefined && rules.some((rule) => rule.facility !== grounds.facility);
}

/** "월~금 09:00~18:00" closes the weekend, unless the closed-day text says something else. */
function listsOpenWeekdays({ hoursRules, listsClosedDays }: Schedule): boolean {
  const isWeekly = ({ filter, isUncertain, facility }: HoursRule) =>
    !isUncertain &&
    facility === '' &&
    filter.seasons.length === 0 &&
    filter.days.every(
      ({ kind }) => kind === 'weekdays' || kind === 'workday' || kind === 'weekend',
    );
  return !listsClosedDays && hoursRules.length > 0 && hoursRules.every(isWeekly);
}
