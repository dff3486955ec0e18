import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useToday } from '@/contexts/app-contexts';
import { useOpenSession, useTimerCommand } from '@/hooks/timer/use-timer';
import { useIsCompact } from '@/hooks/use-is-compact';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/tokens';

export function HomeActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isCompact = useIsCompact();
  const { data: session } = useOpenSession();
  const timerCommand = useTimerCommand();
  const buttonStyle = { flexGrow: 1, flexShrink: 1 };
  return (
    <View style={layout.row}>
      <Button
        icon={isCompact ? undefined : Plus}
        label={t('ministry.addTime')}
        variant="secondary"
        onPress={() => navigation.navigate('DayEntry', { date: today })}
        style={buttonStyle}
      />
      <Button
        icon={isCompact ? undefined : Timer}
        label={t('timer.title')}
        variant="secondary"
        onPress={() => navigation.navigate('Timer')}
        style={buttonStyle}
      />
      {(!session || session.state === 'stopped') && (
        <IconButton
          icon={Play}
          label={t('timer.startTimer')}
          variant="accent"
          shape="square"
          size={sizes.button}
          onPress={() => timerCommand.mutate({ type: 'start' })}
          style={{ width: 62 }}
        />
      )}
    </View>
  );
}
