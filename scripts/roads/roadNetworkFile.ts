import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import type { RoadNetworkData } from '../../src/domain/roads/types';

/** Relative to the project root, where npm runs scripts. */
export const BUNDLED_NETWORK_PATH = 'assets/generated/roadNetwork.json';

/** Replaces the file in one rename, so that a failed write leaves the previous network intact. */
export async function writeRoadNetwork(outputPath: string, data: RoadNetworkData): Promise<void> {
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await mkdir(dirname(outputPath), { recursive: true });
  try {
    await writeFile(temporaryPath, JSON.stringify(data));
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
