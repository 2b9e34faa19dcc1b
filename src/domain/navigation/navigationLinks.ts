import type { Coordinate } from '../geo/types';

export type NavigationApp = 'naver' | 'kakao' | 'tmap' | 'system';

export interface Destination extends Coordinate {
  name: string;
}

interface Caller {
  platform: 'ios' | 'android';
  applicationId: string;
}

/** The parentheses that encodeURIComponent leaves would end the label of a `geo:` link. */
const encodeName = (name: string) =>
  encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');

export function getNavigationUrl(
  app: NavigationApp,
  { lat, lng, name }: Destination,
  { platform, applicationId }: Caller,
): string {
  const label = encodeName(name);
  switch (app) {
    case 'naver':
      return `nmap://navigation?dlat=${lat}&dlng=${lng}&dname=${label}&appname=${applicationId}`;
    case 'kakao':
      return `kakaomap://route?ep=${lat},${lng}&by=car`;
    case 'tmap':
      return platform === 'ios'
        ? `tmap://route?rGoName=${label}&rGoX=${lng}&rGoY=${lat}`
        : `tmap://route?goalname=${label}&goalx=${lng}&goaly=${lat}`;
    case 'system':
      return platform === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
        : `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
  }
}

/** The fallback when no app opens. KakaoMap splits the path at commas and slashes, even encoded. */
export function getWebNavigationUrl({ lat, lng, name }: Destination): string {
  return `https://map.kakao.com/link/to/${encodeName(name.replace(/[,/]/g, ' '))},${lat},${lng}`;
}
