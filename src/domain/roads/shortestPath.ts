import FlatQueue from 'flatqueue';

import { getNodeOffsetM, getOppositeNode } from './roadGraph';
import type { EdgeSpan, RoadEdge, RoadNetwork, RoadPosition } from './types';

/** The nodes that a path may start or end at, each with the distance that it adds to the path. */
export type Terminals = ReadonlyMap<number, number>;

type RoadGraph = Pick<RoadNetwork, 'getEdgesAtNode'>;

/** The last step of the shortest path to `node`. */
interface Arrival {
  node: number;
  distanceM: number;
  /** Null at a start node. */
  via: { edge: RoadEdge; previous: Arrival } | null;
}

export interface NodePath {
  startNode: number;
  endNode: number;
  /** Whole edges, in travel order. */
  spans: EdgeSpan[];
  distanceM: number;
}

/**
 * Returns the shortest way along the roads from `from` to `to`, in travel order, or null when it
 * is longer than `maxDistanceM`. The first span is on `from.edge` and the last on `to.edge`.
 */
export function findRoadPath(
  network: RoadNetwork,
  from: RoadPosition,
  to: RoadPosition,
  maxDistanceM: number,
): EdgeSpan[] | null {
  const directDistanceM = from.edge === to.edge ? Math.abs(to.offsetM - from.offsetM) : Infinity;
  const path = findNodePath(
    network,
    getTerminals(from),
    getTerminals(to),
    Math.min(directDistanceM, maxDistanceM),
  );
  if (path && path.distanceM < directDistanceM) {
    return [
      {
        edge: from.edge,
        fromOffsetM: from.offsetM,
        toOffsetM: getEndOffsetM(from, path.startNode),
      },
      ...path.spans,
      { edge: to.edge, fromOffsetM: getEndOffsetM(to, path.endNode), toOffsetM: to.offsetM },
    ];
  }
  return from.edge === to.edge && directDistanceM <= maxDistanceM
    ? [{ edge: from.edge, fromOffsetM: from.offsetM, toOffsetM: to.offsetM }]
    : null;
}

/** Returns the shortest path from any of `starts` to any of `ends`, within `maxDistanceM`. */
export function findNodePath(
  graph: RoadGraph,
  starts: Terminals,
  ends: Terminals,
  maxDistanceM: number,
): NodePath | null {
  let shortestArrival: Arrival | null = null;
  let distanceM = maxDistanceM;
  for (const arrival of findArrivals(graph, starts, maxDistanceM)) {
    const remainingM = ends.get(arrival.node);
    if (remainingM !== undefined && arrival.distanceM + remainingM <= distanceM) {
      shortestArrival = arrival;
      distanceM = arrival.distanceM + remainingM;
    }
  }
  return shortestArrival && { ...traceArrival(shortestArrival), distanceM };
}

/** Dijkstra's algorithm: returns every node within `maxDistanceM` of `starts`, nearest first. */
export function findArrivals(graph: RoadGraph, starts: Terminals, maxDistanceM: number): Arrival[] {
  const arrivalByNode = new Map<number, Arrival>();
  const queue = new FlatQueue<Arrival>();
  starts.forEach((distanceM, node) => queue.push({ node, distanceM, via: null }, distanceM));

  for (let next = queue.pop(); next && next.distanceM <= maxDistanceM; next = queue.pop()) {
    if (arrivalByNode.has(next.node)) continue;
    arrivalByNode.set(next.node, next);
    for (const edge of graph.getEdgesAtNode(next.node)) {
      const node = getOppositeNode(edge, next.node);
      const distanceM = next.distanceM + edge.lengthM;
      queue.push({ node, distanceM, via: { edge, previous: next } }, distanceM);
    }
  }
  return [...arrivalByNode.values()];
}

function traceArrival(lastArrival: Arrival): Omit<NodePath, 'distanceM'> {
  const spans: EdgeSpan[] = [];
  let arrival = lastArrival;
  while (arrival.via) {
    const { edge, previous } = arrival.via;
    spans.push({
      edge,
      fromOffsetM: getNodeOffsetM(edge, previous.node),
      toOffsetM: getNodeOffsetM(edge, arrival.node),
    });
    arrival = previous;
  }
  return { startNode: arrival.node, endNode: lastArrival.node, spans: spans.reverse() };
}

function getTerminals(position: RoadPosition): Terminals {
  const { edge, offsetM } = position;
  return new Map<number, number>()
    .set(edge.fromNode, Math.abs(getEndOffsetM(position, edge.fromNode) - offsetM))
    .set(edge.toNode, Math.abs(getEndOffsetM(position, edge.toNode) - offsetM));
}

/** Returns the offset of the end of the edge at `node`: on a closed loop, the nearer end. */
function getEndOffsetM({ edge, offsetM }: RoadPosition, node: number): number {
  if (edge.fromNode !== edge.toNode) return getNodeOffsetM(edge, node);
  return offsetM < edge.lengthM / 2 ? 0 : edge.lengthM;
}
