import { getDistanceM } from '../geo/distance';
import { toCoordinate, type Coordinate, type Line } from '../geo/types';

/** Returns the distance along `line` from its start to each of its vertices. */
export function measureVertexOffsetsM(line: Line): number[] {
  let previousVertex: Coordinate | undefined;
  let offsetM = 0;
  return line.map((position) => {
    const vertex = toCoordinate(position);
    offsetM += previousVertex ? getDistanceM(previousVertex, vertex) : 0;
    previousVertex = vertex;
    return offsetM;
  });
}

export function measureLineLengthM(line: Line): number {
  return measureVertexOffsetsM(line).at(-1) ?? 0;
}
