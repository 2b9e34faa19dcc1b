import { LabelledSection, RowGroup, type IconName } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePermissionRemedy } from '../../hooks/usePermissionRemedy';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import type { PermissionKind, PermissionState } from '../../services/interfaces/permissions';
import { logOnFailure } from '../../store/asyncHelpers';
import { selectPermissions } from '../../store/location/locationSlice';
import { LinkRow } from './LinkRow';

const ICONS: Record<PermissionKind, IconName> = {
  foregroundLocation: 'location-outline',
  backgroundLocation: 'navigate-outline',
  notifications: 'notifications-outline',
  photoLibrary: 'images-outline',
};

/** Android's photo picker needs no permission. */
const KINDS_BY_PLATFORM = {
  ios: ['foregroundLocation', 'backgroundLocation', 'notifications', 'photoLibrary'],
  android: ['foregroundLocation', 'backgroundLocation', 'notifications'],
} as const;

const STATUS_COLORS = {
  granted: 'positive',
  undetermined: 'foregroundSubtle',
  denied: 'market',
  approximate: 'market',
  serviceOff: 'market',
} as const;

function getRowStatus(kind: PermissionKind, state: PermissionState): keyof typeof STATUS_COLORS {
  if (kind !== 'foregroundLocation') return state[kind];
  if (!state.isLocationServiceEnabled) return 'serviceOff';
  return state[kind] === 'granted' && !state.isLocationPrecise ? 'approximate' : state[kind];
}

export function PermissionSettings() {
  const { settings: strings, onboarding } = useStrings();
  const { device, permissions } = useServices();
  const state = useAppSelector(selectPermissions);
  const remedyPermission = usePermissionRemedy();

  function changePermission(kind: PermissionKind) {
    if (getRowStatus(kind, state) === 'serviceOff') {
      void logOnFailure('openLocationSettings', permissions.openLocationSettings());
    } else if (kind === 'backgroundLocation' && state.foregroundLocation !== 'granted') {
      remedyPermission('foregroundLocation');
    } else {
      remedyPermission(kind);
    }
  }

  return (
    // A row can prompt for background location, so the note repeats its disclosure.
    <LabelledSection label={strings.permissions} note={onboarding.backgroundLocation.body}>
      <RowGroup>
        {KINDS_BY_PLATFORM[device.platform].map((kind) => {
          const status = getRowStatus(kind, state);
          return (
            <LinkRow
              key={kind}
              icon={ICONS[kind]}
              label={strings.permissionNames[kind]}
              value={strings.permissionStatuses[status]}
              valueColor={STATUS_COLORS[status]}
              hint={strings.permissionHint}
              onPress={() => changePermission(kind)}
            />
          );
        })}
      </RowGroup>
    </LabelledSection>
  );
}
