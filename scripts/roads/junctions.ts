import type { Coordinate } from '../../src/domain/geo/types';
import { getPointAtOffset } from '../../src/domain/roads/edgeGeometry';
import { getItem } from '../../src/domain/roads/getItem';
import { findNearestSegmentPoint, toEdgeProjection } from '../../src/domain/roads/projection';
import type { RoadNetwork, RoadPosition } from '../../src/domain/roads/types';

/** Ends that meet in the official data miss each other by up to a few metres. */
export const SNAP_DISTANCE_M = 10;

/** A line that returns to itself in less than this is a digitising error, not a loop. */
export const MIN_LOOP_LENGTH_M = 100;

/**
 * Returns the groups of positions at which source segments meet: where one ends, on another or on
 * itself, and where they share a vertex. Segments that only cross do not meet, as at an overpass.
 */
export function findJunctions(network: RoadNetwork): RoadPosition[][] {
  const ends = network.edges.flatMap((edge) => [
    { edge, offsetM: 0 },
    { edge, offsetM: edge.lengthM },
  ]);
  const endJunctions = ends.map((end) => {
    const point = getPointAtOffset(network, end.edge, end.offsetM);
    return [
      ...network.findNearbyEdges(point, SNAP_DISTANCE_M),
      ...findLoopClosure(network, end, point),
      end,
    ];
  });
  return [...endJunctions, ...findSharedVertices(network)];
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

function findSharedVertices(network: RoadNetwork): RoadPosition[][] {
  const positionsByVertex = new Map<string, RoadPosition[]>();
  for (const edge of network.edges) {
    const vertexOffsetsM = network.getVertexOffsetsM(edge);
    edge.coordinates.forEach((vertex, index) => {
      const key = vertex.join();
      const offsetM = getItem(vertexOffsetsM, index);
      const positions = positionsByVertex.get(key) ?? [];
      const isRepeatedVertex = offsetM === vertexOffsetsM[index - 1];
      if (!isRepeatedVertex) positionsByVertex.set(key, [...positions, { edge, offsetM }]);
    });
  }
  return [...positionsByVertex.values()].filter((positions) => positions.length > 1);
}
