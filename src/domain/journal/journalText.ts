import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;

interface JournalText {
  title: string;
  notes: string;
}

/** Counts grapheme clusters: a Hangul syllable, a flag and a family emoji are one character each. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function isWithinLimits({ title, notes }: JournalText): boolean {
  return countCharacters(title) <= MAX_TITLE_LENGTH && countCharacters(notes) <= MAX_NOTES_LENGTH;
}

/** Returns the text to store: trimmed, with a one-line title that is never blank. */
export function normalizeText({ title, notes }: JournalText, defaultTitle: string): JournalText {
  return { title: title.replace(/\s+/g, ' ').trim() || defaultTitle, notes: notes.trim() };
}
