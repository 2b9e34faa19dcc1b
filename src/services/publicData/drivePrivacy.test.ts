import { createFakeStoreServices } from '../../../dev/fakes/createFakeStoreServices';
import { recordDrive } from '../../../dev/publicDataServer/recordDrive';
import {
  createListRow,
  setUpTestServer,
  TEST_NETWORK,
  TEST_NOW,
} from '../../../dev/publicDataServer/testClient';
import { createDriveFixes } from '../../../dev/testing/driveFixes';

const serveRows = setUpTestServer();

/** One place in each kilometre of three cells, the first content id farthest north. */
const LIST_ROWS = Array.from({ length: 30 }, (_, index) =>
  createListRow(index + 1, { mapy: (37.795 - index / 100).toFixed(3) }),
);

/** Drives the test road on a fresh install. */
function recordTestDrive(fromLat, toLat, options = {}) {
  const line = [fromLat, toLat].map((lat) => [129.05, lat]);
  const fixes = createDriveFixes(line, { startAt: TEST_NOW, noiseM: 5, ...options });
  const fakes = createFakeStoreServices({ roadNetwork: TEST_NETWORK });
  fakes.device.createUuid = () => crypto.randomUUID();
  return recordDrive(serveRows({ listRows: LIST_ROWS }), fakes, '7', fixes);
}

describe('the requests of a drive', () => {
  it('supply the cards', async () => {
    const { announcements } = await recordTestDrive(37.52, 37.68);

    expect(announcements[0].placeId).toMatch(/^kto-/);
  });

  it('carry no coordinate finer than the grid', async () => {
    const { requests } = await recordTestDrive(37.52, 37.68);
    const decimals = JSON.stringify(requests.map(({ query }) => query)).match(/\d+\.\d+/g);

    expect([...new Set(decimals)].sort()).toEqual(['129.05', '37.55', '37.65', '37.75']);
  });

  it('carry only public parameters and standard headers', async () => {
    const { requests } = await recordTestDrive(37.52, 37.68);
    const listNames = (field) =>
      [...new Set(requests.flatMap((request) => Object.keys(request[field])))].sort().join(' ');

    expect(listNames('query')).toBe(
      'MobileApp MobileOS _type areaCd arrange baseYm contentId contentTypeId dnYn eventStartDate ' +
        'lDongRegnCd latitude lclsSystm1 lclsSystm2 locdate longitude numOfRows pageNo signguCd type',
    );
    expect(listNames('headers')).toBe('accept accept-encoding connection host user-agent');
  });

  it('are identical for two installs that cross the same cells in opposite directions', async () => {
    const serializeRequests = ({ requests }) =>
      requests.map((request) => JSON.stringify(request)).sort();
    const northbound = await recordTestDrive(37.52, 37.68, { seed: 1 });
    const southbound = await recordTestDrive(37.78, 37.68, { seed: 2, speedKmh: 55 });

    expect(serializeRequests(southbound)).toEqual(serializeRequests(northbound));
  });
});
