import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import { createFileStore } from './files';
import { photoLibrary } from './photoLibrary';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const POSTER_URI = 'file:///cache/poster.png';

function createCacheFile(fileName) {
  const file = new File(Paths.cache, fileName);
  file.write(fileName);
  return file.uri;
}

function choosePhoto(width, height) {
  const assets = [{ uri: createCacheFile('photo.heic'), width, height }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  const image = {
    saveAsync: async ({ format }) => ({ uri: createCacheFile(`cover.${format}`) }),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

const setSystemVersion = (version) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => jest.resetAllMocks());

describe('pickPhoto', () => {
  afterEach(() => createFileStore().removeTemporaryFiles());

  it('resolves to a JPEG copy of the chosen photo', async () => {
    choosePhoto(800, 600);
    expect(await new File(await photoLibrary.pickPhoto()).text()).toBe('cover.jpeg');
  });

  it('leaves no file once the temporary files are removed', async () => {
    choosePhoto(800, 600);
    await photoLibrary.pickPhoto();
    await createFileStore().removeTemporaryFiles();
    expect(Paths.cache.list()).toEqual([]);
  });

  it.each([
    [4032, 3024, { width: 2048 }],
    [3024, 4032, { height: 2048 }],
  ])('limits the longer edge of a %i by %i photo', async (width, height, expectedSize) => {
    const context = choosePhoto(width, height);
    await photoLibrary.pickPhoto();
    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not enlarge a small photo', async () => {
    const context = choosePhoto(800, 600);
    await photoLibrary.pickPhoto();
    expect(context.resize).not.toHaveBeenCalled();
  });

  it('resolves to null when the user cancels', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photoLibrary.pickPhoto()).toBeNull();
  });
});

describe('savePhoto on iOS and up to Android 10', () => {
  beforeEach(() => {
    setSystemVersion(Platform.select({ ios: '18.0', android: 29 }));
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });
  });

  it('saves with write-only permission', async () => {
    expect(await photoLibrary.savePhoto(POSTER_URI)).toBe('saved');
    expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(MediaLibrary.Asset.create).toHaveBeenCalledWith(POSTER_URI);
  });

  it('writes nothing when the permission is denied', async () => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await photoLibrary.savePhoto(POSTER_URI)).toBe('denied');
    expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
  });

  it('rejects when the write fails', async () => {
    MediaLibrary.Asset.create.mockRejectedValue(new Error('Disk full'));
    await expect(photoLibrary.savePhoto(POSTER_URI)).rejects.toThrow('Disk full');
  });
});

if (Platform.OS === 'android') {
  it('saves without a prompt from Android 11', async () => {
    setSystemVersion(30);
    expect(await photoLibrary.savePhoto(POSTER_URI)).toBe('saved');
    expect(MediaLibrary.requestPermissionsAsync).not.toHaveBeenCalled();
  });
}
