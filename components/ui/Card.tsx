import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '@/theme/theme-context';
import { radii, spacing } from '@/theme/tokens';
import { PressableOpacity } from './PressableOpacity';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label'> {
  isTinted?: boolean;
  /** Makes the whole card one button. */
  onPress?(): void;
}

export function Card({ isTinted, onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isTinted && styles.tinted, style];
  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return <PressableOpacity onPress={() => onPress()} style={cardStyle} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.accentTint, borderColor: colors.accentTint },
}));
