import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { posterCapture } from './posterCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {};
const SIZE_PX = { width: 2160, height: 2700 };

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue(
    Platform.select({ ios: '/cache/poster.png', android: 'file:///cache/poster.png' }),
  );
});

it("asks for a PNG in the platform's unit of size", async () => {
  await posterCapture.capture(VIEW, SIZE_PX);
  const expectedSize = Platform.select({ ios: { width: 720, height: 900 }, android: SIZE_PX });
  expect(captureRef).toHaveBeenLastCalledWith(
    { current: VIEW },
    { format: 'png', ...expectedSize },
  );
});

it('resolves to a file URI', async () => {
  expect(await posterCapture.capture(VIEW, SIZE_PX)).toBe('file:///cache/poster.png');
});
