import { MINUTES_PER_DAY, type TimePoint, type TimeSpan } from '../schedule';
import { createLexeme, type Lexeme, type Token } from './token';

const HALF_DAY = MINUTES_PER_DAY / 2;
const MAX_CLOCK_MINUTE = 30 * 60;
/** A range that ends by 04:00 and starts later ends at night, not in the afternoon. */
const LATEST_NIGHT_CLOSE_MINUTE = 4 * 60;
/** How far sunrise and sunset on the mainland lie from those at the country's centre. */
const SUN_MARGIN_MINUTES = 20;
const LATEST_SUNSET_MINUTE = 20 * 60;

const DURATION = String.raw`(?:(?:\d|한|두) ?시간(?: ?\d\d ?분)?|\d{1,3} ?분)`;
const TIME_OF_DAY = String.raw`(?:(?:익일|다음 ?날|오전|오후|아침|저녁|새벽|밤|낮|[ap]m(?= ?\d)) ?){0,2}`;
const CLOCK = String.raw`\d{1,2}(?::\d\d(?::00)?(?!\d)(?:시(?![간설작]))?| ?시(?![간설작])(?: ?\d{1,2} ?분| ?반(?=$|[^가-힣]|부터|까지|에))?)(?: ?[ap]m(?! ?\d))?`;
const SUN = String.raw`(?:일출|일몰|해 ?질 ?(?:녘|때)|해 ?뜰 ?때)(?![봉대])(?: ?(?:[전후] ?)?${DURATION})?(?: ?(?:시[간각]?|전))?`;
const TIME = `(?:${TIME_OF_DAY}${CLOCK}|${SUN}|(?<![가-힣])자정|(?<![가-힣])정오)`;

export function createClockTime(minute: number, marginMinutes = 0): TimePoint {
  return { anchor: 'midnight', minute, marginMinutes };
}

function parseDuration(text: string): number {
  const digits = text.replace('한', '1').replace('두', '2');
  return (
    Number(/(\d) ?시간/.exec(digits)?.[1] ?? 0) * 60 + Number(/(\d+) ?분/.exec(digits)?.[1] ?? 0)
  );
}

function parseClockMinute(text: string): number {
  if (text === '자정') return MINUTES_PER_DAY;
  if (text === '정오') return HALF_DAY;
  const [hour = 0, minute = text.includes('반') ? 30 : 0] = (text.match(/\d+/g) ?? []).map(Number);
  if (minute >= 60) return Infinity;
  const clockMinute = hour * 60 + minute;
  if (hour === 12 && /밤|새벽/.test(text)) return clockMinute + HALF_DAY;
  const isAfternoon = /오후|저녁|pm/.test(text) || (hour < 6 ? /낮/ : /밤/).test(text);
  return isAfternoon && hour < 12 ? clockMinute + HALF_DAY : clockMinute;
}

function parseTime(text: string): TimePoint {
  if (!/일출|일몰|해/.test(text)) return createClockTime(parseClockMinute(text));
  return {
    anchor: /일출|뜰/.test(text) ? 'sunrise' : 'sunset',
    minute: parseDuration(text) * (text.includes('전') ? -1 : 1),
    marginMinutes: SUN_MARGIN_MINUTES,
  };
}

