import type { Schedule } from '../schedule';
import { buildClosureRules } from './buildClosureRules';
import { buildHoursRules } from './buildHoursRules';
import { normalizeText } from './normalizeText';
import { hasToken, isTimeToken, type Token } from './token';
import { tokenize } from './tokenize';

/** Real texts stay under 500 characters. A longer one than this is not read at all. */
export const MAX_TEXT_LENGTH = 2000;

const UNKNOWN_SCHEDULE: Schedule = { hoursRules: [], closureRules: [], listsClosedDays: false };

export function parseSchedule(openInfo: string, closedInfo: string): Schedule {
  if (Math.max(openInfo.length, closedInfo.length) > MAX_TEXT_LENGTH) return UNKNOWN_SCHEDULE;
  const hoursLines = normalizeText(openInfo).map(tokenize);
  const closedLines = normalizeText(closedInfo).map(tokenize);
  return {
    hoursRules: buildHoursRules(hoursLines),
    closureRules: [
      ...buildClosureRules(closedLines),
      ...buildClosureRules(hoursLines.map(extractClosure)),
    ],
    listsClosedDays: hasToken(closedLines.flat(), 'days', 'neverClosed', 'alwaysOpen'),
  };
}

/** Returns the part of an opening-hours line that names closed days, as in "※ 월요일 휴무". */
function extractClosure(line: Token[]): Token[] {
  if (hasToken(line, 'only') && !hasToken(line, 'days', 'seasons'))
    return line.filter(() => !hasToken(line, '※', '('));
  const tail = line.slice(line.findLastIndex(isTimeToken) + 1);
  const isAboutTime = tail.length < line.length && !hasToken(tail, 'days');
  const namesClosure = hasToken(tail, 'closed', 'only', 'suspended', 'condition');
  return namesClosure && !isAboutTime ? tail : [];
}
