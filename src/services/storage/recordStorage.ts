import { decodeTrackChunk, trackChunkSchema } from '../../domain/trips/trackChunk';
import type { TrackPoint } from '../../domain/trips/trackPoint';
import { tripRecordSchema, type TripRecord } from '../../domain/trips/tripRecord';
import type { FileStore } from '../interfaces/storage';
import type { DocumentStore } from './documentStore';
import { createFileName, getFileTripId, listChunkKeys, storageKeys } from './storageKeys';

export function createRecordStorage(
  documents: DocumentStore,
  files: FileStore,
  onUnreadable: (key: string) => void,
) {
  /** Newest first. Trip ids sort by start time, so no record is read. */
  async function listTripIds(): Promise<string[]> {
    const prefix = storageKeys.record();
    const keys = await documents.listKeys(prefix);
    return keys
      .map((key) => key.slice(prefix.length))
      .sort()
      .reverse();
  }

  /** A record that the device cannot read is reported, so that it hides no other. */
  async function read(tripId: string): Promise<TripRecord | null> {
    try {
      return await documents.read(storageKeys.record(tripId), tripRecordSchema);
    } catch {
      onUnreadable(storageKeys.record(tripId));
      return null;
    }
  }

  async function write(record: TripRecord): Promise<void> {
    await documents.write(storageKeys.record(record.trip.id), record);
  }

  /** Returns the stored record when there is one, because the user may have edited it. */
  async function writeIfAbsent(record: TripRecord): Promise<TripRecord> {
    const storedRecord = await documents.read(storageKeys.record(record.trip.id), tripRecordSchema);
    if (!storedRecord) await write(record);
    return storedRecord ?? record;
  }

  async function remove(tripId: string): Promise<void> {
    await documents.remove(storageKeys.record(tripId));
  }

  async function readTrack({ trip, trackChunkCount }: TripRecord): Promise<TrackPoint[]> {
    const keys = listChunkKeys(storageKeys.trackChunk, trip.id, trackChunkCount);
    return (await documents.readAll(keys, trackChunkSchema)).flatMap(decodeTrackChunk);
  }

  /** Call it before a record's files change, so that `removeUnusedFiles` checks that record. */
  async function markFileChange(tripId: string): Promise<void> {
    await documents.write(storageKeys.fileChange(tripId), null);
  }

  /** Copies a temporary file into the file store, and returns its name there. */
  async function importFile(
    tripId: string,
    sourceUri: string,
    uniqueSuffix: string,
  ): Promise<string> {
    const fileName = createFileName(tripId, uniqueSuffix);
    await files.importFile(sourceUri, fileName);
    return fileName;
  }

  async function removeFilesNotInRecord({ trip, journal }: TripRecord): Promise<void> {
    const usedFileNames = [journal?.coverUri, journal?.posterUri];
    for (const fileName of await files.listFileNames()) {
      const isUnused = getFileTripId(fileName) === trip.id && !usedFileNames.includes(fileName);
      if (isUnused) await files.removeFile(fileName);
    }
  }

  /** Removes the files that a save replaced, or imported before it failed. */
  async function removeUnusedFiles(): Promise<void> {
    const prefix = storageKeys.fileChange();
    for (const key of await documents.listKeys(prefix)) {
      const recordKey = storageKeys.record(key.slice(prefix.length));
      const record = await documents.read(recordKey, tripRecordSchema);
      if (record) await removeFilesNotInRecord(record);
      await documents.remove(key);
    }
  }

  return {
    listTripIds,
    read,
    write,
    writeIfAbsent,
    remove,
    readTrack,
    markFileChange,
    importFile,
    removeUnusedFiles,
  };
}
