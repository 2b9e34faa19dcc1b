import type { Strings } from '../en';

export const onboarding: Strings['onboarding'] = {
  title: '목적지 없이,\n*길 하나만.*',
  body: '몇 분 앞에 무엇이 있는지, 지나치기 전에 음성으로 알려 드려요.',
  noAccount: '가입 없이',
  staysOnPhone: '내 휴대폰에만 저장',
  continue: '계속',
  next: '다음',
  notNow: '나중에 할게요',
  finish: '길 고르러 가기',
  stepCount: (stepNumber, count) => `${count}단계 중 ${stepNumber}단계`,
  requestFailed: '권한을 요청하지 못했어요. 나중에 설정에서 허용할 수 있어요.',
  foregroundLocation: {
    title: '몇 분 앞을\n*먼저 살펴요.*',
    body: '내 위치로 가까운 국도를 찾고, 3~7분 앞에서 들를 만한 한 곳을 골라요.',
    promptHints: {
      ios: '정확한 위치를 켠 채 ‘앱을 사용하는 동안 허용’을 골라 주세요.',
      android: '‘정확한 위치’와 ‘앱 사용 중에만 허용’을 골라 주세요.',
    },
    granted: '위치를 허용했어요',
    denied: '위치 없이는 길을 찾을 수 없어요',
  },
  backgroundLocation: {
    title: '내비게이션은\n*그대로 쓰세요.*',
    body: '여행 중에는 앱이 닫혀 있거나 사용 중이 아닐 때도 위치 데이터를 수집해 장소를 안내하고 달린 길을 기록해요. 달린 길은 이 휴대폰에만 남아요.',
    promptHints: {
      ios: '‘항상 허용으로 변경’을 골라 주세요.',
      android: '설정 화면이 열리면 ‘항상 허용’을 고른 뒤 돌아와 주세요.',
    },
    granted: '다른 앱을 쓰는 동안에도 안내할게요',
    denied: '앱이 열려 있을 때만 안내할게요',
  },
  notifications: {
    title: '알림은\n*딱 한 번만.*',
    body: '다른 앱을 보는 동안에는 앞에 있는 장소를 알림 하나로 보여 드려요. 지나치면 사라지고, 다시 울리지 않아요.',
    promptHints: {
      ios: '창이 뜨면 ‘허용’을 골라 주세요.',
      android: '창이 뜨면 ‘허용’을 골라 주세요.',
    },
    granted: '알림을 허용했어요',
    denied: '카드는 앱 안에서만 보여 드릴게요',
  },
  example: {
    placeName: '북평민속시장',
    announcement: '오늘 장날이에요.\n5분 뒤 오른쪽에 있어요.',
    navigationApp: '쓰던 내비게이션',
    now: '지금',
  },
};
