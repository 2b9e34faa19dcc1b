import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { buildRoadNetwork } from '../../scripts/roads/buildRoadNetwork';
import { parseSourceSegments } from '../../scripts/roads/sourceSegments';
import { createRoadNetwork } from '../../src/domain/roads/roadNetwork';
import type { RoadNetwork } from '../../src/domain/roads/types';

export const CENTRE_LINES_PATH = 'roads/centerlines-2025-08.geojson';

/** Resolves `relativePath` against REFERENCE_DATA_DIR. */
export function getReferencePath(relativePath: string): string {
  const referenceDirectory = process.env.REFERENCE_DATA_DIR;
  if (!referenceDirectory) {
    throw new Error(
      `REFERENCE_DATA_DIR is not set. Set it to the directory that holds "${relativePath}".`,
    );
  }
  return resolve(referenceDirectory, relativePath);
}

let officialNetwork: RoadNetwork | undefined;

/** Imports the official centre lines, once for each test file. */
export function loadOfficialNetwork(): RoadNetwork {
  if (!officialNetwork) {
    const source: unknown = JSON.parse(readFileSync(getReferencePath(CENTRE_LINES_PATH), 'utf8'));
    officialNetwork = createRoadNetwork(buildRoadNetwork(parseSourceSegments([source])));
  }
  return officialNetwork;
}
