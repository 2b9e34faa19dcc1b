import { View } from 'react-native';

import { useColors } from '../../hooks/useTheme';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().outline }} />;
}
