import { getBoundsAround, getDistanceM } from '../../domain/geo/distance';
import { toCoordinate, type Coordinate } from '../../domain/geo/types';
import { NEARBY_RADIUS_M, type NearbyRoute } from '../../domain/roads/nearbyRoutes';
import { isEdgeOnRoute } from '../../domain/roads/roadGraph';
import type { RoadNetwork, RouteId } from '../../domain/roads/types';

const SHIELD_RADIUS_M = NEARBY_RADIUS_M * 0.82;

/** Puts each route's shield on its line near `center`, as far from `center` and the others as it can. */
export function placeShields(
  network: RoadNetwork,
  center: Coordinate,
  routes: readonly NearbyRoute[],
): Map<RouteId, Coordinate> {
  const edges = network.findEdgesInBounds(getBoundsAround(center, SHIELD_RADIUS_M));
  const shieldByRouteId = new Map<RouteId, Coordinate>();
  for (const { routeId, accessPoint } of routes) {
    const occupied = [center, ...shieldByRouteId.values()];
    const vertices = edges
      .filter((edge) => isEdgeOnRoute(edge, routeId))
      .flatMap((edge) => edge.coordinates);
    let best = { coordinate: accessPoint, clearanceM: 0 };
    for (const coordinate of vertices.map(toCoordinate)) {
      if (getDistanceM(center, coordinate) > SHIELD_RADIUS_M) continue;
      const clearanceM = Math.min(...occupied.map((other) => getDistanceM(other, coordinate)));
      if (clearanceM > best.clearanceM) best = { coordinate, clearanceM };
    }
    shieldByRouteId.set(routeId, best.coordinate);
  }
  return shieldByRouteId;
}
