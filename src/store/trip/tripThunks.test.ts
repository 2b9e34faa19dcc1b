import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  createNorthboundFixes,
  driveToCard,
  listStoredKeys,
  PLACE,
  recordTrip,
  relaunch,
  relaunchHeadless,
} from '../../../dev/testing/storeScenario';
import { selectDistanceByRoute } from '../progress/progressSelectors';
import { loadCoveredCellIds } from '../progress/progressThunks';
import { selectUnsavedRecord } from '../records/recordsSlice';
import { processLocationBatch } from './processLocationBatch';
import { selectTrip } from './tripSlice';
import { endTrip, startTrip } from './tripThunks';

describe('startTrip', () => {
  it('starts one trip for two concurrent calls', async () => {
    const app = await createTestApp();
    const results = await Promise.allSettled([app.startTrip(), app.startTrip({ routeId: '42' })]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    expect(listStoredKeys(app, 'activeTrip:')).toHaveLength(1);
  });

  it('rejects for a stored trip that has not been loaded yet', async () => {
    const { store } = relaunchHeadless(await driveToCard());
    const choice = { routeId: '42', direction: 'forward', voiceOn: true };
    await expect(store.dispatch(startTrip(choice))).rejects.toThrow(/is active/);
  });

  it('starts nothing when the write fails', async () => {
    const app = await createTestApp();
    app.services.keyValueStore.failWritesFrom();
    await expect(app.startTrip()).rejects.toThrow('Injected failure');
    expect(selectTrip(app.store.getState())).toBeNull();
  });
});

describe('endTrip', () => {
  it('leaves an unsaved record that a relaunch offers again', async () => {
    const app = await createTestApp({ places: [PLACE] });
    const tripId = await recordTrip(app);
    expect(selectUnsavedRecord((await relaunch(app)).store.getState())).toMatchObject({
      trip: { id: tripId, state: 'ended' },
      distanceKm: expect.closeTo(1.92, 1),
      routeIds: ['7'],
      visits: [{ place: PLACE }],
    });
  });

  it('includes the fixes before it and none after it', async () => {
    const app = await driveToCard();
    await Promise.all([
      app.store.dispatch(processLocationBatch(createNorthboundFixes(app, 0.5, 12))),
      app.store.dispatch(endTrip()),
      app.store.dispatch(processLocationBatch(createNorthboundFixes(app, 1.5, 12))),
    ]);
    expect(selectUnsavedRecord(app.store.getState()).distanceKm).toBeCloseTo(1.42, 1);
    expect(listStoredKeys(app, 'activeTrip:')).toEqual([]);
  });

  it('counts the km once for a double tap', async () => {
    const { store } = await driveToCard();
    const { kmDriven } = selectDistanceByRoute(store.getState())['7'];
    await Promise.all([store.dispatch(endTrip()), store.dispatch(endTrip())]);
    expect(selectDistanceByRoute(store.getState())['7'].kmDriven).toBe(kmDriven);
  });

  it('adds km but no coverage for a stretch driven twice', async () => {
    const app = await createTestApp();
    await recordTrip(app);
    const cellIds = await app.store.dispatch(loadCoveredCellIds());
    await recordTrip(app);
    expect(selectDistanceByRoute(app.store.getState())['7'].kmDriven).toBeCloseTo(3.83, 1);
    expect(await app.store.dispatch(loadCoveredCellIds())).toEqual(cellIds);
  });
});
