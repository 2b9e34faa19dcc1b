import type {
  PermissionKind,
  PermissionService,
  PermissionState,
  PermissionStatus,
} from '../../src/services/interfaces/permissions';

interface FakePermissionService extends PermissionService {
  state: PermissionState;
  /** The status that a request for each kind results in. */
  answers: Record<PermissionKind, PermissionStatus>;
  requests: PermissionKind[];
  openedSettings: ('app' | 'location')[];
}

export function createPermissionStatuses(
  status: PermissionStatus,
): Record<PermissionKind, PermissionStatus> {
  return {
    foregroundLocation: status,
    backgroundLocation: status,
    notifications: status,
    photoLibrary: status,
  };
}

/** Everything is granted unless `initialState` says otherwise. */
export function createFakePermissionService(
  initialState: Partial<PermissionState> = {},
): FakePermissionService {
  const permissions: FakePermissionService = {
    state: {
      ...createPermissionStatuses('granted'),
      isLocationPrecise: true,
      isLocationServiceEnabled: true,
      ...initialState,
    },
    answers: createPermissionStatuses('granted'),
    requests: [],
    openedSettings: [],
    getState: () => Promise.resolve({ ...permissions.state }),
    request(kind) {
      permissions.requests.push(kind);
      // The system prompts once; a later request leaves the first answer in place.
      if (permissions.state[kind] === 'undetermined') {
        permissions.state = { ...permissions.state, [kind]: permissions.answers[kind] };
      }
      return Promise.resolve();
    },
    openAppSettings() {
      permissions.openedSettings.push('app');
      return Promise.resolve();
    },
    openLocationSettings() {
      permissions.openedSettings.push('location');
      return Promise.resolve();
    },
  };
  return permissions;
}
