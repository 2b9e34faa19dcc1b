import { toCoordinate, type Coordinate } from '../geo/types';
import { getItem } from './getItem';
import type { RoadEdge, RoadNetwork, RouteId } from './types';

/** Tells whether the route runs along `edge`, as the stored route or as a shared one. */
export function isEdgeOnRoute(edge: RoadEdge, routeId: RouteId): boolean {
  return edge.routeId === routeId || edge.sharedRouteIds.includes(routeId);
}

export function getOppositeNode(edge: RoadEdge, node: number): number {
  return edge.fromNode === node ? edge.toNode : edge.fromNode;
}

/** Returns the offset along `edge` of one of its two nodes. */
export function getNodeOffsetM(edge: RoadEdge, node: number): number {
  return edge.fromNode === node ? 0 : edge.lengthM;
}

export function getNodeCoordinate(network: RoadNetwork, node: number): Coordinate {
  const { fromNode, coordinates } = getItem(network.getEdgesAtNode(node), 0);
  return toCoordinate(getItem(coordinates, fromNode === node ? 0 : coordinates.length - 1));
}
