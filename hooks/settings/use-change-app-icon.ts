import { useTranslation } from 'react-i18next';
import { useServiceMutation } from '@/hooks/use-database';
import { changeAppIcon } from '@/services/settings/app-icon-service';

export function useChangeAppIcon() {
  const { t } = useTranslation();
  return useServiceMutation(changeAppIcon, t('icons.changeFailed'));
}
