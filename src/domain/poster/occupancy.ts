import Flatbush from 'flatbush';

import type { Point } from '../geo/viewport';
import { type Box, doBoxesOverlap, expandBox, getDistanceToBox, isBoxInside } from './box';
import { MAP_BOX } from './canvas';

interface Marker {
  point: Point;
  radius: number;
}

/** Tracks which parts of the map are taken while the poster is laid out. */
export interface Occupancy {
  /** Whether `box` is inside the map and clear of every reserved box. */
  isFree(box: Box): boolean;
  reserve(box: Box): void;
  /** From `box` to the centre of the nearest stop or end of the path. */
  getMarkerDistance(box: Box): number;
  /** Whether the path runs under or right beside `box`. */
  touchesPath(box: Box): boolean;
}

const BOX_CLEARANCE = 3;
const PATH_CLEARANCE = 6;

export function createOccupancy(
  pathPoints: readonly Point[],
  markers: readonly Marker[],
): Occupancy {
  const reservedBoxes = markers.map(({ point, radius }) =>
    expandBox({ ...point, width: 0, height: 0 }, radius + BOX_CLEARANCE),
  );
  // Flatbush cannot be empty.
  const pathIndex = pathPoints.length > 0 ? new Flatbush(pathPoints.length) : null;
  for (const { x, y } of pathPoints) pathIndex?.add(x, y);
  pathIndex?.finish();

  return {
    isFree: (box) =>
      isBoxInside(box, MAP_BOX) && !reservedBoxes.some((other) => doBoxesOverlap(box, other)),
    reserve(box) {
      reservedBoxes.push(expandBox(box, BOX_CLEARANCE));
    },
    getMarkerDistance: (box) =>
      Math.min(...markers.map(({ point }) => getDistanceToBox(point, box))),
    touchesPath(box) {
      const { x, y, width, height } = expandBox(box, PATH_CLEARANCE);
      return pathIndex !== null && pathIndex.search(x, y, x + width, y + height).length > 0;
    },
  };
}
