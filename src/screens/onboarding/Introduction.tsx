import { StyleSheet, View } from 'react-native';

import { Button, Pill } from '../../components/ui';
import { useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';
import { NetworkIllustration } from './illustrations/NetworkIllustration';
import { StepLayout } from './StepLayout';

export function Introduction({ onContinue }: { onContinue: () => void }) {
  const strings = useStrings().onboarding;
  return (
    <StepLayout
      illustration={<NetworkIllustration />}
      title={strings.title}
      body={strings.body}
      footer={<Button label={strings.continue} onPress={onContinue} />}
    >
      <View style={styles.pills}>
        <Pill icon="lock-closed" label={strings.noAccount} />
        <Pill icon="phone-portrait" label={strings.staysOnPhone} />
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
