import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { TimerControls } from '@/components/timer/TimerControls';
import { TimerDial } from '@/components/timer/TimerDial';
import { TimerResult } from '@/components/timer/TimerResult';
import { TimerStatistics } from '@/components/timer/TimerStatistics';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCommitTimerResult, useOpenSession } from '@/hooks/timer/use-timer';

export function TimerScreen({ navigation }: ScreenProps<'Timer'>) {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const { mutate: commitResult } = useCommitTimerResult();
  const isStopped = openSession.data?.state === 'stopped';

  // Only Discard drops a result: every way of leaving the screen commits it.
  useEffect(() => {
    if (isStopped) return navigation.addListener('beforeRemove', () => commitResult({}));
  }, [isStopped, navigation, commitResult]);

  const header = <ScreenHeader title={t('timer.title')} closeIcon={ChevronDown} />;
  return (
    <QueryScreen header={header} query={openSession} skeletonHeights={[300, 72]}>
      {(session) =>
        session?.state === 'stopped' ? (
          <TimerResult key={session.id} header={header} session={session} />
        ) : (
          <Screen header={header} footer={<TimerControls session={session} />}>
            <TimerDial session={session} />
            <TimerStatistics session={session} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
