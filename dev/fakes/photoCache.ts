import type { PhotoCache } from '../../src/services/interfaces/dataSources';

interface FakePhotoCache extends PhotoCache {
  /** Every URL prefetched since the last `clear`, in order. */
  prefetchedUrls: string[];
}

export function createFakePhotoCache(): FakePhotoCache {
  const cache: FakePhotoCache = {
    prefetchedUrls: [],
    prefetch(photoUrls) {
      cache.prefetchedUrls.push(...photoUrls);
      return Promise.resolve();
    },
    clear() {
      cache.prefetchedUrls = [];
      return Promise.resolve();
    },
  };
  return cache;
}
