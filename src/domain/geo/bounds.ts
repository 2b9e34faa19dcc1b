import type { Bounds, Coordinate, Line } from './types';

/** Returns the smallest bounds that hold every position, or null when `lines` has none. */
export function getLinesBounds(lines: readonly Line[]): Bounds | null {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const line of lines) {
    for (const position of line) {
      west = Math.min(west, position[0]);
      south = Math.min(south, position[1]);
      east = Math.max(east, position[0]);
      north = Math.max(north, position[1]);
    }
  }
  return west <= east ? { west, south, east, north } : null;
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Coordinate {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    west: Math.min(first.west, second.west),
    south: Math.min(first.south, second.south),
    east: Math.max(first.east, second.east),
    north: Math.max(first.north, second.north),
  };
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}
