import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { StepperRow } from '@/components/ui/StepperRow';
import { useSaveMonthlyReport } from '@/hooks/reports/use-reports';
import { useSendReport } from '@/hooks/reports/use-send-report';
import { useOverlay } from '@/hooks/use-overlay';
import { REPORTED_STUDIES_RANGE } from '@/lib/reports/monthly-report';
import type { ReportDraft } from '@/lib/reports/report-draft';

/** Send, with the question that may precede it and the one that may follow. */
export function SendReportButton({ draft }: { draft: ReportDraft }) {
  const { t } = useTranslation();
  const { sendReport, isSending, markSent, sentQuestion } = useSendReport();
  const saveReport = useSaveMonthlyReport();
  // A sheet, not a dialog: iOS cannot open the share sheet while a dialog is closing.
  const studiesSheet = useOverlay();
  const [studies, setStudies] = useState(0);

  const startSending = () => {
    if (!draft.needsStudiesConfirmation) return sendReport(draft);
    setStudies(draft.figures.studies);
    studiesSheet.open();
  };
  const confirmStudiesAndSend = () =>
    saveReport.mutate(
      { month: draft.summary.month, changes: { confirmedStudies: studies } },
      {
        onSuccess() {
          studiesSheet.close();
          sendReport({ ...draft, figures: { ...draft.figures, studies } });
        },
      }
    );
  const confirmSent = () => {
    if (sentQuestion.value) markSent(sentQuestion.value);
    sentQuestion.close();
  };

  return (
    <View>
      <Button
        icon={Send}
        label={t(draft.status === 'unsent' ? 'reports.send' : 'reports.sendAgain')}
        isBusy={isSending}
        onPress={startSending}
      />
      <Sheet
        isOpen={studiesSheet.isOpen}
        title={t('reports.studies.question')}
        subtitle={t('reports.studies.explanation')}
        onClose={studiesSheet.close}
      >
        <ListSection>
          <StepperRow
            label={t('ministry.bibleStudies')}
            value={studies}
            range={REPORTED_STUDIES_RANGE}
            onChange={setStudies}
          />
        </ListSection>
        <Button
          icon={Send}
          label={t('reports.studies.confirm')}
          isBusy={saveReport.isPending || isSending}
          onPress={confirmStudiesAndSend}
        />
      </Sheet>
      {sentQuestion.isOpen && (
        <Dialog
          title={t('reports.status.question')}
          confirmLabel={t('reports.status.markSent')}
          cancelLabel={t('reports.status.notYet')}
          onConfirm={confirmSent}
          onCancel={sentQuestion.close}
        />
      )}
    </View>
  );
}
