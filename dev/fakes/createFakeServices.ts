import type { Services } from '../../src/services/interfaces';
import { SvgMap } from '../map/SvgMap';
import { createFakeStoreServices, type FakeServiceOptions } from './createFakeStoreServices';
import { createFakeLinkingService } from './linking';
import { createFakePhotoLibrary } from './photoLibrary';
import { createFakePosterCapture } from './posterCapture';

export function createFakeServices(options: FakeServiceOptions) {
  return {
    ...createFakeStoreServices(options),
    linking: createFakeLinkingService(),
    photoLibrary: createFakePhotoLibrary(),
    posterCapture: createFakePosterCapture(),
    MapView: SvgMap,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
