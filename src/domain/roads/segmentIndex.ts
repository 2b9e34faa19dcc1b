import Flatbush from 'flatbush';

import { doBoundsIntersect, getLinesBounds } from '../geo/bounds';
import type { Bounds } from '../geo/types';
import { getItem } from './getItem';
import type { RoadEdge } from './types';

const SEGMENTS_PER_RUN = 16;

/** Consecutive segments of an edge, from vertex `firstIndex` to vertex `lastIndex`. */
export interface SegmentRun {
  edge: RoadEdge;
  firstIndex: number;
  lastIndex: number;
}

interface BoundedRun extends SegmentRun {
  bounds: Bounds;
}

interface SegmentIndex {
  /** Returns the runs whose bounding box intersects `bounds`. */
  findRuns(bounds: Bounds): SegmentRun[];
  /** Returns the edges that have such a run. */
  findEdges(bounds: Bounds): RoadEdge[];
}

/**
 * Indexes each edge by its GeoJSON `bbox`, and splits an edge into runs when a search first
 * reaches it, so that app start visits no vertex.
 */
export function createSegmentIndex(
  edges: readonly RoadEdge[],
  edgeBoxes: readonly (readonly number[])[],
): SegmentIndex {
  // Flatbush rejects an item count of zero.
  if (edges.length === 0) return { findRuns: () => [], findEdges: () => [] };

  const tree = new Flatbush(edges.length);
  for (const box of edgeBoxes) {
    tree.add(getItem(box, 0), getItem(box, 1), getItem(box, 2), getItem(box, 3));
  }
  tree.finish();

  const runsByEdge = new Array<BoundedRun[] | undefined>(edges.length);

  function getRuns(edgeIndex: number) {
    return (runsByEdge[edgeIndex] ??= splitIntoRuns(getItem(edges, edgeIndex)));
  }

  function findEdgeIndexes({ west, south, east, north }: Bounds) {
    return tree.search(west, south, east, north);
  }

  function findRuns(bounds: Bounds) {
    const foundRuns: SegmentRun[] = [];
    for (const edgeIndex of findEdgeIndexes(bounds)) {
      for (const run of getRuns(edgeIndex)) {
        if (doBoundsIntersect(run.bounds, bounds)) foundRuns.push(run);
      }
    }
    return foundRuns;
  }

  /** Splits only the edges that cross the border, since a map of the country holds all the rest. */
  function findEdges(bounds: Bounds) {
    return findEdgeIndexes(bounds)
      .filter(
        (edgeIndex) =>
          isBoxInside(getItem(edgeBoxes, edgeIndex), bounds) ||
          getRuns(edgeIndex).some((run) => doBoundsIntersect(run.bounds, bounds)),
      )
      .map((edgeIndex) => getItem(edges, edgeIndex));
  }

  return { findRuns, findEdges };
}

function isBoxInside(box: readonly number[], { west, south, east, north }: Bounds): boolean {
  return (
    west <= getItem(box, 0) &&
    south <= getItem(box, 1) &&
    getItem(box, 2) <= east &&
    getItem(box, 3) <= north
  );
}

function splitIntoRuns(edge: RoadEdge): BoundedRun[] {
  const segmentCount = edge.coordinates.length - 1;
  const runs: BoundedRun[] = [];
  for (let firstIndex = 0; firstIndex < segmentCount; firstIndex += SEGMENTS_PER_RUN) {
    const lastIndex = Math.min(firstIndex + SEGMENTS_PER_RUN, segmentCount);
    const bounds = getLinesBounds([edge.coordinates.slice(firstIndex, lastIndex + 1)]);
    if (bounds) runs.push({ edge, firstIndex, lastIndex, bounds });
  }
  return runs;
}
