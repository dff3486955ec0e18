import type { WidgetInfo } from 'react-native-android-widget';
import type { WidgetState } from '@/lib/widgets/widget-state';
import { type Colors, spacing } from '@/theme/tokens';

/** Below this height there is room for only two lines of text above the buttons. */
const COMPACT_HEIGHT = 148;
/** From this height on, the text is larger. */
const TALL_HEIGHT = 176;

/** The colours and dimensions of one placed widget. Lengths are in dp. */
export interface WidgetStyle {
  colors: Colors;
  padding: number;
  contentWidth: number;
  contentHeight: number;
  isCompact: boolean;
  /** The factor for text heights. */
  textScale: number;
}

export function createWidgetStyle({ width, height }: WidgetInfo, colors: Colors): WidgetStyle {
  const isCompact = height < COMPACT_HEIGHT;
  const padding = isCompact ? spacing.sm : spacing.md + 2;
  return {
    colors,
    padding,
    contentWidth: Math.max(0, width - 2 * padding),
    contentHeight: Math.max(0, height - 2 * padding),
    isCompact,
    textScale: height < TALL_HEIGHT ? 1 : 1.2,
  };
}

export interface TimerWidgetProps {
  state: WidgetState;
  style: WidgetStyle;
}
