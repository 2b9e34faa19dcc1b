import { createRoadNetwork } from '../../src/domain/roads/roadNetwork';
import type { RoadNetwork } from '../../src/domain/roads/types';
import { buildRoadNetwork } from './buildRoadNetwork';
import { readRoadSource } from './readRoadSource';

/** Imports the centre lines in memory, giving the network that the app would bundle. */
export async function loadRoadNetworkFromSource(sourcePath: string): Promise<RoadNetwork> {
  return createRoadNetwork(buildRoadNetwork(await readRoadSource(sourcePath)));
}
