import * as Speech from 'expo-speech';
import { AppState } from 'react-native';

import { createFakeStoreServices } from '../../../dev/fakes/createFakeStoreServices';
import { createPlace } from '../../../dev/fixtures/createPlace';
import { createTestApp, getRelaunchOptions } from '../../../dev/testing/createTestApp';
import { offsetFromStart, START, TEST_NETWORK } from '../../../dev/testing/testRoads';
import { createAppStore } from '../../store/createAppStore';
import { selectRecord } from '../../store/records/recordsSlice';
import { loadTrack } from '../../store/records/recordThunks';
import { endTrip } from '../../store/trip/tripThunks';
import { appLifecycle } from './lifecycle';
import { createLocationService } from './location';
import { notificationService } from './notifications';
import { createSpeechService } from './speech';
import { audioSystem } from './testDoubles/expoAudio';
import { locationSystem, toLocationObject } from './testDoubles/expoLocation';
import { expoNotifications } from './testDoubles/expoNotifications';
import { runTask } from './testDoubles/expoTaskManager';

jest.mock('expo-audio', () => jest.requireActual('./testDoubles/expoAudio').expoAudio);
jest.mock('expo-location', () => jest.requireActual('./testDoubles/expoLocation').expoLocation);
jest.mock(
  'expo-notifications',
  () => jest.requireActual('./testDoubles/expoNotifications').expoNotifications,
);
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('./testDoubles/expoTaskManager').expoTaskManager,
);
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(() => Promise.resolve()) }));

const PLACE = createPlace({ name: 'Chuam Beach', ...offsetFromStart(7.8) });
const STORED_DISTANCE_KM = 0.5;
/** 60 km/h with a fix every 5 s. */
const KM_PER_FIX = 1 / 12;

/** A first process starts a trip and drives until the place is just over 7 minutes ahead. */
async function storeTrip() {
  const app = await createTestApp({ places: [PLACE], language: 'en' });
  await app.startTrip();
  await app.drive(START, offsetFromStart(STORED_DISTANCE_KM));
  await createLocationService().startBackgroundUpdates({ title: 'Trip', body: 'In progress' });
  return app;
}

/** A second process, which the system starts with no UI, has only what the first one stored. */
function launchHeadless(previousServices) {
  AppState.currentState = 'background';
  const services = createFakeStoreServices({
    roadNetwork: TEST_NETWORK,
    language: 'en',
    ...getRelaunchOptions(previousServices),
  });
  createAppStore({
    ...services,
    lifecycle: appLifecycle,
    location: createLocationService(),
    notifications: notificationService,
    speech: createSpeechService(),
  });

  let distanceKm = STORED_DISTANCE_KM;
  function createLocation() {
    distanceKm += KM_PER_FIX;
    const at = services.clock.getNow() + 5000;
    services.clock.setNow(at);
    return toLocationObject({ ...offsetFromStart(distanceKm), at, speedMps: 16.7, accuracyM: 8 });
  }
  const deliverBatch = (fixCount) =>
    runTask(locationSystem.task.name, {
      locations: Array.from({ length: fixCount }, createLocation),
    });
  return { services, deliverBatch };
}

async function readStoredState(services) {
  const { store } = await createTestApp(getRelaunchOptions(services));
  return store.getState();
}

async function readStoredTrack(services) {
  const { store } = await createTestApp(getRelaunchOptions(services));
  const tripId = store.getState().trip.active.trip.id;
  await store.dispatch(endTrip());
  return store.dispatch(loadTrack(selectRecord(store.getState(), tripId)));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.clearAllMocks();
  audioSystem.reset();
  locationSystem.reset();
  Speech.speak.mockImplementation((_text, { onDone }) => setImmediate(onDone));
});

afterEach(() => jest.clearAllTimers());

describe('the background task on a fresh store with no UI', () => {
  it('turns a batch into one utterance, finished within the job', async () => {
    const { deliverBatch } = launchHeadless((await storeTrip()).services);
    await deliverBatch(12);
    expect(Speech.speak.mock.calls).toEqual([
      [expect.stringMatching(/^Chuam Beach.* 6 minutes/), expect.anything()],
    ]);
    expect(audioSystem.isOtherAudioDucked()).toBe(false);
  });

  it('turns a batch into one notification', async () => {
    const { deliverBatch } = launchHeadless((await storeTrip()).services);
    await deliverBatch(12);
    expect(expoNotifications.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ content: { title: 'Chuam Beach', data: { placeId: PLACE.placeId } } }],
    ]);
  });

  it('persists every fix of a batch in the track', async () => {
    const { services, deliverBatch } = launchHeadless((await storeTrip()).services);
    const batchStartedAt = services.clock.getNow();

    await deliverBatch(12);

    const track = await readStoredTrack(services);
    expect(track.filter((point) => point.at > batchStartedAt)).toHaveLength(12);
  });

  it('alerts once for eighty fixes during one card', async () => {
    const { services, deliverBatch } = launchHeadless((await storeTrip()).services);
    await deliverBatch(4);

    for (let index = 0; index < 80; index += 1) await deliverBatch(1);

    expect((await readStoredState(services)).trip.active.radar.card).not.toBeNull();
    expect(Speech.speak).toHaveBeenCalledTimes(1);
    expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('still notifies when the speech engine fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    Speech.speak.mockImplementation((_text, { onError }) => onError(new Error()));
    const { deliverBatch } = launchHeadless((await storeTrip()).services);
    await deliverBatch(12);
    expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('stops itself when the trip has ended', async () => {
    const app = await storeTrip();
    await app.store.dispatch(endTrip());
    await launchHeadless(app.services).deliverBatch(12);
    expect(locationSystem.task).toBeNull();
    expect(Speech.speak).not.toHaveBeenCalled();
  });
});
