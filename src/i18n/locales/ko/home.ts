import type { Strings } from '../en';

export const home: Strings['home'] = {
  title: '어느 *길*로 갈까요?',
  records: '기록',
  collection: '수집',
  savedPlaces: '저장한 곳',
  settings: '설정',
  resizeList: '국도 목록 펼치기 또는 접기',
  yourPosition: '내 위치',
  locating: '위치를 찾고 있어요…',
  roadCount: (count) => `15 km 안에 국도 ${count}개`,
  onlyFarRoad: '15 km 안에는 국도가 없어요. 가장 가까운 길이에요.',
  noRoadAnywhere: '길목은 우리나라 육지의 국도를 안내해요. 그곳에서 만나요.',
  onRoad: '지금 여기',
  marketDayHint: (name) => `오늘 장날: ${name}`,
  festivalHint: (name, reasonText) => `${name}, ${reasonText}`,
  relatedHint: (name) => `함께 많이 찾는 곳: ${name}`,
  resumeTrip: (routeName) => `${routeName} 여행 이어서 가기`,
  unsavedTrip: '지난 여행을 아직 저장하지 않았어요',
  review: '보기',
  noTiles: '지도를 불러오지 못해 국도만 보여요',
};
