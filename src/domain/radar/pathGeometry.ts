import { getRuler } from '../geo/distance';
import type { Coordinate, Line } from '../geo/types';
import { getItem } from '../roads/getItem';

/** `x` and `y` are the start, in plane metres; `unitX` and `unitY` are the direction. */
interface PathSegment {
  x: number;
  y: number;
  unitX: number;
  unitY: number;
  startM: number;
  lengthM: number;
}

/** A line of a few kilometres in plane metres, so that projecting onto it is plain arithmetic. */
export interface Path {
  metresPerLng: number;
  metresPerLat: number;
  start: Coordinate;
  segments: readonly PathSegment[];
  lengthM: number;
}

export interface PathProjection {
  /** Along the path. */
  offsetM: number;
  /** From the path. */
  distanceM: number;
  side: 'left' | 'right';
}

export function createPath(line: Line): Path {
  const [lng, lat] = getItem(line, 0);
  const { kx: metresPerLng, ky: metresPerLat } = getRuler(lat);
  const segments: PathSegment[] = [];
  let x = lng * metresPerLng;
  let y = lat * metresPerLat;
  let startM = 0;
  for (const position of line) {
    const deltaX = position[0] * metresPerLng - x;
    const deltaY = position[1] * metresPerLat - y;
    const lengthM = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    if (lengthM === 0) continue;
    segments.push({ x, y, unitX: deltaX / lengthM, unitY: deltaY / lengthM, startM, lengthM });
    x += deltaX;
    y += deltaY;
    startM += lengthM;
  }
  return { metresPerLng, metresPerLat, start: { lat, lng }, segments, lengthM: startM };
}

/** An offset beyond the path gives its end. */
export function getPathPoint(path: Path, offsetM: number): Coordinate {
  const segment =
    path.segments.find(({ startM, lengthM }) => offsetM <= startM + lengthM) ??
    path.segments.at(-1);
  if (!segment) return path.start;
  const alongM = Math.min(offsetM - segment.startM, segment.lengthM);
  return {
    lat: (segment.y + segment.unitY * alongM) / path.metresPerLat,
    lng: (segment.x + segment.unitX * alongM) / path.metresPerLng,
  };
}

/** Returns the point of `path` nearest to `coordinate`, or null when it is beyond `radiusM`. */
export function findNearestPathPoint(
  path: Path,
  coordinate: Coordinate,
  radiusM: number,
): PathProjection | null {
  const x = coordinate.lng * path.metresPerLng;
  const y = coordinate.lat * path.metresPerLat;
  let nearest: PathProjection | null = null;
  let limitM = radiusM;
  let skipUntilM = 0;
  for (const segment of path.segments) {
    if (segment.startM + segment.lengthM < skipUntilM) continue;
    const projection = projectOntoSegment(segment, x, y, 0);
    if (projection.distanceM <= limitM) {
      nearest = projection;
      limitM = projection.distanceM;
    }
    // The path comes at most one metre nearer for each metre along it.
    skipUntilM = projection.offsetM + projection.distanceM - limitM;
  }
  return nearest;
}

/** Returns one projection for each segment that lies between `fromM` and `toM`. */
export function projectOntoRange(
  path: Path,
  coordinate: Coordinate,
  fromM: number,
  toM: number,
): PathProjection[] {
  const x = coordinate.lng * path.metresPerLng;
  const y = coordinate.lat * path.metresPerLat;
  const projections: PathProjection[] = [];
  for (const segment of path.segments) {
    if (segment.startM > toM) break;
    if (segment.startM + segment.lengthM < fromM) continue;
    const projection = projectOntoSegment(segment, x, y, Math.max(fromM - segment.startM, 0));
    if (projection.offsetM <= toM) projections.push(projection);
  }
  return projections;
}

function projectOntoSegment(
  segment: PathSegment,
  x: number,
  y: number,
  minAlongM: number,
): PathProjection {
  const deltaX = x - segment.x;
  const deltaY = y - segment.y;
  const lineAlongM = deltaX * segment.unitX + deltaY * segment.unitY;
  const leftM = deltaY * segment.unitX - deltaX * segment.unitY;
  const alongM = Math.min(Math.max(lineAlongM, minAlongM), segment.lengthM);
  const overshootM = lineAlongM - alongM;
  return {
    offsetM: segment.startM + alongM,
    distanceM: Math.sqrt(overshootM * overshootM + leftM * leftM),
    side: leftM > 0 ? 'left' : 'right',
  };
}
