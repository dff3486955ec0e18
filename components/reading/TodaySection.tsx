import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { DailyQuizOffer } from '@/components/quiz/DailyQuizOffer';
import { Button } from '@/components/ui/Button';
import { useLocalization } from '@/contexts/app-contexts';
import type { Assignment } from '@/lib/reading/assignment';
import { type ChapterReference, formatChapter, TOTAL_CHAPTER_COUNT } from '@/lib/reading/books';
import {
  countUnreadChapters,
  findNextUnreadChapter,
  type ReadingProgress,
} from '@/lib/reading/progress';
import { AssignmentCard } from './AssignmentCard';
import { OverduePrompt } from './OverduePrompt';
import { PromptCard } from './PromptCard';

interface TodaySectionProps {
  progress: ReadingProgress;
  assignment: Assignment | null;
  onOpenChapter(reference: ChapterReference): void;
}

/** The top of the Bible tab: all read, no plan, free mode or today's assignment. */
export function TodaySection({ progress, assignment, onOpenChapter }: TodaySectionProps) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const navigation = useNavigation();
  const { plan, reads } = progress;
  const nextChapter = findNextUnreadChapter(reads);

  if (!nextChapter) {
    return (
      <PromptCard
        isTinted
        icon={LibraryBig}
        title={t('reading.cycle.complete')}
        message={t('reading.cycle.summary', { total: TOTAL_CHAPTER_COUNT, cycle: progress.cycle })}
      >
        <Button label={t('reading.cycle.offer')} onPress={() => navigation.navigate('NewCycle')} />
        {assignment && <DailyQuizOffer chapters={assignment.chapters} isSecondary />}
      </PromptCard>
    );
  }
  if (!plan) {
    return (
      <PromptCard
        icon={CalendarDays}
        title={t('reading.noPlan.title')}
        message={t('reading.noPlan.message')}
      >
        <Button
          label={t('reading.noPlan.choose')}
          onPress={() => navigation.navigate('PlanSetup')}
        />
      </PromptCard>
    );
  }
  if (!assignment) {
    const chapter = formatChapter(nextChapter, locale);
    return (
      <PromptCard
        icon={Compass}
        title={t('reading.free.title')}
        message={t('reading.free.message')}
      >
        <Button
          icon={BookOpen}
          label={t(reads.length > 0 ? 'reading.continueWith' : 'reading.free.startWith', {
            chapter,
          })}
          onPress={() => onOpenChapter(nextChapter)}
        />
      </PromptCard>
    );
  }
  return (
    <>
      {assignment.isOverdue && (
        <OverduePrompt plan={plan} unreadChapterCount={countUnreadChapters(progress)} />
      )}
      <AssignmentCard assignment={assignment} reads={reads} onOpenChapter={onOpenChapter} />
    </>
  );
}
