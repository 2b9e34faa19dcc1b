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

/** Divides `edge` into `sectionCount` equal sections, and returns their middles in one pass. */
export function listSectionMiddles(
  network: RoadNetwork,
  edge: RoadEdge,
  sectionCount: number,
): Coordinate[] {
  const vertexOffsetsM = network.getVertexOffsetsM(edge);
  const lastSegmentIndex = vertexOffsetsM.length - 2;
  const sectionLengthM = edge.lengthM / sectionCount;
  const middles: Coordinate[] = [];
  let segmentIndex = 0;
  for (let index = 0; index < sectionCount; index += 1) {
    const offsetM = (index + 0.5) * sectionLengthM;
    while (
      segmentIndex < lastSegmentIndex &&
      getItem(vertexOffsetsM, segmentIndex + 1) <= offsetM
    ) {
      segmentIndex += 1;
    }
    middles.push(interpolateSegment(edge, locateInSegment(vertexOffsetsM, segmentIndex, offsetM)));
  }
  return middles;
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
  return locateInSegment(vertexOffsetsM, lowIndex, offsetM);
}

function locateInSegment(
  vertexOffsetsM: readonly number[],
  segmentIndex: number,
  offsetM: number,
): SegmentPoint {
  const startOffsetM = getItem(vertexOffsetsM, segmentIndex);
  const segmentLengthM = getItem(vertexOffsetsM, segmentIndex + 1) - startOffsetM;
  const fraction = (offsetM - startOffsetM) / segmentLengthM;
  return { segmentIndex, fraction: fraction > 0 ? Math.min(fraction, 1) : 0 };
}
