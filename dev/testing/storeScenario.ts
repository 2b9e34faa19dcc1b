import type { Coordinate } from '../../src/domain/geo/types';
import type { LocationFix } from '../../src/domain/radar/types';
import { createAppStore } from '../../src/store/createAppStore';
import { saveJournal, type JournalDraft } from '../../src/store/records/recordThunks';
import { goToCardPlace } from '../../src/store/trip/cardThunks';
import { endTrip } from '../../src/store/trip/tripThunks';
import { createFakeStoreServices, type FakeStoreServices } from '../fakes/createFakeStoreServices';
import { createFakeFileStore } from '../fakes/files';
import { createMemoryKeyValueStore } from '../fakes/keyValueStore';
import { createPlace } from '../fixtures/createPlace';
import { createTestApp, getRelaunchOptions, type TestAppOptions } from './createTestApp';
import { offsetFromStart, START, TEST_NETWORK } from './testRoads';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** On the right of route 7, 5.5 km north of START. */
export const PLACE = createPlace(offsetFromStart(5.5, 0.3));

/** Where `driveToCard` stops. */
export const CARD_POSITION = offsetFromStart(0.5);

/** Beyond PLACE. */
export const PASSED_POSITION = offsetFromStart(6);

/** Starts a trip, and drives until the card of PLACE has appeared with an ETA of 5 minutes. */
export async function driveToCard(
  options: TestAppOptions = {},
  prepare?: (app: TestApp) => unknown,
): Promise<TestApp> {
  const app = await createTestApp({ places: [PLACE], ...options });
  await app.startTrip();
  await prepare?.(app);
  await app.drive(START, CARD_POSITION);
  return app;
}

/** Drives 2 km with a visit to PLACE, ends the trip, saves any `draft`, and returns the trip's id. */
export async function recordTrip(app: TestApp, draft?: JournalDraft): Promise<string> {
  await app.startTrip();
  const tripId = app.store.getState().trip.active?.trip.id ?? '';
  await app.drive(START, offsetFromStart(2));
  await app.store.dispatch(goToCardPlace(PLACE.placeId));
  await app.store.dispatch(endTrip());
  if (draft) await app.store.dispatch(saveJournal(tripId, draft));
  return tripId;
}

/** Advances the clock, and returns `count` fixes at 60 km/h that follow `fromKm` north of START. */
export function createNorthboundFixes(app: TestApp, fromKm: number, count: number): LocationFix[] {
  const fixesPerKm = 12;
  return Array.from({ length: count }, (_, index) =>
    app.createFix(offsetFromStart(fromKm + (index + 1) / fixesPerKm)),
  );
}

export function createParkedFix(app: TestApp, coordinate: Coordinate): LocationFix {
  return { ...app.createFix(coordinate), speedMps: 0 };
}

/** The options that launch the app on a copy of what `services` has stored at this moment. */
export function snapshotStorage(services: FakeStoreServices): TestAppOptions {
  const files = createFakeFileStore();
  files.sourceUris = new Map(services.files.sourceUris);
  const keyValueStore = createMemoryKeyValueStore({ entries: services.keyValueStore.entries });
  return { ...getRelaunchOptions(services), keyValueStore, files };
}

/** Launches the app again, as after a kill. */
export function relaunch({ services }: { services: FakeStoreServices }): Promise<TestApp> {
  return createTestApp(snapshotStorage(services));
}

/** Launches the app again as the system does for a task: in the background, with nothing loaded. */
export function relaunchHeadless(app: { services: FakeStoreServices }) {
  const services = createFakeStoreServices({
    ...snapshotStorage(app.services),
    roadNetwork: TEST_NETWORK,
    isForeground: false,
  });
  return { services, store: createAppStore(services) };
}

/** Passes each later write to the key-value store and to the files through `runWrite`. */
export function interceptWrites(
  { keyValueStore, files }: FakeStoreServices,
  runWrite: (write: () => Promise<void>) => Promise<void>,
): void {
  const original = { ...keyValueStore, ...files };
  keyValueStore.setItem = (key, value) => runWrite(() => original.setItem(key, value));
  keyValueStore.multiRemove = (keys) => runWrite(() => original.multiRemove(keys));
  files.importFile = (uri, fileName) => runWrite(() => original.importFile(uri, fileName));
  files.removeFile = (fileName) => runWrite(() => original.removeFile(fileName));
}

export function listStoredKeys(
  { services }: { services: FakeStoreServices },
  prefix = '',
): string[] {
  return [...services.keyValueStore.entries.keys()].filter((key) => key.startsWith(prefix)).sort();
}

/** A promise with its `resolve`, for a service that answers when the test says so. */
export function createDeferred<Value = void>() {
  let resolve: (value: Value) => void = () => undefined;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
