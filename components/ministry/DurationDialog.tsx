import { useTranslation } from 'react-i18next';
import { IntegerDialog } from '@/components/ui/IntegerDialog';
import { joinDuration, MINUTE_RANGE, MINUTES_PER_DAY, splitDuration } from '@/lib/dates/duration';

const HOUR_RANGE = { minimum: 0, maximum: 24 };

interface DurationDialogProps {
  title: string;
  message?: string;
  minutes: number;
  onSubmit(minutes: number): void;
  onClose(): void;
}

/** Hour and minute fields for a duration of up to one day. */
export function DurationDialog({ minutes, onSubmit, ...dialogProps }: DurationDialogProps) {
  const { t } = useTranslation();
  const parts = splitDuration(minutes);
  const toMinutes = ([hourPart = 0, minutePart = 0]: number[]) =>
    joinDuration(hourPart, minutePart);
  return (
    <IntegerDialog
      {...dialogProps}
      fields={[
        { label: t('common.hours'), initialValue: parts.hours, range: HOUR_RANGE },
        { label: t('common.minutes'), initialValue: parts.minutes, range: MINUTE_RANGE },
      ]}
      findError={(values) =>
        toMinutes(values) > MINUTES_PER_DAY ? t('ministry.day.tooLong') : null
      }
      onSubmit={(values) => onSubmit(toMinutes(values))}
    />
  );
}
