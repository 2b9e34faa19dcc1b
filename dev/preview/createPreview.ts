import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LocationFix } from '../../src/domain/radar/types';
import type { RoadNetwork } from '../../src/domain/roads/types';
import type { Services } from '../../src/services/interfaces';
import type { KeyValueStore } from '../../src/services/interfaces/storage';
import { createCacheStore } from '../../src/services/storage/cacheStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { instrumentKeyValueStore } from '../fakes/instrumentKeyValueStore';
import { getPhotoUrl } from '../fixtures/photoUrls';
import { createFixturePlaces } from '../fixtures/places';
import { SUNSET_TIME } from '../fixtures/scenario';
import { createSimulator } from '../simulator/simulator';
import { createDataSources } from './dataSources';
import { createDeviceServices } from './deviceServices';
import { createPreviewStore, type PreviewState } from './previewStore';
import { createStoredFiles } from './storedFiles';

export type Preview = ReturnType<typeof createPreview>;

/** Connects the fakes to the simulated world, and keeps the app's data in AsyncStorage. */
export function createPreview(roadNetwork: RoadNetwork) {
  const store = createPreviewStore(AsyncStorage, roadNetwork.editionId);
  const files = createStoredFiles(AsyncStorage);
  const fakes = createFakeServices({
    roadNetwork,
    places: createFixturePlaces(getPhotoUrl),
    sunsetTime: SUNSET_TIME,
    files: files.fake,
  });
  fakes.photoLibrary.pickResult = getPhotoUrl('mountain');

  const simulator = createSimulator(roadNetwork, store, (fix) => deliverFix(fakes, fix));
  store.subscribe(() => applyState(fakes, store.getState()));

  // The entry registers the app synchronously, so the app's first reads wait for the restore.
  const restoration = Promise.all([store.restore(), files.restore()]);
  const keyValueStore = instrumentKeyValueStore(delayReads(AsyncStorage, restoration));
  const cache = createCacheStore(keyValueStore);
  const clock = { getNow: () => store.getState().now };

  const services: Services = {
    ...fakes,
    ...createDeviceServices(fakes, store, restoration),
    ...createDataSources(fakes, { cache, clock }),
    clock,
    keyValueStore,
    cache,
    files: files.service,
    location: {
      ...fakes.location,
      async startWatching(onFix) {
        await fakes.location.startWatching(onFix);
        void simulator.emitFix();
      },
    },
  };

  return { services, fakes: { ...fakes, keyValueStore }, store, simulator };
}

async function deliverFix({ lifecycle, location }: FakeServices, fix: LocationFix): Promise<void> {
  if (lifecycle.isForeground()) location.emitFix(fix);
  else if (location.isBackgroundRunning) await location.emitBackgroundFixes([fix]);
}

function applyState(fakes: FakeServices, { network, isForeground }: PreviewState): void {
  const mode = network === 'airplane' ? 'failing' : network;
  fakes.placeSource.mode = mode;
  fakes.sunSource.mode = mode;
  fakes.connectivity.setConnected(network !== 'airplane');
  fakes.lifecycle.setForeground(isForeground);
}

function delayReads(storage: KeyValueStore, delay: Promise<unknown>): KeyValueStore {
  return {
    ...storage,
    getItem: (key) => delay.then(() => storage.getItem(key)),
    getAllKeys: () => delay.then(() => storage.getAllKeys()),
  };
}
