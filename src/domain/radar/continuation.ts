import { getAngleDifferenceDeg, getBearingDeg } from '../geo/distance';
import { getPointAtOffset } from '../roads/edgeGeometry';
import { getNodeCoordinate, getOppositeNode, isEdgeOnRoute } from '../roads/roadGraph';
import type { RoadEdge, RoadNetwork, RouteId } from '../roads/types';

/** Branches leave a fork side by side, so their direction is measured this far from the node. */
const BEARING_BASELINE_M = 150;

/** A dead end shorter than this is a ramp or a remnant, and not the way that the route goes on. */
const MAX_SPUR_LENGTH_M = 1000;

/** About the longest tunnel whose two bores are drawn apart. */
const MAX_LINK_LENGTH_M = 5000;

/** Returns the route that a car on `edge` follows, given the one that it followed before. */
export function getFollowedRouteId(
  network: RoadNetwork,
  edge: RoadEdge,
  previousRouteId: RouteId,
): RouteId {
  const isOnRoute =
    isEdgeOnRoute(edge, previousRouteId) || isRouteLink(network, edge, previousRouteId);
  return isOnRoute ? previousRouteId : edge.routeId;
}

/** Selects the branch that a car arriving at `node` along `edge` most likely takes. */
export function selectContinuation(
  network: RoadNetwork,
  edge: RoadEdge,
  node: number,
  routeId: RouteId,
): RoadEdge | undefined {
  const branches = network.getEdgesAtNode(node).filter((branch) => branch !== edge);
  const throughBranches = preferBranches(branches, (branch) => !isSpur(network, branch, node));
  const routeBranches = preferBranches(throughBranches, (branch) => isEdgeOnRoute(branch, routeId));
  if (routeBranches.length < 2) return routeBranches[0];

  const straightOnDeg = getDepartureBearingDeg(network, edge, node) + 180;
  const getTurnDeg = (branch: RoadEdge) =>
    getAngleDifferenceDeg(straightOnDeg, getDepartureBearingDeg(network, branch, node));
  return routeBranches.sort((first, second) => getTurnDeg(first) - getTurnDeg(second))[0];
}

function preferBranches(branches: RoadEdge[], isPreferred: (branch: RoadEdge) => boolean) {
  const preferredBranches = branches.filter(isPreferred);
  return preferredBranches.length > 0 ? preferredBranches : branches;
}

/** A shared stretch is recorded on one carriageway only; the other links two nodes of the route. */
function isRouteLink(network: RoadNetwork, edge: RoadEdge, routeId: RouteId): boolean {
  const isRouteNode = (node: number) =>
    network.getEdgesAtNode(node).some((branch) => isEdgeOnRoute(branch, routeId));
  return edge.lengthM < MAX_LINK_LENGTH_M && isRouteNode(edge.fromNode) && isRouteNode(edge.toNode);
}

function isSpur(network: RoadNetwork, edge: RoadEdge, node: number): boolean {
  return (
    edge.lengthM < MAX_SPUR_LENGTH_M &&
    network.getEdgesAtNode(getOppositeNode(edge, node)).length === 1
  );
}

function getDepartureBearingDeg(network: RoadNetwork, edge: RoadEdge, node: number): number {
  const offsetM = edge.fromNode === node ? BEARING_BASELINE_M : edge.lengthM - BEARING_BASELINE_M;
  return getBearingDeg(getNodeCoordinate(network, node), getPointAtOffset(network, edge, offsetM));
}
