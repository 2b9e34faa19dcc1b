import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { createDeviceService } from './device';

jest.mock('expo-application', () => ({
  applicationId: 'kr.gilmok.app',
  nativeApplicationVersion: '1.2.3',
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it('describes the installed app', () => {
  expect(createDeviceService()).toMatchObject({
    platform: Platform.OS,
    applicationId: 'kr.gilmok.app',
    appVersion: '1.2.3',
  });
});

it.each([
  [['ko', 'en'], 'ko'],
  [['en', 'ko'], 'en'],
  [['ja', 'ko'], 'ko'],
  [['ja'], 'en'],
])('maps the preferred languages %j to %s', (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  expect(createDeviceService().getLanguage()).toBe(expectedLanguage);
});

it('releases the keep-awake lock that it took', () => {
  const device = createDeviceService();
  device.setKeepAwake(true);
  device.setKeepAwake(false);
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

it('logs a keep-awake failure instead of rejecting', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const failure = new Error('No current activity');
  deactivateKeepAwake.mockRejectedValueOnce(failure);
  createDeviceService().setKeepAwake(false);
  await new Promise(setImmediate);
  expect(warn).toHaveBeenCalledWith('Keep-awake failed', failure);
});
