import type { Strings } from '../en';

export const poster: Strings['poster'] = {
  label: (title, date, km) => `포스터: ${title}, ${date}, ${km} km`,
  distance: 'km',
  hours: '걸린 시간',
  minutes: '분',
  stops: () => '들른 곳',
  wordmark: '길목',
  credit: '© OpenStreetMap 기여자 · 도로: 국토교통부',
};
