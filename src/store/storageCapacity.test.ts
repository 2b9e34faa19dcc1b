import { ANDROID_STORAGE_LIMITS, createMemoryKeyValueStore } from '../../dev/fakes/keyValueStore';
import { createTestApp } from '../../dev/testing/createTestApp';
import {
  createNorthboundFixes,
  listStoredKeys,
  PLACE,
  recordTrip,
  relaunch,
} from '../../dev/testing/storeScenario';
import { offsetFromStart } from '../../dev/testing/testRoads';
import { selectPlace } from './places/placeSelectors';
import { loadRecord, loadTrack, saveJournal } from './records/recordThunks';
import { selectRecord } from './records/recordsSlice';
import { savePlace } from './savedPlaces/savedPlaceThunks';
import { goToCardPlace } from './trip/cardThunks';
import { processLocationBatch } from './trip/processLocationBatch';
import { selectTrip } from './trip/tripSlice';
import { endTrip } from './trip/tripThunks';

const FIXES_PER_MINUTE = 12;
const DRAFT = { title: '동해안 7번 국도', notes: '바다를 보며 달렸다. '.repeat(20) };

describe("a 12-hour trip and 500 more, within Android's default limits", () => {
  const keyValueStore = createMemoryKeyValueStore({ limits: ANDROID_STORAGE_LIMITS });
  const checkpointLengthsByHour = [];
  let app;
  let longTripId;

  /** Drives 60 km north in an even hour and back in an odd one, with a batch each minute. */
  async function driveHour(hour) {
    const firstWriteIndex = keyValueStore.writes.length;
    for (let minute = 0; minute < 60; minute += 1) {
      const fixes = Array.from({ length: FIXES_PER_MINUTE }, (_, index) => {
        const drivenKm = minute + (index + 1) / FIXES_PER_MINUTE;
        return app.createFix(offsetFromStart(hour % 2 === 0 ? drivenKm : 60 - drivenKm));
      });
      await app.services.location.emitBackgroundFixes(fixes);
    }
    const writes = keyValueStore.writes.slice(firstWriteIndex);
    const checkpoints = writes.filter(({ key }) => key?.startsWith('activeTrip:'));
    checkpointLengthsByHour.push(Math.max(...checkpoints.map(({ valueLength }) => valueLength)));
  }

  async function recordShortTrip() {
    await app.startTrip();
    const tripId = selectTrip(app.store.getState()).id;
    await app.store.dispatch(processLocationBatch(createNorthboundFixes(app, 0, 24)));
    await app.store.dispatch(goToCardPlace(PLACE.placeId));
    await app.store.dispatch(endTrip());
    await app.store.dispatch(saveJournal(tripId, DRAFT));
  }

  beforeAll(async () => {
    app = await createTestApp({ keyValueStore, places: [PLACE] });
    await app.startTrip();
    longTripId = selectTrip(app.store.getState()).id;
    for (let hour = 0; hour < 12; hour += 1) await driveHour(hour);
    await app.store.dispatch(endTrip());
    for (let index = 0; index < 500; index += 1) await recordShortTrip();
  });

  it('are all stored', async () => {
    expect((await relaunch(app)).store.getState().records.tripIds).toHaveLength(501);
  });

  it('keep every point of the long trip', async () => {
    const { store } = await relaunch(app);
    await store.dispatch(loadRecord(longTripId));
    const track = await store.dispatch(loadTrack(selectRecord(store.getState(), longTripId)));
    expect(track).toHaveLength(12 * 60 * FIXES_PER_MINUTE);
  });

  it('write a checkpoint that does not grow with the hours driven', () => {
    expect(Math.max(...checkpointLengthsByHour)).toBeLessThan(1.1 * checkpointLengthsByHour[0]);
  });
});

describe('a full store', () => {
  /** Saves a second place once the limit leaves no free byte. */
  async function overfillStore() {
    const limits = { ...ANDROID_STORAGE_LIMITS };
    const keyValueStore = createMemoryKeyValueStore({ limits });
    const app = await createTestApp({ keyValueStore, places: [PLACE] });
    await recordTrip(app);
    limits.maxTotalBytes = Buffer.byteLength([...keyValueStore.entries].flat().join(''));
    await app.store.dispatch(savePlace({ ...PLACE, placeId: 'saved' }));
    return app;
  }

  it('evicts the cache to store what the user saves', async () => {
    const app = await overfillStore();
    expect(listStoredKeys(app, 'cache:')).toEqual([]);
    expect(listStoredKeys(app, 'savedPlace:')).toEqual(['savedPlace:saved']);
  });

  it.each([
    ['saved', 'saved'],
    ['visited', PLACE.placeId],
  ])('still opens a %s place after the eviction', async (_name, placeId) => {
    const { store } = await relaunch(await overfillStore());
    expect(selectPlace(store.getState(), placeId)).toEqual({ ...PLACE, placeId });
  });
});
