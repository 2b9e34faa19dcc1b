import { z } from 'zod';

import { getBearingDeg, getRuler } from '../../src/domain/geo/distance';
import { type Coordinate, toCoordinate } from '../../src/domain/geo/types';
import { getFollowedRouteId, selectContinuation } from '../../src/domain/radar/continuation';
import { getPointAtOffset } from '../../src/domain/roads/edgeGeometry';
import { getItem } from '../../src/domain/roads/getItem';
import { getNodeOffsetM, isEdgeOnRoute } from '../../src/domain/roads/roadGraph';
import type { RoadNetwork } from '../../src/domain/roads/types';

/** The heading is measured between the points this far behind and ahead of the car. */
const BEARING_BASELINE_M = 25;

const laneSchema = z.object({
  edgeIndex: z.int(),
  offsetM: z.number(),
  isTowardToNode: z.boolean(),
  /** The route that the car follows at junctions. */
  routeId: z.string(),
});

export const carSchema = z.object({
  position: z.object({ lat: z.number(), lng: z.number() }),
  headingDeg: z.number(),
  /** Null off the national roads, where the car drives in a straight line. */
  lane: laneSchema.nullable(),
  /** The car changes route at the next junction that offers another. */
  isTurnRequested: z.boolean(),
});

type Lane = z.infer<typeof laneSchema>;

export type Car = z.infer<typeof carSchema>;

export function createOffRoadCar(position: Coordinate, headingDeg = 0): Car {
  return { position, headingDeg, lane: null, isTurnRequested: false };
}

export function createCarInLane(network: RoadNetwork, lane: Lane, isTurnRequested = false): Car {
  const position = getPointAtOffset(network, getItem(network.edges, lane.edgeIndex), lane.offsetM);
  return { position, headingDeg: getLaneBearingDeg(network, lane), lane, isTurnRequested };
}

export function reverseCar(car: Car): Car {
  const lane = car.lane && { ...car.lane, isTowardToNode: !car.lane.isTowardToNode };
  return { ...car, headingDeg: (car.headingDeg + 180) % 360, lane };
}

/** Turns at a right angle, to the west side: the east side is sea where the preview opens. */
export function leaveRoad({ position, headingDeg }: Car): Car {
  return createOffRoadCar(position, 180 + ((headingDeg + 90) % 180));
}

/** Follows the car's route by its straightest continuation, and turns back at a dead end. */
export function advanceCar(network: RoadNetwork, car: Car, distanceM: number): Car {
  if (!car.lane) {
    const { lat, lng } = car.position;
    const destination = getRuler(lat).destination([lng, lat], distanceM, car.headingDeg);
    return { ...car, position: toCoordinate(destination) };
  }

  let { lane, isTurnRequested } = car;
  let remainingM = distanceM;
  while (remainingM > getDistanceToNodeM(network, lane)) {
    remainingM -= getDistanceToNodeM(network, lane);
    const nextLane = selectNextLane(network, lane, isTurnRequested);
    isTurnRequested &&= nextLane.routeId === lane.routeId;
    lane = nextLane;
  }
  const offsetM = lane.offsetM + (lane.isTowardToNode ? remainingM : -remainingM);
  return createCarInLane(network, { ...lane, offsetM }, isTurnRequested);
}

function getDistanceToNodeM(network: RoadNetwork, lane: Lane): number {
  const { lengthM } = getItem(network.edges, lane.edgeIndex);
  return lane.isTowardToNode ? lengthM - lane.offsetM : lane.offsetM;
}

function getLaneBearingDeg(network: RoadNetwork, lane: Lane): number {
  const edge = getItem(network.edges, lane.edgeIndex);
  const baselineM = lane.isTowardToNode ? BEARING_BASELINE_M : -BEARING_BASELINE_M;
  return getBearingDeg(
    getPointAtOffset(network, edge, lane.offsetM - baselineM),
    getPointAtOffset(network, edge, lane.offsetM + baselineM),
  );
}

function selectNextLane(network: RoadNetwork, lane: Lane, isTurnRequested: boolean): Lane {
  const edge = getItem(network.edges, lane.edgeIndex);
  const node = lane.isTowardToNode ? edge.toNode : edge.fromNode;
  const continuation = selectContinuation(network, edge, node, lane.routeId);
  const otherRoad = isTurnRequested
    ? network
        .getEdgesAtNode(node)
        .find((branch) => branch !== edge && !isEdgeOnRoute(branch, lane.routeId))
    : undefined;

  // At a dead end, the only way on is back along `edge`.
  const nextEdge = otherRoad ?? continuation ?? edge;
  return {
    edgeIndex: nextEdge.index,
    offsetM: getNodeOffsetM(nextEdge, node),
    isTowardToNode: nextEdge.fromNode === node,
    routeId: getFollowedRouteId(network, nextEdge, lane.routeId),
  };
}
