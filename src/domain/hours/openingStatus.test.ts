import fc from 'fast-check';

import { DAY_MS, getKoreanMidnight, MINUTE_MS } from '../time/koreanTime';
import { getOpeningStatus, getTodayHours, hasOpeningInfo } from './openingStatus';
import { MAX_TEXT_LENGTH } from './parse/parseSchedule';

const MONDAY = '2026-11-09';
const TUESDAY = '2026-11-10';
const WEDNESDAY = '2026-11-11';
const SATURDAY = '2026-11-14';
const SUNDAY = '2026-11-15';
const JULY_WEDNESDAY = '2026-07-15';
const JULY_MONDAY = '2026-07-20';
const JANUARY_WEDNESDAY = '2027-01-13';
const HOLIDAY_MONDAY = '2026-10-05';
const TUESDAY_AFTER_HOLIDAY = '2026-10-06';
const HOLIDAY_FRIDAY = '2026-10-09';
const CHUSEOK_EVE = '2026-09-24';
const CHUSEOK = '2026-09-25';

const createPlace = (openInfo, closedInfo = '') => ({ source: 'tourism', openInfo, closedInfo });
const toEpochMs = (date, time) => Date.parse(`${date}T${time}:00+09:00`);
const getStatus = (place, date, time) => getOpeningStatus(place, toEpochMs(date, time));
const getHoursStatus = (openInfo, date, time) => getStatus(createPlace(openInfo), date, time);
const getDayStatus = (closedInfo, date) =>
  getStatus(createPlace('08:10~19:10', closedInfo), date, '11:00');

describe('time ranges', () => {
  it.each([
    '08:30~19:00',
    '8:30 - 19:00',
    '08:30–19:00',
    '08:30～19:00',
    '０８：３０∼１９：００',
    '8시 30분~19시',
    '8시 반부터 7시까지',
    '오전 8:30 ~ 오후 7:00',
    '오전 8시30분-저녁 7시',
    '8:30am~7:00pm',
    'AM 08:30 ~ PM 07:00',
    '8:30~7:00',
    '매일 08:30~19:00 운영',
    '상시 운영 (08:30~19:00)',
    '이용시간&nbsp;: 08:30~19:00<br>',
  ])('reads "%s" as 08:30 to 19:00', (openInfo) => {
    expect(getTodayHours(createPlace(openInfo), toEpochMs(WEDNESDAY, '12:00'))).toEqual([
      { openMinute: 510, closeMinute: 1140 },
    ]);
  });

  it.each([
    ['08:29', 'closed'],
    ['08:30', 'open'],
    ['18:59', 'open'],
    ['19:00', 'closed'],
  ])('includes the opening minute and excludes the closing one: %s is %s', (time, expected) => {
    expect(getHoursStatus('08:30~19:00', WEDNESDAY, time)).toBe(expected);
  });

  it.each(['상시 개방', '항시개방', '24시간', '00:00~24:00', '00:00~00:00'])(
    'is open at night for "%s"',
    (openInfo) => {
      expect(getHoursStatus(openInfo, WEDNESDAY, '03:00')).toBe('open');
    },
  );

  it.each(['17:00~01:30', '17:00~익일 01:30', '오후 5시~새벽 1시 30분', '17:00~25:30'])(
    'runs past midnight for "%s"',
    (openInfo) => {
      const statuses = ['01:00', '02:00'].map((time) => getHoursStatus(openInfo, WEDNESDAY, time));
      expect(statuses).toEqual(['open', 'closed']);
    },
  );

  it('counts the hours after midnight with the day on which they start', () => {
    const place = createPlace('19:00~02:00', '월요일');
    expect([MONDAY, TUESDAY].map((date) => getStatus(place, date, '01:00'))).toEqual([
      'open',
      'closed',
    ]);
  });

  it('is unknown in the evening when the end may be afternoon or next morning', () => {
    expect(getHoursStatus('09:00~06:00', WEDNESDAY, '21:00')).toBe('unknown');
  });

  it.each([
    ['05:30', 'closed'],
    ['12:00', 'open'],
    ['17:25', 'unknown'],
    ['18:30', 'closed'],
  ])('follows the sun within the spread of the mainland: %s is %s', (time, expected) => {
    expect(getHoursStatus('일출 시~일몰 시', WEDNESDAY, time)).toBe(expected);
  });

  it.each(['방문 전 연락 바람', '연중무휴', '11:20 / 15:20', '88:00~99:00', '사무실 08:30~17:30'])(
    'is unknown for "%s"',
    (openInfo) => {
      expect(getHoursStatus(openInfo, WEDNESDAY, '20:00')).toBe('unknown');
    },
  );

  it('does not read midnight in a word that contains 자정', () => {
    expect(getHoursStatus('전자정보관 08:30~19:00', WEDNESDAY, '23:50')).toBe('closed');
  });

  it('does not read a text over the length limit', () => {
    const openInfo = '08:30~19:00'.padEnd(MAX_TEXT_LENGTH + 1);
    expect(getHoursStatus(openInfo, WEDNESDAY, '12:00')).toBe('unknown');
  });
});

