import { createLocationService } from './location';
import { locationSystem, toLocationObject } from './testDoubles/expoLocation';
import { runTask } from './testDoubles/expoTaskManager';

jest.mock('expo-location', () => jest.requireActual('./testDoubles/expoLocation').expoLocation);
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('./testDoubles/expoTaskManager').expoTaskManager,
);

const NOTICE = { title: 'Trip in progress', body: 'Looking ahead' };
const FIX = { lat: 37.5, lng: 129.1, at: 1_000_000, speedMps: 0, accuracyM: 5 };

const createFixAfter = (elapsedS) => ({ ...FIX, at: FIX.at + elapsedS * 1000 });
const reportToWatchers = (fix) =>
  locationSystem.watchers.forEach((watcher) => watcher(toLocationObject(fix)));
const reportToTask = (fixes) =>
  runTask(locationSystem.task.name, { locations: fixes.map(toLocationObject) });

async function startInBackground(handler) {
  const location = createLocationService();
  location.setBackgroundHandler(handler);
  await location.startBackgroundUpdates(NOTICE);
  return location;
}

beforeEach(() => locationSystem.reset());

describe('the watcher', () => {
  it('delivers a location as a fix with a whole timestamp', async () => {
    const onFix = jest.fn();
    await createLocationService().startWatching(onFix);
    reportToWatchers({ ...FIX, at: FIX.at + 0.25 });
    expect(onFix.mock.calls).toEqual([[FIX]]);
  });

  it('reports a negative speed as unknown', async () => {
    const onFix = jest.fn();
    await createLocationService().startWatching(onFix);
    reportToWatchers({ ...FIX, speedMps: -1 });
    expect(onFix).toHaveBeenCalledWith({ ...FIX, speedMps: null });
  });

  it('replaces a watcher that is still starting', async () => {
    const location = createLocationService();
    const onFix = jest.fn();
    await Promise.all([location.startWatching(jest.fn()), location.startWatching(onFix)]);
    reportToWatchers(FIX);
    expect(locationSystem.watchers.size).toBe(1);
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('stops a watcher that is still starting', async () => {
    const location = createLocationService();
    const start = location.startWatching(jest.fn());
    location.stopWatching();
    await start;
    expect(locationSystem.watchers.size).toBe(0);
  });

  it('delivers the first fix of a new watcher at once', async () => {
    const location = createLocationService();
    await location.startWatching(jest.fn());
    reportToWatchers(FIX);
    const onFix = jest.fn();
    await location.startWatching(onFix);
    reportToWatchers(createFixAfter(1));
    expect(onFix).toHaveBeenCalledTimes(1);
  });
});

describe('the background task', () => {
  it('runs in a foreground service and never pauses automatically', async () => {
    await startInBackground(jest.fn());
    expect(locationSystem.task.options).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: NOTICE.title, notificationBody: NOTICE.body },
    });
  });

  it('hands the thinned batch to the handler', async () => {
    const handler = jest.fn();
    await startInBackground(handler);
    await reportToTask([0, 1, 2, 3, 4, 5].map(createFixAfter));
    expect(handler.mock.calls).toEqual([[[FIX, createFixAfter(5)]]]);
  });

  it('skips a fix that the watcher has delivered', async () => {
    const handler = jest.fn();
    const location = await startInBackground(handler);
    await location.startWatching(jest.fn());
    reportToWatchers(FIX);
    await reportToTask([FIX]);
    expect(handler).not.toHaveBeenCalled();
  });

  it('lasts until the handler settles', async () => {
    let isHandled = false;
    await startInBackground(async () => {
      await new Promise(setImmediate);
      isHandled = true;
    });
    await reportToTask([FIX]);
    expect(isHandled).toBe(true);
  });

  it('logs a task error and handles the next batch', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const handler = jest.fn();
    await startInBackground(handler);

    await runTask(locationSystem.task.name, null, { code: 0, message: 'location unknown' });
    await reportToTask([FIX]);

    expect(warn).toHaveBeenCalledWith('Location task error 0: location unknown');
    expect(handler.mock.calls).toEqual([[[FIX]]]);
  });

  it('stops updates that an earlier process started', async () => {
    await startInBackground(jest.fn());
    await createLocationService().stopBackgroundUpdates();
    expect(locationSystem.task).toBeNull();
  });

  it('resolves when asked to stop updates that are not running', async () => {
    await expect(createLocationService().stopBackgroundUpdates()).resolves.toBeUndefined();
  });
});
