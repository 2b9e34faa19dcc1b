import { getBearingDeg, getRuler } from '../geo/distance';
import { toCoordinate, type Coordinate } from '../geo/types';
import { getItem } from './getItem';
import type { SegmentRun } from './segmentIndex';
import type { EdgeProjection, RoadEdge } from './types';

/** A point `fraction` of the way along the segment that starts at vertex `segmentIndex`. */
export interface SegmentPoint {
  segmentIndex: number;
  fraction: number;
}

export interface NearestSegmentPoint extends SegmentPoint {
  edge: RoadEdge;
  distanceM: number;
}

/** Runs for every location fix, so the loop works in plane metres and allocates nothing. */
export function findNearestSegmentPoint(
  { edge, firstIndex, lastIndex }: SegmentRun,
  { lat, lng }: Coordinate,
): NearestSegmentPoint {
  const { kx: metresPerLng, ky: metresPerLat } = getRuler(lat);
  const { coordinates } = edge;
  const firstVertex = getItem(coordinates, firstIndex);
  let startX = (firstVertex[0] - lng) * metresPerLng;
  let startY = (firstVertex[1] - lat) * metresPerLat;
  let nearestSquareM = Infinity;
  let nearestIndex = firstIndex;
  let nearestFraction = 0;

  for (let index = firstIndex; index < lastIndex; index++) {
    const endVertex = getItem(coordinates, index + 1);
    const endX = (endVertex[0] - lng) * metresPerLng;
    const endY = (endVertex[1] - lat) * metresPerLat;
    const deltaX = endX - startX;
    const deltaY = endY - startY;
    const lineFraction = -(startX * deltaX + startY * deltaY) / (deltaX * deltaX + deltaY * deltaY);
    const fraction = lineFraction > 1 ? 1 : lineFraction > 0 ? lineFraction : 0;
    const x = startX + deltaX * fraction;
    const y = startY + deltaY * fraction;
    const squareM = x * x + y * y;
    if (squareM < nearestSquareM) {
      nearestSquareM = squareM;
      nearestIndex = index;
      nearestFraction = fraction;
    }
    startX = endX;
    startY = endY;
  }
  const distanceM = Math.sqrt(nearestSquareM);
  return { edge, segmentIndex: nearestIndex, fraction: nearestFraction, distanceM };
}

export function toEdgeProjection(
  nearestPoint: NearestSegmentPoint,
  vertexOffsetsM: readonly number[],
): EdgeProjection {
  const { edge, segmentIndex, fraction, distanceM } = nearestPoint;
  const startOffsetM = getItem(vertexOffsetsM, segmentIndex);
  const endOffsetM = getItem(vertexOffsetsM, segmentIndex + 1);
  return {
    edge,
    point: interpolateSegment(edge, nearestPoint),
    offsetM: Math.min(interpolate(startOffsetM, endOffsetM, fraction), edge.lengthM),
    distanceM,
    bearingDeg: getBearingDeg(
      toCoordinate(getItem(edge.coordinates, segmentIndex)),
      toCoordinate(getItem(edge.coordinates, segmentIndex + 1)),
    ),
  };
}

export function interpolateSegment(
  edge: RoadEdge,
  { segmentIndex, fraction }: SegmentPoint,
): Coordinate {
  const start = getItem(edge.coordinates, segmentIndex);
  const end = getItem(edge.coordinates, segmentIndex + 1);
  return {
    lat: interpolate(start[1], end[1], fraction),
    lng: interpolate(start[0], end[0], fraction),
  };
}

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
