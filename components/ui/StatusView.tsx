import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { Icon } from './Icon';

interface StatusViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress(): void; variant?: ButtonVariant };
}

/** An empty or error state, centred in the room that it is given. */
export function StatusView({ icon, title, message, action }: StatusViewProps) {
  const styles = useStyles();
  return (
    <View style={[layout.centered, styles.frame]}>
      <View style={[layout.centered, styles.iconCircle]}>
        <Icon icon={icon} color="accentText" size={32} />
      </View>
      <AppText role="heading" variant="sectionTitle" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  iconCircle: {
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  message: { maxWidth: 340 },
  action: { marginTop: spacing.lg, minWidth: 180, paddingHorizontal: spacing.xxl },
}));
