import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useLocalization, useToday } from '@/contexts/app-contexts';
import { useExtendPlan } from '@/hooks/reading/use-plan';
import { toLocalInstant } from '@/lib/dates/calendar';
import { extendPlan, getPlanEndDate, type ReadingPlan } from '@/lib/reading/plan';

interface OverduePromptProps {
  plan: ReadingPlan;
  unreadChapterCount: number;
}

export function OverduePrompt({ plan, unreadChapterCount }: OverduePromptProps) {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const today = useToday();
  const { mutate: extendOverduePlan } = useExtendPlan();
  const endDate = getPlanEndDate(extendPlan(plan, unreadChapterCount, toLocalInstant(today)));
  return (
    <Notice
      icon={CalendarPlus}
      message={t('reading.overdue.message', { date: formatDate(endDate, 'fullDate') })}
      action={{ label: t('reading.overdue.extend'), onPress: extendOverduePlan }}
    />
  );
}
