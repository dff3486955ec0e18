import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, type TextInputInstance, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';

/**
 * `autoFocus` will not do: iOS then skips `selectTextOnFocus`, and Android shows no keyboard until
 * the dialog's window has the focus.
 */
const FOCUS_DELAY_MS = 100;

export interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  /** The field that gets the focus once the dialog is shown. */
  fieldRef?: RefObject<TextInputInstance | null>;
  onConfirm(): void;
  /** Called by the cancel button and by Android's back button. */
  onCancel(): void;
}

/** A question or a small form, shown while mounted. It stays above the keyboard. */
export function Dialog(props: DialogProps) {
  const { title, message, children, confirmLabel, confirmVariant, onConfirm, onCancel } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const verticalPadding = Math.max(insets.top, insets.bottom, spacing.lg);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={() => {
        setTimeout(() => props.fieldRef?.current?.focus(), FOCUS_DELAY_MS);
      }}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, { paddingVertical: verticalPadding }]}
        >
          <View style={styles.panel}>
            <AppText role="heading" variant="sectionTitle" maxFontSizeMultiplier={1.35}>
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
            <View style={[layout.tightStack, styles.actions]}>
              <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
              <Button
                label={props.cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={onCancel}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  panel: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  actions: { marginTop: spacing.sm },
}));
