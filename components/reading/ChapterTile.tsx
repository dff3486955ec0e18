import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { useLocalization } from '@/contexts/app-contexts';
import { type ChapterReference, formatChapter } from '@/lib/reading/books';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii } from '@/theme/tokens';
import { ChapterPressable } from './ChapterPressable';
import { TileMark } from './TileMark';

/** What a tap on a tile does. */
export type TapMode = 'mark' | 'open';

interface ChapterTileProps extends ChapterReference {
  width: number;
  tapMode: TapMode;
  isRead: boolean;
  isQuizzed: boolean;
  isAssignedToday: boolean;
  onTap(reference: ChapterReference, isRead: boolean): void;
  onOpen(reference: ChapterReference): void;
  onQuiz(reference: ChapterReference, isRead: boolean): void;
}

/** The props are primitives and stable callbacks, so that a toggle renders one tile only. */
export const ChapterTile = memo(function ChapterTile(props: ChapterTileProps) {
  const { bookCode, chapter, width, tapMode, isRead, isQuizzed, isAssignedToday } = props;
  const { onTap, onOpen, onQuiz } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const reference = { bookCode, chapter };
  const isCheckbox = tapMode === 'mark';
  const color = isRead ? 'onAccent' : 'textPrimary';
  const label = [
    formatChapter(reference, locale),
    isRead && !isCheckbox && t('reading.chapter.states.read'),
    isQuizzed && t('reading.chapter.states.quizzed'),
    isAssignedToday && t('reading.chapter.states.assignedToday'),
  ];
  return (
    <ChapterPressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isRead : undefined}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onTap(reference, isRead)}
      onOpen={() => onOpen(reference)}
      onQuiz={() => onQuiz(reference, isRead)}
      style={[
        layout.centered,
        styles.tile,
        { width },
        isAssignedToday && styles.assigned,
        isRead && styles.read,
      ]}
    >
      <AppText variant="bodyMedium" color={color} maxFontSizeMultiplier={1.5}>
        {chapter}
      </AppText>
      {isRead && (
        <TileMark kind={isQuizzed ? 'quizzed' : 'read'} color={color} style={styles.mark} />
      )}
    </ChapterPressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  tile: {
    minHeight: 56,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  assigned: { borderWidth: 2, borderColor: colors.progress },
  read: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accent },
  mark: { position: 'absolute', top: 2, right: 6, fontSize: 11 },
}));
