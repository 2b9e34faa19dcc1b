import type { Strings } from '../en';

export const common: Strings['common'] = {
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  save: '저장',
  saved: '저장됨',
  delete: '삭제',
  retry: '다시 시도',
  loading: '불러오는 중',
  goHome: '지도로 가기',
  pickRoad: '길 고르기',
  routeName: (routeId) => `${routeId}번 국도`,
  writeFailed: '저장하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  notFoundTitle: '여기서 길이 끝나요',
  notFoundBody: '찾으시는 화면이 없어요.',
  errorTitle: '문제가 생겼어요',
  errorBody: '여행과 기록은 휴대폰에 그대로 있어요.',
  storageErrorTitle: '데이터를 열지 못했어요',
  storageErrorBody: '바뀌거나 지워진 것은 없어요. 다시 시도하거나 휴대폰을 재시작해 주세요.',
  unreadableData: '일부 데이터를 읽지 못했어요. 그대로 보관 중이니 앱을 업데이트해 보세요.',
};
