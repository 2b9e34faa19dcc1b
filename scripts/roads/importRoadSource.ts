import { findRoute, ROUTES } from '../../src/domain/roads/routeCatalogue';
import type { RoadNetworkData } from '../../src/domain/roads/types';
import { buildRoadNetwork } from './buildRoadNetwork';
import { readRoadSource } from './readRoadSource';

/** Builds the network from a source file that must hold exactly the catalogue's routes. */
export async function importRoadSource(sourcePath: string): Promise<RoadNetworkData> {
  const data = buildRoadNetwork(await readRoadSource(sourcePath));
  const routeIds = new Set(data.features.map((feature) => feature.properties.routeId));

  const missingIds = ROUTES.map((route) => route.routeId).filter((id) => !routeIds.has(id));
  if (missingIds.length > 0) {
    throw new Error(
      `The road source "${sourcePath}" lacks ${missingIds.length} of the ${ROUTES.length} routes: ${missingIds.join(', ')}.`,
    );
  }
  const unknownIds = [...routeIds].filter((id) => !findRoute(id));
  if (unknownIds.length > 0) {
    throw new Error(
      `The road source "${sourcePath}" has routes that src/domain/roads/routeCatalogue.ts does not list: ${unknownIds.join(', ')}.`,
    );
  }
  return data;
}
