import type { Line } from '../geo/types';
import { memoizeByKey } from '../memoize';
import { sliceEdge } from '../roads/edgeGeometry';
import { getItem } from '../roads/getItem';
import { getNodeOffsetM } from '../roads/roadGraph';
import type { EdgeSpan, RoadNetwork, RoadPosition, RouteId } from '../roads/types';
import { getFollowedRouteId, selectContinuation } from './continuation';
import { createPath } from './pathGeometry';
import type { Lookahead, LookaheadLeg, RadarState } from './radarState';

export interface DirectedPosition extends RoadPosition {
  /** Toward the edge's `toNode`. */
  isForward: boolean;
}

/** Walks the graph from `start` for `plannedLengthM`, or until the road ends or meets itself. */
export function planLookahead(
  network: RoadNetwork,
  start: DirectedPosition,
  startRouteId: RouteId,
  plannedLengthM: number,
): Lookahead {
  const legs: LookaheadLeg[] = [];
  let { edge, offsetM, isForward } = start;
  let routeId = startRouteId;
  let remainingM = plannedLengthM;
  for (;;) {
    const lengthM = Math.min(isForward ? edge.lengthM - offsetM : offsetM, remainingM);
    const toOffsetM = isForward ? offsetM + lengthM : offsetM - lengthM;
    legs.push({ edgeIndex: edge.index, isForward, fromOffsetM: offsetM, toOffsetM });
    remainingM -= lengthM;
    if (remainingM <= 0) break;

    const node = isForward ? edge.toNode : edge.fromNode;
    routeId = getFollowedRouteId(network, edge, routeId);
    const nextEdge = selectContinuation(network, edge, node, routeId);
    if (!nextEdge || legs.some((leg) => leg.edgeIndex === nextEdge.index)) break;
    edge = nextEdge;
    offsetM = getNodeOffsetM(edge, node);
    isForward = edge.fromNode === node;
  }
  return { editionId: network.editionId, legs, plannedLengthM };
}

/** Returns the parts of edges between two offsets along the lookahead. */
export function sliceLookahead(
  lookahead: Lookahead,
  network: RoadNetwork,
  fromM: number,
  toM: number,
): EdgeSpan[] {
  const spans: EdgeSpan[] = [];
  let legStartM = 0;
  for (const leg of lookahead.legs) {
    if (legStartM > toM) break;
    if (legStartM + getLegLengthM(leg) >= fromM) {
      spans.push({
        edge: getItem(network.edges, leg.edgeIndex),
        fromOffsetM: getEdgeOffsetM(leg, fromM - legStartM),
        toOffsetM: getEdgeOffsetM(leg, toM - legStartM),
      });
    }
    legStartM += getLegLengthM(leg);
  }
  return spans;
}

/** An offset beyond the lookahead gives its end. */
export function locateOnLookahead(
  { legs }: Lookahead,
  network: RoadNetwork,
  offsetM: number,
): DirectedPosition {
  let leg = getItem(legs, 0);
  let alongLegM = offsetM;
  for (let index = 1; index < legs.length && alongLegM > getLegLengthM(leg); index += 1) {
    alongLegM -= getLegLengthM(leg);
    leg = getItem(legs, index);
  }
  return {
    edge: getItem(network.edges, leg.edgeIndex),
    offsetM: getEdgeOffsetM(leg, alongLegM),
    isForward: leg.isForward,
  };
}

export const getLookaheadPath = memoizeByKey((lookahead: Lookahead, network: RoadNetwork) =>
  createPath(traceLookahead(lookahead, network, 0)),
);

/** Returns the road ahead of the car; empty when the car is not following a national road. */
export function getLookaheadLine({ match }: RadarState, network: RoadNetwork): Line {
  if (match?.lookahead.editionId !== network.editionId) return [];
  return traceLookahead(match.lookahead, network, match.offsetM);
}

function traceLookahead(lookahead: Lookahead, network: RoadNetwork, fromM: number): Line {
  return sliceLookahead(lookahead, network, fromM, Infinity).flatMap((span, index) =>
    // Each span starts at the vertex that ends the one before it.
    sliceEdge(network, span.edge, span.fromOffsetM, span.toOffsetM).slice(index === 0 ? 0 : 1),
  );
}

function getLegLengthM(leg: LookaheadLeg): number {
  return Math.abs(leg.toOffsetM - leg.fromOffsetM);
}

function getEdgeOffsetM(leg: LookaheadLeg, alongLegM: number): number {
  const clampedM = Math.min(Math.max(alongLegM, 0), getLegLengthM(leg));
  return leg.isForward ? leg.fromOffsetM + clampedM : leg.fromOffsetM - clampedM;
}
