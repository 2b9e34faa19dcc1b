import { formatOpeningText } from '../formatOpeningText';

const FULL_WIDTH_OFFSET = 0xfee0;

const REPLACEMENTS: [RegExp, string][] = [
  [/[∼〜˜]/g, '~'],
  [/[‐‑–—−]/g, '-'],
  [/[∙ㆍ․⸱・‧&]/g, '·'],
  [/_/g, ','],
  [/[<【〈]/g, '['],
  [/[>】〉]/g, ']'],
  [/^[•▪○●◦■□▶·]/gm, '-'],
  [/\*/g, '※'],
  [/(?<=\d)(?:\.:|;|::| : ?(?=[0-5]0(?![\d:])))(?=\d\d)/g, ':'],
];

/** Returns the lines of a provider's text, with one spelling for each punctuation mark. */
export function normalizeText(text: string): string[] {
  const halfWidthText = formatOpeningText(text)
    .replace(/[！-～]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .toLowerCase();
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    halfWidthText,
  ).split('\n');
}
