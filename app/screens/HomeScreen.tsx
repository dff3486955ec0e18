import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { EarlierTotalsPrompt } from '@/components/ministry/EarlierTotalsPrompt';
import { HomeActions } from '@/components/ministry/HomeActions';
import { MonthCard } from '@/components/ministry/MonthCard';
import { WeekStrip } from '@/components/ministry/WeekStrip';
import { YearCard } from '@/components/ministry/YearCard';
import { ReportPrompt } from '@/components/reports/ReportPrompt';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useLocalization, useToday } from '@/contexts/app-contexts';
import { useMonthOverview } from '@/hooks/ministry/use-summaries';
import { getWeekStart } from '@/lib/dates/calendar';
import { addWeeks, getMonthOfWeek } from '@/lib/ministry/week';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { firstWeekday, formatDateTitle } = useLocalization();
  const [weekOffset, setWeekOffset] = useState(0);
  const currentWeek = getWeekStart(today, firstWeekday);
  const month = getMonthOfWeek(addWeeks(currentWeek, weekOffset), today);
  // The week strip moves at once, and the cards follow in a background render.
  const overview = useMonthOverview(useDeferredValue(month));

  const header = (
    <TabHeader
      title={t('common.tabs.ministry')}
      subtitle={formatDateTitle(today, 'weekdayDayMonth')}
    >
      <IconButton
        icon={CalendarDays}
        label={t('ministry.calendar.title')}
        variant="filled"
        onPress={() => navigation.navigate('Calendar', { month })}
      />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        variant="filled"
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} footer={<HomeActions />}>
      <WeekStrip currentWeek={currentWeek} weekOffset={weekOffset} onOffsetChange={setWeekOffset} />
      <QueryContent query={overview} skeletonHeights={[250, 90]}>
        {({ year, summary }) => (
          <>
            <MonthCard summary={summary} />
            <ReportPrompt />
            <YearCard year={year} />
            <EarlierTotalsPrompt year={year} />
            <BackupPrompt />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
