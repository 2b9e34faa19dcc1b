import type { PermissionKind } from '../services/interfaces/permissions';
import { logOnFailure } from '../store/asyncHelpers';
import { selectPermissions } from '../store/location/locationSlice';
import { requestPermission } from '../store/location/locationUpdates';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** Returns a function that prompts for a permission, or opens system settings once it was answered. */
export function usePermissionRemedy(): (kind: PermissionKind) => void {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const statuses = useAppSelector(selectPermissions);
  return (kind) =>
    void logOnFailure(
      'permissionRemedy',
      statuses[kind] === 'undetermined'
        ? dispatch(requestPermission(kind))
        : permissions.openAppSettings(),
    );
}
