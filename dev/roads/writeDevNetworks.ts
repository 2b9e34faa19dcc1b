import { resolve } from 'node:path';

import { buildRoadNetwork } from '../../scripts/roads/buildRoadNetwork';
import { getRoadSourcePath, runCommand } from '../../scripts/roads/command';
import { importRoadSource } from '../../scripts/roads/importRoadSource';
import { writeRoadNetwork } from '../../scripts/roads/roadNetworkFile';
import { createSampleSegments } from './sampleSegments';

const OUTPUT_DIRECTORY = resolve('dev/generated');

runCommand(async () => {
  const sampleNetwork = buildRoadNetwork(createSampleSegments());
  await writeRoadNetwork(resolve(OUTPUT_DIRECTORY, 'sampleNetwork.json'), sampleNetwork);

  const sourcePath = getRoadSourcePath();
  const previewNetwork = sourcePath ? await importRoadSource(sourcePath) : sampleNetwork;
  await writeRoadNetwork(resolve(OUTPUT_DIRECTORY, 'previewNetwork.json'), previewNetwork);
  console.log(
    `The dev entry uses ${sourcePath ? `the roads in ${sourcePath}` : 'the sample roads'}.`,
  );
});
