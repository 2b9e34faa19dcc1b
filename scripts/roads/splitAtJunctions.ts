import { toPosition } from '../../src/domain/geo/types';
import { getPointAtOffset, sliceEdge } from '../../src/domain/roads/edgeGeometry';
import { getItem } from '../../src/domain/roads/getItem';
import { measureLineLengthM } from '../../src/domain/roads/lineMeasure';
import type { RoadEdge, RoadNetwork, RoadPosition } from '../../src/domain/roads/types';
import { DisjointSets } from './disjointSets';
import { createDraftNetwork, type DraftEdge, type SourceSegment } from './draftEdge';

/** Ends that meet in the official data miss each other by up to a few metres. */
export const SNAP_DISTANCE_M = 10;

/** A place where a segment is cut: one of its ends, or a point where another segment ends. */
interface Cut extends RoadPosition {
  index: number;
}

/**
 * Turns segments into a graph, with a node wherever a segment ends. Segments that only cross stay
 * unconnected, as at an overpass.
 */
export function splitAtJunctions(segments: readonly SourceSegment[]): DraftEdge[] {
  const network = createDraftNetwork(
    segments.map((segment, index) => ({ ...segment, fromNode: 2 * index, toNode: 2 * index + 1 })),
  );
  const { cuts, cutsByEdge, junctions } = findCuts(network);

  const getNode = (cut: Cut) => junctions.findRoot(cut.index);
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

/** Returns the cuts, in order along each edge, and the sets of them that form one junction. */
function findCuts(network: RoadNetwork) {
  const cuts: Cut[] = [];
  const cutsByEdge = network.edges.map((): Cut[] => []);
  const junctions = new DisjointSets();

  function addCut(edge: RoadEdge, offsetM: number) {
    const cut = { edge, offsetM, index: cuts.length };
    cuts.push(cut);
    getItem(cutsByEdge, edge.index).push(cut);
    return cut;
  }

  const ends = network.edges.flatMap((edge) => [addCut(edge, 0), addCut(edge, edge.lengthM)]);
  for (const end of ends) {
    const endPoint = getPointAtOffset(network, end.edge, end.offsetM);
    for (const { edge, offsetM } of network.findNearbyEdges(endPoint, SNAP_DISTANCE_M)) {
      junctions.mergeSets(addCut(edge, offsetM).index, end.index);
    }
  }

  for (const edgeCuts of cutsByEdge) {
    edgeCuts.sort((first, second) => first.offsetM - second.offsetM);
    for (const [start, end] of pairNeighbours(edgeCuts)) {
      if (end.offsetM - start.offsetM <= SNAP_DISTANCE_M)
        junctions.mergeSets(start.index, end.index);
    }
  }
  return { cuts, cutsByEdge, junctions };
}

function pairNeighbours(cuts: readonly Cut[]): [Cut, Cut][] {
  return cuts.slice(1).map((cut, index) => [getItem(cuts, index), cut]);
}

/** Tells whether both ends of a short edge were snapped to one node. */
function isCollapsedLoop({ fromNode, toNode, coordinates }: DraftEdge): boolean {
  return fromNode === toNode && measureLineLengthM(coordinates) < 10 * SNAP_DISTANCE_M;
}
