import { getDistanceM, getRuler } from '../../src/domain/geo/distance';
import { toCoordinate, type Line, type Position } from '../../src/domain/geo/types';

const VERTEX_SPACING_M = 150;

/** The curve leaves each town along a handle of this fraction of the link's length. */
const HANDLE_RATIO = 0.3;

/** Sine waves that bend a link sideways, as valleys bend a real road. */
const BENDS = [
  { wavelengthM: 31_000, amplitudeM: 1300 },
  { wavelengthM: 13_000, amplitudeM: 620 },
  { wavelengthM: 5900, amplitudeM: 260 },
  { wavelengthM: 2300, amplitudeM: 60 },
];

/** Two consecutive towns of a route, with the towns on either side of them. */
interface TownLink {
  previous: Position;
  from: Position;
  to: Position;
  next: Position;
}

/** Draws a winding road from `from` to `to` that continues smoothly into the adjacent links. */
export function drawRoad({ previous, from, to, next }: TownLink): Line {
  const ruler = getRuler(from[1]);
  const getBearingDeg = (start: Position, end: Position) => ruler.bearing([...start], [...end]);
  const movePosition = (position: Position, distanceM: number, bearingDeg: number) =>
    ruler.destination([...position], distanceM, bearingDeg);

  const lengthM = getDistanceM(toCoordinate(from), toCoordinate(to));
  const fromHandle = movePosition(from, lengthM * HANDLE_RATIO, getBearingDeg(previous, to));
  const toHandle = movePosition(to, lengthM * HANDLE_RATIO, getBearingDeg(next, from));
  const sideBearingDeg = getBearingDeg(from, to) + 90;
  const seed = 1000 * (from[0] + to[1]);

  const segmentCount = Math.ceil(lengthM / VERTEX_SPACING_M);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const fraction = index / segmentCount;
    const curvePoint = getBezierPoint([from, fromHandle, toHandle, to], fraction);
    return movePosition(curvePoint, getSideOffsetM(lengthM, fraction, seed), sideBearingDeg);
  });
}

function getBezierPoint(controls: [Position, Position, Position, Position], t: number): Position {
  const [a, b, c, d] = controls;
  const u = 1 - t;
  const blendAxis = (axis: 0 | 1) =>
    u ** 3 * a[axis] + 3 * u ** 2 * t * b[axis] + 3 * u * t ** 2 * c[axis] + t ** 3 * d[axis];
  return [blendAxis(0), blendAxis(1)];
}

/** Each bend fades out toward the towns, so that the road meets them. */
function getSideOffsetM(lengthM: number, fraction: number, seed: number): number {
  const offsetM = lengthM * fraction;
  const townDistanceM = (lengthM * Math.sin(Math.PI * fraction)) / Math.PI;
  return BENDS.reduce((sumM, { wavelengthM, amplitudeM }, index) => {
    const fade = Math.tanh((4 * townDistanceM) / wavelengthM) ** 2;
    const phase = seed * (index + 1) + (2 * Math.PI * offsetM) / wavelengthM;
    return sumM + fade * amplitudeM * Math.sin(phase + Math.sin(phase * 0.37));
  }, 0);
}
