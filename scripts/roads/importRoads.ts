import { resolve } from 'node:path';

import { getRoadSourcePath, runCommand } from './command';
import { importRoadSource } from './importRoadSource';
import { BUNDLED_NETWORK_PATH, writeRoadNetwork } from './roadNetworkFile';

runCommand(async () => {
  const [pathArgument] = process.argv.slice(2);
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const sourcePath = pathArgument
    ? resolve(process.env.INIT_CWD ?? '', pathArgument)
    : getRoadSourcePath();
  if (!sourcePath) {
    throw new Error(
      'No road source. Download dataset 15122482 from data.go.kr, then run ' +
        '"npm run roads:import -- <path>" or set ROAD_SOURCE_PATH.',
    );
  }

  const data = await importRoadSource(sourcePath);
  await writeRoadNetwork(BUNDLED_NETWORK_PATH, data);

  const lengthM = data.features.reduce((sumM, { properties }) => sumM + properties.lengthM, 0);
  console.log(
    `Wrote ${BUNDLED_NETWORK_PATH}: ${data.features.length} edges, ${Math.round(lengthM / 1000)} km, edition ${data.editionId}.`,
  );
});
