import fc from 'fast-check';

import { formatOpeningText } from './formatOpeningText';

describe('formatOpeningText', () => {
  it('turns break tags into single line breaks', () => {
    expect(formatOpeningText('온실<br> <BR />정원<br/>')).toBe('온실\n정원');
  });

  it('removes inline tags and keeps a heading in angle brackets', () => {
    expect(formatOpeningText('<여름> <strong>08:00</strong>')).toBe('<여름> 08:00');
  });

  it('decodes named and numeric entities', () => {
    expect(formatOpeningText('설&amp;추석&nbsp;&#126;&#x7E;')).toBe('설&추석 ~~');
  });

  it('keeps an entity that names no character', () => {
    expect(formatOpeningText('&zzz; &#9999999;')).toBe('&zzz; &#9999999;');
  });

  it.each([
    ['[여름]08:00~20:00[겨울]08:00~16:00', '[여름]08:00~20:00\n[겨울]08:00~16:00'],
    ['[온실]- 08:00~20:00- 매표 마감 19:00', '[온실]\n- 08:00~20:00\n- 매표 마감 19:00'],
    ['- 4월 08:00~20:00- 5월 08:00~21:00', '- 4월 08:00~20:00\n- 5월 08:00~21:00'],
    ['08:00~20:00※ 예약 필수', '08:00~20:00\n※ 예약 필수'],
    ['08:00~20:00온실 09:00~16:00', '08:00~20:00\n온실 09:00~16:00'],
  ])('separates the lines of "%s"', (text, expected) => {
    expect(formatOpeningText(text)).toBe(expected);
  });

  it.each([
    '08:00 - 20:00',
    '4월-10월 08:00-20:00',
    '4월 - 10월',
    '월 - 금 18:00 - 익일 02:00',
    '08:00~20:00 (※ 예약 필수)',
    '08:00~20:00까지 (매표 19:00)',
  ])('keeps "%s" on one line', (text) => {
    expect(formatOpeningText(text)).toBe(text);
  });

  it('changes only the white space of text without markup', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'09:~-[]()※ \n월온실'),
      size: 'medium',
    });
    const removeWhiteSpace = (text) => text.replace(/\s/g, '');
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(removeWhiteSpace(formatOpeningText(text))).toBe(removeWhiteSpace(text));
      }),
      { seed: 20262 },
    );
  });
});
