import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Coordinate } from '../domain/geo/types';
import {
  positionSubscribed,
  positionUnsubscribed,
  selectLocationAccess,
  selectPosition,
} from '../store/location/locationSlice';
import { syncLocationUpdates } from '../store/location/locationUpdates';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Watches the user's position while the screen is focused. Null until a fix arrives. */
export function usePosition(): Coordinate | null {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(positionSubscribed());
      void dispatch(syncLocationUpdates());
      return () => {
        dispatch(positionUnsubscribed());
        void dispatch(syncLocationUpdates());
      };
    }, [dispatch]),
  );
  return useAppSelector((state) =>
    selectLocationAccess(state) === 'available' ? selectPosition(state) : null,
  );
}
