import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { PosterCapture } from '../interfaces/photos';
import { moveToTemporaryFiles } from './temporaryFiles';

/**
 * Both platforms rasterise a view at its laid-out size and then scale the bitmap. The PNG is sharp
 * only when the view is laid out at `sizePx / PixelRatio.get()` or larger.
 */
export const posterCapture: PosterCapture = {
  async capture(view, { width, height }) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const viewRef = { current: view };
    const location = await captureRef(viewRef, {
      format: 'png',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    // It returns a path on iOS and a URI on Android.
    return moveToTemporaryFiles(Platform.OS === 'ios' ? `file://${location}` : location);
  },
};
