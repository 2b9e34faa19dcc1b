import type { LinkingService } from '../../src/services/interfaces/device';

interface FakeLinkingService extends LinkingService {
  /** The URL schemes that have a handler, without the colon, such as "https" or "nmap". */
  supportedSchemes: string[];
  openedUrls: string[];
}

export function createFakeLinkingService(supportedSchemes = ['https']): FakeLinkingService {
  const isSupported = (url: string) =>
    linking.supportedSchemes.some((scheme) => url.startsWith(`${scheme}:`));

  const linking: FakeLinkingService = {
    supportedSchemes,
    openedUrls: [],
    canOpenUrl: (url) => Promise.resolve(isSupported(url)),
    openUrl(url) {
      if (!isSupported(url)) return Promise.reject(new Error(`No app handles url "${url}"`));
      linking.openedUrls.push(url);
      return Promise.resolve();
    },
  };
  return linking;
}
