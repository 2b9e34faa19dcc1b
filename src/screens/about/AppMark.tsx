import { Image } from 'react-native';

import appIcon from '../../../assets/images/icon.png';

const CORNER_RADIUS_RATIO = 0.225;

/** The app's icon, as a home screen shows it. Decorative: the app's name stands beside it. */
export function AppMark({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={appIcon}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
