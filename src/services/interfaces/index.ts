import type { ComponentType } from 'react';

import type { RoadNetwork } from '../../domain/roads/types';
import type { NotificationService, SpeechService } from './announcements';
import type { PhotoCache, PlaceSource, SunSource } from './dataSources';
import type { AppLifecycle, Clock, Connectivity, DeviceService, LinkingService } from './device';
import type { LocationService } from './location';
import type { MapCache, MapViewProps } from './map';
import type { PermissionService } from './permissions';
import type { PhotoLibrary, PosterCapture } from './photos';
import type { CacheStore, FileStore, KeyValueStore } from './storage';

/** What the store needs. None of it requires a mounted screen. */
export interface StoreServices {
  roadNetwork: RoadNetwork;
  clock: Clock;
  device: DeviceService;
  lifecycle: AppLifecycle;
  /** Airplane mode is reported even while every cached area is fresh and no request fails. */
  connectivity: Connectivity;
  keyValueStore: KeyValueStore;
  cache: CacheStore;
  files: FileStore;
  placeSource: PlaceSource;
  sunSource: SunSource;
  photoCache: PhotoCache;
  mapCache: MapCache;
  location: LocationService;
  permissions: PermissionService;
  speech: SpeechService;
  notifications: NotificationService;
}

/** Everything that an entry point hands to `startApp`. */
export interface Services extends StoreServices {
  linking: LinkingService;
  photoLibrary: PhotoLibrary;
  posterCapture: PosterCapture;
  MapView: ComponentType<MapViewProps>;
}
