import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { layout } from '@/theme/layout';
import { BusyIndicator } from './BusyIndicator';

export function ImportProgress({ label, fraction }: { label: string; fraction: number }) {
  const { t } = useTranslation();
  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <BusyIndicator />
        <AppText aria-live="polite" style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="figureSmall" color="textSecondary">
          {t('ministry.goal.percent', { percent: Math.floor(fraction * 100) })}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} />
    </Card>
  );
}
