// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { withDocumentsBackupExclusion } from './plugins/withDocumentsBackupExclusion';
import { withoutRemoteCapabilities } from './plugins/withoutRemoteCapabilities';
import { withQueriedSchemes } from './plugins/withQueriedSchemes';
import { LANGUAGES } from './src/domain/language';
import { darkColors, lightColors } from './src/theme/colors';

const APPLICATION_ID = 'kr.gilmok.app';
const NAVIGATION_SCHEMES = ['nmap', 'kakaomap', 'tmap'];
const ASYNC_STORAGE_SIZE_MB = 200;

/** Libraries and their Maven dependencies declare these; the app uses none of them. */
const BLOCKED_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.gms.permission.AD_ID',
];

const baseConfig: ExpoConfig = {
  name: 'Gilmok',
  slug: 'gilmok',
  scheme: 'gilmok',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', ko: './assets/locales/ko.json' },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishTexts.ios,
      // For speech in the background; expo-location adds `location`.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: darkColors.surface,
    },
    // expo-task-manager schedules persisted jobs, which need this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    '@rnmapbox/maps',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        // On Android the location service keeps the voice alive, so no media service is declared.
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: darkColors.routeShield },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: lightColors.background,
        dark: {
          image: './assets/images/splash-icon.png',
          backgroundColor: darkColors.background,
        },
      },
    ],
  ],
};

/** These are applied before `plugins`, and mods run in reverse order, so they have the last word. */
function applyLocalPlugins(initialConfig: ExpoConfig): ExpoConfig {
  let config = withoutRemoteCapabilities(initialConfig);
  config = withDocumentsBackupExclusion(config);
  config = withAsyncStorageSize(config, ASYNC_STORAGE_SIZE_MB);
  return withQueriedSchemes(config, {
    ios: NAVIGATION_SCHEMES,
    android: [...NAVIGATION_SCHEMES, 'geo'],
  });
}

export default applyLocalPlugins(baseConfig);
