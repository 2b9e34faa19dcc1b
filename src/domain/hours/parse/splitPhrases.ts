import { hasToken, isTimeToken, type TimeToken, type Token } from './token';

/** One time expression with the tokens that qualify it. */
export interface Phrase {
  prefix: Token[];
  time: TimeToken;
  suffix: Token[];
  isParenthesized: boolean;
}

const BOUNDARIES: Token['kind'][] = ['separator', '(', ')', '※', '-', 'proviso'];

const SUBJECT_CHANGES: Token['kind'][] = ['(', ')', '※', 'proviso', 'days', 'seasons'];

/** Splits a line into one phrase for each time expression in it. */
export function splitPhrases(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let startIndex = 0;
  let depth = 0;
  tokens.forEach((token, index) => {
    if (token.kind === '(') depth += 1;
    if (token.kind === ')') depth = Math.max(0, depth - 1);
    if (!isTimeToken(token)) return;
    const suffix = readSuffix(tokens.slice(index + 1));
    const prefix = dropClosure(tokens.slice(startIndex, index));
    phrases.push({ prefix, time: token, suffix, isParenthesized: depth > 0 });
    startIndex = index + 1 + suffix.length;
  });
  return phrases;
}

/** In "월요일 휴무 / 09:00~18:00" the days are not those of the time. */
function dropClosure(prefix: Token[]): Token[] {
  const closure = prefix.slice(0, prefix.findLastIndex((token) => token.kind === 'closed') + 1);
  return hasToken(closure, 'days', 'seasons') ? prefix.slice(closure.length) : prefix;
}

/** In "09:00~18:00 (월요일 휴무)" the tokens after the parenthesis are about something else. */
export function getAdjacentTokens({ prefix, suffix }: Phrase): Token[] {
  const endIndex = suffix.findIndex(({ kind }) => SUBJECT_CHANGES.includes(kind));
  return [...prefix, ...(endIndex === -1 ? suffix : suffix.slice(0, endIndex))];
}

/** Returns the leading tokens of `rest` that belong to the time before them, not to the next one. */
function readSuffix(rest: Token[]): Token[] {
  const nextTimeIndex = rest.findIndex(isTimeToken);
  if (nextTimeIndex === -1) return rest;
  const between = rest.slice(0, nextTimeIndex);

  // "09:00~18:00(평일), 10:00~17:00(주말)", but not "(평일) 09:00~18:00 (주말) 10:00~17:00"
  const closeIndex = between.findIndex((token) => token.kind === ')');
  if (between[0]?.kind === '(' && closeIndex !== -1) {
    const labelsNextTime =
      closeIndex === between.length - 1 && rest[nextTimeIndex + 1]?.kind !== '(';
    return labelsNextTime ? [] : between.slice(0, closeIndex + 1);
  }

  // "(17:00 입장마감), ...", but not "09:00~18:00 토요일, 일요일 10:00~17:00"
  const boundaryIndex = between.findIndex((token) => BOUNDARIES.includes(token.kind));
  const suffix = between.slice(0, Math.max(0, boundaryIndex));
  const isLabelOfNextTime =
    hasToken(suffix, 'days', 'seasons', 'word') && !hasToken(suffix, 'closed', 'deadline');
  return isLabelOfNextTime && between[boundaryIndex]?.kind !== ')' ? [] : suffix;
}
