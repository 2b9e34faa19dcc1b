import { getDistanceM } from '../../src/domain/geo/distance';
import { getNodeCoordinate } from '../../src/domain/roads/roadGraph';
import { findNodePath, type NodePath, type Terminals } from '../../src/domain/roads/shortestPath';
import type { RoadEdge, RoadNetwork, RouteId } from '../../src/domain/roads/types';
import { DisjointSets } from './disjointSets';

const MAX_SHARED_STRETCH_M = 90_000;

/** A path longer than `ratio × gap + slack` goes around the sea or an unbuilt section. */
const MAX_DETOUR_RATIO = 1.8;
const DETOUR_SLACK_M = 5000;

/**
 * The source stores a road that several routes share under one of them, so the others fall into
 * pieces. Returns, for each edge that lies between two pieces of other routes, those routes.
 */
export function inferSharedRouteIds(network: RoadNetwork): Map<RoadEdge, RouteId[]> {
  const routeIds = [...new Set(network.edges.map((edge) => edge.routeId))];
  routeIds.sort((first, second) => Number(first) - Number(second));

  const sharedRouteIdsByEdge = new Map<RoadEdge, RouteId[]>();
  for (const routeId of routeIds) {
    const links = linkPieces(network, findPieces(network, routeId));
    for (const edge of new Set(links.flatMap((link) => link.spans.map((span) => span.edge)))) {
      if (edge.routeId === routeId) continue;
      sharedRouteIdsByEdge.set(edge, [...(sharedRouteIdsByEdge.get(edge) ?? []), routeId]);
    }
  }
  return sharedRouteIdsByEdge;
}

/** Returns the nodes of each connected group of the edges stored under `routeId`. */
function findPieces(network: RoadNetwork, routeId: RouteId): Terminals[] {
  const edges = network.edges.filter((edge) => edge.routeId === routeId);
  const connectedNodes = new DisjointSets();
  for (const edge of edges) connectedNodes.mergeSets(edge.fromNode, edge.toNode);

  const pieceByRoot = new Map<number, Map<number, number>>();
  for (const { fromNode, toNode } of edges) {
    const root = connectedNodes.findRoot(fromNode);
    const piece = pieceByRoot.get(root) ?? new Map<number, number>();
    pieceByRoot.set(root, piece.set(fromNode, 0).set(toNode, 0));
  }
  return [...pieceByRoot.values()];
}

/** Returns the direct paths between neighbouring pieces. A gap with no such path stays open. */
function linkPieces(network: RoadNetwork, pieces: readonly Terminals[]): NodePath[] {
  return findGaps(network, pieces).flatMap(({ fromPiece, toPiece, gapM }) => {
    const maxDistanceM = Math.min(MAX_DETOUR_RATIO * gapM + DETOUR_SLACK_M, MAX_SHARED_STRETCH_M);
    return findNodePath(network, fromPiece, toPiece, maxDistanceM) ?? [];
  });
}

/** Returns the gaps of the pieces' minimum spanning tree (Kruskal's algorithm). */
function findGaps(network: RoadNetwork, pieces: readonly Terminals[]) {
  const gaps = pieces.flatMap((fromPiece, fromIndex) =>
    pieces.slice(0, fromIndex).map((toPiece, toIndex) => {
      const gapM = measureGapM(network, fromPiece, toPiece);
      return { fromPiece, toPiece, fromIndex, toIndex, gapM };
    }),
  );
  const linkedPieces = new DisjointSets();
  return gaps
    .sort((first, second) => first.gapM - second.gapM)
    .filter(({ fromIndex, toIndex }) => linkedPieces.mergeSets(fromIndex, toIndex));
}

/** Returns the straight distance between the nearest nodes of two pieces. */
function measureGapM(network: RoadNetwork, fromPiece: Terminals, toPiece: Terminals): number {
  const toPoints = [...toPiece.keys()].map((node) => getNodeCoordinate(network, node));
  let gapM = Infinity;
  for (const fromNode of fromPiece.keys()) {
    const from = getNodeCoordinate(network, fromNode);
    for (const to of toPoints) gapM = Math.min(gapM, getDistanceM(from, to));
  }
  return gapM;
}
