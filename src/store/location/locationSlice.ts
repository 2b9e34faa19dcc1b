import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDistanceM } from '../../domain/geo/distance';
import type { Coordinate } from '../../domain/geo/types';
import type { PermissionState } from '../../services/interfaces/permissions';

/** Smaller moves would re-render the road list without changing it. */
const MIN_POSITION_CHANGE_M = 100;

interface LocationState {
  permissions: PermissionState;
  /** The user's position for the road picker. The radar keeps its own. */
  position: Coordinate | null;
  /** The number of focused screens that show `position`. */
  subscriberCount: number;
}

const initialState: LocationState = {
  permissions: {
    foregroundLocation: 'undetermined',
    backgroundLocation: 'undetermined',
    notifications: 'undetermined',
    photoLibrary: 'undetermined',
    isLocationPrecise: true,
    isLocationServiceEnabled: true,
  },
  position: null,
  subscriberCount: 0,
};

type LocationAccess = 'available' | 'notGranted' | 'serviceOff';

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    permissionsRead(state, { payload }: PayloadAction<PermissionState>) {
      Object.assign(state.permissions, payload);
    },
    positionReceived(state, { payload: { lat, lng } }: PayloadAction<Coordinate>) {
      if (!state.position || getDistanceM(state.position, { lat, lng }) >= MIN_POSITION_CHANGE_M) {
        state.position = { lat, lng };
      }
    },
    positionSubscribed(state) {
      state.subscriberCount += 1;
    },
    positionUnsubscribed(state) {
      state.subscriberCount -= 1;
    },
  },
  selectors: {
    selectPermissions: (state) => state.permissions,
    selectPosition: (state) => state.position,
    selectLocationAccess({ permissions }): LocationAccess {
      if (!permissions.isLocationServiceEnabled) return 'serviceOff';
      return permissions.foregroundLocation === 'granted' ? 'available' : 'notGranted';
    },
  },
});

export const { permissionsRead, positionReceived, positionSubscribed, positionUnsubscribed } =
  locationSlice.actions;

export const { selectPermissions, selectPosition, selectLocationAccess } = locationSlice.selectors;
