import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, usePanelStyle } from '../../components/ui';
import type { Route } from '../../domain/roads/routeCatalogue';
import type { Direction } from '../../domain/trips/trip';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { getTint, spacing } from '../../theme';

const OPTIONS_BY_AXIS = {
  northSouth: [
    { direction: 'forward', end: 'north', icon: 'arrow-up' },
    { direction: 'reverse', end: 'south', icon: 'arrow-down' },
  ],
  eastWest: [
    { direction: 'reverse', end: 'west', icon: 'arrow-back' },
    { direction: 'forward', end: 'east', icon: 'arrow-forward' },
  ],
} as const;

interface DirectionOptionsProps {
  route: Route;
  value: Direction;
  onChange: (direction: Direction) => void;
}

export function DirectionOptions({ route, value, onChange }: DirectionOptionsProps) {
  const strings = useStrings().direction;
  const language = useLanguage();
  const { primaryForeground } = useColors();
  const panelStyle = usePanelStyle();
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={strings.title}
      style={[styles.options, !hasLargeText && styles.row]}
    >
      {OPTIONS_BY_AXIS[route.axis].map(({ direction, end, icon }) => {
        const isSelected = direction === value;
        const captionColor = isSelected ? 'primaryForeground' : 'foregroundSubtle';
        const town = direction === 'forward' ? route.end : route.start;
        return (
          <Touchable
            key={direction}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(direction)}
            style={[
              panelStyle,
              styles.option,
              !hasLargeText && styles.equalWidth,
              isSelected && {
                borderColor: primaryForeground,
                backgroundColor: getTint(primaryForeground),
              },
            ]}
          >
            <AppText variant="bodyStrong">{strings.toward(town[language])}</AppText>
            <View style={styles.end}>
              <Icon name={icon} size={18} color={captionColor} />
              <AppText variant="caption" color={captionColor} style={styles.caption}>
                {strings.ends[end]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  option: { justifyContent: 'space-between', gap: spacing.xs, padding: 12, borderWidth: 2 },
  end: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { flexShrink: 1 },
});
