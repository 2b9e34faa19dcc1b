import { getDistanceM } from '../geo/distance';
import { getTravelDistanceM, MAX_SPEED_KMH } from '../radar/speed';
import { MINUTE_MS, SECOND_MS } from '../time/koreanTime';
import type { TrackPoint } from './trackPoint';

/** The longest silence, such as a tunnel, that still joins two points. */
export const MAX_GAP_MS = 10 * MINUTE_MS;

function isGap(previous: TrackPoint, point: TrackPoint): boolean {
  const elapsedMs = point.at - previous.at;
  // Stored times are whole seconds, so the true interval can be a second longer.
  const maxDistanceM = getTravelDistanceM(MAX_SPEED_KMH, elapsedMs + SECOND_MS);
  return elapsedMs > MAX_GAP_MS || getDistanceM(previous, point) > maxDistanceM;
}

/**
 * Returns the runs of points that a line may join. A point that joins nothing, such as a stale
 * first fix, is left out, unless the track has no run at all.
 */
export function splitTrackAtGaps(points: readonly TrackPoint[]): TrackPoint[][] {
  const runs: TrackPoint[][] = [];
  for (const point of points) {
    const run = runs.at(-1);
    const previous = run?.at(-1);
    if (run && previous && !isGap(previous, point)) run.push(point);
    else runs.push([point]);
  }
  const joinedRuns = runs.filter((run) => run.length > 1);
  return joinedRuns.length > 0 ? joinedRuns : runs.slice(-1);
}
