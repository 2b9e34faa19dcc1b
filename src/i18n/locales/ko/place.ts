import type { Strings } from '../en';

export const place: Strings['place'] = {
  categories: { market: '시장', sunset: '노을 명소', festival: '축제', attraction: '볼거리' },
  reason: (reason) => {
    switch (reason.kind) {
      case 'marketDay':
        return '오늘 장날이에요';
      case 'sunset':
        return `일몰까지 ${reason.minutesToSunset}분`;
      case 'festivalEnding':
        return reason.endsToday
          ? '오늘 끝나요'
          : `${'일월화수목금토'.charAt(reason.endWeekday)}요일에 끝나요`;
    }
  },
  sides: { left: '왼쪽', right: '오른쪽' },
  going: '들를게요',
  photoUnavailable: '사진을 불러오지 못했어요',
};
