import { setImmediate } from 'node:timers/promises';

import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  CARD_POSITION,
  createDeferred,
  createNorthboundFixes,
  createParkedFix,
  driveToCard,
  PLACE,
  relaunch,
  relaunchHeadless,
} from '../../../dev/testing/storeScenario';
import { START } from '../../../dev/testing/testRoads';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/koreanTime';
import { selectTrip } from '../trip/tripSlice';
import { endTrip } from '../trip/tripThunks';

async function setForeground(app, isForeground) {
  app.services.lifecycle.setForeground(isForeground);
  await setImmediate();
}

async function startApp(options) {
  const app = await createTestApp(options);
  await app.startTrip();
  return app;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('location updates', () => {
  it('are off with no trip', async () => {
    const { services } = await createTestApp();
    expect(services.location).toMatchObject({ isWatching: false, isBackgroundRunning: false });
  });

  it('start with a trip', async () => {
    const { services } = await startApp();
    expect(services.location).toMatchObject({ isWatching: true, isBackgroundRunning: true });
  });

  it('run in the foreground only without "always"', async () => {
    const { services } = await startApp({ permissions: { backgroundLocation: 'denied' } });
    expect(services.location).toMatchObject({ isWatching: true, isBackgroundRunning: false });
  });

  it('come from the task alone in the background', async () => {
    const app = await startApp();
    await setForeground(app, false);
    expect(app.services.location).toMatchObject({ isWatching: false, isBackgroundRunning: true });
  });

  it.each([
    ['denied', 'granted', true],
    ['granted', 'denied', false],
  ])('follow "always" from %s to %s in the system settings', async (before, after, expected) => {
    const app = await startApp({ permissions: { backgroundLocation: before } });
    await setForeground(app, false);
    app.services.permissions.state.backgroundLocation = after;
    await setForeground(app, true);
    expect(app.services.location.isBackgroundRunning).toBe(expected);
  });

  it('stop on End trip', async () => {
    const { store, services } = await startApp();
    await store.dispatch(endTrip());
    expect(services.location).toMatchObject({ isWatching: false, isBackgroundRunning: false });
  });

  it('restart on a relaunch', async () => {
    const { services } = await relaunch(await startApp());
    expect(services.location).toMatchObject({ isWatching: true, isBackgroundRunning: true });
  });

  it('keep the watcher when the task cannot start', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services, startTrip } = await createTestApp();
    jest.spyOn(services.location, 'startBackgroundUpdates').mockRejectedValue(new Error('Refused'));
    await startTrip();
    expect(services.location.isWatching).toBe(true);
  });
});

describe('a batch after End trip', () => {
  async function deliverLateBatch() {
    const app = await driveToCard();
    await app.store.dispatch(endTrip());
    const fixes = createNorthboundFixes(app, 0.5, 5);
    const { services } = relaunchHeadless(app);
    await services.location.startBackgroundUpdates({ title: '', body: '' });
    await services.location.emitBackgroundFixes(fixes);
    return services;
  }

  it('writes nothing', async () => {
    expect((await deliverLateBatch()).keyValueStore.writes).toEqual([]);
  });

  it('stops the task', async () => {
    expect((await deliverLateBatch()).location.isBackgroundRunning).toBe(false);
  });
});

describe('a forgotten trip', () => {
  async function parkFor(app, durationMs) {
    const { clock, location } = app.services;
    clock.setNow(clock.getNow() + durationMs);
    await location.emitBackgroundFixes([createParkedFix(app, CARD_POSITION)]);
  }

  async function parkInBackground(durationMs) {
    const app = await driveToCard();
    await setForeground(app, false);
    await parkFor(app, durationMs);
    return app;
  }

  it('keeps the task for 6 hours', async () => {
    const { services } = await parkInBackground(6 * HOUR_MS - MINUTE_MS);
    expect(services.location.isBackgroundRunning).toBe(true);
  });

  it('stops the task after 6 hours, and stays active', async () => {
    const { services, store } = await parkInBackground(6 * HOUR_MS);
    expect(services.location.isBackgroundRunning).toBe(false);
    expect(selectTrip(store.getState()).state).toBe('active');
  });

  it('leaves no notification', async () => {
    const { services } = await parkInBackground(6 * HOUR_MS);
    expect(services.notifications.current).toBeNull();
  });

  it('resumes for 6 more hours when the app is opened', async () => {
    const app = await parkInBackground(6 * HOUR_MS);
    await setForeground(app, true);
    await setForeground(app, false);
    await parkFor(app, 5 * HOUR_MS);
    expect(app.services.location.isBackgroundRunning).toBe(true);
  });

  it('is not one whose app has been on screen all along', async () => {
    const app = await driveToCard();
    await parkFor(app, 7 * HOUR_MS);
    await setForeground(app, false);
    expect(app.services.location.isBackgroundRunning).toBe(true);
  });
});

