const DAYS_IN_LONGEST_MONTH = 31;

/** Two or more numbers that end in 일, such as "1, 6일" or "2일+7일". "5일장" names no day. */
const DAY_LIST_PATTERN = /(?:^|\D)((?:\d{1,2}\s?일?\s{0,3}[,+/·ㆍ.]\s{0,3}){1,11}\d{1,2})\s?일/;

/**
 * Reads market days from a title ("공성장 (1, 6일)"), a cycle ("2일+7일") or a `fairday` text
 * ("2일 / 7일"). Returns them in ascending order, or undefined when `text` lists none.
 */
export function parseMarketDays(text: string): number[] | undefined {
  const numbers = DAY_LIST_PATTERN.exec(text)?.[1]?.match(/\d+/g);
  if (!numbers) return undefined;
  // Some titles write the 10th, 20th and 30th as "0일".
  const days = numbers.map((number) => Number(number) || 10);
  if (days.some((day) => day > DAYS_IN_LONGEST_MONTH)) return undefined;
  return [...new Set(days)].sort((first, second) => first - second);
}

/** "공성장 (1, 6일)" is "공성장": the days are shown apart, and the voice must not read them out. */
export function removeMarketDays(title: string): string {
  return title.replace(/ ?\([\d\s,·일]+\)/g, (note) => (parseMarketDays(note) ? '' : note));
}

/** Only the last digit counts: a market on the 3rd is also held on the 13th and the 23rd. */
export function isMarketDay(marketDays: readonly number[], dayOfMonth: number): boolean {
  return marketDays.some((day) => day % 10 === dayOfMonth % 10);
}
