import type { DayPattern, TimePoint, TimeSpan } from '../schedule';

export type Keyword =
  | 'break'
  | 'closed'
  | 'condition'
  | 'deadline'
  | 'entry'
  | 'except'
  | 'lodging'
  | 'marketDay'
  | 'neverClosed'
  | 'nextDay'
  | 'nextWorkday'
  | 'notVisiting'
  | 'only'
  | 'open'
  | 'proviso'
  | 'suspended'
  | 'varies';

export type Punctuation = '(' | ')' | '[' | ']' | '※' | '-' | ':' | 'separator';

export type TimeToken =
  | { kind: 'span'; span: TimeSpan }
  | { kind: 'alwaysOpen' }
  | { kind: 'time'; time: TimePoint; relation: 'at' | 'until' | 'after' }
  | { kind: 'beforeClose'; minutes: number }
  | { kind: 'extension'; minutes: number };

export type Token =
  | TimeToken
  | { kind: 'days' | 'seasons'; patterns: DayPattern[] }
  | { kind: Keyword | Punctuation }
  /** Text outside the lexicon, such as the name of a facility. */
  | { kind: 'word'; text: string };

export interface Lexeme {
  pattern: RegExp;
  /** Returns null for text that carries no meaning. */
  createToken: (match: RegExpExecArray) => Token | null;
}

export function createLexeme(source: string, createToken: Lexeme['createToken']): Lexeme {
  return { pattern: new RegExp(source, 'y'), createToken };
}

export function isTimeToken(token: Token): token is TimeToken {
  return ['span', 'alwaysOpen', 'time', 'beforeClose', 'extension'].includes(token.kind);
}

export function hasToken(tokens: Token[], ...kinds: Token['kind'][]): boolean {
  return tokens.some((token) => kinds.includes(token.kind));
}

export function joinWords(tokens: Token[]): string {
  return tokens.map((token) => (token.kind === 'word' ? token.text : '')).join('');
}
