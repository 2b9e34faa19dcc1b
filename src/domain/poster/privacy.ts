import { getDistanceM } from '../geo/distance';
import type { Coordinate } from '../geo/types';
import type { TrackPoint } from '../trips/trackPoint';

const PRIVATE_DISTANCE_M = 500;
/**
 * A zone is centred on a grid node, not on the home. Otherwise the points where the path is cut
 * would lie on a circle around the home, and two or three of them would locate it.
 */
const GRID_NODES_PER_DEGREE = 500;
/** 500 m, plus the greatest distance from a home to its grid node. */
const ZONE_RADIUS_M = PRIVATE_DISTANCE_M + 150;

interface PrivacyFilter {
  isPointVisible: (point: TrackPoint) => boolean;
  isStopVisible: (stop: Coordinate) => boolean;
}

interface PrivateZone {
  center: Coordinate;
  /** The points from the end of the track to where it first leaves the zone. */
  endPoints: ReadonlySet<TrackPoint>;
}

const snapToGrid = (degrees: number) =>
  Math.round(degrees * GRID_NODES_PER_DEGREE) / GRID_NODES_PER_DEGREE;

function takePointsWithin(points: readonly TrackPoint[], center: Coordinate, radiusM: number) {
  const exitIndex = points.findIndex((point) => getDistanceM(point, center) > radiusM);
  return exitIndex < 0 ? points : points.slice(0, exitIndex);
}

/** Returns null when the first 500 m of `points` are all on national roads. */
function findPrivateZone(points: readonly TrackPoint[]): PrivateZone | null {
  const [home] = points;
  if (!home) return null;
  const nearbyPoints = takePointsWithin(points, home, PRIVATE_DISTANCE_M);
  if (nearbyPoints.every((point) => point.routeId !== null)) return null;
  const center = { lat: snapToGrid(home.lat), lng: snapToGrid(home.lng) };
  return { center, endPoints: new Set(takePointsWithin(points, center, ZONE_RADIUS_M)) };
}

/**
 * Trips start and end at home. Around an end that is off the national roads, this hides the end
 * itself, the stops, and any later return. Passing by on a national road stays visible.
 */
export function createPrivacyFilter(track: readonly TrackPoint[]): PrivacyFilter {
  const zones = [track, [...track].reverse()].map(findPrivateZone).filter((zone) => zone !== null);
  const isOutsideZones = (coordinate: Coordinate) =>
    zones.every(({ center }) => getDistanceM(coordinate, center) > ZONE_RADIUS_M);
  return {
    isPointVisible: (point) =>
      point.routeId === null
        ? isOutsideZones(point)
        : zones.every(({ endPoints }) => !endPoints.has(point)),
    isStopVisible: isOutsideZones,
  };
}
