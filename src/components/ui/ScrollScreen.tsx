import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Screen, useBottomPadding } from './Screen';

/** A titled screen whose sections scroll. */
export function ScrollScreen({ title, children }: PropsWithChildren<{ title: string }>) {
  const paddingBottom = useBottomPadding() + spacing.md;
  return (
    <Screen title={title}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.md },
});
