import fc from 'fast-check';

import { getBoundsAround } from './distance';
import { getLandPath, KOREA_BOUNDS } from './land';
import { fitViewport } from './viewport';

const getPathFor = (bounds) =>
  getLandPath(
    fitViewport(bounds, { width: 400, height: 400 }, { top: 0, right: 0, bottom: 0, left: 0 }),
  );

describe('getLandPath', () => {
  it('is empty over the open sea', () => {
    expect(getPathFor(getBoundsAround({ lat: 36.5, lng: 130.5 }, 5000))).toBe('');
  });

  it('is one ring inland', () => {
    expect(getPathFor(getBoundsAround({ lat: 36.5, lng: 128 }, 5000)).match(/M/g)).toHaveLength(1);
  });

  it('curves the coastline at city zoom', () => {
    expect(getPathFor(getBoundsAround({ lat: 37.5, lng: 129.12 }, 5000))).toContain('Q');
  });

  it('stays under 30 kB at country zoom', () => {
    expect(getPathFor(KOREA_BOUNDS).length).toBeLessThan(30_000);
  });

  it('holds only finite numbers for any view', () => {
    const anyCenter = fc.record({
      lat: fc.double({ min: 34, max: 39, noNaN: true }),
      lng: fc.double({ min: 125, max: 130, noNaN: true }),
    });
    fc.assert(
      fc.property(anyCenter, fc.integer({ min: 0, max: 100_000 }), (center, radiusM) => {
        expect(getPathFor(getBoundsAround(center, radiusM))).toMatch(/^[MLQZ\d. -]*$/);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
