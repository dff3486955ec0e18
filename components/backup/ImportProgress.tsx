import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { layout } from '@/theme/layout';
import { BusyIndicator } from './BusyIndicator';

export function ImportProgress({ label, fraction }: { label: string; fraction: number }) {
  const { t } = useTranslation();
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <BusyIndicator />
        <AppText style={layout.fill}>{label}</AppText>
        <AppText variant="figureSmall" color="textSecondary">
          {t('common.percent', { percent: Math.floor(fraction * 100) })}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} />
    </Card>
  );
}
