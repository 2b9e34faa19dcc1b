import { z } from 'zod';

import { getGridKey, type GridKey } from '../../domain/geo/grid';
import { placeSchema, type Place } from '../../domain/places/place';
import { sunTimesSchema } from '../../domain/sun/sunTimes';
import { getKoreanDate, MINUTE_MS, SECOND_MS, type EpochMs } from '../../domain/time/koreanTime';
import { logOnFailure, waitForOutcome } from '../asyncHelpers';
import { enqueueWrite } from '../enqueueWrite';
import { selectPosition } from '../location/locationSlice';
import { storeSettings } from '../settings/settingsThunks';
import { selectRadarGridKeys } from '../trip/tripSlice';
import type { AppThunk, Runtime } from '../types';
import { arePlacesDue, areSunTimesDue, type CachedArea } from './area';
import {
  areaChanged,
  areaFailed,
  areasRestored,
  connectivityChanged,
  relatedPlacesFound,
} from './placesSlice';

const AREA_TIMEOUT_MS = 8 * SECOND_MS;

/** After this, a download no longer keeps background jobs alive. */
const DOWNLOAD_TIMEOUT_MS = MINUTE_MS;

/** The user is watching a spinner, and a whole refresh asks for the province's lists again. */
const REFRESH_TIMEOUT_MS = 45 * SECOND_MS;

const cachedPlacesSchema = z.object({ places: z.array(placeSchema), fetchedAt: z.number() });

const getAreaCacheKey = (gridKey: GridKey) => `area:${gridKey}`;
const getSunCacheKey = (gridKey: GridKey) => `sun:${gridKey}`;

function trackDownload({ pendingDownloads }: Runtime, download: Promise<unknown>): void {
  const outcome = waitForOutcome(download, DOWNLOAD_TIMEOUT_MS);
  pendingDownloads.add(outcome);
  void outcome.then(() => pendingDownloads.delete(outcome));
}

/** Brings the cached copies of `gridKeys` into memory, expired ones too. Makes no request. */
export const restoreAreas =
  (gridKeys: readonly GridKey[]): AppThunk =>
  async (dispatch, getState, { cache }) => {
    const { areas, clearCount } = getState().places;
    const missingGridKeys = gridKeys.filter((gridKey) => !areas[gridKey]);
    if (missingGridKeys.length === 0) return;
    const entries = await Promise.all(
      [...new Set(missingGridKeys)].map(async (gridKey): Promise<[GridKey, CachedArea]> => {
        const cachedPlaces = await cache.read(getAreaCacheKey(gridKey), cachedPlacesSchema);
        const sunTimes = await cache.read(getSunCacheKey(gridKey), sunTimesSchema);
        return [gridKey, { places: [], fetchedAt: null, ...cachedPlaces, sunTimes }];
      }),
    );
    if (getState().places.clearCount !== clearCount) return;
    const usedGridKeys = [...gridKeys, ...selectRadarGridKeys(getState())];
    dispatch(areasRestored({ cachedAreas: Object.fromEntries(entries), usedGridKeys }));
  };

/** Runs `store` in the write queue and resolves to true, unless `clearCount` has changed by then. */
const storeUnlessCleared = (clearCount: number, store: () => Promise<void>): AppThunk<boolean> =>
  enqueueWrite(async (_dispatch, getState) => {
    if (getState().places.clearCount !== clearCount) return false;
    await store();
    return true;
  });

const acceptPlaces =
  (gridKey: GridKey, places: Place[], clearCount: number): AppThunk =>
  async (dispatch, _getState, { cache, clock, photoCache }) => {
    const fetchedAt = clock.getNow();
    dispatch(areaChanged({ gridKey, places, fetchedAt, isLoading: false, failureCount: 0 }));
    const isStored = await dispatch(
      storeUnlessCleared(clearCount, async () => {
        await cache.write(getAreaCacheKey(gridKey), { places, fetchedAt });
        await logOnFailure('storeSettings', dispatch(storeSettings({ lastRefresh: fetchedAt })));
      }),
    );
    // Photos load for the whole cell, so that their requests say nothing of the car's position.
    if (isStored) await photoCache.prefetch(places.map(({ photoUrl }) => photoUrl).filter(Boolean));
  };

