import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  PermissionKind,
  PermissionService,
  PermissionStatus,
} from '../interfaces/permissions';

const ANDROID_LOCATION_SETTINGS = 'android.settings.LOCATION_SOURCE_SETTINGS';

/** iOS reports access to a limited selection as granted. */
async function getPhotoLibraryStatus(): Promise<PermissionStatus> {
  if (Platform.OS === 'android') return 'granted';
  return (await ImagePicker.getMediaLibraryPermissionsAsync()).status;
}

function isPrecise({ ios, android }: Location.LocationPermissionResponse): boolean {
  return ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
}

export function createPermissionService(): PermissionService {
  let hasRequestedNotifications = false;

  async function getNotificationStatus(): Promise<PermissionStatus> {
    const response = await Notifications.getPermissionsAsync();
    const status: PermissionStatus = response.status;
    // Android 13 and later report "denied" before the first prompt too.
    const canPrompt = status === 'denied' && response.canAskAgain && !hasRequestedNotifications;
    return canPrompt ? 'undetermined' : status;
  }

  const requesters: Record<PermissionKind, () => Promise<unknown>> = {
    foregroundLocation: () => Location.requestForegroundPermissionsAsync(),
    // After "Allow once", iOS shows no prompt and this resolves as denied after 1.5 s.
    backgroundLocation: () => Location.requestBackgroundPermissionsAsync(),
    async notifications() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
      hasRequestedNotifications = true;
    },
    async photoLibrary() {
      if (Platform.OS === 'ios') await ImagePicker.requestMediaLibraryPermissionsAsync();
    },
  };

  return {
    async getState() {
      const [foreground, background, notifications, photoLibrary, isLocationServiceEnabled] =
        await Promise.all([
          Location.getForegroundPermissionsAsync(),
          Location.getBackgroundPermissionsAsync(),
          getNotificationStatus(),
          getPhotoLibraryStatus(),
          Location.hasServicesEnabledAsync(),
        ]);
      return {
        foregroundLocation: foreground.status,
        backgroundLocation: background.status,
        notifications,
        photoLibrary,
        isLocationPrecise: isPrecise(foreground),
        isLocationServiceEnabled,
      };
    },

    async request(kind) {
      await requesters[kind]();
    },

    openAppSettings: () => Linking.openSettings(),

    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent(ANDROID_LOCATION_SETTINGS)
        : Linking.openSettings(),
  };
}
