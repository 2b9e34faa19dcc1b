import { createPlace } from '../../../dev/fixtures/createPlace';
import { MINUTE_MS } from '../time/koreanTime';
import { getReason, isEligible } from './eligibility';
import { CATEGORIES } from './place';

const parseKoreanTime = (text) => Date.parse(`${text}+09:00`);

/** A Tuesday. */
const NOON = parseKoreanTime('2026-10-13T12:00');
const SUNSET = parseKoreanTime('2026-10-13T19:30');

const createMarket = (marketDays) => createPlace({ source: 'market', marketDays });

const createFestival = (festivalStart, festivalEnd) =>
  createPlace({ source: 'festival', festivalStart, festivalEnd });

describe('getReason', () => {
  it.each([
    ['2026-10-13T12:00', [3, 8], { kind: 'marketDay' }],
    ['2026-10-13T08:00', [3, 8], { kind: 'marketDay' }],
    ['2026-10-30T12:00', [5, 10], { kind: 'marketDay' }],
    ['2026-10-31T12:00', [1, 6], { kind: 'marketDay' }],
    ['2026-10-14T08:00', [3, 8], null],
  ])('at %s gives a market on days %j the reason %j', (time, marketDays, expectedReason) => {
    expect(getReason(createMarket(marketDays), parseKoreanTime(time), SUNSET)).toEqual(
      expectedReason,
    );
  });

  it.each([
    [40.1, null],
    [40, { kind: 'sunset', minutesToSunset: 40 }],
    [29.6, { kind: 'sunset', minutesToSunset: 30 }],
    [0, { kind: 'sunset', minutesToSunset: 0 }],
    [-0.1, null],
  ])('%d minutes before sunset gives a viewpoint the reason %j', (minutes, expectedReason) => {
    const viewpoint = createPlace({ source: 'viewpoint' });
    expect(getReason(viewpoint, SUNSET - minutes * MINUTE_MS, SUNSET)).toEqual(expectedReason);
  });

  it.each([
    ['ends on Sunday', '2026-10-13', '2026-10-18', { endWeekday: 0, endsToday: false }],
    ['ends on Friday', '2026-10-01', '2026-10-16', { endWeekday: 5, endsToday: false }],
    ['ends today', '2026-10-01', '2026-10-13', { endWeekday: 2, endsToday: true }],
  ])('gives the last day of a festival that %s', (_, start, end, expectedFields) => {
    expect(getReason(createFestival(start, end), NOON, SUNSET)).toEqual({
      kind: 'festivalEnding',
      ...expectedFields,
    });
  });

  it('ends the week on Sunday', () => {
    const sunday = parseKoreanTime('2026-10-18T12:00');
    expect(getReason(createFestival('2026-10-01', '2026-10-19'), sunday, SUNSET)).toBeNull();
  });
});

describe('isEligible', () => {
  it.each([
    ['an attraction', createPlace()],
    ['a market with no market days', createMarket(undefined)],
    ['a market on its market day', createMarket([3, 8])],
    ['a place with unknown hours', createPlace({ source: 'market', openInfo: '점포별 상이' })],
  ])('accepts %s', (_, place) => {
    expect(isEligible(place, NOON, SUNSET, CATEGORIES)).toBe(true);
  });

  it.each([
    ['a place with no photo', createPlace({ photoUrl: '' })],
    ['a place with blank opening information', createPlace({ openInfo: ' ' })],
    ['a place that is closed at arrival', createPlace({ openInfo: '13:00~18:00' })],
    ['a market between market days', createMarket([4, 9])],
    ['a viewpoint at noon', createPlace({ source: 'viewpoint' })],
    ['a festival that has not started', createFestival('2026-10-14', '2026-10-18')],
    ['a festival that ended earlier this week', createFestival('2026-10-01', '2026-10-12')],
    ['a festival that ends next week', createFestival('2026-10-01', '2026-10-19')],
    ['a festival with no dates', createFestival(undefined, undefined)],
  ])('rejects %s', (_, place) => {
    expect(isEligible(place, NOON, SUNSET, CATEGORIES)).toBe(false);
  });

  it('rejects a place whose category is disabled', () => {
    expect(isEligible(createPlace(), NOON, SUNSET, ['market', 'sunset'])).toBe(false);
  });

  it.each([
    ['an attraction before the window', 60, ['attraction']],
    ['a sunset spot inside the window', 20, ['sunset']],
    ['nothing after sunset', -1, []],
  ])('treats an attraction with a sunset view as %s', (_, minutes, expectedCategories) => {
    const place = createPlace({ hasSunsetView: true });
    const at = SUNSET - minutes * MINUTE_MS;
    expect(CATEGORIES.filter((category) => isEligible(place, at, SUNSET, [category]))).toEqual(
      expectedCategories,
    );
  });
});
