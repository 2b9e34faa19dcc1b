import { resolve } from 'node:path';

import { buildRoadNetwork } from '../../scripts/roads/buildRoadNetwork';
import { getRoadSourcePath, runCommand } from '../../scripts/roads/command';
import { importRoadSource } from '../../scripts/roads/importRoadSource';
import { writeRoadNetwork } from '../../scripts/roads/roadNetworkFile';
import { createSampleSegments } from './sampleSegments';

runCommand(async () => {
  const sourcePath = getRoadSourcePath();
  const network = sourcePath
    ? await importRoadSource(sourcePath)
    : buildRoadNetwork(createSampleSegments());
  await writeRoadNetwork(resolve('dev/generated/previewNetwork.json'), network);
  console.log(
    `The dev entry uses ${sourcePath ? `the roads in ${sourcePath}` : 'the sample roads'}.`,
  );
});
