import type { LocationFix } from '../../domain/radar/types';
import { SECOND_MS, type EpochMs } from '../../domain/time/koreanTime';
import { isTripForgotten } from '../../domain/trips/activeTrip';
import type { PermissionKind } from '../../services/interfaces/permissions';
import { logOnFailure, waitForOutcome } from '../asyncHelpers';
import { waitForDownloads } from '../places/areaThunks';
import { selectStrings } from '../settings/settingsSlice';
import { dismissNotification } from '../trip/announcements';
import { processLocationBatch } from '../trip/processLocationBatch';
import type { AppThunk, RootState } from '../types';
import {
  permissionsRead,
  positionReceived,
  selectLocationAccess,
  selectPermissions,
} from './locationSlice';

/** Android ends a background job after 15 seconds, and runs no timer outside a job. */
const BACKGROUND_JOB_BUDGET_MS = 13 * SECOND_MS;

/** False for a forgotten trip, which stays active but uses no location until the app is opened. */
function selectIsRadarRunning({ app, trip: { active } }: RootState, now: EpochMs): boolean {
  return active?.trip.state === 'active' && (app.isForeground || !isTripForgotten(active, now));
}

const handleForegroundFix =
  (fix: LocationFix): AppThunk =>
  async (dispatch, getState) => {
    if (getState().location.subscriberCount > 0) dispatch(positionReceived(fix));
    await logOnFailure('processLocationBatch', dispatch(processLocationBatch([fix])));
  };

const syncWatcher =
  (): AppThunk =>
  async (dispatch, getState, { location, runtime }) => {
    const state = getState();
    const isNeeded =
      state.app.isForeground &&
      selectLocationAccess(state) === 'available' &&
      (state.location.subscriberCount > 0 || state.trip.active?.trip.state === 'active');
    if (isNeeded === runtime.isWatchingLocation) return;
    if (isNeeded) await location.startWatching((fix) => void dispatch(handleForegroundFix(fix)));
    else location.stopWatching();
    runtime.isWatchingLocation = isNeeded;
  };

const syncBackgroundUpdates =
  (): AppThunk =>
  async (_dispatch, getState, { location, clock }) => {
    const state = getState();
    const isNeeded =
      selectIsRadarRunning(state, clock.getNow()) &&
      selectPermissions(state).backgroundLocation === 'granted';
    if (!isNeeded) {
      await location.stopBackgroundUpdates();
    } else if (state.app.isForeground) {
      // Android starts a foreground service only while the app is visible.
      const { backgroundTitle, backgroundBody } = selectStrings(state).voice;
      await location.startBackgroundUpdates({ title: backgroundTitle, body: backgroundBody });
    }
  };

/** Starts or stops the watcher and the background task to match the state. Never rejects. */
export const syncLocationUpdates =
  (): AppThunk =>
  (dispatch, _getState, { runtime }) =>
    runtime.locationMutex.runExclusive(async () => {
      await logOnFailure('syncWatcher', dispatch(syncWatcher()));
      await logOnFailure('syncBackgroundUpdates', dispatch(syncBackgroundUpdates()));
    });

export const refreshPermissions =
  (): AppThunk =>
  async (dispatch, _getState, { permissions }) => {
    dispatch(permissionsRead(await permissions.getState()));
    await dispatch(syncLocationUpdates());
  };

export const requestPermission =
  (kind: PermissionKind): AppThunk =>
  async (dispatch, _getState, { permissions }) => {
    await permissions.request(kind);
    await dispatch(refreshPermissions());
  };

/** The body of the background task. It keeps the job alive for the speech and for area requests. */
export const handleBackgroundFixes =
  (fixes: LocationFix[]): AppThunk =>
  async (dispatch, getState, { clock }) => {
    async function runJob() {
      await dispatch(processLocationBatch(fixes));
      if (selectIsRadarRunning(getState(), clock.getNow())) {
        await dispatch(waitForDownloads());
      } else {
        await Promise.all([dispatch(syncLocationUpdates()), dispatch(dismissNotification())]);
      }
    }
    await waitForOutcome(logOnFailure('handleBackgroundFixes', runJob()), BACKGROUND_JOB_BUDGET_MS);
  };
