import { StyleSheet } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useColors } from '../../hooks/useTheme';
import { getTint, MIN_TARGET_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Panel } from './Panel';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Equal segments, of which one is selected. */
export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { primaryForeground } = useColors();
  const isStacked = useHasLargeText();
  const selectedStyle = {
    backgroundColor: getTint(primaryForeground),
    borderColor: primaryForeground,
  };
  return (
    <Panel
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { flexDirection: isStacked ? 'column' : 'row' }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isStacked && styles.equalWidth, isSelected && selectedStyle]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? 'primaryForeground' : 'foregroundSubtle'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3 },
  segment: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.md,
  },
  equalWidth: { flex: 1 },
});
