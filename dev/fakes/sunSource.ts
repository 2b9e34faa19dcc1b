import type { GridKey } from '../../src/domain/geo/grid';
import { getKoreanMidnight, type KoreanDate } from '../../src/domain/time/koreanTime';
import type { SunSource } from '../../src/services/interfaces/dataSources';
import { type NetworkMode, sendReply } from './networkMode';

interface FakeSunSource extends SunSource {
  /** `HH:mm` in Korean time, on every date and in every cell. */
  sunriseTime: string;
  sunsetTime: string;
  mode: NetworkMode;
  requests: { date: KoreanDate; gridKey: GridKey }[];
}

const getTimeOnDate = (date: KoreanDate, time: string) =>
  getKoreanMidnight(date) + Date.parse(`1970-01-01T${time}Z`);

export function createFakeSunSource(sunsetTime = '19:30'): FakeSunSource {
  const source: FakeSunSource = {
    sunriseTime: '05:30',
    sunsetTime,
    mode: 'online',
    requests: [],
    fetchSunTimes(date, gridKey) {
      source.requests.push({ date, gridKey });
      return sendReply(source.mode, () => ({
        date,
        gridKey,
        sunrise: getTimeOnDate(date, source.sunriseTime),
        sunset: getTimeOnDate(date, source.sunsetTime),
      }));
    },
  };
  return source;
}
