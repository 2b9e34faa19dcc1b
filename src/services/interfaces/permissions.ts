export type PermissionKind =
  | 'foregroundLocation'
  | 'backgroundLocation'
  | 'notifications'
  /** Picking a cover. Always granted on Android, whose system picker needs no permission. */
  | 'photoLibrary';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionState extends Record<PermissionKind, PermissionStatus> {
  isLocationPrecise: boolean;
  isLocationServiceEnabled: boolean;
}

export interface PermissionService {
  getState(): Promise<PermissionState>;
  /** Shows the system prompt, and resolves once it is answered. */
  request(kind: PermissionKind): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the device's location switch where the platform allows, else the app's settings. */
  openLocationSettings(): Promise<void>;
}
