import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useLocalization, useSettings } from '@/contexts/app-contexts';
import type { ReportDraft } from '@/lib/reports/report-draft';
import { composeReportMessage, describeCarry } from '@/lib/reports/report-message';

export function ReportPreview({ draft }: { draft: ReportDraft }) {
  const { t } = useTranslation();
  const dates = useLocalization();
  const { name } = useSettings();
  const message = composeReportMessage(draft, name, { t, dates });
  const headingLength = message.indexOf('\n');
  return (
    <>
      <Card isTinted style={{ borderBottomRightRadius: 6 }}>
        <AppText selectable>
          <AppText variant="bodyStrong">{message.slice(0, headingLength)}</AppText>
          {message.slice(headingLength)}
        </AppText>
      </Card>
      {draft.carry && (
        <AppText variant="caption" color="textSecondary" align="center">
          {describeCarry(draft.carry, { t, dates })}
        </AppText>
      )}
    </>
  );
}
