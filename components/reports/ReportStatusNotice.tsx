import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useLocalization } from '@/contexts/app-contexts';
import { toLocalDate } from '@/lib/dates/calendar';
import type { ReportDraft } from '@/lib/reports/report-draft';
import { describeSentFigures } from '@/lib/reports/report-message';

export function ReportStatusNotice({ draft }: { draft: ReportDraft }) {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const { sentAt } = draft.summary.report;
  if (sentAt === null) return null;
  const date = formatDate(toLocalDate(sentAt), 'dayMonth');
  if (draft.status === 'sent') {
    return (
      <Notice icon={CircleCheck} iconColor="success" message={t('reports.status.sent', { date })} />
    );
  }
  return (
    <Notice
      icon={TriangleAlert}
      iconColor="warning"
      message={`${t('reports.status.changed', { date })}\n${describeSentFigures(draft.summary, t)}`}
    />
  );
}
