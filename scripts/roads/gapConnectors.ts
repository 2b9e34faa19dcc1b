import { getDistanceM } from '../../src/domain/geo/distance';
import { toCoordinate, toPosition, type Coordinate } from '../../src/domain/geo/types';
import { getPointAtOffset } from '../../src/domain/roads/edgeGeometry';
import { getNodeOffsetM } from '../../src/domain/roads/roadGraph';
import { findRoadPath } from '../../src/domain/roads/shortestPath';
import type { EdgeProjection, RoadNetwork, RoadPosition } from '../../src/domain/roads/types';
import type { SourceSegment } from './draftEdge';

/** At an interchange, a centre line stops up to a ramp's length short of the road that it joins. */
const MAX_GAP_M = 150;

/** A road this near along the network is already joined to the dead end. */
const CONNECTED_DISTANCE_M = 1000;

/** Returns a straight segment from each dead end to the unconnected road that it stops short of. */
export function findGapConnectors(network: RoadNetwork): SourceSegment[] {
  const connectors: SourceSegment[] = [];
  for (const deadEnd of findDeadEnds(network)) {
    const start = getPointAtOffset(network, deadEnd.edge, deadEnd.offsetM);
    const target = findGapTarget(network, deadEnd, start);
    // Two dead ends that face each other need one connector.
    if (target && !connectors.some((connector) => isSpanningGap(connector, start, target.point))) {
      const coordinates = [toPosition(start), toPosition(target.point)];
      connectors.push({ routeId: deadEnd.edge.routeId, coordinates });
    }
  }
  return connectors;
}

function findDeadEnds(network: RoadNetwork): RoadPosition[] {
  return network.edges.flatMap((edge) =>
    [edge.fromNode, edge.toNode]
      .filter((node) => network.getEdgesAtNode(node).length === 1)
      .map((node) => ({ edge, offsetM: getNodeOffsetM(edge, node) })),
  );
}

function findGapTarget(
  network: RoadNetwork,
  deadEnd: RoadPosition,
  start: Coordinate,
): EdgeProjection | undefined {
  return network
    .findNearbyEdges(start, MAX_GAP_M)
    .sort((first, second) => first.distanceM - second.distanceM)
    .find((target) => !findRoadPath(network, deadEnd, target, CONNECTED_DISTANCE_M));
}

function isSpanningGap({ coordinates }: SourceSegment, start: Coordinate, end: Coordinate) {
  const isNearConnector = (point: Coordinate) =>
    coordinates.some((position) => getDistanceM(toCoordinate(position), point) < 1);
  return isNearConnector(start) && isNearConnector(end);
}
