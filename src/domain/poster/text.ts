import type { Size } from '../geo/viewport';
import { TITLE_BOX } from './canvas';

export interface TextLayout {
  fontSize: number;
  lineHeight: number;
  lineCount: number;
}

/** Upper estimates for Pretendard Bold, since a layout without a UI cannot measure text. */
const GLYPH_WIDTHS_EM: readonly (readonly [pattern: RegExp, widthEm: number])[] = [
  [/[ iIjl.,:;'!|]/, 0.3],
  [/[frt()[\]-]/, 0.44],
  [/[mwMW@%]/, 0.98],
  [/[A-Z&\d]/, 0.74],
  [/[!-~]/, 0.62],
  [/[가-힣]/, 0.88],
];
/** Emoji and other scripts come from the system's fonts. */
const FALLBACK_GLYPH_WIDTH_EM = 1.3;

const TITLE_FONT_SIZES = [48, 42, 36, 30, 26];
/** Sixty emoji fit at this size. */
const MIN_TITLE_FONT_SIZE = 19;
const BALANCED_WIDTH_RATIOS = [0.6, 0.65, 0.7, 0.75, 0.8, 0.85, 0.9];
const LINE_HEIGHT_RATIO = 1.19;

const MAX_LABEL_WIDTH_EM = 13;
const MAX_LABEL_LINE_COUNT = 2;

function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const glyph of text) {
    widthEm +=
      GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(glyph))?.[1] ?? FALLBACK_GLYPH_WIDTH_EM;
  }
  return widthEm * fontSize;
}

/** Wraps between words, and inside a word that is wider than `maxWidth`. */
function estimateLineWidths(text: string, fontSize: number, maxWidth: number): number[] {
  const lineWidths: number[] = [];
  let lineWidth = 0;
  for (const word of text.split(' ')) {
    const extendedWidth = lineWidth + estimateTextWidth(` ${word}`, fontSize);
    if (lineWidth > 0 && extendedWidth <= maxWidth) {
      lineWidth = extendedWidth;
      continue;
    }
    if (lineWidth > 0) lineWidths.push(lineWidth);
    lineWidth = estimateTextWidth(word, fontSize);
    while (lineWidth > maxWidth) {
      lineWidths.push(maxWidth);
      // Up to one glyph's width stays empty at the end of the line.
      lineWidth -= maxWidth - fontSize;
    }
  }
  return [...lineWidths, lineWidth];
}

/** Returns the narrowest width that adds no line, so that the last line is not a lone word. */
function getBalancedTitleWidth(title: string, fontSize: number): number {
  const countLines = (width: number) => estimateLineWidths(title, fontSize, width).length;
  const lineCount = countLines(TITLE_BOX.width);
  if (lineCount === 1) return TITLE_BOX.width;
  const longestWordWidth = Math.max(
    ...title.split(' ').map((word) => estimateTextWidth(word, fontSize)),
  );
  return (
    BALANCED_WIDTH_RATIOS.map((ratio) => ratio * TITLE_BOX.width).find(
      (width) => width >= longestWordWidth && countLines(width) === lineCount,
    ) ?? TITLE_BOX.width
  );
}

/** Returns the largest type at which `title` fits its box, and the width to wrap it at. */
export function layOutTitle(title: string): TextLayout & { width: number } {
  const getMaxLineCount = (fontSize: number) =>
    Math.floor(TITLE_BOX.height / (fontSize * LINE_HEIGHT_RATIO));
  const fontSize =
    TITLE_FONT_SIZES.find(
      (size) => estimateLineWidths(title, size, TITLE_BOX.width).length <= getMaxLineCount(size),
    ) ?? MIN_TITLE_FONT_SIZE;
  return {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    lineCount: getMaxLineCount(fontSize),
    width: getBalancedTitleWidth(title, fontSize),
  };
}

/** Returns the type and size of a stop's label. A name that needs more lines is ellipsised. */
export function layOutLabelText(name: string, fontSize: number): TextLayout & Size {
  const lineWidths = estimateLineWidths(name, fontSize, MAX_LABEL_WIDTH_EM * fontSize);
  const lineCount = Math.min(lineWidths.length, MAX_LABEL_LINE_COUNT);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  return {
    fontSize,
    lineHeight,
    lineCount,
    width: Math.max(...lineWidths),
    height: lineCount * lineHeight,
  };
}
