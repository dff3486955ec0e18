import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Tag({ label, icon }: { label: string; icon?: LucideIcon }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      {icon && <Icon icon={icon} color="accentText" size={14} />}
      <AppText
        variant="captionStrong"
        color="accentText"
        maxFontSizeMultiplier={1.5}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