describe('seasons', () => {
  it.each([
    '하절기(4월~9월) 08:00~20:00\n동절기(10월~3월) 08:00~16:00',
    '[4~9월]08:00~20:00[10~3월]08:00~16:00',
    '- 4월~9월 08:00~20:00- 10월~익년 3월 08:00~16:00',
    '<여름><br>08:00~20:00<br><겨울><br>08:00~16:00',
    '4.1~9.30 08:00~20:00 / 10.1~3.31 08:00~16:00',
    '6, 7, 8월 08:00~20:00 / 그 외 08:00~16:00',
    '08:00~20:00(4~9월), 08:00~16:00(10~3월)',
    '08:00~20:00 (동절기 16시까지)',
    '08:00~20:00 (동절기 16:00)',
    '08:00~20:00 ※ 11~2월 단축 운영 08:00~16:00',
  ])('closes earlier in winter for "%s"', (openInfo) => {
    const statuses = [JULY_WEDNESDAY, JANUARY_WEDNESDAY].map((date) =>
      getHoursStatus(openInfo, date, '18:00'),
    );
    expect(statuses).toEqual(['open', 'closed']);
  });

  it.each([
    ['12:00', 'open'],
    ['18:00', 'unknown'],
    ['21:00', 'closed'],
  ])('answers between undefined seasons only where both agree: %s is %s', (time, expected) => {
    expect(getHoursStatus('하계 08:00~20:00 / 동계 08:00~16:00', WEDNESDAY, time)).toBe(expected);
  });

  it('is unknown in a month for which no hours are given', () => {
    expect(getHoursStatus('6~8월 08:00~20:00', WEDNESDAY, '12:00')).toBe('unknown');
  });

  it('is unknown within a vague boundary of a season', () => {
    expect(getHoursStatus('7월 중순~9월 초 08:00~20:00', JULY_WEDNESDAY, '12:00')).toBe('unknown');
  });

  it('does not apply dated hours to another year', () => {
    expect(getHoursStatus('2024.3.1~2024.12.31 08:00~20:00', WEDNESDAY, '12:00')).toBe('unknown');
  });
});

