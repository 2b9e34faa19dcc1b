import type { PermissionKind } from '../services/interfaces/permissions';
import { logOnFailure } from '../store/asyncHelpers';
import { selectPermissions } from '../store/location/locationSlice';
import { requestPermission } from '../store/location/locationUpdates';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** Returns a function that prompts for a permission, or opens system settings once it was answered. */
export function usePermissionRemedy(): (kind: PermissionKind) => void {
  const dispatch = useAppDispatch();
  const { permissions, device } = useServices();
  const statuses = useAppSelector(selectPermissions);
  return (kind) => {
    // iOS prompts for "always" once, and reports a refusal as undetermined after a relaunch.
    const isPromptSpent = kind === 'backgroundLocation' && device.platform === 'ios';
    const canPrompt = statuses[kind] === 'undetermined' && !isPromptSpent;
    void logOnFailure(
      'permissionRemedy',
      canPrompt ? dispatch(requestPermission(kind)) : permissions.openAppSettings(),
    );
  };
}
