import { getLinesBounds, mergeBounds } from './bounds';

describe('getLinesBounds', () => {
  it('spans the positions of every line', () => {
    const lines = [
      [
        [127, 36],
        [128, 35],
      ],
      [[126.5, 37]],
    ];
    expect(getLinesBounds(lines)).toEqual({ west: 126.5, south: 35, east: 128, north: 37 });
  });

  it('returns null without positions', () => {
    expect(getLinesBounds([[]])).toBeNull();
  });
});

describe('mergeBounds', () => {
  it('spans both bounds', () => {
    const first = { west: 126, south: 35, east: 127, north: 38 };
    const second = { west: 128, south: 34, east: 129, north: 36 };
    expect(mergeBounds(first, second)).toEqual({ west: 126, south: 34, east: 129, north: 38 });
  });
});
