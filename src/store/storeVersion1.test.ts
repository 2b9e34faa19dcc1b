import { createFakeFileStore } from '../../dev/fakes/files';
import { createMemoryKeyValueStore } from '../../dev/fakes/keyValueStore';
import fixture from '../../dev/fixtures/storeVersion1.json';
import { createTestApp } from '../../dev/testing/createTestApp';
import { offsetFromStart } from '../../dev/testing/testRoads';
import { getDistanceM } from '../domain/geo/distance';
import { getRouteCoverage } from '../domain/progress/coverage';
import { selectDistanceByRoute } from './progress/progressSelectors';
import { loadCoveredCellIds } from './progress/progressThunks';
import { loadNextRecordPage, loadTrack } from './records/recordThunks';
import { selectListedRecords, selectUnsavedRecord } from './records/recordsSlice';
import { selectSavedPlaces } from './savedPlaces/savedPlacesSlice';
import { selectSettings } from './settings/settingsSlice';
import { selectTrip } from './trip/tripSlice';
import { endTrip } from './trip/tripThunks';

// The fixture is what phones hold. Never regenerate it: migrate it, as docs/storage.md describes.

/** The active trip is 31 km north of START on route 7, with the card of this market showing. */
const CARD_PLACE = fixture.values[findKey('activeTrip:')].data.radar.card.place;

function findKey(prefix) {
  return Object.keys(fixture.values).find((key) => key.startsWith(prefix));
}

async function openFixture() {
  const entries = Object.entries(fixture.values).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  const files = createFakeFileStore();
  for (const fileName of fixture.fileNames) await files.importFile(`file:///${fileName}`, fileName);
  const app = await createTestApp({
    keyValueStore: createMemoryKeyValueStore({ entries }),
    files,
    now: fixture.capturedAt,
    places: [CARD_PLACE],
  });
  await app.store.dispatch(loadNextRecordPage());
  return { ...app, state: app.store.getState() };
}

describe('the version 1 store', () => {
  it('has no unreadable value', async () => {
    const { store, state } = await openFixture();
    await store.dispatch(loadCoveredCellIds());
    for (const record of selectListedRecords(state)) await store.dispatch(loadTrack(record));
    expect(store.getState().app).toMatchObject({ status: 'ready', hasUnreadableData: false });
  });

  it('opens the settings', async () => {
    expect(selectSettings((await openFixture()).state)).toMatchObject({
      isOnboarded: true,
      theme: 'dark',
      language: 'ko',
      volume: 0.6,
      categories: ['market', 'attraction'],
    });
  });

  it('opens the saved place', async () => {
    const savedPlaces = selectSavedPlaces((await openFixture()).state);
    expect(savedPlaces).toMatchObject([{ place: { name: 'Chuam Beach' } }]);
  });

  it('opens the unsaved record and the saved one', async () => {
    expect(selectListedRecords((await openFixture()).state)).toMatchObject([
      { trip: { state: 'ended' }, routeIds: ['42'], journal: null },
      {
        trip: { state: 'saved' },
        routeIds: ['7'],
        visits: [{ place: { name: 'Chuam Beach' } }],
        journal: { title: '동해안 드라이브', notes: '바다를 보며 달렸다 🌊' },
      },
    ]);
  });

  it('keeps the cover and the poster', async () => {
    const { services, state } = await openFixture();
    const { journal } = selectListedRecords(state)[1];
    expect(await services.files.listFileNames()).toEqual([journal.coverUri, journal.posterUri]);
  });

  it("decodes a record's track", async () => {
    const { store, state } = await openFixture();
    const track = await store.dispatch(loadTrack(selectListedRecords(state)[0]));
    expect(track).toHaveLength(36);
    expect(getDistanceM(track.at(-1), offsetFromStart(8, -13))).toBeLessThan(1);
  });

  it('opens the km of each route', async () => {
    expect(selectDistanceByRoute((await openFixture()).state)).toMatchObject({
      7: { kmDriven: expect.closeTo(32.83, 1) },
      42: { kmDriven: expect.closeTo(2.92, 1) },
    });
  });

  it.each([
    ['7', 31 / 140],
    ['42', 3 / 40],
  ])('opens the coverage of route %s', async (routeId, expectedShare) => {
    const { store, services } = await openFixture();
    const cellIds = (await store.dispatch(loadCoveredCellIds())).get(routeId);
    const { share } = getRouteCoverage(services.roadNetwork, routeId, cellIds);
    expect(Math.abs(share - expectedShare)).toBeLessThan(0.01);
  });

  it('resumes the active trip without announcing its card again', async () => {
    const app = await openFixture();
    await app.drive(offsetFromStart(31), offsetFromStart(32));
    expect(selectTrip(app.store.getState())).toMatchObject({ state: 'active', voiceOn: true });
    expect(app.services.speech.utterances).toEqual([]);
  });

  it('ends the active trip with its whole track and log', async () => {
    const { store } = await openFixture();
    await store.dispatch(endTrip());
    const record = selectUnsavedRecord(store.getState());
    expect(await store.dispatch(loadTrack(record))).toHaveLength(31 * 12);
    expect(record).toMatchObject({
      announcements: [{ outcome: 'going' }, { placeId: 'market-1', reason: { kind: 'marketDay' } }],
      visits: [{ place: { name: 'Chuam Beach' } }],
    });
  });
});
