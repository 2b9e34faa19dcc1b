import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../interfaces/device';

/** iOS is `inactive` while the app is still visible, as under a system prompt or Control Centre. */
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export const appLifecycle: AppLifecycle = {
  // A launch for a background task starts in `background` on both platforms.
  isForeground: () => isForegroundState(AppState.currentState),

  onChange(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    AppState.addEventListener('change', (state) => {
      const isForeground = isForegroundState(state);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
  },
};
