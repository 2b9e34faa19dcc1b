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

  async function remove(tripId: string): Promise<void> {
    await documents.remove(storageKeys.record(tripId));
  }

  async function readTrack({ trip, trackChunkCount }: TripRecord): Promise<TrackPoint[]> {
    const keys = listChunkKeys(storageKeys.trackChunk, trip.id, trackChunkCount);
    return (await documents.readAll(keys, trackChunkSchema)).flatMap(decodeTrackChunk);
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

  async function removeReplacedFiles({ trip, journal }: TripRecord): Promise<void> {
    const usedFileNames = [journal?.coverUri, journal?.posterUri];
    for (const fileName of await files.listFileNames()) {
      const isReplaced = getFileTripId(fileName) === trip.id && !usedFileNames.includes(fileName);
      if (isReplaced) await files.removeFile(fileName);
    }
  }

  return { listTripIds, read, write, remove, readTrack, importFile, removeReplacedFiles };
}