describe('weekdays', () => {
  it.each([
    '평일 08:00~16:00 / 주말 08:00~20:00',
    '월~금 08:00~16:00 토,일 08:00~20:00',
    '08:00~16:00 (토요일 08:00~20:00)',
    '08:00~16:00\n※ 토요일은 20시까지 연장',
    '수\n08:00 - 16:00\n토\n08:00 - 20:00',
    '08:00~16:00 월요일~금요일\n08:00~20:00 토요일',
    '[10~12월]\n- 주중 08:00~16:00\n- 주말 08:00~20:00\n[1~9월]\n- 08:00~22:00',
    '동절기(11~2월) 평일 08:00~16:00 / 주말 08:00~20:00',
    '08:00~16:00\n- 야간 개장 16:00~20:00 (매주 토요일)',
    '평일 08:00~16:00\n주말 및 방학 08:00~20:00',
  ])('closes later on Saturday for "%s"', (openInfo) => {
    const statuses = [WEDNESDAY, SATURDAY].map((date) => getHoursStatus(openInfo, date, '18:00'));
    expect(statuses).toEqual(['closed', 'open']);
  });

  it('prefers holiday hours to those of the weekday', () => {
    const openInfo = '월~토 08:00~20:00 / 일요일·공휴일 08:00~16:00';
    expect(getHoursStatus(openInfo, HOLIDAY_FRIDAY, '18:00')).toBe('closed');
  });

  it('is unknown on a holiday where workday and weekend hours differ', () => {
    const openInfo = '평일 08:00~16:00 / 주말 08:00~20:00';
    expect(getHoursStatus(openInfo, HOLIDAY_FRIDAY, '18:00')).toBe('unknown');
  });

  it('is closed on a weekday that the hours leave out', () => {
    expect(getHoursStatus('화~토 08:00~16:00', SUNDAY, '12:00')).toBe('closed');
  });

  it('is unknown on a weekday that neither text accounts for', () => {
    expect(getStatus(createPlace('화~토 08:00~16:00', '연중무휴'), SUNDAY, '12:00')).toBe(
      'unknown',
    );
  });

  it('opens late on a day that has only an opening time', () => {
    expect(getHoursStatus('08:00~16:00 ※ 추석 당일 13시부터', CHUSEOK, '11:00')).toBe('closed');
  });

  it('is unknown during an extension given as a duration', () => {
    expect(getHoursStatus('08:00~16:00 ※ 주말 2시간 연장', SATURDAY, '17:00')).toBe('unknown');
  });

  it('reads the dated hours of a festival', () => {
    const openInfo = '[11/13~11/14]- 11:00~22:00[11/15]- 11:00~15:00';
    const statuses = [SATURDAY, SUNDAY].map((date) => getHoursStatus(openInfo, date, '18:00'));
    expect(statuses).toEqual(['open', 'closed']);
  });
});

describe('last entry and breaks', () => {
  it.each([
    '08:00~19:00 (입장 마감 18:00)',
    '08:00~19:00(18시 매표마감)',
    '08:00~19:00- 마지막 입장 18:00',
    '08:00~19:00 [발권 마감] 18:00',
    '08:00~19:00 (18:00까지 입산)',
    '08:00~19:00 ※ 폐장 한 시간 전까지 입장',
    '관람 08:00~19:00 / 매표 08:00~18:00',
    '입장 08:00~18:00 / 관람 08:00~19:00',
    '평일 08:00~19:00\n주말 08:00~21:00\n※ 종료 60분 전 발권 마감',
  ])('is closed after the last entry of "%s"', (openInfo) => {
    const statuses = ['17:50', '18:10'].map((time) => getHoursStatus(openInfo, WEDNESDAY, time));
    expect(statuses).toEqual(['open', 'closed']);
  });

  it('keeps each last entry with its own season', () => {
    const openInfo = '[4~9월]\n08:00~19:00\n입장마감 18:00\n[10~3월]\n08:00~17:30\n입장마감 17:00';
    expect(getHoursStatus(openInfo, JULY_WEDNESDAY, '17:45')).toBe('open');
  });

  it.each([
    '08:00~19:00 (휴게시간 12:30~13:30)',
    '08:00~19:00 (12:30~13:30 점심시간)',
    '08:00~19:00 (12:30~1:30 제외)',
    '08:00~12:30 / 13:30~19:00',
    '08:00~19:00\n※ 정비 시간 10:00~10:20, 12:30~13:30',
    '- 1부 08:00~12:30- 2부 13:30~19:00',
  ])('is closed during the break of "%s"', (openInfo) => {
    const statuses = ['13:00', '14:00'].map((time) => getHoursStatus(openInfo, WEDNESDAY, time));
    expect(statuses).toEqual(['closed', 'open']);
  });

  it('is unknown during a break that amended hours may keep', () => {
    const openInfo = '08:00~19:00 (점심 12:30~13:30) ※ 11~2월 08:00~16:00';
    expect(getHoursStatus(openInfo, WEDNESDAY, '13:00')).toBe('unknown');
  });

  it('is unknown during a ban that may be for part of the place', () => {
    expect(getHoursStatus('상시 개방 ※ 19시 이후 정상부 출입 금지', WEDNESDAY, '20:00')).toBe(
      'unknown',
    );
  });
});

