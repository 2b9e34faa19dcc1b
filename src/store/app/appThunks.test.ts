import { setImmediate } from 'node:timers/promises';

import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  CARD_POSITION,
  createDeferred,
  createNorthboundFixes,
  driveToCard,
  listStoredKeys,
  PLACE,
  recordTrip,
} from '../../../dev/testing/storeScenario';
import { START } from '../../../dev/testing/testRoads';
import { savePlace } from '../savedPlaces/savedPlaceThunks';
import { updateSettings } from '../settings/settingsThunks';
import { processLocationBatch } from '../trip/processLocationBatch';
import { clearAllData } from './appThunks';

function listLeftovers(app) {
  const { files, photoCache } = app.services;
  return [...listStoredKeys(app), ...files.sourceUris.keys(), ...photoCache.prefetchedUrls];
}

describe('clearAllData', () => {
  async function clearUsedApp() {
    const app = await createTestApp({ places: [PLACE] });
    await app.store.dispatch(updateSettings({ theme: 'dark' }));
    await app.store.dispatch(savePlace(PLACE));
    await recordTrip(app, { title: '', notes: '', coverSourceUri: 'a.jpg' });
    await app.startTrip();
    await app.drive(START, CARD_POSITION);
    await app.store.dispatch(clearAllData());
    return app;
  }

  it('leaves no value, file or photo', async () => {
    expect(listLeftovers(await clearUsedApp())).toEqual([]);
  });

  it('leaves the state of a fresh install', async () => {
    const freshState = (await createTestApp()).store.getState();
    const expectedState = { ...freshState, places: { ...freshState.places, clearCount: 1 } };
    expect((await clearUsedApp()).store.getState()).toEqual(expectedState);
  });

  it('stops the watcher and the task', async () => {
    const { services } = await clearUsedApp();
    expect(services.location).toMatchObject({ isWatching: false, isBackgroundRunning: false });
  });

  it('stops the speech', async () => {
    const { store, services } = await driveToCard();
    await store.dispatch(clearAllData());
    expect(services.speech.stopCount).toBe(1);
  });

  it('leaves nothing of the fixes around it', async () => {
    const app = await createTestApp({ places: [PLACE] });
    await app.startTrip();
    await Promise.all([
      app.store.dispatch(processLocationBatch(createNorthboundFixes(app, 0, 6))),
      app.store.dispatch(clearAllData()),
      app.store.dispatch(processLocationBatch(createNorthboundFixes(app, 0.5, 6))),
    ]);
    await setImmediate();
    expect(listLeftovers(app)).toEqual([]);
  });

  it('discards the answers to earlier requests', async () => {
    const [placesAnswer, sunAnswer] = [createDeferred(), createDeferred()];
    const app = await driveToCard({}, ({ services }) => {
      services.placeSource.fetchArea = () => placesAnswer.promise;
      services.sunSource.fetchSunTimes = () => sunAnswer.promise;
    });
    await app.store.dispatch(clearAllData());
    placesAnswer.resolve([PLACE]);
    sunAnswer.resolve({ date: '2026-05-13', gridKey: '375:1290', sunrise: 0, sunset: 1 });
    await setImmediate();
    expect(listLeftovers(app)).toEqual([]);
  });

  it('removes the temporary files', async () => {
    const app = await driveToCard();
    const removeTemporaryFiles = jest.spyOn(app.services.files, 'removeTemporaryFiles');
    await app.store.dispatch(clearAllData());
    expect(removeTemporaryFiles).toHaveBeenCalled();
  });

  it("empties the map's tile cache", async () => {
    const app = await driveToCard();
    const clearMapCache = jest.spyOn(app.services.mapCache, 'clear');
    await app.store.dispatch(clearAllData());
    expect(clearMapCache).toHaveBeenCalledTimes(1);
  });

  it("removes the user's data even when the photo cache cannot be cleared", async () => {
    const app = await driveToCard();
    jest.spyOn(app.services.photoCache, 'clear').mockRejectedValue(new Error('Busy'));
    await expect(app.store.dispatch(clearAllData())).rejects.toThrow('Busy');
    expect(listStoredKeys(app)).toEqual([]);
  });
});
