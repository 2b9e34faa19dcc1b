import type { Bounds, Coordinate } from './types';

/** `"<row>:<column>"` of a 0.1° cell: the finest location that leaves the device. */
export type GridKey = string;

const CELLS_PER_DEGREE = 10;

const toCellIndex = (degrees: number) => Math.floor(degrees * CELLS_PER_DEGREE);

export function getGridKey({ lat, lng }: Coordinate): GridKey {
  return `${toCellIndex(lat)}:${toCellIndex(lng)}`;
}

export function getGridBounds(gridKey: GridKey): Bounds {
  const match = /^(-?\d+):(-?\d+)$/.exec(gridKey);
  if (!match) throw new RangeError(`gridKey must match "<row>:<column>", received "${gridKey}"`);
  const row = Number(match[1]);
  const column = Number(match[2]);
  return {
    west: column / CELLS_PER_DEGREE,
    south: row / CELLS_PER_DEGREE,
    east: (column + 1) / CELLS_PER_DEGREE,
    north: (row + 1) / CELLS_PER_DEGREE,
  };
}

export function getGridCenter(gridKey: GridKey): Coordinate {
  const { west, south, east, north } = getGridBounds(gridKey);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Lists the cells that intersect `bounds`. */
export function listGridKeys({ west, south, east, north }: Bounds): GridKey[] {
  const gridKeys: GridKey[] = [];
  for (let row = toCellIndex(south); row <= toCellIndex(north); row += 1) {
    for (let column = toCellIndex(west); column <= toCellIndex(east); column += 1) {
      gridKeys.push(`${row}:${column}`);
    }
  }
  return gridKeys;
}
