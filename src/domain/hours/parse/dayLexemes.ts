import type { DayPattern, LunarHoliday } from '../schedule';
import { createLexeme, type Lexeme } from './token';

const WEEKDAY_NAMES = '일월화수목금토';
const WEDNESDAY = 3;
const LAST_ORDINAL = -1;
const ORDINAL_NAMES = [/첫|1/, /[둘두2]/, /[셋세3]/, /[넷네4]/, /다섯|5/];

const CONJUNCTION = ' ?(?:[,·/]|및|[과와]) ?';
// A one-syllable weekday counts only as a word of its own: 수 is also "can" and 월 is "month".
const SHORT_WEEKDAY = String.raw`(?<![가-힣\d])(?<!\d )(?!수 ?[있없]|월 ?\d ?회|일 ?\d{1,2} ?회|일 (?:경우|때))[월화수목금토일]{1,7}(?![가-힣])(?<!일일|수목|수금|일월)`;
const WEEKDAY = `(?:[월화수목금토일]{1,7}요일|(?<=매주|\\d:\\d\\d )[월화수목금토일](?![가-힣])|${SHORT_WEEKDAY})`;
const WEEKDAY_RANGE = `${WEEKDAY}(?: ?(?:~|-|부터) ?${WEEKDAY}(?:까지)?)?`;
const WEEKDAY_LIST = `${WEEKDAY_RANGE}(?: ?[,·.] ?${WEEKDAY_RANGE}){0,6}`;
const ORDINAL = String.raw`(?:(?:첫|둘|두|셋|세|넷|네|다섯|[1-5]) ?(?:번 ?)?[째쨰쩨재]?|마지막|끝)(?: ?주차?)?`;
const LUNAR_NAME =
  '(?:(?<![가-힣])설날?(?=$|[^가-힣]|연휴|당일|전날|명절|[과및은])|설날|구정|추석|명절)';
const LUNAR_PART = '(?:당일|연휴|(?<=[절날석] )휴일|전(?=[·,])|전날|전일|다음 ?날|익일|전후)';

function parseWeekdays(text: string): number[] {
  const names = text.replace(/요일|까지| /g, '').replace(/-|부터/g, '~');
  return (names.match(/[가-힣](?:~[가-힣])?/g) ?? []).flatMap((range) => {
    const first = WEEKDAY_NAMES.indexOf(range.charAt(0));
    const last = WEEKDAY_NAMES.indexOf(range.slice(-1));
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, index) => (first + index) % 7);
  });
}

function createNthWeekdayPatterns([, ordinalText = '', weekdayText = '']: RegExpExecArray) {
  const ordinals = ORDINAL_NAMES.flatMap((name, index) =>
    name.test(ordinalText) ? [index + 1] : [],
  );
  if (/마지막|끝/.test(ordinalText)) ordinals.push(LAST_ORDINAL);
  const weekdays = parseWeekdays(weekdayText);
  const patterns: DayPattern[] = [{ kind: 'nthWeekdays', weekdays, ordinals }];
  // In "첫째 월요일, 일요일" the Sunday may be the first one or every one.
  const laterWeekdays = /요일 ?,(.+)/.exec(weekdayText)?.[1];
  if (laterWeekdays !== undefined) {
    patterns.push({ kind: 'weekdays', weekdays: parseWeekdays(laterWeekdays), isUncertain: true });
  }
  return patterns;
}

function createLunarPatterns([, nameText = '', partText = '']: RegExpExecArray): DayPattern[] {
  const names: LunarHoliday[] = [];
  if (/설|구정/.test(nameText)) names.push('설날');
  if (nameText.includes('추석')) names.push('추석');
  if (names.length === 0) names.push('설날', '추석');

  const isWholeBreak =
    /연휴|휴일|전후|전.*~.*(?:다음|익일)/.test(partText) && !/연휴 ?당일/.test(partText);
  const offsets = [
    ...(isWholeBreak || partText.includes('전') ? [-1] : []),
    ...(isWholeBreak || partText === '' || partText.includes('당일') ? [0] : []),
    ...(isWholeBreak || /다음|익일/.test(partText) ? [1] : []),
  ];
  // The bare name may mean all three days, and "the day before" may include the day itself.
  const uncertainOffsets = partText === '' ? [-1, 1] : [0];
  return names.flatMap((name): DayPattern[] => [
    ...offsets.map((dayOffset) => ({ kind: 'lunarHoliday' as const, name, dayOffset })),
    ...uncertainOffsets.map((dayOffset) => ({
      kind: 'lunarHoliday' as const,
      name,
      dayOffset,
      isUncertain: true,
    })),
    ...(isWholeBreak
      ? [{ kind: 'namedHoliday' as const, name: `대체공휴일(${name})`, isUncertain: true }]
      : []),
  ]);
}