describe('several facilities', () => {
  it('is open when any facility is', () => {
    expect(getHoursStatus('- 온실 08:00~16:00\n- 책쉼터 11:00~20:00', WEDNESDAY, '18:00')).toBe(
      'open',
    );
  });

  it('is closed when every facility is', () => {
    expect(getHoursStatus('[온실] 08:00~16:00 [정원] 11:00~20:00', WEDNESDAY, '21:00')).toBe(
      'closed',
    );
  });

  it('does not count overnight lodging as opening hours', () => {
    expect(
      getHoursStatus(
        '08:00~16:00객실 14:00~익일 10:00 / 야영 11:30~익일 10:30',
        WEDNESDAY,
        '21:00',
      ),
    ).toBe('closed');
  });

  it('does not count an unlabelled overnight stay as opening hours', () => {
    expect(getHoursStatus('16:00~익일 10:30', WEDNESDAY, '21:00')).toBe('unknown');
  });

  it('keeps a list of times in a note with the facility that the note names', () => {
    const openInfo = '상시 개방 ※ 매점 08:00~11:00 / 16:00~19:00';
    expect(getHoursStatus(openInfo, WEDNESDAY, '13:00')).toBe('open');
  });

  it('is unknown when only a facility with varying hours may be open', () => {
    expect(getHoursStatus('온실 : 08:00~16:00\n극장 : 작품마다 다름', WEDNESDAY, '20:00')).toBe(
      'unknown',
    );
  });

  it('is unknown around a show time outside the hours', () => {
    expect(getHoursStatus('08:00~16:00\n별 관측 20:00', WEDNESDAY, '20:10')).toBe('unknown');
  });

  it('gives each facility its own closed days', () => {
    const place = createPlace(
      '[온실] 08:00~20:00 [정원] 08:00~16:00',
      '[온실] 월요일 [정원] 연중무휴',
    );
    expect(['12:00', '18:00'].map((time) => getStatus(place, MONDAY, time))).toEqual([
      'open',
      'closed',
    ]);
  });

  it('is unknown when the closed days may be those of a building in open grounds', () => {
    const place = createPlace('정원 상시 개방 / 온실 08:00~16:00', '월요일');
    expect(getStatus(place, MONDAY, '12:00')).toBe('unknown');
  });

  it('is unknown when the closure names a facility that the hours do not', () => {
    expect(getDayStatus('연중무휴 (온실 월요일 휴관)', MONDAY)).toBe('unknown');
  });
});

