import { useMemo, useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '../../components/ui';
import { countCharacters } from '../../domain/journal/journalText';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import { formatCount } from '../../i18n/formatNumbers';
import { radii, spacing, textVariants } from '../../theme';

interface LimitedTextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style' | 'onFocus'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  limit: number;
}

/**
 * Text beyond `limit` is kept and reported, never cut. The native `maxLength` counts UTF-16 units,
 * interrupts Hangul composition, and drops the end of a paste without notice.
 */
export function LimitedTextField({ label, limit, onBlur, ...inputProps }: LimitedTextFieldProps) {
  const { scheme, colors } = useTheme();
  const { editor } = useStrings().journal;
  const [isFocused, setIsFocused] = useState(false);
  const count = useMemo(() => countCharacters(inputProps.value), [inputProps.value]);
  const isTooLong = count > limit;
  const validBorderColor = isFocused ? colors.primaryForeground : colors.outline;

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText aria-hidden variant="bodyStrong">
          {label}
        </AppText>
        <AppText
          isFigure
          aria-label={editor.characterCount(formatCount(count), formatCount(limit))}
          variant="caption"
          color={isTooLong ? 'destructive' : 'foregroundSubtle'}
        >
          {formatCount(count)} / {formatCount(limit)}
        </AppText>
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.foregroundSubtle}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.foreground,
            backgroundColor: colors.surface,
            borderColor: isTooLong ? colors.destructive : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      {isTooLong && (
        <AppText aria-live="polite" variant="caption" color="destructive">
          {editor.tooLong(formatCount(count - limit))}
        </AppText>
      )}
    </View>
  );
}

const { fontFamily, fontSize, lineHeight } = textVariants.body;

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderRadius: radii.md,
    borderWidth: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily,
    fontSize,
  },
  // Longer notes scroll inside the field, so that it always fits above the keyboard.
  multiline: { minHeight: 124, maxHeight: 196, lineHeight, textAlignVertical: 'top' },
});
