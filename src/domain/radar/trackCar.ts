import { getGridKey, type GridKey } from '../geo/grid';
import type { Coordinate } from '../geo/types';
import { listCoverageCellIds } from '../progress/coverage';
import type { EdgeSpan, RoadEdge, RoadNetwork, RouteId } from '../roads/types';
import { getFollowedRouteId } from './continuation';
import { listCorridorGridKeys } from './corridor';
import { getLookaheadPath, locateOnLookahead } from './lookahead';
import { advanceMotion, isAfterLongGap, type Step } from './motion';
import type { RadarState } from './radarState';
import { findBestRoad } from './roadCandidates';
import { advanceMatch, startMatch } from './roadMatching';
import { getSpeedKmh } from './speed';
import type { LocationFix, RadarEvent, RadarResult } from './types';

/** Makes the next fix a fresh start, joined to nothing before it. */
export function forgetPosition(state: RadarState): RadarState {
  return { ...state, position: null, anchor: null, match: null };
}

/** Applies an accepted fix to the position, the road, the track and the progress. */
export function trackCar(
  previous: RadarState,
  fix: LocationFix,
  network: RoadNetwork,
): RadarResult {
  const before = isAfterLongGap(previous, fix) ? forgetPosition(previous) : previous;
  const { motion, step } = advanceMotion(before, fix);
  const hasHeading = motion.position?.headingDeg !== null;
  const { followedRouteId } = before;
  const { match, drivenSpans } =
    step && hasHeading
      ? advanceMatch(before.match, step, {
          network,
          followedRouteId,
          cruiseSpeedKmh: motion.cruiseSpeedKmh,
        })
      : { match: before.match, drivenSpans: [] };

  // Until the car has a heading there is no lookahead, but the screen can already name the road.
  const edge = match
    ? locateOnLookahead(match.lookahead, network, match.offsetM).edge
    : hasHeading
      ? undefined
      : findBestRoad(network, fix, null, followedRouteId)?.edge;
  const road = edge ? describeRoad(edge, before) : null;
  const state = {
    ...before,
    ...motion,
    match,
    road,
    followedRouteId: road?.routeId ?? followedRouteId,
    gridKeys: keepIfEqual(before.gridKeys, listGridKeysAhead(match, fix, network)),
    rejectedFixes: [],
  };
  if (!step) return { state, events: [] };

  const routeId = edge && match?.status === 'on' ? edge.routeId : null;
  const spans = drivenSpans.filter((span) => getSpanLengthM(span) > 0);
  return {
    state,
    events: [
      ...recordPoints(before, state, step, routeId, spans),
      ...spans.map((span) => creditSpan(span, network)),
    ],
  };
}

/** Matches the position again when the lookahead indexes another edition of the road data. */
export function migrateMatch(state: RadarState, network: RoadNetwork): RadarState {
  const { match, position, followedRouteId, cruiseSpeedKmh } = state;
  if (!match || !position || match.lookahead.editionId === network.editionId) return state;
  const road = findBestRoad(network, position, position.headingDeg, followedRouteId);
  const context = { network, followedRouteId, cruiseSpeedKmh };
  return { ...state, match: road && startMatch(road, position, context) };
}

function describeRoad(edge: RoadEdge, { road, followedRouteId }: RadarState): RadarState['road'] {
  const routeId = getFollowedRouteId(edge, followedRouteId);
  const otherRouteIds = [edge.routeId, ...edge.sharedRouteIds].filter((id) => id !== routeId);
  const isUnchanged = road?.routeId === routeId && areEqual(road.otherRouteIds, otherRouteIds);
  return isUnchanged ? road : { routeId, otherRouteIds };
}

function listGridKeysAhead(
  match: RadarState['match'],
  coordinate: Coordinate,
  network: RoadNetwork,
): GridKey[] {
  const ownGridKey = getGridKey(coordinate);
  const gridKeys = match ? listCorridorGridKeys(getLookaheadPath(match.lookahead, network)) : [];
  return [ownGridKey, ...gridKeys.filter((gridKey) => gridKey !== ownGridKey)];
}

function keepIfEqual(previous: string[], next: string[]): string[] {
  return areEqual(previous, next) ? previous : next;
}

function areEqual(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** A first fix can be far off, so it enters the track only with the step that confirms it. */
function recordPoints(
  before: RadarState,
  after: RadarState,
  step: Step,
  routeId: RouteId | null,
  spans: readonly EdgeSpan[],
): RadarEvent[] {
  const speedKmh =
    after.position?.speedKmh ?? getSpeedKmh(step.distanceM, step.to.at - step.from.at);
  // After an unconfirmed step, `spans` reach back over a step that is already recorded.
  const isAlongRoad = spans.length > 0 && before.match?.status !== 'unconfirmed';
  const distanceM = isAlongRoad
    ? spans.reduce((totalM, span) => totalM + getSpanLengthM(span), 0)
    : step.distanceM;
  const events: RadarEvent[] = [
    { type: 'pointRecorded', point: { ...step.to, speedKmh, routeId }, distanceM },
  ];
  if (before.anchor?.isRecorded) return events;

  const firstPoint = { ...step.from, speedKmh, routeId: spans[0]?.edge.routeId ?? null };
  return [{ type: 'pointRecorded', point: firstPoint, distanceM: 0 }, ...events];
}

function creditSpan(span: EdgeSpan, network: RoadNetwork): RadarEvent {
  return {
    type: 'routeDriven',
    routeId: span.edge.routeId,
    distanceM: getSpanLengthM(span),
    cellIds: listCoverageCellIds(network, span),
  };
}

function getSpanLengthM({ fromOffsetM, toOffsetM }: EdgeSpan): number {
  return Math.abs(toOffsetM - fromOffsetM);
}
