import { createHash } from 'node:crypto';

import type { RoadNetworkData } from '../../src/domain/roads/types';
import { compactLine } from './compactLine';
import { createDraftNetwork, toEdgeFeature, type DraftEdge, type SourceSegment } from './draftEdge';
import { findGapConnectors } from './gapConnectors';
import { joinChains } from './joinChains';
import { inferSharedRouteIds } from './sharedStretches';
import { splitAtJunctions } from './splitAtJunctions';

const EDITION_ID_LENGTH = 12;

/** Builds the bundled road graph. The same segments always give the same output. */
export function buildRoadNetwork(segments: readonly SourceSegment[]): RoadNetworkData {
  const connectors = findGapConnectors(createDraftNetwork(splitAtJunctions(segments)));
  const chains = joinChains(createDraftNetwork(splitAtJunctions([...segments, ...connectors])));
  const network = createDraftNetwork(
    renumberNodes(chains).map((edge) => ({ ...edge, coordinates: compactLine(edge.coordinates) })),
  );

  const sharedRouteIdsByEdge = inferSharedRouteIds(network);
  const features = network.edges.map((edge) => toEdgeFeature(edge, sharedRouteIdsByEdge.get(edge)));
  const digest = createHash('sha256').update(JSON.stringify(features)).digest('hex');
  return { type: 'FeatureCollection', editionId: digest.slice(0, EDITION_ID_LENGTH), features };
}

/** Numbers the nodes from zero with no holes, so that the app can keep them in an array. */
function renumberNodes(edges: readonly DraftEdge[]): DraftEdge[] {
  const indexByNode = new Map<number, number>();
  function getNodeIndex(node: number) {
    const index = indexByNode.get(node) ?? indexByNode.size;
    indexByNode.set(node, index);
    return index;
  }
  return edges.map((edge) => ({
    ...edge,
    fromNode: getNodeIndex(edge.fromNode),
    toNode: getNodeIndex(edge.toNode),
  }));
}
