import type { Strings } from '../en';

export const placeDetail: Strings['placeDetail'] = {
  notFound: '이 장소의 정보가 휴대폰에 남아 있지 않아요.',
  photoCredit: (credit) => `사진: ${credit}`,
  roadDistance: (distance, routeName) => `${routeName}에서 ${distance}`,
  statuses: {
    open: '지금 열려 있어요',
    closed: '지금 닫혀 있어요',
    unknown: '가기 전에 확인해 주세요',
  },
  today: (hours) => `오늘 ${hours}`,
  openAllDay: '24시간 열어요',
  closedToday: '오늘은 쉬어요',
  hours: '운영 시간',
  noHours: '운영 시간 정보가 없어요',
  closedDays: '쉬는 날',
  neverClosed: '쉬는 날 없이 열어요',
  marketDays: (lastDigits) => `끝자리 ${lastDigits.join('·')}일에 장이 서요`,
  soughtTogether: '함께 많이 찾는 곳',
};