describe('fixes', () => {
  async function getTrackAfter(deliverFixes) {
    const app = await startApp();
    await deliverFixes(app.services.location, createNorthboundFixes(app, 0, 12));
    await setImmediate();
    const { openTrackChunk, distanceByRoute } = app.store.getState().trip.active;
    return { openTrackChunk, distanceByRoute };
  }

  const deliverInOrder = (location, fixes) => location.emitBackgroundFixes(fixes);

  it('count once when the watcher and the task both deliver them', async () => {
    const track = await getTrackAfter((location, fixes) =>
      Promise.all(
        fixes.map((fix, index) => {
          location.emitFix(fix);
          return location.emitBackgroundFixes(fixes.slice(0, index + 2));
        }),
      ),
    );
    expect(track.openTrackChunk.pointCount).toBe(12);
    expect(track).toEqual(await getTrackAfter(deliverInOrder));
  });

  it('are processed oldest first within a batch', async () => {
    const track = await getTrackAfter((location, fixes) =>
      location.emitBackgroundFixes(fixes.reverse()),
    );
    expect(track).toEqual(await getTrackAfter(deliverInOrder));
  });

  it('from the watcher raise no unhandled rejection', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const app = await startApp();
    jest.spyOn(app.services.cache, 'read').mockRejectedValue(new Error('Injected failure'));
    app.services.location.emitFix(app.createFix(START));
    await setImmediate();
    expect(warn).toHaveBeenCalledWith('processLocationBatch failed', expect.any(Error));
  });
});

describe('the background job', () => {
  const hang = () => new Promise(() => undefined);

  function startJob(app, fixes) {
    const onEnd = jest.fn();
    void app.services.location.emitBackgroundFixes(fixes).then(onEnd);
    return onEnd;
  }

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

  it.each([
    ['speech', 'speak'],
    ['placeSource', 'fetchArea'],
    ['photoCache', 'prefetch'],
    ['keyValueStore', 'setItem'],
  ])('ends within 13 seconds when %s.%s hangs', async (serviceName, methodName) => {
    const app = await startApp({ places: [PLACE] });
    const method = jest.spyOn(app.services[serviceName], methodName).mockImplementation(hang);
    const onFirstEnd = startJob(app, createNorthboundFixes(app, 0, 3));
    await jest.advanceTimersByTimeAsync(0);
    const onSecondEnd = startJob(app, createNorthboundFixes(app, 0.25, 3));
    await jest.advanceTimersByTimeAsync(13_000);
    expect(method).toHaveBeenCalled();
    expect(onFirstEnd).toHaveBeenCalled();
    expect(onSecondEnd).toHaveBeenCalled();
  });

  it('lasts until an area request has answered', async () => {
    const app = await startApp();
    const answer = createDeferred();
    app.services.placeSource.fetchArea = () => answer.promise;
    const onEnd = startJob(app, createNorthboundFixes(app, 0, 3));
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onEnd).not.toHaveBeenCalled();
    answer.resolve([]);
    await jest.advanceTimersByTimeAsync(0);
    expect(onEnd).toHaveBeenCalled();
  });

  it('is not prolonged by a download that was given up', async () => {
    const app = await startApp();
    jest.spyOn(app.services.photoCache, 'prefetch').mockImplementationOnce(hang);
    startJob(app, createNorthboundFixes(app, 0, 3));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    const onEnd = startJob(app, createNorthboundFixes(app, 0.25, 1));
    await jest.advanceTimersByTimeAsync(0);
    expect(onEnd).toHaveBeenCalled();
  });
});
