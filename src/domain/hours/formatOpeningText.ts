const NAMED_ENTITIES = new Map([
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['quot', '"'],
  ['apos', "'"],
  ['nbsp', ' '],
  ['middot', '·'],
  ['sim', '~'],
  ['ndash', '–'],
  ['mdash', '—'],
  ['lsquo', '‘'],
  ['rsquo', '’'],
  ['ldquo', '“'],
  ['rdquo', '”'],
]);
const MAX_CODE_POINT = 0x10ffff;

const LINE_BREAK_TAG = /<\/?(?:br|p|div|li)\b[^<>]{0,100}>/gi;
// Providers also write headings in angle brackets, so only real tag names are removed.
const INLINE_TAG = /<\/?(?:a|b|i|u|em|strong|span|font|ul|ol)\b[^<>]{0,300}>/gi;
const ENTITY = /&(#\d{1,7}|#x[\da-f]{1,6}|[a-z]{2,6});/gi;

/** The positions at which a line starts, in replies that have lost their line breaks. */
const LINE_STARTS = [
  // A heading or a note, unless it opens a parenthesis or follows a bullet.
  /(?<!(?:^|[(-]) ?)(?=[[※])/gm,
  // A bullet. A hyphen before a lone time is a range, as in "09:00 - 18:00".
  /(?<=[\d)\]] ?|[가-힣])(?=- ?(?:\d{1,2}:\d\d ?[~∼～]|\d{1,2}(?:[월회부]|일차|[~/]\d)))(?<!\d[월일]? ?(?=-\d{1,2}[월/]))/g,
  /(?<=:\d\d ?|[)\]] ?)(?=- ?(?!익일|다음|오[전후]|일몰|자정|새벽)[가-힣])/g,
  /(?<=[가-힣])(?<![월화수목금토일시분출])(?=- [가-힣])/g,
  /(?<=\] ?)(?=- )/g,
  // A word that touches the end of a time range, unless it is a suffix of that time.
  /(?<=[~∼～] ?\d\d:\d\d)(?=(?!까지|시(?!설)|분(?!수)|[은는에만]|사이)[가-힣]{2}[^\n]{0,30}\d:\d\d)/g,
];

/** Returns a provider's opening text as plain lines, without markup. */
export function formatOpeningText(text: string): string {
  const plainText = text
    .replace(LINE_BREAK_TAG, '\n')
    .replace(INLINE_TAG, '')
    .replace(ENTITY, decodeEntity)
    .replace(/[^\S\n]+/g, ' ');
  return LINE_STARTS.reduce((result, lineStart) => result.replace(lineStart, '\n'), plainText)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n');
}

function decodeEntity(entity: string, name: string): string {
  if (!name.startsWith('#')) return NAMED_ENTITIES.get(name) ?? entity;
  const codePoint = Number(name.replace('#', '0'));
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
}
