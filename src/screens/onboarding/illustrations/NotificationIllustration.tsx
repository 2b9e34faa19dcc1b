import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Divider, Panel } from '../../../components/ui';
import { useStrings } from '../../../hooks/useStrings';
import { useColors } from '../../../hooks/useTheme';
import { radii, spacing } from '../../../theme';
import { AppMark } from '../../../components/AppMark';
import { Artboard, ArtboardText } from './Artboard';
import { PHONE_SCREEN_SIZE, PhoneOutline } from './PhoneOutline';

function Wallpaper() {
  const colors = useColors();
  return (
    <Svg {...PHONE_SCREEN_SIZE}>
      <Circle cx={108} cy={272} r={22} fill={colors.sunset} />
      <Path d="M0 262Q40 236 84 268T168 266V312H0Z" fill={colors.mapRoad} />
      <Path d="M0 296Q60 270 110 290T168 286V312H0Z" fill={colors.primary} />
    </Svg>
  );
}

/** The card as a notification on the lock screen. */
export function NotificationIllustration() {
  const colors = useColors();
  const { common, onboarding, place } = useStrings();
  return (
    <Artboard>
      <PhoneOutline left={82}>
        <Wallpaper />
        <ArtboardText variant="display" align="center" style={styles.clock}>
          17:05
        </ArtboardText>
      </PhoneOutline>
      <Panel style={[styles.notification, { backgroundColor: colors.surfaceRaised }]}>
        <View style={styles.message}>
          <AppMark size={42} />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <ArtboardText variant="label">{onboarding.example.placeName}</ArtboardText>
              <ArtboardText variant="footnote" color="foregroundSubtle">
                {onboarding.example.now}
              </ArtboardText>
            </View>
            <ArtboardText variant="footnote" color="foregroundSubtle">
              {onboarding.example.announcement}
            </ArtboardText>
          </View>
        </View>
        <Divider />
        <View style={styles.actions}>
          {[common.save, place.going].map((label) => (
            <ArtboardText
              key={label}
              variant="label"
              color="primaryForeground"
              align="center"
              style={styles.text}
            >
              {label}
            </ArtboardText>
          ))}
        </View>
      </Panel>
    </Artboard>
  );
}

const styles = StyleSheet.create({
  clock: { position: 'absolute', top: 42, left: 0, right: 0 },
  notification: { position: 'absolute', top: 124, left: 20, right: 20, borderRadius: radii.xl },
  message: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', paddingVertical: spacing.sm + 2 },
});
