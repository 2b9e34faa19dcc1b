import { getDistanceM } from '../geo/distance';
import type { EdgeSpan, RoadNetwork, RouteId } from '../roads/types';
import { MAX_ETA_MIN } from './corridor';
import { findDrivenSpans, getMaxAdvanceM } from './drivenSpans';
import { getLookaheadPath, locateOnLookahead, planLookahead, sliceLookahead } from './lookahead';
import type { Step } from './step';
import { type PathProjection, projectOntoRange } from './pathGeometry';
import type { RoadMatch, TimedCoordinate } from './radarState';
import {
  BESIDE_ROAD_RADIUS_M,
  findBestRoad,
  ON_ROAD_RADIUS_M,
  type RoadCandidate,
} from './roadCandidates';
import { getMetresPerEtaMinute } from './speed';

/** The lookahead runs past the ETA window, so that a farther place does not project onto its end. */
const LOOKAHEAD_OVERRUN_M = 3000;

/** One lookahead, with everything that is derived from it, serves for this distance. */
const REPLAN_DISTANCE_M = 2000;

/** Another road takes over when it is nearer by twice the accuracy, and by at least this. */
const MIN_SWITCH_MARGIN_M = 15;

/** Between the two sides of a hairpin, the one that fits the length of the step wins. */
const ADVANCE_PENALTY_RATIO = 0.15;
const MAX_ADVANCE_PENALTY_M = 25;

/** The advance along the road over the displacement: the cosine of a 45° heading error. */
const MIN_ADVANCE_RATIO = Math.SQRT1_2;

interface MatchingContext {
  network: RoadNetwork;
  followedRouteId: RouteId;
  cruiseSpeedKmh: number;
}

interface MatchResult {
  match: RoadMatch | null;
  /** The road driven since the previous match. */
  drivenSpans: EdgeSpan[];
}

/**
 * Moves the car along its lookahead. It takes two steps in a row that do not fit to leave the
 * lookahead, so one bad fix changes nothing.
 */
export function advanceMatch(
  previousMatch: RoadMatch | null,
  step: Step,
  context: MatchingContext,
): MatchResult {
  const { network, followedRouteId } = context;
  const findRoad = () => findBestRoad(network, step.to, step.headingDeg, followedRouteId);
  if (!previousMatch) return switchRoad(null, findRoad(), step, context);

  const match = renewLookahead(previousMatch, context);
  const projection = projectAhead(match, step.to, network);
  const marginM = Math.max(2 * step.accuracyM, MIN_SWITCH_MARGIN_M);
  if (projection && projection.distanceM <= Math.min(marginM, ON_ROAD_RADIUS_M)) {
    return followLookahead(match, projection, step.to, network);
  }

  const road = findRoad();
  const fits = projection && !(road && road.distanceM + marginM < projection.distanceM);
  if (fits && projection.distanceM <= ON_ROAD_RADIUS_M) {
    return followLookahead(match, projection, step.to, network);
  }
  if (match.status === 'on') return { match: { ...match, status: 'unconfirmed' }, drivenSpans: [] };
  return fits && isHeadingAlong(match, projection, step.to)
    ? followLookahead(match, projection, step.to, network)
    : switchRoad(match, road, step, context);
}

/** Plans a lookahead from where `fix` meets `road`. */
export function startMatch(
  road: RoadCandidate,
  { lat, lng, at }: TimedCoordinate,
  { network, followedRouteId, cruiseSpeedKmh }: MatchingContext,
): RoadMatch {
  const plannedLengthM = getHorizonM(cruiseSpeedKmh) + REPLAN_DISTANCE_M;
  return {
    lookahead: planLookahead(network, road, followedRouteId, plannedLengthM),
    offsetM: 0,
    fix: { lat, lng, at },
    status: road.distanceM <= ON_ROAD_RADIUS_M ? 'on' : 'beside',
  };
}

function getHorizonM(cruiseSpeedKmh: number): number {
  return MAX_ETA_MIN * getMetresPerEtaMinute(cruiseSpeedKmh) + LOOKAHEAD_OVERRUN_M;
}

function renewLookahead(match: RoadMatch, context: MatchingContext): RoadMatch {
  const { lookahead, offsetM } = match;
  const { network, followedRouteId, cruiseSpeedKmh } = context;
  const horizonM = getHorizonM(cruiseSpeedKmh);
  if (offsetM <= REPLAN_DISTANCE_M && offsetM + horizonM <= lookahead.plannedLengthM) return match;

  const start = locateOnLookahead(lookahead, network, offsetM);
  return {
    ...match,
    lookahead: planLookahead(network, start, followedRouteId, horizonM + REPLAN_DISTANCE_M),
    offsetM: 0,
  };
}

function projectAhead(
  match: RoadMatch,
  fix: TimedCoordinate,
  network: RoadNetwork,
): PathProjection | null {
  const path = getLookaheadPath(match.lookahead, network);
  const maxOffsetM = match.offsetM + getMaxAdvanceM(match.fix, fix);
  const expectedOffsetM = match.offsetM + getDistanceM(match.fix, fix);
  let bestProjection: PathProjection | null = null;
  let bestCostM = Infinity;
  for (const projection of projectOntoRange(path, fix, match.offsetM, maxOffsetM)) {
    const penaltyM = ADVANCE_PENALTY_RATIO * Math.abs(projection.offsetM - expectedOffsetM);
    const costM = projection.distanceM + Math.min(penaltyM, MAX_ADVANCE_PENALTY_M);
    if (projection.distanceM <= BESIDE_ROAD_RADIUS_M && costM < bestCostM) {
      bestProjection = projection;
      bestCostM = costM;
    }
  }
  return bestProjection;
}

/** Compares distances and not bearings, so that it holds through a bend. */
function isHeadingAlong(match: RoadMatch, projection: PathProjection, fix: TimedCoordinate) {
  return projection.offsetM - match.offsetM >= MIN_ADVANCE_RATIO * getDistanceM(match.fix, fix);
}

function followLookahead(
  match: RoadMatch,
  { offsetM, distanceM }: PathProjection,
  fix: TimedCoordinate,
  network: RoadNetwork,
): MatchResult {
  const { lookahead } = match;
  const status = distanceM <= ON_ROAD_RADIUS_M ? 'on' : 'beside';
  const isProgress = status === 'on' && match.status !== 'beside';
  return {
    match: { lookahead, offsetM, fix, status },
    drivenSpans: isProgress ? sliceLookahead(lookahead, network, match.offsetM, offsetM) : [],
  };
}

function switchRoad(
  previousMatch: RoadMatch | null,
  road: RoadCandidate | null,
  step: Step,
  context: MatchingContext,
): MatchResult {
  if (!road) return { match: null, drivenSpans: [] };
  const match = startMatch(road, step.to, context);
  const drivenSpans =
    match.status === 'on' ? findDrivenSpans(context.network, previousMatch, road, step) : [];
  return { match, drivenSpans };
}