describe('closed days', () => {
  it.each([
    ['매주 월요일', MONDAY, TUESDAY],
    ['매주 월, 화 휴무', TUESDAY, WEDNESDAY],
    ['토요일~월요일', SUNDAY, TUESDAY],
    ['주말', SATURDAY, WEDNESDAY],
    ['매월 2·4번째 수요일', WEDNESDAY, '2026-11-18'],
    ['매주 1,3주 일요일', SUNDAY, '2026-11-08'],
    ['매달 마지막 주 월요일', '2026-11-30', '2026-11-23'],
    ['매월 11일, 21일', WEDNESDAY, TUESDAY],
    ['창립일(11월 10일)', TUESDAY, WEDNESDAY],
    ['신정', '2027-01-01', '2027-01-02'],
    ['12월 20일~2월 10일', JANUARY_WEDNESDAY, WEDNESDAY],
    ['동절기(11~1월) 휴장', WEDNESDAY, '2027-02-17'],
    ['3월, 11월 둘째 화요일', TUESDAY, '2027-03-03'],
    ['월요일(10~3월)', MONDAY, JULY_MONDAY],
    ['월요일 (7~8월 제외)', MONDAY, JULY_MONDAY],
    ['월요일 ※ 7~8월은 월요일도 정상 운영', MONDAY, JULY_MONDAY],
    ['[4~9월] 무휴 [10~3월] 월요일', MONDAY, JULY_MONDAY],
    ['법정휴일', HOLIDAY_FRIDAY, SUNDAY],
    ['일요일을 제외한 공휴일', HOLIDAY_FRIDAY, SUNDAY],
    ['매주 화요일, 일요일을 제외한 공휴일', TUESDAY, SUNDAY],
    ['월요일 ※ 월요일이 대체공휴일인 경우 개관', MONDAY, HOLIDAY_MONDAY],
    ['주중 공휴일', HOLIDAY_FRIDAY, WEDNESDAY],
    ['공휴일 (한글날 제외)', HOLIDAY_MONDAY, HOLIDAY_FRIDAY],
    ['공휴일 익일', TUESDAY_AFTER_HOLIDAY, HOLIDAY_MONDAY],
    ['설날과 추석 당일', CHUSEOK, CHUSEOK_EVE],
    ['명절(설, 추석) 당일', CHUSEOK, CHUSEOK_EVE],
    ['설, 추석 연휴', CHUSEOK_EVE, '2026-09-23'],
    ['추석 전날 및 당일', CHUSEOK_EVE, '2026-09-26'],
    ['구정 연휴', '2027-02-08', CHUSEOK],
    ['시설 점검일 / 화요일', TUESDAY, '2027-02-07'],
  ])('reads "%s" as closed on %s and open on %s', (closedInfo, closedDate, openDate) => {
    const statuses = [closedDate, openDate].map((date) => getDayStatus(closedInfo, date));
    expect(statuses).toEqual(['closed', 'open']);
  });

  it.each([
    ['명절', CHUSEOK_EVE],
    ['격주 월요일', MONDAY],
    ['월요일 오전', MONDAY],
    ['하계 휴무', JULY_WEDNESDAY],
    ['개장 기간 외', WEDNESDAY],
    ['월요일 (성수기 제외)', MONDAY],
    ['월요일 (장날이면 다음날)', MONDAY],
  ])('is unknown for "%s" on %s', (closedInfo, date) => {
    expect(getDayStatus(closedInfo, date)).toBe('unknown');
  });

  it.each(['연중 무휴', '폭우 시', '월 2회 비정기', '바뀔 수 있음'])(
    'keeps the hours for "%s"',
    (closedInfo) => {
      expect([MONDAY, WEDNESDAY].map((date) => getDayStatus(closedInfo, date))).toEqual([
        'open',
        'open',
      ]);
    },
  );

  it('is closed on a closed day even when the hours are unknown', () => {
    expect(getStatus(createPlace('행사마다 다름', '월요일'), MONDAY, '12:00')).toBe('closed');
  });

  it.each([
    '08:00~16:00 (월요일 휴관)',
    '08:00~16:00※ 매주 월요일 휴무',
    '월요일 휴무 / 08:00~16:00',
  ])('reads the closure inside the hours text "%s"', (openInfo) => {
    const statuses = [MONDAY, TUESDAY].map((date) => getHoursStatus(openInfo, date, '12:00'));
    expect(statuses).toEqual(['closed', 'open']);
  });
});

