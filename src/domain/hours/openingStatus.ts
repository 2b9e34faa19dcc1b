import { isMarketDay } from '../places/marketDays';
import type { Place } from '../places/place';
import {
  type EpochMs,
  getKoreanDate,
  getKoreanMidnight,
  type KoreanDate,
  MINUTE_MS,
} from '../time/koreanTime';
import { addDays, type CalendarDay, getCalendarDay } from './evaluate/calendarDay';
import { getDayHours } from './evaluate/getDayHours';
import {
  type DayHours,
  includesMinute,
  intersectPeriods,
  type OpeningPeriod,
} from './evaluate/periods';
import type { HoursKind } from './evaluate/resolveRule';
import { formatOpeningText } from './formatOpeningText';
import { parseSchedule } from './parse/parseSchedule';
import { MINUTES_PER_DAY, type Schedule } from './schedule';

export type { OpeningPeriod };

type OpeningStatus = 'open' | 'closed' | 'unknown';

type OpeningFields = Pick<Place, 'source' | 'openInfo' | 'closedInfo' | 'marketDays'>;

interface CacheEntry {
  schedule: Schedule;
  hasOpeningInfo: boolean;
  /** The admission hours of the date last asked for, and of the day before it. */
  admission?: { date: KoreanDate; today: DayHours; yesterday: DayHours };
}

const DEFAULT_MARKET_HOURS = [{ openMinute: 7 * 60, closeMinute: 18 * 60 }];

const REFERRAL =
  /전화|유선|문의|연락|홈페이지|사이트|인스타|블로그|sns|참[조고]|확인|공지|https?:|www\./i;
const NO_CONTENT = /^(?:[^가-힣a-z\d]*|없음|미정)$/i;
const VARIES_BY_STALL = /(?:점포|상점|가게|매장|상가)[^\n]{0,12}(?:상이|다[름르])/;
const CLOCK_TIME = /\d:\d\d|\d ?시(?!간)/;

const cache = new WeakMap<OpeningFields, CacheEntry>();

/** Returns `unknown` unless every reading of the provider's texts gives the same answer. */
export function getOpeningStatus(place: OpeningFields, at: EpochMs): OpeningStatus {
  const date = getKoreanDate(at);
  const { today, yesterday } = getAdmissionHours(place, date);
  const minute = (at - getKoreanMidnight(date)) / MINUTE_MS;
  const isWithin = (bound: keyof DayHours) =>
    includesMinute(today[bound], minute) ||
    includesMinute(yesterday[bound], minute + MINUTES_PER_DAY);
  if (isWithin('certain')) return 'open';
  return isWithin('possible') ? 'unknown' : 'closed';
}

/**
 * Returns the hours that start on the Korean date of `at`, up to closing time (not last entry):
 * an empty list on a closed day, and null when they are not known for certain.
 */
export function getTodayHours(place: OpeningFields, at: EpochMs): OpeningPeriod[] | null {
  const { certain, possible } = getPlaceHours(place, getCalendarDay(getKoreanDate(at)), 'posted');
  return JSON.stringify(certain) === JSON.stringify(possible) ? certain : null;
}

/** Returns false for an empty text, and for one that only says to phone or see the website. */
export function hasOpeningInfo(place: OpeningFields): boolean {
  return getCacheEntry(place).hasOpeningInfo;
}

function getCacheEntry(place: OpeningFields): CacheEntry {
  let entry = cache.get(place);
  if (!entry) {
    const schedule = parseSchedule(place.openInfo, place.closedInfo ?? '');
    entry = { schedule, hasOpeningInfo: schedule.hoursRules.length > 0 || isInformative(place) };
    cache.set(place, entry);
  }
  return entry;
}

function isInformative({ openInfo, source }: OpeningFields): boolean {
  const text = formatOpeningText(openInfo);
  if (CLOCK_TIME.test(text) || (source === 'market' && VARIES_BY_STALL.test(text))) return true;
  return !NO_CONTENT.test(text) && !REFERRAL.test(text);
}

function getAdmissionHours(place: OpeningFields, date: KoreanDate) {
  const entry = getCacheEntry(place);
  if (entry.admission?.date !== date) {
    const day = getCalendarDay(date);
    entry.admission = {
      date,
      today: getPlaceHours(place, day, 'admission'),
      yesterday: getPlaceHours(place, addDays(day, -1), 'admission'),
    };
  }
  return entry.admission;
}

function getPlaceHours(place: OpeningFields, day: CalendarDay, hoursKind: HoursKind): DayHours {
  const { schedule } = getCacheEntry(place);
  const hours = getDayHours(schedule, day, hoursKind);
  const { source, marketDays = [] } = place;
  if (source !== 'market' || marketDays.length === 0) return hours;

  if (!hasClockHours(schedule)) {
    return { certain: [], possible: intersectPeriods(hours.possible, DEFAULT_MARKET_HOURS) };
  }
  // Between market days, only some markets have permanent stalls.
  return isMarketDay(marketDays, day.dayOfMonth) ? hours : { ...hours, certain: [] };
}

function hasClockHours({ hoursRules }: Schedule): boolean {
  return hoursRules.some(
    ({ isAlwaysOpen, isUncertain, spans }) =>
      !isAlwaysOpen &&
      !isUncertain &&
      spans.some(({ start, end }) => start.anchor === 'midnight' || end.anchor === 'midnight'),
  );
}
