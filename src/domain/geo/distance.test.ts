import fc from 'fast-check';

import { getAngleDifferenceDeg, getBearingDeg, getBoundsAround, getDistanceM } from './distance';

const ORIGIN = { lat: 37.5, lng: 129 };

const coordinateArbitrary = fc.record({
  lat: fc.double({ min: 33, max: 38.6, noNaN: true }),
  lng: fc.double({ min: 125, max: 131, noNaN: true }),
});

describe('getDistanceM', () => {
  // The lengths of a degree on the WGS84 ellipsoid at 37.5° north.
  it.each([
    ['latitude', { lat: 37, lng: 129 }, { lat: 38, lng: 129 }, 110_987],
    ['longitude', ORIGIN, { lat: 37.5, lng: 130 }, 88_426],
  ])('measures a degree of %s within 0.1%%', (_axis, from, to, expectedM) => {
    expect(Math.abs(getDistanceM(from, to) / expectedM - 1)).toBeLessThan(0.001);
  });

  it('is symmetric', () => {
    fc.assert(
      fc.property(
        coordinateArbitrary,
        coordinateArbitrary,
        (from, to) => getDistanceM(from, to) === getDistanceM(to, from),
      ),
      { seed: 51 },
    );
  });
});

describe('getBearingDeg', () => {
  it.each([
    [0, { lat: 37.6, lng: 129 }],
    [90, { lat: 37.5, lng: 129.1 }],
    [180, { lat: 37.4, lng: 129 }],
    [270, { lat: 37.5, lng: 128.9 }],
  ])('returns %i clockwise from north', (expectedDeg, to) => {
    expect(getBearingDeg(ORIGIN, to)).toBeCloseTo(expectedDeg);
  });
});

describe('getAngleDifferenceDeg', () => {
  it.each([
    [350, 10, 20],
    [10, 350, 20],
    [90, 270, 180],
    [0, 360, 0],
  ])('between %i and %i is %i', (firstDeg, secondDeg, expectedDeg) => {
    expect(getAngleDifferenceDeg(firstDeg, secondDeg)).toBe(expectedDeg);
  });
});

describe('getBoundsAround', () => {
  it('reaches radiusM to the north and to the west', () => {
    const { north, west } = getBoundsAround(ORIGIN, 2000);
    expect(getDistanceM(ORIGIN, { ...ORIGIN, lat: north })).toBeCloseTo(2000, 0);
    expect(getDistanceM(ORIGIN, { ...ORIGIN, lng: west })).toBeCloseTo(2000, 0);
  });
});
