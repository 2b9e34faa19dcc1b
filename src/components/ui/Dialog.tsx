import type { PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Panel } from './Panel';
import { useBottomPadding } from './Screen';

interface DialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  body?: string;
  cancelLabel?: string;
  onCancel: () => void;
}

/** A question at the bottom of the screen. `children` are its answers, above the cancel button. */
export function Dialog({ isVisible, title, body, cancelLabel, onCancel, children }: DialogProps) {
  const colors = useColors();
  const strings = useStrings();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomPadding();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      onRequestClose={onCancel}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop, paddingBottom }]}>
        <Pressable aria-hidden onPress={onCancel} style={StyleSheet.absoluteFill} />
        <Panel style={styles.panel}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            {body && <AppText color="foregroundSubtle">{body}</AppText>}
            <View style={styles.answers}>
              {children}
              <Button
                variant="plain"
                size="regular"
                label={cancelLabel ?? strings.common.cancel}
                onPress={onCancel}
              />
            </View>
          </ScrollView>
        </Panel>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
  },
  panel: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, borderRadius: radii.xl },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  answers: { gap: spacing.sm, marginTop: spacing.md },
});
