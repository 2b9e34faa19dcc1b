import type { DayPattern, Season } from '../schedule';
import { createLexeme, type Lexeme, type Token } from './token';

const LAST_DATE = 9999_12_31;

const YEAR = String.raw`(?:20\d\d ?[년.-] ?|\d\d년 ?)`;
const MONTH = String.raw`(?:1[0-2]|0?[1-9])`;
const DAY = String.raw`(?:3[01]|[12]\d|0?[1-9])(?![\d:])`;
const WEEKDAY_HINT = String.raw`(?: ?\([월화수목금토일]\)| [월화수목금토일](?= \d))?`;
const MONTH_DAY = String.raw`${YEAR}?${MONTH}(?: ?월 ?${DAY} ?일|[./]${DAY}(?!\.\d| ?(?:월|시|km|[째번주]))[.일]?)${WEEKDAY_HINT}`;
const MONTH_PART = String.raw`${YEAR}?${MONTH} ?월(?!요)(?: ?(?:초순?|상순|중순|하순|말일?)경?(?![가-힣]{3}))?`;
const DATE = `(?:${MONTH_DAY}|${MONTH_PART})`;
const RANGE_MARK = String.raw` ?(?:~|-|부터 ?~?|에서) ?(?:(?:다음 ?(?:해|연도?|년도?)|이듬해|익년) ?)?`;
const NOT_AFTER_NUMBER = String.raw`(?<![\d:])`;

/** The days of the month that "early", "mid" and "late" may mean. */
const MONTH_PARTS: [RegExp, [number, number]][] = [
  [/초|상순/, [1, 10]],
  [/중순/, [10, 20]],
  [/하순|말/, [20, 31]],
];

interface DateBounds {
  year: number | null;
  /** MMDD. */
  first: number;
  last: number;
  isVague: boolean;
}

function parseDate(text: string): DateBounds {
  const yearMatch = new RegExp(`^${YEAR}`).exec(text)?.[0] ?? '';
  const [month = 0, day] = (text.slice(yearMatch.length).match(/\d+/g) ?? []).map(Number);
  const part = MONTH_PARTS.find(([pattern]) => pattern.test(text))?.[1];
  const [firstDay, lastDay] = part ?? [day ?? 1, day ?? 31];
  return {
    year: yearMatch === '' ? null : 2000 + (parseInt(yearMatch, 10) % 100),
    first: month * 100 + firstDay,
    last: month * 100 + lastDay,
    isVague: part !== undefined,
  };
}

function createRangePatterns(start: DateBounds, end: DateBounds): DayPattern[] {
  const crossedYearCount = end.last < start.first ? 1 : 0;
  const startYear = start.year ?? (end.year === null ? 0 : end.year - crossedYearCount);
  const endYear = end.year ?? (start.year === null ? 0 : start.year + crossedYearCount);
  const createRange = (from: number, to: number): DayPattern => ({
    kind: 'dates',
    from: startYear * 10_000 + from,
    to: endYear * 10_000 + to,
  });

  const widest = createRange(start.first, end.last);
  if (!start.isVague && !end.isVague) return [widest];
  const uncertainRange = { ...widest, isUncertain: true };
  const from = start.isVague ? start.last : start.first;
  const to = end.isVague ? end.first : end.last;
  const hasCertainDays = to >= from || crossedYearCount === 1;
  return hasCertainDays ? [createRange(from, to), uncertainRange] : [uncertainRange];
}

function createRangeToken([, startText = '', endText = startText]: RegExpExecArray): Token {
  return {
    kind: 'seasons',
    patterns: createRangePatterns(parseDate(startText), parseDate(endText)),
  };
}

const SEASON_NAMES: [string, Season[]][] = [
  ['동 ?· ?하절기|하 ?· ?동절기', ['warm', 'cold']],
  ['춘 ?·? ?추(?:절기|계|기)?|간절기', ['spring', 'autumn']],
  ['(?:여름|겨울|하계|동계)? ?방학', ['vacation']],
  ['하절기|하계|하기(?![가-힣])', ['warm']],
  ['동절기|동계|동기(?![가-힣])|겨울철?', ['cold']],
  ['여름철?|혹서기', ['summer']],
  ['춘절기|춘계|봄철?', ['spring']],
  ['추절기|추계|가을철?', ['autumn']],
  ['학기', ['semester']],
  ['[극준비]?성수기|비수기|혹한기|그 ?외 ?기간', ['undefined']],
];

export const DATE_LEXEMES: Lexeme[] = [
  // "3월 1일~10월 31일", "11~2월", "7월 중순~8월 말"
  createLexeme(
    String.raw`${NOT_AFTER_NUMBER}(${DATE}|${MONTH}(?=${RANGE_MARK}${MONTH} ?월))${RANGE_MARK}(${DATE}|(?<=월 ?~ ?)${MONTH}(?![\d:]))(?: ?까지)?`,
    createRangeToken,
  ),
  // "10월 3일~5일"
  createLexeme(
    String.raw`${NOT_AFTER_NUMBER}(${MONTH_DAY}) ?~ ?(${DAY})일?`,
    ([, startText = '', endDay]) => {
      const start = parseDate(startText);
      const last = start.first - (start.first % 100) + Number(endDay);
      return { kind: 'seasons', patterns: createRangePatterns(start, { ...start, last }) };
    },
  ),
  // "2026년 3월 1일부터" has no end, and the text may outlive what it describes.
  createLexeme(`(?=${YEAR})(${DATE}) ?(?:~|부터)`, ([, startText = '']) => {
    const { year, first } = parseDate(startText);
    const from = (year ?? 0) * 10_000 + first;
    return {
      kind: 'seasons',
      patterns: [{ kind: 'dates', from, to: LAST_DATE, isUncertain: true }],
    };
  }),
  // A lunar date other than 설 and 추석 cannot be placed in the calendar.
  createLexeme(`음력 ?${MONTH_DAY}`, () => null),
  createLexeme(`${NOT_AFTER_NUMBER}${MONTH_DAY}`, ([text]) => {
    const date = parseDate(text);
    return { kind: 'days', patterns: createRangePatterns(date, date) };
  }),
  // "7월", and the leading numbers of "3, 4, 9월"
  createLexeme(
    String.raw`${NOT_AFTER_NUMBER}(${MONTH_PART}|${MONTH}(?=(?: ?[,·/~] ?${MONTH}){1,11} ?월(?!요)))`,
    createRangeToken,
  ),
  // "매월 18일", "매월 1일, 15일"
  createLexeme(`매[월달] ?${DAY}일?(?: ?[,·/] ?${DAY}일?){0,9}(?<=일)`, ([text]) => ({
    kind: 'days',
    patterns: (text.match(/\d+/g) ?? []).map((day) => ({ kind: 'dayOfMonth', day: Number(day) })),
  })),
  // The default hours, in "7~8월 09:00~20:00 / 그 외 09:00~18:00"
  createLexeme(String.raw`그 ?외 ?(?:기간|계절|시기)?(?=[ :\]]{0,3}\d{1,2}:)`, () => ({
    kind: 'seasons',
    patterns: [{ kind: 'dates', from: 1_01, to: 12_31 }],
  })),
  ...SEASON_NAMES.map(([source, seasons]) =>
    createLexeme(`(?<![가-힣])(?:${source})`, () => ({
      kind: 'seasons',
      patterns: seasons.map((season) => ({ kind: 'season', season })),
    })),
  ),
];
