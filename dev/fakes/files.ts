import type { FileStore } from '../../src/services/interfaces/storage';

export interface FakeFileStore extends FileStore {
  /** The source URI of each imported file, by file name. */
  sourceUris: Map<string, string>;
  /** While true, `importFile` rejects. */
  isFailing: boolean;
}

/** `getUri` returns the URI that the file was imported from, so that the image still loads. */
export function createFakeFileStore(): FakeFileStore {
  const files: FakeFileStore = {
    sourceUris: new Map(),
    isFailing: false,
    importFile(sourceUri, fileName) {
      if (files.isFailing) return Promise.reject(new Error(`Injected failure of "${fileName}"`));
      files.sourceUris.set(fileName, sourceUri);
      return Promise.resolve();
    },
    getUri: (fileName) => files.sourceUris.get(fileName) ?? `file:///documents/${fileName}`,
    listFileNames: () => Promise.resolve([...files.sourceUris.keys()]),
    removeFile(fileName) {
      files.sourceUris.delete(fileName);
      return Promise.resolve();
    },
    removeTemporaryFiles: () => Promise.resolve(),
  };
  return files;
}
