import { toPosition } from '../geo/types';
import type { Point, Viewport } from '../geo/viewport';
import type { RouteId } from '../roads/types';
import type { TrackPoint } from '../trips/trackPoint';
import { type Box, expandBox, getBoxAround } from './box';
import { SHIELD_SIZE } from './canvas';
import type { Occupancy } from './occupancy';

export interface PosterShield {
  routeId: RouteId;
  box: Box;
}

/** Where a shield may sit along its route's stretch, best first. */
const POSITION_RATIOS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];
const SAMPLE_SPACING = 4;
/** A shorter stretch would vanish under its shield. */
const MIN_STRETCH_LENGTH = 64;
const SHIELD_CLEARANCE = 6;

/** Drops the points recorded while standing or crawling, so that a count measures length. */
function sampleRouteStretches(points: readonly TrackPoint[], viewport: Viewport) {
  const samplesByRouteId = new Map<RouteId, Point[]>();
  for (const trackPoint of points) {
    if (trackPoint.routeId === null) continue;
    const samples = samplesByRouteId.get(trackPoint.routeId) ?? [];
    samplesByRouteId.set(trackPoint.routeId, samples);
    const point = viewport.project(toPosition(trackPoint));
    const previous = samples.at(-1);
    if (!previous || Math.hypot(point.x - previous.x, point.y - previous.y) >= SAMPLE_SPACING) {
      samples.push(point);
    }
  }
  return samplesByRouteId;
}

/** Puts one shield on the path for each route, near the middle of what was driven on it. */
export function placeShields(
  points: readonly TrackPoint[],
  viewport: Viewport,
  occupancy: Occupancy,
): PosterShield[] {
  const shields: PosterShield[] = [];
  for (const [routeId, samples] of sampleRouteStretches(points, viewport)) {
    if (samples.length * SAMPLE_SPACING < MIN_STRETCH_LENGTH) continue;
    const box = POSITION_RATIOS.flatMap(
      (ratio) => samples[Math.floor(samples.length * ratio)] ?? [],
    )
      .map((point) => getBoxAround(point, SHIELD_SIZE))
      .find((candidate) => occupancy.isFree(expandBox(candidate, SHIELD_CLEARANCE)));
    if (!box) continue;
    occupancy.reserve(box);
    shields.push({ routeId, box });
  }
  return shields;
}
