import { Banner } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePermissionRemedy } from '../../hooks/usePermissionRemedy';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { selectPermissions } from '../../store/location/locationSlice';
import type { PermissionStepKind } from './permissionSteps';

interface PermissionFeedbackProps {
  kind: PermissionStepKind;
  isAnswered: boolean;
}

/** Says what the system will ask and, once it is answered, what the answer means. */
export function PermissionFeedback({ kind, isAnswered }: PermissionFeedbackProps) {
  const strings = useStrings();
  const { device } = useServices();
  const permissions = useAppSelector(selectPermissions);
  const remedyPermission = usePermissionRemedy();
  const { promptHints, granted, denied } = strings.onboarding[kind];
  const remedy = { label: strings.permissions.turnOn, onPress: () => remedyPermission(kind) };

  if (!isAnswered) {
    const hint = promptHints[device.platform];
    return <Banner icon="information-circle" color="primaryForeground" message={hint} />;
  }
  if (permissions[kind] !== 'granted') {
    return <Banner icon="alert-circle" message={denied} action={remedy} />;
  }
  if (kind === 'foregroundLocation' && !permissions.isLocationPrecise) {
    return <Banner icon="alert-circle" message={strings.permissions.approximate} action={remedy} />;
  }
  return <Banner icon="checkmark-circle" color="positive" message={granted} />;
}
