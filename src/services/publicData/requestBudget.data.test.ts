import { readFileSync } from 'node:fs';

import { createFakeStoreServices } from '../../../dev/fakes/createFakeStoreServices';
import { recordDrive } from '../../../dev/publicDataServer/recordDrive';
import { loadReferenceDataset } from '../../../dev/publicDataServer/referenceDataset';
import { startServer } from '../../../dev/publicDataServer/startServer';
import { createDriveFixes } from '../../../dev/testing/driveFixes';
import { getReferencePath, loadOfficialNetwork } from '../../../dev/testing/referenceData';
import { measureLineLengthM } from '../../domain/roads/lineMeasure';
import { DAY_MS, HOUR_MS } from '../../domain/time/koreanTime';

const MAX_REQUESTS_PER_100_KM = 150;
/** The peak of the festival season. */
const START_AT = Date.parse('2026-10-15T07:00:00+09:00');
const ALL_ROUTES_TIMEOUT_MS = 600_000;

const DRIVE_PATHS = JSON.parse(
  readFileSync(getReferencePath('roads/drive-paths.geojson'), 'utf8'),
).features.map(({ properties, geometry }) => ({
  routeId: properties.routeId,
  lines: geometry.coordinates,
}));

let server;
beforeAll(async () => {
  server = await startServer(loadReferenceDataset());
});
afterAll(() => server.close());

const createInstall = () => createFakeStoreServices({ roadNetwork: loadOfficialNetwork() });

/** Sparse fixes keep the test short; the cells along a route do not depend on them. */
function driveRoute(fakes, { routeId, lines }, startAt) {
  const fixes = [];
  for (const line of lines) {
    const lineStartAt = fixes.length > 0 ? fixes.at(-1).at + HOUR_MS / 4 : startAt;
    fixes.push(...createDriveFixes(line, { startAt: lineStartAt, intervalMs: 90_000 }));
  }
  return recordDrive(server, fakes, routeId, fixes);
}

const listHoursRequests = ({ requests }) =>
  requests
    .filter(({ operation }) => operation === 'detailIntro2')
    .map(({ query }) => query.contentId);

it(
  'needs at most 150 requests per 100 km for a cold drive of the median route',
  async () => {
    const rates = [];
    for (const path of DRIVE_PATHS) {
      const { requests } = await driveRoute(createInstall(), path, START_AT);
      const lengthM = path.lines.reduce((sum, line) => sum + measureLineLengthM(line), 0);
      rates.push(requests.length / (lengthM / 100_000));
    }

    rates.sort((first, second) => first - second);
    expect(rates[Math.floor(rates.length / 2)]).toBeLessThanOrEqual(MAX_REQUESTS_PER_100_KM);
  },
  ALL_ROUTES_TIMEOUT_MS,
);

// Route 1 crosses seven provinces, whose lists must not evict the stored hours.
it.each(['1', '7'])(
  'repeats only the modified hours request on route %s next day',
  async (routeId) => {
    const path = DRIVE_PATHS.find((candidate) => candidate.routeId === routeId);
    const fakes = createInstall();
    const firstDayIds = listHoursRequests(await driveRoute(fakes, path, START_AT));
    const modifiedRow = server.dataset.listRows.find((row) => firstDayIds.includes(row.contentid));
    modifiedRow.modifiedtime = '20261016030000';

    const nextDayIds = listHoursRequests(
      await driveRoute(fakes, path, START_AT + DAY_MS + HOUR_MS),
    );

    expect(nextDayIds.filter((id) => firstDayIds.includes(id))).toEqual([modifiedRow.contentid]);
  },
);
