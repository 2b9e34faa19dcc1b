import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { z } from 'zod';

import type { KeyValueStore } from '../../src/services/interfaces/storage';
import { createFakeFileStore } from '../fakes/files';

const STORAGE_KEY = 'preview:files';
const STORED_IMAGE_WIDTH_PX = 720;

const entriesSchema = z.array(z.tuple([z.string(), z.string()]));

/** A full-size poster would take a quarter of the 5 MB that a browser gives to AsyncStorage. */
async function compressDataUri(dataUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(dataUri).resize({ width: STORED_IMAGE_WIDTH_PX });
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.8,
    base64: true,
  });
  if (!base64) throw new Error('saveAsync returned no base64 data');
  return `data:image/jpeg;base64,${base64}`;
}

/** The fake file store, kept across reloads. */
export function createStoredFiles(storage: KeyValueStore) {
  const files = createFakeFileStore();
  const saveEntries = () => storage.setItem(STORAGE_KEY, JSON.stringify([...files.sourceUris]));

  return {
    fake: files,
    async restore(): Promise<void> {
      const text = await storage.getItem(STORAGE_KEY);
      files.sourceUris = new Map(entriesSchema.parse(JSON.parse(text ?? '[]')));
    },
    service: {
      ...files,
      async importFile(sourceUri: string, fileName: string) {
        const uri = sourceUri.startsWith('data:') ? await compressDataUri(sourceUri) : sourceUri;
        await files.importFile(uri, fileName);
        await saveEntries();
      },
      removeFile: (fileName: string) => files.removeFile(fileName).then(saveEntries),
    },
  };
}
