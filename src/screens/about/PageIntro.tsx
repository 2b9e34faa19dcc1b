import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Headline } from '../../components/ui';
import { spacing } from '../../theme';

interface PageIntroProps extends PropsWithChildren {
  headline: string;
  body: string;
}

export function PageIntro({ headline, body, children }: PageIntroProps) {
  return (
    <View style={styles.intro}>
      <Headline text={headline} />
      <AppText color="foregroundSubtle">{body}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.sm, paddingHorizontal: spacing.xs } });
