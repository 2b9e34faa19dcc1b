import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createSampleSegments } from '../../dev/roads/sampleSegments';
import { loadOfficialNetwork } from '../../dev/testing/referenceData';
import { buildRoadNetwork } from '../roads/buildRoadNetwork';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist');
const SAMPLE_EDITION_ID = buildRoadNetwork(createSampleSegments()).editionId;

/** Reads what `npm run build` exported for `platform`. */
function readExport(platform) {
  const metadataPath = path.join(OUTPUT_DIRECTORY, 'metadata.json');
  if (!existsSync(metadataPath)) throw new Error(`${metadataPath} is missing: run "npm run build"`);

  const { bundle } = JSON.parse(readFileSync(metadataPath, 'utf8')).fileMetadata[platform];
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  return {
    bundle: readFileSync(bundlePath),
    sources: JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources,
  };
}

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  const { bundle, sources } = readExport(platform);

  it('holds the official road network', () => {
    // The edition id is a digest of the imported geometry.
    expect(bundle.includes(loadOfficialNetwork().editionId)).toBe(true);
  });

  // Hermes source maps leave JSON modules out, so the test of the sources below cannot see this one.
  it('does not hold the sample road network', () => {
    expect(bundle.includes(SAMPLE_EDITION_ID)).toBe(false);
  });

  it('holds the real services and Mapbox', () => {
    expect(sources).toEqual(
      expect.arrayContaining([
        '/src/services/native/location.ts',
        '/src/services/publicData/gateway.ts',
        expect.stringContaining('/@rnmapbox/maps/'),
      ]),
    );
  });

  it('holds no module from dev/, scripts/ or a test', () => {
    const unexpectedPattern = /^\/(dev|scripts)\/|^\/(src|app)\/.*(\.test\.|\/testDoubles\/)/;
    expect(sources.filter((source) => unexpectedPattern.test(source))).toEqual([]);
  });
});
