import { getBearingDeg } from '../geo/distance';
import type { Coordinate } from '../geo/types';
import type { RoadNetwork, RouteId } from './types';

export const NEARBY_RADIUS_M = 15_000;

/** Widening searches keep the common case cheap. The last reaches the mainland from Dokdo. */
const NEAREST_SEARCH_RADII_M = [1000, 4000, 16_000, 64_000, 256_000];

export interface NearbyRoute {
  routeId: RouteId;
  /** The point of the route that is nearest to the coordinate. */
  accessPoint: Coordinate;
  distanceM: number;
  /** From the coordinate to `accessPoint`. */
  bearingDeg: number;
}

/**
 * Returns the routes within `radiusM`, nearest first. A shared stretch counts for every route on
 * it, with the stored route first.
 */
export function findNearbyRoutes(
  network: RoadNetwork,
  coordinate: Coordinate,
  radiusM = NEARBY_RADIUS_M,
): NearbyRoute[] {
  const projections = network
    .findNearbyEdges(coordinate, radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);

  const nearbyRouteById = new Map<RouteId, NearbyRoute>();
  for (const { edge, point, distanceM } of projections) {
    for (const routeId of [edge.routeId, ...edge.sharedRouteIds]) {
      if (nearbyRouteById.has(routeId)) continue;
      const bearingDeg = getBearingDeg(coordinate, point);
      nearbyRouteById.set(routeId, { routeId, accessPoint: point, distanceM, bearingDeg });
    }
  }
  return [...nearbyRouteById.values()];
}

/** Returns the nearest route, or null when none is within 256 km. */
export function findNearestRoute(network: RoadNetwork, coordinate: Coordinate): NearbyRoute | null {
  for (const radiusM of NEAREST_SEARCH_RADII_M) {
    const [nearestRoute] = findNearbyRoutes(network, coordinate, radiusM);
    if (nearestRoute) return nearestRoute;
  }
  return null;
}
