import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Tag } from '@/components/ui/Tag';
import { useLocalization, useToday } from '@/contexts/app-contexts';
import { useElapsedTime } from '@/hooks/timer/use-elapsed-time';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/dates/duration';
import { clampNumber } from '@/lib/numbers/arithmetic';
import type { TimerSession } from '@/lib/timer/timer-session';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { ElapsedTime } from './ElapsedTime';

const STATE_ICONS = { idle: Timer, running: CircleDot, paused: Pause, stopped: Timer };
const RING_RESOLUTION_MS = MS_PER_MINUTE / 2;
/** The widest time, `00:00:00`, fits the ring at this share of its diameter. */
const FONT_SIZE_PER_DIAMETER = 0.175;

/** The elapsed time inside a ring that fills once an hour. */
export function TimerDial({ session }: { session: TimerSession | null }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocalization();
  const today = useToday();
  const { height } = useWindowDimensions();
  const elapsedMs = useElapsedTime(session, RING_RESOLUTION_MS);
  const size = clampNumber(Math.round(height * 0.36), 216, 288);
  const fontSize = size * FONT_SIZE_PER_DIAMETER;
  const state = session?.state ?? 'idle';

  const describeStart = ({ startedAt, targetDate }: TimerSession) => {
    const time = formatTime(startedAt);
    if (targetDate === today) return t('timer.startedAt', { time });
    return t('timer.startedOn', { time, date: formatDate(targetDate, 'shortDayMonth') });
  };

  return (
    <View style={[layout.centered, { flexGrow: 1 }]}>
      <ProgressRing fraction={(elapsedMs % MS_PER_HOUR) / MS_PER_HOUR} size={size} thickness={12}>
        <Tag icon={STATE_ICONS[state]} label={t(`timer.state.${state}`)} />
        <ElapsedTime
          session={session}
          variant="figureHuge"
          color={state === 'running' ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={1}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        />
        <AppText
          variant="small"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={{ paddingHorizontal: spacing.xl }}
        >
          {session ? describeStart(session) : t('timer.idleHint')}
        </AppText>
      </ProgressRing>
    </View>
  );
}
