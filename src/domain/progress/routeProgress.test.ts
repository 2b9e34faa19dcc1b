import fc from 'fast-check';

import { addTripDistance, decodeCellIds, encodeCellIds, isRouteCollected } from './routeProgress';

const PROGRESS = {
  routeId: '7',
  kmDriven: 10,
  firstDrivenAt: 1,
  lastTripId: 'a',
  coveredCells: '',
};

describe('the cell-id codec', () => {
  it('decodes the distinct ids in ascending order', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 0, max: 5000 * 8192 })), (cellIds) => {
        const expectedIds = [...new Set(cellIds)].sort((first, second) => first - second);
        expect(decodeCellIds(encodeCellIds([...cellIds, ...cellIds]))).toEqual(expectedIds);
      }),
      { seed: 51 },
    );
  });

  it('stores a north-south road in about 3 bytes a cell', () => {
    const cellIds = Array.from({ length: 2000 }, (_, row) => (2500 + row) * 8192 + 4500);
    expect(encodeCellIds(cellIds).length / cellIds.length).toBeLessThan(3.1);
  });
});

describe('addTripDistance', () => {
  it('adds the km and keeps the first date', () => {
    expect(addTripDistance(PROGRESS, 'b', { kmDriven: 2, firstDrivenAt: 9 })).toEqual({
      kmDriven: 12,
      firstDrivenAt: 1,
    });
  });

  it('adds nothing for the trip that the progress already includes', () => {
    expect(addTripDistance(PROGRESS, 'a', { kmDriven: 2, firstDrivenAt: 9 }).kmDriven).toBe(10);
  });
});

describe('isRouteCollected', () => {
  it.each([
    [0.99, false],
    [1, true],
  ])('for %d km is %s', (kmDriven, expected) => {
    expect(isRouteCollected({ kmDriven, firstDrivenAt: 1 })).toBe(expected);
  });
});
