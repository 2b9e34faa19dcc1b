import { StyleSheet, View } from 'react-native';

import { AppText, Banner, ScrollScreen } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';
import { AppMark } from '../../components/AppMark';
import { PageIntro } from './PageIntro';

export function AboutScreen() {
  const strings = useStrings().about;
  const { device } = useServices();
  return (
    <ScrollScreen title={strings.title}>
      <View style={styles.identity}>
        <AppMark size={128} />
        <AppText variant="headline" style={styles.name}>
          {strings.appName}
        </AppText>
        <AppText isFigure selectable variant="caption" color="foregroundSubtle">
          {strings.version(device.appVersion)}
        </AppText>
      </View>
      <PageIntro headline={strings.headline} body={strings.story} />
      <Banner icon="car-outline" color="primaryForeground" message={strings.safety} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.lg },
  name: { marginTop: spacing.md },
});
