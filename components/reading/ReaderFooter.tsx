import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalization } from '@/contexts/app-contexts';
import { useMarkPassage, useReadPassageIds } from '@/hooks/memorial/use-memorial';
import { useMarkChapters, useReadingProgress } from '@/hooks/reading/use-reading-progress';
import {
  type ChapterReference,
  formatChapter,
  getNextChapter,
  getPreviousChapter,
  isSameChapter,
} from '@/lib/reading/books';
import { isChapterInRange } from '@/lib/reading/chapter-ranges';
import type { Passage } from '@/lib/reading/passage';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/tokens';

interface FooterProps {
  reference: ChapterReference;
  onShowChapter(reference: ChapterReference): void;
}

interface ChapterStepperProps extends Pick<FooterProps, 'onShowChapter'> {
  previous: ChapterReference | null;
  next: ChapterReference | null;
  children: ReactNode;
}

function ChapterStepper({ previous, next, onShowChapter, children }: ChapterStepperProps) {
  const { t } = useTranslation();
  const look = { variant: 'filled', shape: 'square', size: sizes.button } as const;
  return (
    <View style={layout.row}>
      <IconButton
        {...look}
        icon={ChevronLeft}
        label={t('reading.reader.previous')}
        disabled={!previous}
        onPress={() => previous && onShowChapter(previous)}
      />
      <View style={layout.fill}>{children}</View>
      <IconButton
        {...look}
        icon={ChevronRight}
        label={t('reading.reader.next')}
        disabled={!next}
        onPress={() => next && onShowChapter(next)}
      />
    </View>
  );
}

function MarkButton({ isRead, onPress }: { isRead: boolean; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Button
      icon={isRead ? CircleCheck : Check}
      variant={isRead ? 'secondary' : 'primary'}
      label={t(isRead ? 'reading.reader.markedRead' : 'reading.reader.markRead')}
      onPress={onPress}
    />
  );
}

export function ChapterFooter({ reference, onShowChapter }: FooterProps) {
  const { locale } = useLocalization();
  const markChapters = useMarkChapters();
  const reads = useReadingProgress().data?.reads ?? [];
  const isRead = reads.some((read) => isSameChapter(read, reference));
  const undoSubject = isRead ? formatChapter(reference, locale) : undefined;
  return (
    <ChapterStepper
      previous={getPreviousChapter(reference)}
      next={getNextChapter(reference)}
      onShowChapter={onShowChapter}
    >
      <MarkButton
        isRead={isRead}
        onPress={() => markChapters({ chapters: [reference], isRead: !isRead, undoSubject })}
      />
    </ChapterStepper>
  );
}

interface PassageFooterProps extends FooterProps {
  passage: Passage;
  passageId: string;
}

/** Leads through the chapters of a Memorial passage, and marks the passage on the last one. */
export function PassageFooter({
  reference,
  passage,
  passageId,
  onShowChapter,
}: PassageFooterProps) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const markPassage = useMarkPassage();
  const isRead = useReadPassageIds().data?.includes(passageId) ?? false;
  const limitToPassage = (chapter: ChapterReference | null) =>
    chapter && isChapterInRange(chapter, passage) ? chapter : null;
  const next = limitToPassage(getNextChapter(reference));
  return (
    <ChapterStepper
      previous={limitToPassage(getPreviousChapter(reference))}
      next={next}
      onShowChapter={onShowChapter}
    >
      {next ? (
        <Button
          label={t('reading.continueWith', { chapter: formatChapter(next, locale) })}
          onPress={() => onShowChapter(next)}
        />
      ) : (
        <MarkButton
          isRead={isRead}
          onPress={() => markPassage.mutate({ passageId, isRead: !isRead })}
        />
      )}
    </ChapterStepper>
  );
}
