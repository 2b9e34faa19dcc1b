import { z } from 'zod';

import type { KeyValueStore } from '../../src/services/interfaces/storage';
import { createFakeFileStore } from '../fakes/files';

const STORAGE_KEY = 'preview:files';
/** A poster is a data URI, and shares the browser's 5 MB of storage with the app's records. */
const MAX_STORED_LENGTH = 1_900_000;

const entriesSchema = z.array(z.tuple([z.string(), z.string()]));

/** The fake file store, kept across reloads. Over the size limit, the largest files are not kept. */
export function createStoredFiles(storage: KeyValueStore) {
  const files = createFakeFileStore();

  function save(): Promise<void> {
    let totalLength = 0;
    const entries = [...files.sourceUris]
      .sort(([, firstUri], [, secondUri]) => firstUri.length - secondUri.length)
      .filter(([, uri]) => (totalLength += uri.length) <= MAX_STORED_LENGTH);
    return storage.setItem(STORAGE_KEY, JSON.stringify(entries));
  }

  return {
    fake: files,
    async restore(): Promise<void> {
      const text = await storage.getItem(STORAGE_KEY);
      files.sourceUris = new Map(entriesSchema.parse(JSON.parse(text ?? '[]')));
    },
    service: {
      ...files,
      importFile: (sourceUri: string, fileName: string) =>
        files.importFile(sourceUri, fileName).then(save),
      removeFile: (fileName: string) => files.removeFile(fileName).then(save),
    },
  };
}
