import { buildRoadNetwork } from '../../scripts/roads/buildRoadNetwork';
import type { SourceSegment } from '../../scripts/roads/draftEdge';
import { createRoadNetwork } from '../../src/domain/roads/roadNetwork';
import type { RoadNetwork } from '../../src/domain/roads/types';

/**
 * Builds a small network through the importer. A junction forms where two routes cross, and where
 * a road ends on another or up to 150 m short of it.
 */
export function createTestNetwork(roads: readonly SourceSegment[]): RoadNetwork {
  return createRoadNetwork(buildRoadNetwork(roads));
}
