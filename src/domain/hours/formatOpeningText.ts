/** Returns a provider's opening text as plain lines. */
export function formatOpeningText(text: string): string {
  return text.replace(/<br\s?\/?>/gi, '\n').trim();
}
