'use no memo';

import { TextWidget } from 'react-native-android-widget';
import { fontFamilies } from '@/theme/tokens';
import { WidgetFrame } from './WidgetFrame';
import type { WidgetStyle } from './widget-style';

/** Shown when the database cannot be read or written. The app then explains what is wrong. */
export function UnavailableWidget({ message, style }: { message: string; style: WidgetStyle }) {
  return (
    <WidgetFrame style={style} accessibilityLabel={message}>
      <TextWidget
        text={message}
        style={{
          width: 'match_parent',
          height: 'match_parent',
          fontFamily: fontFamilies.medium,
          fontSize: 15,
          adjustsFontSizeToFit: true,
          textAlign: 'center',
          color: style.colors.textPrimary,
        }}
      />
    </WidgetFrame>
  );
}
