import fc from 'fast-check';

import { getBoundsAround } from './distance';
import { getGridBounds, getGridCenter, getGridKey, listGridKeys } from './grid';

const koreanCoordinate = fc.record({
  lat: fc.double({ min: 33, max: 38.7, noNaN: true }),
  lng: fc.double({ min: 124.5, max: 132, noNaN: true }),
});

describe('grid', () => {
  it('gives one key to all coordinates of a 0.1° cell', () => {
    expect(getGridKey({ lat: 37.501, lng: 129.101 })).toBe(
      getGridKey({ lat: 37.599, lng: 129.199 }),
    );
  });

  it('maps the centre of a cell back to that cell', () => {
    fc.assert(
      fc.property(koreanCoordinate, (coordinate) => {
        const gridKey = getGridKey(coordinate);
        expect(getGridKey(getGridCenter(gridKey))).toBe(gridKey);
      }),
      { seed: 1 },
    );
  });

  it('lists the four cells around a cell corner', () => {
    const bounds = getBoundsAround({ lat: 37.5, lng: 129.1 }, 1000);
    expect(listGridKeys(bounds)).toEqual(['374:1290', '374:1291', '375:1290', '375:1291']);
  });

  it('rejects a malformed gridKey', () => {
    expect(() => getGridBounds('abc')).toThrow('received "abc"');
  });
});
