import simplify from 'simplify-js';

import type { Line, Position } from '../../src/domain/geo/types';

/** Five decimal places: about 1 m. */
const UNITS_PER_DEGREE = 1e5;
const SIMPLIFY_TOLERANCE_DEG = 1e-5;

/** Drops the vertices and digits that move `line` by about a metre or less. */
export function compactLine(line: Line): Line {
  const points = line.map(([x, y]) => ({ x, y }));
  return simplify(points, SIMPLIFY_TOLERANCE_DEG, true)
    .map(({ x, y }): Position => [roundDegrees(x), roundDegrees(y)])
    .filter(([lng, lat], index, positions) => {
      const previous = positions[index - 1];
      return lng !== previous?.[0] || lat !== previous[1];
    });
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}
