import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { PeriodPicker } from '@/components/ui/PeriodPicker';
import { useLocalization } from '@/contexts/app-contexts';
import { addMonths, type IsoMonth } from '@/lib/dates/calendar';
import { spacing } from '@/theme/tokens';

interface MonthFieldProps {
  month: IsoMonth;
  isSingleMonth?: boolean;
  onChange(month: IsoMonth): void;
}

/** The month from which a role applies, or the only month in which it does. */
export function MonthField({ month, isSingleMonth, onChange }: MonthFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  return (
    <Card style={{ padding: spacing.xs }}>
      <PeriodPicker
        unit="month"
        title={t(isSingleMonth ? 'roles.onlyIn' : 'roles.from', {
          month: formatDate(month, 'monthYear'),
        })}
        titleVariant="bodyMedium"
        onStep={(step) => onChange(addMonths(month, step))}
      />
    </Card>
  );
}
