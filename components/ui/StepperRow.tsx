import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useScaledSize } from '@/hooks/use-scaled-size';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';
import { Stepper, type StepperProps } from './Stepper';

type StepperRowProps = StepperProps & Pick<ListRowProps, 'icon' | 'subtitle'>;

/** The stepper moves below its label when the two do not fit side by side. */
export function StepperRow({ icon, subtitle, ...stepperProps }: StepperRowProps) {
  const labelWidth = useScaledSize(108);
  const isCompact = useIsCompact();
  return (
    <View style={[layout.spreadRow, styles.row]}>
      <View style={{ flexGrow: 1, flexBasis: labelWidth, flexShrink: 1 }}>
        <ListRow
          icon={isCompact ? undefined : icon}
          title={stepperProps.label}
          subtitle={subtitle}
        />
      </View>
      <View style={styles.stepper}>
        <Stepper {...stepperProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  stepper: { paddingVertical: spacing.sm },
});
