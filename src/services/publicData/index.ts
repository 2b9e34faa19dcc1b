import type { RoadNetwork } from '../../domain/roads/types';
import type { PlaceSource, SunSource } from '../interfaces/dataSources';
import type { CacheStore } from '../interfaces/storage';
import { createGateway, type GatewayOptions } from './gateway';
import { createPlaceSource } from './placeSource';
import { createSunSource } from './sunSource';

export interface PublicDataOptions extends GatewayOptions {
  cache: CacheStore;
  roadNetwork: RoadNetwork;
}

/** The clients of Korea's public data portal, data.go.kr. */
export function createPublicDataSources(options: PublicDataOptions): {
  placeSource: PlaceSource;
  sunSource: SunSource;
} {
  const { cache, clock, roadNetwork } = options;
  const gateway = createGateway(options);
  return {
    placeSource: createPlaceSource({ gateway, cache, clock }, roadNetwork),
    sunSource: createSunSource(gateway),
  };
}
