import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { useLocalization, useToday } from '@/contexts/app-contexts';
import { useIsCompact } from '@/hooks/use-is-compact';
import { getDayOfMonth, type IsoDate } from '@/lib/dates/calendar';
import { formatDuration } from '@/lib/dates/duration';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii, sizes } from '@/theme/tokens';

/** Seven cells share the screen's width, which limits how far their text can grow. */
export const DAY_CELL_MAX_FONT_SCALE = 1.2;
/** The margin that leaves seven touch targets their width on a 320-point screen. */
export const COMPACT_WEEK_MARGIN = 6;

interface DayCellProps {
  date: IsoDate;
  /** Undefined for a day without an entry. */
  minutes: number | undefined;
  /** `week` adds the weekday, a frame and "0h"; `month` is the calendar's plainer cell. */
  variant: 'week' | 'month';
}

export const DayCell = memo(function DayCell({ date, minutes, variant }: DayCellProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTitle } = useLocalization();
  const isToday = date === useToday();
  const isCompact = useIsCompact();
  const isInWeek = variant === 'week';
  const hasEntry = minutes !== undefined;
  const duration = formatDuration(minutes ?? 0);
  const dateLabel = formatDateTitle(date, 'weekdayDayMonth');
  const weekday = formatDateTitle(date, 'shortWeekday');
  // The name repeats the visible text, for voice control; the hint has the full date.
  const label = isInWeek ? `${weekday} ${getDayOfMonth(date)}` : getDayOfMonth(date);
  const textProps = { maxFontSizeMultiplier: DAY_CELL_MAX_FONT_SCALE };
  const durationColor = hasEntry ? 'accentText' : 'textSecondary';

  return (
    <PressableOpacity
      aria-label={t('common.labelledValue', { label, value: duration })}
      accessibilityHint={isToday ? `${t('common.today')}, ${dateLabel}` : dateLabel}
      onPress={() => navigation.navigate('DayEntry', { date })}
      style={styles.target}
    >
      <View
        style={[
          layout.centered,
          styles.cell,
          isInWeek && styles.framed,
          hasEntry && styles.logged,
          isToday && styles.today,
        ]}
      >
        {isInWeek && (
          <AppText variant="caption" color={isToday ? 'onAccent' : 'textSecondary'} {...textProps}>
            {weekday}
          </AppText>
        )}
        <AppText
          variant={isInWeek ? 'figureSmall' : 'smallStrong'}
          color={isToday ? 'onAccent' : 'textPrimary'}
          {...textProps}
        >
          {getDayOfMonth(date)}
        </AppText>
        <AppText
          variant={hasEntry ? 'captionStrong' : 'caption'}
          color={isToday ? 'onAccent' : durationColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isCompact && styles.compactDuration}
          {...textProps}
        >
          {isInWeek || hasEntry ? duration : ' '}
        </AppText>
      </View>
    </PressableOpacity>
  );
});

const useStyles = createStylesHook((colors) => ({
  // The gap between cells is part of the touch target.
  target: { flex: 1, padding: 2 },
  cell: { flexGrow: 1, minHeight: sizes.touchTarget, borderRadius: radii.control },
  framed: { borderWidth: 1, borderColor: colors.control, backgroundColor: colors.surface },
  logged: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  today: { borderColor: colors.accent, backgroundColor: colors.accent },
  compactDuration: { fontSize: 11, letterSpacing: -0.3 },
}));
