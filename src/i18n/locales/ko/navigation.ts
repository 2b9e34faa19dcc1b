import type { Strings } from '../en';

export const navigation: Strings['navigation'] = {
  open: '내비로 길 안내',
  chooserTitle: '어떤 앱으로 안내할까요?',
  apps: { naver: '네이버 지도', kakao: '카카오맵', tmap: '티맵' },
  systemApps: { ios: 'Apple 지도', android: '다른 지도 앱' },
  web: '웹 브라우저',
  failed: '지도를 열지 못했어요.',
};
