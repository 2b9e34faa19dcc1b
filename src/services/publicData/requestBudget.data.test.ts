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
  lengthM: geometry.coordinates.reduce((sum, line) => sum + measureLineLengthM(line), 0),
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
    // The median is within the budget once a majority is, so the longest routes need not be driven.
    const majorityCount = Math.floor(DRIVE_PATHS.length / 2) + 1;
    let withinBudgetCount = 0;
    for (const path of [...DRIVE_PATHS].sort((first, second) => first.lengthM - second.lengthM)) {
      const { requests } = await driveRoute(createInstall(), path, START_AT);
      const requestsPer100Km = requests.length / (path.lengthM / 100_000);
      expect(listHoursRequests({ requests })).not.toEqual([]);
      if (requestsPer100Km <= MAX_REQUESTS_PER_100_KM) withinBudgetCount += 1;
      if (withinBudgetCount === majorityCount) break;
    }

    expect(withinBudgetCount).toBe(majorityCount);
  },
  ALL_ROUTES_TIMEOUT_MS,
);

// Route 1 crosses seven provinces, whose lists must not evict the stored hours.
it('repeats only the modified hours request when route 1 is driven again next day', async () => {
  const path = DRIVE_PATHS.find(({ routeId }) => routeId === '1');
  const fakes = createInstall();
  const firstDayIds = listHoursRequests(await driveRoute(fakes, path, START_AT));
  const modifiedRow = server.dataset.listRows.find((row) => firstDayIds.includes(row.contentid));
  modifiedRow.modifiedtime = '20261016030000';

  const nextDayIds = listHoursRequests(await driveRoute(fakes, path, START_AT + DAY_MS + HOUR_MS));

  expect(nextDayIds.filter((id) => firstDayIds.includes(id))).toEqual([modifiedRow.contentid]);
});
