import { toPosition } from '../../src/domain/geo/types';
import { getPointAtOffset, sliceEdge } from '../../src/domain/roads/edgeGeometry';
import { getItem } from '../../src/domain/roads/getItem';
import { measureLineLengthM } from '../../src/domain/roads/lineMeasure';
import type { RoadNetwork, RoadPosition } from '../../src/domain/roads/types';
import { DisjointSets } from './disjointSets';
import { createDraftNetwork, type DraftEdge, type SourceSegment } from './draftEdge';
import { findJunctions, MIN_LOOP_LENGTH_M, SNAP_DISTANCE_M } from './junctions';

/** A position at which a segment is split. */
interface Cut extends RoadPosition {
  index: number;
}

/** Turns segments into a graph, with a node at each segment end and each junction. */
export function splitAtJunctions(segments: readonly SourceSegment[]): DraftEdge[] {
  const network = createDraftNetwork(
    segments.map((segment, index) => ({ ...segment, fromNode: 2 * index, toNode: 2 * index + 1 })),
  );
  const { cuts, cutsByEdge, nodes } = findCuts(network);

  const getNode = (cut: Cut) => nodes.findRoot(cut.index);
  function getNodePosition(cut: Cut) {
    const { edge, offsetM } = getItem(cuts, getNode(cut));
    return toPosition(getPointAtOffset(network, edge, offsetM));
  }

  return network.edges
    .flatMap((edge) => pairNeighbours(getItem(cutsByEdge, edge.index)))
    .filter(([start, end]) => end.offsetM - start.offsetM > SNAP_DISTANCE_M)
    .map(([start, end]) => ({
      routeId: start.edge.routeId,
      fromNode: getNode(start),
      toNode: getNode(end),
      coordinates: [
        getNodePosition(start),
        ...sliceEdge(network, start.edge, start.offsetM, end.offsetM).slice(1, -1),
        getNodePosition(end),
      ],
    }))
    .filter((edge) => !isCollapsedLoop(edge));
}

/** Returns the cuts, in order along each edge, and the sets of them that form one node. */
function findCuts(network: RoadNetwork) {
  const cuts: Cut[] = [];
  const cutsByEdge = network.edges.map((): Cut[] => []);
  const nodes = new DisjointSets();

  for (const positions of findJunctions(network)) {
    const firstCutIndex = cuts.length;
    for (const { edge, offsetM } of positions) {
      const cut = { edge, offsetM, index: cuts.length };
      cuts.push(cut);
      getItem(cutsByEdge, edge.index).push(cut);
      nodes.mergeSets(firstCutIndex, cut.index);
    }
  }

  for (const edgeCuts of cutsByEdge) {
    edgeCuts.sort((first, second) => first.offsetM - second.offsetM);
    for (const [start, end] of pairNeighbours(edgeCuts)) {
      if (end.offsetM - start.offsetM <= SNAP_DISTANCE_M) nodes.mergeSets(start.index, end.index);
    }
  }
  return { cuts, cutsByEdge, nodes };
}

function pairNeighbours(cuts: readonly Cut[]): [Cut, Cut][] {
  return cuts.slice(1).map((cut, index) => [getItem(cuts, index), cut]);
}

/** Tells whether both ends of a short edge were snapped to one node. */
function isCollapsedLoop({ fromNode, toNode, coordinates }: DraftEdge): boolean {
  return fromNode === toNode && measureLineLengthM(coordinates) < MIN_LOOP_LENGTH_M;
}