/** Resolves to whether the area answered within `timeoutMs`. A later answer is still kept. */
const fetchArea =
  (gridKey: GridKey, timeoutMs: number, freshAfter?: EpochMs): AppThunk<boolean> =>
  async (dispatch, getState, { placeSource, clock, runtime }) => {
    const { clearCount } = getState().places;
    dispatch(areaChanged({ gridKey, isLoading: true }));
    const request = placeSource.fetchArea(gridKey, freshAfter);
    trackDownload(
      runtime,
      request.then((places) => dispatch(acceptPlaces(gridKey, places, clearCount))),
    );

    const hasAnswered = (await waitForOutcome(request, timeoutMs)) === 'resolved';
    // The late answer to an earlier request may have ended the loading.
    if (!hasAnswered && getState().places.areas[gridKey]?.isLoading) {
      dispatch(areaFailed({ gridKey, at: clock.getNow() }));
    }
    return hasAnswered;
  };

/** Until the provider answers, and when it fails, `selectSunset` calculates the sunset. */
const fetchSunTimes =
  (gridKey: GridKey): AppThunk =>
  async (dispatch, getState, { sunSource, cache, clock }) => {
    const { clearCount } = getState().places;
    const now = clock.getNow();
    dispatch(areaChanged({ gridKey, sunRequestedAt: now }));
    const sunTimes = await sunSource.fetchSunTimes(getKoreanDate(now), gridKey);
    dispatch(areaChanged({ gridKey, sunTimes }));
    await dispatch(
      storeUnlessCleared(clearCount, () => cache.write(getSunCacheKey(gridKey), sunTimes)),
    );
  };

/** Requests what is missing or expired in `gridKeys`, and resolves within 8 seconds. Never rejects. */
export const fetchStaleAreas =
  (gridKeys: readonly GridKey[]): AppThunk =>
  async (dispatch, getState, { clock }) => {
    await dispatch(restoreAreas(gridKeys));
    if (!getState().places.isConnected) return;
    const now = clock.getNow();
    const fetches: Promise<unknown>[] = [];
    for (const gridKey of gridKeys) {
      const area = getState().places.areas[gridKey];
      if (!area) continue;
      if (arePlacesDue(area, now)) fetches.push(dispatch(fetchArea(gridKey, AREA_TIMEOUT_MS)));
      if (areSunTimesDue(area, now)) {
        fetches.push(waitForOutcome(dispatch(fetchSunTimes(gridKey)), AREA_TIMEOUT_MS));
      }
    }
    await Promise.all(fetches);
  };

/** Resolves once the areas ahead of the car, and their photos, have arrived or been given up. */
export const waitForDownloads =
  (): AppThunk =>
  async (dispatch, getState, { runtime }) => {
    // A request starts only after its area has been looked up in the cache.
    await dispatch(fetchStaleAreas(selectRadarGridKeys(getState())));
    await Promise.all(runtime.pendingDownloads);
  };

/** A new connection ends every backoff, and the areas ahead are requested at once. */
export const handleConnectivityChange =
  (isConnected: boolean): AppThunk =>
  (dispatch, getState) => {
    dispatch(connectivityChanged(isConnected));
    return dispatch(fetchStaleAreas(selectRadarGridKeys(getState())));
  };

/** "Refresh now": fetches the areas ahead of the car, or the user's own, whatever their age. */
export const refreshAreas =
  (): AppThunk<'done' | 'failed' | 'noLocation'> =>
  async (dispatch, getState, { clock }) => {
    const position = selectPosition(getState());
    const radarGridKeys = selectRadarGridKeys(getState());
    const gridKeys = [...new Set([...radarGridKeys, ...(position ? [getGridKey(position)] : [])])];
    if (gridKeys.length === 0) return 'noLocation';
    await dispatch(restoreAreas(gridKeys));
    // One time for all cells, so that they share the lists that are requested again.
    const freshAfter = clock.getNow();
    const answers = await Promise.all(
      gridKeys.map((gridKey) => dispatch(fetchArea(gridKey, REFRESH_TIMEOUT_MS, freshAfter))),
    );
    return answers.every(Boolean) ? 'done' : 'failed';
  };

/** Resolves the "sought together" list, and lets `selectPlace` find each place of it. */
export const loadRelatedPlaces =
  (place: Place): AppThunk<Place[]> =>
  async (dispatch, _getState, { placeSource }) => {
    const relatedPlaces = await placeSource.findRelatedPlaces(place);
    dispatch(relatedPlacesFound(relatedPlaces));
    return relatedPlaces;
  };
