import { getDayPeriod } from '../../../domain/journal/tripSummary';
import { toKoreanTime } from '../../../domain/time/koreanTime';
import type { Strings } from '../en';

/** Indexed by day of the week, from Sunday. */
const WEEKDAYS = '일월화수목금토';
const DAY_PERIODS = { morning: '오전', afternoon: '오후', evening: '저녁', night: '밤' };

export const journal: Strings['journal'] = {
  defaultTitle(startedAt, routeId) {
    const weekday = WEEKDAYS.charAt(toKoreanTime(startedAt).day());
    return `${weekday}요일 ${DAY_PERIODS[getDayPeriod(startedAt)]}의 ${routeId}번 국도`;
  },
  list: {
    title: '기록',
    collection: '수집',
    emptyTitle: '아직 여행이 없어요\n길을 골라 떠나 보세요',
    emptyBody: '달린 길과 들른 곳이 포스터와 함께 남아요.',
    privacyNote: '기록은 이 휴대폰에만 남아요.',
    unsaved: '아직 저장 전',
    stopCount: (count) => `들른 곳 ${count}`,
  },
  record: {
    notFound: '삭제되었거나 이 휴대폰에 없는 기록이에요.',
    edit: '수정',
    cover: '표지 사진',
    path: '달린 길',
    noTrack: '이 여행에는 기록된 위치가 없어요.',
    trackFailed: '달린 길을 불러오지 못했어요.',
    stops: '들른 곳',
    noStops: '이번에는 들른 곳이 없어요. ‘들를게요’를 누른 곳이 여기에 남아요.',
  },
  editor: {
    summaryTitle: '여행 요약',
    editTitle: '기록 수정',
    stationaryTrip: '거의 움직이지 않은 여행이에요. 그대로 남기거나 삭제할 수 있어요.',
    titleLabel: '제목',
    notesLabel: '메모',
    notesPlaceholder: '기억하고 싶은 순간을 적어 보세요',
    characterCount: (count, limit) => `${limit}자 중 ${count}자`,
    tooLong: (excess) => `${excess}자를 줄이면 저장할 수 있어요.`,
    limitExceeded: '제목이나 메모를 줄이면 저장할 수 있어요.',
    coverLabel: '표지',
    chooseCover: '표지 고르기',
    changeCover: '표지 바꾸기',
    removeCover: '표지 지우기',
    coverHint: '표지가 없으면 포스터가 대신 보여요.',
    coverDenied: '표지를 고르려면 사진 접근을 허용해 주세요.',
    settingsFailed: '설정을 열지 못했어요.',
    coverFailed: '사진을 열지 못했어요. 다른 사진을 골라 주세요.',
    firstSaveHint: '저장하면 포스터도 사진 앱에 담겨요.',
    discardTitle: '저장하지 않고 나갈까요?',
    discardBody: '여행은 기록에 남지만, 여기서 바꾼 내용은 사라져요.',
    discard: '저장하지 않고 나가기',
    keepEditing: '계속 쓰기',
  },
  saveResults: {
    saved: '기록을 저장했어요',
    exported: '기록을 저장하고 포스터를 사진 앱에 담았어요',
    posterFailed: '기록은 저장했지만 포스터를 만들지 못했어요. ‘포스터 내보내기’를 눌러 보세요.',
    denied: '기록을 저장했어요. 포스터를 담으려면 설정에서 사진 접근을 허용해 주세요.',
    exportFailed: '기록은 저장했지만 포스터를 사진 앱에 담지 못했어요.',
  },
  poster: {
    title: '포스터',
    description: '달린 길을 한 장에 담았어요.\n인쇄해도 선명해요.',
    view: '포스터 보기',
    export: '포스터 내보내기',
    exported: '포스터를 사진 앱에 담았어요',
    exportDenied: '포스터를 내보내지 못했어요. 설정에서 사진 접근을 허용해 주세요.',
    exportFailed: '포스터를 내보내지 못했어요. 다시 시도해 주세요.',
  },
  deletion: {
    action: '여행 삭제',
    title: '이 여행을 삭제할까요?',
    body: '달린 길과 메모, 표지, 포스터가 앱에서 지워지고 되돌릴 수 없어요. 수집한 국도는 그대로 남아요.',
    done: '여행을 삭제했어요',
    failed: '여행을 삭제하지 못했어요. 다시 시도해 주세요.',
  },
};
