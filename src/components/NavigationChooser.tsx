import { useEffect, useState } from 'react';

import {
  getNavigationUrl,
  getWebNavigationUrl,
  type Destination,
  type NavigationApp,
} from '../domain/navigation/navigationLinks';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useServices } from '../hooks/useServices';
import { useStrings } from '../hooks/useStrings';
import { Button, Dialog } from './ui';

const KOREAN_APPS = ['naver', 'kakao', 'tmap'] as const;

type KoreanApp = (typeof KOREAN_APPS)[number];

interface NavigationChooserProps {
  destination: Destination;
  isVisible: boolean;
  onClose: () => void;
}

function useInstalledApps({ lat, lng, name }: Destination): KoreanApp[] {
  const { linking, device } = useServices();
  const [installedApps, setInstalledApps] = useState<KoreanApp[]>([]);
  useEffect(() => {
    const checks = KOREAN_APPS.map((app) =>
      linking.canOpenUrl(getNavigationUrl(app, { lat, lng, name }, device)).catch(() => false),
    );
    void Promise.all(checks).then((canOpen) =>
      setInstalledApps(KOREAN_APPS.filter((_, index) => canOpen[index])),
    );
  }, [lat, lng, name, linking, device]);
  return installedApps;
}

/** Hands `destination` to an installed navigation app, and to the web when that fails. */
export function NavigationChooser({ destination, isVisible, onClose }: NavigationChooserProps) {
  const strings = useStrings().navigation;
  const { linking, device } = useServices();
  const installedApps = useInstalledApps(destination);

  const { run: openApp } = useAsyncAction(async (app: NavigationApp | 'web') => {
    onClose();
    const openWeb = () => linking.openUrl(getWebNavigationUrl(destination));
    if (app === 'web') await openWeb();
    else await linking.openUrl(getNavigationUrl(app, destination, device)).catch(openWeb);
  }, strings.failed);

  return (
    <Dialog isVisible={isVisible} title={strings.chooserTitle} onCancel={onClose}>
      {installedApps.map((app) => (
        <Button
          key={app}
          variant="secondary"
          label={strings.apps[app]}
          onPress={() => openApp(app)}
        />
      ))}
      <Button
        variant="secondary"
        label={strings.systemApps[device.platform]}
        onPress={() => openApp('system')}
      />
      {installedApps.length === 0 && (
        <Button variant="secondary" label={strings.web} onPress={() => openApp('web')} />
      )}
    </Dialog>
  );
}
