import { createContext, use, useSyncExternalStore } from 'react';

import type { DevHandle } from '../preview/devHandle';
import type { PreviewStore } from '../preview/previewStore';

export const ControlsContext = createContext<{ handle: DevHandle; store: PreviewStore } | null>(
  null,
);

/** Re-renders on every change of `world`. */
export function useControls() {
  const controls = use(ControlsContext);
  if (!controls) throw new Error('useControls requires a ControlsContext provider');
  const { handle, store } = controls;
  return { handle, world: useSyncExternalStore(store.subscribe, store.getState) };
}
