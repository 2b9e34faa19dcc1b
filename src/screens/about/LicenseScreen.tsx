import { useLocalSearchParams } from 'expo-router';

import { NotFound } from '../../components/NotFound';
import { AppText, ScrollScreen } from '../../components/ui';
import { getLicenseText, LICENSED_WORKS } from './licenses';

export function LicenseScreen() {
  const { name } = useLocalSearchParams<{ name: string }>();
  const work = LICENSED_WORKS.find((candidate) => candidate.name === name);
  if (!work) return <NotFound />;
  return (
    <ScrollScreen title={work.license}>
      <AppText role="heading" variant="subtitle">
        {work.name}
      </AppText>
      <AppText selectable variant="caption" color="foregroundSubtle">
        {getLicenseText(work.paragraphIndexes)}
      </AppText>
    </ScrollScreen>
  );
}
