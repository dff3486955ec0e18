import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChangesDialog } from '@/components/ui/UnsavedChangesDialog';
import { useCurrentMonth } from '@/hooks/ministry/use-summaries';
import { useSaveDeclaredTotals } from '@/hooks/reports/use-reports';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import type { IsoMonth } from '@/lib/dates/calendar';
import { listEarlierMonths, type YearSummary } from '@/lib/ministry/year-summary';
import { parseTotalInput, type TotalInput, toTotalInput } from '@/lib/reports/declared-total';
import { MonthTotalFields } from './MonthTotalFields';

export function EarlierTotalsForm({ header, year }: { header: ReactNode; year: YearSummary }) {
  const { t } = useTranslation();
  const currentMonth = useCurrentMonth();
  const saveTotals = useSaveDeclaredTotals();
  const [editedInputs, setEditedInputs] = useState<Record<IsoMonth, TotalInput>>({});
  const edits = Object.entries(editedInputs);
  const guard = useLeaveGuard(edits.length > 0);

  const totals = edits.flatMap(([month, input]) => {
    const declaredMinutes = parseTotalInput(month, input);
    return declaredMinutes === null ? [] : [{ month, declaredMinutes }];
  });

  const saveButton = (
    <Button
      label={t('common.save')}
      disabled={totals.length < edits.length}
      isBusy={saveTotals.isPending || saveTotals.isSuccess}
      onPress={() =>
        saveTotals.mutate(
          { serviceYear: year.serviceYear, totals },
          { onSuccess: guard.leaveScreen }
        )
      }
    />
  );

  return (
    <Screen behavior="form" header={header} footer={saveButton}>
      <AppText variant="small" color="textSecondary">
        {t('ministry.earlierTotals.message')}
      </AppText>
      {listEarlierMonths(year, currentMonth).map((summary) => (
        <MonthTotalFields
          key={summary.month}
          summary={summary}
          input={editedInputs[summary.month] ?? toTotalInput(summary.report.declaredMinutes)}
          onChange={(input) => setEditedInputs({ ...editedInputs, [summary.month]: input })}
        />
      ))}
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}
