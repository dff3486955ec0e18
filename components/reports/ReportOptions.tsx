import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextDialog } from '@/components/ui/TextDialog';
import { useSettings } from '@/contexts/app-contexts';
import { useMarkReportSent, useSaveMonthlyReport } from '@/hooks/reports/use-reports';
import { useSaveSettings } from '@/hooks/settings/use-settings-mutations';
import { useOverlay } from '@/hooks/use-overlay';
import { isPioneer } from '@/lib/ministry/roles';
import {
  MAX_REMARKS_LENGTH,
  type MonthlyReportChanges,
  REPORTED_STUDIES_RANGE,
  UNSENT_FIELDS,
} from '@/lib/reports/monthly-report';
import type { ReportDraft } from '@/lib/reports/report-draft';

export function ReportOptions({ draft }: { draft: ReportDraft }) {
  const { t } = useTranslation();
  const saveReport = useSaveMonthlyReport();
  const markSent = useMarkReportSent();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const remarksDialog = useOverlay();
  const { summary, figures } = draft;
  const { month, report } = summary;
  const saveChanges = (changes: MonthlyReportChanges) => saveReport.mutate({ month, changes });

  return (
    <>
      <ListSection>
        <StepperRow
          label={t('reports.studies.label')}
          subtitle={
            summary.studies > 0
              ? t('reports.studies.logged', {
                  studies: summary.studies,
                  count: summary.studyDayCount,
                })
              : undefined
          }
          value={figures.studies}
          range={REPORTED_STUDIES_RANGE}
          onChange={(confirmedStudies) => saveChanges({ confirmedStudies })}
        />
        {!summary.hasActivity && (
          <SwitchRow
            title={t('reports.participated')}
            isOn={figures.participated}
            onToggle={(participatedWithoutActivity) => saveChanges({ participatedWithoutActivity })}
          />
        )}
        {!isPioneer(summary.role) && (
          <SwitchRow
            title={t('reports.includeHours')}
            isOn={settings.reportIncludesPublisherHours}
            onToggle={(isOn) => saveSettings.mutate({ reportIncludesPublisherHours: isOn })}
          />
        )}
        <SwitchRow
          title={t('reports.includePlacements')}
          isOn={settings.reportIncludesPlacements}
          onToggle={(isOn) => saveSettings.mutate({ reportIncludesPlacements: isOn })}
        />
        <ListRow
          title={t('reports.remarks')}
          value={t(report.remarks ? 'reports.editRemarks' : 'reports.noRemarks')}
          onPress={remarksDialog.open}
        />
        <SwitchRow
          title={t('reports.status.label')}
          isOn={draft.status !== 'unsent'}
          onToggle={(isOn) => (isOn ? markSent.mutate(draft) : saveChanges(UNSENT_FIELDS))}
        />
      </ListSection>
      {remarksDialog.isOpen && (
        <TextDialog
          multiline
          title={t('reports.remarks')}
          label={t('reports.remarksLabel')}
          initialText={report.remarks}
          maxLength={MAX_REMARKS_LENGTH}
          onSave={(remarks) => saveReport.mutateAsync({ month, changes: { remarks } })}
          onClose={remarksDialog.close}
        />
      )}
    </>
  );
}
