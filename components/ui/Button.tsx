import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { type ColorName, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableOpacity } from './PressableOpacity';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'control', foreground: 'textPrimary' },
  destructive: { background: 'control', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Ignores presses without dimming, so that a fast write does not flicker. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <PressableOpacity
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
