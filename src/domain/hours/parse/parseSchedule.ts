import type { ClosureRule, HoursRule, Schedule } from '../schedule';
import { buildClosureRules } from './buildClosureRules';
import { buildHoursRules } from './buildHoursRules';
import { normalizeText } from './normalizeText';
import { hasToken, isTimeToken, type Token } from './token';
import { tokenize } from './tokenize';

/** Real texts stay under 500 characters. A longer one than this is not read at all. */
export const MAX_TEXT_LENGTH = 2000;

const UNKNOWN_SCHEDULE: Schedule = { hoursRules: [], closureRules: [], listsClosedDays: false };

/** Normalises and tokenises a place's two texts, then builds their rules. */
export function parseSchedule(openInfo: string, closedInfo: string): Schedule {
  if (Math.max(openInfo.length, closedInfo.length) > MAX_TEXT_LENGTH) return UNKNOWN_SCHEDULE;
  const hoursLines = normalizeText(openInfo).map(tokenize);
  const closedLines = normalizeText(closedInfo).map(tokenize);
  const hoursRules = buildHoursRules(hoursLines);
  return {
    hoursRules,
    closureRules: [
      ...buildClosureRules(closedLines),
      ...buildInlineClosures(hoursLines, hoursRules),
    ],
    listsClosedDays: hasToken(closedLines.flat(), 'days', 'neverClosed', 'alwaysOpen'),
  };
}

/** Builds the closures that the opening-hours text names, as in "※ 월요일 휴무". */
function buildInlineClosures(lines: Token[][], hoursRules: HoursRule[]): ClosureRule[] {
  const closureLines = lines.flatMap(splitAtTimes).filter(namesClosure);
  // Among several facilities or headings, a closure may be for only one of them.
  const facilities = new Set(hoursRules.map(({ facility }) => facility));
  const isScoped = facilities.size > 1 || hasToken(lines.flat(), '[');
  return buildClosureRules(closureLines).map((rule) => ({
    ...rule,
    isUncertain: rule.isUncertain || isScoped,
  }));
}

/** Returns the runs of tokens between the times of a line. */
function splitAtTimes(line: Token[]): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of line) {
    if (isTimeToken(token)) runs.push([]);
    else runs.at(-1)?.push(token);
  }
  // The days in "월요일 휴무 / 화~일 09:00~18:00" that follow the keyword belong to the next time.
  return runs.map((run, index) =>
    index === runs.length - 1
      ? run
      : run.slice(0, run.findLastIndex(({ kind }) => kind === 'closed' || kind === 'only') + 1),
  );
}

function namesClosure(tokens: Token[]): boolean {
  if (hasToken(tokens, 'days', 'seasons')) return hasToken(tokens, 'closed', 'only', 'condition');
  // "축제 기간에만 운영" closes the place on days that the text does not give.
  return hasToken(tokens, 'suspended') || (hasToken(tokens, 'only') && !hasToken(tokens, '※', '('));
}
