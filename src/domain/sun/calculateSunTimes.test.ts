import fc from 'fast-check';

import { DAY_MS, getKoreanDate, HOUR_MS } from '../time/koreanTime';
import { calculateSunTimes } from './calculateSunTimes';

describe('calculateSunTimes', () => {
  it('gives a little over 12 hours of daylight at the equinox', () => {
    const { sunrise, sunset } = calculateSunTimes('2027-03-21', { lat: 36, lng: 128 });
    expect((sunset - sunrise) / HOUR_MS).toBeCloseTo(12.14, 1);
  });

  it('puts both events on the requested Korean date anywhere in the country', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 20_000, max: 25_000 }),
        fc.double({ min: 33, max: 38.7, noNaN: true }),
        fc.double({ min: 124.5, max: 132, noNaN: true }),
        (epochDay, lat, lng) => {
          const date = getKoreanDate(epochDay * DAY_MS);
          const { sunrise, sunset } = calculateSunTimes(date, { lat, lng });
          expect([sunrise, sunset].map(getKoreanDate)).toEqual([date, date]);
        },
      ),
      { seed: 20263 },
    );
  });

  it('rejects a latitude at which the sun does not set', () => {
    expect(() => calculateSunTimes('2027-06-21', { lat: 85, lng: 128 })).toThrow(RangeError);
  });
});
