import { getDistanceM } from '../../src/domain/geo/distance';
import type { Coordinate } from '../../src/domain/geo/types';
import { getNodeCoordinate, isEdgeOnRoute } from '../../src/domain/roads/roadGraph';
import { getRouteEndpoints } from '../../src/domain/roads/routeGeometry';
import { findArrivals } from '../../src/domain/roads/shortestPath';
import type { RoadNetwork, RouteId } from '../../src/domain/roads/types';
import type { Trip } from '../../src/domain/trips/trip';
import { advanceCar, type Car, createCarInLane, reverseCar } from './car';

/** The last reaches every route from anywhere in the country. */
const SEARCH_RADII_M = [20_000, 800_000];
/** A trip toward an end that is nearer than this starts farther back, so that it has road to drive. */
const MIN_REMAINING_DISTANCE_M = 10_000;

/** Places a car at the route's nearest point to `position`, heading in the trip's direction. */
export function joinRoute(
  network: RoadNetwork,
  position: Coordinate,
  { routeId, direction }: Pick<Trip, 'routeId' | 'direction'>,
): Car {
  const endpoints = getRouteEndpoints(network, routeId);
  const destination = direction === 'forward' ? endpoints.end : endpoints.start;
  const getRemainingM = measureDistancesTo(network, routeId, destination);

  const { edge, offsetM } = projectOntoRoute(network, routeId, position);
  const isTowardToNode = getRemainingM(edge.toNode) < getRemainingM(edge.fromNode);
  const car = createCarInLane(network, { edgeIndex: edge.index, offsetM, isTowardToNode, routeId });

  const remainingM = isTowardToNode
    ? getRemainingM(edge.toNode) + edge.lengthM - offsetM
    : getRemainingM(edge.fromNode) + offsetM;
  if (remainingM >= MIN_REMAINING_DISTANCE_M) return car;
  return reverseCar(advanceCar(network, reverseCar(car), MIN_REMAINING_DISTANCE_M - remainingM));
}

function projectOntoRoute(network: RoadNetwork, routeId: RouteId, position: Coordinate) {
  for (const radiusM of SEARCH_RADII_M) {
    const [nearestProjection] = network
      .findNearbyEdges(position, radiusM)
      .filter(({ edge }) => isEdgeOnRoute(edge, routeId))
      .sort((first, second) => first.distanceM - second.distanceM);
    if (nearestProjection) return nearestProjection;
  }
  throw new RangeError(`Route "${routeId}" has no edge near ${position.lat}, ${position.lng}`);
}

/** Measures along the route, or in a straight line for a node that a sea gap cuts off. */
function measureDistancesTo(network: RoadNetwork, routeId: RouteId, destination: Coordinate) {
  const routeGraph = {
    getEdgesAtNode: (node: number) =>
      network.getEdgesAtNode(node).filter((edge) => isEdgeOnRoute(edge, routeId)),
  };
  const { edge, offsetM } = projectOntoRoute(network, routeId, destination);
  const destinationNode = offsetM < edge.lengthM / 2 ? edge.fromNode : edge.toNode;
  const arrivals = findArrivals(routeGraph, new Map([[destinationNode, 0]]), Infinity);
  const distanceByNode = new Map(arrivals.map(({ node, distanceM }) => [node, distanceM]));
  return (node: number) =>
    distanceByNode.get(node) ?? getDistanceM(getNodeCoordinate(network, node), destination);
}
