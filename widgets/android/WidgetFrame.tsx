'use no memo';

import type { ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import type { WidgetStyle } from './widget-style';

interface WidgetFrameProps {
  style: WidgetStyle;
  arrangement?: FlexWidgetStyle;
  /** The widget is a bitmap, so this is all that a screen reader gets besides the buttons. */
  accessibilityLabel: string;
  children: ReactNode;
}

/** The widget's card. A tap outside the buttons opens the app. */
export function WidgetFrame({ style, arrangement, ...contentProps }: WidgetFrameProps) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      style={{
        width: 'match_parent',
        height: 'match_parent',
        ...style.padding,
        borderRadius: 24,
        backgroundColor: style.colors.surface,
        ...arrangement,
      }}
      {...contentProps}
    />
  );
}
