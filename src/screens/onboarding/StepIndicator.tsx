import { StyleSheet, View } from 'react-native';

import { useStrings } from '../../hooks/useStrings';
import { useColors } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import { PERMISSION_STEPS, type PermissionStepKind } from './permissionSteps';

export function StepIndicator({ step }: { step: PermissionStepKind }) {
  const colors = useColors();
  const { stepCount } = useStrings().onboarding;
  const label = stepCount(PERMISSION_STEPS.indexOf(step) + 1, PERMISSION_STEPS.length);
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {PERMISSION_STEPS.map((kind) => (
        <View
          key={kind}
          style={[
            styles.dot,
            kind === step
              ? { width: spacing.lg, backgroundColor: colors.primaryForeground }
              : { backgroundColor: colors.mapRoad },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.full },
});
