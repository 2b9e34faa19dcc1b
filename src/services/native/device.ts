import * as Application from 'expo-application';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { LANGUAGES, type Language } from '../../domain/language';
import type { DeviceService, HapticPattern } from '../interfaces/device';

const KEEP_AWAKE_TAG = 'driving';

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Returns the first of the user's languages that the app speaks. */
function getLanguage(): Language {
  const [language = 'en'] = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((supportedLanguage) => supportedLanguage === languageCode),
  );
  return language;
}

export function createDeviceService(): DeviceService {
  const { applicationId, nativeApplicationVersion } = Application;
  if (applicationId === null || nativeApplicationVersion === null) {
    throw new Error('expo-application returned no applicationId or nativeApplicationVersion');
  }

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    applicationId,
    appVersion: nativeApplicationVersion,
    getLanguage,
    createUuid: () => randomUUID(),

    playHaptic(pattern) {
      HAPTIC_PLAYERS[pattern]().catch((error: unknown) => console.warn('Haptic failed', error));
    },

    setKeepAwake(isEnabled) {
      const setState = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      // Android rejects when it has no activity, and then there is no screen to keep awake.
      setState(KEEP_AWAKE_TAG).catch((error: unknown) => console.warn('Keep-awake failed', error));
    },
  };
}