/** Places an end that reads earlier than its start in the afternoon or on the next day. */
function resolveEnd(startMinute: number, endMinute: number, text: string): TimePoint {
  const nextDayEnd = createClockTime(endMinute + MINUTES_PER_DAY);
  if (/익일|다음/.test(text) && endMinute < MINUTES_PER_DAY) return nextDayEnd;
  if (endMinute > startMinute) return createClockTime(endMinute);

  const afternoonMinute = endMinute + HALF_DAY;
  const isTwentyFourHourClock = /^(?:1[3-9]|2\d)/.test(text);
  const endsAtNight = /.(?:새벽|오전|밤|am$)/.test(text) || endMinute === startMinute;
  if (afternoonMinute <= startMinute || isTwentyFourHourClock || endsAtNight) return nextDayEnd;
  if (/오후|pm|^12/.test(text) && !/0\d:\d\d$/.test(text)) return createClockTime(afternoonMinute);
  if (endMinute <= LATEST_NIGHT_CLOSE_MINUTE && /0\d:\d\d$/.test(text)) return nextDayEnd;
  if (text.includes('시') || /[~ -][5-9]:\d\d$/.test(text)) return createClockTime(afternoonMinute);
  // "09:00~06:00" may end in the afternoon or the next morning.
  return createClockTime(afternoonMinute + HALF_DAY / 2, HALF_DAY / 2);
}

function createSpanToken([text, startText = '', endText = '']: RegExpExecArray): Token {
  const start = parseTime(startText);
  const end = parseTime(endText);
  if (Math.max(start.minute, end.minute) > MAX_CLOCK_MINUTE) return { kind: 'word', text };
  if (start.anchor === 'sunset' && end.minute > HALF_DAY && end.minute < LATEST_SUNSET_MINUTE) {
    // "일몰~18:00" would be empty for much of the year, so it is a mistake for sunrise.
    return { kind: 'word', text };
  }
  if (start.anchor !== 'midnight' || end.anchor !== 'midnight') {
    return { kind: 'span', span: { start, end } };
  }
  const startMinute = start.minute % MINUTES_PER_DAY;
  return {
    kind: 'span',
    span: { start: createClockTime(startMinute), end: resolveEnd(startMinute, end.minute, text) },
  };
}

function createTimeToken([text, timeText = '']: RegExpExecArray): Token {
  const time = parseTime(timeText);
  if (time.minute > MAX_CLOCK_MINUTE) return { kind: 'word', text };
  if (/^~|까지$|전$/.test(text)) return { kind: 'time', time, relation: 'until' };
  return { kind: 'time', time, relation: /(?:후|부터|~)$/.test(text) ? 'after' : 'at' };
}

export const WHOLE_DAY: TimeSpan = {
  start: createClockTime(0),
  end: createClockTime(MINUTES_PER_DAY),
};

export const TIME_LEXEMES: Lexeme[] = [
  createLexeme(
    String.raw`(${TIME}|(?<![\d:])\d{1,2}(?= ?[~-] ?\d{1,2} ?시))(?: ?후)? ?(?:~|-|부터 ?~?|에서) ?(${TIME})(?!~\d)(?: ?까지)?`,
    createSpanToken,
  ),
  createLexeme('24 ?시간|24시(?= ?(?:개방|운영|영업))', () => ({ kind: 'span', span: WHOLE_DAY })),
  createLexeme(String.raw`(?:~ ?)?(${TIME})(?: ?(?:까지|이?전|이?후|부터|~))?`, createTimeToken),
  createLexeme('야간(?= ?(?:시|에는?)? ?(?:출입|입장|산행|입산|통행))', () => ({
    kind: 'time',
    time: parseTime('일몰'),
    relation: 'after',
  })),
  createLexeme(`(${DURATION}) ?연장`, ([, duration = '']) => ({
    kind: 'extension',
    minutes: parseDuration(duration),
  })),
  // An offset from the start of a session is not a last entry.
  createLexeme(`(?:시작|출발|출항|공연|개장|예약) ?(?:시간 ?)?${DURATION} ?전`, () => null),
  createLexeme(`(${DURATION}) ?이?전`, ([, duration = '']) => ({
    kind: 'beforeClose',
    minutes: parseDuration(duration),
  })),
  createLexeme(
    '(?<![가-힣])(?:상시|항시)(?: ?(?:개방|오픈|운영|이용|관람)|(?! ?[가-힣]))|상시 ?개방|연중 ?개방|^(?:시간 ?)?제한 ?없음',
    () => ({ kind: 'alwaysOpen' }),
  ),
];
