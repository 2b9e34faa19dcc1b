import type { Strings } from '../en';
import { place } from './place';

export const voice: Strings['voice'] = {
  reason: (reason) =>
    reason.kind === 'sunset'
      ? `도착하고 ${reason.minutesToSunset}분 뒤에 해가 져요`
      : place.reason(reason),
  arrival: ({ side, etaMin }) => `${etaMin}분 뒤 ${place.sides[side]}에 있어요`,
  channelName: '앞길 안내',
  backgroundTitle: '길목이 앞길을 살피고 있어요',
  backgroundBody: '여행을 마치면 위치 사용도 멈춰요.',
};
