import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { formatCounts, formatProgress } from '@/lib/ministry/progress-text';
import type { YearSummary } from '@/lib/ministry/year-summary';

export function YearTotals({ year }: { year: YearSummary }) {
  const { t } = useTranslation();
  return (
    <ListSection>
      <ListRow
        title={t('ministry.year.total')}
        subtitle={formatCounts(year, t)}
        value={formatProgress(year.progress, t)}
      />
      {year.regularPioneerProgress && (
        <ListRow
          title={t('ministry.year.asRegularPioneer')}
          value={formatProgress(year.regularPioneerProgress, t)}
        />
      )}
    </ListSection>
  );
}
