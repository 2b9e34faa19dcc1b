import fc from 'fast-check';

import { parseMarketDays, removeMarketDays } from './marketDays';

describe('parseMarketDays', () => {
  it.each([
    ['바닷가장 (1, 6일)', [1, 6]],
    ['바닷가5일장(3일,8일)', [3, 8]],
    ['바닷가장 (2, 7 일) / 바닷가야시장', [2, 7]],
    ['바닷가장 (0,5일)', [5, 10]],
    ['바닷가장 (5, 15, 25일)', [5, 15, 25]],
    ['2일+4일+7일+9일', [2, 4, 7, 9]],
    ['매월 4일 / 9일', [4, 9]],
    ['1·6일', [1, 6]],
  ])('reads %s', (text, expectedDays) => {
    expect(parseMarketDays(text)).toEqual(expectedDays);
  });

  it.each(['', '매일', '바닷가5일장', '365시장', '바닷가3동시장', '(32, 45일)', '2026, 5일'])(
    'finds no days in "%s"',
    (text) => {
      expect(parseMarketDays(text)).toBeUndefined();
    },
  );

  it('returns only days of a month', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789일,+/ (장') });
    fc.assert(
      fc.property(text, (title) => (parseMarketDays(title) ?? []).every((n) => n >= 1 && n <= 31)),
      { seed: 1, numRuns: 1000 },
    );
  });
});

it.each([
  ['바닷가장 (3, 8일)', '바닷가장'],
  ['바닷가장(3일,8일) / 야시장', '바닷가장 / 야시장'],
  ['바닷가장 (바닷가5일시장)', '바닷가장 (바닷가5일시장)'],
  ['바닷가 축제 (2026)', '바닷가 축제 (2026)'],
])('removeMarketDays turns "%s" into "%s"', (title, expectedName) => {
  expect(removeMarketDays(title)).toBe(expectedName);
});
