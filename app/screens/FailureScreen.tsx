import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';

interface FailureScreenProps {
  cause: 'startupFailed' | 'crashed';
  onRetry(): void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusView
        icon={CircleAlert}
        title={t(`common.${cause}.title`)}
        message={t(`common.${cause}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
