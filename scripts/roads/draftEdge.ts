import { getLinesBounds } from '../../src/domain/geo/bounds';
import type { Line } from '../../src/domain/geo/types';
import { measureLineLengthM } from '../../src/domain/roads/lineMeasure';
import { createRoadNetwork } from '../../src/domain/roads/roadNetwork';
import type { RoadEdgeFeature, RoadNetwork, RouteId } from '../../src/domain/roads/types';

/** One line of the road source. Segments are unordered and point either way. */
export interface SourceSegment {
  routeId: RouteId;
  coordinates: Line;
}

/** An edge between two stages of the import. */
export interface DraftEdge extends SourceSegment {
  fromNode: number;
  toNode: number;
}

export function toEdgeFeature(
  { routeId, fromNode, toNode, coordinates }: DraftEdge,
  sharedRouteIds: readonly RouteId[] = [],
): RoadEdgeFeature {
  const bounds = getLinesBounds([coordinates]);
  if (!bounds) throw new RangeError(`coordinates of an edge of route ${routeId} must not be empty`);
  const lengthM = measureLineLengthM(coordinates);
  return {
    type: 'Feature',
    bbox: [bounds.west, bounds.south, bounds.east, bounds.north],
    properties: { routeId, sharedRouteIds, fromNode, toNode, lengthM },
    geometry: { type: 'LineString', coordinates },
  };
}

/** Lets a stage of the import query its input with the app's own spatial index and graph. */
export function createDraftNetwork(edges: readonly DraftEdge[]): RoadNetwork {
  const features = edges.map((edge) => toEdgeFeature(edge));
  return createRoadNetwork({ editionId: 'draft', features });
}
