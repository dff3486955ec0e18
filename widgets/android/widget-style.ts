import type { WidgetInfo } from 'react-native-android-widget';
import type { WidgetState } from '@/lib/widgets/widget-state';
import { type Colors, spacing } from '@/theme/tokens';

const PADDING = 14;
/** Below this height there is room for only two lines of text above the buttons. */
const COMPACT_HEIGHT = 150;
/** From this height on, the text is larger. */
const TALL_HEIGHT = 176;

/** The colours and dimensions of one placed widget. Lengths are in dp. */
export interface WidgetStyle {
  colors: Colors;
  padding: { paddingHorizontal: number; paddingVertical: number };
  contentWidth: number;
  contentHeight: number;
  isCompact: boolean;
  /** The factor for text heights. */
  textScale: number;
}

export function createWidgetStyle({ width, height }: WidgetInfo, colors: Colors): WidgetStyle {
  const isCompact = height < COMPACT_HEIGHT;
  const paddingVertical = isCompact ? spacing.sm : PADDING;
  return {
    colors,
    padding: { paddingHorizontal: PADDING, paddingVertical },
    contentWidth: Math.max(0, width - 2 * PADDING),
    contentHeight: Math.max(0, height - 2 * paddingVertical),
    isCompact,
    textScale: height < TALL_HEIGHT ? 1 : 1.2,
  };
}

export interface TimerWidgetProps {
  state: WidgetState;
  style: WidgetStyle;
}
