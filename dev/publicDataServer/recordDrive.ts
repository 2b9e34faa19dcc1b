import { setImmediate } from 'node:timers/promises';

import type { LocationFix } from '../../src/domain/radar/types';
import type { RouteId } from '../../src/domain/roads/types';
import { resumeApp } from '../../src/store/app/appThunks';
import { createAppStore } from '../../src/store/createAppStore';
import { processLocationBatch } from '../../src/store/trip/processLocationBatch';
import { endTrip, startTrip } from '../../src/store/trip/tripThunks';
import type { FakeStoreServices } from '../fakes/createFakeStoreServices';
import type { PublicDataServer } from './startServer';
import { createTestClient } from './testClient';

/** Launches the real store on the real client, drives one trip, and returns what `server` saw. */
export async function recordDrive(
  server: PublicDataServer,
  fakes: FakeStoreServices,
  routeId: RouteId,
  fixes: readonly LocationFix[],
) {
  const { cache, clock, roadNetwork } = fakes;
  const { placeSource, sunSource } = createTestClient(server, { cache, clock, roadNetwork });
  const pendingCalls: Promise<unknown>[] = [];
  function trackCall<Result>(call: Promise<Result>): Promise<Result> {
    pendingCalls.push(call);
    return call;
  }
  const store = createAppStore({
    ...fakes,
    placeSource: {
      ...placeSource,
      fetchArea: (...args) => trackCall(placeSource.fetchArea(...args)),
    },
    sunSource: { fetchSunTimes: (...args) => trackCall(sunSource.fetchSunTimes(...args)) },
  });

  server.requests = [];
  clock.setNow(fixes[0]?.at ?? clock.getNow());
  await store.dispatch(resumeApp());
  await store.dispatch(startTrip({ routeId, direction: 'forward', voiceOn: false }));
  for (const fix of fixes) {
    clock.setNow(fix.at);
    await store.dispatch(processLocationBatch([fix]));
    // A fix does not wait for its requests; here each one is answered before the next fix.
    await setImmediate();
    await Promise.all(pendingCalls.splice(0));
  }
  const { announcements } = store.getState().trip.log;
  await store.dispatch(endTrip());
  return { requests: server.requests, announcements };
}
