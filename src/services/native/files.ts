import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../interfaces/storage';
import { removeTemporaryFiles } from './temporaryFiles';

/** The backup-exclusion config plugin keeps the documents directory out of iOS backups. */
export function createFileStore(): FileStore {
  const directory = new Directory(Paths.document, 'records');

  return {
    async importFile(sourceUri, fileName) {
      directory.create({ idempotent: true });
      await new File(sourceUri).copy(new File(directory, fileName), { overwrite: true });
    },

    getUri: (fileName) => new File(directory, fileName).uri,

    listFileNames: () =>
      toPromise(() => (directory.exists ? directory.list().map((entry) => entry.name) : [])),

    removeFile: (fileName) =>
      toPromise(() => {
        const file = new File(directory, fileName);
        if (file.exists) file.delete();
      }),

    removeTemporaryFiles: () => toPromise(removeTemporaryFiles),
  };
}

/** Turns the exception of a synchronous file operation into a rejection. */
function toPromise<T>(operation: () => T): Promise<T> {
  return new Promise((resolve) => resolve(operation()));
}
