import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { captureRef } from 'react-native-view-shot';

import type { Services } from '../../src/services/interfaces';
import type { FakeServices } from '../fakes/createFakeServices';
import type { PreviewStore } from './previewStore';

/** Extends the fakes with what a person can see or hear. The fakes still record every call. */
export function createDeviceServices(
  fakes: FakeServices,
  store: PreviewStore,
  restoration: Promise<unknown>,
) {
  return {
    device: {
      ...fakes.device,
      // The fake's ids would repeat after a reload.
      createUuid: () => randomUUID(),
      getLanguage: () => (getLocales()[0].languageCode === 'ko' ? 'ko' : 'en'),
    },

    permissions: {
      ...fakes.permissions,
      getState: () => restoration.then(() => store.getState().permissions),
      async request(kind) {
        const { permissions, promptAnswer } = store.getState();
        fakes.permissions.state = permissions;
        fakes.permissions.answers[kind] = promptAnswer;
        await fakes.permissions.request(kind);
        store.update({ permissions: fakes.permissions.state });
      },
    },

    speech: {
      async speak(segments, volume) {
        await fakes.speech.speak(segments, volume);
        store.update({ lastSpokenText: segments.map(({ text }) => text).join(' · ') });
        // Not awaited to its end: a browser with no voices never reports one.
        for (const { text, language } of segments) Speech.speak(text, { language, volume });
      },
      async stop() {
        await fakes.speech.stop();
        await Speech.stop();
      },
    },

    notifications: {
      ...fakes.notifications,
      show(notification) {
        store.update({ notification });
        return fakes.notifications.show(notification);
      },
      dismiss() {
        store.update({ notification: null });
        return fakes.notifications.dismiss();
      },
    },

    linking: {
      ...fakes.linking,
      async openUrl(url) {
        await fakes.linking.openUrl(url);
        store.update({ lastOpenedUrl: url });
      },
    },

    photoLibrary: {
      ...fakes.photoLibrary,
      async savePhoto(uri) {
        const result = await fakes.photoLibrary.savePhoto(uri);
        if (result === 'saved') store.update({ lastSavedPhotoUri: uri });
        return result;
      },
    },

    posterCapture: {
      async capture(view, sizePx) {
        await fakes.posterCapture.capture(view, sizePx);
        return captureRef({ current: view }, { ...sizePx, format: 'png', result: 'data-uri' });
      },
    },
  } satisfies Partial<Services>;
}
