import { toKoreanTime, type EpochMs } from '../time/koreanTime';
import type { TripRecord } from '../trips/tripRecord';

interface MonthSection {
  /** `YYYY-MM` in Korean time. */
  key: string;
  /** A time within the month. */
  at: EpochMs;
  data: TripRecord[];
}

/** Groups `records`, which are sorted by start time, by the month in which each started. */
export function groupByMonth(records: readonly TripRecord[]): MonthSection[] {
  const sections: MonthSection[] = [];
  for (const record of records) {
    const at = record.trip.startedAt;
    const key = toKoreanTime(at).format('YYYY-MM');
    const section = sections.at(-1);
    if (section?.key === key) section.data.push(record);
    else sections.push({ key, at, data: [record] });
  }
  return sections;
}
