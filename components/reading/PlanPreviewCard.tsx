import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useLocalization, useToday } from '@/contexts/app-contexts';
import { useAnnouncement } from '@/hooks/use-announcement';
import { type PlanChoices, previewPlan } from '@/lib/reading/plan';

interface PlanPreviewCardProps {
  choices: PlanChoices;
  unreadChapterCount: number;
}

/** The pace and the end date of a plan that starts today. Free mode has neither. */
export function PlanPreviewCard({ choices, unreadChapterCount }: PlanPreviewCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const today = useToday();
  const {
    minChaptersPerDay: minimum,
    maxChaptersPerDay: maximum,
    finishDate,
  } = previewPlan({ startDate: today, lengthDays: choices.lengthDays }, unreadChapterCount);
  const pace =
    minimum === maximum
      ? t('reading.plan.pace', { count: maximum })
      : t('reading.plan.paceRange', { minimum, maximum });
  const hasPace = choices.type !== 'free';
  useAnnouncement(hasPace ? pace : undefined);
  if (!hasPace) return null;
  return (
    <Card isTinted>
      <AppText variant="sectionTitle">{pace}</AppText>
      <AppText variant="small" color="textSecondary">
        {t('reading.plan.period', { date: formatDate(finishDate, 'fullDate') })}
      </AppText>
    </Card>
  );
}
