import type { Strings } from '../en';

export const collection: Strings['collection'] = {
  title: '수집',
  routesDriven: '달려 본 국도',
  inTotal: '달린 거리',
  mapLabel: '달린 구간을 밝게 표시한 전국 국도 지도',
  emptyHint: '어느 국도든 1 km만 달리면 수집돼요. 달린 구간은 지도에서 밝게 빛나요.',
  completeHint: '국도 51개를 모두 수집했어요.',
  notYet: '달리기 전',
  tileStatus: (date, share) => `처음 달린 날 ${date}, 완주율 ${share}`,
  firstDriven: (date) => `처음 달린 날 ${date}`,
  loadFailed: '달린 구간을 불러오지 못했어요.',
  routeMapLabel: (routeId) => `달린 구간을 밝게 표시한 ${routeId}번 국도 지도`,
  covered: '완주율',
  kmDriven: '달린 km',
  kmLong: '전체 km',
  notCollectedHint: '이 길을 1 km만 달리면 수집돼요.',
  repeatHint: '같은 구간을 다시 달리면 거리만 늘어나요.',
  sharedHint: '점선은 다른 국도와 겹치는 구간으로, 그 국도에 기록돼요.',
  driveRoute: '이 길 달리기',
};
