import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'react-redux';

import { useColors } from '../../src/hooks/useTheme';
import type { AppStore } from '../../src/store/createAppStore';
import { selectTrip } from '../../src/store/trip/tripSlice';
import { spacing } from '../../src/theme';
import type { Preview } from '../preview/createPreview';
import { createDevHandle } from '../preview/devHandle';
import { ControlDrawer } from './ControlDrawer';
import { ControlPanel } from './ControlPanel';
import { LockScreen } from './LockScreen';
import { PhoneFrame } from './PhoneFrame';
import { ControlsContext } from './useControls';

const MIN_FRAMED_WINDOW = { width: 900, height: 600 };
const MAX_FRAME_HEIGHT = 860;
const PANEL_WIDTH = 400;

/** Returns the wrapper that puts the simulator's controls around the app. */
export function createPreviewShell(preview: Preview) {
  return function PreviewShell({ children }: PropsWithChildren) {
    const colors = useColors();
    const controls = useConnectedControls(preview);
    const { width, height } = useWindowDimensions();
    const isFramed = width >= MIN_FRAMED_WINDOW.width && height >= MIN_FRAMED_WINDOW.height;
    const frameHeight = Math.min(MAX_FRAME_HEIGHT, height - 2 * spacing.md);

    return (
      <ControlsContext value={controls}>
        <View style={[styles.desk, { backgroundColor: colors.surfaceRaised }]}>
          <PhoneFrame height={isFramed ? frameHeight : null}>
            {children}
            <LockScreen />
          </PhoneFrame>
          {isFramed ? (
            <View style={{ width: PANEL_WIDTH, height: frameHeight }}>
              <ControlPanel />
            </View>
          ) : (
            <ControlDrawer />
          )}
        </View>
      </ControlsContext>
    );
  };
}

/** Makes the car follow the app's trip, and publishes the handle for browser tests. */
function useConnectedControls(preview: Preview) {
  const appStore = useStore() as AppStore;
  const handle = useMemo(() => createDevHandle(preview, appStore), [preview, appStore]);

  useEffect(() => {
    const followTrip = () => preview.simulator.followTrip(selectTrip(appStore.getState()));
    followTrip();
    globalThis.gilmokDev = handle;
    return appStore.subscribe(followTrip);
  }, [preview, appStore, handle]);

  return useMemo(() => ({ handle, store: preview.store }), [handle, preview]);
}

const styles = StyleSheet.create({
  desk: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
