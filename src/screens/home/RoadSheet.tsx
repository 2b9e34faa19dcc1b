import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '../../components/ui';
import { useColors } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, radii, spacing } from '../../theme';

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

export function RoadSheet({
  collapsedHeight,
  children,
}: PropsWithChildren<{ collapsedHeight: number }>) {
  const colors = useColors();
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
      backgroundStyle={[
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.outline },
      ]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.mapRoad }]}
    >
      <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.xl, borderWidth: 1, marginHorizontal: -1 },
  handle: { width: 36 },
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
