import { getBoundsAround } from '../geo/distance';
import type { Coordinate, Line } from '../geo/types';
import { measureVertexOffsetsM } from './lineMeasure';
import { findNearestSegmentPoint, toEdgeProjection, type NearestSegmentPoint } from './projection';
import { createSegmentIndex } from './segmentIndex';
import type { RoadEdge, RoadEdgeFeature, RoadNetwork } from './types';

/** `RoadNetworkData` as TypeScript infers it from an imported JSON file, which has no tuples. */
interface RoadNetworkJson {
  editionId: string;
  features: readonly RoadEdgeJson[];
}

interface RoadEdgeJson extends Pick<RoadEdgeFeature, 'properties'> {
  bbox: readonly number[];
  geometry: { coordinates: readonly (readonly number[])[] };
}

/** Indexes the importer's output. The edges share their coordinate arrays with `data`. */
export function createRoadNetwork(data: RoadNetworkJson): RoadNetwork {
  const edges = data.features.map(toRoadEdge);
  const edgesByNode = groupEdgesByNode(edges);
  const segmentIndex = createSegmentIndex(
    edges,
    data.features.map((feature) => feature.bbox),
  );
  const vertexOffsetsByEdge = new Map<RoadEdge, readonly number[]>();

  function getVertexOffsetsM(edge: RoadEdge) {
    let vertexOffsetsM = vertexOffsetsByEdge.get(edge);
    if (!vertexOffsetsM) {
      vertexOffsetsM = measureVertexOffsetsM(edge.coordinates);
      vertexOffsetsByEdge.set(edge, vertexOffsetsM);
    }
    return vertexOffsetsM;
  }

  function findNearbyEdges(coordinate: Coordinate, radiusM: number) {
    const nearestPointByEdge = new Map<RoadEdge, NearestSegmentPoint>();
    for (const run of segmentIndex.findRuns(getBoundsAround(coordinate, radiusM))) {
      const point = findNearestSegmentPoint(run, coordinate);
      if (point.distanceM <= (nearestPointByEdge.get(run.edge)?.distanceM ?? radiusM)) {
        nearestPointByEdge.set(run.edge, point);
      }
    }
    return Array.from(nearestPointByEdge.values(), (point) =>
      toEdgeProjection(point, getVertexOffsetsM(point.edge)),
    );
  }

  return {
    editionId: data.editionId,
    edges,
    getEdgesAtNode: (node) => edgesByNode[node] ?? [],
    getVertexOffsetsM,
    findNearbyEdges,
    findEdgesInBounds: (bounds) => segmentIndex.findEdges(bounds),
  };
}

function toRoadEdge({ properties, geometry }: RoadEdgeJson, index: number): RoadEdge {
  const { routeId, sharedRouteIds, fromNode, toNode, lengthM } = properties;
  const coordinates = geometry.coordinates as Line;
  return { index, routeId, sharedRouteIds, fromNode, toNode, lengthM, coordinates };
}

function groupEdgesByNode(edges: readonly RoadEdge[]): RoadEdge[][] {
  const edgesByNode: RoadEdge[][] = [];
  for (const edge of edges) {
    (edgesByNode[edge.fromNode] ??= []).push(edge);
    if (edge.toNode !== edge.fromNode) (edgesByNode[edge.toNode] ??= []).push(edge);
  }
  return edgesByNode;
}
