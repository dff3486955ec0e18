import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/theme/theme-context';

/** A native view, so it keeps turning while the JavaScript thread is busy. */
export function BusyIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.progress} />;
}
