import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScaledSize } from '@/hooks/use-scaled-size';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { type ColorName, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  iconColor?: ColorName;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

/** A prompt or a hint within a screen's content. */
export function Notice({
  icon,
  message,
  iconColor = 'accentText',
  action,
  onDismiss,
}: NoticeProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const messageWidth = useScaledSize(140);
  return (
    <View style={styles.notice}>
      <Icon icon={icon} color={iconColor} />
      <View style={[layout.fill, layout.spreadRow]}>
        <AppText variant="small" style={[styles.message, { flexBasis: messageWidth }]}>
          {message}
        </AppText>
        {action && <TextButton {...action} style={layout.shrink} />}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          iconSize={sizes.smallIcon}
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  dismissButton: { marginHorizontal: -spacing.md },
}));
