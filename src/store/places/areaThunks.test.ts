import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  CARD_POSITION,
  createDeferred,
  driveToCard,
  PLACE,
  relaunch,
} from '../../../dev/testing/storeScenario';
import { offsetFromStart, START } from '../../../dev/testing/testRoads';
import { getGridCenter, getGridKey } from '../../domain/geo/grid';
import { calculateSunTimes } from '../../domain/sun/calculateSunTimes';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../domain/time/koreanTime';
import { positionReceived } from '../location/locationSlice';
import { selectSettings } from '../settings/settingsSlice';
import { selectCard } from '../trip/tripSlice';
import { fetchStaleAreas, refreshAreas } from './areaThunks';
import { selectAreaPlaces, selectDataStatus, selectSunset } from './placeSelectors';

/** The cell of both START and PLACE. */
const GRID_KEY = getGridKey(START);

const openApp = () => createTestApp({ places: [PLACE] });
const getPlaces = (app) => selectAreaPlaces(app.store.getState(), GRID_KEY);
const getStatus = (app) => selectDataStatus(app.store.getState());
const countRequests = (app) =>
  app.services.placeSource.requests.filter(({ gridKey }) => gridKey === GRID_KEY).length;

function moveClock({ services: { clock } }, offsetMs) {
  clock.setNow(clock.getNow() + offsetMs);
}

