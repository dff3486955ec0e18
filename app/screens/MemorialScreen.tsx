import Info from 'lucide-react-native/icons/info';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { MemorialDayList } from '@/components/memorial/MemorialDayList';
import { PromptCard } from '@/components/reading/PromptCard';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLocalization } from '@/contexts/app-contexts';
import { useMemorialSchedule, useReadPassageIds } from '@/hooks/memorial/use-memorial';
import { MEMORIAL_PASSAGES } from '@/lib/memorial/schedule';

export function MemorialScreen() {
  const { t } = useTranslation();
  const { formatDateTitle } = useLocalization();
  const { year, memorialDate, isFallback, days } = useMemorialSchedule();
  const query = useReadPassageIds();
  const total = MEMORIAL_PASSAGES.length;
  return (
    <Screen header={<ScreenHeader title={t('memorial.title')} />}>
      {isFallback && <Notice icon={Info} message={t('memorial.missingYear', { year })} />}
      <QueryContent query={query} skeletonHeights={[112, 100, 200, 200]}>
        {(readPassageIds) => (
          <>
            <PromptCard
              isTinted
              icon={Sunset}
              title={formatDateTitle(memorialDate, isFallback ? 'fullDate' : 'weekdayDayMonth')}
              message={t('memorial.progress', { readCount: readPassageIds.length, total })}
            >
              <ProgressBar fraction={readPassageIds.length / total} trackColor="surface" />
            </PromptCard>
            <MemorialDayList days={days} readPassageIds={readPassageIds} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
