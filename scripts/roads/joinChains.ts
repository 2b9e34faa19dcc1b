import type { RoadEdge, RoadNetwork } from '../../src/domain/roads/types';
import type { DraftEdge } from './draftEdge';

/** Joins the edges of a route that meet end to end with no third edge at their node. */
export function joinChains(network: RoadNetwork): DraftEdge[] {
  const joinedEdges = new Set<RoadEdge>();

  function findContinuation(chain: DraftEdge) {
    const edges = network.getEdgesAtNode(chain.toNode);
    if (edges.length !== 2) return undefined;
    return edges.find(
      (edge) =>
        edge.routeId === chain.routeId && edge.fromNode !== edge.toNode && !joinedEdges.has(edge),
    );
  }

  function extendChain(start: DraftEdge): DraftEdge {
    const chain = { ...start, coordinates: [...start.coordinates] };
    for (let edge = findContinuation(chain); edge; edge = findContinuation(chain)) {
      joinedEdges.add(edge);
      const { toNode, coordinates } = edge.fromNode === chain.toNode ? edge : reverseEdge(edge);
      chain.toNode = toNode;
      for (const position of coordinates.slice(1)) chain.coordinates.push(position);
    }
    return chain;
  }

  const chains: DraftEdge[] = [];
  for (const edge of network.edges) {
    if (joinedEdges.has(edge)) continue;
    joinedEdges.add(edge);
    const isLoop = edge.fromNode === edge.toNode;
    chains.push(isLoop ? edge : extendChain(reverseEdge(extendChain(reverseEdge(edge)))));
  }
  return chains;
}

function reverseEdge({ routeId, fromNode, toNode, coordinates }: DraftEdge): DraftEdge {
  return { routeId, fromNode: toNode, toNode: fromNode, coordinates: [...coordinates].reverse() };
}
