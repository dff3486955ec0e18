import { useTranslation } from 'react-i18next';
import { Image, type ImageSourcePropType, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { useScaledSize } from '@/hooks/use-scaled-size';
import type { AppIconId } from '@/lib/settings/app-icons';
import { createStylesHook } from '@/theme/theme-context';
import { radii, spacing } from '@/theme/tokens';

const THUMBNAILS: Record<AppIconId, ImageSourcePropType> = {
  default: require('@/assets/icons/default/thumbnail.png'),
  ivory: require('@/assets/icons/ivory/thumbnail.png'),
  gold: require('@/assets/icons/gold/thumbnail.png'),
  book: require('@/assets/icons/book/thumbnail.png'),
  bag: require('@/assets/icons/bag/thumbnail.png'),
  sunrise: require('@/assets/icons/sunrise/thumbnail.png'),
};

interface AppIconOptionProps {
  iconId: AppIconId;
  isSelected: boolean;
  onSelect(): void;
}

/** Three fit in a row, fewer with large text. */
export function AppIconOption({ iconId, isSelected, onSelect }: AppIconOptionProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const minWidth = useScaledSize(72);
  return (
    <PressableOpacity
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, { minWidth }]}
    >
      <View aria-hidden style={[styles.frame, isSelected && styles.selectedFrame]}>
        <Image source={THUMBNAILS[iconId]} style={styles.thumbnail} />
        {isSelected && (
          <View style={styles.mark}>
            <CheckCircle isChecked />
          </View>
        )}
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        align="center"
      >
        {t(`icons.name.${iconId}`)}
      </AppText>
    </PressableOpacity>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: { flexGrow: 1, flexBasis: '30%', alignItems: 'center', gap: spacing.xs },
  frame: { padding: 2, borderRadius: radii.card, borderWidth: 2, borderColor: 'transparent' },
  selectedFrame: { borderColor: colors.progress },
  thumbnail: {
    width: 60,
    height: 60,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.control,
  },
  mark: { position: 'absolute', top: -spacing.sm, right: -spacing.md },
}));
