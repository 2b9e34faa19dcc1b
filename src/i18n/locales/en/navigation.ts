export const navigation = {
  open: 'Open in navigation',
  chooserTitle: 'Navigate with',
  apps: { naver: 'Naver Map', kakao: 'KakaoMap', tmap: 'TMAP' },
  systemApps: { ios: 'Apple Maps', android: 'Another map app' },
  web: 'Web browser',
  failed: "Couldn't open a map on this phone.",
};
