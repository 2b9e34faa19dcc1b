import Flatbush from 'flatbush';

import type { Bounds } from '../geo/types';
import { getItem } from './getItem';
import type { RoadEdge } from './types';

/** A box for each run builds over ten times faster than one for each segment, and searches as fast. */
const SEGMENTS_PER_RUN = 32;

/** Consecutive segments of an edge, from vertex `firstIndex` to vertex `lastIndex`. */
export interface SegmentRun {
  edge: RoadEdge;
  firstIndex: number;
  lastIndex: number;
}

export interface SegmentIndex {
  /** Returns the runs whose bounding box intersects `bounds`. */
  findRuns(bounds: Bounds): SegmentRun[];
}

export function createSegmentIndex(edges: readonly RoadEdge[]): SegmentIndex {
  const runs = edges.flatMap(splitIntoRuns);
  // Flatbush rejects an item count of zero.
  if (runs.length === 0) return { findRuns: () => [] };

  const tree = new Flatbush(runs.length);
  for (const run of runs) addRunBox(tree, run);
  tree.finish();

  return {
    findRuns: ({ west, south, east, north }) =>
      tree.search(west, south, east, north).map((runIndex) => getItem(runs, runIndex)),
  };
}

function splitIntoRuns(edge: RoadEdge): SegmentRun[] {
  const segmentCount = edge.coordinates.length - 1;
  const runs: SegmentRun[] = [];
  for (let firstIndex = 0; firstIndex < segmentCount; firstIndex += SEGMENTS_PER_RUN) {
    const lastIndex = Math.min(firstIndex + SEGMENTS_PER_RUN, segmentCount);
    runs.push({ edge, firstIndex, lastIndex });
  }
  return runs;
}

/** Visits every vertex at app start on an engine with no JIT, so the loop makes no calls. */
function addRunBox(tree: Flatbush, { edge: { coordinates }, firstIndex, lastIndex }: SegmentRun) {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const vertex = coordinates[index];
    if (!vertex) break;
    const lng = vertex[0];
    const lat = vertex[1];
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  tree.add(west, south, east, north);
}
