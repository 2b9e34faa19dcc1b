/** Minutes since 00:00 Korean time. `closeMinute` exceeds 1440 when closing is past midnight. */
export interface OpeningPeriod {
  openMinute: number;
  closeMinute: number;
}

/** The times at which a place is open in every reading of its text, and in at least one. */
export interface DayHours {
  certain: OpeningPeriod[];
  possible: OpeningPeriod[];
}

/** Returns the union of `periods`, sorted and without overlaps or empty periods. */
export function mergePeriods(periods: OpeningPeriod[]): OpeningPeriod[] {
  const sorted = periods
    .filter(({ openMinute, closeMinute }) => openMinute < closeMinute)
    .sort((a, b) => a.openMinute - b.openMinute);
  const merged: OpeningPeriod[] = [];
  for (const period of sorted) {
    const last = merged.at(-1);
    if (last && period.openMinute <= last.closeMinute) {
      last.closeMinute = Math.max(last.closeMinute, period.closeMinute);
    } else {
      merged.push({ ...period });
    }
  }
  return merged;
}

export function intersectPeriods(left: OpeningPeriod[], right: OpeningPeriod[]): OpeningPeriod[] {
  return mergePeriods(
    left.flatMap((a) =>
      right.map((b) => ({
        openMinute: Math.max(a.openMinute, b.openMinute),
        closeMinute: Math.min(a.closeMinute, b.closeMinute),
      })),
    ),
  );
}

export function subtractPeriod(periods: OpeningPeriod[], gap: OpeningPeriod): OpeningPeriod[] {
  return intersectPeriods(periods, [
    { openMinute: -Infinity, closeMinute: gap.openMinute },
    { openMinute: gap.closeMinute, closeMinute: Infinity },
  ]);
}

export function includesMinute(periods: OpeningPeriod[], minute: number): boolean {
  return periods.some(
    ({ openMinute, closeMinute }) => openMinute <= minute && minute < closeMinute,
  );
}
