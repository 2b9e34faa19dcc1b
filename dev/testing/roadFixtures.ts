import { buildRoadNetwork } from '../../scripts/roads/buildRoadNetwork';
import type { SourceSegment } from '../../scripts/roads/draftEdge';
import { getRuler } from '../../src/domain/geo/distance';
import { toCoordinate, toPosition, type Coordinate } from '../../src/domain/geo/types';
import { createRoadNetwork } from '../../src/domain/roads/roadNetwork';
import type { RoadNetwork, RouteId } from '../../src/domain/roads/types';

/**
 * Builds a small network through the importer. A junction forms where two routes cross, and where
 * a road ends on another or up to 150 m short of it.
 */
export function createTestNetwork(roads: readonly SourceSegment[]): RoadNetwork {
  return createRoadNetwork(buildRoadNetwork(roads));
}

const PLANE_ORIGIN: Coordinate = { lat: 36.5, lng: 128 };

/** Returns the coordinate `eastM` east and `northM` north of a fixed inland origin. */
export function getPlaneCoordinate(eastM: number, northM: number): Coordinate {
  const ruler = getRuler(PLANE_ORIGIN.lat);
  return toCoordinate(ruler.offset([PLANE_ORIGIN.lng, PLANE_ORIGIN.lat], eastM, northM));
}

/** Returns a road through points that are given as for `getPlaneCoordinate`. */
export function createPlaneRoad(
  routeId: RouteId,
  ...points: [eastM: number, northM: number][]
): SourceSegment {
  return { routeId, coordinates: points.map((point) => toPosition(getPlaneCoordinate(...point))) };
}
