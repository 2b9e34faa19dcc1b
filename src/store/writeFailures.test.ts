import { createTestApp } from '../../dev/testing/createTestApp';
import {
  interceptWrites,
  listStoredKeys,
  PLACE,
  recordTrip,
  relaunch,
  snapshotStorage,
} from '../../dev/testing/storeScenario';
import { offsetFromStart, START } from '../../dev/testing/testRoads';
import { clearAllData } from './app/appThunks';
import { selectDistanceByRoute } from './progress/progressSelectors';
import { loadCoveredCellIds } from './progress/progressThunks';
import { deleteRecord, loadNextRecordPage, loadTrack, saveJournal } from './records/recordThunks';
import { selectListedRecords } from './records/recordsSlice';
import { savePlace } from './savedPlaces/savedPlaceThunks';
import { endTrip } from './trip/tripThunks';

const DRAFT = { title: 'Coast', notes: '', coverSourceUri: 'a.jpg', posterSourceUri: 'a.png' };
const EDIT = { title: 'Fog', notes: '안개', coverSourceUri: 'b.jpg', posterSourceUri: 'b.png' };

/** A saved record, an unsaved one, and an active trip on two routes. */
async function createScenario() {
  const app = await createTestApp({ places: [PLACE] });
  const savedTripId = await recordTrip(app, DRAFT);
  const unsavedTripId = await recordTrip(app);
  await app.store.dispatch(savePlace(PLACE));
  await app.startTrip();
  await app.drive(START, offsetFromStart(-4));
  await app.drive(offsetFromStart(-4), offsetFromStart(-4, -2));
  return { app, savedTripId, unsavedTripId };
}

/** What a launch finds. Files appear as their source URIs, because their names are random. */
async function readUserData(app) {
  const { store, services } = await relaunch(app);
  await store.dispatch(loadNextRecordPage());
  const state = store.getState();
  const records = selectListedRecords(state).map(async ({ journal, ...record }) => ({
    ...record,
    title: journal?.title,
    fileUris: [journal?.coverUri, journal?.posterUri].filter(Boolean).map(services.files.getUri),
    track: await store.dispatch(loadTrack(record)),
  }));
  return {
    trips: { active: state.trip.active, records: await Promise.all(records) },
    distanceByRoute: selectDistanceByRoute(state),
    coveredCellIds: await store.dispatch(loadCoveredCellIds()),
    savedPlaceIds: state.savedPlaces.ids,
    fileUris: [...services.files.sourceUris.values()].sort(),
    keys: listStoredKeys({ services }).filter((key) => !key.startsWith('cache:')),
    hasUnreadableData: state.app.hasUnreadableData,
  };
}

/** The active trip's chunks are left out: each is written again when it is next sealed. */
function omitActiveChunkKeys(data) {
  const isActiveChunk = (key) => key.includes(`:${data.trips.active?.trip.id}:`);
  return { ...data, keys: data.keys.filter((key) => !isActiveChunk(key)) };
}

const IS_FAILING_BY_MODE = {
  once: (writeNumber, firstFailure) => writeNumber === firstFailure,
  'from then on': (writeNumber, firstFailure) => writeNumber >= firstFailure,
};

const CREATE_THUNK_BY_ACTION = {
  end: () => endTrip(),
  save: ({ unsavedTripId }) => saveJournal(unsavedTripId, EDIT),
  edit: ({ savedTripId }) => saveJournal(savedTripId, EDIT),
  'cover removal': ({ savedTripId }) =>
    saveJournal(savedTripId, { title: '', notes: '', coverSourceUri: null }),
  delete: ({ savedTripId }) => deleteRecord(savedTripId),
  clear: () => clearAllData(),
};

let scenario;

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  scenario = await createScenario();
});

afterAll(() => jest.restoreAllMocks());

async function runAction(action, isFailing = () => false) {
  const app = await createTestApp(snapshotStorage(scenario.app.services));
  // The fake UUIDs restart at each launch, and would repeat the scenario's file names.
  let uuidCount = 0;
  app.services.device.createUuid = () => `relaunch-${(uuidCount += 1)}`;
  let writeCount = 0;
  let isInjecting = true;
  interceptWrites(app.services, (write) => {
    writeCount += 1;
    return isInjecting && isFailing(writeCount) ? Promise.reject(new Error('Injected')) : write();
  });
  const dispatchAction = () => app.store.dispatch(CREATE_THUNK_BY_ACTION[action](scenario));
  const [{ status }] = await Promise.allSettled([dispatchAction()]);
  isInjecting = false;
  const run = { status, writeCount, data: omitActiveChunkKeys(await readUserData(app)) };
  await dispatchAction();
  return { ...run, dataAfterRetry: await readUserData(app) };
}

describe.each(Object.keys(IS_FAILING_BY_MODE))('a write that fails %s', (mode) => {
  async function runWithEachFailure(action) {
    const { writeCount, data: dataAfter } = await runAction(action);
    const runs = [];
    for (let firstFailure = 1; firstFailure <= writeCount; firstFailure += 1) {
      runs.push(
        await runAction(action, (number) => IS_FAILING_BY_MODE[mode](number, firstFailure)),
      );
    }
    return { dataBefore: await readUserData(scenario.app), dataAfter, runs };
  }

  describe.each(Object.keys(CREATE_THUNK_BY_ACTION))('during %s', (action) => {
    let outcome;

    beforeAll(async () => {
      outcome = await runWithEachFailure(action);
    });

    it('rejects unless the action is complete', () => {
      const { dataBefore, dataAfter, runs } = outcome;
      expect(dataAfter).not.toEqual(dataBefore);
      expect(runs.length).toBeGreaterThan(1);
      for (const { data } of runs.filter(({ status }) => status === 'fulfilled')) {
        expect(data).toEqual(dataAfter);
      }
    });

    it('is completed by a retry', () => {
      for (const run of outcome.runs) expect(run.dataAfterRetry).toEqual(outcome.dataAfter);
    });

    if (action !== 'clear') {
      it('reopens exactly as before the action, or as after it', () => {
        const { dataBefore, dataAfter, runs } = outcome;
        for (const { data } of runs) expect([dataBefore, dataAfter]).toContainEqual(data);
      });
    } else {
      it('reopens with each trip whole or gone', () => {
        const { active, records } = outcome.dataBefore.trips;
        for (const { data } of outcome.runs) {
          expect([active, null]).toContainEqual(data.trips.active);
          expect(records).toEqual(expect.arrayContaining(data.trips.records));
        }
      });

      it('reopens with no track or file of a trip that is gone', () => {
        for (const { data } of outcome.runs) {
          const { records } = data.trips;
          expect(data.keys.filter((key) => key.startsWith('track:'))).toHaveLength(records.length);
          expect(data.fileUris).toEqual(records.flatMap(({ fileUris }) => fileUris));
        }
      });
    }
  });
});
