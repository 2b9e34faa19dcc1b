import * as Linking from 'expo-linking';

import { linkingService } from './linking';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

it('reports whether an app handles a URL', async () => {
  Linking.canOpenURL.mockImplementation(async (url) => url.startsWith('nmap:'));
  expect(await linkingService.canOpenUrl('nmap://navigation')).toBe(true);
  expect(await linkingService.canOpenUrl('tmap://route')).toBe(false);
});

it('rejects when no app opens a URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await expect(linkingService.openUrl('tmap://route')).rejects.toThrow('No activity found');
});
