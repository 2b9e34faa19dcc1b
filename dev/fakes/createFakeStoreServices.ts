import type { Language } from '../../src/domain/language';
import type { Place } from '../../src/domain/places/place';
import type { RoadNetwork } from '../../src/domain/roads/types';
import type { EpochMs } from '../../src/domain/time/koreanTime';
import type { StoreServices } from '../../src/services/interfaces';
import type { DeviceService } from '../../src/services/interfaces/device';
import type { PermissionState } from '../../src/services/interfaces/permissions';
import { createCacheStore } from '../../src/services/storage/cacheStore';
import { createFakeClock } from './clock';
import { createFakeConnectivity } from './connectivity';
import { createFakeDeviceService } from './device';
import { createFakeFileStore, type FakeFileStore } from './files';
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from './keyValueStore';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLocationService } from './location';
import { createFakeNotificationService } from './notifications';
import { createFakePermissionService } from './permissions';
import { createFakePhotoCache } from './photoCache';
import { createFakePlaceSource } from './placeSource';
import { createFakeSpeechService } from './speech';
import { createFakeSunSource } from './sunSource';

/** A Wednesday, hours before the fake sunset. */
const DEFAULT_NOW = Date.parse('2026-05-13T14:00:00+09:00');

export interface FakeServiceOptions {
  roadNetwork: RoadNetwork;
  now?: EpochMs;
  places?: readonly Place[];
  /** `HH:mm` in Korean time. */
  sunsetTime?: string;
  language?: Language;
  platform?: DeviceService['platform'];
  permissions?: Partial<PermissionState>;
  isForeground?: boolean;
  /** Pass the `keyValueStore` and `files` of earlier services to model a relaunch. */
  keyValueStore?: MemoryKeyValueStore;
  files?: FakeFileStore;
}

export function createFakeStoreServices(options: FakeServiceOptions) {
  const keyValueStore = options.keyValueStore ?? createMemoryKeyValueStore();
  return {
    roadNetwork: options.roadNetwork,
    clock: createFakeClock(options.now ?? DEFAULT_NOW),
    device: createFakeDeviceService(options.language, options.platform),
    lifecycle: createFakeLifecycle(options.isForeground),
    connectivity: createFakeConnectivity(),
    keyValueStore,
    cache: createCacheStore(keyValueStore),
    files: options.files ?? createFakeFileStore(),
    placeSource: createFakePlaceSource(options.places),
    sunSource: createFakeSunSource(options.sunsetTime),
    photoCache: createFakePhotoCache(),
    mapCache: { clear: () => Promise.resolve() },
    location: createFakeLocationService(),
    permissions: createFakePermissionService(options.permissions),
    speech: createFakeSpeechService(),
    notifications: createFakeNotificationService(),
  } satisfies StoreServices;
}

export type FakeStoreServices = ReturnType<typeof createFakeStoreServices>;
