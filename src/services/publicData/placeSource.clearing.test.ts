import {
  createListRow,
  createTestClient,
  setUpTestServer,
  TEST_GRID_KEY,
  TEST_NETWORK,
} from '../../../dev/publicDataServer/testClient';
import { createFakeStoreServices } from '../../../dev/fakes/createFakeStoreServices';
import { openTestApp } from '../../../dev/testing/createTestApp';
import { listStoredKeys } from '../../../dev/testing/storeScenario';
import { clearAllData } from '../../store/app/appThunks';

const serveRows = setUpTestServer();

async function clearDuringLoad() {
  const fakes = createFakeStoreServices({ roadNetwork: TEST_NETWORK });
  const server = serveRows({ listRows: [createListRow(1)] });
  const { placeSource } = createTestClient(server, { cache: fakes.cache });
  const app = await openTestApp({ ...fakes, placeSource });

  const pendingLoad = placeSource.fetchArea(TEST_GRID_KEY);
  await app.store.dispatch(clearAllData());
  return { app, placeSource, pendingLoad };
}

it('stores nothing of a load that was in progress when all data was cleared', async () => {
  const { app, pendingLoad } = await clearDuringLoad();
  await pendingLoad;
  expect(listStoredKeys(app)).toEqual([]);
});

it('stores a load that starts after all data was cleared', async () => {
  const { app, placeSource, pendingLoad } = await clearDuringLoad();
  await Promise.all([pendingLoad, placeSource.fetchArea(TEST_GRID_KEY)]);
  expect(listStoredKeys(app)).toContain('cache:v1:value:hours:1');
});
