import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { useOpenSession, useTimerCommand } from '@/hooks/timer/use-timer';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { sizes, spacing } from '@/theme/tokens';
import { ElapsedTime } from './ElapsedTime';
import { ACTION_ICONS } from './TimerControls';

export function ActiveTimerBar() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: session } = useOpenSession();
  const timerCommand = useTimerCommand();
  if (!session) return null;

  const toggleType = session.state === 'running' ? 'pause' : 'resume';
  return (
    <View style={styles.bar}>
      <DoubleTapGuard style={[layout.column, layout.row, styles.content]}>
        <PressableOpacity
          accessibilityHint={t('timer.open')}
          onPress={() => navigation.navigate('Timer')}
          style={[layout.fill, layout.row, styles.summary]}
        >
          <Icon icon={Timer} color="accentText" />
          <ElapsedTime session={session} variant="figureSmall" maxFontSizeMultiplier={1.4} />
          <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {t(`timer.state.${session.state}`)}
          </AppText>
        </PressableOpacity>
        {session.state !== 'stopped' && (
          <IconButton
            icon={ACTION_ICONS[toggleType]}
            label={t(`timer.${toggleType}`)}
            variant="accent"
            onPress={() => timerCommand.mutate({ type: toggleType, sessionId: session.id })}
          />
        )}
      </DoubleTapGuard>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { backgroundColor: colors.accentTint },
  content: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  summary: { minHeight: sizes.touchTarget },
}));
