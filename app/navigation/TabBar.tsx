import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActiveTimerBar } from '@/components/timer/ActiveTimerBar';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { sizes } from '@/theme/tokens';

const TABS = [
  { name: 'Ministry', icon: Briefcase, labelKey: 'common.tabs.ministry' },
  { name: 'Bible', icon: BookOpen, labelKey: 'common.tabs.bible' },
] as const;

const SELECTED_LOOK = { color: 'accentText', variant: 'captionStrong', strokeWidth: 2.1 } as const;
const UNSELECTED_LOOK = { color: 'textSecondary', variant: 'caption', strokeWidth: 1.75 } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ActiveTimerBar />
      <View role="tablist" style={[layout.column, layout.row]}>
        {TABS.map(({ name, icon, labelKey }) => {
          const isSelected = state.routeNames[state.index] === name;
          const { color, variant, strokeWidth } = isSelected ? SELECTED_LOOK : UNSELECTED_LOOK;
          return (
            <PressableOpacity
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[layout.centered, styles.tab]}
            >
              <Icon icon={icon} color={color} size={sizes.headerIcon} strokeWidth={strokeWidth} />
              <AppText variant={variant} color={color} maxFontSizeMultiplier={1.3}>
                {t(labelKey)}
              </AppText>
            </PressableOpacity>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.control, backgroundColor: colors.surface },
  tab: { flex: 1, minHeight: 54, gap: 2 },
}));
