import { getRuler } from '../geo/distance';
import type { Line, Position } from '../geo/types';

/** Returns the distance along `line` from its start to each of its vertices. */
export function measureVertexOffsetsM(line: Line): number[] {
  let previous: Position | undefined;
  let offsetM = 0;
  // This can run for every vertex of the network, so it works on positions and allocates nothing.
  return line.map((position) => {
    if (previous) {
      const { kx: metresPerLng, ky: metresPerLat } = getRuler((previous[1] + position[1]) / 2);
      const deltaX = (position[0] - previous[0]) * metresPerLng;
      const deltaY = (position[1] - previous[1]) * metresPerLat;
      offsetM += Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    }
    previous = position;
    return offsetM;
  });
}

export function measureLineLengthM(line: Line): number {
  return measureVertexOffsetsM(line).at(-1) ?? 0;
}
