import fc from 'fast-check';

import { DAY_MS, getKoreanDate, getKoreanMidnight, toKoreanTime } from './koreanTime';

describe('Korean time', () => {
  it.each([
    ['2026-12-31T14:59:59.999Z', '2026-12-31'],
    ['2026-12-31T15:00:00.000Z', '2027-01-01'],
    ['2028-02-28T15:00:00.000Z', '2028-02-29'],
  ])('dates %s as %s', (time, expectedDate) => {
    expect(getKoreanDate(Date.parse(time))).toBe(expectedDate);
  });

  it('gives the weekday and the clock time in Korea', () => {
    const koreanTime = toKoreanTime(Date.parse('2026-05-17T15:30:00Z'));
    expect(koreanTime.format('dddd YYYY-MM-DD HH:mm')).toBe('Monday 2026-05-18 00:30');
  });

  it('starts a date at 15:00 UTC on the day before', () => {
    expect(getKoreanMidnight('2026-05-13')).toBe(Date.parse('2026-05-12T15:00:00Z'));
  });

  it('puts every time within the day after the midnight of its date', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: Date.parse('2100-01-01') }), (at) => {
        const elapsedMs = at - getKoreanMidnight(getKoreanDate(at));
        return elapsedMs >= 0 && elapsedMs < DAY_MS;
      }),
      { seed: 51 },
    );
  });
});
