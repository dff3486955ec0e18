import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { StatusView } from '@/components/ui/StatusView';
import { useLocalization } from '@/contexts/app-contexts';
import { useStagedItems } from '@/hooks/use-staged-items';
import { formatDuration } from '@/lib/dates/duration';
import type { DayEntry } from '@/lib/ministry/day-entry';
import { formatCounts } from '@/lib/ministry/progress-text';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import type { MonthEntriesProps } from './MonthGrid';

const ENTRY_BATCH_SIZE = 5;

function EntryRow({ entry }: { entry: DayEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTitle } = useLocalization();
  const hasCounts = entry.placements + entry.studies + entry.creditMinutes > 0;
  return (
    <PressableOpacity
      onPress={() => navigation.navigate('DayEntry', { date: entry.date })}
      style={{ gap: 2, paddingVertical: spacing.md }}
    >
      <View style={layout.spreadRow}>
        <AppText variant="bodyMedium" style={layout.shrink}>
          {formatDateTitle(entry.date, 'weekdayDayMonth')}
        </AppText>
        <AppText variant="figureSmall">{formatDuration(entry.minutes)}</AppText>
      </View>
      {hasCounts && (
        <AppText variant="caption" color="textSecondary">
          {formatCounts(entry, t)}
        </AppText>
      )}
      {entry.note !== '' && (
        <AppText variant="small" color="textSecondary">
          {entry.note}
        </AppText>
      )}
    </PressableOpacity>
  );
}

export function MonthEntryList({ summary, entries }: MonthEntriesProps) {
  const { t } = useTranslation();
  const stagedEntries = useStagedItems(entries, ENTRY_BATCH_SIZE);
  const { declaredMinutes } = summary.report;
  return (
    <>
      {declaredMinutes > summary.loggedMinutes && (
        <Notice
          icon={Info}
          message={t('ministry.calendar.declared', { duration: formatDuration(declaredMinutes) })}
        />
      )}
      {entries.length === 0 ? (
        <StatusView
          icon={CalendarDays}
          title={t('ministry.calendar.emptyTitle')}
          message={t('ministry.calendar.emptyMessage')}
        />
      ) : (
        <ListSection title={t('ministry.calendar.entries')}>
          {stagedEntries.map((entry) => (
            <EntryRow key={entry.date} entry={entry} />
          ))}
        </ListSection>
      )}
    </>
  );
}
