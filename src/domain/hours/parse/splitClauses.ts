import { hasToken, joinWords, type Token } from './token';

/** One item of a closed-day list, or a remark on the items before it. */
export interface Clause {
  facility: string;
  tokens: Token[];
  kind: 'item' | 'parenthesis' | 'note';
}

const LABEL_LIMITS: Token['kind'][] = [
  ']',
  ':',
  'days',
  'neverClosed',
  'alwaysOpen',
  '※',
  'proviso',
];

/** Splits the tokenised lines of a closed-day text into clauses. */
export function splitClauses(lines: Token[][]): Clause[] {
  let facility = '';
  let headingSeasons: Token[] = [];
  return lines.flatMap((line) => {
    const label = readLabel(line);
    if (label.length > 0) {
      // "[정기 휴관일]" and "[입산 금지]" name no facility.
      facility = hasToken(label, 'closed') ? '' : joinWords(label);
      headingSeasons = label.filter(({ kind }) => kind === 'seasons');
    }
    return splitLine(line.slice(label.length)).map(({ kind, tokens }) => {
      const isUnderHeading = kind === 'item' && hasToken(tokens, 'days', 'closed');
      return { facility, kind, tokens: isUnderHeading ? [...headingSeasons, ...tokens] : tokens };
    });
  });
}

/** Returns the leading "[박물관]", "동절기 :" or "- 박물관" of a line. */
function readLabel(line: Token[]): Token[] {
  const endIndex = line.findIndex(({ kind }) => LABEL_LIMITS.includes(kind));
  const endKind = line[endIndex]?.kind;
  if (endKind === ']' || endKind === ':') return line.slice(0, endIndex + 1);
  const lead = line.slice(0, Math.max(0, endIndex));
  return lead[0]?.kind === '-' && hasToken(lead, 'word') && !hasToken(lead, 'seasons') ? lead : [];
}

function splitLine(line: Token[]): Omit<Clause, 'facility'>[] {
  let clause: Omit<Clause, 'facility'> = { tokens: [], kind: 'item' };
  const clauses = [clause];
  const startClause = (kind: Clause['kind']) => {
    clause = { tokens: [], kind };
    clauses.push(clause);
  };

  let depth = 0;
  line.forEach((token, index) => {
    if (token.kind === '(') depth += 1;
    if (token.kind === ')') depth = Math.max(0, depth - 1);
    const isItem = clause.kind === 'item';
    if (token.kind === '(' && isItem && !startsWithSeasonList(line.slice(index + 1))) {
      startClause('parenthesis');
    } else if (token.kind === ')' && clause.kind === 'parenthesis' && depth === 0) {
      startClause('item');
    } else if ((token.kind === '※' || token.kind === 'proviso') && isItem) {
      startClause('note');
    } else if (
      token.kind === 'separator' &&
      depth === 0 &&
      endsAtSeparator(clause, line[index + 1])
    ) {
      startClause('item');
    } else {
      clause.tokens.push(token);
    }
  });
  return clauses.filter(({ tokens }) => tokens.length > 0);
}

/** The parentheses of "매주 월요일(11월~3월)" and "동절기(12월~2월)" are part of the item. */
function startsWithSeasonList(tokens: Token[]): boolean {
  return tokens.find(({ kind }) => kind !== 'seasons' && kind !== 'separator')?.kind === ')';
}

function isSingleMonth(token: Token | undefined): boolean {
  return (
    token?.kind === 'seasons' &&
    token.patterns.every((pattern) => pattern.kind === 'dates' && pattern.to - pattern.from === 30)
  );
}

function endsAtSeparator(
  { kind, tokens }: Omit<Clause, 'facility'>,
  nextToken: Token | undefined,
): boolean {
  // "3월, 9월 첫째 월요일" does not close the whole of March.
  if (isSingleMonth(tokens.at(-1)) && isSingleMonth(nextToken)) return false;
  // "월요일이 공휴일인 경우, 다음날 휴관" continues until the condition has its consequence.
  if (!hasToken(tokens, 'condition')) return kind === 'item';
  return hasToken(tokens.slice(-1), 'closed', 'nextDay', 'nextWorkday');
}
