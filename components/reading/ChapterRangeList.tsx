import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useLocalization } from '@/contexts/app-contexts';
import type { ChapterReference } from '@/lib/reading/books';
import {
  formatChapterRange,
  groupChapterRanges,
  isChapterInRange,
} from '@/lib/reading/chapter-ranges';

const COLLAPSED_RANGE_COUNT = 4;

interface ChapterRangeListProps {
  chapters: readonly ChapterReference[];
  reads: readonly ChapterReference[];
}

/** A long assignment. Each range opens its book. */
export function ChapterRangeList({ chapters, reads }: ChapterRangeListProps) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const ranges = groupChapterRanges(chapters);
  const visibleRanges = isExpanded ? ranges : ranges.slice(0, COLLAPSED_RANGE_COUNT);
  const hiddenCount = ranges.length - COLLAPSED_RANGE_COUNT;
  return (
    <>
      {visibleRanges.map((range) => {
        const title = formatChapterRange(range, locale);
        const readCount = reads.filter((read) => isChapterInRange(read, range)).length;
        const count = range.endChapter - range.startChapter + 1;
        const value = t('reading.book.progress', { readCount, count });
        return (
          <Fragment key={title}>
            <Divider />
            <ListRow
              title={title}
              value={t('reading.fraction', { current: readCount, target: count })}
              aria-label={t('common.labelledValue', { label: title, value })}
              onPress={() => navigation.navigate('Book', { bookCode: range.bookCode })}
            />
          </Fragment>
        );
      })}
      {hiddenCount > 0 && (
        <>
          <Divider />
          <TextButton
            label={
              isExpanded
                ? t('reading.today.showFewer')
                : t('reading.today.showMore', { hiddenCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
    </>
  );
}
