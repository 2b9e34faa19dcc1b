import { useState } from 'react';

import { useAppSelector } from '../hooks/useAppStore';
import { usePermissionRemedy } from '../hooks/usePermissionRemedy';
import { useStrings } from '../hooks/useStrings';
import type { PermissionKind, PermissionState } from '../services/interfaces/permissions';
import { selectPermissions } from '../store/location/locationSlice';
import { Banner, Button, Dialog, type IconName } from './ui';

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
  const { permissions: strings, onboarding } = useStrings();
  const remedyPermission = usePermissionRemedy();
  const limitation = findLimitation(useAppSelector(selectPermissions));
  const [isDisclosing, setIsDisclosing] = useState(false);
  if (!limitation || (isDriving && limitation.kind === 'notifications')) return null;

  const { icon, messageKey, kind } = limitation;
  function remedy() {
    setIsDisclosing(false);
    remedyPermission(kind);
  }
  // Background location is never asked for without saying what it is used for.
  const onPress = kind === 'backgroundLocation' ? () => setIsDisclosing(true) : remedy;
  return (
    <>
      <Banner
        icon={icon}
        message={strings[messageKey]}
        action={{ label: strings.turnOn, onPress }}
      />
      <Dialog
        isVisible={isDisclosing}
        title={strings.allowAlways}
        body={onboarding.backgroundLocation.body}
        onCancel={() => setIsDisclosing(false)}
      >
        <Button label={onboarding.continue} onPress={remedy} />
      </Dialog>
    </>
  );
}
