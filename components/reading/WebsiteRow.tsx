import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenWebsite } from '@/hooks/reading/use-chapter-text';

export function WebsiteRow({ url, onOpen }: { url: string; onOpen(): void }) {
  const { t } = useTranslation();
  const openWebsite = useOpenWebsite();
  return (
    <ListRow
      role="link"
      icon={Globe}
      title={t('reading.chapter.readOnWebsite')}
      subtitle={t('reading.chapter.websiteDescription')}
      trailing={<Icon icon={ExternalLink} color="textSecondary" />}
      onPress={() => {
        onOpen();
        openWebsite.mutate(url);
      }}
    />
  );
}
