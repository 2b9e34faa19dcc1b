import { setImmediate } from 'node:timers/promises';

import { createTestApp } from '../../../dev/testing/createTestApp';
import {
  CARD_POSITION,
  createNorthboundFixes,
  createParkedFix,
  driveToCard,
  interceptWrites,
  PASSED_POSITION,
  PLACE,
  relaunch,
  snapshotStorage,
} from '../../../dev/testing/storeScenario';
import { offsetFromStart } from '../../../dev/testing/testRoads';
import { POINTS_PER_CHUNK } from '../../domain/trips/trackChunk';
import { selectDistanceByRoute } from '../progress/progressSelectors';
import { loadTrack } from '../records/recordThunks';
import { selectUnsavedRecord } from '../records/recordsSlice';
import { processLocationBatch } from './processLocationBatch';
import { selectCard } from './tripSlice';
import { endTrip } from './tripThunks';

const listSpokenTexts = (app) => app.services.speech.utterances.map(({ text }) => text);

async function finishTrip({ store }) {
  await store.dispatch(endTrip());
  const record = selectUnsavedRecord(store.getState());
  return {
    distanceKm: record.distanceKm,
    distanceByRoute: selectDistanceByRoute(store.getState()),
    track: await store.dispatch(loadTrack(record)),
    placeIds: record.announcements.map(({ placeId }) => placeId),
  };
}

describe('a trip killed after any write', () => {
  /** The window holds a card that is passed, the next card, and the sealing of a chunk at 30 km. */
  const WINDOW_START_KM = 29.5;
  const WINDOW_FIX_COUNT = 14;
  const places = [
    { ...PLACE, placeId: 'a', name: 'A', ...offsetFromStart(29.8, 0.3) },
    { ...PLACE, placeId: 'b', name: 'B', ...offsetFromStart(35, 0.3) },
  ];

  async function deliverFixes({ services }, fixes) {
    for (const fix of fixes) {
      services.clock.setNow(Math.max(services.clock.getNow(), fix.at));
      await services.location.emitBackgroundFixes([fix]);
    }
  }

  let expectedTrip;
  const runs = [];

  beforeAll(async () => {
    const app = await createTestApp({ places });
    await app.startTrip();
    await app.store.dispatch(processLocationBatch(createNorthboundFixes(app, 0, 25 * 12)));
    await app.drive(offsetFromStart(25), offsetFromStart(WINDOW_START_KM));
    app.services.lifecycle.setForeground(false);
    await setImmediate();

    const kills = [];
    const killNow = () =>
      kills.push({
        options: snapshotStorage(app.services),
        spokenTexts: listSpokenTexts(app),
        notifications: [...app.services.notifications.shown],
      });
    interceptWrites(app.services, async (write) => {
      // Both sides of a write, since speech and notifications happen between two writes.
      killNow();
      await write();
      killNow();
    });
    const windowStartAt = app.services.clock.getNow();
    const fixes = createNorthboundFixes(app, WINDOW_START_KM, WINDOW_FIX_COUNT);
    app.services.clock.setNow(windowStartAt);
    await deliverFixes(app, fixes);

    for (const { options, spokenTexts, notifications } of kills.splice(0)) {
      const nextApp = await createTestApp({ ...options, isForeground: false });
      // The system may deliver again the fixes that the killed process had received.
      await deliverFixes(nextApp, fixes);
      runs.push({
        spokenNames: [...spokenTexts, ...listSpokenTexts(nextApp)].map((text) => text[0]),
        notifiedNames: [...notifications, ...nextApp.services.notifications.shown].map(
          ({ title }) => title,
        ),
        trip: await finishTrip(nextApp),
      });
    }
    expectedTrip = await finishTrip(app);
  });

  it('is tried across two cards and a full chunk', () => {
    expect(expectedTrip.placeIds).toEqual(['a', 'b']);
    expect(expectedTrip.track.length).toBeGreaterThan(POINTS_PER_CHUNK);
    expect(runs.length).toBeGreaterThan(2 * WINDOW_FIX_COUNT);
  });

  it('speaks no place twice', () => {
    for (const { spokenNames } of runs) expect([['A'], ['A', 'B']]).toContainEqual(spokenNames);
  });

  it('notifies no place twice', () => {
    for (const { notifiedNames } of runs) expect([['A'], ['A', 'B']]).toContainEqual(notifiedNames);
  });

  it('ends with the km, the track and the announcements of an uninterrupted trip', () => {
    for (const { trip } of runs) expect(trip).toEqual(expectedTrip);
  });
});

