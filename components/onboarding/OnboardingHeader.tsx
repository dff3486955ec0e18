import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii, sizes, spacing } from '@/theme/tokens';

interface OnboardingHeaderProps {
  steps: readonly string[];
  stepIndex: number;
  onBack(): void;
}

export function OnboardingHeader({ steps, stepIndex, onBack }: OnboardingHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[layout.centered, styles.header]}>
      {stepIndex > 0 && (
        <IconButton
          icon={ChevronLeft}
          iconSize={sizes.headerIcon}
          label={t('common.back')}
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={t('onboarding.step', { step: stepIndex + 1, total: steps.length })}
        style={layout.row}
      >
        {steps.map((step, index) => (
          <View key={step} style={[styles.dot, index === stepIndex && styles.currentDot]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { height: sizes.row },
  backButton: { position: 'absolute', left: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.control },
  currentDot: { width: 20, backgroundColor: colors.progress },
}));
