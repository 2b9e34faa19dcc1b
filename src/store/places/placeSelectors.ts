import { lruMemoize } from '@reduxjs/toolkit';

import { getGridCenter, getGridKey, type GridKey } from '../../domain/geo/grid';
import type { Coordinate } from '../../domain/geo/types';
import type { Place } from '../../domain/places/place';
import { calculateSunTimes } from '../../domain/sun/calculateSunTimes';
import { DAY_MS, getKoreanDate, type EpochMs, type KoreanDate } from '../../domain/time/koreanTime';
import type { RootState } from '../types';

const NO_PLACES: readonly Place[] = [];

const calculateCellSunset = lruMemoize(
  (date: KoreanDate, gridKey: GridKey) => calculateSunTimes(date, getGridCenter(gridKey)).sunset,
  { maxSize: 8 },
);

export function selectAreaPlaces(state: RootState, gridKey: GridKey): readonly Place[] {
  return state.places.areas[gridKey]?.places ?? NO_PLACES;
}

/** The sunset on the Korean date of `at`: the provider's when it has answered, else calculated. */
export function selectSunset(state: RootState, coordinate: Coordinate, at: EpochMs): EpochMs {
  const gridKey = getGridKey(coordinate);
  const date = getKoreanDate(at);
  const sunTimes = state.places.areas[gridKey]?.sunTimes;
  return sunTimes?.date === date ? sunTimes.sunset : calculateCellSunset(date, gridKey);
}

export function selectNextSunset(state: RootState, coordinate: Coordinate, now: EpochMs): EpochMs {
  const sunset = selectSunset(state, coordinate, now);
  return sunset >= now ? sunset : selectSunset(state, coordinate, now + DAY_MS);
}

type DataStatus = 'online' | 'offline' | 'noData';

/** Describes the area that the car is in; the cells ahead may still be loading. */
export function selectDataStatus(state: RootState): DataStatus {
  const position = state.trip.active?.radar.position;
  const area = position && state.places.areas[getGridKey(position)];
  if (!area || (state.places.isConnected && area.failureCount === 0)) return 'online';
  return area.fetchedAt === null ? 'noData' : 'offline';
}

/** Prefers the freshest copy: an area's, then those that the user's own data keeps. */
export function selectPlace(state: RootState, placeId: string): Place | null {
  const { places, trip, savedPlaces, records } = state;
  const visits = [trip.log, ...Object.values(records.byTripId)].flatMap((log) => log?.visits ?? []);
  const knownPlaces = [
    ...Object.values(places.areas).flatMap((area) => area.places),
    trip.active?.radar.card?.place,
    ...[...Object.values(savedPlaces.entities), ...visits].map(({ place }) => place),
    ...Object.values(places.relatedPlaces),
  ];
  return knownPlaces.find((place) => place?.placeId === placeId) ?? null;
}