describe('a weekly closure on a public holiday', () => {
  const getStatuses = (closedInfo) =>
    [HOLIDAY_MONDAY, TUESDAY_AFTER_HOLIDAY, MONDAY, TUESDAY].map((date) =>
      getDayStatus(closedInfo, date),
    );

  it.each([
    '월요일 (공휴일이면 다음 날 쉼)',
    '월요일 / 신정 ※ 월요일이 공휴일일 때는 개관하고, 익일 휴관',
    '월요일(공휴일과 겹치면 화요일 휴관)',
    '월요일<br>단, 휴일인 경우 그 다음 첫 평일',
  ])('moves to the next day for "%s"', (closedInfo) => {
    expect(getStatuses(closedInfo)).toEqual(['open', 'closed', 'closed', 'open']);
  });

  it.each([
    '월요일 (공휴일 제외)',
    '월요일 ※ 공휴일인 경우 정상 개관',
    '월요일(공휴일이면 운영)',
    '월요일(공휴일은 운영)',
  ])('is waived for "%s"', (closedInfo) => {
    expect(getStatuses(closedInfo)).toEqual(['open', 'open', 'closed', 'open']);
  });

  it('stays without a proviso', () => {
    expect(getStatuses('월요일')).toEqual(['closed', 'open', 'closed', 'open']);
  });

  it('moves past a run of holidays to the next workday', () => {
    const closedInfo = '월요일 (공휴일이면 다음 평일)';
    const statuses = ['2026-02-17', '2026-02-19'].map((date) => getDayStatus(closedInfo, date));
    expect(statuses).toEqual(['open', 'closed']);
  });
});

describe('a year without a holiday table', () => {
  it('is unknown when the answer depends on a holiday', () => {
    expect(getDayStatus('공휴일', '2060-06-15')).toBe('unknown');
  });

  it('is unknown only in the months in which a lunar holiday can fall', () => {
    const statuses = ['2060-09-15', '2060-06-15'].map((date) => getDayStatus('추석 당일', date));
    expect(statuses).toEqual(['unknown', 'open']);
  });

  it('still applies a fixed date', () => {
    expect(getDayStatus('1월 1일', '2060-01-01')).toBe('closed');
  });
});

describe('a market with market days', () => {
  const createMarket = (openInfo) => ({ source: 'market', openInfo, marketDays: [1, 6] });

  it.each(['가게마다 다름', '상시 개방'])(
    'is closed outside 07:00 to 18:00 for "%s"',
    (openInfo) => {
      const statuses = ['06:59', '07:00', '17:59', '18:00'].map((time) =>
        getStatus(createMarket(openInfo), WEDNESDAY, time),
      );
      expect(statuses).toEqual(['closed', 'unknown', 'unknown', 'closed']);
    },
  );

  it('uses its clock hours on a market day', () => {
    expect(getStatus(createMarket('05:00~21:00'), WEDNESDAY, '20:00')).toBe('open');
  });

  it('is unknown within its clock hours on another day', () => {
    expect(getStatus(createMarket('05:00~21:00'), TUESDAY, '12:00')).toBe('unknown');
  });
});

describe('getTodayHours', () => {
  const getHours = (place, date) => getTodayHours(place, toEpochMs(date, '12:00'));

  it('splits at a break and runs to closing time rather than last entry', () => {
    const place = createPlace('08:00~19:00 (점심 12:00~13:00, 입장 마감 18:00)');
    expect(getHours(place, WEDNESDAY)).toEqual([
      { openMinute: 480, closeMinute: 720 },
      { openMinute: 780, closeMinute: 1140 },
    ]);
  });

  it('is empty on a closed day', () => {
    expect(getHours(createPlace('08:00~19:00', '월요일'), MONDAY)).toEqual([]);
  });

  it.each(['하계 08:00~20:00 / 동계 08:00~16:00', '일출~일몰', ''])(
    'is null for "%s"',
    (openInfo) => {
      expect(getHours(createPlace(openInfo), WEDNESDAY)).toBeNull();
    },
  );
});

