'use no memo';

import type { ReactNode } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { WidgetText } from './WidgetText';
import type { WidgetStyle } from './widget-style';

interface WidgetFiguresProps {
  caption: string;
  headline: string;
  isRunning?: boolean;
  style: WidgetStyle;
  /** The third line, which a compact widget leaves out. */
  children: ReactNode;
}

/** Takes the height that the buttons leave. */
export function WidgetFigures(props: WidgetFiguresProps) {
  const { caption, headline, isRunning, style, children } = props;
  return (
    <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1, justifyContent: 'center' }}>
      <WidgetText
        text={isRunning ? `• ${caption}` : caption}
        variant="caption"
        color={isRunning ? 'accentText' : 'textSecondary'}
        style={style}
      />
      <WidgetText text={headline} variant={style.isCompact ? 'heading' : 'figure'} style={style} />
      {!style.isCompact && children}
    </FlexWidget>
  );
}
