import { countCharacters, isWithinLimits, normalizeText } from './journalText';

describe('countCharacters', () => {
  it.each([
    ['a Hangul syllable', '길'],
    ['a decomposed Hangul syllable', '길'.normalize('NFD')],
    ['an emoji with a skin tone', '👍🏽'],
    ['a family emoji', '👨‍👩‍👧‍👦'],
    ['a flag', '🇰🇷'],
  ])('counts %s as one character', (_name, text) => {
    expect(countCharacters(text)).toBe(1);
  });
});

describe('isWithinLimits', () => {
  it('accepts a title of 60 characters and notes of 2,000', () => {
    expect(isWithinLimits({ title: '🚗'.repeat(60), notes: '길'.repeat(2000) })).toBe(true);
  });

  it('rejects a title of 61 characters', () => {
    expect(isWithinLimits({ title: 'a'.repeat(61), notes: '' })).toBe(false);
  });

  it('rejects notes of 2,001 characters', () => {
    expect(isWithinLimits({ title: '', notes: 'a'.repeat(2001) })).toBe(false);
  });
});

describe('normalizeText', () => {
  it('replaces a blank title with defaultTitle', () => {
    expect(normalizeText({ title: ' \n', notes: '' }, 'Default').title).toBe('Default');
  });

  it('joins the lines of a pasted title', () => {
    expect(normalizeText({ title: 'East\ncoast ', notes: '' }, '').title).toBe('East coast');
  });

  it('keeps the line breaks inside notes', () => {
    expect(normalizeText({ title: '', notes: 'One\n\nTwo\n' }, '').notes).toBe('One\n\nTwo');
  });
});
