import type { Strings } from '../en';

const COMPASS_POINTS = ['북', '북동', '동', '남동', '남', '남서', '서', '북서'];

export const direction: Strings['direction'] = {
  title: '방향',
  length: (km) => `총 ${km} km`,
  driven: (km) => `${km} km 달렸어요`,
  toward: (town) => `${town} 방면`,
  ends: { north: '북쪽 끝으로', south: '남쪽 끝으로', east: '동쪽 끝으로', west: '서쪽 끝으로' },
  onRoad: '지금 이 길 위에 있어요',
  access: (distance, compassIndex) =>
    `${COMPASS_POINTS[compassIndex] ?? ''}쪽으로 ${distance} 가면 만나요`,
  navigate: '길 안내',
  voice: '음성 안내',
  start: '출발',
  otherTrip: (routeName) => `${routeName} 여행이 아직 진행 중이에요`,
  resume: '그 여행 이어서 가기',
  endAndStart: '마치고 새로 출발',
};
