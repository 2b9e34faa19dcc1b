import fc from 'fast-check';

import { getBoundsAround, getDistanceM } from './distance';
import { fitViewport, toSvgPath } from './viewport';

const SIZE = { width: 300, height: 500 };
const PADDING = { top: 100, right: 10, bottom: 40, left: 30 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const CENTER = { lat: 36, lng: 128 };

const anyBounds = fc
  .record({
    west: fc.double({ min: 126, max: 129, noNaN: true }),
    south: fc.double({ min: 34, max: 38, noNaN: true }),
    lngSpan: fc.double({ min: 0, max: 3, noNaN: true }),
    latSpan: fc.double({ min: 0, max: 3, noNaN: true }),
  })
  .map(({ west, south, lngSpan, latSpan }) => ({
    west,
    south,
    east: west + lngSpan,
    north: south + latSpan,
  }));

describe('fitViewport', () => {
  it('projects any bounds inside the padding', () => {
    fc.assert(
      fc.property(anyBounds, (bounds) => {
        const { project } = fitViewport(bounds, SIZE, PADDING);
        const topLeft = project([bounds.west, bounds.north]);
        const bottomRight = project([bounds.east, bounds.south]);
        expect(topLeft.x).toBeGreaterThan(29.99);
        expect(topLeft.y).toBeGreaterThan(99.99);
        expect(bottomRight.x).toBeLessThan(290.01);
        expect(bottomRight.y).toBeLessThan(460.01);
      }),
      { seed: 1 },
    );
  });

  it('reports the bounds of the whole size, padding included', () => {
    const { bounds, project } = fitViewport(getBoundsAround(CENTER, 5000), SIZE, PADDING);
    expect(project([bounds.west, bounds.north])).toEqual({ x: 0, y: 0 });
    expect(project([bounds.east, bounds.south])).toEqual({
      x: expect.closeTo(300),
      y: expect.closeTo(500),
    });
  });

  it('keeps distances true to metresPerPixel', () => {
    const { metresPerPixel, project } = fitViewport(getBoundsAround(CENTER, 5000), SIZE, PADDING);
    const from = project([128, 36]);
    const to = project([128.03, 36.02]);
    const actualDistanceM = Math.hypot(to.x - from.x, to.y - from.y) * metresPerPixel;
    expect(actualDistanceM).toBeCloseTo(getDistanceM(CENTER, { lat: 36.02, lng: 128.03 }), 0);
  });
});

describe('toSvgPath', () => {
  // 0.01° of latitude is 1 px.
  const viewport = fitViewport({ west: 128, south: 34, east: 128, north: 39 }, SIZE, NO_PADDING);

  it('starts a subpath for each line', () => {
    const lines = [
      [
        [128, 38],
        [128, 37],
      ],
      [
        [128, 36],
        [128, 35],
      ],
    ];
    expect(toSvgPath(lines, viewport)).toBe('M150 100L150 200M150 300L150 400');
  });

  it('drops sub-pixel vertices and keeps both ends', () => {
    const line = [
      [128, 38],
      [128, 37.999],
      [128, 37.998],
      [128, 37.995],
    ];
    expect(toSvgPath([line], viewport)).toBe('M150 100L150 100.5');
  });

  it('drops off-screen segments and resumes where the line returns', () => {
    const line = [
      [128, 38],
      [128, 40],
      [128, 41],
      [128, 42],
      [128, 37],
    ];
    expect(toSvgPath([line], viewport)).toBe('M150 100L150 -100M150 -300L150 200');
  });

  it('keeps a segment that crosses the screen with both ends outside', () => {
    expect(
      toSvgPath(
        [
          [
            [128, 40],
            [128, 33],
          ],
        ],
        viewport,
      ),
    ).toBe('M150 -100L150 600');
  });
});
