import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { ChapterPage } from '@/components/reading/ChapterPage';
import { ChapterFooter, PassageFooter } from '@/components/reading/ReaderFooter';
import { ReaderOptionsSheet } from '@/components/reading/ReaderOptionsSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLocalization } from '@/contexts/app-contexts';
import { useOverlay } from '@/hooks/use-overlay';
import { type ChapterReference, getGlobalIndex } from '@/lib/reading/books';
import { isChapterInRange } from '@/lib/reading/chapter-ranges';
import { buildChapterUrl, buildPassageUrl } from '@/lib/reading/external-links';
import { formatPassage } from '@/lib/reading/passage';
import { sizes } from '@/theme/tokens';

export function ReaderScreen({ route, navigation }: ScreenProps<'Reader'>) {
  const { reference, passage, memorialPassageId } = route.params;
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const optionsSheet = useOverlay();
  const showChapter = (chapter: ChapterReference) => navigation.setParams({ reference: chapter });

  const visiblePassage = passage && isChapterInRange(reference, passage) ? passage : undefined;
  const websiteUrl =
    visiblePassage?.startChapter === reference.chapter
      ? buildPassageUrl(visiblePassage, locale)
      : buildChapterUrl(reference, locale);

  const header = (
    <ScreenHeader
      title={visiblePassage && formatPassage(visiblePassage, locale)}
      action={
        <IconButton
          icon={ALargeSmall}
          iconSize={sizes.headerIcon}
          label={t('reading.reader.options')}
          onPress={optionsSheet.open}
        />
      }
    />
  );
  const footer =
    passage && memorialPassageId ? (
      <PassageFooter
        reference={reference}
        passage={passage}
        passageId={memorialPassageId}
        onShowChapter={showChapter}
      />
    ) : (
      <ChapterFooter reference={reference} onShowChapter={showChapter} />
    );

  return (
    <Screen behavior="fixed" header={header} footer={footer}>
      <ChapterPage key={getGlobalIndex(reference)} reference={reference} passage={visiblePassage} />
      <ReaderOptionsSheet overlay={optionsSheet} websiteUrl={websiteUrl} />
    </Screen>
  );
}
