import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../src/components/ui';
import { useColors } from '../../src/hooks/useTheme';
import { getTint, radii, spacing } from '../../src/theme';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  const colors = useColors();
  return (
    <View style={[styles.section, { borderColor: colors.outline }]}>
      <AppText variant="label">{title}</AppText>
      {children}
    </View>
  );
}

export function Row({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <AppText variant="footnote" color="foregroundSubtle" style={styles.rowLabel}>
        {label}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({ label, onPress, isSelected = false, isDisabled }: ChipProps) {
  const colors = useColors();
  const backgroundColor = isSelected ? getTint(colors.primaryForeground) : colors.surfaceRaised;
  const borderColor = isSelected ? colors.primaryForeground : colors.outline;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, { backgroundColor, borderColor }]}
    >
      <AppText variant="footnote" color={isSelected ? 'primaryForeground' : 'foreground'}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly (readonly [value: Value, label: string])[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ label, options, value, onChange }: ChoiceRowProps<Value>) {
  return (
    <Row label={label}>
      {options.map(([optionValue, optionLabel]) => (
        <Chip
          key={optionLabel}
          label={optionLabel}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </Row>
  );
}

const CHIP_HEIGHT = 32;

const styles = StyleSheet.create({
  section: { gap: 6, borderTopWidth: 1, paddingVertical: 12 },
  row: { flexDirection: 'row', gap: spacing.sm },
  rowLabel: { width: 76, lineHeight: CHIP_HEIGHT },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
});
