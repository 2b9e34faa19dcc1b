import type { DayFilter, DayPattern } from '../schedule';
import { hasToken, type Token } from './token';

export const EVERY_DAY: DayFilter = { seasons: [], days: [], exceptions: [] };

export function getPatterns(tokens: Token[], kind?: 'days' | 'seasons'): DayPattern[] {
  const patterns = tokens.flatMap((token) =>
    'patterns' in token && (kind ?? token.kind) === token.kind ? token.patterns : [],
  );
  // In "하절기(3월~10월)" the months define the season.
  const hasDateRange = patterns.some(
    (pattern) => pattern.kind === 'dates' && pattern.from !== pattern.to,
  );
  return hasDateRange ? patterns.filter((pattern) => pattern.kind !== 'season') : patterns;
}

/** Reads "일요일을 제외한 공휴일" and "주말 (공휴일 제외)" as well as plain lists of days. */
export function createFilter(tokens: Token[]): DayFilter {
  const exceptIndex = tokens.findIndex((token) => token.kind === 'except');
  const lead = tokens.slice(0, exceptIndex + 1);
  const openIndex = lead.findLastIndex((token) => token.kind === '(');
  const startIndex = hasToken(lead.slice(openIndex + 1), ')') ? -1 : openIndex;
  const excluded = tokens.slice(startIndex + 1, exceptIndex + 1);
  const included = [...tokens.slice(0, startIndex + 1), ...tokens.slice(exceptIndex + 1)];
  const exceptions = getPatterns(excluded);
  if (listsSeasonWithDays(included))
    return { seasons: [], days: getPatterns(included), exceptions };
  return {
    seasons: getPatterns(included, 'seasons'),
    days: getPatterns(included, 'days'),
    exceptions,
  };
}

/** "주말 및 성수기" is either of the two, whereas "성수기 주말" is both. */
function listsSeasonWithDays(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    const neighbors = tokens.slice(Math.max(0, index - 1), index + 2);
    const hasNamedSeason = getPatterns(neighbors).some(({ kind }) => kind === 'season');
    return token.kind === 'separator' && hasNamedSeason && hasToken(neighbors, 'days');
  });
}

/** Takes from `outer` whatever `inner` leaves open. */
export function mergeFilters(outer: DayFilter, inner: DayFilter): DayFilter {
  return {
    seasons: inner.seasons.length > 0 ? inner.seasons : outer.seasons,
    days: inner.days.length > 0 ? inner.days : outer.days,
    exceptions: inner.exceptions.length > 0 ? inner.exceptions : outer.exceptions,
  };
}

export function isEveryDay({ seasons, days, exceptions }: DayFilter): boolean {
  return seasons.length + days.length + exceptions.length === 0;
}
