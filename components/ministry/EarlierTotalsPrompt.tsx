import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useNeedsEarlierTotals } from '@/hooks/ministry/use-summaries';
import { useSaveDeclaredTotals } from '@/hooks/reports/use-reports';
import type { YearSummary } from '@/lib/ministry/year-summary';

export function EarlierTotalsPrompt({ year }: { year: YearSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveTotals = useSaveDeclaredTotals();
  const { serviceYear } = year;
  if (!useNeedsEarlierTotals(year)) return null;
  return (
    <Notice
      icon={History}
      message={t('ministry.earlierTotals.prompt')}
      action={{
        label: t('ministry.earlierTotals.add'),
        onPress: () => navigation.navigate('EarlierTotals', { serviceYear }),
      }}
      onDismiss={() => saveTotals.mutate({ serviceYear, totals: [] })}
    />
  );
}
