import { ScrollScreen } from '../../components/ui';
import { useStrings } from '../../hooks/useStrings';
import { AboutLinks } from './AboutLinks';
import { AppearanceSettings } from './AppearanceSettings';
import { CategorySettings } from './CategorySettings';
import { ClearDataButton } from './ClearDataButton';
import { PermissionSettings } from './PermissionSettings';
import { RefreshSettings } from './RefreshSettings';
import { VoiceSettings } from './VoiceSettings';

export function SettingsScreen() {
  return (
    <ScrollScreen title={useStrings().settings.title}>
      <VoiceSettings />
      <CategorySettings />
      <AppearanceSettings />
      <RefreshSettings />
      <PermissionSettings />
      <AboutLinks />
      <ClearDataButton />
    </ScrollScreen>
  );
}
