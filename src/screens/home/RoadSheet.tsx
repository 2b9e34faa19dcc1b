import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useMemo, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable, useBottomPadding } from '../../components/ui';
import { useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, radii, spacing } from '../../theme';

const HANDLE_HEIGHT = 24;

/** Replaces the sheet in landscape. */
export function RoadSidePanel({ children }: PropsWithChildren) {
  const colors = useColors();
  const { top, right } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <View
      style={[
        styles.sidePanel,
        { backgroundColor: colors.background, borderColor: colors.outline },
        { paddingTop: top, paddingRight: right },
      ]}
    >
      <ScrollView contentContainerStyle={[styles.content, styles.sideContent, { paddingBottom }]}>
        {children}
      </ScrollView>
    </View>
  );
}

/** The library's handle only drags, and it and its background have English screen-reader labels. */
function SheetHandle() {
  const backgroundColor = useColors().mapRoad;
  const { home } = useStrings();
  const { animatedIndex, expand, collapse } = useBottomSheet();
  return (
    <Touchable
      aria-label={home.resizeList}
      hitSlop={(MIN_TARGET_SIZE - HANDLE_HEIGHT) / 2}
      onPress={() => (animatedIndex.get() < 0.5 ? expand() : collapse())}
      style={styles.handle}
    >
      <View style={[styles.indicator, { backgroundColor }]} />
    </Touchable>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { background, outline } = useColors();
  return (
    <View
      style={[style, styles.background, { backgroundColor: background, borderColor: outline }]}
    />
  );
}

export function RoadSheet({
  collapsedHeight,
  children,
}: PropsWithChildren<{ collapsedHeight: number }>) {
  const topInset = useSafeAreaInsets().top + MIN_TARGET_SIZE + spacing.md;
  const paddingBottom = useBottomPadding();
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  return (
    <BottomSheet
      // An accessible sheet would hide its rows from VoiceOver.
      accessible={false}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      topInset={topInset}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: radii.xl,
    borderWidth: 1,
    marginHorizontal: -1,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', justifyContent: 'center', height: HANDLE_HEIGHT },
  indicator: { width: 36, height: 4, borderRadius: radii.full },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  sidePanel: { width: '55%', borderLeftWidth: 1 },
  sideContent: { flexGrow: 1, paddingTop: spacing.md },
});
