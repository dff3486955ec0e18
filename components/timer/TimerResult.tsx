import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DurationStepper } from '@/components/ministry/DurationStepper';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Coin } from '@/components/ui/Coin';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Statistic } from '@/components/ui/Statistic';
import { useLocalization, useSettings } from '@/contexts/app-contexts';
import { useDayMinutes } from '@/hooks/ministry/use-day-entries';
import { useCommitTimerResult, useCorrectTimerResult } from '@/hooks/timer/use-timer';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useOverlay } from '@/hooks/use-overlay';
import { formatDuration, formatElapsedTime } from '@/lib/dates/duration';
import { addMinutesToDay } from '@/lib/ministry/day-entry';
import type { TimerSession } from '@/lib/timer/timer-session';
import { describeTimerWarning } from '@/lib/timer/timer-warning';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { DiscardSessionDialog } from './DiscardSessionDialog';

/** A stopped session, with its minutes open to correction. */
export function TimerResult({ header, session }: { header: ReactNode; session: TimerSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roundingMinutes } = useSettings();
  const { formatDateTitle } = useLocalization();
  const isCompact = useIsCompact();
  const correctResult = useCorrectTimerResult();
  const commitResult = useCommitTimerResult();
  const discardDialog = useOverlay();
  const [roundedMinutes, setRoundedMinutes] = useState(session.roundedMinutes ?? 0);

  const dayMinutes = useDayMinutes(session.targetDate);
  const totalMinutes = addMinutesToDay(dayMinutes, roundedMinutes).minutes;
  const warning = describeTimerWarning(roundedMinutes, totalMinutes - dayMinutes, t);

  const correctMinutes = (minutes: number) => {
    setRoundedMinutes(minutes);
    correctResult.mutate(minutes);
  };
  const saveResult = () =>
    commitResult.mutate({ roundedMinutes }, { onSuccess: () => navigation.goBack() });

  const footer = (
    <>
      <Button label={t('common.save')} isBusy={commitResult.isPending} onPress={saveResult} />
      <Button
        label={t('timer.result.discard')}
        variant="destructive"
        onPress={discardDialog.open}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={[layout.centered, layout.stack, !isCompact && { marginVertical: spacing.lg }]}>
        {!isCompact && <Coin icon={Timer} />}
        <AppText role="heading" variant="sectionTitle" align="center">
          {formatDateTitle(session.targetDate, 'weekdayDayMonth')}
        </AppText>
      </View>
      {warning && <Notice icon={TriangleAlert} iconColor="warning" message={warning} />}
      <Card style={layout.stack}>
        <DurationStepper
          label={t('timer.result.toAdd')}
          minutes={roundedMinutes}
          stepMinutes={roundingMinutes}
          onChange={correctMinutes}
        />
        <Divider />
        <View style={layout.spreadRow}>
          <Statistic
            value={formatElapsedTime(session.accumulatedMs)}
            label={t('timer.result.elapsed')}
          />
          <Statistic value={formatDuration(totalMinutes)} label={t('timer.result.dayTotal')} />
        </View>
      </Card>
      {discardDialog.isOpen && (
        <DiscardSessionDialog session={session} onClose={discardDialog.close} />
      )}
    </Screen>
  );
}
