import { useTranslation } from 'react-i18next';
import { useLocalization, useSettings } from '@/contexts/app-contexts';
import { useServiceMutation } from '@/hooks/use-database';
import { useOverlay } from '@/hooks/use-overlay';
import type { ReportDraft } from '@/lib/reports/report-draft';
import { composeReportMessage } from '@/lib/reports/report-message';
import { useMarkReportSent } from './use-reports';

/** Shares a report and records it as sent. Where the system cannot tell, `sentQuestion` opens. */
export function useSendReport() {
  const { t } = useTranslation();
  const dates = useLocalization();
  const { name } = useSettings();
  const sentQuestion = useOverlay<ReportDraft>();
  const markSent = useMarkReportSent();

  const send = useServiceMutation(async ({ shareSheet }, draft: ReportDraft) => {
    const subject = `${t('reports.heading')} – ${dates.formatDate(draft.summary.month, 'monthYear')}`;
    const message = composeReportMessage(draft, name, { t, dates });
    const outcome = await shareSheet.shareText(message, subject);
    if (outcome === 'shared') markSent.mutate(draft);
    if (outcome === 'unknown' && draft.status !== 'sent') sentQuestion.open(draft);
  }, t('reports.sendFailed'));

  return {
    sendReport: send.mutate,
    isSending: send.isPending,
    markSent: markSent.mutate,
    sentQuestion,
  };
}
