/** Three-valued logic: `maybe` when the readings of a text disagree. */
export type Match = 'yes' | 'no' | 'maybe';

export function toMatch(condition: boolean): Match {
  return condition ? 'yes' : 'no';
}

export function matchAny(matches: Match[]): Match {
  if (matches.includes('yes')) return 'yes';
  return matches.includes('maybe') ? 'maybe' : 'no';
}

export function matchAll(matches: Match[]): Match {
  if (matches.includes('no')) return 'no';
  return matches.includes('maybe') ? 'maybe' : 'yes';
}

export function negateMatch(match: Match): Match {
  return match === 'maybe' ? 'maybe' : toMatch(match === 'no');
}

/** Turns `yes` into `maybe` when `isUncertain` is true. */
export function weakenMatch(match: Match, isUncertain = false): Match {
  return isUncertain && match === 'yes' ? 'maybe' : match;
}
