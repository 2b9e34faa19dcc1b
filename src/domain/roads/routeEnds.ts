import { getDistanceM } from '../geo/distance';
import { getItem } from './getItem';
import { getNodeCoordinate, isEdgeOnRoute } from './roadGraph';
import { findArrivals, type Terminals } from './shortestPath';
import type { RoadEdge, RoadNetwork, RouteId } from './types';

/**
 * Returns the two nodes that are farthest apart along the route, in no order. A straight-line
 * extent would be wrong for a route that bends back, as 77 does around the coast.
 */
export function findRouteEndNodes(
  network: RoadNetwork,
  routeId: RouteId,
  routeEdges: readonly RoadEdge[],
): [number, number] {
  const routeGraph = {
    getEdgesAtNode: (node: number) =>
      network.getEdgesAtNode(node).filter((edge) => isEdgeOnRoute(edge, routeId)),
  };
  const deadEnds = routeEdges
    .flatMap((edge) => [edge.fromNode, edge.toNode])
    .filter((node) => routeGraph.getEdgesAtNode(node).length === 1);

  function findFarthestNode(origin: number): number {
    const distanceByNode = new Map<number, number>();
    let farthest = { node: origin, distanceM: 0 };
    let starts: Terminals | null = new Map([[origin, 0]]);
    while (starts) {
      for (const arrival of findArrivals(routeGraph, starts, Infinity)) {
        distanceByNode.set(arrival.node, arrival.distanceM);
        if (arrival.distanceM > farthest.distanceM) farthest = arrival;
      }
      starts = crossShortestGap(network, deadEnds, distanceByNode);
    }
    return farthest.node;
  }

  const firstEnd = findFarthestNode(getItem(routeEdges, 0).fromNode);
  return [firstEnd, findFarthestNode(firstEnd)];
}

/** Returns the unreached dead end that is nearest to a reached one, as across a strait. */
function crossShortestGap(
  network: RoadNetwork,
  deadEnds: readonly number[],
  distanceByNode: ReadonlyMap<number, number>,
): Terminals | null {
  const unreachedNodes = deadEnds.filter((node) => !distanceByNode.has(node));
  let starts: Terminals | null = null;
  let shortestGapM = Infinity;
  for (const fromNode of deadEnds) {
    const distanceM = distanceByNode.get(fromNode);
    if (distanceM === undefined) continue;
    const from = getNodeCoordinate(network, fromNode);
    for (const toNode of unreachedNodes) {
      const gapM = getDistanceM(from, getNodeCoordinate(network, toNode));
      if (gapM >= shortestGapM) continue;
      shortestGapM = gapM;
      starts = new Map([[toNode, distanceM + gapM]]);
    }
  }
  return starts;
}
