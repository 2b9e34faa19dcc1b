import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, usePanelStyle } from '../../components/ui';
import type { Route } from '../../domain/roads/routeCatalogue';
import type { Direction } from '../../domain/trips/trip';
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
  return (
    <View role="radiogroup" style={styles.options}>
      {OPTIONS_BY_AXIS[route.axis].map(({ direction, end, icon }) => {
        const isSelected = direction === value;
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
              isSelected && {
                borderColor: primaryForeground,
                backgroundColor: getTint(primaryForeground),
              },
            ]}
          >
            <Icon
              name={icon}
              size={22}
              color={isSelected ? 'primaryForeground' : 'foregroundSubtle'}
            />
            <AppText variant="bodyStrong" style={styles.town}>
              {strings.toward(town[language])}
            </AppText>
            <AppText variant="caption" color="foregroundSubtle">
              {strings.ends[end]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, padding: 12, borderWidth: 2 },
  town: { marginTop: spacing.xs },
});
