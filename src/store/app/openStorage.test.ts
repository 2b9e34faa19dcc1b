import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  PLACE,
  recordTrip,
  relaunch,
  relaunchHeadless,
  snapshotStorage,
} from '../../../dev/testing/storeScenario';
import { offsetFromStart, START } from '../../../dev/testing/testRoads';
import { selectDistanceByRoute } from '../progress/progressSelectors';
import { loadNextRecordPage } from '../records/recordThunks';
import { selectListedRecords } from '../records/recordsSlice';
import { savePlace } from '../savedPlaces/savedPlaceThunks';
import { selectSavedPlaces } from '../savedPlaces/savedPlacesSlice';
import { selectSettings } from '../settings/settingsSlice';
import { updateSettings } from '../settings/settingsThunks';
import { selectTrip } from '../trip/tripSlice';
import { endTrip } from '../trip/tripThunks';
import { clearAllData, resumeApp } from './appThunks';

const DRAFT = { title: 'Coast', notes: '', coverSourceUri: 'a.jpg' };

const CORRUPTIONS = {
  'is truncated': (text) => text.slice(0, 40),
  'has the wrong shape': () => '{"version":1,"data":{"trip":7}}',
  'has a newer version': (text) => text.replace('"version":1', '"version":2'),
};

let earlierApp;
let olderTripId;
let newerTripId;

beforeAll(async () => {
  earlierApp = await createTestApp({ places: [PLACE] });
  await earlierApp.store.dispatch(updateSettings({ theme: 'dark' }));
  await earlierApp.store.dispatch(savePlace(PLACE));
  olderTripId = await recordTrip(earlierApp, DRAFT);
  newerTripId = await recordTrip(earlierApp, DRAFT);
  await earlierApp.startTrip();
  await earlierApp.drive(START, offsetFromStart(1));
});

/** Corrupts the last value whose key starts with `prefix`. */
async function openCorrupted(prefix, corrupt = CORRUPTIONS['is truncated']) {
  const options = snapshotStorage(earlierApp.services);
  const { entries } = options.keyValueStore;
  const key = [...entries.keys()].findLast((storedKey) => storedKey.startsWith(prefix));
  const text = corrupt(entries.get(key));
  entries.set(key, text);
  return { ...(await createTestApp(options)), key, text };
}

async function writeEveryKind(app) {
  await app.store.dispatch(updateSettings({ volume: 0.5 }));
  await app.store.dispatch(savePlace(PLACE));
  await app.store.dispatch(endTrip());
  await recordTrip(app, DRAFT);
}

describe.each(['settings', 'progress:', 'savedPlace:', 'activeTrip:', 'record:'])(
  'the value "%s"',
  (prefix) => {
    it.each(Object.keys(CORRUPTIONS))('is reported when it %s', async (name) => {
      const { store } = await openCorrupted(prefix, CORRUPTIONS[name]);
      expect(store.getState().app).toMatchObject({ status: 'ready', hasUnreadableData: true });
    });

    it.each(Object.keys(CORRUPTIONS))('is never overwritten when it %s', async (name) => {
      const app = await openCorrupted(prefix, CORRUPTIONS[name]);
      await writeEveryKind(app);
      const { services } = await relaunch(app);
      expect(services.keyValueStore.entries.get(app.key)).toBe(app.text);
    });
  },
);

describe('an unreadable record', () => {
  async function listTripIds({ store }) {
    await store.dispatch(loadNextRecordPage());
    return selectListedRecords(store.getState()).map(({ trip }) => trip.id);
  }

  it('hides no other', async () => {
    expect(await listTripIds(await openCorrupted('record:'))).toEqual([olderTripId]);
  });

  it('hides no other when the device cannot read its row', async () => {
    const options = snapshotStorage(earlierApp.services);
    const { getItem } = options.keyValueStore;
    options.keyValueStore.getItem = (key) =>
      key === `record:${newerTripId}` ? Promise.reject(new Error('Row too big')) : getItem(key);
    expect(await listTripIds(await createTestApp(options))).toEqual([olderTripId]);
  });

  it('keeps its track and its files', async () => {
    const { services } = await openCorrupted('record:');
    expect(services.keyValueStore.entries.has(`track:${newerTripId}:0`)).toBe(true);
    expect(services.files.sourceUris.size).toBe(2);
  });
});

describe('beside an unreadable value', () => {
  it('new settings survive a relaunch', async () => {
    const app = await openCorrupted('settings');
    await app.store.dispatch(updateSettings({ volume: 0.5 }));
    expect(selectSettings((await relaunch(app)).store.getState()).volume).toBe(0.5);
  });

  it('new progress survives a relaunch', async () => {
    const app = await openCorrupted('progress:');
    await app.store.dispatch(endTrip());
    const { store } = await relaunch(app);
    expect(selectDistanceByRoute(store.getState())['7'].kmDriven).toBeCloseTo(0.92, 1);
  });

  it('a new trip survives a relaunch', async () => {
    const app = await openCorrupted('activeTrip:');
    await app.startTrip({ routeId: '42' });
    expect(selectTrip((await relaunch(app)).store.getState()).routeId).toBe('42');
  });

  it('a place saved after "clear all data" survives a relaunch', async () => {
    const app = await openCorrupted('savedPlace:');
    await app.store.dispatch(clearAllData());
    await app.store.dispatch(savePlace(PLACE));
    expect(selectSavedPlaces((await relaunch(app)).store.getState())).toHaveLength(1);
  });
});

describe('loading', () => {
  it('comes before the first write', async () => {
    const { store } = relaunchHeadless(earlierApp);
    await store.dispatch(updateSettings({ volume: 0.5 }));
    expect(selectSettings(store.getState())).toMatchObject({ theme: 'dark', volume: 0.5 });
  });

  it('allows no write after a failed read', async () => {
    const { store, services } = relaunchHeadless(earlierApp);
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValue(new Error('Busy'));
    await expect(store.dispatch(updateSettings({ volume: 0.5 }))).rejects.toThrow('Busy');
    expect(services.keyValueStore.writes).toEqual([]);
  });

  it('is tried again after a failed read', async () => {
    const { store, services } = relaunchHeadless(earlierApp);
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('Busy'));
    await expect(store.dispatch(resumeApp())).rejects.toThrow('Busy');
    expect(store.getState().app.status).toBe('failed');
    await store.dispatch(resumeApp());
    expect(store.getState().app.status).toBe('ready');
  });
});
