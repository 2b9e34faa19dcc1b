import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { createSampleSegments } from '../../dev/roads/sampleSegments';
import { createRoadNetwork } from '../../src/domain/roads/roadNetwork';
import { buildRoadNetwork } from '../roads/buildRoadNetwork';
import { getRoadSourcePath, runCommand } from '../roads/command';
import { importRoadSource } from '../roads/importRoadSource';
import { parseDrives } from './driveInput';
import { replayDrive } from './replayDrive';

runCommand(async () => {
  const [pathArgument] = process.argv.slice(2);
  if (!pathArgument) throw new Error('No input file. Run "npm run replay -- <file>".');
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const inputPath = resolve(process.env.INIT_CWD ?? '', pathArgument);
  const drives = parseDrives(await readFile(inputPath, 'utf8'));

  const sourcePath = getRoadSourcePath();
  const network = createRoadNetwork(
    sourcePath ? await importRoadSource(sourcePath) : buildRoadNetwork(createSampleSegments()),
  );
  for (const drive of drives) console.log(JSON.stringify(await replayDrive(drive, network)));
});
