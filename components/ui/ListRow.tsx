import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableOpacity, type PressableOpacityProps } from './PressableOpacity';

export interface ListRowProps
  extends Pick<PressableOpacityProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  trailing,
  isDestructive,
  onPress,
  ...pressableProps
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'error' : 'accentText'} />}
      <View style={[layout.fill, layout.spreadRow]}>
        <View style={layout.shrink}>
          <AppText color={isDestructive ? 'error' : 'textPrimary'}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="textSecondary" style={layout.shrink}>
            {value}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableOpacity onPress={() => onPress()} style={styles.row} {...pressableProps}>
      {content}
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
