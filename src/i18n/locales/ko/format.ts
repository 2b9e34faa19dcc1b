import { toKoreanTime } from '../../../domain/time/koreanTime';
import type { Strings } from '../en';

export const format: Strings['format'] = {
  monthDay: (at) => toKoreanTime(at).format('M월 D일'),
  date: (at) => toKoreanTime(at).format('YYYY. M. D.'),
  longDate: (at) => toKoreanTime(at).format('YYYY년 M월 D일'),
  yearMonth: (at) => toKoreanTime(at).format('YYYY년 M월'),
};