async function advanceTime(app, durationMs) {
  moveClock(app, durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Asks for the areas as a fix does, without waiting for the network. */
async function requestAreas(app, gridKeys = [GRID_KEY]) {
  void app.store.dispatch(fetchStaleAreas(gridKeys));
  await advanceTime(app, 0);
}

const driveWithSource = (mode) =>
  driveToCard({}, ({ services }) => (services.placeSource.mode = mode));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

describe('the area cache', () => {
  async function relaunchAfter(offsetMs, mode = 'online') {
    const earlierApp = await openApp();
    await requestAreas(earlierApp);
    moveClock(earlierApp, offsetMs);
    const app = await relaunch(earlierApp);
    app.services.placeSource.mode = mode;
    await requestAreas(app);
    return app;
  }

  it('serves an area for 24 hours with no request', async () => {
    const app = await relaunchAfter(DAY_MS - 1);
    expect(getPlaces(app)).toEqual([PLACE]);
    expect(countRequests(app)).toBe(0);
  });

  it('requests an area again after 24 hours', async () => {
    expect(countRequests(await relaunchAfter(DAY_MS))).toBe(1);
  });

  it('requests an area again when the clock was set back', async () => {
    expect(countRequests(await relaunchAfter(-30 * DAY_MS))).toBe(1);
  });

  it.each(['failing', 'hanging'])('announces from an expired area while %s', async (mode) => {
    const app = await relaunchAfter(2 * DAY_MS, mode);
    await app.startTrip();
    await app.drive(START, CARD_POSITION);
    await advanceTime(app, 8 * SECOND_MS);
    expect(selectCard(app.store.getState()).place).toEqual(PLACE);
    expect(getStatus(app)).toBe('offline');
  });

  it('treats an empty area as an answer', async () => {
    const app = await driveToCard({ places: [] });
    expect(getStatus(app)).toBe('online');
    expect(countRequests(app)).toBe(1);
  });

  it('prefetches the photos of the whole area', async () => {
    const farPlace = {
      ...PLACE,
      ...offsetFromStart(1, 4),
      photoUrl: 'https://example.org/far.jpg',
    };
    const app = await createTestApp({ places: [PLACE, farPlace, { ...PLACE, photoUrl: '' }] });
    await requestAreas(app);
    expect(app.services.photoCache.prefetchedUrls).toEqual([PLACE.photoUrl, farPlace.photoUrl]);
  });
});

describe('a slow area', () => {
  async function driveWithSlowSource() {
    const answer = createDeferred();
    const app = await driveToCard({}, ({ services }) => {
      services.placeSource.fetchArea = (gridKey) =>
        gridKey === GRID_KEY ? answer.promise : Promise.resolve([]);
    });
    return { app, answer };
  }

  it('times out after 8 seconds', async () => {
    const app = await driveWithSource('hanging');
    await advanceTime(app, 8 * SECOND_MS - 1);
    expect(getStatus(app)).toBe('online');
    await advanceTime(app, 1);
    expect(getStatus(app)).toBe('noData');
  });

  it('is not requested again while it is loading', async () => {
    expect(countRequests(await driveWithSource('hanging'))).toBe(1);
  });

  it('is not requested again on a reconnect while it is loading', async () => {
    const app = await driveWithSource('hanging');
    app.services.connectivity.setConnected(false);
    app.services.connectivity.setConnected(true);
    await requestAreas(app);
    expect(countRequests(app)).toBe(1);
  });

  it('is used when it answers late', async () => {
    const { app, answer } = await driveWithSlowSource();
    await advanceTime(app, 90 * SECOND_MS);
    answer.resolve([PLACE]);
    await advanceTime(app, 0);
    expect(getPlaces(app)).toEqual([PLACE]);
    expect(getStatus(app)).toBe('online');
  });

  it('is cached when it answers late', async () => {
    const { app, answer } = await driveWithSlowSource();
    await advanceTime(app, 90 * SECOND_MS);
    answer.resolve([PLACE]);
    await advanceTime(app, 0);
    const nextApp = await relaunch(app);
    await requestAreas(nextApp);
    expect(countRequests(nextApp)).toBe(0);
  });

  it('stays online when the retry times out after the late answer', async () => {
    const { app, answer } = await driveWithSlowSource();
    await advanceTime(app, 8 * SECOND_MS);
    await advanceTime(app, 15 * SECOND_MS);
    app.services.placeSource.fetchArea = () => new Promise(() => undefined);
    await requestAreas(app);
    answer.resolve([PLACE]);
    await advanceTime(app, 8 * SECOND_MS);
    expect(getStatus(app)).toBe('online');
  });
});

describe('a failed area', () => {
  it('is retried after a delay that doubles from 15 seconds to 5 minutes', async () => {
    const app = await openApp();
    app.services.placeSource.mode = 'failing';
    const requestSeconds = [];
    for (let seconds = 0; seconds <= 1100; seconds += 5) {
      await requestAreas(app);
      if (countRequests(app) > requestSeconds.length) requestSeconds.push(seconds);
      moveClock(app, 5 * SECOND_MS);
    }
    expect(requestSeconds).toEqual([0, 15, 45, 105, 225, 465, 765, 1065]);
  });

  it('is retried at once when the clock was set back', async () => {
    const app = await openApp();
    app.services.placeSource.mode = 'failing';
    await requestAreas(app);
    moveClock(app, -HOUR_MS);
    await requestAreas(app);
    expect(countRequests(app)).toBe(2);
  });

  it.each(['failing', 'hanging'])('recovers from %s with no restart', async (mode) => {
    const app = await driveWithSource(mode);
    await advanceTime(app, 8 * SECOND_MS);
    app.services.placeSource.mode = 'online';
    await app.drive(CARD_POSITION, offsetFromStart(1.5));
    expect(getStatus(app)).toBe('online');
    expect(selectCard(app.store.getState()).place).toEqual(PLACE);
  });

  it('recovers on a reconnect, before the backoff ends', async () => {
    const app = await driveWithSource('failing');
    app.services.connectivity.setConnected(false);
    app.services.placeSource.mode = 'online';
    app.services.connectivity.setConnected(true);
    await advanceTime(app, 0);
    expect(getStatus(app)).toBe('online');
  });
});

describe('with no connection', () => {
  it('a fresh area is reported as offline', async () => {
    const app = await driveToCard();
    app.services.connectivity.setConnected(false);
    expect(getStatus(app)).toBe('offline');
  });

  it('no request is made', async () => {
    const app = await driveToCard({}, ({ services }) => services.connectivity.setConnected(false));
    expect(app.services.placeSource.requests).toEqual([]);
  });
});

describe('the sunset', () => {
  const getSunset = (app) => selectSunset(app.store.getState(), START, app.services.clock.getNow());

  it("is the provider's, requested once a day", async () => {
    const app = await openApp();
    for (const offsetMs of [0, 2 * HOUR_MS, DAY_MS]) {
      moveClock(app, offsetMs);
      await requestAreas(app);
    }
    expect(app.services.sunSource.requests).toHaveLength(2);
    expect(getSunset(app)).toBe(Date.parse('2026-05-14T19:30+09:00'));
  });

  it.each(['failing', 'hanging'])('is calculated while the provider is %s', async (mode) => {
    const app = await openApp();
    app.services.sunSource.mode = mode;
    await requestAreas(app);
    await advanceTime(app, 8 * SECOND_MS);
    expect(getSunset(app)).toBe(calculateSunTimes('2026-05-13', getGridCenter(GRID_KEY)).sunset);
  });

  it('is requested again an hour after a failure', async () => {
    const app = await openApp();
    app.services.sunSource.mode = 'failing';
    for (const offsetMs of [0, HOUR_MS - 1, 1]) {
      moveClock(app, offsetMs);
      await requestAreas(app);
    }
    expect(app.services.sunSource.requests).toHaveLength(2);
  });
});

describe('areas in memory', () => {
  const FAR_GRID_KEYS = Array.from({ length: 60 }, (_, index) => `${300 + index}:1270`);

  async function requestFarAreas(app, usedGridKeys = []) {
    for (const gridKey of FAR_GRID_KEYS) await requestAreas(app, [...usedGridKeys, gridKey]);
  }

  it('are at most 48', async () => {
    const app = await openApp();
    await requestFarAreas(app);
    expect(Object.keys(app.store.getState().places.areas)).toEqual(FAR_GRID_KEYS.slice(-48));
  });

  it('keep the oldest area while each request uses it', async () => {
    const app = await openApp();
    await requestAreas(app);
    const places = getPlaces(app);
    await requestFarAreas(app, [GRID_KEY]);
    expect(getPlaces(app)).toBe(places);
  });

  it("keep the radar's areas while a screen asks for others", async () => {
    const app = await driveToCard();
    await requestFarAreas(app);
    expect(getPlaces(app)).toEqual([PLACE]);
  });

  it('return from the cache after an eviction, with no request', async () => {
    const app = await openApp();
    await requestAreas(app);
    await requestFarAreas(app);
    await requestAreas(app);
    expect(getPlaces(app)).toEqual([PLACE]);
    expect(countRequests(app)).toBe(1);
  });
});

describe('refreshAreas', () => {
  it('requests a fresh area again, bypassing the stored lists', async () => {
    const { store, services } = await driveToCard();
    expect(await store.dispatch(refreshAreas())).toBe('done');
    const freshAfter = services.clock.getNow();
    expect(services.placeSource.requests).toContainEqual({ gridKey: GRID_KEY, freshAfter });
  });

  it('records the time of the refresh', async () => {
    const app = await openApp();
    app.store.dispatch(positionReceived(START));
    await app.store.dispatch(refreshAreas());
    await advanceTime(app, 0);
    expect(selectSettings(app.store.getState()).lastRefresh).toBe(app.services.clock.getNow());
  });

  it('reports a failure and keeps the cached places', async () => {
    const app = await driveToCard();
    app.services.placeSource.mode = 'failing';
    expect(await app.store.dispatch(refreshAreas())).toBe('failed');
    expect(getPlaces(app)).toEqual([PLACE]);
  });

  it('reports that there is no location', async () => {
    const { store } = await openApp();
    expect(await store.dispatch(refreshAreas())).toBe('noLocation');
  });
});
