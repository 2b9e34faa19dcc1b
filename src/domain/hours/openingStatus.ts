import type { Place } from '../places/place';
import { type EpochMs, toKoreanTime } from '../time/koreanTime';

export type OpeningStatus = 'open' | 'closed' | 'unknown';

/** Minutes since 00:00 Korean time. `closeMinute` exceeds 1440 when closing is past midnight. */
export interface OpeningPeriod {
  openMinute: number;
  closeMinute: number;
}

type OpeningFields = Pick<Place, 'source' | 'openInfo' | 'closedInfo' | 'marketDays'>;

export function hasOpeningInfo(place: OpeningFields): boolean {
  return place.openInfo.trim() !== '';
}

export function getTodayHours(place: OpeningFields, _at: EpochMs): OpeningPeriod[] | null {
  const match = /^(\d\d):(\d\d)[~–-](\d\d):(\d\d)$/.exec(place.openInfo);
  if (!match) return null;
  return [
    {
      openMinute: Number(match[1]) * 60 + Number(match[2]),
      closeMinute: Number(match[3]) * 60 + Number(match[4]),
    },
  ];
}

export function getOpeningStatus(place: OpeningFields, at: EpochMs): OpeningStatus {
  const periods = getTodayHours(place, at);
  if (!periods) return 'unknown';
  const time = toKoreanTime(at);
  const minute = time.hour() * 60 + time.minute();
  return periods.some(({ openMinute, closeMinute }) => openMinute <= minute && minute < closeMinute)
    ? 'open'
    : 'closed';
}
