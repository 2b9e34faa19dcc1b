import { Image } from 'expo-image';

import { photoCache } from './photoCache';

jest.mock('expo-image', () => ({
  Image: { prefetch: jest.fn(), clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

it('prefetches each photo to disk even when one fails', async () => {
  Image.prefetch.mockRejectedValueOnce(new Error('Offline'));
  await photoCache.prefetch(['https://example.org/1.jpg', 'https://example.org/2.jpg']);
  expect(Image.prefetch).toHaveBeenLastCalledWith('https://example.org/2.jpg', 'disk');
});

it('clears the disk and the memory cache', async () => {
  await photoCache.clear();
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});
