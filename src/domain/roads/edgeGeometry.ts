import { toPosition, type Coordinate, type Line } from '../geo/types';
import { getItem } from './getItem';
import { interpolateSegment, type SegmentPoint } from './projection';
import type { RoadEdge, RoadNetwork } from './types';

/** Returns the point `offsetM` from `fromNode`. An offset outside the edge gives its nearer end. */
export function getPointAtOffset(
  network: RoadNetwork,
  edge: RoadEdge,
  offsetM: number,
): Coordinate {
  return interpolateSegment(edge, locateOffset(network.getVertexOffsetsM(edge), offsetM));
}

/** Returns the line from `fromOffsetM` to `toOffsetM`, which may be in either order. */
export function sliceEdge(
  network: RoadNetwork,
  edge: RoadEdge,
  fromOffsetM: number,
  toOffsetM: number,
): Line {
  const vertexOffsetsM = network.getVertexOffsetsM(edge);
  const start = locateOffset(vertexOffsetsM, Math.min(fromOffsetM, toOffsetM));
  const end = locateOffset(vertexOffsetsM, Math.max(fromOffsetM, toOffsetM));
  const lastInnerIndex = end.fraction > 0 ? end.segmentIndex : end.segmentIndex - 1;
  const line = [
    toPosition(interpolateSegment(edge, start)),
    ...edge.coordinates.slice(start.segmentIndex + 1, lastInnerIndex + 1),
    toPosition(interpolateSegment(edge, end)),
  ];
  return fromOffsetM <= toOffsetM ? line : line.reverse();
}

/** Finds, by binary search, the last segment that starts at or before `offsetM`. */
function locateOffset(vertexOffsetsM: readonly number[], offsetM: number): SegmentPoint {
  let lowIndex = 0;
  let highIndex = vertexOffsetsM.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (getItem(vertexOffsetsM, middleIndex) <= offsetM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  const startOffsetM = getItem(vertexOffsetsM, lowIndex);
  const segmentLengthM = getItem(vertexOffsetsM, lowIndex + 1) - startOffsetM;
  const fraction = (offsetM - startOffsetM) / segmentLengthM;
  return { segmentIndex: lowIndex, fraction: fraction > 0 ? Math.min(fraction, 1) : 0 };
}
