import { useAppSelector } from '../hooks/useAppStore';
import { usePermissionRemedy } from '../hooks/usePermissionRemedy';
import { useStrings } from '../hooks/useStrings';
import type { PermissionKind, PermissionState } from '../services/interfaces/permissions';
import { selectPermissions } from '../store/location/locationSlice';
import { Banner, type IconName } from './ui';

interface Limitation {
  messageKey: 'approximate' | 'foregroundOnly' | 'notificationsOff';
  icon: IconName;
  kind: PermissionKind;
}

function findLimitation(permissions: PermissionState): Limitation | null {
  if (!permissions.isLocationPrecise) {
    return { messageKey: 'approximate', icon: 'locate-outline', kind: 'foregroundLocation' };
  }
  if (permissions.backgroundLocation !== 'granted') {
    return {
      messageKey: 'foregroundOnly',
      icon: 'phone-portrait-outline',
      kind: 'backgroundLocation',
    };
  }
  if (permissions.notifications !== 'granted') {
    return {
      messageKey: 'notificationsOff',
      icon: 'notifications-off-outline',
      kind: 'notifications',
    };
  }
  return null;
}

/** Names the missing permission that limits the radar most. A driver is told only of location. */
export function PermissionBanner({ isDriving = false }: { isDriving?: boolean }) {
  const strings = useStrings().permissions;
  const remedyPermission = usePermissionRemedy();
  const limitation = findLimitation(useAppSelector(selectPermissions));
  if (!limitation || (isDriving && limitation.kind === 'notifications')) return null;
  return (
    <Banner
      icon={limitation.icon}
      message={strings[limitation.messageKey]}
      action={{ label: strings.turnOn, onPress: () => remedyPermission(limitation.kind) }}
    />
  );
}
