import { getGridKey, type GridKey } from '../geo/grid';
import type { RoadEdge, RoadNetwork } from '../roads/types';
import { getFollowedRouteId } from './continuation';
import { listCorridorGridKeys } from './corridor';
import { getLookaheadPath, locateOnLookahead } from './lookahead';
import { advanceMotion, isAfterLongGap } from './motion';
import type { RadarPosition, RadarState, RoadMatch } from './radarState';
import { findBestRoad } from './roadCandidates';
import { advanceMatch, startMatch } from './roadMatching';
import { createStepEvents } from './stepEvents';
import type { LocationFix, RadarResult } from './types';

/** Makes the next fix a fresh start, joined to nothing before it. */
export function resetPosition(state: RadarState): RadarState {
  return { ...state, position: null, anchor: null, match: null };
}

/** Matches the position again when the lookahead indexes another edition of the road data. */
export function migrateMatch(state: RadarState, network: RoadNetwork): RadarState {
  const { match, position, followedRouteId, cruiseSpeedKmh } = state;
  if (!match || !position || match.lookahead.editionId === network.editionId) return state;
  const road = findBestRoad(network, position, position.headingDeg, followedRouteId);
  const context = { network, followedRouteId, cruiseSpeedKmh };
  return { ...state, match: road && startMatch(road, position, context) };
}

/** Applies an accepted fix to the position, the road, the track and the progress. */
export function trackCar(
  previous: RadarState,
  fix: LocationFix,
  network: RoadNetwork,
): RadarResult {
  const before = isAfterLongGap(previous, fix) ? resetPosition(previous) : previous;
  const { motion, step } = advanceMotion(before, fix);
  const { position, cruiseSpeedKmh } = motion;
  const { followedRouteId } = before;
  const { match, drivenSpans } =
    step && position.headingDeg !== null
      ? advanceMatch(before.match, step, { network, followedRouteId, cruiseSpeedKmh })
      : { match: before.match, drivenSpans: [] };

  const edge = findCurrentEdge(before, match, position, network);
  const road = edge ? describeRoad(before, edge, network) : null;
  const state = {
    ...before,
    ...motion,
    rejectedFixes: [],
    match,
    road,
    // Standing beside another route does not change the one that the user chose.
    followedRouteId: match && road ? road.routeId : followedRouteId,
    gridKeys: listGridKeysAhead(before, match, position, network),
  };
  if (!step) return { state, events: [] };

  const routeId = edge && match?.status === 'on' ? edge.routeId : null;
  const matchedStep = { step, speedKmh: position.speedKmh, routeId, drivenSpans };
  return { state, events: createStepEvents(before, matchedStep, network) };
}

function findCurrentEdge(
  { followedRouteId }: RadarState,
  match: RoadMatch | null,
  position: RadarPosition,
  network: RoadNetwork,
): RoadEdge | undefined {
  if (match) return locateOnLookahead(match.lookahead, network, match.offsetM).edge;
  // Until the car has a heading there is no match, but the screen can already name the road.
  if (position.headingDeg !== null) return undefined;
  return findBestRoad(network, position, null, followedRouteId)?.edge;
}

/** Returns the previous object while the routes are the same. */
function describeRoad(
  { road, followedRouteId }: RadarState,
  edge: RoadEdge,
  network: RoadNetwork,
): RadarState['road'] {
  const routeId = getFollowedRouteId(network, edge, followedRouteId);
  const otherRouteIds = [edge.routeId, ...edge.sharedRouteIds].filter((id) => id !== routeId);
  const isUnchanged = road?.routeId === routeId && areEqual(road.otherRouteIds, otherRouteIds);
  return isUnchanged ? road : { routeId, otherRouteIds };
}

/** Returns the previous array while the cells are the same. */
function listGridKeysAhead(
  previous: RadarState,
  match: RoadMatch | null,
  position: RadarPosition,
  network: RoadNetwork,
): GridKey[] {
  const ownKey = getGridKey(position);
  const corridorKeys = match
    ? listCorridorGridKeys(getLookaheadPath(match.lookahead, network))
    : [];
  const gridKeys = [ownKey, ...corridorKeys.filter((gridKey) => gridKey !== ownKey)];
  return areEqual(previous.gridKeys, gridKeys) ? previous.gridKeys : gridKeys;
}

function areEqual(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}
