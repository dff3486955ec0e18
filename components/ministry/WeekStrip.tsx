import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { useLocalization } from '@/contexts/app-contexts';
import { useDayEntries } from '@/hooks/ministry/use-day-entries';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsCompact } from '@/hooks/use-is-compact';
import type { IsoDate } from '@/lib/dates/calendar';
import { formatDuration } from '@/lib/dates/duration';
import { addWeeks, getWeekEnd } from '@/lib/ministry/week';
import { sumBy } from '@/lib/numbers/arithmetic';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { NEIGHBOUR_WEEK_COUNT, WeekPager } from './WeekPager';

/** A header that wraps for some weeks would move the arrows away from under the finger. */
const HEADER_MAX_FONT_SCALE = 1.5;

function TodayButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const buttonProps = { label: t('common.today'), onPress };
  return isCompact ? <IconButton icon={Undo2} {...buttonProps} /> : <TextButton {...buttonProps} />;
}

interface WeekStripProps {
  /** The first day of today's week. */
  currentWeek: IsoDate;
  /** The visible week, counted from `currentWeek`. */
  weekOffset: number;
  onOffsetChange(weekOffset: number): void;
}

export function WeekStrip(props: WeekStripProps) {
  const { currentWeek, weekOffset, onOffsetChange } = props;
  const { t } = useTranslation();
  const { formatDateRange } = useLocalization();
  const weekStart = addWeeks(currentWeek, weekOffset);
  const weekEnd = getWeekEnd(weekStart);
  const title = formatDateRange(weekStart, weekEnd);
  useAnnouncement(title);
  // The neighbouring weeks are read too, as a swipe shows them before they are selected.
  const { data: entries = [] } = useDayEntries(
    addWeeks(weekStart, -NEIGHBOUR_WEEK_COUNT),
    addWeeks(weekEnd, NEIGHBOUR_WEEK_COUNT)
  );
  const weekMinutes = sumBy(
    entries.filter(({ date }) => weekStart <= date && date <= weekEnd),
    (entry) => entry.minutes
  );

  return (
    <View>
      <View style={styles.header}>
        <View style={layout.fill}>
          <AppText variant="smallStrong" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {t('ministry.weekTotal', { duration: formatDuration(weekMinutes) })}
          </AppText>
        </View>
        {weekOffset !== 0 && <TodayButton onPress={() => onOffsetChange(0)} />}
        <IconButton
          icon={ChevronLeft}
          label={t('common.previous.week')}
          onPress={() => onOffsetChange(weekOffset - 1)}
          style={{ marginLeft: spacing.sm }}
        />
        <IconButton
          icon={ChevronRight}
          label={t('common.next.week')}
          onPress={() => onOffsetChange(weekOffset + 1)}
          style={{ marginLeft: spacing.sm }}
        />
      </View>
      <WeekPager {...props} entries={entries} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
});
