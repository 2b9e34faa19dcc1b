import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '../interfaces/photos';
import { moveToTemporaryFiles } from './temporaryFiles';

const MAX_COVER_EDGE_PX = 2048;
const COVER_JPEG_QUALITY = 0.85;
/** From Android 11, an app adds to the media store without a permission. */
const ANDROID_SCOPED_STORAGE_API_LEVEL = 30;

/** Encoding again also converts HEIC and drops the EXIF data, with the photo's location. */
async function encodeCover({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_COVER_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_COVER_EDGE_PX } : { height: MAX_COVER_EDGE_PX });
  }
  const image = await context.renderAsync();
  const cover = await image.saveAsync({ format: SaveFormat.JPEG, compress: COVER_JPEG_QUALITY });
  image.release();
  context.release();
  return cover.uri;
}

async function requestWriteAccess(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const isWriteOnly = true;
  return (await MediaLibrary.requestPermissionsAsync(isWriteOnly)).granted;
}

export const photoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const { assets } = await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] });
    const asset = assets?.[0];
    if (!asset) return null;
    try {
      return await moveToTemporaryFiles(await encodeCover(asset));
    } finally {
      // The picker's copy in the cache directory has the full size and the EXIF data.
      new File(asset.uri).delete();
    }
  },

  async savePhoto(uri) {
    if (!(await requestWriteAccess())) return 'denied';
    await MediaLibrary.Asset.create(uri);
    return 'saved';
  },
};
