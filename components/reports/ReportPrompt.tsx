import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useLocalization } from '@/contexts/app-contexts';
import { useDueReportMonth } from '@/hooks/reports/use-reports';

export function ReportPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTitle } = useLocalization();
  const month = useDueReportMonth();
  if (month === null) return null;
  return (
    <Notice
      icon={Send}
      message={t('reports.prompt', { month: formatDateTitle(month, 'month') })}
      action={{
        label: t('reports.promptAction'),
        onPress: () => navigation.navigate('MonthlyReport', { month }),
      }}
    />
  );
}
