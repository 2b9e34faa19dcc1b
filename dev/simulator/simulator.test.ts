import { createMemoryKeyValueStore } from '../fakes/keyValueStore';
import { START_TIME } from '../fixtures/scenario';
import { createPreviewStore } from '../preview/previewStore';
import { TEST_NETWORK } from '../testing/testRoads';
import { createSimulator } from './simulator';

const TRIP = { id: 'trip-1', routeId: '7', direction: 'forward' };

async function launchSimulator(storage = createMemoryKeyValueStore(), editionId = 'edition-1') {
  const fixes = [];
  const store = createPreviewStore(storage, editionId);
  const simulator = createSimulator(TEST_NETWORK, store, async (fix) => void fixes.push(fix));
  await store.restore();
  return { fixes, storage, store, simulator };
}

async function driveOneSecond() {
  const launch = await launchSimulator();
  launch.simulator.followTrip(TRIP);
  await jest.advanceTimersByTimeAsync(1000);
  return launch;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('emits a fix for every 5 simulated seconds once a trip starts', async () => {
  const { fixes } = await driveOneSecond();
  await jest.advanceTimersByTimeAsync(2000);
  expect(fixes.map(({ at }) => at - START_TIME)).toEqual([5000, 10_000, 15_000]);
});

it('stops the clock when the trip ends', async () => {
  const { simulator, store } = await driveOneSecond();
  simulator.followTrip(null);
  await jest.advanceTimersByTimeAsync(5000);
  expect(store.getState().now).toBe(START_TIME + 5000);
});

it('emits no fix without a GPS signal', async () => {
  const { fixes, store } = await driveOneSecond();
  store.update({ hasGpsSignal: false });
  await jest.advanceTimersByTimeAsync(5000);
  expect(fixes).toHaveLength(1);
});

it('resumes the car and the clock after a reload', async () => {
  const first = await driveOneSecond();
  const second = await launchSimulator(first.storage);
  second.simulator.followTrip(TRIP);
  expect(second.store.getState()).toEqual(first.store.getState());
});

it('discards the stored lane when the road network has changed', async () => {
  const { storage } = await driveOneSecond();
  const { store } = await launchSimulator(storage, 'edition-2');
  expect(store.getState().car.lane).toBeNull();
});
