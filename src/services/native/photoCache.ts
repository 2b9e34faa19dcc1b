import { Image } from 'expo-image';

import type { PhotoCache } from '../interfaces/dataSources';

export const photoCache: PhotoCache = {
  async prefetch(photoUrls) {
    // One call for each URL, because a call settles at its first failure. The disk cache is
    // enough, and keeps decoded photos of a whole area out of memory.
    await Promise.allSettled(photoUrls.map((photoUrl) => Image.prefetch(photoUrl, 'disk')));
  },

  async clear() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
