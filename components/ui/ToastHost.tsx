import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastContent } from '@/hooks/show-toast';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const KIND_ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  info: { icon: Info, color: 'accentText' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleAlert, color: 'error' },
} as const;

function ToastCard({ props: content, isVisible, hide }: ToastConfigParams<ToastContent>) {
  const styles = useStyles();
  const { kind, message, action } = content;
  return (
    <View
      aria-hidden={!isVisible}
      style={[layout.column, styles.frame, !isVisible && styles.leaving]}
    >
      <View style={styles.card}>
        <Icon {...KIND_ICONS[kind]} />
        <AppText variant="small" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            disabled={!isVisible}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  card: (params) => <ToastCard {...params} />,
  // Until the first toast, the library would mount its own empty one, wider than a small phone.
  success: () => null,
};

/** Toasts appear below the header, so that they never cover the way back. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.row + spacing.xs} />;
}

const useStyles = createStylesHook((colors) => ({
  frame: { paddingHorizontal: spacing.lg },
  // On its way out a toast slides over the header, where it must not take the tap on Back.
  leaving: { pointerEvents: 'none' },
  card: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: `${colors.textSecondary}66`,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 24px #00000033',
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
