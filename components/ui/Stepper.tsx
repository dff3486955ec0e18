import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useOverlay } from '@/hooks/use-overlay';
import type { IntegerRange } from '@/lib/numbers/parse-integer';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/tokens';
import { AppText } from './AppText';
import { IntegerDialog } from './IntegerDialog';
import { PressableOpacity } from './PressableOpacity';
import { StepButton } from './StepButton';

export interface StepperProps {
  label: string;
  value: number;
  range: IntegerRange;
  onChange(value: number): void;
}

/** A whole number with minus and plus buttons. Tapping the number opens a field for it. */
export function Stepper(props: StepperProps) {
  const { t } = useTranslation();
  const dialog = useOverlay();
  const { label, value, range, onChange } = props;
  useAnnouncement(String(value));
  return (
    <View style={styles.stepper}>
      <StepButton {...props} step={-1} />
      <PressableOpacity
        aria-label={t('common.labelledValue', { label, value })}
        onPress={() => dialog.open()}
        style={[layout.centered, styles.value]}
      >
        <AppText variant="figureSmall">{value}</AppText>
      </PressableOpacity>
      <StepButton {...props} step={1} />
      {dialog.isOpen && (
        <IntegerDialog
          title={label}
          fields={[{ label, initialValue: value, range }]}
          onSubmit={([typedValue = 0]) => onChange(typedValue)}
          onClose={dialog.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: sizes.touchTarget + 4, minHeight: sizes.touchTarget, paddingHorizontal: 6 },
});
