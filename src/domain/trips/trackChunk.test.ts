import fc from 'fast-check';

import { getDistanceM, getRuler } from '../geo/distance';
import {
  appendTrackPoint,
  decodeTrackChunk,
  EMPTY_TRACK_CHUNK,
  POINTS_PER_CHUNK,
  trackChunkSchema,
} from './trackChunk';

const OPTIONS = { seed: 51, numRuns: 40 };
const START_AT = Date.parse('2026-05-13T14:00:00.250+09:00');

const createRange = (min, max) => fc.double({ min, max, noNaN: true });

const stepArbitrary = fc.record({
  elapsedMs: fc.integer({ min: 1000, max: 15_000 }),
  speedKmh: createRange(0, 200),
  headingDeg: createRange(-180, 180),
  routeId: fc.constantFrom(null, '1', '7', '42', '88'),
});

/** A full chunk in which the speed, the heading and the route can change at every point. */
const driveArbitrary = fc
  .tuple(
    createRange(33, 38.6),
    createRange(125, 131),
    fc.array(stepArbitrary, { minLength: POINTS_PER_CHUNK, maxLength: POINTS_PER_CHUNK }),
  )
  .map(([lat, lng, steps]) => {
    let at = START_AT;
    return steps.map(({ elapsedMs, speedKmh, headingDeg, routeId }) => {
      const distanceM = (speedKmh / 3600) * elapsedMs;
      [lng, lat] = getRuler(lat).destination([lng, lat], distanceM, headingDeg);
      at += elapsedMs;
      return { lat, lng, at, speedKmh, routeId };
    });
  });

const encodePoints = (points) => points.reduce(appendTrackPoint, EMPTY_TRACK_CHUNK);

function decodeStoredPoints(points) {
  const storedText = JSON.stringify(encodePoints(points));
  return decodeTrackChunk(trackChunkSchema.parse(JSON.parse(storedText)));
}

function assertEachPoint(isAccurate) {
  const isDriveAccurate = (points) => {
    const decodedPoints = decodeStoredPoints(points);
    return points.every((point, index) => isAccurate(point, decodedPoints[index]));
  };
  fc.assert(fc.property(driveArbitrary, isDriveAccurate), OPTIONS);
}

describe('the track codec', () => {
  it('stores a point in at most 12 bytes, with the envelope and the key', () => {
    const key = 'track:019e1fb5-6880-7000-8000-000000000001:100';
    fc.assert(
      fc.property(driveArbitrary, (points) => {
        const row = key + JSON.stringify({ version: 1, data: encodePoints(points) });
        expect(Buffer.byteLength(row) / points.length).toBeLessThanOrEqual(12);
      }),
      OPTIONS,
    );
  });

  it('decodes each position within 1 m', () => {
    assertEachPoint((point, decoded) => getDistanceM(point, decoded) <= 1);
  });

  it('decodes each time within half a second', () => {
    assertEachPoint((point, decoded) => Math.abs(point.at - decoded.at) <= 500);
  });

  it('decodes each speed to the nearest km/h', () => {
    assertEachPoint((point, decoded) => Math.abs(point.speedKmh - decoded.speedKmh) <= 0.5);
  });

  it('decodes each routeId exactly', () => {
    assertEachPoint((point, decoded) => point.routeId === decoded.routeId);
  });

  it('decodes a jump across the world after a year', () => {
    const points = [
      { lat: 37.5, lng: 129, at: START_AT, speedKmh: 60, routeId: '7' },
      { lat: -33.5, lng: -170, at: START_AT + 365 * 86_400_000, speedKmh: 0, routeId: null },
    ];
    expect(decodeStoredPoints(points)).toEqual(points);
  });

  it('decodes an empty chunk', () => {
    expect(decodeStoredPoints([])).toEqual([]);
  });

  it.each([
    ['truncated', (deltas) => deltas.slice(0, -1)],
    ['not base64', (deltas) => `${deltas}!`],
  ])('rejects deltas that are %s', (_name, corrupt) => {
    const chunk = encodePoints([{ lat: 37.5, lng: 129, at: START_AT, speedKmh: 60, routeId: '7' }]);
    const result = trackChunkSchema.safeParse({ ...chunk, deltas: corrupt(chunk.deltas) });
    expect(result.success).toBe(false);
  });
});
