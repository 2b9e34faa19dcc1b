import type { Strings } from '../en';

export const permissions: Strings['permissions'] = {
  locationNeeded: '가까운 국도를 찾으려면 위치가 필요해요',
  locationNeededBody: '위치는 이 휴대폰 안에서 앞길을 살피는 데 써요.',
  serviceOffBody: '휴대폰의 위치 서비스가 꺼져 있어요.',
  allowLocation: '위치 허용하기',
  openSettings: '설정 열기',
  turnOn: '켜기',
  allowAlways: '위치를 항상 허용할까요?',
  approximate: '안내하려면 정확한 위치가 필요해요',
  foregroundOnly: '앱이 열려 있을 때만 안내해요',
  notificationsOff: '알림이 꺼져 있어 카드는 앱에서만 보여요',
};
