import { getLinesBounds } from '../geo/bounds';
import type { Bounds, Coordinate, Line } from '../geo/types';
import { memoizeByKey } from '../memoize';
import { getNodeCoordinate, isEdgeOnRoute } from './roadGraph';
import { findRoute } from './routeCatalogue';
import { findRouteEndNodes } from './routeEnds';
import type { RoadEdge, RoadNetwork, RouteId } from './types';

interface RouteEndpoints {
  start: Coordinate;
  end: Coordinate;
}

/** Returns the route's stored and shared edges as lines; none when the network lacks the route. */
export const getRouteLines = memoizeByRoute((network, routeId): readonly Line[] =>
  getRouteEdges(network, routeId).map((edge) => edge.coordinates),
);

/** Throws a RangeError when the network lacks the route. */
export const getRouteBounds = memoizeByRoute((network, routeId): Bounds => {
  const bounds = getLinesBounds(getRouteLines(network, routeId));
  if (!bounds) throw createUnknownRouteError(routeId);
  return bounds;
});

/**
 * Returns where the catalogue's `start` and `end` towns lie on the route. Throws a RangeError when
 * the network lacks the route.
 */
export const getRouteEndpoints = memoizeByRoute((network, routeId): RouteEndpoints => {
  const edges = getRouteEdges(network, routeId);
  if (edges.length === 0) throw createUnknownRouteError(routeId);
  const [firstNode, secondNode] = findRouteEndNodes(network, routeId, edges);
  const first = getNodeCoordinate(network, firstNode);
  const second = getNodeCoordinate(network, secondNode);
  const axisKey = findRoute(routeId)?.axis === 'eastWest' ? 'lng' : 'lat';
  return first[axisKey] <= second[axisKey]
    ? { start: first, end: second }
    : { start: second, end: first };
});

function getRouteEdges(network: RoadNetwork, routeId: RouteId): RoadEdge[] {
  return network.edges.filter((edge) => isEdgeOnRoute(edge, routeId));
}

function createUnknownRouteError(routeId: RouteId): RangeError {
  return new RangeError(`routeId must be a route of the road network, received "${routeId}"`);
}

/** Gives each result a stable identity, since the map redraws when its props change. */
function memoizeByRoute<Result extends object>(
  compute: (network: RoadNetwork, routeId: RouteId) => Result,
) {
  const getResultByRoute = memoizeByKey<RoadNetwork, [], Map<RouteId, Result>>(() => new Map());
  return (network: RoadNetwork, routeId: RouteId): Result => {
    const resultByRoute = getResultByRoute(network);
    const result = resultByRoute.get(routeId) ?? compute(network, routeId);
    resultByRoute.set(routeId, result);
    return result;
  };
}