function createDates(...monthDays: number[]): DayPattern[] {
  return monthDays.map((monthDay) => ({ kind: 'dates', from: monthDay, to: monthDay }));
}

const NAMED_DAYS: [string, DayPattern[]][] = [
  ['(?:평일|주중) ?중? ?공휴일', [{ kind: 'workdayHoliday' }]],
  ['연휴일?(?=[인일] ?경우| ?경우|[와과] ?겹)', [{ kind: 'holiday' }]],
  ['평일|주중', [{ kind: 'workday' }]],
  ['주말', [{ kind: 'weekend' }]],
  ['신정|새해 ?첫 ?날', createDates(101)],
  ['삼일절|3 ?[·.] ?1절', createDates(301)],
  ['근로자의 ?날|노동절', createDates(501)],
  ['어린이 ?날', createDates(505)],
  ['현충일', createDates(606)],
  ['광복절', createDates(815)],
  ['개천절', createDates(1003)],
  ['한글날', createDates(1009)],
  ['성탄절|크리스마스', createDates(1225)],
  ['석가탄신일|부처님 ?오신 ?날', [{ kind: 'namedHoliday', name: '부처님' }]],
  ['대체 ?공?휴일', [{ kind: 'namedHoliday', name: '대체공휴일' }]],
  ['임시 ?공휴일', [{ kind: 'namedHoliday', name: '임시공휴일' }]],
  ['선거일', [{ kind: 'namedHoliday', name: '선거' }]],
  // Strictly the five national days, but often used for every public holiday.
  ['국경일', [...createDates(301, 815, 1003, 1009), { kind: 'holiday', isUncertain: true }]],
  ['문화가 ?있는 ?날', [{ kind: 'weekdays', weekdays: [WEDNESDAY], isUncertain: true }]],
];

const HOLIDAY =
  '(?:(?:(?:법정|국정|국가|정부|관공서의?|지정) ?){0,3}공휴일|(?:법정|국정) ?휴일|(?<![가-힣])(?<!(?:정기|임시|지정|[는한]) )휴일)';

function createDayLexeme(source: string, createPatterns: (match: RegExpExecArray) => DayPattern[]) {
  return createLexeme(source, (match) => ({ kind: 'days', patterns: createPatterns(match) }));
}

export const DAY_LEXEMES: Lexeme[] = [
  createDayLexeme(
    String.raw`(?<![\d:])(${ORDINAL}(?:(?:${CONJUNCTION}|[ .])?${ORDINAL}){0,4}) ?(${WEEKDAY_LIST})`,
    createNthWeekdayPatterns,
  ),
  createDayLexeme(`(?:격주|월 ?\\d회) ?(${WEEKDAY_LIST})`, ([, text = '']) => [
    { kind: 'weekdays', weekdays: parseWeekdays(text), isUncertain: true },
  ]),
  // In "매주 월요일, 일요일을 제외한 공휴일" the Sunday starts another item.
  createDayLexeme(
    `(?<=매주 ?)${WEEKDAY_RANGE}(?= ?, ?일요일을? ?제외)|${WEEKDAY_LIST}`,
    ([text]) => [{ kind: 'weekdays', weekdays: parseWeekdays(text) }],
  ),
  createDayLexeme(
    String.raw`(${LUNAR_NAME}(?:(?:${CONJUNCTION}| ?\(| )?(?:${LUNAR_NAME}|(?<=명절 ?\()설날?)){0,3}(?:(?<=\([^()]{1,12})\))?)((?: ?(?:[,·/(~]|및|[과와])? ?${LUNAR_PART}){0,3}(?:(?<=\([^()]{1,12})\))?)`,
    createLunarPatterns,
  ),
  ...NAMED_DAYS.map(([source, patterns]) => createDayLexeme(source, () => patterns)),
  createDayLexeme(`${HOLIDAY}의? ?(?:그 ?)?(?:다음 ?날|익일)`, () => [{ kind: 'dayAfterHoliday' }]),
  createLexeme(`${HOLIDAY} ?전[날일]`, ([text]) => ({ kind: 'word', text })),
  createDayLexeme(HOLIDAY, () => [{ kind: 'holiday' }]),
];
