import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/use-android-back';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { durations, radii, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSetOpenSheetCount } from './SheetHost';

interface SheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Mounted while the sheet is on screen. Text fields belong in a Dialog. */
  children: ReactNode;
}

// The library's own backdrop, background and handle have English accessibility labels.
function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdropFrame}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[props.style, styles.backdrop]}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

export function Sheet({ isOpen, title, subtitle, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const setOpenSheetCount = useSetOpenSheetCount();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    modal?.present();
    isPresentedRef.current = true;
    setOpenSheetCount((count) => count + 1);
    return () => {
      // Dismissing a sheet that the user has swiped away keeps it from being presented again.
      if (isPresentedRef.current) modal?.dismiss();
      isPresentedRef.current = false;
      setOpenSheetCount((count) => count - 1);
    };
  }, [isOpen, setOpenSheetCount]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      animationConfigs={{ duration: durations.normal }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={() => {
        // The library also reports the dismissals that `isOpen` or an unmount caused.
        if (!isPresentedRef.current) return;
        isPresentedRef.current = false;
        onClose();
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal={isOpen}
          aria-hidden={!isOpen}
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[layout.column, styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={layout.row}>
            <View style={layout.fill}>
              <AppText role="heading" variant="sectionTitle">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="small" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton
              icon={X}
              label={t('common.close')}
              variant="filled"
              onPress={onClose}
              style={styles.closeButton}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdropFrame: { position: 'absolute', inset: 0 },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.control,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.4,
  },
  closeButton: { alignSelf: 'flex-start' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
