import type { Point, Size } from '../geo/viewport';
import { type Box, getBoxAround, getDistanceToBox } from './box';
import type { Occupancy } from './occupancy';
import { samplePolyline } from './path';
import { layOutLabelText, type TextLayout } from './text';

export interface PosterStop {
  name: string;
  point: Point;
}

export interface PosterLabel extends TextLayout {
  name: string;
  box: Box;
  align: 'left' | 'center' | 'right';
  /** Joins a label to its stop when they are apart. */
  leader: readonly [from: Point, to: Point] | null;
}

type Candidate = Pick<PosterLabel, 'box' | 'align' | 'leader'>;

/** Anticlockwise from the right, best first: the sides, the diagonals, above, below, the rest. */
const DIRECTIONS_DEG = [0, 180, 45, 135, 315, 225, 90, 270, 22, 158, 338, 202, 68, 112, 292, 248];
const ADJACENT_DISTANCE = 17;
const LABEL_DISTANCES = [ADJACENT_DISTANCE, 38, 58, 82, 110];
const MARKER_CLEARANCE = 23;
const LEADER_END_GAP = 4;
const LEADER_SAMPLE_SPACING = 5;

function getAlignment(side: number): Candidate['align'] {
  if (side === 0) return 'center';
  return side > 0 ? 'left' : 'right';
}

function createCandidate(
  stop: Point,
  size: Size,
  directionDeg: number,
  distance: number,
): Candidate {
  const directionX = Math.cos((directionDeg * Math.PI) / 180);
  const directionY = -Math.sin((directionDeg * Math.PI) / 180);
  const getPointAt = (offset: number) => ({
    x: stop.x + directionX * offset,
    y: stop.y + directionY * offset,
  });
  const anchor = getPointAt(distance);
  const side = directionDeg % 180 === 90 ? 0 : Math.sign(directionX);
  const center = {
    x: anchor.x + (side * size.width) / 2,
    y: anchor.y + (directionY * size.height) / 2,
  };
  return {
    box: getBoxAround(center, size),
    align: getAlignment(side),
    leader: distance > ADJACENT_DISTANCE ? [stop, getPointAt(distance - LEADER_END_GAP)] : null,
  };
}

/** Returns points on the part of the leader that is outside its own stop. */
function getLeaderBoxes({ leader }: Candidate): Box[] {
  if (!leader) return [];
  const [stop] = leader;
  return samplePolyline(leader, LEADER_SAMPLE_SPACING)
    .filter(({ x, y }) => Math.hypot(x - stop.x, y - stop.y) > ADJACENT_DISTANCE)
    .map((point) => getBoxAround(point, { width: 0, height: 0 }));
}

/** A label that is nearer to another marker than to its own would be read as that marker's name. */
function isBesideOtherMarker(box: Box, stop: Point, occupancy: Occupancy): boolean {
  const ownDistance = Math.min(getDistanceToBox(stop, box), MARKER_CLEARANCE);
  return occupancy.getMarkerDistance(box) < ownDistance;
}

/** Returns the first position that is clear of everything, the path included. */
function findPosition(stop: Point, size: Size, occupancy: Occupancy): Candidate | null {
  for (const distance of LABEL_DISTANCES) {
    for (const directionDeg of DIRECTIONS_DEG) {
      const candidate = createCandidate(stop, size, directionDeg, distance);
      if (
        occupancy.isFree(candidate.box) &&
        !occupancy.touchesPath(candidate.box) &&
        !isBesideOtherMarker(candidate.box, stop, occupancy) &&
        getLeaderBoxes(candidate).every((box) => occupancy.isFree(box))
      ) {
        return candidate;
      }
    }
  }
  return null;
}

/** Labels the stops in order. A stop with no room around it keeps its dot and gets no label. */
export function placeLabels(
  stops: readonly PosterStop[],
  fontSize: number,
  occupancy: Occupancy,
): PosterLabel[] {
  const labels: PosterLabel[] = [];
  for (const { name, point } of stops) {
    const { width, height, ...textLayout } = layOutLabelText(name, fontSize);
    const position = findPosition(point, { width, height }, occupancy);
    if (!position) continue;
    for (const box of [position.box, ...getLeaderBoxes(position)]) occupancy.reserve(box);
    labels.push({ name, ...textLayout, ...position });
  }
  return labels;
}
