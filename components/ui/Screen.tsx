import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactNode, use, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { spacing } from '@/theme/tokens';
import { DoubleTapGuard } from './DoubleTapGuard';

/** False during the first render of a new route. */
export const IsContentReadyContext = createContext(true);

interface ScreenProps {
  header?: ReactNode;
  /** The screen's main actions, fixed at the bottom. */
  footer?: ReactNode;
  /**
   * `scroll` pads and scrolls the content. `form` also keeps the focused field and the footer
   * above the keyboard. `fixed` leaves padding and scrolling to the content.
   */
  behavior?: 'scroll' | 'form' | 'fixed';
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, header, content and footer. */
export function Screen({ header, footer, behavior = 'scroll', children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  const isContentReady = use(IsContentReadyContext);
  const content = isContentReady && children;
  const contentStyle = [
    layout.column,
    styles.content,
    { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
  ];
  const footerView =
    isContentReady && footer ? (
      <DoubleTapGuard
        style={[layout.column, styles.footer, { paddingBottom: bottomInset + spacing.md }]}
      >
        {footer}
      </DoubleTapGuard>
    ) : null;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={layout.column}>{header}</View>
      {/* Taps persist for the dialogs within, whose touches pass through this scroll view. */}
      {behavior === 'scroll' && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
          {content}
        </ScrollView>
      )}
      {behavior === 'fixed' && <View style={[layout.column, layout.fill]}>{content}</View>}
      {behavior === 'form' ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.lg}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {content}
          </KeyboardAwareScrollView>
          <KeyboardStickyView
            offset={{ opened: bottomInset }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footerView}
          </KeyboardStickyView>
        </>
      ) : (
        footerView
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
