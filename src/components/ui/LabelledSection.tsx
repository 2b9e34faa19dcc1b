import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';

interface LabelledSectionProps extends PropsWithChildren {
  label: string;
  note?: string;
}

/** A muted label over its content, with an optional note beneath. */
export function LabelledSection({ label, note, children }: LabelledSectionProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="foregroundSubtle" style={styles.text}>
        {label}
      </AppText>
      {children}
      {note && (
        <AppText variant="footnote" color="foregroundSubtle" style={styles.text}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
});
