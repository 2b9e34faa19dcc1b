import { hasToken, joinWords, type Token } from './token';

/** One item of a closed-day list, or a remark on the items before it. */
export interface Clause {
  facility: string;
  tokens: Token[];
  kind: 'item' | 'parenthesis' | 'note';
}

/** Splits the tokenised lines of a closed-day text into clauses. */
export function splitClauses(lines: Token[][]): Clause[] {
  let facility = '';
  return lines.flatMap((line) => {
    const label = readLabel(line);
    // A label such as "[정기 휴관일]" or "[동절기]" names no facility.
    if (!hasToken(label, 'word') || hasToken(label, 'closed')) return splitLine(line, facility);
    facility = joinWords(label);
    return splitLine(line.slice(label.length), facility);
  });
}

/** Returns the leading "[박물관]", "박물관 :" or "- 박물관" of a line. */
function readLabel(line: Token[]): Token[] {
  const endIndex = line.findIndex(({ kind }) =>
    [']', ':', 'days', 'seasons', 'neverClosed', 'alwaysOpen', '※', 'proviso'].includes(kind),
  );
  const endKind = line[endIndex]?.kind;
  if (endKind === ']' || endKind === ':') return line.slice(0, endIndex + 1);
  return line[0]?.kind === '-' && endKind !== undefined ? line.slice(0, endIndex) : [];
}

function splitLine(line: Token[], facility: string): Clause[] {
  let clause: Clause = { facility, tokens: [], kind: 'item' };
  const clauses = [clause];
  const startClause = (kind: Clause['kind']) => {
    clause = { facility, tokens: [], kind };
    clauses.push(clause);
  };

  let depth = 0;
  for (const token of line) {
    if (token.kind === '(') {
      if (clause.kind === 'item') startClause('parenthesis');
      depth += 1;
    } else if (token.kind === ')') {
      depth = Math.max(0, depth - 1);
      if (depth === 0 && clause.kind === 'parenthesis') startClause('item');
    } else if (clause.kind === 'item' && (token.kind === '※' || token.kind === 'proviso')) {
      startClause('note');
    } else if (token.kind === 'separator' && endsAtSeparator(clause)) {
      startClause('item');
    } else {
      clause.tokens.push(token);
    }
  }
  return clauses.filter(({ tokens }) => tokens.length > 0);
}

function endsAtSeparator({ kind, tokens }: Clause): boolean {
  // "월요일이 공휴일인 경우, 다음날 휴관" continues until the condition has its consequence.
  if (hasToken(tokens, 'condition'))
    return kind !== 'parenthesis' && tokens.at(-1)?.kind === 'closed';
  return kind === 'item';
}
