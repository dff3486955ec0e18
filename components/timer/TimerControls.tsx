import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useTimerCommand } from '@/hooks/timer/use-timer';
import { useIsCompact } from '@/hooks/use-is-compact';
import { listTimerActions, type TimerAction } from '@/lib/timer/timer-command';
import type { TimerSession } from '@/lib/timer/timer-session';
import { spacing } from '@/theme/tokens';

export const ACTION_ICONS: Record<TimerAction['type'], LucideIcon> = {
  start: Play,
  pause: Pause,
  resume: Play,
  stop: Square,
};

export function TimerControls({ session }: { session: TimerSession | null }) {
  const { t } = useTranslation();
  const timerCommand = useTimerCommand();
  const isCompact = useIsCompact();
  return (
    <View style={[styles.controls, !isCompact && styles.spacious]}>
      {listTimerActions(session).map((action) => (
        <View key={action.type === 'stop' ? 'stop' : 'main'} style={styles.control}>
          <IconButton
            icon={ACTION_ICONS[action.type]}
            label={t(`timer.${action.type}`)}
            variant={action.type === 'stop' ? 'filled' : 'accent'}
            size={isCompact ? 64 : 80}
            iconSize={28}
            onPress={() => timerCommand.mutate(action)}
          />
          <AppText aria-hidden variant="smallStrong" maxFontSizeMultiplier={1.4}>
            {t(`timer.${action.type}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center' },
  spacious: { paddingVertical: spacing.xxl },
  control: { width: 128, alignItems: 'center', gap: spacing.sm },
});
