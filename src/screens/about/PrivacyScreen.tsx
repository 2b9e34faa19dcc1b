import { StyleSheet, View } from 'react-native';

import { LabelledSection, Pill, RowGroup, ScrollScreen } from '../../components/ui';
import { useStrings } from '../../hooks/useStrings';
import { spacing } from '../../theme';
import { InfoRow } from './InfoRow';
import { PageIntro } from './PageIntro';

export function PrivacyScreen() {
  const { about, onboarding } = useStrings();
  const strings = about.privacy;
  const { recipients, storage } = strings;
  return (
    <ScrollScreen title={strings.title}>
      <PageIntro headline={strings.headline} body={strings.intro}>
        <View style={styles.pills}>
          <Pill label={onboarding.noAccount} />
          <Pill label={strings.noAds} />
          <Pill label={strings.noAnalytics} />
        </View>
      </PageIntro>
      <LabelledSection label={strings.recipientsTitle} note={strings.recipientsNote}>
        <RowGroup>
          <InfoRow icon="grid-outline" {...recipients.publicData} />
          <InfoRow icon="image-outline" {...recipients.photos} />
          <InfoRow icon="map-outline" {...recipients.map} />
          <InfoRow icon="navigate-outline" {...recipients.navigation} />
          <InfoRow icon="phone-portrait-outline" {...recipients.system} />
        </RowGroup>
      </LabelledSection>
      <LabelledSection label={strings.storageTitle}>
        <RowGroup>
          <InfoRow icon="file-tray-full-outline" {...storage.stored} />
          <InfoRow icon="location-outline" {...storage.location} />
          <InfoRow icon="trash-outline" {...storage.erase} />
        </RowGroup>
      </LabelledSection>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
