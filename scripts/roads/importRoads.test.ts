import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { zipSync } from 'fflate';

import { createPlaneRoad } from '../../dev/testing/roadFixtures';
import { ROUTES } from '../../src/domain/roads/routeCatalogue';
import { buildRoadNetwork } from './buildRoadNetwork';
import { BUNDLED_NETWORK_PATH } from './roadNetworkFile';
import { encodeShapefile } from './testShapefile';

const SEGMENTS = ROUTES.map(({ routeId }, index) =>
  createPlaneRoad(routeId, [index * 1000, 0], [index * 1000, 5000]),
);
const EXPECTED_NETWORK = buildRoadNetwork(SEGMENTS);
const { shp, dbf, cpg } = encodeShapefile(SEGMENTS);

let projectDirectory;

beforeEach(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'roads-'));
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

function runScript(scriptName, ...scriptArguments) {
  return spawnSync(
    process.execPath,
    [require.resolve('tsx/cli'), join(__dirname, scriptName), ...scriptArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, ROAD_SOURCE_PATH: undefined, INIT_CWD: undefined },
      encoding: 'utf8',
    },
  );
}

function importFile(fileName, content) {
  writeFileSync(join(projectDirectory, fileName), content);
  return runScript('importRoads.ts', fileName);
}

function readOutput() {
  return JSON.parse(readFileSync(join(projectDirectory, BUNDLED_NETWORK_PATH), 'utf8'));
}

function encodeGeoJson(segments) {
  const features = segments.map(({ routeId, coordinates }) => ({
    type: 'Feature',
    properties: { 노선번호: routeId.padStart(2, '0') },
    geometry: { type: 'LineString', coordinates },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features }, null, 2);
}

describe('roads:import', () => {
  it.each([
    [
      'GeoJSON with a BOM and CRLF',
      'roads.GeoJSON',
      `\uFEFF${encodeGeoJson(SEGMENTS).replaceAll('\n', '\r\n')}`,
    ],
    [
      'a zipped EUC-KR shapefile',
      'roads.zip',
      zipSync({ 'roads.shp': shp, 'roads.dbf': dbf, 'roads.cpg': cpg }),
    ],
    [
      'a shapefile in a directory that macOS zipped',
      'roads.zip',
      zipSync({
        '국도/중심선.shp': shp,
        '국도/중심선.dbf': dbf,
        '국도/중심선.cpg': cpg,
        '__MACOSX/국도/._중심선.shp': Buffer.from('resource fork'),
      }),
    ],
  ])('imports %s', (_, fileName, content) => {
    expect(importFile(fileName, content)).toMatchObject({ status: 0, stderr: '' });
    expect(readOutput()).toEqual(EXPECTED_NETWORK);
  });

  it('takes the default path from .env', () => {
    writeFileSync(join(projectDirectory, 'roads.json'), encodeGeoJson(SEGMENTS));
    writeFileSync(join(projectDirectory, '.env'), 'ROAD_SOURCE_PATH=roads.json\n');

    runScript('importRoads.ts');

    expect(readOutput()).toEqual(EXPECTED_NETWORK);
  });

  it('names ROAD_SOURCE_PATH when it has no path', () => {
    expect(runScript('importRoads.ts')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('ROAD_SOURCE_PATH'),
    });
  });

  it.each([
    ['received extension ".csv"', 'roads.csv', 'a,b'],
    ['not JSON', 'roads.geojson', '<html>'],
    ['not a zip that holds a shapefile', 'roads.zip', '<html>'],
    [
      'a .cpg that names the encoding',
      'roads.zip',
      zipSync({ 'roads.shp': shp, 'roads.dbf': dbf }),
    ],
    ['lacks 2 of the 51 routes: 1, 2', 'roads.json', encodeGeoJson(SEGMENTS.slice(2))],
    [
      'does not list: 99',
      'roads.json',
      encodeGeoJson([...SEGMENTS, createPlaneRoad('99', [0, -9000], [0, -5000])]),
    ],
  ])('fails with "%s"', (expectedMessage, fileName, content) => {
    expect(importFile(fileName, content)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });

  it('leaves the previous output intact when it fails', () => {
    importFile('roads.json', encodeGeoJson(SEGMENTS));

    importFile('roads.json', encodeGeoJson(SEGMENTS.slice(1)));

    expect(readOutput()).toEqual(EXPECTED_NETWORK);
  });
});

describe('checkRoadNetwork', () => {
  it('names the import command when the output is missing', () => {
    expect(runScript('checkRoadNetwork.ts')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('npm run roads:import'),
    });
  });

  it('passes after an import', () => {
    importFile('roads.json', encodeGeoJson(SEGMENTS));

    expect(runScript('checkRoadNetwork.ts').status).toBe(0);
  });
});
