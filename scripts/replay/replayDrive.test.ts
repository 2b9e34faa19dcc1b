import { createDriveFixes } from '../../dev/testing/driveFixes';
import { createLine, createPlaceAt, SCENARIO_SUNSET_AT } from '../../dev/testing/radarScenario';
import { createTestNetwork } from '../../dev/testing/roadFixtures';
import { TEST_NETWORK } from '../../dev/testing/testRoads';
import { MINUTE_MS } from '../../src/domain/time/koreanTime';
import { replayDrive } from './replayDrive';

function createDrive(line, places) {
  const fixes = createDriveFixes(line, { startAt: SCENARIO_SUNSET_AT - 35 * MINUTE_MS });
  const batches = fixes.map((fix) => ({ receivedAt: fix.at, fixes: [fix] }));
  return { id: 'drive', sunsetAt: SCENARIO_SUNSET_AT, places, batches };
}

describe('replayDrive', () => {
  it('reports the announcements as first shown, and the distance on each route', async () => {
    const viewpoint = createPlaceAt('a', [5, 0.3], { source: 'viewpoint' });
    const drive = createDrive(createLine([0, 0], [6.01, 0]), [viewpoint]);
    expect(await replayDrive(drive, TEST_NETWORK)).toEqual({
      id: 'drive',
      announcements: [
        { placeId: 'a', reasonText: 'sunset in 30 min', etaMin: 5, outcome: 'passed' },
      ],
      kmDrivenByRoute: { 7: expect.closeTo(6, 1) },
    });
  });

  it('has the places cached before a single late batch', async () => {
    const drive = createDrive(createLine([0, 0], [10, 0]), [createPlaceAt('a', [15, 0.3])]);
    const fixes = drive.batches.flatMap((batch) => batch.fixes);
    const batches = [{ receivedAt: fixes.at(-1).at, fixes }];
    const { announcements } = await replayDrive({ ...drive, batches }, TEST_NETWORK);
    expect(announcements).toEqual([
      { placeId: 'a', reasonText: null, etaMin: 5, outcome: 'pending' },
    ]);
  });

  it('starts the trip on the route that the drive runs along', async () => {
    const network = createTestNetwork([
      { routeId: '1', coordinates: createLine([-20, 0.01], [20, 0.01]) },
      { routeId: '3', coordinates: createLine([-10, 0], [10, 0]) },
    ]);
    const { kmDrivenByRoute } = await replayDrive(
      createDrive(createLine([0, 0], [1, 0]), []),
      network,
    );
    expect(Object.keys(kmDrivenByRoute)).toEqual(['3']);
  });

  it('reports an empty result for a drive with no batches', async () => {
    const drive = { id: 'empty', sunsetAt: SCENARIO_SUNSET_AT, places: [], batches: [] };
    expect(await replayDrive(drive, TEST_NETWORK)).toEqual({
      id: 'empty',
      announcements: [],
      kmDrivenByRoute: {},
    });
  });
});
