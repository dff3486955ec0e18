import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { MemorialCard } from '@/components/memorial/MemorialCard';
import { BookGrid } from '@/components/reading/BookGrid';
import { ChapterSheet } from '@/components/reading/ChapterSheet';
import { TodaySection } from '@/components/reading/TodaySection';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useLocalization, useToday } from '@/contexts/app-contexts';
import { useReadingProgress } from '@/hooks/reading/use-reading-progress';
import { useOverlay } from '@/hooks/use-overlay';
import { getAssignment } from '@/lib/reading/assignment';
import { type ChapterReference, GREEK_BOOKS } from '@/lib/reading/books';

export function ReadingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDateTitle } = useLocalization();
  const query = useReadingProgress();
  const chapterSheet = useOverlay<ChapterReference>();

  const { plan = null, reads = [] } = query.data ?? {};
  const assignment = getAssignment(plan, reads, today);
  const isInGreekScriptures = GREEK_BOOKS.some(
    (book) => book.code === assignment?.chapters[0]?.bookCode
  );
  const subtitle =
    plan && assignment && assignment.dayNumber <= plan.lengthDays
      ? t('reading.today.planDay', { day: assignment.dayNumber, total: plan.lengthDays })
      : formatDateTitle(today, 'weekdayDayMonth');

  const header = (
    <TabHeader title={t('common.tabs.bible')} subtitle={subtitle}>
      <IconButton
        icon={Trophy}
        label={t('quiz.achievements.title')}
        variant="filled"
        onPress={() => navigation.navigate('Achievements')}
      />
      <IconButton
        icon={SlidersHorizontal}
        label={t('reading.plan.title')}
        variant="filled"
        onPress={() => navigation.navigate('PlanSetup')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <QueryContent query={query} skeletonHeights={[290, 58, 44, 150]}>
        {(progress) => (
          <>
            <TodaySection
              progress={progress}
              assignment={assignment}
              onOpenChapter={chapterSheet.open}
            />
            <MemorialCard />
            <BookGrid reads={reads} suggestedDivision={isInGreekScriptures ? 'greek' : 'hebrew'} />
          </>
        )}
      </QueryContent>
      <ChapterSheet overlay={chapterSheet} reads={reads} />
    </Screen>
  );
}
