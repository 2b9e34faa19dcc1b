import type { StoreServices } from '../../src/services/interfaces';
import { createPublicDataSources } from '../../src/services/publicData';
import type { FakeServices } from '../fakes/createFakeServices';
import { sendReply } from '../fakes/networkMode';
import { createBaseUrls } from '../publicDataServer/baseUrls';

/**
 * Returns the fixtures' sources or, with EXPO_PUBLIC_DATA_BASE_URL set, the real client against
 * that loopback server. The simulated network mode applies to both.
 */
export function createDataSources(
  fakes: FakeServices,
  { cache, clock }: Pick<StoreServices, 'cache' | 'clock'>,
): Pick<StoreServices, 'placeSource' | 'sunSource'> {
  const baseUrl = process.env.EXPO_PUBLIC_DATA_BASE_URL;
  if (!baseUrl) return { placeSource: fakes.placeSource, sunSource: fakes.sunSource };

  const { placeSource, sunSource } = createPublicDataSources({
    serviceKey: 'preview',
    baseUrls: createBaseUrls(baseUrl),
    platform: fakes.device.platform,
    roadNetwork: fakes.roadNetwork,
    cache,
    clock,
  });
  return {
    placeSource: {
      ...placeSource,
      fetchArea: (gridKey, freshAfter) =>
        sendReply(fakes.placeSource.mode, () => placeSource.fetchArea(gridKey, freshAfter)),
    },
    sunSource: {
      fetchSunTimes: (date, gridKey) =>
        sendReply(fakes.sunSource.mode, () => sunSource.fetchSunTimes(date, gridKey)),
    },
  };
}
