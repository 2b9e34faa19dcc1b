import { File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createFileStore } from './files';
import { posterCapture } from './posterCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {};
const SIZE_PX = { width: 2160, height: 2700 };

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const output = new File(Paths.cache, 'poster.png');
  output.write('poster');
  captureRef.mockResolvedValue(
    Platform.select({ ios: output.uri.replace('file://', ''), android: output.uri }),
  );
});

afterEach(() => createFileStore().removeTemporaryFiles());

it("asks for a PNG in the platform's unit of size", async () => {
  await posterCapture.capture(VIEW, SIZE_PX);
  const expectedSize = Platform.select({ ios: { width: 720, height: 900 }, android: SIZE_PX });
  expect(captureRef).toHaveBeenLastCalledWith(
    { current: VIEW },
    { format: 'png', ...expectedSize },
  );
});

it('resolves to the file URI of the PNG', async () => {
  expect(await new File(await posterCapture.capture(VIEW, SIZE_PX)).text()).toBe('poster');
});

it('leaves no file once the temporary files are removed', async () => {
  await posterCapture.capture(VIEW, SIZE_PX);
  await createFileStore().removeTemporaryFiles();
  expect(Paths.cache.list()).toEqual([]);
});
