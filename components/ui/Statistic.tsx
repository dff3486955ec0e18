import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';

interface StatisticProps {
  value: string | number;
  label: string;
  align?: 'left' | 'center';
}

/** A figure above its caption. Several share a row evenly. */
export function Statistic({ value, label, align = 'center' }: StatisticProps) {
  const { t } = useTranslation();
  const text = typeof value === 'number' ? t('common.number', { value }) : value;
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.labelledValue', { label, value: text })}
      style={{ flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start' }}
    >
      <AppText variant="figureSmall" align={align}>
        {text}
      </AppText>
      <AppText variant="caption" color="textSecondary" align={align}>
        {label}
      </AppText>
    </View>
  );
}
