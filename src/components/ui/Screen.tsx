import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, spacing } from '../../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface ScreenProps extends PropsWithChildren {
  /** Shows a header with a back button. */
  title?: string;
  headerAction?: ReactNode;
  /** Pinned above the home bar. */
  footer?: ReactNode;
}

/** The padding that keeps the end of a list, or a pinned button, clear of the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.sm) + spacing.sm;
}

/** Actions pinned above the home bar. Its hairline is the edge that content scrolls beneath. */
export function Footer({ children }: PropsWithChildren) {
  const borderColor = useColors().outline;
  const paddingBottom = useBottomPadding();
  return <View style={[styles.footer, { borderColor, paddingBottom }]}>{children}</View>;
}

/** Without a `footer` the content reaches the bottom edge, and pads itself by `useBottomPadding`. */
export function Screen({ title, headerAction, footer, children }: ScreenProps) {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <View style={styles.column}>
        {title !== undefined && (
          <View style={styles.header}>
            <BackButton />
            <AppText
              role="heading"
              variant="heading"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </AppText>
            <View style={styles.headerAction}>{headerAction}</View>
          </View>
        )}
        <View style={styles.content}>{children}</View>
        {footer && <Footer>{footer}</Footer>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  headerAction: { minWidth: MIN_TARGET_SIZE },
  content: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: 12, borderTopWidth: 1 },
});
