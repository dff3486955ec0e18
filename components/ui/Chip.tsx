import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { PressableOpacity, type PressableOpacityProps } from './PressableOpacity';

interface ChipProps extends Pick<PressableOpacityProps, 'disabled' | 'style'> {
  label: string;
  onPress(): void;
}

export function Chip({ label, onPress, disabled, style }: ChipProps) {
  const styles = useStyles();
  return (
    <PressableOpacity
      disabled={disabled}
      onPress={() => onPress()}
      style={[layout.centered, styles.chip, style]}
    >
      <AppText variant="smallStrong">{label}</AppText>
    </PressableOpacity>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
}));
