import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { MonthEntryList } from '@/components/ministry/MonthEntryList';
import { MonthGrid } from '@/components/ministry/MonthGrid';
import { PeriodPicker } from '@/components/ui/PeriodPicker';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLocalization } from '@/contexts/app-contexts';
import { useMonthEntries } from '@/hooks/ministry/use-day-entries';
import { addMonths } from '@/lib/dates/calendar';

export function CalendarScreen({ route }: ScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const { formatDateTitle } = useLocalization();
  const [month, setMonth] = useState(route.params.month);
  const monthEntries = useMonthEntries(month);
  return (
    <Screen header={<ScreenHeader title={t('ministry.calendar.title')} />}>
      <PeriodPicker
        unit="month"
        title={formatDateTitle(month, 'monthYear')}
        onStep={(step) => setMonth(addMonths(month, step))}
      />
      <QueryContent query={monthEntries} skeletonHeights={[380, 160]}>
        {(data) => (
          <>
            <MonthGrid {...data} />
            <MonthEntryList key={data.summary.month} {...data} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
