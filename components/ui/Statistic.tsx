import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';

interface StatisticProps {
  value: string | number;
  label: string;
  align?: 'left' | 'center';
  /** The width below which it moves to the next line. By default, that of its unwrapped text. */
  flexBasis?: number;
}

/** A figure above its caption. Several share a row evenly. */
export function Statistic({ value, label, align = 'center', flexBasis }: StatisticProps) {
  const { t } = useTranslation();
  const text = typeof value === 'number' ? t('common.number', { value }) : value;
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.labelledValue', { label, value: text })}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis, alignSelf: 'flex-start' }}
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