describe('hasOpeningInfo', () => {
  it.each(['', ' <br> ', '-', '전화로 문의해 주세요', '※ 계절마다 다르니 홈페이지 참조'])(
    'is false for "%s"',
    (openInfo) => {
      expect(hasOpeningInfo(createPlace(openInfo))).toBe(false);
    },
  );

  it.each(['상시', '08:00~19:00 (전화 문의)', '공연 19:30 ※ 홈페이지 확인'])(
    'is true for "%s"',
    (openInfo) => {
      expect(hasOpeningInfo(createPlace(openInfo))).toBe(true);
    },
  );

  it('is true for a market whose hours vary by stall', () => {
    expect(hasOpeningInfo({ source: 'market', openInfo: '점포마다 다르니 전화 문의' })).toBe(true);
  });
});

describe('properties', () => {
  const options = { seed: 20261, numRuns: 300 };
  const minuteArbitrary = fc.integer({ min: 0, max: 24 * 60 - 1 });
  const midnightArbitrary = fc
    .integer({ min: 0, max: 3 * 365 })
    .map((dayCount) => getKoreanMidnight('2026-01-01') + dayCount * DAY_MS);
  const fragments =
    '09:00|18:00|24:00|7시|~|-|/|(|)|[|]|※|\n| |,|월요일|토|첫째|3월|11|1일|하절기|공휴일|인 경우|다음날|제외|휴무|입장 마감|30분 전|1시간 연장|휴게시간|일몰|상시|익일|추석|연휴|온실|09:00~18:00|20:00~02:00'.split(
      '|',
    );
  const textArbitrary = fc.oneof(
    fc
      .array(fc.constantFrom(...fragments), { maxLength: 30, size: 'max' })
      .map((parts) => parts.join('')),
    fc.string({ unit: 'binary' }),
  );
  const formatMinute = (minute) =>
    [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

  it('is open exactly within a plain range', () => {
    fc.assert(
      fc.property(
        minuteArbitrary,
        minuteArbitrary,
        minuteArbitrary,
        midnightArbitrary,
        (start, end, minute, midnight) => {
          fc.pre(start < end);
          const place = createPlace(`${formatMinute(start)}~${formatMinute(end)}`);
          const expected = start <= minute && minute < end ? 'open' : 'closed';
          expect(getOpeningStatus(place, midnight + minute * MINUTE_MS)).toBe(expected);
        },
      ),
      options,
    );
  });

  it('returns sorted, disjoint, non-empty periods or null for any text', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, midnightArbitrary, (openInfo, closedInfo, at) => {
        const periods = getTodayHours(createPlace(openInfo, closedInfo), at) ?? [];
        const minutes = periods.flatMap(({ openMinute, closeMinute }) => [openMinute, closeMinute]);
        expect(minutes).toEqual(
          [...new Set(minutes)].filter(Number.isFinite).sort((a, b) => a - b),
        );
      }),
      options,
    );
  });

  it('never opens a place through its closed-day text', () => {
    fc.assert(
      fc.property(textArbitrary, midnightArbitrary, (closedInfo, midnight) => {
        const at = midnight + 22 * 60 * MINUTE_MS;
        expect(getOpeningStatus(createPlace('08:00~19:00', closedInfo), at)).toBe('closed');
      }),
      options,
    );
  });

  it('gives the same status whatever was asked before', () => {
    fc.assert(
      fc.property(
        textArbitrary,
        midnightArbitrary,
        midnightArbitrary,
        minuteArbitrary,
        (openInfo, firstMidnight, midnight, minute) => {
          const place = createPlace(openInfo, '월요일');
          const at = midnight + minute * MINUTE_MS;
          getOpeningStatus(place, firstMidnight);
          expect(getOpeningStatus(place, at)).toBe(getOpeningStatus({ ...place }, at));
        },
      ),
      options,
    );
  });
});
