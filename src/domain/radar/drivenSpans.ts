import { getDistanceM } from '../geo/distance';
import type { Coordinate } from '../geo/types';
import { findRoadPath } from '../roads/shortestPath';
import type { EdgeSpan, RoadEdge, RoadNetwork, RoadPosition } from '../roads/types';
import { type DirectedPosition, locateOnLookahead } from './lookahead';
import type { RoadMatch, TimedCoordinate } from './radarState';
import { ON_ROAD_RADIUS_M } from './roadCandidates';
import { getTravelDistanceM } from './speed';
import type { Step } from './step';

const MAX_PLAUSIBLE_SPEED_KMH = 150;
const POSITION_ERROR_M = 150;

/** Over a longer displacement the car was unobserved, and only the graph can join the two ends. */
const MAX_OBSERVED_DISPLACEMENT_M = 500;
const MAX_DETOUR_RATIO = 1.5;

/** Returns the farthest that a car plausibly gets along the road between two fixes. */
export function getMaxAdvanceM(from: TimedCoordinate, to: TimedCoordinate): number {
  return getTravelDistanceM(MAX_PLAUSIBLE_SPEED_KMH, to.at - from.at) + POSITION_ERROR_M;
}

/** Finds the road that brought the car to `end`, which is not on its previous lookahead. */
export function findDrivenSpans(
  network: RoadNetwork,
  previousMatch: RoadMatch | null,
  end: DirectedPosition,
  step: Step,
): EdgeSpan[] {
  const wasOnRoad = previousMatch?.status === 'unconfirmed';
  const startFix = wasOnRoad ? previousMatch.fix : step.from;
  const start = wasOnRoad
    ? locateOnLookahead(previousMatch.lookahead, network, previousMatch.offsetM)
    : findStartPosition(network, startFix, end.edge);
  if (!start) return [];

  const displacementM = getDistanceM(startFix, step.to);
  if (displacementM > MAX_OBSERVED_DISPLACEMENT_M) {
    return findRoadPath(network, start, end, getMaxAdvanceM(startFix, step.to)) ?? [];
  }
  // With no direct path, the car took a ramp that the data lacks, or was matched to the wrong
  // branch of a fork.
  return (
    findRoadPath(network, start, end, displacementM * MAX_DETOUR_RATIO) ?? [
      getSpanBehind(end, displacementM),
    ]
  );
}

function findStartPosition(
  network: RoadNetwork,
  coordinate: Coordinate,
  preferredEdge: RoadEdge,
): RoadPosition | undefined {
  const projections = network
    .findNearbyEdges(coordinate, ON_ROAD_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM);
  return projections.find(({ edge }) => edge === preferredEdge) ?? projections[0];
}

function getSpanBehind({ edge, offsetM, isForward }: DirectedPosition, lengthM: number): EdgeSpan {
  const fromOffsetM = isForward
    ? Math.max(offsetM - lengthM, 0)
    : Math.min(offsetM + lengthM, edge.lengthM);
  return { edge, fromOffsetM, toOffsetM: offsetM };
}
