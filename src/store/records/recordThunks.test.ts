import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  driveToCard,
  interceptWrites,
  listStoredKeys,
  recordTrip,
  relaunch,
  snapshotStorage,
} from '../../../dev/testing/storeScenario';
import { selectDistanceByRoute } from '../progress/progressSelectors';
import { selectTrip } from '../trip/tripSlice';
import { endTrip } from '../trip/tripThunks';
import { deleteRecord, loadNextRecordPage, saveJournal } from './recordThunks';
import { selectListedRecords, selectRecord } from './recordsSlice';

const DRAFT = { title: 'Coast', notes: '', coverSourceUri: 'a.jpg', posterSourceUri: 'a.png' };

const listFileUris = (app) => [...app.services.files.sourceUris.values()];
const listTripIds = (app) => selectListedRecords(app.store.getState()).map(({ trip }) => trip.id);

async function createAppWithRecord() {
  const app = await createTestApp();
  return { ...app, tripId: await recordTrip(app, DRAFT) };
}

afterEach(() => jest.restoreAllMocks());

describe('with 25 records and an active trip', () => {
  let earlierApp;
  const newestFirstTripIds = [];

  beforeAll(async () => {
    earlierApp = await createTestApp();
    for (let index = 0; index < 25; index += 1) {
      newestFirstTripIds.unshift(await recordTrip(earlierApp, DRAFT));
    }
    await earlierApp.startTrip();
  });

  const listReads = (app, prefix) =>
    app.services.keyValueStore.reads.filter((key) => key.startsWith(prefix));

  it('a launch reads no track and only the newest record', async () => {
    const app = await relaunch(earlierApp);
    expect(listReads(app, 'track:')).toEqual([]);
    expect(listReads(app, 'record:')).toEqual([`record:${newestFirstTripIds[0]}`]);
  });

  it('the journal list reads no track', async () => {
    const app = await relaunch(earlierApp);
    await app.store.dispatch(loadNextRecordPage());
    expect(listReads(app, 'track:')).toEqual([]);
  });

  it('the journal list grows by pages, newest first', async () => {
    const app = await relaunch(earlierApp);
    await app.store.dispatch(loadNextRecordPage());
    expect(listTripIds(app)).toEqual(newestFirstTripIds.slice(0, 21));
    await app.store.dispatch(loadNextRecordPage());
    expect(listTripIds(app)).toEqual(newestFirstTripIds);
  });
});

describe('saveJournal', () => {
  it('keeps the files when only the text changes', async () => {
    const app = await createAppWithRecord();
    await app.store.dispatch(saveJournal(app.tripId, { title: 'Fog', notes: '' }));
    expect(listFileUris(app)).toEqual(['a.jpg', 'a.png']);
  });

  it('removes the cover that it replaces', async () => {
    const app = await createAppWithRecord();
    await app.store.dispatch(
      saveJournal(app.tripId, { title: '', notes: '', coverSourceUri: 'b.jpg' }),
    );
    expect(listFileUris(app)).toEqual(['a.png', 'b.jpg']);
  });

  it('does not restore a record whose deletion came first', async () => {
    const app = await createAppWithRecord();
    const deletion = app.store.dispatch(deleteRecord(app.tripId));
    await expect(app.store.dispatch(saveJournal(app.tripId, DRAFT))).rejects.toThrow(app.tripId);
    await deletion;
    expect(listStoredKeys(app, 'record:')).toEqual([]);
  });
});

describe('deleteRecord', () => {
  it('removes the record, its track and its files', async () => {
    const app = await createAppWithRecord();
    await app.store.dispatch(deleteRecord(app.tripId));
    expect(listStoredKeys(app).filter((key) => key.includes(app.tripId))).toEqual([]);
    expect(listFileUris(app)).toEqual([]);
  });

  it('keeps the route progress', async () => {
    const app = await createAppWithRecord();
    const distanceByRoute = selectDistanceByRoute(app.store.getState());
    await app.store.dispatch(deleteRecord(app.tripId));
    expect(selectDistanceByRoute((await relaunch(app)).store.getState())).toEqual(distanceByRoute);
  });

  it('frees space when the store is too full to finish End trip', async () => {
    const app = await createAppWithRecord();
    await app.startTrip();
    const { keyValueStore } = app.services;
    const { setItem } = keyValueStore;
    keyValueStore.setItem = (key, value) =>
      key.startsWith('record:') ? Promise.reject(new Error('Full')) : setItem(key, value);
    await expect(app.store.dispatch(endTrip())).rejects.toThrow('Full');
    await app.store.dispatch(deleteRecord(app.tripId));
    expect(listStoredKeys(app, 'record:')).toEqual([]);
  });
});

describe('a record whose ended trip could not be removed', () => {
  async function relaunchMidArchive() {
    jest.spyOn(console, 'warn').mockImplementation();
    const earlierApp = await driveToCard();
    const tripId = selectTrip(earlierApp.store.getState()).id;
    interceptWrites(earlierApp.services, (write) =>
      listStoredKeys(earlierApp, 'record:').length > 0
        ? Promise.reject(new Error('Kill'))
        : write(),
    );
    await expect(earlierApp.store.dispatch(endTrip())).rejects.toThrow('Kill');

    const options = snapshotStorage(earlierApp.services);
    options.keyValueStore.failWritesFrom();
    const app = await createTestApp(options);
    options.keyValueStore.clearFailure();
    return { ...app, tripId };
  }

  it('keeps an edit when the archive is finished', async () => {
    const app = await relaunchMidArchive();
    await app.store.dispatch(saveJournal(app.tripId, DRAFT));
    const { store } = await relaunch(app);
    expect(selectRecord(store.getState(), app.tripId).journal.title).toBe('Coast');
  });

  it('keeps an edit when the archive cannot read the record', async () => {
    const app = await relaunchMidArchive();
    await app.store.dispatch(saveJournal(app.tripId, DRAFT));
    const { keyValueStore } = app.services;
    const { getItem } = keyValueStore;
    keyValueStore.getItem = (key) =>
      key.startsWith('record:') ? Promise.reject(new Error('Busy')) : getItem(key);
    await expect(app.store.dispatch(endTrip())).rejects.toThrow('Busy');
    expect(keyValueStore.entries.get(`record:${app.tripId}`)).toContain('Coast');
  });

  it('stays deleted', async () => {
    const app = await relaunchMidArchive();
    await app.store.dispatch(deleteRecord(app.tripId));
    expect(listTripIds(await relaunch(app))).toEqual([]);
  });
});
