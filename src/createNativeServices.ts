import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearData as clearMapboxData } from '@rnmapbox/maps';

import roadNetworkData from '../assets/generated/roadNetwork.json';
import { MapboxMap } from './components/mapbox/MapboxMap';
import { createRoadNetwork } from './domain/roads/roadNetwork';
import type { Services } from './services/interfaces';
import { systemClock } from './services/native/clock';
import { connectivity } from './services/native/connectivity';
import { createDeviceService } from './services/native/device';
import { createFileStore } from './services/native/files';
import { appLifecycle } from './services/native/lifecycle';
import { linkingService } from './services/native/linking';
import { createLocationService } from './services/native/location';
import { notificationService } from './services/native/notifications';
import { createPermissionService } from './services/native/permissions';
import { photoCache } from './services/native/photoCache';
import { photoLibrary } from './services/native/photoLibrary';
import { posterCapture } from './services/native/posterCapture';
import { createSpeechService } from './services/native/speech';
import { createPublicDataSources } from './services/publicData';
import { createCacheStore } from './services/storage/cacheStore';

/** Also runs when a background task launches the app, so nothing here needs a screen. */
export function createNativeServices(): Services {
  const roadNetwork = createRoadNetwork(roadNetworkData);
  const device = createDeviceService();
  const cache = createCacheStore(AsyncStorage);
  const { placeSource, sunSource } = createPublicDataSources({
    serviceKey: process.env.EXPO_PUBLIC_DATA_GO_KR_KEY,
    platform: device.platform,
    clock: systemClock,
    cache,
    roadNetwork,
  });

  return {
    roadNetwork,
    clock: systemClock,
    device,
    lifecycle: appLifecycle,
    connectivity,
    keyValueStore: AsyncStorage,
    cache,
    files: createFileStore(),
    placeSource,
    sunSource,
    photoCache,
    mapCache: { clear: clearMapboxData },
    location: createLocationService(),
    permissions: createPermissionService(),
    speech: createSpeechService(),
    notifications: notificationService,
    linking: linkingService,
    photoLibrary,
    posterCapture,
    MapView: MapboxMap,
  };
}
