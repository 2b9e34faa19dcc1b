import { getAngleDifferenceDeg } from '../geo/distance';
import type { Coordinate } from '../geo/types';
import { isEdgeOnRoute } from '../roads/roadGraph';
import type { RoadNetwork, RouteId } from '../roads/types';
import type { DirectedPosition } from './lookahead';

/** Progress needs a match this near. */
export const ON_ROAD_RADIUS_M = 50;

/** The lookahead keeps a road this near while the heading agrees. */
export const BESIDE_ROAD_RADIUS_M = 150;

const MAX_HEADING_ERROR_DEG = 50;
const HEADING_PENALTY_M_PER_DEG = 0.3;
const OTHER_ROUTE_PENALTY_M = 15;

export interface RoadCandidate extends DirectedPosition {
  distanceM: number;
}

/** Finds the road that best fits a position and, when they are known, a heading and a route. */
export function findBestRoad(
  network: RoadNetwork,
  coordinate: Coordinate,
  headingDeg: number | null,
  followedRouteId: RouteId | null,
): RoadCandidate | null {
  let bestCandidate: RoadCandidate | null = null;
  let bestCostM = Infinity;
  for (const projection of network.findNearbyEdges(coordinate, BESIDE_ROAD_RADIUS_M)) {
    const { edge, offsetM, distanceM, bearingDeg } = projection;
    const angleDeg = getAngleDifferenceDeg(headingDeg ?? bearingDeg, bearingDeg);
    const headingErrorDeg = Math.min(angleDeg, 180 - angleDeg);
    const costM =
      distanceM +
      headingErrorDeg * HEADING_PENALTY_M_PER_DEG +
      (followedRouteId === null || isEdgeOnRoute(edge, followedRouteId)
        ? 0
        : OTHER_ROUTE_PENALTY_M);
    if (headingErrorDeg <= MAX_HEADING_ERROR_DEG && costM < bestCostM) {
      bestCandidate = { edge, offsetM, distanceM, isForward: angleDeg <= 90 };
      bestCostM = costM;
    }
  }
  return bestCandidate;
}