describe('a relaunch', () => {
  it('restores the card', async () => {
    const app = await driveToCard();
    const { store } = await relaunch(app);
    expect(selectCard(store.getState())).toEqual(selectCard(app.store.getState()));
  });
});

describe('a radar state that no longer parses', () => {
  async function relaunchWithOtherRadar() {
    const app = await driveToCard();
    const { active } = app.store.getState().trip;
    const data = { ...active, radar: { position: 'another shape' } };
    const text = JSON.stringify({ version: 1, data });
    app.services.keyValueStore.entries.set(`activeTrip:${active.trip.id}`, text);
    return { active, app: await relaunch(app) };
  }

  it('keeps the trip, its track and its km', async () => {
    const { active, app } = await relaunchWithOtherRadar();
    const { trip, openTrackChunk, distanceByRoute } = active;
    expect(app.store.getState().trip.active).toMatchObject({
      trip,
      openTrackChunk,
      distanceByRoute,
    });
  });

  it('restarts the radar, which counts km again', async () => {
    const { app } = await relaunchWithOtherRadar();
    await app.drive(CARD_POSITION, offsetFromStart(3));
    expect(selectDistanceByRoute(app.store.getState())['7'].kmDriven).toBeCloseTo(2.83, 1);
  });

  it('does not announce a place again', async () => {
    const { app } = await relaunchWithOtherRadar();
    await app.drive(CARD_POSITION, PASSED_POSITION);
    expect(listSpokenTexts(app)).toEqual([]);
  });
});

describe('a failed checkpoint', () => {
  async function driveWithFailingWrites() {
    const app = await driveToCard();
    app.services.keyValueStore.failWritesFrom();
    await app.drive(CARD_POSITION, PASSED_POSITION);
    return app;
  }

  it('is reported', async () => {
    const { store } = await driveWithFailingWrites();
    expect(store.getState().trip.isCheckpointFailing).toBe(true);
  });

  it('is made good by the next fix, even a dropped one', async () => {
    const app = await driveWithFailingWrites();
    app.services.keyValueStore.clearFailure();
    const fix = { ...app.createFix(PASSED_POSITION), accuracyM: 500 };
    await app.store.dispatch(processLocationBatch([fix]));
    expect(await finishTrip(await relaunch(app))).toEqual(await finishTrip(app));
  });
});

describe('the cost of a fix', () => {
  async function park(app, fixCount) {
    for (let index = 0; index < fixCount; index += 1) {
      await app.store.dispatch(processLocationBatch([createParkedFix(app, CARD_POSITION)]));
    }
  }

  it('is one write and no read while driving', async () => {
    const app = await driveToCard();
    const { reads, writes } = app.services.keyValueStore;
    const [readCount, writeCount] = [reads.length, writes.length];
    await app.store.dispatch(processLocationBatch(createNorthboundFixes(app, 0.5, 1)));
    expect([reads.length - readCount, writes.length - writeCount]).toEqual([0, 1]);
  });

  it('is no write and no state change when the fix is dropped', async () => {
    const app = await driveToCard();
    const { writes } = app.services.keyValueStore;
    const [state, writeCount] = [app.store.getState(), writes.length];
    const fix = { ...app.createFix(CARD_POSITION), accuracyM: 500 };
    await app.store.dispatch(processLocationBatch([fix]));
    expect(writes).toHaveLength(writeCount);
    expect(app.store.getState()).toBe(state);
  });

  it('is one write a minute while parked', async () => {
    const app = await driveToCard();
    await park(app, 24);
    const { writes } = app.services.keyValueStore;
    const writeCount = writes.length;
    await park(app, 10 * 12);
    expect(writes.length - writeCount).toBe(10);
  });
});
