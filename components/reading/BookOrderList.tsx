import Equal from 'lucide-react-native/icons/equal';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableOpacity } from '@/components/ui/PressableOpacity';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalization, useServices } from '@/contexts/app-contexts';
import { useOverlay } from '@/hooks/use-overlay';
import { useScaledSize } from '@/hooks/use-scaled-size';
import { useStagedItems } from '@/hooks/use-staged-items';
import { type BookMove, listBookMoves, moveBook } from '@/lib/reading/book-order';
import { type BookCode, getBookName } from '@/lib/reading/books';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii, sizes, spacing } from '@/theme/tokens';

const ROW_BATCH_SIZE = 11;

interface BookOrderRowProps {
  bookCode: BookCode;
  index: number;
  onPress(bookCode: BookCode): void;
  onMove(bookCode: BookCode, move: BookMove): void;
}

function BookOrderRow({ bookCode, index, onPress, onMove }: BookOrderRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const positionWidth = useScaledSize(22);
  const name = getBookName(bookCode, locale);
  const moves = listBookMoves(index);
  return (
    <View style={styles.row}>
      <PressableOpacity
        aria-label={t('reading.order.position', { name, position: index + 1 })}
        accessibilityActions={moves.map((move) => ({
          name: move.name,
          label: t(`reading.order.move.${move.name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const move = moves.find(({ name: moveName }) => moveName === nativeEvent.actionName);
          if (move) onMove(bookCode, move);
        }}
        onPress={() => onPress(bookCode)}
        style={[layout.fill, layout.row, styles.name]}
      >
        <AppText variant="small" color="textSecondary" style={{ minWidth: positionWidth }}>
          {index + 1}
        </AppText>
        <AppText style={layout.shrink}>{name}</AppText>
      </PressableOpacity>
      <Sortable.Handle style={[layout.centered, styles.handle]}>
        <Icon icon={Equal} color="textSecondary" />
      </Sortable.Handle>
    </View>
  );
}

interface BookOrderListProps {
  bookOrder: BookCode[];
  onChange(bookOrder: BookCode[]): void;
}

/** A book moves by its handle, through the sheet that a tap opens, or by a screen reader action. */
export function BookOrderList({ bookOrder, onChange }: BookOrderListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const { haptics } = useServices();
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const moveSheet = useOverlay<BookCode>();
  const sheetBookCode = moveSheet.value;
  const stagedOrder = useStagedItems(bookOrder, ROW_BATCH_SIZE);

  const applyMove = (bookCode: BookCode, { targetIndex }: BookMove) => {
    moveSheet.close();
    onChange(moveBook(bookOrder, bookCode, targetIndex));
    const name = getBookName(bookCode, locale);
    AccessibilityInfo.announceForAccessibility(
      t('reading.order.position', { name, position: targetIndex + 1 })
    );
  };

  return (
    <Animated.ScrollView ref={scrollableRef} contentContainerStyle={styles.content}>
      <AppText variant="small" color="textSecondary">
        {t('reading.order.hint')}
      </AppText>

      <Sortable.Grid
        customHandle
        data={stagedOrder}
        // A batch that arrives during a drag would reset it.
        sortEnabled={stagedOrder.length === bookOrder.length}
        itemEntering={null}
        rowGap={spacing.sm}
        overDrag="vertical"
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        dragActivationDelay={0}
        scrollableRef={scrollableRef}
        onDragStart={() => haptics.playSelection()}
        onDragEnd={({ data }) => onChange(data)}
        renderItem={({ item, index }) => (
          <BookOrderRow bookCode={item} index={index} onPress={moveSheet.open} onMove={applyMove} />
        )}
      />
      {sheetBookCode && (
        <Sheet
          isOpen={moveSheet.isOpen}
          title={getBookName(sheetBookCode, locale)}
          onClose={moveSheet.close}
        >
          {listBookMoves(bookOrder.indexOf(sheetBookCode)).map((move) => (
            <Button
              key={move.name}
              variant="secondary"
              label={t(`reading.order.move.${move.name}`)}
              onPress={() => applyMove(sheetBookCode, move)}
            />
          ))}
        </Sheet>
      )}
    </Animated.ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  name: { minHeight: sizes.row, paddingLeft: spacing.lg },
  handle: { width: sizes.row, minHeight: sizes.row },
}));
