const MIN_NAME_LENGTH = 2;

/** Keeps only the letters and digits, which the datasets agree on. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^0-9a-z가-힣]/g, '');
}

/** Returns each name of a title such as "남원장 / 남원공설시장 (4, 9일)", normalized. */
export function listAliases(title: string): string[] {
  return title
    .split(/[/·,&()[\]]/)
    .map(normalizeName)
    .filter((alias) => alias.length >= MIN_NAME_LENGTH && !/^\d+일?$/.test(alias));
}

/** Whether a name of one list contains a name of the other. */
export function haveOverlappingName(first: readonly string[], second: readonly string[]): boolean {
  const contains = (name: string, part: string) =>
    part.length >= MIN_NAME_LENGTH && name.includes(part);
  return first.some((a) => second.some((b) => contains(a, b) || contains(b, a)));
}
