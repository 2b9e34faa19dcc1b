import { type Line, toPosition } from '../geo/types';
import type { Point } from '../geo/viewport';
import type { TrackPoint } from '../trips/trackPoint';

interface VisiblePath {
  /** The stretches that were recorded without a break. */
  runs: TrackPoint[][];
  /** Straight lines across the breaks in the recording. */
  gapLines: Line[];
}

function splitAtHiddenPoints(
  points: readonly TrackPoint[],
  isVisible: (point: TrackPoint) => boolean,
): TrackPoint[][] {
  let run: TrackPoint[] = [];
  const runs = [run];
  for (const point of points) {
    if (isVisible(point)) {
      run.push(point);
    } else if (run.length > 0) {
      run = [];
      runs.push(run);
    }
  }
  return runs.filter(({ length }) => length > 1);
}

/** Removes the hidden points from `recordedRuns`, and any gap line that would lead to one. */
export function getVisiblePath(
  recordedRuns: readonly (readonly TrackPoint[])[],
  isVisible: (point: TrackPoint) => boolean,
): VisiblePath {
  return {
    runs: recordedRuns.flatMap((run) => splitAtHiddenPoints(run, isVisible)),
    gapLines: recordedRuns.flatMap((run, index) => {
      const from = run.at(-1);
      const to = recordedRuns[index + 1]?.[0];
      return from && to && isVisible(from) && isVisible(to)
        ? [[toPosition(from), toPosition(to)]]
        : [];
    }),
  };
}

/** Returns points along `vertices`, about `spacing` apart and at most twice that. */
export function samplePolyline(vertices: readonly Point[], spacing: number): Point[] {
  let [previous] = vertices;
  if (!previous) return [];
  const samples = [previous];
  for (const vertex of vertices) {
    const from: Point = previous;
    const stepCount = Math.floor(Math.hypot(vertex.x - from.x, vertex.y - from.y) / spacing);
    for (let step = 1; step <= stepCount; step += 1) {
      previous = {
        x: from.x + ((vertex.x - from.x) * step) / stepCount,
        y: from.y + ((vertex.y - from.y) * step) / stepCount,
      };
      samples.push(previous);
    }
  }
  return samples;
}
