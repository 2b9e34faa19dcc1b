import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenSize } from '../../components/ScreenSize';
import { AppText, Headline, useBottomPadding } from '../../components/ui';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme';

/** Below this screen height the type steps down, so that the text is read without scrolling. */
const COMPACT_HEIGHT = 680;

interface StepLayoutProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  body: string;
  /** Pinned above the home bar. */
  footer: ReactNode;
}

/** The illustration takes the room that the text leaves: above it, or beside it in landscape. */
export function StepLayout({ illustration, title, body, footer, children }: StepLayoutProps) {
  const { height, isLandscape } = useScreenSize();
  const { top, left, right } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isCompact = height < COMPACT_HEIGHT;
  const paddingHorizontal = isCompact ? spacing.md : spacing.lg;
  const picture = (
    <View aria-hidden style={styles.picture}>
      {illustration}
    </View>
  );

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top + spacing.sm, paddingLeft: left, paddingRight: right, paddingBottom },
      ]}
    >
      {isLandscape && picture}
      <View style={styles.column}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
          {!isLandscape && picture}
          <View style={[styles.text, isCompact && styles.compactText, { paddingHorizontal }]}>
            <Headline variant={isCompact ? 'title' : 'display'} text={title} />
            <AppText variant={isCompact ? 'caption' : 'body'} color="foregroundSubtle">
              {body}
            </AppText>
            {children}
          </View>
        </ScrollView>
        <View style={[styles.footer, { paddingHorizontal }]}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  column: { flex: 1.25, maxWidth: MAX_CONTENT_WIDTH },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  picture: { flex: 1, minHeight: 120, marginHorizontal: spacing.md },
  text: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
  compactText: { gap: 12, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
