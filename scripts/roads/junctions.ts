import { lineIntersect } from '@turf/line-intersect';
import type { LineString } from 'geojson';

import { getLinesBounds } from '../../src/domain/geo/bounds';
import { getAngleDifferenceDeg, getBearingDeg } from '../../src/domain/geo/distance';
import { toCoordinate, type Coordinate } from '../../src/domain/geo/types';
import { getPointAtOffset } from '../../src/domain/roads/edgeGeometry';
import { getItem } from '../../src/domain/roads/getItem';
import { findNearestSegmentPoint, toEdgeProjection } from '../../src/domain/roads/projection';
import type { RoadEdge, RoadNetwork, RoadPosition } from '../../src/domain/roads/types';

/** Ends that meet in the official data miss each other by up to a few metres. */
export const SNAP_DISTANCE_M = 10;

/** A vertex this near to another line was drawn on it. */
const CONTACT_DISTANCE_M = 1;

/** A line that returns to itself in less than this is a digitising error, not a loop. */
export const MIN_LOOP_LENGTH_M = 100;

/** The source can draw an on-ramp and an off-ramp as one line that turns back on the main road. */
const MIN_RAMP_TIP_TURN_DEG = 80;

/** Returns the groups of positions at which source segments meet. Each segment end is in one. */
export function findJunctions(network: RoadNetwork): RoadPosition[][] {
  return [
    ...network.edges.flatMap((edge) => findEndContacts(network, edge)),
    ...network.edges.flatMap((edge) => findVertexContacts(network, edge)),
    ...network.edges.flatMap((edge) => findCrossings(network, edge)),
  ];
}

function findEndContacts(network: RoadNetwork, edge: RoadEdge): RoadPosition[][] {
  return [0, edge.lengthM].map((offsetM) => {
    const end = { edge, offsetM };
    const point = getPointAtOffset(network, edge, offsetM);
    return [
      ...network.findNearbyEdges(point, SNAP_DISTANCE_M),
      ...findLoopClosure(network, end, point),
      end,
    ];
  });
}

/** Returns the position, if any, at which a segment's end touches that same segment. */
function findLoopClosure(network: RoadNetwork, end: RoadPosition, point: Coordinate) {
  const vertexOffsetsM = network.getVertexOffsetsM(end.edge);
  const isFarFromEnd = (offsetM: number) => Math.abs(offsetM - end.offsetM) > MIN_LOOP_LENGTH_M;
  const firstIndex = vertexOffsetsM.findIndex(isFarFromEnd);
  if (firstIndex === -1) return [];
  const lastIndex = vertexOffsetsM.findLastIndex(isFarFromEnd);
  const nearest = findNearestSegmentPoint({ edge: end.edge, firstIndex, lastIndex }, point);
  return nearest.distanceM <= SNAP_DISTANCE_M ? [toEdgeProjection(nearest, vertexOffsetsM)] : [];
}

/** Returns the positions at which an inner vertex of one segment lies on another segment. */
function findVertexContacts(network: RoadNetwork, edge: RoadEdge): RoadPosition[][] {
  const vertices = edge.coordinates.map(toCoordinate);
  return vertices
    .map((vertex, index) => {
      const isRampTip = getTurnDeg(vertices, index) >= MIN_RAMP_TIP_TURN_DEG;
      return network.findNearbyEdges(vertex, isRampTip ? SNAP_DISTANCE_M : CONTACT_DISTANCE_M);
    })
    .filter((positions) => positions.length > 1);
}

function getTurnDeg(vertices: readonly Coordinate[], index: number): number {
  const previous = vertices[index - 1];
  const next = vertices[index + 1];
  if (!previous || !next) return 0;
  const vertex = getItem(vertices, index);
  return getAngleDifferenceDeg(getBearingDeg(previous, vertex), getBearingDeg(vertex, next));
}

/** Two routes that cross are joined, at grade or by ramps that the source leaves out. */
function findCrossings(network: RoadNetwork, edge: RoadEdge): RoadPosition[][] {
  const bounds = getLinesBounds([edge.coordinates]);
  return (bounds ? network.findEdgesInBounds(bounds) : [])
    .filter((other) => other.index > edge.index && other.routeId !== edge.routeId)
    .flatMap((other) => lineIntersect(toLineString(edge), toLineString(other)).features)
    .map(({ geometry: { coordinates } }) => {
      const point = { lng: getItem(coordinates, 0), lat: getItem(coordinates, 1) };
      return network.findNearbyEdges(point, CONTACT_DISTANCE_M);
    });
}

function toLineString({ coordinates }: RoadEdge): LineString {
  return { type: 'LineString', coordinates: coordinates.map((position) => [...position]) };
}
