import { savedPlaceSchema, type SavedPlace } from '../../domain/places/savedPlace';
import { routeProgressSchema, type RouteProgress } from '../../domain/progress/routeProgress';
import { settingsSchema, type Settings } from '../../domain/settings';
import type { StoreServices } from '../interfaces';
import { createActiveTripStorage } from './activeTripStorage';
import { createDocumentStore } from './documentStore';
import { createRecordStorage } from './recordStorage';
import { getFileTripId, listOwnerKeys, storageKeys } from './storageKeys';

export type AppStorage = ReturnType<typeof createAppStorage>;

/** Everything that the user owns. Every method rejects when a write fails. */
export function createAppStorage(
  { keyValueStore, cache, files, clock }: StoreServices,
  onUnreadable: (key: string) => void,
) {
  const documents = createDocumentStore(keyValueStore, cache, onUnreadable);
  const records = createRecordStorage(documents, files, onUnreadable);

  async function removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await keyValueStore.multiRemove(keys);
  }

  /** Removes the tracks, logs and files that no trip uses. It reads no track. */
  async function removeOrphans(): Promise<void> {
    const keys = await keyValueStore.getAllKeys();
    const keySet = new Set(keys);
    const isOrphan = (ownerKeys: string[]) =>
      ownerKeys.length > 0 && !ownerKeys.some((ownerKey) => keySet.has(ownerKey));

    await removeKeys(keys.filter((key) => isOrphan(listOwnerKeys(key))));
    for (const fileName of await files.listFileNames()) {
      if (isOrphan([storageKeys.record(getFileTripId(fileName))])) await files.removeFile(fileName);
    }
    await records.removeUnusedFiles();
    await files.removeTemporaryFiles();
  }

  /** Owners go before what they own, so that an interrupted clear leaves no half of a trip. */
  async function clear(): Promise<void> {
    documents.resetUnreadableKeys();
    await removeKeys(await documents.listKeys(storageKeys.activeTrip()));
    await removeKeys(await documents.listKeys(storageKeys.record()));
    await removeOrphans();
    await removeKeys(await keyValueStore.getAllKeys());
  }

  return {
    settings: {
      read: () => documents.read(storageKeys.settings, settingsSchema),
      write: (settings: Settings) => documents.write(storageKeys.settings, settings),
    },
    savedPlaces: {
      readAll: async () =>
        documents.readAll(await documents.listKeys(storageKeys.savedPlace()), savedPlaceSchema),
      write: (savedPlace: SavedPlace) =>
        documents.write(storageKeys.savedPlace(savedPlace.place.placeId), savedPlace),
      remove: (placeId: string) => documents.remove(storageKeys.savedPlace(placeId)),
    },
    progress: {
      readAll: async () =>
        documents.readAll(await documents.listKeys(storageKeys.progress()), routeProgressSchema),
      write: (progress: RouteProgress) =>
        documents.write(storageKeys.progress(progress.routeId), progress),
    },
    activeTrip: createActiveTripStorage(documents, clock),
    records,
    removeOrphans,
    clear,
  };
}
