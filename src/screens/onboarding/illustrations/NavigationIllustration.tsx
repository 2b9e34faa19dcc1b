import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Icon } from '../../../components/ui';
import { useStrings } from '../../../hooks/useStrings';
import { useColors } from '../../../hooks/useTheme';
import { formatDistance } from '../../../i18n/formatNumbers';
import { radii, spacing } from '../../../theme';
import { Artboard, ArtboardText } from './Artboard';
import { PHONE_SCREEN_SIZE, PhoneOutline } from './PhoneOutline';
import { SpeechBubble } from './SpeechBubble';

const STREETS_PATH = 'M16 0V312M58 0V312M128 0L146 312M0 122H168M0 186L168 174M0 240L168 252';
const GUIDANCE_PATH = 'M58 268V138Q58 122 74 122H168';
const TURN_DISTANCE_M = 1200;

function NavigationMap() {
  const colors = useColors();
  return (
    <Svg {...PHONE_SCREEN_SIZE}>
      <G fill="none">
        <Path d={STREETS_PATH} stroke={colors.mapRoad} strokeWidth={5} strokeOpacity={0.7} />
        <Path d={GUIDANCE_PATH} stroke={colors.positive} strokeWidth={8} />
      </G>
      <Circle cx={58} cy={270} r={17} fill={colors.foreground} />
      <Path d="M58 259L67 279L58 274L49 279Z" fill={colors.background} />
    </Svg>
  );
}

/** Another app gives directions while Gilmok speaks. */
export function NavigationIllustration() {
  const colors = useColors();
  const { example } = useStrings().onboarding;
  return (
    <Artboard>
      <PhoneOutline left={24}>
        <NavigationMap />
        <View style={[styles.turn, { backgroundColor: colors.positive }]}>
          <View style={styles.distance}>
            <Icon name="arrow-redo" size={22} color="background" />
            <ArtboardText variant="subtitle" color="background">
              {formatDistance(TURN_DISTANCE_M)}
            </ArtboardText>
          </View>
          <ArtboardText variant="footnote" color="background">
            {example.navigationApp}
          </ArtboardText>
        </View>
      </PhoneOutline>
      <SpeechBubble style={styles.bubble} />
    </Artboard>
  );
}

const styles = StyleSheet.create({
  turn: {
    position: 'absolute',
    top: 28,
    left: spacing.sm,
    right: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: 12,
    borderRadius: radii.md,
  },
  distance: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bubble: { top: 170, right: 0 },
});
