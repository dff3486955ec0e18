import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { useScaledSize } from '@/hooks/use-scaled-size';
import { layout } from '@/theme/layout';
import { createStylesHook, useTheme } from '@/theme/theme-context';
import { radii, sizes, spacing } from '@/theme/tokens';

const VERDICT_LOOKS = {
  correct: { icon: Check, color: 'success' },
  wrong: { icon: X, color: 'error' },
} as const;

interface AnswerOptionProps {
  letter: string;
  text: string;
  isSelected: boolean;
  /** True once the question has an answer. */
  isRevealed: boolean;
  isCorrect: boolean;
  onSelect(): void;
}

export function AnswerOption(props: AnswerOptionProps) {
  const { letter, text, isSelected, isRevealed, isCorrect, onSelect } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const markSize = useScaledSize(30, 1.3);
  const verdict = isCorrect ? 'correct' : 'wrong';
  const look = isRevealed && (isCorrect || isSelected) ? VERDICT_LOOKS[verdict] : null;
  return (
    <PressableOpacity
      role="radio"
      aria-checked={isSelected}
      aria-disabled={isRevealed}
      aria-label={look ? t(`quiz.option.${verdict}`, { text }) : text}
      onPress={isRevealed ? undefined : () => onSelect()}
      style={[
        layout.row,
        styles.option,
        look && [styles.judged, { borderColor: colors[look.color] }],
      ]}
    >
      <View
        style={[
          layout.centered,
          styles.mark,
          { width: markSize, height: markSize, backgroundColor: colors[look?.color ?? 'control'] },
        ]}
      >
        {look ? (
          <Icon icon={look.icon} color="surface" size={sizes.smallIcon} strokeWidth={2.75} />
        ) : (
          <AppText variant="smallStrong" maxFontSizeMultiplier={1.3}>
            {letter}
          </AppText>
        )}
      </View>
      <AppText color={isRevealed && !look ? 'textSecondary' : 'textPrimary'} style={layout.fill}>
        {text}
      </AppText>
    </PressableOpacity>
  );
}

const OPTION_PADDING = 14;

const useStyles = createStylesHook((colors) => ({
  option: {
    gap: spacing.md,
    padding: OPTION_PADDING,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  judged: { borderWidth: 2, padding: OPTION_PADDING - 1 },
  mark: { borderRadius: radii.pill },
}));
