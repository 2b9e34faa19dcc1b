import { josa } from 'es-hangul';

import type { Strings } from '../en';

export const saved: Strings['saved'] = {
  title: '저장한 곳',
  emptyTitle: '아직 저장한 곳이 없어요',
  emptyBody: '다음에 가고 싶은 곳은 카드에서 ‘저장’을 눌러 두세요.',
  privacyNote: '저장한 곳은 이 휴대폰에만 남아요.',
  swipeHint: '왼쪽으로 밀면 지울 수 있어요.',
  remove: '지우기',
  removed: (name) => `${josa(name, '을/를')} 지웠어요`,
  undo: '되돌리기',
};
