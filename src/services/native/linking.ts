import * as Linking from 'expo-linking';

import type { LinkingService } from '../interfaces/device';

export const linkingService: LinkingService = {
  canOpenUrl: (url) => Linking.canOpenURL(url),
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
