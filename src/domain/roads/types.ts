import type { Bounds, Coordinate, Line } from '../geo/types';

/** The route number as text, such as "7". */
export type RouteId = string;

/** A stretch of road between two graph nodes. Its coordinates run from `fromNode` to `toNode`. */
export interface RoadEdge {
  index: number;
  /** The route that the road is stored under, and that progress is credited to. */
  routeId: RouteId;
  /** Other routes that run along this edge. */
  sharedRouteIds: readonly RouteId[];
  fromNode: number;
  toNode: number;
  lengthM: number;
  coordinates: Line;
}

/** The point of an edge that is nearest to a coordinate. */
export interface EdgeProjection {
  edge: RoadEdge;
  point: Coordinate;
  /** Along the edge, from `fromNode`. */
  offsetM: number;
  /** From the coordinate to `point`. */
  distanceM: number;
  /** Of the edge at `point`, toward `toNode`. */
  bearingDeg: number;
}

export interface RoadNetwork {
  /** Differs between editions of the road data; edge and node indexes hold within one edition. */
  editionId: string;
  edges: readonly RoadEdge[];
  getEdgesAtNode(node: number): readonly RoadEdge[];
  /** Returns the distance from `fromNode` to each vertex of `edge`. */
  getVertexOffsetsM(edge: RoadEdge): readonly number[];
  /** Returns one projection for each edge within `radiusM`, in no order. */
  findNearbyEdges(coordinate: Coordinate, radiusM: number): EdgeProjection[];
  findEdgesInBounds(bounds: Bounds): RoadEdge[];
}

/** A point on the network. An `EdgeProjection` is one. */
export interface RoadPosition {
  edge: RoadEdge;
  /** Along the edge, from `fromNode`. */
  offsetM: number;
}

/** A part of an edge. `toOffsetM` is below `fromOffsetM` when it runs toward `fromNode`. */
export interface EdgeSpan {
  edge: RoadEdge;
  fromOffsetM: number;
  toOffsetM: number;
}

export interface RoadEdgeFeature {
  type: 'Feature';
  bbox: readonly [west: number, south: number, east: number, north: number];
  properties: Omit<RoadEdge, 'index' | 'coordinates'>;
  geometry: { type: 'LineString'; coordinates: Line };
}

/** The bundled GeoJSON that the road importer writes: one feature for each edge. */
export interface RoadNetworkData {
  type: 'FeatureCollection';
  editionId: string;
  features: readonly RoadEdgeFeature[];
}
