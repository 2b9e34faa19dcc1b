import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { getGridKey } from '../../domain/geo/grid';
import type { Coordinate } from '../../domain/geo/types';
import { findRoadHints, type RoadHint } from '../../domain/places/roadHint';
import type { NearbyRoute } from '../../domain/roads/nearbyRoutes';
import type { RouteId } from '../../domain/roads/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { fetchStaleAreas } from '../../store/places/areaThunks';
import { selectAreaPlaces, selectSunset } from '../../store/places/placeSelectors';
import { selectSettings } from '../../store/settings/settingsSlice';

/** A cold cell costs up to 30 requests of the daily quota, so hints use only the nearest few. */
const MAX_HINT_CELL_COUNT = 3;

/** Loads the cells in which the nearest roads are joined, and finds each road's hint there. */
export function useRoadHints(position: Coordinate, routes: NearbyRoute[]): Map<RouteId, RoadHint> {
  const dispatch = useAppDispatch();
  const { roadNetwork: network } = useServices();
  const now = useNow();
  const gridKeys = useMemo(
    () =>
      [...new Set(routes.map(({ accessPoint }) => getGridKey(accessPoint)))].slice(
        0,
        MAX_HINT_CELL_COUNT,
      ),
    [routes],
  );
  useFocusEffect(useCallback(() => void dispatch(fetchStaleAreas(gridKeys)), [dispatch, gridKeys]));

  const placesByArea = useAppSelector(
    (state) => gridKeys.map((gridKey) => selectAreaPlaces(state, gridKey)),
    shallowEqual,
  );
  const sunset = useAppSelector((state) => selectSunset(state, position, now));
  const enabledCategories = useAppSelector((state) => selectSettings(state).categories);
  return useMemo(
    () => findRoadHints(placesByArea.flat(), { network, now, sunset, enabledCategories }),
    [placesByArea, network, now, sunset, enabledCategories],
  );
}
