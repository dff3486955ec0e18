import { type Ref, useState } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { layout } from '@/theme/layout';
import { createStylesHook, useTheme } from '@/theme/theme-context';
import { radii, sizes, spacing, typography } from '@/theme/tokens';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  label: string;
  value: string;
  errorMessage?: string;
}

/** A multiline field shows how much of `maxLength` is used. */
export function TextField({ label, errorMessage, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  const { multiline, maxLength, value } = inputProps;
  return (
    <View style={layout.tightStack}>
      <View style={layout.spreadRow}>
        <AppText variant="smallStrong" color="textSecondary">
          {label}
        </AppText>
        {multiline && (
          <AppText variant="caption" color="textSecondary">
            {value.length} / {maxLength}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  focused: { borderColor: colors.progress },
  invalid: { borderColor: colors.error },
}));
