import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon } from '../../src/components/ui';
import { toKoreanTime } from '../../src/domain/time/koreanTime';
import { useColors } from '../../src/hooks/useTheme';
import { spacing } from '../../src/theme';
import { useControls } from './useControls';
import { useDragCancelsClick } from './useDragCancelsClick';

const FRAME_ID = 'phone-frame';
const SCREEN_WIDTH = 390;
const BEZEL_WIDTH = 8;
const SCREEN_RADIUS = 40;

interface PhoneFrameProps extends PropsWithChildren {
  /** Null fills the window, with no frame. The children stay mounted when it changes. */
  height: number | null;
}

export function PhoneFrame({ height, children }: PhoneFrameProps) {
  const colors = useColors();
  const isFramed = height !== null;
  useModalClip(height);
  useDragCancelsClick();

  return (
    <View
      id={FRAME_ID}
      style={[
        isFramed ? [styles.frame, { height }] : styles.fill,
        { backgroundColor: colors.background },
      ]}
    >
      {isFramed && <StatusBar />}
      <View style={styles.screen}>{children}</View>
      {isFramed && <View style={[styles.homeBar, { backgroundColor: colors.foregroundSubtle }]} />}
    </View>
  );
}

function StatusBar() {
  const { now, network } = useControls().world;
  return (
    <View aria-hidden style={styles.statusBar}>
      <AppText variant="bodyStrong" isFigure style={styles.time}>
        {toKoreanTime(now).format('H:mm')}
      </AppText>
      <Icon name={network === 'airplane' ? 'airplane' : 'cellular'} size={16} />
      <Icon name="battery-full" size={22} />
    </View>
  );
}

/** In a browser, a Modal renders outside the app's root and would cover the whole window. */
function useModalClip(frameHeight: number | null): void {
  const windowSize = useWindowDimensions();
  useEffect(() => {
    if (frameHeight === null || typeof document === 'undefined') return;
    const frame = document.getElementById(FRAME_ID)?.getBoundingClientRect();
    if (!frame) return;
    const styleElement = document.createElement('style');
    // `contain` makes this element the containing block of the modal's fixed-position children.
    styleElement.textContent = `body > div:has([aria-modal]) {
      position: fixed; contain: paint; z-index: 1; border-radius: ${SCREEN_RADIUS}px;
      left: ${frame.left + BEZEL_WIDTH}px; width: ${SCREEN_WIDTH}px;
      top: ${frame.top + BEZEL_WIDTH}px; height: ${frameHeight - 2 * BEZEL_WIDTH}px;
    }`;
    document.head.append(styleElement);
    return () => styleElement.remove();
  }, [frameHeight, windowSize]);
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: 'stretch' },
  frame: {
    width: SCREEN_WIDTH + 2 * BEZEL_WIDTH,
    borderWidth: BEZEL_WIDTH,
    borderColor: '#000000',
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    overflow: 'hidden',
  },
  screen: { flex: 1, overflow: 'hidden' },
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 44,
    paddingHorizontal: spacing.xl,
  },
  time: { flex: 1 },
  homeBar: { alignSelf: 'center', width: 120, height: 4, borderRadius: 2, marginVertical: 7 },
});
