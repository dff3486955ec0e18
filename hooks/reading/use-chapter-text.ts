import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLocalization, useServices } from '@/contexts/app-contexts';
import { useServiceMutation } from '@/hooks/use-database';
import type { ChapterReference } from '@/lib/reading/books';
import { loadChapterBlocks } from '@/services/reading/chapter-text-service';

export function useChapterBlocks(reference: ChapterReference) {
  const services = useServices();
  const { locale } = useLocalization();
  return useQuery({
    queryKey: ['chapterBlocks', locale, reference],
    queryFn: () => loadChapterBlocks(services, locale, reference),
  });
}

export function useOpenWebsite() {
  const { t } = useTranslation();
  return useServiceMutation(
    ({ links }, url: string) => links.openUrl(url),
    t('reading.chapter.websiteFailed')
  );
}
