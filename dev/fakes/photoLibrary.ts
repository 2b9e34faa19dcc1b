import type { PhotoLibrary } from '../../src/services/interfaces/photos';

interface FakePhotoLibrary extends PhotoLibrary {
  /** The result of `pickPhoto`: a URI, null for a cancelled pick, or an error to reject with. */
  pickResult: string | null | Error;
  /** The result of `savePhoto`, or an error to reject with. */
  saveResult: 'saved' | 'denied' | Error;
  savedUris: string[];
}

const settleWith = <T>(result: T | Error) =>
  result instanceof Error ? Promise.reject(result) : Promise.resolve(result);

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    pickResult: 'file:///cache/picked.jpg',
    saveResult: 'saved',
    savedUris: [],
    pickPhoto: () => settleWith(library.pickResult),
    savePhoto(uri) {
      if (library.saveResult === 'saved') library.savedUris.push(uri);
      return settleWith(library.saveResult);
    },
  };
  return library;
}
