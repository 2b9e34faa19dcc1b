import { z } from 'zod';

import { getGridKey, type GridKey } from '../../domain/geo/grid';
import { placeSchema, type Place } from '../../domain/places/place';
import { sunTimesSchema } from '../../domain/sun/sunTimes';
import {
  DAY_MS,
  getKoreanDate,
  HOUR_MS,
  SECOND_MS,
  type EpochMs,
} from '../../domain/time/koreanTime';
import { logOnFailure, waitForOutcome } from '../asyncHelpers';
import { selectPosition } from '../location/locationSlice';
import { updateSettings } from '../settings/settingsThunks';
import type { AppThunk } from '../types';
import {
  areaChanged,
  areaFailed,
  areasRestored,
  relatedPlacesFound,
  type Area,
  type CachedArea,
} from './placesSlice';

const AREA_TIMEOUT_MS = 8 * SECOND_MS;
const AREA_MAX_AGE_MS = DAY_MS;
const SUN_RETRY_DELAY_MS = HOUR_MS;

/** The user is watching a spinner, and a whole refresh asks for the province's lists again. */
const REFRESH_TIMEOUT_MS = 45 * SECOND_MS;

const cachedPlacesSchema = z.object({ places: z.array(placeSchema), fetchedAt: z.number() });

const getAreaCacheKey = (gridKey: GridKey) => `area:${gridKey}`;
const getSunCacheKey = (gridKey: GridKey) => `sun:${gridKey}`;

/** Brings the cached copies of `gridKeys` into memory, expired ones too. Makes no request. */
export const restoreAreas =
  (gridKeys: readonly GridKey[]): AppThunk =>
  async (dispatch, getState, { cache }) => {
    const missingGridKeys = gridKeys.filter((gridKey) => !getState().places.areas[gridKey]);
    if (missingGridKeys.length === 0) return;
    const entries = await Promise.all(
      [...new Set(missingGridKeys)].map(async (gridKey): Promise<[GridKey, CachedArea]> => {
        const cachedPlaces = await cache.read(getAreaCacheKey(gridKey), cachedPlacesSchema);
        const sunTimes = await cache.read(getSunCacheKey(gridKey), sunTimesSchema);
        return [gridKey, { places: [], fetchedAt: null, ...cachedPlaces, sunTimes }];
      }),
    );
    dispatch(areasRestored(Object.fromEntries(entries)));
  };

const fetchPlaces =
  (gridKey: GridKey, freshAfter?: EpochMs): AppThunk<Place[]> =>
  async (dispatch, _getState, { placeSource, cache, clock }) => {
    const places = await placeSource.fetchArea(gridKey, freshAfter);
    const fetchedAt = clock.getNow();
    dispatch(areaChanged({ gridKey, places, fetchedAt, failureCount: 0, retryAt: 0 }));
    await cache.write(getAreaCacheKey(gridKey), { places, fetchedAt });
    await logOnFailure('updateSettings', dispatch(updateSettings({ lastRefresh: fetchedAt })));
    return places;
  };

/** Resolves to whether the area answered within `timeoutMs`. A later answer is still kept. */
const fetchArea =
  (gridKey: GridKey, timeoutMs: number, freshAfter?: EpochMs): AppThunk<boolean> =>
  async (dispatch, _getState, { clock, photoCache, runtime }) => {
    dispatch(areaChanged({ gridKey, retryAt: clock.getNow() + AREA_MAX_AGE_MS }));
    const placesFetch = dispatch(fetchPlaces(gridKey, freshAfter));

    // Photos load for the whole cell, so that their requests say nothing of the car's position.
    const wholeFetch = placesFetch
      .then((places) => photoCache.prefetch(places.map(({ photoUrl }) => photoUrl).filter(Boolean)))
      .catch(() => undefined)
      .finally(() => runtime.pendingAreaFetches.delete(gridKey));
    runtime.pendingAreaFetches.set(gridKey, wholeFetch);

    const hasAnswered = (await waitForOutcome(placesFetch, timeoutMs)) === 'resolved';
    if (!hasAnswered) dispatch(areaFailed({ gridKey, at: clock.getNow() }));
    return hasAnswered;
  };

/** Until the provider answers, and when it fails, `selectSunset` calculates the sunset. */
const fetchSunTimes =
  (gridKey: GridKey): AppThunk =>
  async (dispatch, _getState, { sunSource, cache, clock }) => {
    const now = clock.getNow();
    dispatch(areaChanged({ gridKey, sunRetryAt: now + SUN_RETRY_DELAY_MS }));
    const sunTimes = await sunSource.fetchSunTimes(getKoreanDate(now), gridKey);
    dispatch(areaChanged({ gridKey, sunTimes, sunRetryAt: 0 }));
    await cache.write(getSunCacheKey(gridKey), sunTimes);
  };

function arePlacesDue({ fetchedAt, failureCount, retryAt }: Area, now: EpochMs): boolean {
  const isFresh = fetchedAt !== null && now - fetchedAt < AREA_MAX_AGE_MS;
  return (!isFresh || failureCount > 0) && now >= retryAt;
}

/** Requests what is missing or expired in `gridKeys`, and resolves within 8 seconds. Never rejects. */
export const fetchStaleAreas =
  (gridKeys: readonly GridKey[]): AppThunk =>
  async (dispatch, getState, { clock }) => {
    await dispatch(restoreAreas(gridKeys));
    if (!getState().places.isConnected) return;
    const now = clock.getNow();
    const today = getKoreanDate(now);
    const fetches: Promise<unknown>[] = [];
    for (const gridKey of gridKeys) {
      const area = getState().places.areas[gridKey];
      if (!area) continue;
      if (arePlacesDue(area, now)) fetches.push(dispatch(fetchArea(gridKey, AREA_TIMEOUT_MS)));
      if (area.sunTimes?.date !== today && now >= area.sunRetryAt) {
        fetches.push(waitForOutcome(dispatch(fetchSunTimes(gridKey)), AREA_TIMEOUT_MS));
      }
    }
    await Promise.all(fetches);
  };

/** "Refresh now": fetches the areas ahead of the car, or the user's own, whatever their age. */
export const refreshAreas =
  (): AppThunk<'done' | 'failed' | 'noLocation'> =>
  async (dispatch, getState, { clock }) => {
    const position = selectPosition(getState());
    const radarGridKeys = getState().trip.active?.radar.gridKeys ?? [];
    const gridKeys = [...new Set([...radarGridKeys, ...(position ? [getGridKey(position)] : [])])];
    if (gridKeys.length === 0) return 'noLocation';
    await dispatch(restoreAreas(gridKeys));
    const answers = await Promise.all(
      gridKeys.map((gridKey) => dispatch(fetchArea(gridKey, REFRESH_TIMEOUT_MS, clock.getNow()))),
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
