import type { TrackPoint } from '../../domain/trips/trackPoint';
import type { TripRecord } from '../../domain/trips/tripRecord';
import { logOnFailure } from '../asyncHelpers';
import { enqueueWrite } from '../enqueueWrite';
import { archiveEndedTrip } from '../trip/archiveEndedTrip';
import { selectTrip } from '../trip/tripSlice';
import type { AppThunk } from '../types';
import { recordRemoved, recordsRead, recordStored, selectRecord } from './recordsSlice';

const RECORD_PAGE_SIZE = 20;

const readRecords =
  (tripIds: string[]): AppThunk =>
  async (dispatch, _getState, { storage }) => {
    if (tripIds.length === 0) return;
    const entries = await Promise.all(
      tripIds.map(async (tripId) => [tripId, await storage.records.read(tripId)] as const),
    );
    dispatch(recordsRead(Object.fromEntries(entries)));
  };

export const loadNextRecordPage = (): AppThunk => (dispatch, getState) => {
  const { tripIds, byTripId } = getState().records;
  return dispatch(
    readRecords(tripIds.filter((tripId) => !(tripId in byTripId)).slice(0, RECORD_PAGE_SIZE)),
  );
};

export const loadRecord =
  (tripId: string): AppThunk =>
  (dispatch, getState) =>
    dispatch(readRecords(selectRecord(getState(), tripId) === undefined ? [tripId] : []));

export const loadTrack =
  (record: TripRecord): AppThunk<TrackPoint[]> =>
  (_dispatch, _getState, { storage }) =>
    storage.records.readTrack(record);

export interface JournalDraft {
  title: string;
  notes: string;
  /** The URI of a newly picked photo; null removes the cover, and undefined keeps it. */
  coverSourceUri?: string | null;
  /** The URI of a newly captured poster; undefined keeps the stored one. */
  posterSourceUri?: string;
}

/** New files get new names and the record is written last, so a failure leaves the old record whole. */
const storeJournal =
  (record: TripRecord, { title, notes, coverSourceUri, posterSourceUri }: JournalDraft): AppThunk =>
  async (dispatch, _getState, { storage, clock, device }) => {
    const tripId = record.trip.id;
    const importFile = (sourceUri: string, extension: string) =>
      storage.records.importFile(tripId, sourceUri, `${device.createUuid()}.${extension}`);
    const now = clock.getNow();
    const journal = {
      coverUri: null,
      posterUri: null,
      createdAt: now,
      ...record.journal,
      title,
      notes,
      updatedAt: now,
    };
    if (coverSourceUri !== undefined || posterSourceUri)
      await storage.records.markFileChange(tripId);
    if (coverSourceUri === null) journal.coverUri = null;
    if (coverSourceUri) journal.coverUri = await importFile(coverSourceUri, 'jpg');
    if (posterSourceUri) journal.posterUri = await importFile(posterSourceUri, 'png');

    const savedRecord: TripRecord = {
      ...record,
      trip: { ...record.trip, state: 'saved' },
      journal,
    };
    await storage.records.write(savedRecord);
    dispatch(recordStored(savedRecord));
  };

export const saveJournal = (tripId: string, draft: JournalDraft): AppThunk =>
  enqueueWrite(async (dispatch, getState, { storage }) => {
    await dispatch(loadRecord(tripId));
    const record = selectRecord(getState(), tripId);
    if (!record) throw new Error(`No readable record has tripId "${tripId}"`);
    try {
      await dispatch(storeJournal(record, draft));
    } finally {
      await logOnFailure('removeUnusedFiles', storage.records.removeUnusedFiles());
    }
  });

/**
 * Removes the record, its track and its files, and keeps the route progress. After a
 * rejection the record may be gone already; a retry or the next launch removes the rest.
 */
export const deleteRecord = (tripId: string): AppThunk =>
  enqueueWrite(async (dispatch, getState, { storage }) => {
    // An unfinished archive would write the record again at the next launch.
    if (selectTrip(getState())?.id === tripId) await dispatch(archiveEndedTrip());
    await storage.records.remove(tripId);
    dispatch(recordRemoved(tripId));
    await storage.removeOrphans();
  });
