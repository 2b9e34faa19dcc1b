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
