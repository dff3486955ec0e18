import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { CheckCircle } from './CheckCircle';
import { PressableOpacity } from './PressableOpacity';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect(): void;
}

/** One choice of a radio group. */
export function OptionCard({ title, subtitle, isSelected, onSelect }: OptionCardProps) {
  const styles = useStyles();
  return (
    <PressableOpacity
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={layout.fill}>
        <AppText variant="heading">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <CheckCircle isChecked={isSelected} />
    </PressableOpacity>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.lg - 1,
    borderWidth: 2,
    borderColor: colors.progress,
    backgroundColor: colors.accentTint,
  },
}));
