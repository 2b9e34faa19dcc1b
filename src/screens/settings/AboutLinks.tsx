import { useRouter } from 'expo-router';

import { LabelledSection, RowGroup } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { LinkRow } from './LinkRow';

export function AboutLinks() {
  const router = useRouter();
  const { about, settings } = useStrings();
  const { device } = useServices();
  return (
    <LabelledSection label={settings.about}>
      <RowGroup>
        <LinkRow
          icon="information-circle-outline"
          label={about.title}
          value={device.appVersion}
          onPress={() => router.navigate('/settings/about')}
        />
        <LinkRow
          icon="layers-outline"
          label={about.sources.title}
          onPress={() => router.navigate('/settings/sources')}
        />
        <LinkRow
          icon="lock-closed-outline"
          label={about.privacy.title}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <LinkRow
          icon="document-text-outline"
          label={about.licenses.title}
          onPress={() => router.navigate('/settings/licenses')}
        />
      </RowGroup>
    </LabelledSection>
  );
}
