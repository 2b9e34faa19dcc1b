import { execFileSync } from 'node:child_process';
import path from 'node:path';

import koreanTexts from '../assets/locales/ko.json';

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: path.resolve(__dirname, '..'), env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  return JSON.parse(output.toString())._internal.modResults;
}

const { ios, android } = introspectConfig();

describe('iOS', () => {
  // The development client adds the local-network text, and strips it from release builds.
  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  it('asks only for location and photos', () => {
    expect(usageKeys.sort()).toEqual([
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(usageKeys)('explains %s in English and Korean', (key) => {
    expect(ios.infoPlist[key]).not.toContain('$(PRODUCT_NAME)');
    expect(koreanTexts.ios[key]).toMatch(/[가-힣]/);
  });

  it('runs in the background only for audio and location', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  it('may query the navigation apps', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(['nmap', 'kakaomap', 'tmap']);
  });

  it('has no push entitlement, nor any other', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('supports landscape', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const listPermissions = ({ isRemoved }) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].split('.').at(-1))
      .sort();

  it('declares only the permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    'AD_ID',
    'CAMERA',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECORD_AUDIO',
  ])('removes %s when a library declares it', (permission) => {
    expect(listPermissions({ isRemoved: true })).toContain(permission);
  });

  it('turns cloud backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('may query the navigation apps', () => {
    const schemes = manifest.queries
      .flatMap((query) => query.intent)
      .map((intent) => intent.data[0].$['android:scheme']);
    expect(schemes).toEqual(['https', 'nmap', 'kakaomap', 'tmap', 'geo']);
  });

  it('raises the AsyncStorage limit to 200 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });
});
