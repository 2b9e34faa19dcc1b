import { toKoreanTime, type EpochMs } from '../../../domain/time/koreanTime';

export const format = {
  monthDay: (at: EpochMs) => toKoreanTime(at).format('MMM D'),
  date: (at: EpochMs) => toKoreanTime(at).format('MMM D, YYYY'),
  longDate: (at: EpochMs) => toKoreanTime(at).format('D MMMM YYYY'),
  yearMonth: (at: EpochMs) => toKoreanTime(at).format('MMMM YYYY'),
};
