import { readFile, writeFile } from 'node:fs/promises';

import { getProjectLicenses } from 'generate-license-file';
import { z } from 'zod';

import { runCommand } from '../roads/command';
import { buildCatalogue, type LicensedWork } from './buildCatalogue';

const OUTPUT_PATH = 'assets/licenses.json';

const lockfileSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({
      name: z.string().optional(),
      version: z.string(),
      license: z.string().default(''),
      os: z.array(z.string()).optional(),
    }),
  ),
});

/** Returns the lockfile's entries by `name@version`. */
async function readLockedPackages() {
  const lockfile = lockfileSchema.parse(JSON.parse(await readFile('package-lock.json', 'utf8')));
  return new Map(
    Object.entries(lockfile.packages).map(([path, entry]) => {
      const name = entry.name ?? path.replace(/^.*node_modules\//, '');
      return [`${name}@${entry.version}`, { ...entry, name }];
    }),
  );
}

async function readProductionPackages(): Promise<LicensedWork[]> {
  const lockedPackages = await readLockedPackages();
  const licenses = await getProjectLicenses('package.json');
  return licenses.flatMap(({ content, notices, dependencies }) =>
    dependencies.flatMap((packageId) => {
      const entry = lockedPackages.get(packageId);
      if (!entry) throw new Error(`package-lock.json has no "${packageId}": run npm ci`);
      // A binary for one operating system is a build tool, and would vary the output by machine.
      if (entry.os) return [];
      return { name: entry.name, license: entry.license, text: [content, ...notices].join('\n\n') };
    }),
  );
}

runCommand(async () => {
  const fontLicenseText = await readFile('assets/fonts/OFL.txt', 'utf8');
  const catalogue = buildCatalogue([
    { name: 'Pretendard', license: 'OFL-1.1', text: fontLicenseText },
    ...(await readProductionPackages()),
  ]);
  await writeFile(OUTPUT_PATH, JSON.stringify(catalogue));
  console.log(`Wrote ${catalogue.works.length} works to ${OUTPUT_PATH}`);
});
