import { useAppSelector } from '../hooks/useAppStore';
import { usePermissionRemedy } from '../hooks/usePermissionRemedy';
import { useServices } from '../hooks/useServices';
import { useStrings } from '../hooks/useStrings';
import { logOnFailure } from '../store/asyncHelpers';
import { selectPermissions } from '../store/location/locationSlice';
import { Button, EmptyState } from './ui';

/** Replaces the content of Home and Driving while no location is available. */
export function LocationBlocked({ title, body }: { title: string; body: string }) {
  const strings = useStrings().permissions;
  const { permissions } = useServices();
  const remedyPermission = usePermissionRemedy();
  const { isLocationServiceEnabled, foregroundLocation } = useAppSelector(selectPermissions);
  const canPrompt = isLocationServiceEnabled && foregroundLocation === 'undetermined';

  function enableLocation() {
    if (isLocationServiceEnabled) remedyPermission('foregroundLocation');
    else void logOnFailure('openLocationSettings', permissions.openLocationSettings());
  }

  return (
    <EmptyState
      icon="location-outline"
      title={title}
      body={isLocationServiceEnabled ? body : strings.serviceOffBody}
    >
      <Button
        label={canPrompt ? strings.allowLocation : strings.openSettings}
        onPress={enableLocation}
      />
    </EmptyState>
  );
}
