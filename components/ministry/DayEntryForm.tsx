import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { UnsavedChangesDialog } from '@/components/ui/UnsavedChangesDialog';
import { useLocalization } from '@/contexts/app-contexts';
import { useClearDayEntry, useSaveDayEntry } from '@/hooks/ministry/use-day-entries';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOverlay } from '@/hooks/use-overlay';
import type { IsoDate } from '@/lib/dates/calendar';
import { formatDuration } from '@/lib/dates/duration';
import { areDayValuesEqual, type DayValues, EMPTY_DAY } from '@/lib/ministry/day-entry';
import { type MonthSummary, projectProgress } from '@/lib/ministry/month-summary';
import { formatProgress } from '@/lib/ministry/progress-text';
import { canLogCredit } from '@/lib/ministry/roles';
import { DayFields } from './DayFields';

interface DayEntryFormProps {
  header: ReactNode;
  date: IsoDate;
  /** Changes while the form is open if the timer adds to the day. */
  storedValues: DayValues;
  summary: MonthSummary;
}

export function DayEntryForm({ header, date, storedValues, summary }: DayEntryFormProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateTitle } = useLocalization();
  const [initial] = useState({ values: storedValues, summary });
  const [values, setValues] = useState(storedValues);
  const saveEntry = useSaveDayEntry();
  const clearEntry = useClearDayEntry();
  const clearDialog = useOverlay();
  const guard = useLeaveGuard(!areDayValuesEqual(values, initial.values));

  // After a save or a clear, the stored values are the form's own and no longer the timer's.
  const isClosing = [saveEntry, clearEntry].some((write) => write.isPending || write.isSuccess);
  const timerMinutes = isClosing ? 0 : storedValues.minutes - initial.values.minutes;
  const projectedProgress = projectProgress(initial.summary, {
    minutes: values.minutes - initial.values.minutes + timerMinutes,
    creditMinutes: values.creditMinutes - initial.values.creditMinutes,
  });

  const saveDay = () =>
    saveEntry.mutate(
      { date, values, initialMinutes: initial.values.minutes },
      { onSuccess: guard.leaveScreen }
    );
  const clearDay = () => {
    clearDialog.close();
    clearEntry.mutate(date, { onSuccess: guard.leaveScreen });
  };

  return (
    <Screen
      behavior="form"
      header={header}
      footer={<Button label={t('common.save')} isBusy={isClosing} onPress={saveDay} />}
    >
      {timerMinutes > 0 && (
        <Notice
          icon={Timer}
          message={t('ministry.day.timerAdded', { duration: formatDuration(timerMinutes) })}
        />
      )}
      <DayFields
        values={values}
        offersCredit={canLogCredit(summary.role) || initial.values.creditMinutes > 0}
        onChange={(changes) => setValues((current) => ({ ...current, ...changes }))}
      />
      <AppText variant="small" color="textSecondary" align="center">
        {t('ministry.day.projection', {
          month: formatDateTitle(date, 'month'),
          total: formatProgress(projectedProgress, t),
        })}
      </AppText>
      {!areDayValuesEqual(initial.values, EMPTY_DAY) && (
        <TextButton
          icon={Trash}
          color="error"
          label={t('ministry.day.clear')}
          onPress={clearDialog.open}
        />
      )}
      {clearDialog.isOpen && (
        <Dialog
          title={t('ministry.day.clearTitle')}
          message={t('ministry.day.clearMessage', { date: formatDate(date, 'weekdayDayMonth') })}
          confirmLabel={t('ministry.day.clearConfirm')}
          confirmVariant="destructive"
          onConfirm={clearDay}
          onCancel={clearDialog.close}
        />
      )}
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}
