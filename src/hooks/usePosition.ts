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
import { useAppDispatch } from './useAppStore';
import { useFocusedSelector } from './useFocusedSelector';

/** Keeps the store's position current while the screen is focused, without rendering on a fix. */
export function usePositionUpdates(): void {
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
}

/** Watches the user's position while the screen is focused. Null until a fix arrives. */
export function usePosition(): Coordinate | null {
  usePositionUpdates();
  return useFocusedSelector((state) =>
    selectLocationAccess(state) === 'available' ? selectPosition(state) : null,
  );
}
