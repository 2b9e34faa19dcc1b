import { DATE_LEXEMES } from './dateLexemes';
import { DAY_LEXEMES } from './dayLexemes';
import { KEYWORD_LEXEMES } from './keywordLexemes';
import { TIME_LEXEMES } from './timeLexemes';
import type { Token } from './token';

// Every repetition in a lexeme is bounded, so the work is linear in the length of the line.
const LEXEMES = [...TIME_LEXEMES, ...DATE_LEXEMES, ...DAY_LEXEMES, ...KEYWORD_LEXEMES];

/** Splits one normalised line into tokens. */
export function tokenize(line: string): Token[] {
  const tokens: Token[] = [];
  let index = 0;
  while (index < line.length) {
    const { token, length } = readToken(line, index);
    if (token) tokens.push(token);
    index += length;
  }
  return tokens;
}

function readToken(line: string, index: number): { token: Token | null; length: number } {
  if (line.charAt(index) === ' ') return { token: null, length: 1 };
  for (const { pattern, createToken } of LEXEMES) {
    pattern.lastIndex = index;
    const match = pattern.exec(line);
    if (match) return { token: createToken(match), length: match[0].length };
  }
  return { token: { kind: 'word', text: line.charAt(index) }, length: 1 };
}
