import type { DayFilter } from '../schedule';
import { createFilter, EVERY_DAY, isEveryDay, mergeFilters } from './dayFilter';
import { getAdjacentTokens, type Phrase, splitPhrases } from './splitPhrases';
import { hasToken, isTimeToken, joinWords, type TimeToken, type Token } from './token';

/** A time expression with everything that its line and the headings above it say about it. */
export interface Statement {
  time: TimeToken;
  /** The tokens around the time, and those of its heading. */
  context: Token[];
  /** Those of `context` that are certainly about the time. */
  subject: Token[];
  /** The name of the facility in the heading, and in the statement itself. */
  headingLabel: string;
  label: string;
  filter: DayFilter;
  /** The part of `filter` that the statement itself gives. */
  ownFilter: DayFilter;
  lineIndex: number;
  /** The index of the line that holds the nearest heading. */
  blockIndex: number;
  /** The statement follows ※ or 단, or stands in parentheses after another one. */
  isAside: boolean;
}

interface Heading {
  tokens: Token[];
  label: string;
  filter: DayFilter;
  lineIndex: number;
}

const NO_HEADING: Heading = { tokens: [], label: '', filter: EVERY_DAY, lineIndex: -1 };

export function readStatements(lines: Token[][]): Statement[] {
  let heading = NO_HEADING;
  return lines.flatMap((line, lineIndex) => {
    const headingLength = measureHeading(line);
    if (headingLength > 0) heading = readHeading(line.slice(0, headingLength), heading, lineIndex);
    return readLine(line.slice(headingLength), heading, lineIndex);
  });
}

/** Returns how many leading tokens of `line` apply to the lines below it. */
function measureHeading(line: Token[]): number {
  const firstKind = line[0]?.kind;
  const bracketed = line.slice(0, line.findIndex((token) => token.kind === ']') + 1);
  if (firstKind === '[' && bracketed.length > 0 && !bracketed.some(isTimeToken)) {
    return line.some(isTimeToken) ? bracketed.length : line.length;
  }
  if (firstKind === '※' || line.some(isTimeToken)) return 0;
  return hasToken(line, 'closed', 'varies', 'proviso', 'neverClosed') ? 0 : line.length;
}

function readHeading(tokens: Token[], previous: Heading, lineIndex: number): Heading {
  const label = joinWords(tokens);
  const filter = createFilter(tokens);
  if (label !== '' || isEveryDay(filter)) {
    const isSubheading = tokens[0]?.kind === '-';
    return {
      tokens,
      label,
      filter: isSubheading ? mergeFilters(previous.filter, filter) : filter,
      lineIndex,
    };
  }
  // A heading of days alone subdivides the facility above it, and an unbracketed one the season.
  const outerFilter = tokens[0]?.kind === '[' ? EVERY_DAY : previous.filter;
  return {
    tokens: previous.label === '' ? tokens : previous.tokens,
    label: previous.label,
    filter: mergeFilters(outerFilter, filter),
    lineIndex,
  };
}

function readLine(tokens: Token[], heading: Heading, lineIndex: number): Statement[] {
  let previousFilter = EVERY_DAY;
  let previousContext: Token[] = [];
  let previousLabel = '';
  let isNote = false;
  return splitPhrases(tokens).map((phrase, phraseIndex) => {
    const ownFilter = readPhraseFilter(phrase);
    const isBare = phrase.prefix.length === 1 && phrase.prefix[0]?.kind === 'separator';
    const label = isBare ? previousLabel : joinWords(phrase.prefix);
    previousLabel = label;
    const lineFilter = inheritsFilter(phrase, ownFilter, previousFilter)
      ? mergeFilters(previousFilter, ownFilter)
      : ownFilter;
    // In "휴게시간 12:00~13:00, 17:00~18:00" the keyword holds for both times.
    const continuesList =
      !hasToken(phrase.prefix, 'word') && phrase.prefix[0]?.kind === 'separator';
    const context = [...(continuesList ? previousContext : []), ...phrase.prefix, ...phrase.suffix];
    if (!phrase.isParenthesized || phraseIndex === 0) previousFilter = lineFilter;
    previousContext = continuesList ? previousContext : context;
    isNote ||= hasToken(phrase.prefix, '※', 'proviso');
    return {
      time: phrase.time,
      context: [...heading.tokens, ...context],
      subject: [...heading.tokens, ...getAdjacentTokens(phrase)],
      headingLabel: heading.label,
      label,
      filter:
        isNote && !isEveryDay(ownFilter) ? lineFilter : mergeFilters(heading.filter, lineFilter),
      ownFilter,
      lineIndex,
      blockIndex: heading.lineIndex,
      isAside: isNote || (phrase.isParenthesized && phraseIndex > 0),
    };
  });
}

function readPhraseFilter({ prefix, suffix }: Phrase): DayFilter {
  // In "09:00~18:00 (월요일 휴무)" the suffix names other days than those of the time.
  const namesOtherDays = hasToken(suffix, 'closed', 'varies', 'open', 'neverClosed', 'word');
  return mergeFilters(namesOtherDays ? EVERY_DAY : createFilter(suffix), createFilter(prefix));
}

/** In "하절기 평일 09:00~18:00 / 주말 09:00~20:00" the season holds for both times. */
function inheritsFilter(phrase: Phrase, ownFilter: DayFilter, previous: DayFilter): boolean {
  const hasSeasonAndDays = previous.seasons.length > 0 && previous.days.length > 0;
  return phrase.isParenthesized || hasSeasonAndDays || isEveryDay(ownFilter);
}
