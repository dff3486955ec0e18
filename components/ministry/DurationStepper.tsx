import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { StepButton } from '@/components/ui/StepButton';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useOverlay } from '@/hooks/use-overlay';
import { formatHoursAndMinutes, MINUTES_PER_DAY } from '@/lib/dates/duration';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/tokens';
import { DurationDialog } from './DurationDialog';

const DAY_RANGE = { minimum: 0, maximum: MINUTES_PER_DAY };
const COMPACT_FIGURE = { fontSize: 46, lineHeight: 56 };

interface DurationStepperProps {
  label: string;
  minutes: number;
  stepMinutes: number;
  onChange(minutes: number): void;
}

/** A large `h:mm` between minus and plus. Tapping it opens hour and minute fields. */
export function DurationStepper({ label, minutes, stepMinutes, onChange }: DurationStepperProps) {
  const { t } = useTranslation();
  const dialog = useOverlay();
  const isCompact = useIsCompact();
  const value = formatHoursAndMinutes(minutes);
  useAnnouncement(value);
  const size = isCompact ? sizes.touchTarget : 56;
  const buttonProps = { label, value: minutes, range: DAY_RANGE, onChange, size };
  return (
    <View>
      <AppText variant="small" color="textSecondary" align="center">
        {label}
      </AppText>
      <View style={layout.row}>
        <StepButton {...buttonProps} step={-stepMinutes} />
        <PressableOpacity
          aria-label={t('common.labelledValue', { label, value })}
          onPress={() => dialog.open()}
          style={layout.fill}
        >
          <AppText
            variant="figureHuge"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isCompact && COMPACT_FIGURE}
          >
            {value}
          </AppText>
        </PressableOpacity>
        <StepButton {...buttonProps} step={stepMinutes} />
      </View>
      {dialog.isOpen && (
        <DurationDialog
          title={label}
          minutes={minutes}
          onSubmit={onChange}
          onClose={dialog.close}
        />
      )}
    </View>
  );
}
