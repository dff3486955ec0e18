import X from 'lucide-react-native/icons/x';
import type { ScreenProps } from '@/app/navigation/routes';
import { DayEntryForm } from '@/components/ministry/DayEntryForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLocalization } from '@/contexts/app-contexts';
import { useDay } from '@/hooks/ministry/use-day-entries';

export function DayEntryScreen({ route }: ScreenProps<'DayEntry'>) {
  const { date } = route.params;
  const { formatDateTitle } = useLocalization();
  const day = useDay(date);
  const header = <ScreenHeader title={formatDateTitle(date, 'weekdayDayMonth')} closeIcon={X} />;
  return (
    <QueryScreen header={header} query={day} skeletonHeights={[190, 130, 120]}>
      {({ values, summary }) => (
        <DayEntryForm header={header} date={date} storedValues={values} summary={summary} />
      )}
    </QueryScreen>
  );
}
