import { Image } from 'react-native';

import appIcon from '../../assets/images/icon.png';
import { useColors } from '../hooks/useTheme';

const CORNER_RADIUS_RATIO = 0.225;

/** The app's icon, as a home screen shows it. Decorative: the text beside it carries the label. */
export function AppMark({ size }: { size: number }) {
  const { outline } = useColors();
  return (
    <Image
      aria-hidden
      source={appIcon}
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_RADIUS_RATIO,
        borderWidth: 1,
        borderColor: outline,
      }}
    />
  );
}
