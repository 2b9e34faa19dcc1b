import { existsSync } from 'node:fs';

import { BUNDLED_NETWORK_PATH } from './roadNetworkFile';

if (!existsSync(BUNDLED_NETWORK_PATH)) {
  console.error(`${BUNDLED_NETWORK_PATH} is missing. Run "npm run roads:import -- <path>" first.`);
  process.exitCode = 1;
}
